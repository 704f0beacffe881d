import { formatVersion } from '@stepwell/domain/core/fields';
import { hashText } from '@stepwell/domain/core/random';
import { netTally, type Tally } from '@stepwell/domain/teams/tally';
import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { parsed } from '../core/documents';
import { teamRefs } from './store';

/** A tally is spread over this many documents, so a whole shift can finish at once. It is also the cost of reading one. */
const SHARDS = 10;

export const shardSchema = z.object({ v: formatVersion(1), sums: z.record(z.string(), z.number()) });

const shardsOf = (tallies: CollectionReference) =>
  Array.from({ length: SHARDS }, (_, index) => tallies.doc(String(index)));

/** Adds without reading, so two writers never make each other start again. `spreadBy` picks the document. */
export function addToTally(
  transaction: Transaction,
  tallies: CollectionReference,
  spreadBy: string,
  change: Tally,
) {
  const increments = Object.entries(change).map(([name, count]) => [name, FieldValue.increment(count)]);
  if (increments.length === 0) return;
  const shard = tallies.doc(String(hashText(spreadBy) % SHARDS));
  transaction.set(shard, { v: 1, sums: Object.fromEntries(increments) }, { merge: true });
}

export async function readTally(
  reader: Firestore | Transaction,
  tallies: CollectionReference,
): Promise<Tally> {
  const shards = await reader.getAll(...shardsOf(tallies));
  return netTally(shards.map((shard) => parsed(shardSchema, shard)?.sums ?? {}));
}

/** Drops the sums for dates that nobody is due on any more, which would otherwise pile up year after year. */
export function compactTally(db: Firestore, tallies: CollectionReference): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const sums = await readTally(transaction, tallies);
    shardsOf(tallies).forEach((shard, index) =>
      transaction.set(shard, { v: 1, sums: index === 0 ? sums : {} }),
    );
  });
}

export async function countMembers(db: Firestore, teamId: string): Promise<number> {
  return (await readTally(db, teamRefs(db, teamId).tallies)).members ?? 0;
}
