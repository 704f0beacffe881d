import { formatVersion, idSchema } from '@stepwell/domain/core/fields';
import { chunked, groupBy } from '@stepwell/domain/core/lists';
import { withoutSigner } from '@stepwell/domain/teams/signature';
import { isDeepStrictEqual } from 'node:util';
import type { DocumentData, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { opened, ownRef, readAll } from '../core/documents';
import { assignmentRefs, assignmentsOf, datedRecordsOf, findTeam, readEach, signOffsRef } from './store';

/** `users/{uid}/signers/{id}`. No query can look inside a list of results, so this says where to find a signature. */
const signerSchema = z.object({
  v: formatVersion(1),
  teamId: idSchema,
  uid: z.string(),
  signerId: z.string(),
});
type Signer = Omit<z.infer<typeof signerSchema>, 'v'>;

const PEOPLE_AT_ONCE = 25;

/** Call it in every transaction that signs something of a member's. */
export function noteSigner(db: Firestore, transaction: Transaction, signer: Signer): void {
  transaction.set(ownRef(db, signer.uid, `signers/${signer.teamId}_${signer.signerId}`), { v: 1, ...signer });
}

const signedBy = (db: Firestore, signerId: string) =>
  db.collectionGroup('signers').where('signerId', '==', signerId);

/** For a signer's data export. The records themselves are about other people. */
export async function whereSigned(db: Firestore, signerId: string) {
  const byTeam = groupBy(await readEach(signerSchema, signedBy(db, signerId)), ({ teamId }) => teamId);
  return Promise.all(
    [...byTeam].map(async ([teamId, { length }]) => ({
      team: (await findTeam(db, teamId))?.name ?? null,
      people: length,
    })),
  );
}

/** What someone signed stands, with its date. Their name and id go. */
export async function forgetSigner(db: Firestore, signerId: string): Promise<void> {
  const { docs } = await signedBy(db, signerId).get();
  for (const some of chunked(docs, PEOPLE_AT_ONCE)) {
    await Promise.all(
      some.map(async (note) => {
        await unsign(db, opened(signerSchema, note));
        await note.ref.delete();
      }),
    );
  }
}

async function unsign(db: Firestore, { teamId, uid, signerId }: Signer): Promise<void> {
  const [assignments, records] = await Promise.all([
    assignmentsOf(db, teamId),
    datedRecordsOf(db, teamId, uid),
  ]);
  const refs = [
    signOffsRef(db, teamId, uid),
    ...records.map(({ ref }) => ref),
    ...assignments.map((key) => assignmentRefs(db, key).standings.doc(uid)),
    ...assignments.map((key) => assignmentRefs(db, key).shelved.doc(uid)),
  ];
  await db.runTransaction(async (transaction) => {
    for (const snapshot of await readAll(transaction, refs)) {
      const unsigned = withoutSigner(snapshot.data(), signerId);
      if (!isDeepStrictEqual(unsigned, snapshot.data()))
        transaction.set(snapshot.ref, unsigned as DocumentData);
    }
  });
}
