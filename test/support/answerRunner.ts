import { setTimeout } from 'node:timers/promises';
import { beforeEach } from 'vitest';

/** Vitest fails a run whose worker reads no message for a minute, as can happen over synchronous tests. */
export const answerRunner = () => setTimeout();

beforeEach(answerRunner);
