import { z } from 'zod';
import { hasRepeats } from '../../core/lists';
import { bulleted, followedBy } from '../../core/wording';
import { joinsPairs } from '../../tutors/statedTexts';
import { spokenChoices } from '../../voice/spokenAnswer';
import { shownAs, textOf, written, type Response } from '../fields';
import { questionKind, tallied } from '../kind';

const schema = written('sort', {
  /** The items of each group, by its name. */
  groups: z
    .record(z.string().min(1).max(40), z.array(textOf(100)).min(1))
    .refine((groups) => [2, 3, 4].includes(Object.keys(groups).length), 'There are two to four groups.')
    .refine((groups) => Object.values(groups).flat().length <= 10, 'There are at most ten items.'),
});
type Ask = z.infer<typeof schema>;

/** A response holds one of these for each item. */
export const placing = (item: string, group: string) => `${item}\n${group}`;

export const groupOf = (item: string, groups: readonly string[], response: Response) =>
  groups.find((group) => response.includes(placing(item, group)));

const pairsOf = ({ groups }: Ask) =>
  Object.entries(groups).flatMap(([right, items]) => items.map((left) => ({ left, right })));

export const sort = questionKind(schema, shownAs('sort', {}), {
  strength: 'patterns',
  // A database keeps no order among the groups, so both lists start from the alphabet.
  show: (question, mix) => ({
    choices: Object.keys(question.groups).sort(),
    lefts: mix(Object.values(question.groups).flat().sort()),
  }),
  direction: () => 'Choose a group for each item.',
  missing: ({ lefts, choices }, response) =>
    lefts.every((item) => groupOf(item, choices, response)) ? null : 'Put every item in a group.',
  judge(question, response) {
    // An item that is in several groups at once is in none.
    const homesOf = (item: string) =>
      Object.keys(question.groups).filter((group) => response.includes(placing(item, group)));
    return tallied(
      pairsOf(question).map(({ left, right }) => homesOf(left).join('\n') === right),
      'in the right group',
    );
  },
  answer: ({ groups }) =>
    bulleted(
      Object.entries(groups)
        .map(
          ([name, items]) =>
            `**${name}:** ${items.reduce((list, item) => `${followedBy(list, ';')} ${item}`)}`,
        )
        .sort(),
    ),
  spoken: ({ lefts }) => ['The items are:', ...lefts, 'The groups are:'],
  askAloud: ({ lefts }, soFar) => `Which group does this go in?\n${lefts[soFar.length]}`,
  hear({ lefts, choices }, said, soFar) {
    const [group, ...others] = spokenChoices(said, choices);
    if (!group) return null;
    const response = others.length > 0 ? soFar : [...soFar, placing(lefts[soFar.length] ?? '', group)];
    return { response, done: response.length === lefts.length };
  },
  leaks: (question, reply) => joinsPairs(reply, pairsOf(question)),
  faults: ({ groups }) => [hasRepeats(Object.values(groups).flat()) && 'Two items are the same.'],
  luck: (question) => Object.keys(question.groups).length ** -pairsOf(question).length,
  rightResponse: (question) => pairsOf(question).map(({ left, right }) => placing(left, right)),
  wrongResponse: (question) =>
    pairsOf(question).map(({ left }, _, [first]) => placing(left, first?.right ?? '')),
});
