import { currentEditionRef, editionsRef } from '@stepwell/backend/catalogue/edition';
import { writeSearchIndex } from '@stepwell/backend/catalogue/search/indexStore';
import { makeSearchCatalogue } from '@stepwell/backend/catalogue/search/searchCatalogue';
import type { SearchEntries } from '@stepwell/domain/catalogue/searchEntry';
import { buildSearchIndex } from '@stepwell/domain/search/buildIndex';
import { DocumentReference, Query } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { freshBackend } from '../support/backend';
import { diploma, SEARCH_ENTRIES } from '../support/searchEntries';

const { db, now, clock } = freshBackend();
const caller = { uid: 'sam', email: 'sam@example.test', signedInAt: now() };
const WITH_FLORISTRY = { ...SEARCH_ENTRIES, qualifications: [diploma('Floristry', '2', 3)] };

async function publish(editionId: string, entries: SearchEntries) {
  const counts = { qualifications: 0, jobs: 0, skills: 0 };
  const overview = { counts, sources: [], courseReady: [], importedOn: '2027-01-11' };
  await writeSearchIndex(db, editionId, buildSearchIndex(entries));
  await currentEditionRef(db).set({ v: 1, editionId, overview, builtInCourses: {} });
}

function coldFunction() {
  const { run } = makeSearchCatalogue({ db, now });
  return (query: string, options = {}) => run(caller, { query, tab: 'qualifications', ...options });
}

/** Counts at the SDK, so that a read from anywhere in the function shows. */
async function documentsReadBy(work: () => Promise<unknown>): Promise<number> {
  const [gets, queries] = [vi.spyOn(DocumentReference.prototype, 'get'), vi.spyOn(Query.prototype, 'get')];
  vi.clearAllMocks();
  await work();
  const pages = queries.mock.settledResults.map((result) =>
    result.type === 'fulfilled' ? result.value.size : 0,
  );
  return pages.reduce((total, size) => total + size, gets.mock.calls.length);
}

beforeEach(() => publish('first', SEARCH_ENTRIES));
afterEach(() => vi.restoreAllMocks());

it.each([null, '2'])('finds AQA GCSE Mathematics with the level filter at %s', async (level) => {
  const { results } = await coldFunction()('gcse maths', { level });
  expect(results[0]?.officialTitle).toBe('AQA Level 1/Level 2 GCSE (9-1) in Mathematics');
});

it.each([' a ', '', 'x'.repeat(301)])(
  'refuses a query of the wrong length before any read',
  async (query) => {
    const refusal = () => expect(coldFunction()(query)).rejects.toMatchObject({ kind: 'invalid' });
    expect(await documentsReadBy(refusal)).toBe(0);
  },
);

it('reads the pointer, the vocabulary and a page when cold, then only the pointer now and then', async () => {
  const search = coldFunction();
  expect(await documentsReadBy(() => Promise.all([search('plumbing'), search('601/4608/4')]))).toBe(3);
  expect(await documentsReadBy(() => search('hairdressing'))).toBe(0);
  clock.time += 60_000;
  expect(await documentsReadBy(() => search('helth and socal care'))).toBe(1);
});

it('serves a new import within seconds', async () => {
  const search = coldFunction();
  expect((await search('floristry')).total).toBe(0);
  await publish('second', WITH_FLORISTRY);
  clock.time += 3000;
  expect((await search('floristry')).total).toBe(1);
});

it('does not remember that there was no catalogue', async () => {
  await currentEditionRef(db).delete();
  const search = coldFunction();
  await expect(search('plumbing')).rejects.toMatchObject({ kind: 'unavailable' });
  await publish('first', SEARCH_ENTRIES);
  expect((await search('plumbing')).total).toBe(2);
});

it('moves to the new edition at once when an import has removed the one it was serving', async () => {
  const search = coldFunction();
  await search('nurse', { tab: 'jobs' });
  await publish('second', SEARCH_ENTRIES);
  await db.recursiveDelete(editionsRef(db).doc('first'));
  expect((await search('plumbing')).total).toBe(2);
});

it('finds nothing on a tab that no source filled', async () => {
  await publish('second', { ...WITH_FLORISTRY, jobs: [] });
  expect(await coldFunction()('nurse', { tab: 'jobs' })).toMatchObject({
    results: [],
    emptyBecause: 'noMatch',
  });
});
