import type { Prompt } from '@stepwell/prompts/prompt';
import type { ReplyOptions } from './model';

/** A provider's own fields, added to each request. */
export type ExtraFields = Record<string, unknown>;

/** Values that stand for the figure that each job's prompt gives. */
export const PER_JOB = { temperature: '<temperature>', maxTokens: '<maxTokens>' } as const;

export function fieldsFor(extra: ExtraFields, prompt: Prompt, { json }: ReplyOptions): ExtraFields {
  const figures = new Map<unknown, number>([
    [PER_JOB.temperature, prompt.temperature],
    [PER_JOB.maxTokens, prompt.maxTokens],
  ]);
  return Object.fromEntries(
    Object.entries(extra)
      .filter(([name]) => json || name !== 'response_format')
      .map(([name, value]) => [name, figures.get(value) ?? value]),
  );
}
