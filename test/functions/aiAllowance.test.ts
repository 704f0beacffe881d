import { withAllowance } from '@stepwell/backend/model/allowance';
import { countTokens } from '@stepwell/backend/model/meter';
import { readPool } from '@stepwell/backend/model/pool';
import { TOKENS_A_JOB } from '@stepwell/domain/ai/budget';
import { DAY_MS, MINUTE_MS } from '@stepwell/domain/core/dates';
import { beforeEach, expect, it } from 'vitest';
import { freshBackend } from '../support/backend';

const { db, now, clock, signUp } = freshBackend();
const THREE_JOBS = 3 * TOKENS_A_JOB;
const unverified = new Set();
const ports = {
  db,
  now,
  aiLimits: { tutor: THREE_JOBS, marking: THREE_JOBS, writing: THREE_JOBS, everyone: 20 * TOKENS_A_JOB },
  hasVerifiedEmail: async (uid) => !unverified.has(uid),
};
const OVER_LIMIT = { kind: 'limit', message: expect.stringContaining('resets at midnight, UK time') };
const ASKED_TO_VERIFY = { kind: 'limit', message: expect.stringContaining('verify your email address') };

const job = (uid, use, tokens = TOKENS_A_JOB, finish = async () => 'done') =>
  withAllowance(ports, uid, use, async () => {
    countTokens({ read: tokens - 1, written: 1 });
    return finish();
  });
const fail = () => Promise.reject(new Error('Unusable'));
const usageOf = async (uid) => (await db.doc(`users/${uid}/usage/ai`).get()).data();

async function throwaway() {
  const { uid } = await signUp();
  unverified.add(uid);
  return uid;
}

beforeEach(() => {
  clock.time += DAY_MS;
});

it.each([
  ['tutor', 'marking'],
  ['marking', 'writing'],
  ['writing', 'tutor'],
])(
  'stops one learner’s %s at its limit, and leaves their %s and other learners alone',
  async (use, other) => {
    const [sam, ali] = await Promise.all([signUp(), signUp()]);
    await job(sam.uid, use, THREE_JOBS);
    await expect(job(sam.uid, use)).rejects.toMatchObject(OVER_LIMIT);
    expect(await Promise.all([job(sam.uid, other, 70), job(ali.uid, use, 5)])).toEqual(['done', 'done']);
    expect((await usageOf(sam.uid)).used).toEqual({ [use]: THREE_JOBS, [other]: 70 });
    expect((await usageOf(ali.uid)).used).toEqual({ [use]: 5 });
  },
);

it('charges a failed job to the pool and not the learner, and stops one that always fails', async () => {
  const { uid } = await signUp();
  await expect(job(uid, 'marking', THREE_JOBS, fail)).rejects.toThrow('Unusable');
  expect((await usageOf(uid)).used).toEqual({});
  expect((await readPool(ports)).all.marking).toBe(THREE_JOBS);
  await expect(job(uid, 'marking', 40_000, fail)).rejects.toThrow('Unusable');
  await expect(job(uid, 'marking')).rejects.toThrow('failed at this too often');
});

it('counts jobs in hand, until a function that died must have stopped', async () => {
  const { uid } = await signUp();
  const abandon = () =>
    new Promise((started) => void withAllowance(ports, uid, 'tutor', () => new Promise(() => started(null))));
  await Promise.all([abandon(), abandon(), abandon()]);
  await expect(job(uid, 'tutor')).rejects.toMatchObject(OVER_LIMIT);
  clock.time += 10 * MINUTE_MS;
  expect(await job(uid, 'tutor')).toBe('done');
});

it('gives an unverified address a third, and the rest as soon as it is verified', async () => {
  const uid = await throwaway();
  await job(uid, 'tutor');
  await expect(job(uid, 'tutor')).rejects.toMatchObject(ASKED_TO_VERIFY);
  unverified.delete(uid);
  await job(uid, 'tutor', 2 * TOKENS_A_JOB);
  await expect(job(uid, 'tutor')).rejects.not.toMatchObject(ASKED_TO_VERIFY);
});

it('lets throwaway accounts take only a quarter of the pool between them', async () => {
  for (const use of ['writing', 'tutor', 'marking'])
    for (let account = 0; account < 7; account += 1) await job(await throwaway(), use).catch(() => null);
  const { tutor, marking, writing } = (await readPool(ports)).all;
  expect(tutor + marking + writing).toBe(ports.aiLimits.everyone / 4);
  await expect(job(await throwaway(), 'tutor')).rejects.toMatchObject(ASKED_TO_VERIFY);
  expect(await job((await signUp()).uid, 'writing')).toBe('done');
});

it('keeps the last fifth of the pool for marking, and then stops everyone', async () => {
  const next = async (use, jobs = 1) => job((await signUp()).uid, use, jobs * TOKENS_A_JOB);
  await next('tutor', 16);
  await expect(next('tutor')).rejects.toMatchObject(OVER_LIMIT);
  await expect(next('writing')).rejects.toMatchObject(OVER_LIMIT);
  await next('marking', 4);
  await expect(next('marking')).rejects.toMatchObject(OVER_LIMIT);
});

it('resets at UK midnight in summer, an hour before midnight UTC', async () => {
  const { uid } = await signUp();
  clock.time = Date.parse('2027-06-14T22:59:00Z');
  await job(uid, 'tutor', THREE_JOBS);
  await expect(job(uid, 'tutor')).rejects.toMatchObject(OVER_LIMIT);
  clock.time = Date.parse('2027-06-14T23:00:00Z');
  expect(await job(uid, 'tutor')).toBe('done');
});

it('writes nothing for an account that is deleted before or during a job', async () => {
  await expect(job('gone', 'tutor')).rejects.toMatchObject({ kind: 'signedOut' });
  const { uid } = await signUp();
  await job(uid, 'tutor', 9, () => db.recursiveDelete(db.doc(`users/${uid}`)).then(() => 'done'));
  expect([await usageOf('gone'), await usageOf(uid)]).toEqual([undefined, undefined]);
  expect((await readPool(ports)).all.tutor).toBe(9);
});
