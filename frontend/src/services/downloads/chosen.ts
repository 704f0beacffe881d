import { bundleSchema, type Bundle } from '@stepwell/domain/downloads/bundles';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { MutationObserver, mutationOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { Learner } from '../account/openLearner';
import { readSaved } from '../readSaved';
import { downloadBundle, fileNameOf } from './bundles';

/** A note for each download that the learner began, until it ends or they stop it. */
const FOLDER = 'chosenDownloads';

const noteSchema = z.object({
  id: z.string(),
  pathwayId: z.string(),
  bundle: bundleSchema,
  files: z.array(z.string()),
});

type Device = Pick<Learner, 'store' | 'server' | 'downloads' | 'queryClient'>;
type OnCourse = Pick<LivePathway, 'pathway' | 'outline'>;

/** A download that the learner asked for, and can stop. */
export function chosenDownload(device: Device, onCourse: OnCourse, id: string, bundle: Bundle) {
  const { pathway } = onCourse;
  return mutationOptions({
    mutationKey: ['download', id],
    async mutationFn({ signal }: AbortController) {
      // Stopping shows at once, though the request in flight still finishes and is kept.
      const stopped = new Promise((stop) => signal.addEventListener('abort', stop));
      const files = bundle.own.map((file) => fileNameOf(pathway, file));
      await device.store.write(FOLDER, id, JSON.stringify({ id, pathwayId: pathway.id, bundle, files }));
      await Promise.race([stopped, downloadBundle(device, onCourse, bundle, { name: id, signal })]);
      await device.store.remove(FOLDER, id);
    },
  });
}

async function readNotes({ store }: Pick<Device, 'store'>) {
  const saved = await Promise.all(
    (await store.list(FOLDER)).map(({ name }) => readSaved(store, FOLDER, name)),
  );
  return saved.flatMap((note) => noteSchema.safeParse(note).data ?? []);
}

/** Carries on with the downloads that a closed app or a lost connection cut short. */
export async function resumeDownloads(device: Device, open: OnCourse[]): Promise<void> {
  const { queryClient } = device;
  const resumed = (await readNotes(device)).map(async ({ id, pathwayId, bundle }) => {
    const onCourse = open.find(({ pathway }) => pathway.id === pathwayId);
    if (!onCourse) return;
    const download = chosenDownload(device, onCourse, id, bundle);
    if (queryClient.isMutating(download) === 0)
      await new MutationObserver(queryClient, download).mutate(new AbortController());
  });
  // Each shows its own failure on the Downloads screen.
  await Promise.allSettled(resumed);
}

/** Files that the learner has removed must not come back unasked. */
export async function forgetDownloadsOf(device: Pick<Device, 'store'>, removed: string[]): Promise<void> {
  for (const { id, files } of await readNotes(device)) {
    if (files.some((file) => removed.includes(file))) await device.store.remove(FOLDER, id);
  }
}
