import { z } from 'zod';
import { readSaved } from '../readSaved';
import type { DeviceStore } from '../services';

export const DRAFTS_FOLDER = 'drafts';

/** Every draft on this device, whichever screen saved it. */
export async function readDrafts(store: DeviceStore): Promise<unknown[]> {
  const files = await store.list(DRAFTS_FOLDER);
  const saved = await Promise.all(files.map(({ name }) => readSaved(store, DRAFTS_FOLDER, name)));
  return saved.map((content) => z.object({ draft: z.unknown() }).safeParse(content).data?.draft);
}
