import { featureBeliefSchema } from '@stepwell/domain/adaptation/fit';
import { weightsPath } from '@stepwell/domain/adaptation/predictor';
import { ledgerSchema, publishable, refit } from '@stepwell/domain/adaptation/refit';
import { formatVersion, instantSchema } from '@stepwell/domain/core/fields';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parsed, readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { packed, unpacked } from '../core/packed';
import { makeHistoryReader } from './histories';

const LEARNERS_A_RUN = 500;

const CURSOR_PATH = 'jobs/refitPredictor';

/**
 * Each run carries on through the accounts from where the last one stopped. One lap of them all takes the logs
 * that arrived between two times, and the next lap goes on from the later. So no answer is counted twice.
 */
export const cursorSchema = z.object({
  v: formatVersion(1),
  /** Empty once a lap has ended. */
  lastUid: z.string(),
  lap: z.object({ from: instantSchema, to: instantSchema }).optional(),
  features: featureBeliefSchema.optional(),
});

/** The weekly job that adds real answers to the predictor, and to each question's difficulty. */
export const refitPredictor = ({ db }: Pick<CorePorts, 'db'>) => refitOnNext(db, LEARNERS_A_RUN);

export async function refitOnNext(db: Firestore, learnerCount: number): Promise<void> {
  const stored = await db.doc(CURSOR_PATH).get();
  const cursor = parsed(cursorSchema, stored);
  const { lap, lastUid } =
    cursor?.lap && cursor.lastUid
      ? { lap: cursor.lap, lastUid: cursor.lastUid }
      : { lap: { from: cursor?.lap?.to ?? 0, to: stored.readTime.toMillis() }, lastUid: '' };

  const accounts = db.collection('users').select().orderBy(FieldPath.documentId()).limit(learnerCount);
  const uids = (await (lastUid ? accounts.startAfter(lastUid) : accounts).get()).docs.map(({ id }) => id);
  const histories = await Promise.all(uids.map(makeHistoryReader(db, lap)));
  const withNews = histories.filter((history) => history.some(({ wasCounted }) => !wasCounted));

  const ledgerRef = (courseId: string) => stored.ref.collection('ledgers').doc(courseId);
  const courseIds = [...new Set(withNews.flat().map(({ courseId }) => courseId))];
  const ledgers = (await readAll(db, courseIds.map(ledgerRef)))
    .filter(({ exists }) => exists)
    .map((ledger) => [ledger.id, ledgerSchema.parse(unpacked(ledger))] as const);
  const learned = refit(withNews, { features: cursor?.features, ledgers: new Map(ledgers) });

  // One batch, which fails if another run has moved the cursor. A run that is repeated then adds nothing.
  const batch = db.batch();
  const moved = { v: 1, lastUid: uids[learnerCount - 1] ?? '', lap, features: learned.features };
  if (stored.updateTime) batch.update(stored.ref, moved, { lastUpdateTime: stored.updateTime });
  else batch.create(stored.ref, moved);
  for (const [courseId, ledger] of learned.ledgers) batch.set(ledgerRef(courseId), await packed(ledger));
  for (const [courseId, weights] of publishable(learned)) batch.set(db.doc(weightsPath(courseId)), weights);
  await batch.commit();
}
