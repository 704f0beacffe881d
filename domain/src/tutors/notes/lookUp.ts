import { groupBy } from '../../core/lists';
import { sumBy } from '../../core/numbers';
import { stemOf } from '../../core/stems';
import type { Lesson } from '../../courses/lesson';
import { sentencesOf } from '../../voice/speakable';
import { shareFound } from '../keyWords';
import type { Situation } from '../moment';
import type { Reading } from '../reading/readMessage';
import { isCommon } from '../reading/spelling';
import { isSmall, termOf, termsIn, termsLike, wordsIn } from '../reading/terms';
import { isForOtherAge, NEARNESS, nearnessTo } from './nearness';
import { stressedIn, type NotesIndex, type Passage } from './notesIndex';
import { pairsIn, stemsIn } from './phrasing';

export interface Found extends Passage {
  /** How much of what was asked about is here, from 0 to 1. Rare words count for most. */
  share: number;
  /** How much its whole lesson is about what was asked, from 0 to 1. One mention of each word gives a third. */
  focus: number;
  /** A title or a stressed term names the subject, so it is taught here and not only mentioned. */
  isTaught: boolean;
  /** The whole lesson is on the subject. */
  isTitled: boolean;
  /** The subject's terms that it has. */
  matches: string[];
  /** It has the word that matters most, or its title does. */
  hasHead: boolean;
  /** It is in the concept on screen. */
  isNear: boolean;
  /** The message has a phrase of several words by which learners ask about its lesson. */
  isAsked: boolean;
  /** The most that any one of its sentences has. */
  shareInSentence: number;
  rank: number;
}

const WEIGHT = { light: 0.25, common: 0.6, otherWord: 0.75, head: 1.4 };
const KIND_WEIGHT: Record<Passage['kind'], number> = {
  paragraph: 1,
  list: 0.88,
  points: 0.85,
  meaning: 0.85,
  repair: 0.85,
  example: 0.7,
};
/** How much each sign of a good passage counts. Each is from 0 to 1. */
const WORTH = {
  share: 1.2,
  sentence: 0.8,
  lesson: 0.4,
  focus: 2.5,
  title: 0.55,
  stressed: 0.35,
  named: 0.5,
  opens: 0.6,
  phrase: 0.6,
  asked: 2.2,
  amount: 0.9,
  score: 0.25,
  near: 1.2,
  otherAge: -1.2,
  early: 0.15,
};
/** With this many words of a lesson's own phrases, a message is surely about it. */
const FULLY_ASKED = 3;
const MOST_WEIGHED = 90;
/** A word in fewer lessons than this counts no more, since it may be only a passing one. */
const RAREST = 2;
/** A word in one of these fields is worth this many mentions in the lesson's text. */
const AS_MENTIONS = { title: 4, asked: 3, label: 2, stressed: 1.5 };
const HALF_FOCUS = 2;
export const TAUGHT_FOCUS = { forWords: 0.5, forOneWord: 0.65 };

/** Whether a lesson with this focus is about a plain question. */
export const isAboutIt = (focus: number, { isQuestion, cues, subject }: Reading) =>
  isQuestion &&
  cues.length === 0 &&
  subject.length > 0 &&
  focus >= TAUGHT_FOCUS[subject.length > 1 ? 'forWords' : 'forOneWord'];

/** The lesson on screen counts this much more beside its question, or for a message that points at it. */
const WHILE_POINTING = 2;
const FROM_THE_START = /\b(?:(?:i|you|to) (?:do|treat|deal with)|tell me about|explain|teach me)\b/;
export const POINTING =
  /\b(?:this|these|here)\b|^(?:so )?(?:why )?(?:do|did) (?:i|we|you) \w+(?: them\b| it\b|$)/;

/** What a question asks for, and what its answer must then hold. */
const AMOUNTS: [RegExp, RegExp][] = [
  [/\b(?:temperatures?|how (?:hot|cold|warm)|degrees)\b/, /\d°/],
  [/\bhow (?:long|often|soon)\b/, /\b(?:second|minute|hour|day|week|month|year)s?\b/],
  [/\bhow (?:many|much|deep|far|heavy|old)\b/, /\d|\b(?:once|twice|two|three|four|five|six)\b/],
];

type Hit = { score: number; credit: number; fields: string[] };

/** From all that one word hits in one lesson. */
function focusOf(hits: Hit[]): number {
  const creditsIn = (field: string) =>
    hits.map(({ fields, credit }) => (fields.includes(field) ? credit : 0));
  const mentions =
    sumBy(creditsIn('text'), (credit) => credit) +
    sumBy(Object.entries(AS_MENTIONS), ([field, worth]) => worth * Math.max(...creditsIn(field)));
  return (Math.max(...hits.map(({ credit }) => credit)) * mentions) / (mentions + HALF_FOCUS);
}

