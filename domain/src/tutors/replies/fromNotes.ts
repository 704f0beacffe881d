import { groupBy } from '../../core/lists';
import { bulleted } from '../../core/wording';
import type { Situation } from '../moment';
import { paragraphs, saying, withButtons, type Move } from '../move';
import type { ConceptNotes } from '../notes/courseNotes';
import { extractOf } from '../notes/extract';
import { definitionsFor, lessonOnSmallWords, lookUp, type Found } from '../notes/lookUp';
import { isForOtherAge } from '../notes/nearness';
import { defined, type NotesIndex, type Passage } from '../notes/notesIndex';
import type { Reading } from '../reading/readMessage';
import { isCommon } from '../reading/spelling';
import { termOf, termsLike } from '../reading/terms';
import { toRemember } from './aboutStep';
import { handingOver } from './lessonHelp';

/** The share of what was asked that a passage must hold. Less will do where it teaches the subject, or is in the concept on screen. */
const ENOUGH = { forDetail: 0.85, toBeSure: 0.66, mentioned: 0.66, taught: 0.45, near: 0.28, toOffer: 0.2 };
const MOST_TOPICS = 3;
/** Another lesson is added, or offered, when it ranks this close to the best. */
const CLOSE_ENOUGH = 0.7;
/** In characters. */
const ROOM = { forDetail: 480, forTopic: 760, inAll: 800 };
const ASKS_HOW = /\b(?:how|when|why|who|where|should|can|goes|which|if)\b(?! you)/;

export const isSure = ({ share }: Found) => share >= ENOUGH.toBeSure;
function answers({ share, isTaught, isNear, hasHead, matches, kind }: Found): boolean {
  if (isNear) return share >= ENOUGH.near;
  if (isTaught || matches.length > 1) return share >= ENOUGH[hasHead ? 'taught' : 'mentioned'];
  // One word in a far lesson's story is only chance.
  return kind !== 'example' && share >= ENOUGH.mentioned;
}

/** What the course has on a message's subject. `found` is left out if the best match is a poor one. */
export function findingsOn(index: NotesIndex, reading: Reading, situation: Situation) {
  const ranked = lookUp(index, reading, situation);
  const meanings = definitionsFor(index, reading, situation.lesson);
  const [meaning, other] = ASKS_HOW.test(reading.text) ? [] : meanings;
  const explaining = ranked.find(({ text }) => !other && text === meaning?.explainedBy);
  // A definition is given anyway, so the passage should add to it.
  const passages = meaning ? [...ranked].sort((a, b) => Number(a.kind === 'meaning') - Number(b.kind === 'meaning')) : ranked;
  const found = explaining ?? passages.slice(0, 5).find((one) => answers(one) && (!reading.isTelling || (isSure(one) && (one.isTaught || one.isNear))));
  const unknown = reading.subject.filter(
    (word) =>
      !isCommon(word) &&
      [termOf(word), ...termsLike(termOf(word))].every((term) => index.search.search(term).length === 0),
  );
  return {
    unknown,
    ranked,
    found,
    meanings,
    asksMeaning: !!meaning,
    isOnlyMentioned: !!meaning && !other && !explaining && !found?.isTitled && found?.concept !== meaning.concept,
  };
}
export type Findings = ReturnType<typeof findingsOn>;

/** Says which lesson it is from, unless that is the one on screen. */
function citing(situation: Situation, { lesson }: Passage, words: string, first?: string): Move {
  if (lesson.id === situation.lesson?.id)
    return handingOver(situation, paragraphs(first, 'The lesson says this.', words));
  const { example } = lesson;
  const move = saying(first, `The lesson **${lesson.title}** says this.`, words);
  const hasMore = example && example !== words && !situation.asked?.open;
  return hasMore ? withButtons(move, { 'Show an example of that': () => saying(example) }) : move;
}

