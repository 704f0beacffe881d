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
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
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
    const waiting = await sessionLogs
      .where('pendingSync', '==', true)
      .orderBy('endedAt')
      .limit(LOGS_PER_CALL)
      .get();
    // Read second, so it includes any log that another call counted before the query could find it.
    const { summary, forgetting, hasProfile } = await readSummary(db, uid);
    // With no profile the account may be gone, which the transaction reports.
    if (forgetting || !hasProfile) await forgetIfAsked(db, uid);
    else if (waiting.empty && summary.revision <= sinceRevision) return { changes: null };

    for (const log of waiting.docs) await countLog(ports, uid, log);
    return { changes: await changesSince(db, uid, sinceRevision) };
  });
}

/** `forgetting` is the summary to store, if the learner has asked for a reset that is not yet made. */
async function readSummary(db: Firestore, uid: string, reader: Firestore | Transaction = db) {
  const [profile, stored] = await reader.getAll(ownRef(db, uid, PROFILE_PATH), progressRefs(db, uid).summary);
  const summary = parsed(summarySchema, stored) ?? NO_PROGRESS.summary;
  const learner = afterReset(summary.learner, parsed(profileSchema, profile)?.resetAt ?? 0);
  const forgetting = learner !== summary.learner && { ...summary, learner, revision: summary.revision + 1 };
  return { summary, forgetting, hasProfile: profile?.exists };
}

/** Honours a learner's request to forget what Stepwell has inferred about them. */
function forgetIfAsked(db: Firestore, uid: string): Promise<void> {
  return inAccountTransaction(db, uid, async (transaction) => {
    const { forgetting } = await readSummary(db, uid, transaction);
    if (forgetting) transaction.set(progressRefs(db, uid).summary, forgetting);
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
