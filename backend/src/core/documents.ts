import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

export function userRef(db: Firestore, uid: string): DocumentReference {
  return db.collection('users').doc(uid);
}

/** `path` is relative to `users/{uid}`. */
export function ownRef(db: Firestore, uid: string, path: string): DocumentReference {
  return db.doc(`users/${uid}/${path}`);
}

function checked<S extends z.ZodType>(schema: S, snapshot: DocumentSnapshot) {
  const result = schema.safeParse(snapshot.data());
  const faults = result.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  if (faults) logger.error(`${snapshot.ref.path} cannot be read`, { faults });
  return result;
}

/** A stored document in its current version. */
export function opened<S extends z.ZodType>(schema: S, snapshot: DocumentSnapshot): z.output<S> {
  const result = checked(schema, snapshot);
  if (!result.success) throw new Failure('conflict', MESSAGES.unreadable, { cause: result.error });
  return result.data;
}

/** Null when the document is missing or cannot be read. For a record that the work in hand can do without. */
export function ifReadable<S extends z.ZodType>(
  schema: S,
  snapshot: DocumentSnapshot | undefined,
): z.output<S> | null {
  return snapshot?.exists ? (checked(schema, snapshot).data ?? null) : null;
}

/** Null when the document does not exist. */
export function parsed<S extends z.ZodType>(
  schema: S,
  snapshot: DocumentSnapshot | undefined,
): z.output<S> | null {
  return snapshot?.exists ? opened(schema, snapshot) : null;
}

/** Firestore's own getAll refuses an empty list. */
export async function readAll(
  reader: Firestore | Transaction,
  refs: DocumentReference[],
): Promise<DocumentSnapshot[]> {
  return refs.length === 0 ? [] : reader.getAll(...refs);
}

/**
 * Every write under `users/{uid}` goes through this. A token outlives its account by up to an hour,
 * and reading the account in the same transaction stops a late call from bringing anything back.
 */
export function inAccountTransaction<T>(
  db: Firestore,
  uid: string,
  work: (transaction: Transaction, account: DocumentSnapshot) => Promise<T>,
): Promise<T> {
  return db.runTransaction(async (transaction) => {
    const account = await transaction.get(userRef(db, uid));
    if (!account.exists) throw new Failure('signedOut', MESSAGES.signInAgain);
    return work(transaction, account);
  });
}

/** The documents that exist, by id. */
export function parsedById<S extends z.ZodType>(
  schema: S,
  snapshots: DocumentSnapshot[],
): Record<string, z.output<S>> {
  return Object.fromEntries(
    snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, opened(schema, snapshot)]),
  );
}
