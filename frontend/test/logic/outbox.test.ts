import { randomUUID } from 'node:crypto';
import { Failure } from '@stepwell/domain/core/failure';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { aLog, eventOf } from '../../../test/support/livePathways';
import { memoryStore } from '../../../test/support/memoryStore';
import { openDraft, readDrafts, saveDraft } from '../../src/services/account/drafts';
import { openProgressCopy, withUnsentWork } from '../../src/services/account/progressCopy';
import { openQueryCache } from '../../src/services/account/queryCache';
import { openOutbox } from '../../src/services/outbox/outbox';
import { collectionAfter, documentAfter } from '../../src/services/outbox/overlay';
import { stepSender } from '../../src/services/outbox/sendStep';

const change = (path, data = {}) => ({ type: 'merge', path, data });
const work = (...paths) => ({ label: paths[0], steps: paths.map((path) => change(path)) });

const readClocks = async () => ({ device: Date.now(), server: Date.now() });

/** `failures` gives the kind of failure that each path meets. */
async function open(failures, store = memoryStore()) {
  const sent = [];
  const send = async ({ path }) => {
    if (failures[path]) throw new Failure(failures[path], `No ${path}.`);
    sent.push(path);
  };
  const outbox = await openOutbox({ store, newId: randomUUID, send, settle: async () => {} });
  const addAll = async (...items) => {
    for (const item of items) await outbox.add(item);
    await outbox.flush();
  };
  return { outbox, sent, store, addAll };
}

describe('the outbox', () => {
  it('keeps work through a restart, and sends it oldest first', async () => {
    const offline = await open({ a: 'offline' });
    await offline.addAll(work('a'), work('b'), work('c'));
    expect(offline.sent).toEqual([]);

    const restarted = await open({}, offline.store);
    await restarted.outbox.flush();
    expect(restarted.sent).toEqual(['a', 'b', 'c']);
    expect(offline.store.files.size).toBe(0);
  });

  it('keeps a refused item with its reason, lets the rest through, and can try it again', async () => {
    const failures = { a: 'forbidden' };
    const { outbox, sent, addAll } = await open(failures);
    await addAll(work('a'), work('b'));
    expect(outbox.items.get()).toMatchObject([{ label: 'a', refusal: 'No a.' }]);

    delete failures.a;
    await outbox.retry(outbox.items.get()[0]);
    expect([sent, outbox.items.get()]).toEqual([['b', 'a'], []]);
  });

  it('holds back only work on the same document while the server cannot take an item, then resumes it mid-way', async () => {
    const failures = { marking: 'unavailable' };
    const { outbox, sent, addAll } = await open(failures);
    await addAll(work('attempt', 'marking'), work('attempt'), work('log'));
    expect(sent).toEqual(['attempt', 'log']);

    delete failures.marking;
    await outbox.flush();
    expect(sent).toEqual(['attempt', 'log', 'marking', 'attempt']);
  });

  it('says when the device is full, and keeps the work that was already queued', async () => {
    const { outbox, store, addAll } = await open({ a: 'offline' });
    await addAll(work('a'));
    store.full = true;
    await expect(outbox.add(work('b'))).rejects.toThrow('The device is full.');
    expect((await open({}, store)).outbox.items.get()).toEqual(outbox.items.get());
    expect(outbox.items.get()).toMatchObject([{ label: 'a' }]);
  });
});

