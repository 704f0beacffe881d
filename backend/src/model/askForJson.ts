import { setTimeout as pause } from 'node:timers/promises';
import { Failure, isFailure } from '@stepwell/domain/core/failure';
import type { Prompt } from '@stepwell/prompts/prompt';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import type { Model } from './model';
import { readJson, type Reading } from './readJson';

const PAUSE_AFTER_OUTAGE_MS = 400;
const LONGEST_PROBLEM = 1500;
const JSON_ONLY = 'Reply with one JSON object and nothing else.';
const UNUSABLE = 'The AI’s answer did not pass our checks, so we have not used it. Please try again.';

/** The model declined. Asking again in the same words would not help. */
export class Refusal extends Failure {
  constructor() {
    super('unavailable', 'The AI would not do that. Nothing is lost. Please try again later.');
  }
}

/**
 * Asks for JSON that fits `schema`, with one retry after a bad reply or an outage, and none after a
 * timeout. The result is whole and valid, or this fails with a `timeout` or `unavailable` Failure.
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

  const first = await ask().catch(async (error: unknown) => {
    if (error instanceof Refusal || !isFailure(error, 'unavailable')) throw error;
    await pause(PAUSE_AFTER_OUTAGE_MS);
    return null;
  });
  if (first && 'value' in first) return first.value;

  const second = await (first
    ? ask(`Your last reply could not be used. ${first.problem.slice(0, LONGEST_PROBLEM)}`)
    : ask());
  if ('value' in second) return second.value;
  logger.warn('The model gave no usable JSON in two tries', { prompt: prompt.name });
  throw new Failure('unavailable', UNUSABLE, { cause: second.problem });
}
