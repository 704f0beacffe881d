import { z } from 'zod';
import { idSchema } from '../core/fields';
import { isMap } from '../core/upgrades';
import { phrase, sentence } from './fields';

/** A usual wrong idea about a concept. A wrong answer names it by its id. */
export const misconceptionSchema = z.object({
  id: idSchema,
  /** In a learner's words, such as "Adding the bottom numbers". */
  name: phrase,
  repair: sentence,
});
export type Misconception = z.infer<typeof misconceptionSchema>;

/** The id of every misconception that is named anywhere in a question. */
export function misconceptionsNamedBy(question: unknown): string[] {
  if (typeof question !== 'object' || question === null) return [];
  return Object.entries(question).flatMap(([field, value]) =>
    field === 'misconception' && typeof value === 'string' ? value : misconceptionsNamedBy(value),
  );
}

/** Questions as they were written, where a slip that names a misconception and has no feedback takes its repair. */
export function withRepairs(written: unknown, listed: readonly Misconception[]): unknown {
  if (Array.isArray(written)) return written.map((item) => withRepairs(item, listed));
  if (!isMap(written)) return written;
  const repairOf = (named: unknown) => listed.find(({ id }) => id === named)?.repair;
  const [[answer = '', said] = [], ...others] = Object.entries(written);
  // A wrong answer written on one line, as "answer: id".
  if (others.length === 0 && answer !== 'misconception' && repairOf(said)) {
    return { [answer]: { misconception: said, feedback: repairOf(said) } };
  }
  const feedback = repairOf(written.misconception);
  const fields = Object.entries(written).map(
    ([field, value]) => [field, withRepairs(value, listed)] as const,
  );
  return { ...(feedback && { feedback }), ...Object.fromEntries(fields) };
}
