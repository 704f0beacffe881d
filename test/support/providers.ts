import { roughTokens } from '@stepwell/backend/model/model';
import { SIGNALS } from '@stepwell/prompts/tutorReply';

interface Schema {
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
}

interface Body {
  model: string;
  temperature?: number;
  max_tokens?: number;
  max_completion_tokens?: number;
  response_format?: { type: string; json_schema?: { strict?: boolean; schema: Schema } };
}

/** How one provider differs from the plain API, by its docs and public reports. None of the real ones was run. */
export interface Provider {
  /** The status and body of the error that this request gets, if any. */
  refuses?: (body: Body) => [number, unknown] | false | undefined;
  /** Tokens of reasoning before each reply. They count against the request's limit. */
  thinks?: number;
  /** Its reasoning shows in the total of tokens, and not among those written. */
  countsThinkingApart?: boolean;
  /** It silently drops the start of a longer prompt. */
  contextTokens?: number;
  message?: (text: string) => object;
}

/** Holds everything that would do harm if it were taken for the answer. */
const REASONING = `Is this ${Object.values(SIGNALS).join(' or ')}? No. A draft: {"confidence":0}.`;

const unsupported = (param: string, message = `Unsupported parameter: '${param}'.`): [number, unknown] => [
  400,
  { error: { message, type: 'invalid_request_error', param } },
];

function breaksStrictMode(schema: Schema, isRoot = true): boolean {
  if (typeof schema !== 'object' || schema === null) return false;
  if (isRoot && (schema.anyOf || schema.oneOf)) return true;
  const hasOptional = Object.keys(schema.properties ?? {}).some((name) => !schema.required?.includes(name));
  return hasOptional || Object.values(schema).some((part) => breaksStrictMode(part, false));
}

const MISTRAL_FIELDS = 'model messages temperature top_p max_tokens response_format random_seed'.split(' ');

export const PROVIDERS = {
  plain: {},
  openAiReasoning: {
    thinks: 600,
    refuses({ temperature = 1, max_tokens, response_format: format }) {
      if (temperature !== 1) return unsupported('temperature');
      if (max_tokens) return unsupported('max_tokens', "Use 'max_completion_tokens' instead.");
      return (
        format?.json_schema?.strict &&
        breaksStrictMode(format.json_schema.schema) &&
        unsupported('response_format', 'Invalid schema.')
      );
    },
  },
  anthropic: {
    refuses: ({ response_format: format }) =>
      format?.type === 'json_object' && [
        400,
        { error: { message: "response_format.type: Input should be 'json_schema'", param: null } },
      ],
  },
  mistral: {
    refuses(body) {
      const detail = Object.keys(body)
        .filter((name) => !MISTRAL_FIELDS.includes(name))
        .map((name) => ({ type: 'extra_forbidden', loc: ['body', name] }));
      return detail.length > 0 && [422, { object: 'error', message: { detail } }];
    },
    message: (text) => ({
      content: [
        { type: 'thinking', thinking: [{ type: 'text', text: REASONING }] },
        { type: 'text', text: text.slice(0, 9) },
        { type: 'text', text: text.slice(9) },
      ],
    }),
  },
  gemini: { thinks: 590, countsThinkingApart: true },
  ollama: { contextTokens: 4096, message: (content) => ({ content, reasoning: REASONING }) },
  /** An open reasoning model behind a server that does not separate the reasoning. */
  openWeights: { message: (text) => ({ content: `${REASONING}\n</think>\n\n${text}` }) },
} satisfies Record<string, Provider>;

/** The part of a prompt that the provider's model sees. */
export const seenBy = ({ contextTokens = Infinity }: Provider, prompt: string) =>
  prompt.slice(Math.max(0, prompt.length - contextTokens * 4));

/** The body of the provider's reply, when its model wants to say `text`. */
export function completion(provider: Provider, body: Body, prompt: string, text: string, finish: string) {
  const { thinks = 0, contextTokens = Infinity, message = (content: string) => ({ content }) } = provider;
  const read = roughTokens(prompt);
  const limit = Math.min(body.max_completion_tokens ?? body.max_tokens ?? Infinity, contextTokens);
  const said = text.slice(0, Math.max(0, limit - thinks) * 4);
  const written = roughTokens(said);
  return {
    choices: [
      {
        index: 0,
        message: { role: 'assistant', ...message(said) },
        finish_reason: said === text ? finish : 'length',
      },
    ],
    usage: {
      prompt_tokens: read,
      completion_tokens: written + (provider.countsThinkingApart ? 0 : thinks),
      total_tokens: read + written + thinks,
    },
  };
}