describe('a saved file that cannot be read', () => {
  it('holds up no other work, and an event in an old shape does not stop its item', async () => {
    const { store, addAll } = await open({ a: 'offline' });
    await addAll({ ...work('a'), event: { type: 'old' } }, work('b'));
    await store.write('outbox', 'cut', '{"v":1,');

    const { outbox, sent } = await open({}, store);
    await outbox.flush();
    expect(sent).toEqual(['a', 'b']);
  });

  it.each([
    ['cut short', '{"v":1,', 'Saved work'],
    ['from a newer version', '{"v":99,"label":"Your quiz"}', 'Your quiz'],
  ])('is shown as refused and left as it is, when it is %s', async (_, text, label) => {
    const store = memoryStore();
    await store.write('outbox', 'odd', text);
    const { outbox } = await open({}, store);
    await outbox.retry(outbox.items.get()[0]);
    expect(outbox.items.get()).toMatchObject([{ label, refusal: expect.stringContaining('cannot read') }]);
    expect(await store.read('outbox', 'odd')).toBe(text);
  });

  it('is set aside as refused if it is a draft, and comes back when it can be read', async () => {
    const device = await open({});
    await saveDraft(device.store, 'answer', { words: ['Wash'] });
    expect(await openDraft(device, 'answer', z.object({ text: z.string() }))).toBeNull();
    await saveDraft(device.store, 'answer', { text: 'Another try' });
    await saveDraft(device.store, 'answer', null);
    expect(device.outbox.items.get()).toMatchObject([{ unreadable: true }]);

    const later = z.object({ words: z.array(z.string()) });
    expect(await openDraft(device, 'answer', later)).toEqual({ words: ['Wash'] });
    expect(device.outbox.items.get()).toEqual([]);
  });

  it('does not stop the account from opening', async () => {
    const store = memoryStore();
    await store.write('saved', 'progress', '');
    await store.write('drafts', 'answer', '');
    expect((await openProgressCopy(store, {})).confirmed.get().summary.revision).toBe(0);
    expect(await readDrafts(store)).toEqual([undefined]);
    await store.write('saved', 'queries', '{"buster":');
    expect((await openQueryCache(store)).queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

it('a session that the server cannot count stays on the device as refused, and shows no credit', async () => {
  const store = memoryStore();
  const call = async (_, { logId }) => (logId ? Promise.reject(new Failure('conflict', `No ${logId}.`)) : {});
  const copy = await openProgressCopy(store, { call });
  const outbox = await openOutbox({ store, newId: randomUUID, send: async () => {}, settle: copy.collect });
  const log = aLog('one', '2027-02-01', ['m0c0l0']);
  const steps = [{ type: 'create', path: 'sessionLogs/one', data: log }];
  await outbox.add({ label: 'Your session', steps, event: eventOf(log) });
  await outbox.flush();
  expect(outbox.items.get()).toMatchObject([{ steps, refusal: 'No one.' }]);
  expect(withUnsentWork(copy.confirmed, outbox.items).get().summary.totals.sessions).toBe(0);
});

describe('two tabs', () => {
  it('do not send an old change again after the other has sent it', async () => {
    const failures = { plan: 'offline' };
    const first = await open(failures);
    await first.addAll(work('plan'));
    const second = await open({}, first.store);

    delete failures.plan;
    await first.outbox.flush();
    await second.outbox.flush();
    expect([first.sent, second.sent, second.outbox.items.get()]).toEqual([['plan'], [], []]);
  });

  it('send what the other queued before it closed', async () => {
    const left = await open({});
    await (await open({ log: 'offline' }, left.store)).addAll(work('log'));
    await left.outbox.flush();
    expect(left.sent).toEqual(['log']);
  });
});

describe('all work waits, in its order and unrefused,', () => {
  it.each([
    ['when a write times out', 'timeout'],
    ['when the server fails', 'unavailable'],
    ['when the rules refuse the sign-in itself', 'forbidden'],
  ])('%s', async (_, kind) => {
    const written = [];
    const fail = () => Promise.reject(new Failure(kind, ''));
    const write = async (path) => (path.endsWith('first') ? fail() : void written.push(path));
    const send = stepSender({ uid: 'sam', server: { readThenWrite: write, read: fail }, readClocks });
    const outbox = await openOutbox({
      store: memoryStore(),
      newId: randomUUID,
      send,
      settle: async () => {},
    });
    await outbox.add(work('attempts/first'));
    await outbox.add(work('attempts/second'));
    await outbox.flush();
    expect([written, outbox.items.get().map(({ refusal }) => refusal)]).toEqual([[], [null, null]]);
  });
});

describe('a write that the rules refuse', () => {
  const server = {
    readThenWrite: () => Promise.reject(new Failure('forbidden', '')),
    read: async () => ({ status: 'submitted', v: 1 }),
  };
  const send = (step) => stepSender({ uid: 'sam', server, readClocks })(step, Date.now());

  it('counts as sent when it is already stored', () =>
    expect(send(change('a', { status: 'submitted' }))).resolves.toBeUndefined());
  it('is refused when it is not', () =>
    expect(send(change('a', { status: 'draft' }))).rejects.toThrow('did not accept'));
});

describe('unsent changes', () => {
  it('merge into a document as Firestore would', () => {
    const steps = [change('p', { held: { b: true }, days: [2] }), change('other', { days: [9] })];
    expect(documentAfter(steps, 'p', { held: { a: true }, days: [1] })).toEqual({
      held: { a: true, b: true },
      days: [2],
    });
  });

  it('move documents into and out of a query', () => {
    const steps = [
      change('c/old', { open: false }),
      change('c/new', { v: 1, open: true }),
      change('c/unknown', { open: true }),
    ];
    expect(collectionAfter(steps, 'c', { where: { open: [true] } }, { old: { v: 1, open: true } })).toEqual({
      new: { v: 1, open: true },
    });
  });
});
