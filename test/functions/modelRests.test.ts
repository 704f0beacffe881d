import { withAllowance } from '@stepwell/backend/model/allowance';
import { withRests } from '@stepwell/backend/model/withRests';
import { HOUR_MS } from '@stepwell/domain/core/dates';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { freshBackend } from '../support/backend';
import { startModelServer } from '../support/modelServer';

const { db, now, clock, signUp } = freshBackend();
const server = await startModelServer();
afterAll(server.close);
beforeEach(async () => {
  server.reset();
  await db.recursiveDelete(db.collection('aiHealth'));
});

const messages = [{ role: 'user', content: 'Hello.' }];
/** Each request comes from a function instance of its own. */
const request = (timeoutSeconds = 20) =>
  withRests(server.model, { db, now }).reply({ name: 'test', system: 'Reply.', messages, timeoutSeconds });
const outcomeOf = (reply) =>
  reply.then(
    () => 'replied',
    ({ details }) => details.reason,
  );
const ask = (timeoutSeconds?) => outcomeOf(request(timeoutSeconds));
const twenty = (one = () => ask()) => Promise.all(Array.from({ length: 20 }, one));
const tooMany = (wait) => ({ status: 429, headers: { 'retry-after': wait } });

it('asks nothing more for as long as Retry-After says, and charges none of twenty learners', async () => {
  server.willReply(tooMany('120'), 'Hello.');
  expect(await ask()).toBe('busy');
  clock.time += 119_000;
  const usages = await twenty(async () => {
    const { uid } = await signUp();
    await expect(withAllowance({ db, now }, uid, 'tutor', request)).rejects.toMatchObject({
      details: { reason: 'resting', retryAfterMs: 1000 },
    });
    const { jobs, used, wasted, running } = (await db.doc(`users/${uid}/usage/ai`).get()).data();
    return [jobs, used, wasted, running];
  });
  expect(usages).toEqual(Array(20).fill([{}, {}, {}, []]));
  expect(server.requests).toHaveLength(1);
  clock.time += 1000;
  expect(await ask()).toBe('replied');
});

it('tries again after an hour, however long the provider asked for', async () => {
  server.willReply(tooMany('999999'), 'Hello.');
  await ask();
  await expect(request()).rejects.toThrow('try again in 60 minutes');
  clock.time += HOUR_MS;
  expect(await ask()).toBe('replied');
});

it('rests a hanging model, tries it with one request at a time, and goes on when it replies', async () => {
  server.respondWith(() => ({ stall: 'beforeHeaders' }));
  expect([await ask(0.2), await ask(0.2), await ask(0.2)]).toEqual(['slow', 'slow', 'slow']);
  expect(new Set(await twenty())).toEqual(new Set(['resting']));

  clock.time += 30_000;
  expect((await twenty(() => ask(0.2))).filter((outcome) => outcome !== 'resting')).toEqual(['slow']);
  server.respondWith(() => 'Hello.');
  clock.time += 59_000;
  expect(await ask()).toBe('resting');
  clock.time += 1000;
  expect(await ask()).toBe('replied');
  expect(new Set(await twenty())).toEqual(new Set(['replied']));
});

it('does not rest a model for failures among replies, or for requests that it will not take', async () => {
  const replies = [401, 401, 200, 401, 401, 400, 400, 400, 200];
  server.willReply(...replies.map((status) => (status === 200 ? 'Hello.' : { status })));
  for (const status of replies) expect(await ask(), String(status)).not.toBe('resting');
});

it('keeps to a Retry-After when an earlier request is answered after it', async () => {
  let answer;
  server.respondWith(() => new Promise((resolve) => (answer = resolve)));
  const earlier = ask();
  await vi.waitUntil(() => answer, 15_000);
  server.willReply(tooMany('60'));
  await ask();
  answer('Hello.');
  expect([await earlier, await ask()]).toEqual(['replied', 'resting']);
});
