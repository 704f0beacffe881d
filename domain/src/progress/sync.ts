import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { countSchema, idSchema } from '../core/fields';
import { progressSchema, type Progress } from './state';

/** Counts any waiting session logs, then returns the records that changed after `sinceRevision`. */
export const syncProgress = defineCallable({
  name: 'syncProgress',
  input: z.strictObject({
    sinceRevision: countSchema,
    /** A sent log that has earned nothing yet. If the server cannot count it, the call fails with the reason. */
    logId: idSchema.optional(),
  }),
  output: z.object({ changes: progressSchema.nullable() }),
});

/** A slow reply that arrives after a newer one is ignored. */
export function withChanges(progress: Progress, changes: Progress | null): Progress {
  if (!changes || changes.summary.revision <= progress.summary.revision) return progress;
  return {
    summary: changes.summary,
    concepts: { ...progress.concepts, ...changes.concepts },
    pathways: { ...progress.pathways, ...changes.pathways },
  };
}
