import { z } from 'zod';
import { countOf } from '../../core/wording';
import { keyWords, shareFound } from '../../tutors/keyWords';
import { withoutLeadIn } from '../../voice/leadIn';
import { shownAs, written } from '../fields';
import { questionKind } from '../kind';
import { asTyped, filledIn, markNamed, splitAtBrackets, withLettersJoined } from './bracketed';

export const LONGEST_CORRECTION = 190;
const MOST_MISTAKES = 4;

/** Each mistake is "[wrong>right]", or "[wrong>right|also right]". Either side can be empty. */
const schema = written('correct', {
  text: z
    .string()
    .max(300)
    .refine((text) => {
      const { inside } = splitAtBrackets(text);
      return (
        inside.length > 0 &&
        inside.length <= MOST_MISTAKES &&
        inside.every((one) => one.split('>').length === 2)
      );
    }, `The text has 1 to ${MOST_MISTAKES} mistakes, each written as [wrong>right].`),
});

function read({ text }: z.infer<typeof schema>) {
  const { outside, inside } = splitAtBrackets(text);
  const mistakes = inside.map((one) => {
    const [wrong = '', right = ''] = one.split('>');
    return { wrong, rights: right.split('|') };
  });
  const sentenceWith = (words: string[]) => filledIn(outside, words).replace(/\s+/g, ' ').trim();
  return {
    mistakes,
    sentenceWith,
    faulty: sentenceWith(mistakes.map(({ wrong }) => wrong)),
    mended: sentenceWith(mistakes.map(({ rights }) => rights[0] ?? '')),
  };
}

/** Every way to take one item from each list. */
const combinations = (lists: string[][]) =>
  lists.reduce<string[][]>((all, list) => all.flatMap((start) => list.map((item) => [...start, item])), [[]]);

const spelt = (said: string) =>
  markNamed(said) ??
  said
    .split(/ ?apostrophe ?/)
    .map(withLettersJoined)
    .join("'");

/** Changes the first match, or the one that "second" or "third" names. */
function edited(text: string, target: string, change: (found: string) => string): string {
  const [, ordinal = 'first', words = ''] = /^(?:(?:the )?(first|second|third) )?(.+)$/.exec(target) ?? [];
  const literal = spelt(words).replace(/[^\w ]/g, '\\$&');
  const pattern = new RegExp(/^\w/.test(literal) ? `\\b${literal}(?![\\w'])` : literal, 'gi');
  let skips = ['first', 'second', 'third'].indexOf(ordinal);
  return asTyped(asTyped(text).replace(pattern, (found) => (skips-- === 0 ? change(found) : found)));
}

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

const EDITS: [RegExp, (text: string, ...said: string[]) => string][] = [
  [
    /^(?:change|replace) (.+?) (?:to|with) (.+)$/,
    (text, from, to) =>
      edited(text, from, (found) => (/^[A-Z]/.test(found) ? capitalised(spelt(to)) : spelt(to))),
  ],
  [
    /^(?:add|put) (.+?) after (.+)$/,
    (text, added, target) =>
      edited(text, target, (found) => found + (markNamed(added) ?? ` ${spelt(added)}`)),
  ],
  [/^(?:remove|delete) (.+)$/, (text, target) => edited(text, target, () => '')],
  [/^capital(?:i[sz]e| letter)?(?: for| on)? (.+)$/, (text, target) => edited(text, target, capitalised)],
  [
    /^small letter(?: for| on)? (.+)$/,
    (text, target) => edited(text, target, (found) => found.toLowerCase()),
  ],
];

/** The response is the sentence as the learner left it. Part-way through a spoken answer, it is each version so far. */
export const correct = questionKind(
  schema,
  shownAs('correct', { text: z.string(), count: z.number().int() }),
  {
    strength: 'words',
    show: (question) => ({ text: read(question).faulty, count: read(question).mistakes.length }),
    direction: ({ count }) => `Correct ${countOf(count, 'mistake')}, and change nothing else.`,
    missing: ({ text }, [typed = '', ...versions]) =>
      versions.length === 0 && !['', asTyped(text)].includes(asTyped(typed))
        ? null
        : 'Change the sentence to correct it.',
    judge(question, [typed = '']) {
      const { mistakes, sentenceWith } = read(question);
      const made = combinations(mistakes.map(({ wrong, rights }) => [...rights, wrong])).find(
        (words) => asTyped(sentenceWith(words)) === asTyped(typed),
      );
      if (!made)
        return {
          share: 0,
          notes: typed ? ['One of your changes is not right. Check spelling, capitals and punctuation.'] : [],
        };
      const mended = mistakes.filter(({ wrong }, place) => made[place] !== wrong).length;
      return {
        share: mended / mistakes.length,
        notes: [`You corrected ${mended} of ${countOf(mistakes.length, 'mistake')}.`],
      };
    },
    answer: (question) => read(question).mended,
    spoken: ({ text }) => [text],
    askAloud: (_, soFar) =>
      soFar.length > 0
        ? 'What is your next change?'
        : 'Say one change, such as "change this to that", "add a comma after this", "remove this" or "capital for this". You can spell a word.',
    hear({ text, count }, said, soFar) {
      const versions = soFar.length > 0 ? soFar : [asTyped(text)];
      const [latest = text] = versions;
      const [next] = EDITS.flatMap(([pattern, edit]) => {
        const words = pattern.exec(asTyped(withoutLeadIn(said)));
        return words ? edit(latest, ...words.slice(1)).slice(0, LONGEST_CORRECTION) : [];
      });
      if (next === undefined) return null;
      if (next === latest) return { response: soFar, done: false };
      return versions.length < count
        ? { response: [next, ...versions], done: false }
        : { response: [next], done: true };
    },
    leaks(question, reply) {
      const { mistakes, mended, faulty } = read(question);
      const known = keyWords(`${question.prompt} ${faulty}`);
      const isStated = (right: string) =>
        [`"${right}"`, `'${right}'`, `*${right}*`].some(
          (quoted) => right && asTyped(reply).includes(asTyped(quoted)),
        ) ||
        shareFound(
          keyWords(right).filter((word) => !known.includes(word)),
          keyWords(reply),
        ) === 1;
      return (
        asTyped(reply).includes(asTyped(mended)) ||
        mistakes.filter(({ rights }) => rights.some(isStated)).length > mistakes.length / 2
      );
    },
    faults(question) {
      const { mistakes, mended, faulty } = read(question);
      return [
        mistakes.some(({ wrong, rights }) => rights.includes(wrong)) && 'A correction changes nothing.',
        Math.max(mended.length, faulty.length) > LONGEST_CORRECTION - 20 && 'The sentence is too long.',
      ];
    },
    luck: () => 0,
    rightResponse: (question) => [read(question).mended],
    wrongResponse: (question) => [`So ${read(question).faulty}`],
  },
);
