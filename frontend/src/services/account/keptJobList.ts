import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import type { InputOf } from '@stepwell/domain/core/callable';
import { distancesSchema, jobBriefsSchema } from '@stepwell/domain/suggestions/jobList';
import { z } from 'zod';
import type { Learner } from './openLearner';

// A file of its own, because the saved queries are written again whenever any of them changes.
const FILE = ['saved', 'jobList'] as const;

const keptSchema = z.object({ briefs: jobBriefsSchema, distances: z.array(distancesSchema) });
type KeptJobList = z.infer<typeof keptSchema>;

/** It is only a copy, so one that cannot be read is fetched again. */
export const readKeptJobList = (store: Learner['store']): Promise<KeptJobList | null> =>
  store
    .read(...FILE)
    .then((text) => (text ? keptSchema.parse(JSON.parse(text)) : null))
    .catch(() => null);

export async function fetchJobList(
  { server, store }: Pick<Learner, 'server' | 'store'>,
  request: Extract<InputOf<typeof readCatalogue>, { view: 'jobList' }>,
): Promise<KeptJobList> {
  const kept = await readKeptJobList(store);
  const reply = await server.call(readCatalogue, { ...request, stamp: kept?.briefs.stamp ?? null });
  const briefs = reply.view === 'jobList' && (reply.briefs ?? kept?.briefs);
  if (reply.view !== 'jobList' || !briefs) throw new Error('The server sent no list of jobs.');
  const list = { briefs, distances: reply.distances };
  // On a full device the list still opens.
  await store.write(...FILE, JSON.stringify(list)).catch(() => undefined);
  return list;
}
