import { formatVersion } from '@stepwell/domain/core/fields';
import { z } from 'zod';
import { OUTBOX_FOLDER, type Outbox } from '../outbox/outbox';
import { readSaved } from '../readSaved';
import type { DeviceStore } from '../services';

const DRAFTS_FOLDER = 'drafts';

export const draftKey = (name: string) => ['draft', name] as const;

/** Tells the listener the name of each draft that another tab saves or removes. */
export function watchDrafts(store: DeviceStore, listener: (name: string) => void) {
  return store.watchOtherTabs((folder, name) => folder === DRAFTS_FOLDER && listener(name));
}

/** Null removes it. */
export function saveDraft(store: DeviceStore, name: string, draft: unknown): Promise<void> {
  return draft === null
    ? store.remove(DRAFTS_FOLDER, name)
    : store.write(DRAFTS_FOLDER, name, JSON.stringify({ v: 1, draft }));
}

/**
 * Null when there is none. The next save would replace a draft that cannot be read, so that one moves to the
 * outbox, which shows it as refused. It moves back once an update can read it.
 */
export async function openDraft<T>(
  { store, outbox }: { store: DeviceStore; outbox: Pick<Outbox, 'catchUp'> },
  name: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  type File = readonly [folder: string, name: string];
  const inUse: File = [DRAFTS_FOLDER, name];
  const setAside: File = [OUTBOX_FOLDER, `draft-${name}`];
  const fileSchema = z.object({ v: formatVersion(1), draft: schema });
  const read = async (file: File) =>
    fileSchema.safeParse(await readSaved(store, ...file)).data?.draft ?? null;

  async function move(from: File, to: File) {
    const text = await store.read(...from);
    if (!text) return;
    await store.write(...to, text);
    await store.remove(...from);
    await outbox.catchUp();
  }

  const draft = await read(inUse);
  if (draft !== null) return draft;
  await move(inUse, setAside);
  const recovered = await read(setAside);
  if (recovered !== null) await move(setAside, inUse);
  return recovered;
}

/** Every draft on this device, whichever screen saved it. */
export async function readDrafts(store: DeviceStore): Promise<unknown[]> {
  const files = await store.list(DRAFTS_FOLDER);
  const saved = await Promise.all(files.map(({ name }) => readSaved(store, DRAFTS_FOLDER, name)));
  return saved.map((content) => z.object({ draft: z.unknown() }).safeParse(content).data?.draft);
}
