import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import { formatVersion } from '@stepwell/domain/core/fields';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

const packedSchema = z.object({ v: formatVersion(1), gzip: z.instanceof(Uint8Array) });

/** A document that holds one large value as gzipped JSON. */
export const packed = async (value: unknown) => ({
  v: 1,
  gzip: await promisify(gzip)(JSON.stringify(value)),
});

export function unpacked(snapshot: DocumentSnapshot): unknown {
  return JSON.parse(gunzipSync(packedSchema.parse(snapshot.data()).gzip).toString());
}
