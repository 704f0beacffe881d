import { choiceTimesPath, choiceTimesSchema, laterChoices } from '@stepwell/domain/sync/choices';
import { redated, trueTime, type Clocks } from '@stepwell/domain/sync/clock';
import type { DocumentData, Server } from '../services';
import { ownPath, type WriteStep } from './item';

/** Stores what a learner wrote, dated by the server's clock. Of two changes to one field, the later stands. */
export function stepWriter(uid: string, server: Server, readClocks: () => Promise<Clocks>) {
  /** By path. This device's own changes keep their order, whatever its clock did between them. */
  const lastChosen = new Map<string, number>();

  async function merge(path: string, data: DocumentData, when: { at: number; now: number }) {
    const at = Math.max(when.at, lastChosen.get(path) ?? 0);
    const timesPath = ownPath(uid, choiceTimesPath(path));
    await server.readThenWrite(timesPath, (stored) => {
      const before = choiceTimesSchema.safeParse(stored).data?.times ?? {};
      const { change, times } = laterChoices(data, before, { ...when, at });
      if (Object.keys(change).length === 0) return {};
      return { [ownPath(uid, path)]: change, [timesPath]: { v: 1, times } };
    });
    lastChosen.set(path, at);
  }

  return async function write({ type, path, data }: WriteStep, madeAt: number | null): Promise<void> {
    const clocks = await readClocks();
    // Version 1.0.0 did not time its changes, so they give way to any that was timed.
    const at = madeAt === null ? 0 : trueTime(madeAt, clocks);
    const dated = redated(data, madeAt ?? at, at);
    if (type === 'create') await server.write(ownPath(uid, path), dated);
    else await merge(path, dated, { at, now: clocks.server });
  };
}