/** Adds a button for each of the first few lessons. */
function offering(move: Move, others: Passage[], situation: Situation): Move {
  const buttons = [...groupBy(others, ({ lesson }) => lesson.title)]
    .slice(0, MOST_TOPICS)
    .map(([title, [best]]) => [
      `Tell me about “${title}”`,
      () => citing(situation, best, extractOf(best, [], ROOM.forTopic)),
    ]);
  return buttons.length > 0 && !situation.asked?.open ? withButtons(move, Object.fromEntries(buttons)) : move;
}

/** A poor match is never given as an answer. It is offered by name, for the learner to judge. */
export const offeringNearest = (move: Move, { ranked }: Findings, situation: Situation) =>
  offering(
    move,
    ranked.filter(({ isTaught, isNear, share }) => isNear || (isTaught && share >= ENOUGH.toOffer)),
    situation,
  );

export const mistakesIn = (concept: Pick<ConceptNotes, 'misconceptions'> | undefined): Move[] =>
  concept?.misconceptions.length
    ? [
        saying(
          'These are the usual mistakes.',
          bulleted(concept.misconceptions.slice(0, 3).map(({ name, repair }) => `**${name}.** ${repair}`)),
        ),
      ]
    : [];

const unsure = ({ unknown: [word] }: Findings) =>
  `${word ? `I cannot find “${word}” in this course. ` : ''}This is the nearest that I have.`;

/** Replies on the subject that a message names, from anywhere in the course. */
export function fromNotes(findings: Findings, reading: Reading, situation: Situation): Move[] {
  const { ranked, found, meanings, asksMeaning, isOnlyMentioned } = findings;
  const definitions = paragraphs(...new Set(meanings.map(defined)));
  const onlyDefined = definitions ? [offering(saying(definitions), ranked.slice(0, 1), situation)] : [];
  if (!found || (asksMeaning && found.kind === 'meaning') || (isOnlyMentioned && reading.cues.length === 0))
    return onlyDefined;

  const { lesson, concept, text, isTitled, rank } = found;
  if (reading.has('mistakes')) return mistakesIn(concept);
  if (reading.has('memory', 'forgetting') && !asksMeaning) return [toRemember(lesson, concept.glossary)];
  if (reading.has('test')) {
    const solution = paragraphs('Compare what you said with the key points.', bulleted(lesson.points));
    return [
      {
        says: `Without looking, what do you know about **${lesson.title}**? Tell me, and I will show you the key points.`,
        solution,
        hear: () => saying(solution),
      },
    ];
  }
  const isWeak = found.isNear ? found.share < ENOUGH.taught : !isSure(found) || !found.isTaught;
  const caution = isWeak ? unsure(findings) : undefined;
  const first = asksMeaning ? definitions : caution;
  const others = ranked.filter(
    (other) => other.lesson !== lesson && answers(other) && other.rank >= CLOSE_ENOUGH * rank,
  );
  // "When do I add, and when do I subtract?" is answered by two lessons.
  const here = ranked.flatMap((one) => (one.lesson === lesson && one.kind === 'paragraph' ? one.matches : []));
  const second = others.find(
    (other) =>
      other.kind === 'paragraph' &&
      other.matches.some((term) => !here.includes(term)) &&
      !isForOtherAge(other, reading.text, situation),
  );
  const isDetail = asksMeaning || reading.feeling || second || (found.share >= ENOUGH.forDetail && !isTitled);
  const extract = extractOf(found, ranked, isDetail ? ROOM.forDetail : ROOM.forTopic);
  const isAdded = second && !asksMeaning && (extract + second.text).length <= ROOM.inAll;
  const wordings = [
    reading.has('example') && found.isTaught && lesson.example,
    isAdded && paragraphs(extract, `**${second.lesson.title}** adds this.`, second.text),
    extract,
    text,
  ];
  return [...new Set(wordings)]
    .flatMap((words) => (words ? offering(citing(situation, found, words, first), isWeak ? others : others.slice(0, 1), situation) : []))
    .concat(onlyDefined);
}

export function onSmallWords(index: NotesIndex, message: string, situation: Situation): Move[] {
  const passage = lessonOnSmallWords(index, message);
  return passage ? [citing(situation, passage, extractOf(passage, [], ROOM.forTopic))] : [];
}
