import { afterReset } from '@stepwell/domain/adaptation/learnerModel';
import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS, summarySchema } from '@stepwell/domain/progress/state';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { inAccountTransaction, ownRef, parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { countLog } from './countLog';
import { progressRefs } from './records';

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
  const { summary, forgetting, hasProfile } = await readSummary(db, uid);
  // With no profile the account may be gone, which the transaction reports.
  if (forgetting || !hasProfile) await forgetIfAsked(db, uid);
  else if (waiting.empty) return summary.revision;

  for (const log of waiting.docs) await countLog(ports, uid, log);
  return null;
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
