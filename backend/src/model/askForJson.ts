import { Failure } from '@stepwell/domain/core/failure';
import type { Prompt } from '@stepwell/prompts/prompt';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { Refusal } from './failures';
import type { Model } from './model';
import { readJson, type Reading } from './readJson';

const LONGEST_PROBLEM = 1500;
const JSON_ONLY = 'Reply with one JSON object and nothing else.';
const UNUSABLE = 'The AI’s answer did not pass our checks, so we have not used it. Please try again.';

/**
 * Asks for JSON that fits `schema`, and once more after a bad reply. The result is whole and valid,
 * or this fails with an `Outage`, a `Refusal` or, after two bad replies, an `unavailable` Failure.
 */
export async function askForJson<S extends z.ZodType>(
  model: Model,
  prompt: Prompt,
  schema: S,
): Promise<z.output<S>> {
  async function ask(...notes: string[]): Promise<Reading<z.output<S>>> {
    const system = [prompt.system, JSON_ONLY, ...notes].join('\n\n');
    const { text, ending } = await model.reply({ ...prompt, system }, { json: true });
    if (ending === 'refused') throw new Refusal();
    return ending === 'cutOff' ? { problem: 'It was too long, and was cut off.' } : readJson(text, schema);
  }

  const first = await ask();
  if ('value' in first) return first.value;

  const second = await ask(`Your last reply could not be used. ${first.problem.slice(0, LONGEST_PROBLEM)}`);
  if ('value' in second) return second.value;
  logger.warn('The model gave no usable JSON in two tries', { prompt: prompt.name });
  throw new Failure('unavailable', UNUSABLE, { cause: second.problem });
}
