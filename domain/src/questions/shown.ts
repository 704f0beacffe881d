import { z } from 'zod';
import { seededRandom, shuffled } from '../core/random';
import { showBy } from './applyRules';
import { needsCalculator } from './calculator';
import { rulesFor, shownAskSchema, type ShownAsk } from './kinds';
import { questionBase, type Question, type QuestionType } from './question';

export { letterOf } from './letters';

/** A question as a learner sees it. It holds no key, hint or explanation, so it is safe to send for a sealed quiz. */
export const shownQuestionSchema = questionBase
  .pick({ id: true, conceptId: true, scaffold: true, noCalculator: true })
  .extend({ needsCalculator: z.boolean().optional() })
  .and(shownAskSchema);
export type ShownQuestion = z.infer<typeof shownQuestionSchema>;
export type ShownOf<Type extends QuestionType> = Extract<ShownAsk, { type: Type }>;

/** One seed always gives the same order, so a reopened question looks as it did. */
export function showQuestion(question: Question, seed: string): ShownQuestion {
  const { id, conceptId, scaffold, noCalculator } = question;
  const random = seededRandom(`${seed}/${id}`);
  const shown = showBy(rulesFor(question), question, (items) => shuffled(items, random));
  return {
    id,
    conceptId,
    noCalculator,
    ...(scaffold && { scaffold }),
    ...(needsCalculator(question) && { needsCalculator: true }),
    ...shown,
  };
}

export function isAboutNumbers(question: Question | ShownQuestion): boolean {
  const rules = rulesFor(question);
  return (
    rules.strength === 'numbers' || !!rules.isAboutNumbers?.(question) || question.scaffold !== undefined
  );
}
