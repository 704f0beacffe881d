import { randomInt } from 'node:crypto';
import { AI_USES, type AiUse, type Pool, type TokensByUse } from '@stepwell/domain/ai/budget';
import { sumBy } from '@stepwell/domain/core/numbers';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { FieldValue } from 'firebase-admin/firestore';
import type { CorePorts } from '../core/endpoint';

/** Spreads the day's totals, so that no document is written by every job. */
const SHARDS = 8;

const shardsOf = ({ db, now }: CorePorts) => db.collection(`aiUsage/${ukDateOf(now())}/shards`);

export async function readPool(ports: CorePorts): Promise<Pool> {
  const { docs } = await shardsOf(ports).get();
  const total = (group: keyof Pool): TokensByUse =>
    Object.fromEntries(
      AI_USES.map((use) => [use, sumBy(docs, (shard) => Number(shard.get(`${group}.${use}`) ?? 0))]),
    );
  return { all: total('all'), unverified: total('unverified') };
}

export function addToPool(ports: CorePorts, use: AiUse, tokens: number, verified: boolean) {
  const more = { [use]: FieldValue.increment(tokens) };
  return shardsOf(ports)
    .doc(String(randomInt(SHARDS)))
    .set({ v: 2, all: more, ...(!verified && { unverified: more }) }, { merge: true });
}
