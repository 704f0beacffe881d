import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { EVIDENCE_ENTRIES } from '@stepwell/domain/assessments/evidenceEntry';
import { STUDY_CARDS } from '@stepwell/domain/selfStudy/cards';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { userRef } from '../core/documents';
import { progressRefs } from '../progress/records';

/** An unmarked attempt, a card or an evidence entry has earned no progress, but it needs its pathway and course. */
export async function hasWork(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  pathwayId: string,
): Promise<boolean> {
  const own = (collection: string) =>
    userRef(db, uid).collection(collection).where('pathwayId', '==', pathwayId);
  const kept = [own(ATTEMPTS), own(EVIDENCE_ENTRIES), own(STUDY_CARDS).where('removed', '==', false)];
  const [progress, ...found] = await Promise.all([
    transaction.get(progressRefs(db, uid).pathways.doc(pathwayId)),
    ...kept.map((query) => transaction.get(query.limit(1))),
  ]);
  return progress.exists || found.some(({ empty }) => !empty);
}
