import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { userRef } from '../core/documents';
import { progressRefs } from '../progress/records';

/** An attempt that is waiting for its mark has earned no progress yet, but it needs its pathway and course. */
export async function hasWork(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  pathwayId: string,
): Promise<boolean> {
  const [progress, attempts] = await Promise.all([
    transaction.get(progressRefs(db, uid).pathways.doc(pathwayId)),
    transaction.get(userRef(db, uid).collection(ATTEMPTS).where('pathwayId', '==', pathwayId).limit(1)),
  ]);
  return progress.exists || !attempts.empty;
}
