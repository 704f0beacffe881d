import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import { formatVersion } from '@stepwell/domain/core/fields';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

const packedSchema = z.object({ v: formatVersion(1), gzip: z.instanceof(Uint8Array) });

/** An import packs hundreds of megabytes, so it takes a quick level of compression over the smallest. */
const QUICK = { level: 3, chunkSize: 256 * 1024 };

/** For a value that is already JSON. */
export const packedJson = async (json: string | Buffer) => ({
  v: 1,
  gzip: await promisify(gzip)(json, QUICK),
});

/** A document that holds one large value as gzipped JSON. */
export const packed = (value: unknown) => packedJson(JSON.stringify(value));

export function unpacked(snapshot: DocumentSnapshot): unknown {
  return JSON.parse(gunzipSync(packedSchema.parse(snapshot.data()).gzip).toString());
}
