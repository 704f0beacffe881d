import { hashText } from '@stepwell/domain/core/random';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readAll } from '../core/documents';
import { makeListPacker, unpacked } from '../core/packed';
import { editionsRef } from './edition';
import { RECORD_SCHEMAS, type RecordKind, type RecordOf } from './records';

/**
 * Records are spread over gzipped buckets by a hash of their id. At full size a bucket is a tenth
 * of Firestore's 1 MB limit or less. The counts are part of the stored format.
 */
const BUCKET_COUNTS: Record<RecordKind, number> = {
  qualification: 64,
  family: 256,
  job: 256,
  skill: 256,
};

const entriesSchema = z.array(z.tuple([z.string(), z.unknown()]));

export function bucketOf(kind: RecordKind, id: string): number {
  return hashText(id) % BUCKET_COUNTS[kind];
}

export function bucketNumbers(kind: RecordKind): number[] {
  return Array.from({ length: BUCKET_COUNTS[kind] }, (_, bucket) => bucket);
}

/** One edition's records. */
export function editionStore(db: Firestore, editionId: string) {
  const ref = (kind: RecordKind, bucket: number) =>
    editionsRef(db).doc(editionId).collection('buckets').doc(`${kind}-${bucket}`);

  const pack = makeListPacker();

  async function readBuckets(kind: RecordKind, buckets: number[]): Promise<Map<string, unknown>> {
    const snapshots = await readAll(
      db,
      buckets.map((bucket) => ref(kind, bucket)),
    );
    return new Map(
      snapshots.flatMap((snapshot) => (snapshot.exists ? entriesSchema.parse(unpacked(snapshot)) : [])),
    );
  }

  const check = <Kind extends RecordKind>(kind: Kind, record: unknown) =>
    RECORD_SCHEMAS[kind].parse(record) as RecordOf<Kind>;

  return {
    readBuckets,

    async writeBucket(kind: RecordKind, bucket: number, records: Map<string, unknown>): Promise<void> {
      await ref(kind, bucket).set(pack(records, JSON.stringify));
    },

    /** In the order of `ids`, with null for one that is not there. */
    async read<Kind extends RecordKind>(kind: Kind, ids: string[]): Promise<(RecordOf<Kind> | null)[]> {
      const records = await readBuckets(kind, [...new Set(ids.map((id) => bucketOf(kind, id)))]);
      return ids.map((id) => (records.has(id) ? check(kind, records.get(id)) : null));
    },
  };
}
export type EditionStore = ReturnType<typeof editionStore>;
