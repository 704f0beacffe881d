import { z } from 'zod';

const CHOICE_KINDS = ['best', 'fair', 'wrong', 'unsafe'] as const;
export const choiceKindSchema = z.enum(CHOICE_KINDS);
export type ChoiceKind = z.infer<typeof choiceKindSchema>;

const action = z.string().min(1).max(200).optional();

/** Something that a learner might do, written under the name of its kind, and what follows from it. */
export const writtenChoiceSchema = z.object({
  best: action,
  fair: action,
  wrong: action,
  unsafe: action,
  follows: z.string().min(1).max(400),
});
type WrittenChoice = z.infer<typeof writtenChoiceSchema>;

const kindsIn = (written: WrittenChoice) => CHOICE_KINDS.filter((kind) => written[kind] !== undefined);
export const hasOneKind = (written: WrittenChoice) => kindsIn(written).length === 1;

export function choiceOf(written: WrittenChoice) {
  const [kind = 'wrong'] = kindsIn(written);
  return { kind, text: written[kind] ?? '', follows: written.follows };
}
