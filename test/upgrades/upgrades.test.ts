import { readVisit } from '@stepwell/domain/palace/lastVisit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openDraft } from '../../frontend/src/services/account/drafts';
import { openProgressCopy } from '../../frontend/src/services/account/progressCopy';
import { openQueryCache } from '../../frontend/src/services/account/queryCache';
import { schemaOfKept } from '../../frontend/src/services/account/savedQueries';
import { savedQuiz } from '../../frontend/src/services/assessments/offline';
import { openDownloads } from '../../frontend/src/services/downloads/downloads';
import { openOutbox } from '../../frontend/src/services/outbox/outbox';
import { upgradeSavedState } from '../../frontend/src/state/savedState';
import { sessionSlice } from '../../frontend/src/state/session';
import { settingsSlice } from '../../frontend/src/state/settings';
import { arbitraryOf } from '../support/arbitraryOf';
import { memoryStore } from '../support/memoryStore';
import { lostFrom } from './lostFrom';
import { RELEASES, unzipped } from './releases';
import { CATALOGUE, DOCUMENTS, DRAFTS, SCHEMAS } from './schemas';

const faultsOf = ({ error }) =>
  error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
const expectWhole = (stored, opened, name) => expect(lostFrom(stored, opened).slice(0, 5), name).toEqual([]);

it('a value is lost if it is dropped or changed, and not if it moves', () => {
  const stored = { v: 1, kept: 1, moved: { a: 'x' }, changed: 2, dropped: [3] };
  expect(lostFrom(stored, { v: 2, kept: 1, to: ['x'], changed: 3 })).toEqual(['/changed', '/dropped/0']);
});

describe.each(RELEASES)('what $version stored opens with nothing lost', ({ documents, device, shapes }) => {
  function onDevice(folder) {
    const store = memoryStore();
    Object.entries(device.files).forEach(([path, text]) => store.files.set(path, text));
    const saved = [...store.files]
      .filter(([path]) => path.startsWith(`${folder}/`))
      .map(([path, text]) => [path.slice(folder.length + 1), JSON.parse(text)]);
    expect(saved).not.toEqual([]);
    return { store, saved };
  }

  it('Firestore documents', () => {
    for (const [path, document] of Object.entries(documents)) {
      const [collection, id] = path.split('/').slice(-2);
      const stored = document.gzip ? unzipped(document.gzip) : document;
      const schema = DOCUMENTS[`${collection}/${id}`] ?? DOCUMENTS[collection] ?? CATALOGUE[collection](id);
      const result = schema.safeParse(stored);
      expect(faultsOf(result), path).toEqual([]);
      // An id is not lost while the document's path holds it.
      if (!CATALOGUE[collection]) expectWhole(stored, { ...result.data, inPath: path.split('/') }, path);
    }
  });

  // Samples hold only some of what a release allowed. This catches a tighter limit or a dropped choice too.
  it.each(Object.keys(shapes))('any %s that its schema allowed', (name) => {
    let opened = 0;
    for (const stored of fc.sample(arbitraryOf(shapes[name]), 60)) {
      const result = SCHEMAS[name].safeParse(stored);
      if (result.error?.issues.every(({ code }) => code === 'custom')) continue;
      expect(faultsOf(result)).toEqual([]);
      expectWhole(stored, result.data, name);
      // A partial write leaves the old version number beside new fields, which the upgrade must keep.
      expect(SCHEMAS[name].parse({ ...result.data, v: stored.v })).toEqual(result.data);
      opened += 1;
    }
    expect(opened).toBeGreaterThan(5);
  });

  it('outbox items, each with what it earns', async () => {
    const { store, saved } = onDevice('outbox');
    const items = (await openOutbox({ store })).items.get();
    for (const [id, item] of saved)
      expectWhole(
        item,
        items.find((one) => one.id === id),
        item.label,
      );
  });

  it('drafts', async () => {
    const { store, saved } = onDevice('drafts');
    const outbox = await openOutbox({ store });
    for (const [name, { draft }] of saved) {
      const [, schema] = Object.entries(DRAFTS).find(([start]) => name.startsWith(start));
      expectWhole(draft, await openDraft({ store, outbox }, name, schema), name);
    }
  });

  it('downloads, with no network', async () => {
    const { store, saved } = onDevice('courses');
    const downloads = await openDownloads(store, { call: () => Promise.reject(new Error('No network.')) });
    for (const [name, { savedAt, ...download }] of saved) {
      const [courseId, kind, id] = name.split('.');
      const opened = /quiz/i.test(kind)
        ? await savedQuiz({ store }, { courseId, assignment: kind === 'sealedQuiz' }, id)
        : (await downloads.parts(courseId, [{ kind, id }]))[0];
      expectWhole(download, opened, name);
    }
  });

  it('the saved progress, Mind Palace and cache', async () => {
    const { store, saved } = onDevice('saved');
    const { progress, queries, palace } = Object.fromEntries(saved);
    expectWhole(progress, (await openProgressCopy(store, {})).confirmed.get(), 'progress');

    const { positions, seenIds } = readVisit(JSON.stringify(palace));
    expectWhole(palace, { seenIds, places: [...positions].map(([id, { x, y }]) => [id, x, y]) }, 'palace');

    const { queryClient } = await openQueryCache(store);
    for (const { queryKey, queryHash, state } of queries.clientState.queries) {
      expect(faultsOf(schemaOfKept(queryKey).safeParse(state.data)), queryHash).toEqual([]);
      expectWhole(state.data, queryClient.getQueryData(queryKey), queryHash);
    }
  });

  it('settings and sign-in', async () => {
    const slices = Object.entries(JSON.parse(device.settings)).map(([name, text]) => [
      name,
      JSON.parse(text),
    ]);
    const saved = Object.fromEntries(slices);
    const upgraded = await upgradeSavedState(saved);
    for (const { name, getInitialState } of [settingsSlice, sessionSlice]) {
      const inUse = Object.keys(getInitialState()).map((key) => [key, upgraded[name][key]]);
      expectWhole(saved[name], Object.fromEntries(inUse), name);
    }
  });
});
