import { afterReset } from '@stepwell/domain/adaptation/learnerModel';
import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import {
  conceptSchema,
  NO_PROGRESS,
  pathwayProgressSchema,
  summarySchema,
  type Progress,
} from '@stepwell/domain/progress/state';
import { syncProgress } from '@stepwell/domain/progress/sync';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { inAccountTransaction, ownRef, parsed, parsedById } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { countLog } from './countLog';
import { progressRefs } from './records';

/** The phone syncs after each log that it sends, so more than one is rare. Any others wait for the next call. */
const LOGS_PER_CALL = 25;

export function makeSyncProgress(ports: CorePorts) {
  const { db } = ports;
  return endpoint(syncProgress, async ({ uid }, { sinceRevision }) => {
    const { sessionLogs } = progressRefs(db, uid);
    const [waiting] = await Promise.all([
      sessionLogs.where('pendingSync', '==', true).orderBy('endedAt').limit(LOGS_PER_CALL).get(),
      forgetIfAsked(db, uid),
    ]);
    for (const log of waiting.docs) await countLog(ports, uid, log);
    return { changes: await changesSince(db, uid, sinceRevision) };
  });
}

/** Honours a learner's request to forget what Stepwell has inferred about them. */
function forgetIfAsked(db: Firestore, uid: string): Promise<void> {
  const summaryRef = progressRefs(db, uid).summary;
  return inAccountTransaction(db, uid, async (transaction) => {
    const [profile, stored] = await transaction.getAll(ownRef(db, uid, PROFILE_PATH), summaryRef);
    const summary = parsed(summarySchema, stored) ?? NO_PROGRESS.summary;
    const learner = afterReset(summary.learner, parsed(profileSchema, profile)?.resetAt ?? 0);
    if (learner !== summary.learner)
      transaction.set(summaryRef, { ...summary, learner, revision: summary.revision + 1 });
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
