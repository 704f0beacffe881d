import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { Prompt } from '@stepwell/prompts/prompt';
import { APICallError, generateText, RetryError, wrapLanguageModel, type LanguageModelMiddleware } from 'ai';
import * as logger from 'firebase-functions/logger';
import { fieldsFor, type ExtraFields } from './extraFields';
import { Outage } from './failures';
import { countTokens } from './meter';
import { roughTokens, textOf, type ModelReply, type ReplyOptions } from './model';
import { withoutReasoning } from './reasoning';

export interface ModelSettings {
  baseUrl: string;
  model: string;
  apiKey: string;
  extraFields?: ExtraFields;
}

/** A learner is waiting, so a longer wait than this is not sat through. */
const LONGEST_WAIT_MS = 2000;
const SETTINGS_REFUSED = [401, 402, 403, 404];

/** Sends only `model` and `messages`, and the operator's extra fields: some provider refuses each of the others. */
export async function chatCompletion(
  { baseUrl, model, apiKey, extraFields = {} }: ModelSettings,
  prompt: Prompt,
  options: ReplyOptions,
): Promise<ModelReply> {
  const fields = fieldsFor(extraFields, prompt, options);
  const provider = createOpenAICompatible({
    name: 'configured',
    baseURL: baseUrl,
    apiKey,
    transformRequestBody: ({ messages }) => ({ ...fields, model, messages }),
  });
  const abortSignal = AbortSignal.timeout(Math.ceil(prompt.timeoutSeconds * 1000));
  try {
    const result = await generateText({
      // Always an object. Given a model's name alone, the SDK would call its maker's own gateway.
      model: wrapLanguageModel({ model: provider.chatModel(model), middleware: onlyQuickRetries }),
      system: prompt.system,
      messages: prompt.messages,
      maxRetries: 1,
      abortSignal,
    });
    const reply = replyFrom(result, prompt);
    countTokens(reply.tokens);
    if (wasCut(prompt, reply.tokens.read))
      throw new Outage({ reason: 'rejected', promptCutTo: reply.tokens.read });
    return reply;
  } catch (error) {
    const outage = abortSignal.aborted
      ? new Outage({ reason: 'slow' })
      : outageFrom(error, Object.keys(fields));
    // The SDK's error holds the request, and so the learner's words. It is neither logged nor passed on.
    logger.warn('The model did not answer', { prompt: prompt.name, ...outage.details });
    throw outage;
  }
}

/** Left alone, the SDK sleeps through a Retry-After of under a minute, and ignores a longer one. */
const onlyQuickRetries: LanguageModelMiddleware = {
  specificationVersion: 'v3',
  async wrapGenerate({ doGenerate }) {
    try {
      return await doGenerate();
    } catch (error) {
      const outage = outageFrom(error, []);
      const { reason, retryAfterMs = reason === 'busy' ? Infinity : 0 } = outage.details;
      throw retryAfterMs > LONGEST_WAIT_MS ? outage : error;
    }
  },
};

function outageFrom(error: unknown, sentFields: string[]): Outage {
  if (RetryError.isInstance(error)) return outageFrom(error.lastError, sentFields);
  if (error instanceof Outage) return error;
  if (!APICallError.isInstance(error) || !error.statusCode) return new Outage({ reason: 'down' });

  const { statusCode: status, responseBody = '', responseHeaders = {} } = error;
  if (error.isRetryable || status < 400) {
    const reason = status === 429 ? 'busy' : 'down';
    return new Outage({ reason, status, retryAfterMs: waitAskedFor(responseHeaders) });
  }
  const words = new Set(responseBody.split(/\W+/));
  const refusedFields = sentFields.filter((name) => words.has(name));
  const isOurSettings = refusedFields.length > 0 || SETTINGS_REFUSED.includes(status);
  return new Outage({ reason: isOurSettings ? 'misconfigured' : 'rejected', status, refusedFields });
}

/** Retry-After is a number of seconds or a date. */
function waitAskedFor(headers: Record<string, string | undefined>): number | undefined {
  const after = headers['retry-after'];
  const waits = [
    Number(headers['retry-after-ms']),
    Number(after) * 1000,
    Date.parse(after ?? '') - Date.now(),
  ];
  const wait = waits.find(Number.isFinite);
  return wait === undefined ? undefined : Math.max(0, Math.ceil(wait));
}

/**
 * Ollama drops the start of a prompt that passes its context, which is where the rules are, and reports no error.
 * It shows in the count: far fewer tokens than were sent, and almost exactly a power of two.
 */
function wasCut(prompt: Prompt, read: number): boolean {
  const context = 2 ** Math.round(Math.log2(read));
  return context >= 2048 && Math.abs(read - context) <= 8 && roughTokens(textOf(prompt)) > 1.25 * read;
}

type Result = Awaited<ReturnType<typeof generateText>>;

function endingOf({ finishReason, rawFinishReason = '' }: Result): ModelReply['ending'] {
  if (finishReason === 'content-filter') return 'refused';
  // Mistral has two more names for a reply that stopped early.
  return ['length', 'model_length', 'error'].includes(rawFinishReason) ? 'cutOff' : 'finished';
}

function replyFrom(result: Result, prompt: Prompt): ModelReply {
  const { text, reasoningText = '', usage } = result;
  const read = usage.inputTokens || roughTokens(textOf(prompt));
  // Gemini counts its thinking in the total alone.
  const counted = Math.max(usage.outputTokens ?? 0, Number(usage.raw?.total_tokens ?? 0) - read);
  return {
    text: withoutReasoning(text),
    ending: endingOf(result),
    tokens: { read, written: counted || roughTokens(reasoningText + text) },
  };
}
