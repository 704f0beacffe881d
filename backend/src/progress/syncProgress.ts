import { Failure } from '@stepwell/domain/core/failure';
import {
  conceptSchema,
  pathwayProgressSchema,
  summarySchema,
  type Progress,
} from '@stepwell/domain/progress/state';
import { syncProgress } from '@stepwell/domain/progress/sync';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { parsed, parsedById } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { catchUp } from './catchUp';
import { progressRefs } from './records';
import { refusalOf, requeueIfRefused } from './refusedLogs';

export function makeSyncProgress(ports: CorePorts) {
  return endpoint(syncProgress, async ({ uid }, { sinceRevision, logId }) => {
    if (logId) await requeueIfRefused(ports, uid, logId);
    const standing = await catchUp(ports, uid);
    const refusal = logId && (await refusalOf(ports, uid, logId));
    if (refusal) throw new Failure('conflict', refusal);
    const isUpToDate = standing !== null && standing <= sinceRevision;
    return { changes: isUpToDate ? null : await changesSince(ports.db, uid, sinceRevision) };
  });
}

/** Read as one snapshot, so the summary's revision describes exactly the records that come with it. */
function changesSince(db: Firestore, uid: string, revision: number): Promise<Progress | null> {
  const refs = progressRefs(db, uid);
  return db.runTransaction(
    async (transaction) => {
      const summary = parsed(summarySchema, await transaction.get(refs.summary));
      if (!summary || summary.revision <= revision) return null;
      const changed = async (records: CollectionReference) =>
        (await transaction.get(records.where('revision', '>', revision))).docs;
      const [concepts, pathways] = await Promise.all([changed(refs.concepts), changed(refs.pathways)]);
      return {
        summary,
        concepts: parsedById(conceptSchema, concepts),
        pathways: parsedById(pathwayProgressSchema, pathways),
      };
    },
    { readOnly: true },
  );
}
