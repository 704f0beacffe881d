import { afterReset } from '@stepwell/domain/adaptation/learnerModel';
import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS, summarySchema } from '@stepwell/domain/progress/state';
import { CLOSE_ENOUGH_MS } from '@stepwell/domain/sync/clock';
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
  const { summary, forgetting, upgraded, hasProfile } = await readLearner(ports, uid);
  // With no profile the account may be gone, which the transaction reports.
  if (forgetting || upgraded || !hasProfile) await followProfile(ports, uid);
  else if (waiting.empty) return summary.revision;

  for (const log of waiting.docs) await countOrRefuse(ports, uid, log);
  return null;
}

/** A reset dated by a clock that was ahead would stop all learning until that time came. It is taken as made now. */
function withPastReset<Reset extends { resetAt: number }>(record: Reset, now: number): Reset {
  return record.resetAt > now + CLOSE_ENOUGH_MS ? { ...record, resetAt: now } : record;
}

async function readLearner({ db, now }: CorePorts, uid: string, reader: Firestore | Transaction = db) {
  const [own, earned] = await reader.getAll(ownRef(db, uid, PROFILE_PATH), progressRefs(db, uid).summary);
  const time = now();
  const stored = ifReadable(profileSchema, own);
  const profile = stored && withPastReset(stored, time);
  const summary = parsed(summarySchema, earned) ?? NO_PROGRESS.summary;
  const learner = afterReset(withPastReset(summary.learner, time), profile?.resetAt ?? 0);
  return {
    summary,
    /** The summary to store, if the learner has asked for a reset that is not yet made. */
    forgetting: learner !== summary.learner && { ...summary, learner, revision: summary.revision + 1 },
    /** The profile to store, if it is corrected or at an earlier version. Its owner cannot clear an old field. */
    upgraded: (profile !== stored || own?.get('v') !== profile?.v) && profile,
    hasProfile: own?.exists,
  };
}

/** Honours a learner's request to forget what Stepwell has inferred, and stores an upgraded profile. */
function followProfile(ports: CorePorts, uid: string): Promise<void> {
  const { db } = ports;
  return inAccountTransaction(db, uid, async (transaction) => {
    const { forgetting, upgraded } = await readLearner(ports, uid, transaction);
    if (forgetting) transaction.set(progressRefs(db, uid).summary, forgetting);
    if (upgraded) transaction.set(ownRef(db, uid, PROFILE_PATH), upgraded);
  });
}
