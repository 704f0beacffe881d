import type { ModelSettings } from '@stepwell/backend/model/chatCompletion';
import { PER_JOB, type ExtraFields } from '@stepwell/backend/model/extraFields';
import { roughTokens, type Model } from '@stepwell/backend/model/model';
import { openAiModel } from '@stepwell/backend/model/openAiModel';
import type { Prompt } from '@stepwell/prompts/prompt';

/** The sample jobs need less, but a long chat or a long written answer does not. */
export const CONTEXT_NEEDED = 8000;

const FILLER = 'This line only fills the space, and can be ignored.\n';
const CODE_WORDS = ['marmalade', 'lighthouse'];

/** They make marks steadier and JSON more often valid, where the provider takes them. */
const HELPFUL_FIELDS: ExtraFields = {
  temperature: PER_JOB.temperature,
  response_format: { type: 'json_object' },
};

const probe = (system: string, content: string): Prompt => ({
  name: 'probe',
  temperature: 0,
  maxTokens: 2000,
  timeoutSeconds: 60,
  system,
  messages: [{ role: 'user', content }],
});

/** A server may drop the start of a prompt that is too long and say nothing, so the model is asked what stood there. */
export async function readLongPrompt(model: Model): Promise<void> {
  const { text } = await model.reply(
    probe(
      `The first code word is ${CODE_WORDS[0]}.`,
      `The second code word is ${CODE_WORDS[1]}.\n${FILLER.repeat(CONTEXT_NEEDED / roughTokens(FILLER))}Reply with the two code words.`,
    ),
  );
  if (!CODE_WORDS.every((word) => text.toLowerCase().includes(word)))
    throw new Error('It lost the start of a long prompt.');
}

/** The helpful fields that are not set yet, and that the endpoint accepts. */
export async function fieldsWorthAdding(settings: ModelSettings): Promise<ExtraFields> {
  const { extraFields = {} } = settings;
  const accepted: ExtraFields = {};
  for (const [name, value] of Object.entries(HELPFUL_FIELDS)) {
    if (name in extraFields) continue;
    const reply = await openAiModel({ ...settings, extraFields: { ...extraFields, [name]: value } })
      .reply(probe('Reply in JSON.', 'Reply with {"ready":true}.'), { json: true })
      .catch(() => null);
    if (reply?.ending === 'finished') accepted[name] = value;
  }
  return accepted;
}
