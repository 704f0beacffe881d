import { z } from 'zod';
import type { DeviceStore } from '../services';

export const DRAFTS_FOLDER = 'drafts';

/** Every draft on this device, whichever screen saved it. */
export async function readDrafts(store: DeviceStore): Promise<unknown[]> {
  const files = await store.list(DRAFTS_FOLDER);
  const texts = await Promise.all(files.map(({ name }) => store.read(DRAFTS_FOLDER, name)));
  return texts.map(
    (text) => z.object({ draft: z.unknown() }).safeParse(JSON.parse(text ?? 'null')).data?.draft,
  );
}
