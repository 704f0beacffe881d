import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { initializeApp } from 'firebase/app';
import { connectStorageEmulator, getStorage } from 'firebase/storage';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { firebaseStorage } from '../../src/services/firebase/storage';

const PATH = 'users/sam/uploads/one';
const CONTENT = '%PDF-1.7';

// The real SDK, against a local server that only returns scripted statuses.
let statusOf: Record<string, number> = {};
const uploads: string[] = [];
const server = createServer(async (request, response) => {
  if (request.method === 'POST') uploads.push(await text(request));
  response.writeHead(statusOf[request.method ?? ''] ?? 400, { connection: 'close' });
  response.end(JSON.stringify({ name: PATH, bucket: 'demo', size: String(CONTENT.length) }));
});
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void server.close());
beforeEach(() => void (uploads.length = 0));

const app = initializeApp({ projectId: 'demo-storage', storageBucket: 'demo' });
connectStorageEmulator(getStorage(app), '127.0.0.1', (server.address() as AddressInfo).port);
const files = firebaseStorage({ app });

async function upload(): Promise<number[]> {
  const shares: number[] = [];
  const uri = `data:application/pdf,${encodeURIComponent(CONTENT)}`;
  await files.upload(PATH, { uri, mime: 'application/pdf' }, (share) => shares.push(share));
  return shares;
}

it('sends a new file with its type, and reports progress', async () => {
  statusOf = { GET: 404, POST: 200 };
  expect((await upload()).at(-1)).toBe(1);
  expect(uploads).toEqual([expect.stringContaining(`Content-Type: application/pdf\r\n\r\n${CONTENT}`)]);
});

it('does not send a file again when only the reply was lost', async () => {
  statusOf = { GET: 200 };
  expect(await upload()).toEqual([1]);
  expect(uploads).toEqual([]);
});

it.each([
  [401, 'signedOut'],
  [402, 'unavailable'],
  [403, 'forbidden'],
])('reads status %i as %s', async (status, kind) => {
  statusOf = { GET: 404, POST: status };
  await expect(upload()).rejects.toMatchObject({ kind });
});

it('says when a file is gone', async () => {
  statusOf = { GET: 404 };
  await expect(files.addressOf(PATH)).rejects.toMatchObject({ kind: 'notFound' });
});
