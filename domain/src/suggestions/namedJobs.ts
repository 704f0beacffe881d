import { typicalPay, type Guide } from '../careers/guide';
import { titleKey } from '../careers/guideJob';
import { FIELDS } from '../careers/vocabulary';
import { groupBy } from '../core/lists';
import { rootOf, singularOf } from '../core/stems';
import { namesSomething } from '../search/query/sentences';
import { editCost } from '../search/text/editCost';
import { fold, splitWords, wordSet } from '../search/text/words';

const DOUBT =
  /\b(?:(?:do ?nt|do not) (?:really |yet )?know|not (?:\w+ )?(?:sure|certain|decided)|no (?:idea|clue)|unsure|undecided|dunno|idk)\b/g;
const SENTENCE_BREAK =
  /[.;:?!,()]|(?<!anything|everything) but |\b(?:because|although|so|maybe|perhaps|then|(?:and|now)(?= (?:i|id|now|want|would)\b))\b/;
const WISH =
  /\b(?:want|wanna|like|love|hop(?:e|ing)|becom(?:e|ing)|interested|thinking|looking|aiming|going|training|studying|considering|keen)\b/;
const ABOUT_TODAY =
  /^\s*(?:(?:im|i am) (?:an?|currently|working)|i was|i work(?:ed)?|ive|i have|i used to|currently|my \w+ (?:is|was|works))\b/;
const REFUSED =
  /\b(?:not|do ?nt|never|no|hate|except|(?:anything|everything) but|instead of|(?:rather|other) than)\b.*/;
const LEFT_BEHIND =
  /\b(?:leave|leaving|quit|stop|(?:out|tired|sick|bored) of|from|ex|former)\b.*?(?=\b(?:to|into|and|for)\b|$)/g;
const AWARD = /\b(?:gcse|[at][ -]level|functional skill|nvq|btec|diploma|certificate|level [1-8])s?\b/;
const EXAM = /\b(?:exams?|re[ -]?(?:sit(?:s|ting)?|tak(?:es?|ing))|pass(?:ing)? (?:my )?(?:maths|english))\b/;
const FRAMING = wordSet(
  'move moving switch change yet either whether possibly proper fully professional successful industry sector',
);

const wordsOf = (text: string) => splitWords(fold(text)).map(singularOf);
const isNaming = (word?: string) => !!word && namesSomething(word) && !FRAMING.has(word);

/** A long phrase may have one slip in its spelling. */
export function isTitle(phrase: string, title: string): boolean {
  const [typed, meant] = [titleKey(phrase), titleKey(title)];
  return typed === meant || (typed.length >= 8 && editCost(typed, meant, 1) <= 1);
}

export const namesQualification = (goal: string) => [AWARD, EXAM].some((words) => words.test(fold(goal)));

/** The parts of a career goal that say what is wanted, without what the learner does today or refuses. */
function wishesIn(goal: string): string[][] {
  return fold(goal)
    .replace(DOUBT, ',')
    .replaceAll('/', ' or ')
    .replace(/(^|\bin |\binto |\bor )it(?=$|[.,]| or | and )/g, '$1computing')
    .split(SENTENCE_BREAK)
    .filter(
      (clause) =>
        WISH.test(clause) || /\b(?:goal|aim|dream|plan)\b/.test(clause) || !ABOUT_TODAY.test(clause),
    )
    .map((clause) => splitWords(clause.replace(REFUSED, '').replace(LEFT_BEHIND, '')));
}

/** It says "I don't know", and nothing more. */
export const isUndecided = (goal: string) =>
  fold(goal).search(DOUBT) >= 0 && !wishesIn(goal).flat().some(isNaming);

/** Reads career goals. A word that merely resembles a job, as "move" does "Mover", names none. */
export function careerGoalReader(guides: readonly Guide[]) {
  const names = guides.flatMap((guide) =>
    [guide.title, ...guide.names].map((name) => ({ guide, words: wordsOf(name) })),
  );
  const longestFirst = groupBy(
    [...names].sort((a, b) => b.words.length - a.words.length),
    ({ words }) => words[0],
  );
  const byLastWord = groupBy(names, ({ words }) => words.at(-1));
  /** Such as "trainer", which means a different job after each word. */
  const isRole = (word = '') =>
    new Set(byLastWord.get(singularOf(word))?.map(({ guide }) => guide.field)).size > 1;

  function nameAt(words: string[], at: number) {
    const singular = words.slice(at).map(singularOf);
    const name = longestFirst
      .get(singular[0])
      ?.find((each) => each.words.every((word, place) => word === singular[place]));
    if (!name) return null;
    const next = singular[name.words.length];
    const endsLonger = name.words.length === 1 && isRole(words[at]) && isNaming(words[at - 1]);
    const startsLonger = isNaming(next) && isRole(next);
    return endsLonger || startsLonger ? null : name;
  }

  /** "Plumbing" stands for its worker. "Care home" and "animals" stand for the first job in that work. */
  function guideToTopic(typed: string[]): Guide | undefined {
    const topic = typed.map(singularOf);
    const [word = ''] = topic;
    const worker =
      topic.length === 1 && /(?:ing|ry|cy)$/.test(word)
        ? names.find(({ words: [only = '', second] }) => !second && rootOf(only) === rootOf(word))
        : undefined;
    const inField = ({ field }: Guide) => wordsOf(`${field} ${FIELDS[field].name}`).includes(word);
    const begun = names
      .filter(({ words }) => topic.every((each, place) => each === words[place]))
      .map(({ guide }) => guide);
    const within = [begun.filter(inField), topic.length > 1 ? begun : guides.filter(inField)].find(
      ({ length }) => length > 0,
    );
    return worker?.guide ?? within?.sort((a, b) => typicalPay(a) - typicalPay(b))[0];
  }

  /** `unknown` holds the phrases that may still be the name of a job with no guide. */
  return (goal: string): { guides: Guide[]; unknown: string[] } => {
    const found = new Set<Guide>();
    const unknown: string[] = [];
    for (const words of wishesIn(goal)) {
      for (let at = 0; at < words.length;) {
        const name = nameAt(words, at);
        let end = at + (name?.words.length ?? 1);
        if (name) found.add(name.guide);
        else if (isNaming(words[at])) {
          while (isNaming(words[end]) && !nameAt(words, end)) end += 1;
          // In "building my confidence" and "I want to travel", the word is a verb and no kind of work.
          const standsAlone =
            /^(?:or|and|job|work|career|industry|sector|)$/.test(words[end] ?? '') &&
            !/^(?:to|my|better|good)$/.test(words[at - 1] ?? '');
          const guide = standsAlone && guideToTopic(words.slice(at, end));
          if (guide) found.add(guide);
          else unknown.push(words.slice(at, end).join(' '));
        }
        at = end;
      }
    }
    return { guides: [...found], unknown };
  };
}
