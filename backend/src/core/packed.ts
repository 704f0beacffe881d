import { promisify } from 'node:util';
import { gunzipSync, gzip, gzipSync } from 'node:zlib';
import { formatVersion } from '@stepwell/domain/core/fields';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

const packedSchema = z.object({ v: formatVersion(1), gzip: z.instanceof(Uint8Array) });

/** An import packs hundreds of megabytes, so it takes a quick level of compression over the smallest. */
const QUICK = { level: 3 };
/** Below this many characters, handing the work to another thread costs more than doing it. */
const LARGE = 128 * 1024;
/** The most UTF-8 bytes that one character of a string can need. */
const BYTES_A_CHARACTER = 3;
const COMMA = ','.charCodeAt(0);

/** A document that holds one large value as gzipped JSON. */
export async function packed(value: unknown) {
  const json = JSON.stringify(value);
  return { v: 1, gzip: json.length < LARGE ? gzipSync(json, QUICK) : await promisify(gzip)(json, QUICK) };
}

/** For packing many long lists, from each item's JSON. All share one buffer, so no whole list is ever a string. */
export function makeListPacker() {
  let space = Buffer.from('[]');
  return <Item>(items: Iterable<Item>, jsonOf: (item: Item) => string) => {
    let length = 1;
    for (const item of items) {
      const json = jsonOf(item);
      const needed = length + BYTES_A_CHARACTER * json.length + ',]'.length;
      if (space.length < needed) space = Buffer.concat([space], 2 * needed);
      if (length > 1) space[length++] = COMMA;
      length += space.write(json, length);
    }
    length += space.write(']', length);
    return { v: 1, gzip: gzipSync(space.subarray(0, length), { ...QUICK, chunkSize: LARGE }) };
  };
}

export function unpacked(snapshot: DocumentSnapshot): unknown {
  return JSON.parse(gunzipSync(packedSchema.parse(snapshot.data()).gzip).toString());
}
