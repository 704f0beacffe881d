import type { ModelSettings } from './chatCompletion';
import type { Model } from './model';

/** Any endpoint that speaks OpenAI's chat completions API. */
export function openAiModel(settings: ModelSettings): Model {
  return {
    id: settings.model,
    async reply(prompt, options = {}) {
      // Every function starts from one bundle, and most of them never need the SDK.
      const { chatCompletion } = await import('./chatCompletion');
      return chatCompletion(settings, prompt, options);
    },
  };
}
