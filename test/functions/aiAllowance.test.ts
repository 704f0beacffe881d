import { spendAllowance } from '@stepwell/backend/model/allowance';
import { DAY_MS } from '@stepwell/domain/core/dates';
import { beforeEach, expect, it } from 'vitest';
import { freshBackend } from '../support/backend';

const { db, now, clock, signUp } = freshBackend();
const ports = { db, now, aiLimits: { tutor: 2, marking: 2, writing: 2, everyone: 5 } };
const OVER_LIMIT = { kind: 'limit', message: expect.stringContaining('resets at midnight, UK time') };

beforeEach(() => {
  clock.time += DAY_MS;
});

it.each([
  ['tutor', 'marking'],
  ['marking', 'writing'],
  ['writing', 'tutor'],
] as const)(
  'stops one learner’s %s at its limit, and leaves their %s and other learners alone',
  async (use, other) => {
    const [sam, ali] = await Promise.all([signUp(), signUp()]);
    await spendAllowance(ports, sam.uid, use);
    await spendAllowance(ports, sam.uid, use);
    await expect(spendAllowance(ports, sam.uid, use)).rejects.toMatchObject(OVER_LIMIT);
    await expect(spendAllowance(ports, sam.uid, other)).resolves.toBeUndefined();
    await expect(spendAllowance(ports, ali.uid, use)).resolves.toBeUndefined();
  },
);

it('stops everyone at the overall cap', async () => {
  for (let learner = 0; learner < 5; learner += 1) await spendAllowance(ports, (await signUp()).uid, 'tutor');
  await expect(spendAllowance(ports, (await signUp()).uid, 'marking')).rejects.toMatchObject(OVER_LIMIT);
});

it('resets at UK midnight in summer, an hour before midnight UTC', async () => {
  const { uid } = await signUp();
  clock.time = Date.parse('2027-06-14T22:59:00Z');
  await spendAllowance(ports, uid, 'tutor', 2);
  await expect(spendAllowance(ports, uid, 'tutor')).rejects.toMatchObject(OVER_LIMIT);
  clock.time = Date.parse('2027-06-14T23:00:00Z');
  await expect(spendAllowance(ports, uid, 'tutor')).resolves.toBeUndefined();
});

it('writes nothing for an account that has been deleted', async () => {
  await expect(spendAllowance(ports, 'gone', 'tutor')).rejects.toMatchObject({ kind: 'signedOut' });
  expect((await db.doc('users/gone/usage/ai').get()).exists).toBe(false);
});