function matchesOf({ search, passages, askedAs }: NotesIndex, word: string, { subject, heads }: Reading) {
  const [isSubject, isHead] = [subject.includes(word), heads.includes(word)];
  const term = termOf(word);
  const hits = new Map<number, Hit>();
  for (const other of [...termsLike(term), term]) {
    const credit = other === term ? 1 : WEIGHT.otherWord;
    for (const { id, score, match } of search.search(other)) {
      const fields = [...Object.values(match).flat(), ...(hits.get(id)?.fields ?? [])];
      hits.set(id, { score: score * credit, credit, fields });
    }
  }
  const focus = new Map(
    [...groupBy(hits, ([id]) => passages[id]?.lesson)].map(([lesson, own]) => [
      lesson,
      focusOf(own.map(([, hit]) => hit)),
    ]),
  );
  // "Fire" is in every lesson on fire safety, so it says almost nothing about which one is meant.
  const rarity = Math.log((askedAs.size + RAREST + 1) / Math.max(RAREST, focus.size));
  // An everyday word that the course never uses is only a manner of speaking. A rare one is a subject that it lacks.
  const everyday = hits.size === 0 ? WEIGHT.light : WEIGHT.common;
  const isNamed = [...hits.values()].some(
    ({ credit, fields }) =>
      credit === 1 && fields.some((field) => ['label', 'title', 'asked'].includes(field)),
  );
  const asSubject = (isCommon(word) && !isNamed ? everyday : 1) * (isHead ? WEIGHT.head : 1);
  return { term, hits, focus, isSubject, isHead, weight: rarity * (isSubject ? asSubject : WEIGHT.light) };
}

/** The passages that a message may be asking about, the likeliest first. */
export function lookUp(index: NotesIndex, reading: Reading, situation: Situation): Found[] {
  const { text, words, subject, heads } = reading;
  const nearnessOf = nearnessTo(situation);
  // "When do I add?" names no thing, so it is about the one on screen.
  const isPointing = situation.asked || POINTING.test(text) || heads.length === 0;
  const wanted = words
    .map((word) => matchesOf(index, word, reading))
    .filter(({ isSubject, hits }) => isSubject || hits.size > 0);
  type Wanted = (typeof wanted)[number];
  const shareBy = (credit: (word: Wanted) => number) =>
    sumBy(wanted, (word) => word.weight * credit(word)) / (sumBy(wanted, ({ weight }) => weight) || 1);
  const inFields =
    (id: number, ...names: string[]) =>
    ({ hits }: Wanted) => {
      const hit = hits.get(id);
      return hit?.fields.some((field) => names.includes(field)) ? hit.credit : 0;
    };
  const subjects = wanted.filter(({ isSubject }) => isSubject || subject.length === 0);
  const amount = AMOUNTS.find(([asks]) => asks.test(text))?.[1];
  const terms = words.map(termOf);
  const [said, pairs] = [stemsIn(text), pairsIn(text)];

  const matched = index.passages.flatMap((passage, id) => {
    const near = nearnessOf(passage);
    const phrases = (index.askedAs.get(passage.lesson) ?? []).filter(
      (stems) => shareFound(stems, said) === 1,
    );
    // "How long" leads to a lesson only from inside its concept.
    const asked = phrases.filter(
      (stems) => near >= NEARNESS.concept || subject.some((word) => stems.includes(stemOf(word))),
    );
    if (asked.length === 0 && !subjects.some(({ hits }) => hits.has(id))) return [];
    const score = shareBy(({ hits }) => hits.get(id)?.score ?? 0);
    return {
      ...passage,
      id,
      score,
      near,
      asked,
      share: shareBy(inFields(id, 'text', 'title', 'label', 'asked')),
    };
  });
  const byLesson = groupBy(
    matched.filter(({ leads }) => leads === undefined),
    ({ lesson }) => lesson,
  );
  const topScore = Math.max(...matched.map(({ score }) => score)) || 1;

  function weighed(passage: (typeof matched)[number]) {
    const { id, share, lesson, near, asked } = passage;
    const shareIn = (some: string) => {
      const held = termsIn(some);
      const holdsLike = (term: string) => Number(termsLike(term).some((other) => held.includes(other)));
      return shareBy(({ term }) => (held.includes(term) ? 1 : holdsLike(term) * WEIGHT.otherWord));
    };
    const sentences = [...sentencesOf(passage.text), passage.leads ?? ''];
    const signs: typeof WORTH = {
      share,
      sentence: Math.max(0, ...sentences.map(shareIn)),
      lesson:
        sumBy(byLesson.get(lesson) ?? [], (other) => shareBy(inFields(other.id, 'text'))) /
        (lesson.paragraphs.length + lesson.lists.length + 2),
      focus: shareBy(({ focus }) => focus.get(lesson) ?? 0),
      title: shareBy(inFields(id, 'title', 'label')),
      stressed: Math.max(
        0,
        ...stressedIn(passage.text)
          .filter((term) => shareFound(termsIn(term), terms) === 1)
          .map(shareIn),
      ),
      named: shareFound(stemsIn(lesson.title), said) ** 2,
      // "What do I do for a burn?" names only the concept, so it starts at the beginning.
      opens: Number(
        lesson === passage.concept.lessons[0] &&
          FROM_THE_START.test(text) &&
          subjects.every(inFields(id, 'label')),
      ),
      phrase: Math.sqrt(shareFound(pairs, pairsIn(`${lesson.title} ${passage.text}`))),
      asked: Math.min(1, new Set(asked.flat()).size / FULLY_ASKED),
      amount: Math.max(
        0,
        ...sentences
          .filter((sentence) => amount?.test(sentence))
          .map((sentence) => (1 + shareIn(sentence)) / 2),
      ),
      score: passage.score / topScore,
      near: near * (isPointing ? WHILE_POINTING : 1),
      otherAge: Number(isForOtherAge(passage, text, situation)),
      early: 1 - id / index.passages.length,
    };
    return {
      ...passage,
      matches: subjects.filter(inFields(id, 'text')).map(({ term }) => term),
      hasHead:
        heads.length === 0 ||
        wanted.some((word) => word.isHead && inFields(id, 'text', 'title', 'label', 'asked')(word)),
      isNear: near >= NEARNESS.concept,
      isAsked: asked.some((stems) => stems.length > 1),
      shareInSentence: signs.sentence,
      focus: signs.focus,
      isTaught:
        isAboutIt(signs.focus, reading) ||
        subjects.some(inFields(id, 'title', 'label', 'stressed')) ||
        (asked.length > 0 && subjects.some(inFields(id, 'asked'))),
      isTitled: subjects.every((word) => inFields(id, 'title', 'label')(word) === 1),
      rank:
        KIND_WEIGHT[passage.kind] *
        sumBy(Object.entries(WORTH), ([sign, worth]) => worth * signs[sign as keyof typeof WORTH]),
    };
  }
  return matched
    .sort(
      (a, b) => b.share + b.near + b.asked.length - (a.share + a.near + a.asked.length) || b.score - a.score,
    )
    .slice(0, MOST_WEIGHED)
    .map(weighed)
    .sort((a, b) => b.rank - a.rank);
}

