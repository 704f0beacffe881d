import { z } from 'zod';
import { seededRandom, shuffled } from '../core/random';
import { questionBase, type Question } from './question';
import { rightResponse } from './score';

/** A question as a learner sees it. It holds no key, hint or explanation, so it is safe to send for a sealed quiz. */
export const shownQuestionSchema = questionBase
  .pick({ id: true, conceptId: true, prompt: true, diagram: true, scaffold: true, noCalculator: true })
  .extend({
    type: z.enum(['chooseOne', 'chooseSeveral', 'number', 'order', 'match']),
    /** The options, the items to put in order or the partners to match, shuffled. */
    choices: z.array(z.string()),
    /** The items that each need a partner. */
    lefts: z.array(z.string()),
    unit: z.string(),
  });
export type ShownQuestion = z.infer<typeof shownQuestionSchema>;

/** One seed always gives the same order, so a reopened question looks as it did. */
export function showQuestion(question: Question, seed: string): ShownQuestion {
  const { id, conceptId, type, prompt, diagram, scaffold, noCalculator } = question;
  return {
    id,
    conceptId,
    type,
    prompt,
    noCalculator,
    ...(diagram && { diagram }),
    ...(scaffold && { scaffold }),
    choices: choicesOf(question, `${seed}/${id}`),
    lefts: question.type === 'match' ? question.pairs.map(({ left }) => left) : [],
    unit: question.type === 'number' ? question.unit : '',
  };
}

function choicesOf(question: Question, seed: string): string[] {
  if (question.type === 'number') return [];
  if ('options' in question) return shuffled(question.options, seededRandom(seed)).map(({ text }) => text);
  const key = rightResponse(question);
  const mixed = shuffled(key, seededRandom(seed));
  const givesItAway = new Set(key).size > 1 && mixed.every((text, place) => text === key[place]);
  return givesItAway ? choicesOf(question, `${seed}+`) : mixed;
}

/** Options are lettered, so that one can be named aloud. */
export function letterOf(place: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + place);
}

export function isAboutNumbers({ type, scaffold }: Pick<ShownQuestion, 'type' | 'scaffold'>): boolean {
  return type === 'number' || scaffold !== undefined;
}
