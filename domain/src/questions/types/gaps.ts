import { z } from 'zod';
import { hasRepeats } from '../../core/lists';
import { singlesOut } from '../../tutors/statedTexts';
import { withoutLeadIn } from '../../voice/leadIn';
import { spokenChoices } from '../../voice/spokenAnswer';
import { shownAs, textOf, written } from '../fields';
import { questionKind, tallied } from '../kind';
import { lettered } from '../letters';
import { parseNumber } from '../number';
import { asTyped, filledIn, sayable, splitAtBrackets, withLettersJoined } from './bracketed';

const MOST_GAPS = 6;
const MOST_CHOICES = 6;
export const LONGEST_GAP = 40;
/** A longer phrase is a message for the tutor. */
const MOST_SPOKEN_WORDS = 3;

const schema = written('gaps', {
  /** "[right|wrong|wrong]" is chosen from a list. "[right]" and "[right or also right]" are typed. */
  text: z.string().min(1).max(700),
  /** Spare words. With it, gaps that would be typed are chosen from these and each other's answers. */
  bank: z.array(textOf(LONGEST_GAP)).optional(),
});
type Ask = z.infer<typeof schema>;

function gapsOf({ text, bank }: Ask): { keys: string[]; choices: string[] }[] {
  const lists = splitAtBrackets(text).inside.map((gap) => gap.split('|').map((word) => word.trim()));
  const shared = bank && [...new Set([...lists.filter(({ length }) => length === 1).flat(), ...bank])];
  return lists.map(([key = '', ...wrong]) => {
    const choices = wrong.length > 0 ? [key, ...wrong] : shared;
    return choices ? { keys: [key], choices } : { keys: key.split(' or '), choices: [] };
  });
}

/** A typed word needs its capitals only where the key has some, and a number is marked by its value. */
export function fits(typed: string, key: string): boolean {
  if (/^[-−£]?\d/.test(key) && parseNumber(key) !== null) return parseNumber(typed) === parseNumber(key);
  return [typed, typed.toLowerCase()].map(asTyped).includes(asTyped(key));
}

export const withGapsNamed = (pieces: string[]) =>
  filledIn(
    pieces,
    pieces.slice(1).map((_, place) => ` (gap ${place + 1}) `),
  );

const keysOf = (question: Ask) => gapsOf(question).map(({ keys }) => keys[0] ?? '');

/** The response is what fills each gap. */
export const gaps = questionKind(
  schema,
  shownAs('gaps', { pieces: z.array(z.string()), gaps: z.array(z.object({ choices: z.array(z.string()) })) }),
  {
    strength: 'words',
    show: (question, mix) => ({
      pieces: splitAtBrackets(question.text).outside,
      gaps: gapsOf(question).map(({ choices }) => ({ choices: mix(choices) })),
    }),
    direction: (shown) => (shown.gaps.length === 1 ? 'Fill the gap.' : 'Fill each gap.'),
    directs: /^fill\b/i,
    missing(shown, response) {
      const empty = shown.gaps.findIndex((_, place) => !response[place]?.trim());
      return empty < 0 ? null : `Fill gap ${empty + 1}.`;
    },
    judge: (question, response) =>
      tallied(
        gapsOf(question).map(({ keys, choices }, place) =>
          keys.some((key) =>
            choices.length > 0 ? response[place] === key : fits(response[place] ?? '', key),
          ),
        ),
        'gaps right',
      ),
    answer: (question) =>
      filledIn(
        splitAtBrackets(question.text).outside,
        keysOf(question).map((key) => (/^\w(?:.*\w)?$/.test(key) ? `**${key}**` : key)),
      ),
    spoken: (shown) => [
      withGapsNamed(shown.pieces),
      ...shown.gaps.flatMap(({ choices }, place) =>
        choices.length > 0 ? `Gap ${place + 1} is one of: ${choices.map(sayable).join('; ')}.` : [],
      ),
    ],
    askAloud(shown, { length }) {
      const choices = shown.gaps[length]?.choices.map(sayable) ?? [];
      return [
        `What goes in gap ${length + 1}?`,
        ...(choices.length > 0 ? lettered(choices) : ['Say it or spell it.']),
      ].join('\n');
    },
    hear(shown, said, soFar) {
      const choices = shown.gaps[soFar.length]?.choices ?? [];
      const words = withLettersJoined(withoutLeadIn(said));
      // A recogniser knows which names have capitals.
      const start = said.toLowerCase().lastIndexOf(words);
      const typed = start < 0 ? words : said.slice(start, start + words.length);
      const chosen = spokenChoices(said, choices.map(sayable));
      const named =
        choices.length > 0 ? choices.filter((choice) => chosen.includes(sayable(choice))) : [typed];
      if (
        named.length !== 1 ||
        (choices.length === 0 && (!words || words.split(' ').length > MOST_SPOKEN_WORDS))
      )
        return null;
      return {
        response: [...soFar, ...named.map((word) => word.slice(0, LONGEST_GAP))],
        done: soFar.length + 1 === shown.gaps.length,
      };
    },
    leaks(question, reply) {
      const right = [...new Set(keysOf(question))];
      const wrong = gapsOf(question).flatMap(({ choices }) =>
        choices.filter((word) => !right.includes(word)),
      );
      return singlesOut(reply, right.map(sayable), [...new Set(wrong)].map(sayable), question.prompt);
    },
    faults(question) {
      const all = gapsOf(question);
      return [
        (all.length === 0 || all.length > MOST_GAPS) &&
          `The text has 1 to ${MOST_GAPS} gaps, in square brackets.`,
        all.some(({ keys, choices }) =>
          [...keys, ...choices].some((word) => !word || word.length > LONGEST_GAP),
        ) && `What fills a gap has 1 to ${LONGEST_GAP} characters.`,
        all.some(
          ({ choices }) => hasRepeats(choices) || choices.length === 1 || choices.length > MOST_CHOICES,
        ) && `A gap has 2 to ${MOST_CHOICES} different choices.`,
      ];
    },
    luck: (question) =>
      gapsOf(question).reduce((luck, { choices }) => (choices.length > 0 ? luck / choices.length : 0), 1),
    rightResponse: keysOf,
    wrongResponse: (question) =>
      gapsOf(question).map(
        ({ keys, choices }) => choices.find((word) => !keys.includes(word)) ?? `not ${keys[0]}`,
      ),
  },
);
