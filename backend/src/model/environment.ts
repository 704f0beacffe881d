import { DEFAULT_AI_LIMITS, TOKENS_A_JOB, type AiLimits } from '@stepwell/domain/ai/budget';
import { z } from 'zod';
import type { Model } from './model';
import { openAiModel } from './openAiModel';

type Environment = Record<string, string | undefined>;

const SETTINGS = ['AI_BASE_URL', 'AI_MODEL', 'AI_API_KEY'] as const;

function required(env: Environment, name: (typeof SETTINGS)[number]): string {
  const value = env[name]?.trim();
  if (!value) throw new Error(`${name} is not set. Set all of ${SETTINGS.join(', ')}, or none of them.`);
  return value;
}

/** Null when no model is configured. There is no default host. */
export function modelFromEnvironment(env: Environment): Model | null {
  if (!SETTINGS.some((name) => env[name]?.trim())) return null;
  const baseUrl = required(env, 'AI_BASE_URL');
  const model = required(env, 'AI_MODEL');
  if (!z.url({ protocol: /^https?$/ }).safeParse(baseUrl).success) {
    throw new Error('AI_BASE_URL must be a full address that starts with https:// or http://.');
  }
  return {
    id: model,
    // The key is a function secret, which is absent while a deploy loads the code to list its functions.
    reply: async (prompt, options) =>
      openAiModel({ baseUrl, model, apiKey: required(env, 'AI_API_KEY') }).reply(prompt, options),
  };
}

/** For commands, which have the key from the start and should name a missing one before any work. */
export function modelForCommand(env: Environment): Model | null {
  const model = modelFromEnvironment(env);
  if (model) required(env, 'AI_API_KEY');
  return model;
}

export function aiLimitsFromEnvironment({ AI_DAILY_CAP }: Environment): AiLimits {
  if (!AI_DAILY_CAP) return DEFAULT_AI_LIMITS;
  if (!/^\d+$/.test(AI_DAILY_CAP)) throw new Error('AI_DAILY_CAP must be a whole number, such as 20000.');
  return { ...DEFAULT_AI_LIMITS, everyone: Number(AI_DAILY_CAP) * TOKENS_A_JOB };
}
