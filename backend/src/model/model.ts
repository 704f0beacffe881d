import type { Prompt } from '@stepwell/prompts/prompt';

export interface ModelReply {
  /** The answer alone, with any reasoning taken out. */
  text: string;
  /** Only a `finished` reply is whole. */
  ending: 'finished' | 'cutOff' | 'refused';
  /** As the provider counted them, or estimated if it did not. Reasoning counts as written. */
  tokens: { read: number; written: number };
}

export interface ReplyOptions {
  /** The prompt asks for one JSON object. */
  json?: boolean;
}

export interface Model {
  /** Stored beside whatever the model makes. */
  id: string;
  /** Ends within the prompt's time. Fails with an `Outage`, which has had its one quick retry already. */
  reply: (prompt: Prompt, options?: ReplyOptions) => Promise<ModelReply>;
}

/** English runs to about four characters a token. */
export const roughTokens = (text: string) => Math.ceil(text.length / 4);

export const textOf = ({ system, messages }: Prompt) =>
  [system, ...messages.map(({ content }) => content)].join('\n');
