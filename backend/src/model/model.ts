import type { Prompt } from '@stepwell/prompts/prompt';

export interface ModelReply {
  text: string;
  /** Only a `finished` reply is whole. */
  ending: 'finished' | 'cutOff' | 'refused';
}

export interface ReplyOptions {
  /** Asks for one JSON object. */
  json?: boolean;
}

export interface Model {
  /** Stored beside whatever the model makes. */
  id: string;
  /** One try. Fails with a `timeout` or `unavailable` Failure. */
  reply: (prompt: Prompt, options?: ReplyOptions) => Promise<ModelReply>;
}
