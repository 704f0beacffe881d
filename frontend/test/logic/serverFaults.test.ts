// The real SDKs, so that an update which reports a fault differently is noticed.
import { MESSAGES } from '@stepwell/domain/core/messages';
import { syncProgress } from '@stepwell/domain/progress/sync';
import { initializeApp } from 'firebase/app';
import { afterEach, expect, it, vi } from 'vitest';
import { openConnection } from '../../src/services/account/connection';
import { firebaseServer } from '../../src/services/firebase/server';

afterEach(() => void vi.unstubAllGlobals());

const direct = firebaseServer({
  app: initializeApp({ projectId: 'demo-faults' }, 'faults'),
  region: 'nowhere',
});
const answer = (status) => async () => new Response('{}', { status });
const noReply = () => Promise.reject(new TypeError('Failed to fetch'));

it.each([
  ['everything answers 500', answer(500), answer(500), MESSAGES.ourFault],
  ['everything answers 503', answer(503), answer(503), MESSAGES.ourFault],
  ['a browser hides a function’s crash', noReply, answer(503), MESSAGES.ourFault],
  ['nothing answers', noReply, noReply, MESSAGES.offline],
])('says whose fault it is when %s', async (_, functions, firestore, message) => {
  vi.stubGlobal('fetch', (url) => (url.includes('firestore') ? firestore() : functions()));
  const { server, online, close } = openConnection('sam', direct, { watch: () => () => {} });
  await expect(server.call(syncProgress, { sinceRevision: 0 })).rejects.toThrow(message);
  await expect(server.read('users/sam/profile/main')).rejects.toThrow(message);
  expect(online.get()).toBe(message === MESSAGES.ourFault);
  close();
});
