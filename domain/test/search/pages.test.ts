import { expect, it, vi } from 'vitest';
import { job } from '../../../test/support/searchEntries';
import { buildSearchIndex } from '../../src/search/buildIndex';
import { openSearch, pagesInMemory } from '../../src/search/engine';
import { MAX_PAGES_A_SEARCH } from '../../src/search/index/shapes';
import { requestFor } from './ask';

const TRADES = 'baker carpenter dentist farmer glazier jeweller librarian nurse optician plumber'.split(' ');

// Long ids make a few rows fill a page: each trade gets a page of its own, and "mobile" needs several.
const jobs = TRADES.flatMap((trade) =>
  [trade, `mobile ${trade}`].map((title) => ({ ...job(title, 1), id: title.padEnd(400_000, '-') })),
);
const tradesIndex = buildSearchIndex({ qualifications: [], jobs, skills: [] });

function counted(cachedPages: number, index = tradesIndex) {
  const readPages = vi.fn(pagesInMemory(index));
  const search = openSearch(index.vocabulary, readPages, cachedPages);
  async function ask(query: string) {
    readPages.mockClear();
    const reply = await search(requestFor(query, { tab: 'jobs' }));
    return { ...reply, pagesRead: readPages.mock.calls.reduce((total, [, , count]) => total + count, 0) };
  }
  return { ask, readPages };
}

it('reads only the page of the rarest word, and only once', async () => {
  const { ask } = counted(20);
  expect(await ask('mobile glazier')).toMatchObject({ total: 1, pagesRead: 1 });
  expect(await ask('glazier')).toMatchObject({ total: 2, pagesRead: 0 });
});

it('reads no further page for an unlikely meaning, once it has a convincing result', async () => {
  const titles = ['car', 'carpenter'].map((title) => ({ ...job(title, 1), id: title.padEnd(800_000, '-') }));
  const { ask } = counted(20, buildSearchIndex({ qualifications: [], jobs: titles, skills: [] }));
  expect(await ask('car')).toMatchObject({ total: 1, pagesRead: 1 });
  expect(await ask('ca')).toMatchObject({ total: 2, pagesRead: 1 });
});

it('finds every row of a word that fills several pages', async () => {
  expect(await counted(20).ask('mobile')).toMatchObject({ total: TRADES.length, pagesRead: 2 });
});

it('keeps to its allowance of pages, however many words are typed', async () => {
  const { total, pagesRead } = await counted(20).ask(`mobile ${TRADES.join(' ')}`);
  expect(total).toBeGreaterThan(0);
  expect(pagesRead).toBeLessThanOrEqual(MAX_PAGES_A_SEARCH);
});

it('forgets the least recently used page when its cache is full', async () => {
  const { ask } = counted(2);
  for (const query of ['baker', 'glazier', 'baker', 'plumber']) await ask(query);
  expect((await ask('baker')).pagesRead).toBe(0);
  expect((await ask('glazier')).pagesRead).toBe(1);
});

it('does not remember a read that failed', async () => {
  const { ask, readPages } = counted(20);
  readPages.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(ask('baker')).rejects.toThrow('Connection lost');
  expect((await ask('baker')).total).toBe(2);
});
