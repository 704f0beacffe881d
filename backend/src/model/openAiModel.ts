import { Failure } from '@stepwell/domain/core/failure';
import type { Prompt } from '@stepwell/prompts/prompt';
import * as logger from 'firebase-functions/logger';
import OpenAI from 'openai';
import type { Model, ModelReply, ReplyOptions } from './model';

interface ModelSettings {
  baseUrl: string;
  model: string;
  apiKey: string;
}

const TOO_SLOW = 'The AI took too long to answer. Please try again.';
const NOT_ANSWERING = 'The AI is not answering just now. Please try again in a minute.';

/** Any endpoint that speaks OpenAI's chat completions API. */
export function openAiModel({ baseUrl, model, apiKey }: ModelSettings): Model {
  // The SDK's retries sleep for as long as Retry-After asks, which can outlast the function.
  const { chat } = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, organization: null, project: null });

  async function send(prompt: Prompt, { json }: ReplyOptions, signal: AbortSignal) {
    const request = {
      model,
      messages: [{ role: 'system' as const, content: prompt.system }, ...prompt.messages],
      temperature: prompt.temperature,
      max_completion_tokens: prompt.maxTokens,
      ...(json && { response_format: { type: 'json_object' as const } }),
    };
    return readReply(await chat.completions.create(request, { signal }));
  }

  return {
    id: model,
    async reply(prompt, options = {}) {
      // The SDK's own timeout stops at the headers, and would miss a reply that stalls halfway.
      const signal = AbortSignal.timeout(Math.ceil(prompt.timeoutSeconds * 1000));
      try {
        return await send(prompt, options, signal);
      } catch (cause) {
        // A provider's message can quote the learner's words, so only its codes are logged.
        const codes = cause instanceof OpenAI.APIError && { status: cause.status, code: cause.code };
        logger.warn('The model did not answer', { prompt: prompt.name, timedOut: signal.aborted, ...codes });
        if (signal.aborted) throw new Failure('timeout', TOO_SLOW, { cause });
        throw new Failure('unavailable', NOT_ANSWERING, { cause });
      }
    },
  };
}

function readReply({ choices: [choice] }: OpenAI.ChatCompletion): ModelReply {
  if (!choice) throw new Error('The reply has no choices.');
  const { content, refusal } = choice.message;
  return { text: content ?? '', ending: refusal ? 'refused' : endingOf(choice.finish_reason ?? 'stop') };
}

function endingOf(finishReason: string): ModelReply['ending'] {
  if (finishReason === 'content_filter') return 'refused';
  return finishReason === 'length' ? 'cutOff' : 'finished';
}
