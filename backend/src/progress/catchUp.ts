import { afterReset } from '@stepwell/domain/adaptation/learnerModel';
import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS, summarySchema } from '@stepwell/domain/progress/state';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { ifReadable, inAccountTransaction, ownRef, parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { progressRefs } from './records';
import { countOrRefuse } from './refusedLogs';

/** The phone syncs after each log that it sends, so more than one is rare. Any others wait for the next call. */
const LOGS_PER_CALL = 25;

/** Makes any reset, then counts the waiting logs. With nothing to do, it gives the revision that still stands. */
export async function catchUp(ports: CorePorts, uid: string): Promise<number | null> {
  const { db } = ports;
  const { sessionLogs } = progressRefs(db, uid);
  const waiting = await sessionLogs
    .where('pendingSync', '==', true)
    .orderBy('endedAt')
    .limit(LOGS_PER_CALL)
    .get();
  // Read second, so it includes any log that another call counted before the query could find it.
  const { summary, forgetting, upgraded, hasProfile } = await readLearner(db, uid);
  // With no profile the account may be gone, which the transaction reports.
  if (forgetting || upgraded || !hasProfile) await followProfile(db, uid);
  else if (waiting.empty) return summary.revision;

  for (const log of waiting.docs) await countOrRefuse(ports, uid, log);
  return null;
}

async function readLearner(db: Firestore, uid: string, reader: Firestore | Transaction = db) {
  const [own, earned] = await reader.getAll(ownRef(db, uid, PROFILE_PATH), progressRefs(db, uid).summary);
  const profile = ifReadable(profileSchema, own);
  const summary = parsed(summarySchema, earned) ?? NO_PROGRESS.summary;
  const learner = afterReset(summary.learner, profile?.resetAt ?? 0);
  return {
    summary,
    /** The summary to store, if the learner has asked for a reset that is not yet made. */
    forgetting: learner !== summary.learner && { ...summary, learner, revision: summary.revision + 1 },
    /** The profile to store, if it is at an earlier version. Its owner has no way to clear an old field. */
    upgraded: own?.get('v') !== profile?.v && profile,
    hasProfile: own?.exists,
  };
}

/** Honours a learner's request to forget what Stepwell has inferred, and stores an upgraded profile. */
function followProfile(db: Firestore, uid: string): Promise<void> {
  return inAccountTransaction(db, uid, async (transaction) => {
    const { forgetting, upgraded } = await readLearner(db, uid, transaction);
    if (forgetting) transaction.set(progressRefs(db, uid).summary, forgetting);
    if (upgraded) transaction.set(ownRef(db, uid, PROFILE_PATH), upgraded);
  });
}
