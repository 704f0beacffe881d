import type { z } from 'zod';

/** One Cloud Function's contract, used by both the app and the server. */
export interface Callable<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  name: string;
  input: Input;
  output: Output;
  /** How long the app waits for the reply. */
  timeoutSeconds: number;
}

export type InputOf<C extends Callable> = z.input<C['input']>;
export type OutputOf<C extends Callable> = z.output<C['output']>;

export const DEFAULT_TIMEOUT_SECONDS = 30;

export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(contract: {
  name: string;
  input: Input;
  output: Output;
  timeoutSeconds?: number;
}): Callable<Input, Output> {
  return { timeoutSeconds: DEFAULT_TIMEOUT_SECONDS, ...contract };
}
