import { DEFAULT_AI_LIMITS, TOKENS_A_JOB, type AiLimits } from '@stepwell/domain/ai/budget';
import { z } from 'zod';
import { wholeNumberSetting, type Environment } from '../core/settings';
import type { ModelSettings } from './chatCompletion';
import type { ExtraFields } from './extraFields';
import type { Model } from './model';
import { openAiModel } from './openAiModel';
import { parseOrUndefined } from './readJson';

const SETTINGS = ['AI_BASE_URL', 'AI_MODEL', 'AI_API_KEY'] as const;
const OUR_FIELDS = ['model', 'messages', 'stream'];

function required(env: Environment, name: (typeof SETTINGS)[number]): string {
  const value = env[name]?.trim();
  if (!value) throw new Error(`${name} is not set. Set all of ${SETTINGS.join(', ')}, or none of them.`);
  return value;
}

function extraFieldsIn({ AI_EXTRA_FIELDS }: Environment): ExtraFields {
  const { data } = z.looseObject({}).safeParse(parseOrUndefined(AI_EXTRA_FIELDS?.trim() || '{}'));
  if (!data) throw new Error('AI_EXTRA_FIELDS must be a JSON object, such as {"reasoning_effort":"low"}.');
  const ours = OUR_FIELDS.find((name) => name in data);
  if (ours) throw new Error(`AI_EXTRA_FIELDS cannot set "${ours}".`);
  return data;
}

/** Null when no model is configured. There is no default host. */
function endpointIn(env: Environment): Omit<ModelSettings, 'apiKey'> | null {
  if (!SETTINGS.some((name) => env[name]?.trim())) return null;
  const baseUrl = required(env, 'AI_BASE_URL');
  const model = required(env, 'AI_MODEL');
  if (!z.url({ protocol: /^https?$/ }).safeParse(baseUrl).success) {
    throw new Error('AI_BASE_URL must be a full address that starts with https:// or http://.');
  }
  return { baseUrl, model, extraFields: extraFieldsIn(env) };
}

export function modelFromEnvironment(env: Environment): Model | null {
  const endpoint = endpointIn(env);
  if (!endpoint) return null;
  return {
    id: endpoint.model,
    // The key is a function secret, which is absent while a deploy loads the code to list its functions.
    reply: async (prompt, options) =>
      openAiModel({ ...endpoint, apiKey: required(env, 'AI_API_KEY') }).reply(prompt, options),
  };
}

/** For commands, which have the key from the start and should name a missing one before any work. */
export function settingsForCommand(env: Environment): ModelSettings | null {
  const endpoint = endpointIn(env);
  return endpoint && { ...endpoint, apiKey: required(env, 'AI_API_KEY') };
}

export function modelForCommand(env: Environment): Model | null {
  const settings = settingsForCommand(env);
  return settings && openAiModel(settings);
}

export function aiLimitsFromEnvironment(env: Environment): AiLimits {
  const jobs = wholeNumberSetting('AI_DAILY_CAP', env.AI_DAILY_CAP);
  return jobs === null ? DEFAULT_AI_LIMITS : { ...DEFAULT_AI_LIMITS, everyone: jobs * TOKENS_A_JOB };
}

export const writingJobsFromEnvironment = (env: Environment) =>
  wholeNumberSetting('AI_WRITING_JOBS', env.AI_WRITING_JOBS, 1) ?? undefined;