/** The glossary's entries for the subject, where they cover all of it. */
export function definitionsFor(
  { glossary }: NotesIndex,
  { text, words, subject }: Reading,
  here: Lesson | null,
) {
  const said = words.map(termOf);
  const left = new Set((subject.length > 0 ? subject : words).map(termOf));
  const fitOf = ({ concept, explainedBy }: (typeof glossary)[number]) =>
    2 * Number(concept.id === here?.conceptId) + Number(!!explainedBy);
  const entries = glossary
    .filter(({ terms }) => terms.length > 0 && ` ${said.join(' ')} `.includes(` ${terms.join(' ')} `))
    // Without its small word, "even number" would be any number.
    .filter(({ terms, name }) => terms.length > 1 || shareFound(stemsIn(name), stemsIn(text)) === 1)
    .sort((a, b) => b.terms.length - a.terms.length || fitOf(b) - fitOf(a))
    .filter(({ terms }) => terms.filter((term) => left.delete(term)).length > 0);
  // In "prime number" and "acute angle", the last word only says what kind of thing it is.
  const kinds = entries.flatMap(({ terms, meaning }) =>
    termsIn(meaning).filter((term) => term === said[said.indexOf(terms.at(-1) ?? '') + 1]),
  );
  return [...left].every((term) => kinds.includes(term)) ? entries : [];
}

/** A lesson on small words themselves, such as "their" and "there", which a search leaves out. */
export function lessonOnSmallWords({ passages }: NotesIndex, message: string): Passage | undefined {
  const said = new Set(
    wordsIn(message.replace(/instead of/i, '')).filter((word) => isSmall(word) || /re$/.test(word)),
  );
  const asksOfOne = /\b(?:use|write|spell|put|between|or|vs) \S/i.test(message);
  const [best] = passages
    .filter(({ kind }) => kind === 'paragraph')
    .map((passage) => {
      const stressed = new Set(
        passage.lesson.paragraphs.flatMap(stressedIn).map((words) => words.toLowerCase()),
      );
      const named = [...stressed].filter(
        (word) =>
          !/^(?:and|or|not|the|a|i|when|what|how|is|do)$/.test(word) && said.has(word.replace(/['’]/, '')),
      );
      return { passage, count: named.length };
    })
    .sort((a, b) => b.count - a.count);
  return best && best.count >= (asksOfOne ? 1 : 2) ? best.passage : undefined;
}
