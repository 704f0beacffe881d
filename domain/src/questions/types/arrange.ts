import { z } from 'zod';
import { hasRepeats } from '../../core/lists';
import { bulleted, followedBy, numbered } from '../../core/wording';
import { joinsPairs, listsInOrder } from '../../tutors/statedTexts';
import { spokenChoices } from '../../voice/spokenAnswer';
import { orOneLine, phrase, shownAs, written, type Response, type ShownBase } from '../fields';
import { questionKind, tallied, type Heard, type Mix } from '../kind';
import { pickedCount } from './choose';

const orderings = (count: number): number => (count <= 1 ? 1 : count * orderings(count - 1));

const inPlace = (key: string[], response: Response) => key.map((text, place) => response[place] === text);

/** Shuffled, and never into the right order. */
function unsolved(key: string[], mix: Mix): string[] {
  const mixed = mix(key);
  return new Set(key).size > 1 && inPlace(key, mixed).every(Boolean) ? unsolved(key, mix) : mixed;
}

/** Choices are said one at a time, so nobody has to hold a list in mind. The last one follows from the others. */
function hearInTurn({ choices }: ShownBase, said: string, soFar: Response): Heard | null {
  const named = spokenChoices(said, choices);
  if (named.length === 0) return null;
  const response = [...new Set([...soFar, ...named])];
  const rest = choices.filter((text) => !response.includes(text));
  return rest.length > 1 ? { response, done: false } : { response: [...response, ...rest], done: true };
}

/** `items` are written in the right order, and the response is the items in the learner's. */
export const order = questionKind(
  written('order', { items: z.array(phrase).min(3).max(6) }),
  shownAs('order', {}),
  {
    strength: 'memory',
    show: ({ items }, mix) => ({ choices: unsolved(items, mix) }),
    direction: () => 'Choose the items in order, from first to last.',
    missing: (shown, response) =>
      pickedCount(shown, response) === shown.choices.length ? null : 'Give every item a place.',
    judge: ({ items }, response) => tallied(inPlace(items, response), 'in the right place'),
    answer: ({ items }) => numbered(items),
    askAloud: (_, soFar) => `Which letter comes ${soFar.length === 0 ? 'first' : 'next'}?`,
    hear: hearInTurn,
    leaks: ({ items }, reply) => listsInOrder(reply, items),
    faults: ({ items }) => [hasRepeats(items) && 'Two items are the same.'],
    luck: ({ items }) => 1 / orderings(items.length),
    rightResponse: ({ items }) => items,
    wrongResponse: ({ items }) => [...items].reverse(),
  },
);

const pairsSchema = z
  .array(orOneLine(z.object({ left: phrase, right: phrase }), (left, right) => ({ left, right })))
  .min(3)
  .max(5);
const sideOf = (pairs: z.infer<typeof pairsSchema>, side: 'left' | 'right') =>
  pairs.map((pair) => pair[side]);

/** The response is the partner of each left-hand item. */
export const match = questionKind(written('match', { pairs: pairsSchema }), shownAs('match', {}), {
  strength: 'patterns',
  show: ({ pairs }, mix) => ({
    choices: unsolved(sideOf(pairs, 'right'), mix),
    lefts: sideOf(pairs, 'left'),
  }),
  direction: () => 'Choose a match for each item.',
  missing: (shown, response) =>
    pickedCount(shown, response) === shown.choices.length ? null : 'Choose a match for every item.',
  judge: ({ pairs }, response) => tallied(inPlace(sideOf(pairs, 'right'), response), 'pairs right'),
  answer: ({ pairs }) => bulleted(pairs.map(({ left, right }) => `${followedBy(left, ':')} **${right}**`)),
  spoken: ({ lefts }) => ['The items are:', ...lefts, 'The matches are:'],
  askAloud: ({ lefts }, soFar) => `Which letter goes with this?\n${lefts[soFar.length]}`,
  hear: hearInTurn,
  leaks: ({ pairs }, reply) => joinsPairs(reply, pairs),
  faults: ({ pairs }) => [
    [sideOf(pairs, 'left'), sideOf(pairs, 'right')].some(hasRepeats) && 'Two items on one side are the same.',
  ],
  luck: ({ pairs }) => 1 / orderings(pairs.length),
  rightResponse: ({ pairs }) => sideOf(pairs, 'right'),
  wrongResponse: ({ pairs }) => sideOf(pairs, 'right').reverse(),
});
