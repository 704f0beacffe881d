import { formatVersion } from '@stepwell/domain/core/fields';
import { setTimeout as pause } from 'node:timers/promises';
import { Failure } from '@stepwell/domain/core/failure';
import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { parsed } from './documents';
import type { CorePorts } from './endpoint';

/** A live holder keeps renewing its claim, so after a crash the work is free again this soon. */
export const CLAIM_MS = 30_000;
const RENEW_EVERY_MS = CLAIM_MS / 3;
/** A waiter may have to do the work after all, and must still end inside its function. */
const LONGEST_WAIT_MS = 60_000;
const POLL_MS = { first: 100, longest: 1500 };

export const claimSchema = z.object({ v: formatVersion(1), expiresAt: z.number() });
const lostRaceSchema = z.object({
  code: z.literal([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]),
});

interface SharedWork<T> {
  /** The stored result, or null while there is none. */
  find: () => Promise<T | null>;
  /** Makes the result and stores it whole. */
  make: () => Promise<unknown>;
}

/** However many callers ask at once, one does the work and the rest wait for its result. */
export async function onlyOnce<T>(
  ports: CorePorts,
  claimId: string,
  { find, make }: SharedWork<T>,
): Promise<T> {
  const claim = ports.db.collection('claims').doc(claimId);
  const patience = AbortSignal.timeout(LONGEST_WAIT_MS);
  for (let wait = POLL_MS.first; ; wait = Math.min(2 * wait, POLL_MS.longest)) {
    const found = await find();
    if (found !== null) return found;
    if (patience.aborted) throw new Failure('timeout', 'This is still being written. Try again in a minute.');
    if (await take(claim, ports.now())) {
      // The last holder may have finished between our look and our claim.
      await whileRenewing(
        () => claim.update({ expiresAt: ports.now() + CLAIM_MS }),
        async () => (await find()) ?? make(),
      ).finally(() => claim.delete());
    } else {
      await pause(wait);
    }
  }
}

/** False when a conditional write found that someone else had written first. */
export async function wonRace(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (lostRaceSchema.safeParse(error).success) return false;
    throw error;
  }
}

// Conditional writes, where a transaction would make every waiter queue for one lock.
async function take(claim: DocumentReference, now: number): Promise<boolean> {
  const snapshot = await claim.get();
  const held = parsed(claimSchema, snapshot);
  if (held && held.expiresAt > now) return false;
  const mine = { v: 1, expiresAt: now + CLAIM_MS };
  return wonRace(held ? claim.update(mine, { lastUpdateTime: snapshot.updateTime }) : claim.create(mine));
}

export async function whileRenewing<T>(renew: () => Promise<unknown>, work: () => Promise<T>): Promise<T> {
  const renewal = setInterval(() => {
    renew().catch((error) => logger.warn('A claim was not renewed', error));
  }, RENEW_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
  }
}
