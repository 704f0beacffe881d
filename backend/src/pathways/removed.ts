import { pathwayPath, pathwaySchema, type Pathway } from '@stepwell/domain/pathways/pathway';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { ownRef, parsed } from '../core/documents';

const MOST_KEPT = 10;

/** The pathways that were removed last, because another device may hold work on one that it has not yet sent. */
const removedRef = (db: Firestore, uid: string) => ownRef(db, uid, 'progress/removedPathways');
const removedSchema = z.object({ pathways: z.array(z.record(z.string(), z.unknown())) });

async function readRemoved(db: Firestore, uid: string, reader: Firestore | Transaction) {
  const [snapshot] = await reader.getAll(removedRef(db, uid));
  return parsed(removedSchema, snapshot)?.pathways ?? [];
}

/** Reads and then writes. */
export async function setAside(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  stored: DocumentSnapshot,
) {
  const pathways = [stored.data(), ...(await readRemoved(db, uid, transaction))].slice(0, MOST_KEPT);
  transaction.set(removedRef(db, uid), { v: 1, pathways });
  transaction.delete(stored.ref);
}

/** The pathway that some work names. One that was removed is given as paused, and `earn` stores it again. */
export async function findWorkedPathway(
  db: Firestore,
  { userId, pathwayId }: { userId: string; pathwayId: string },
  reader: Firestore | Transaction,
): Promise<Pathway | null> {
  const [stored] = await reader.getAll(ownRef(db, userId, pathwayPath(pathwayId)));
  if (stored?.exists) return parsed(pathwaySchema, stored);
  const kept = (await readRemoved(db, userId, reader)).find(({ id }) => id === pathwayId);
  const removed = pathwaySchema.safeParse(kept).data;
  return removed ? { ...removed, status: removed.status === 'active' ? 'paused' : removed.status } : null;
}
