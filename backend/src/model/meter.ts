import { AsyncLocalStorage } from 'node:async_hooks';
import type { ModelReply } from './model';

type Meter = ModelReply['tokens'];

// One instance serves many learners at once, so the meter follows the job and not the model.
const current = new AsyncLocalStorage<Meter>();

/** Adds to `meter` the tokens of every reply that `work` gets, however deep inside it the model is asked. */
export const metered = <T>(meter: Meter, work: () => Promise<T>) => current.run(meter, work);

export function countTokens({ read, written }: Meter): void {
  const meter = current.getStore();
  if (!meter) return;
  meter.read += read;
  meter.written += written;
}
