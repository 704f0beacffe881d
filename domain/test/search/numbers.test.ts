import { expect, it } from 'vitest';
import { diploma } from '../../../test/support/searchEntries';
import { buildSearchIndex } from '../../src/search/buildIndex';
import { searchCatalogue } from '../../src/search/contract';
import { searchInMemory } from '../../src/search/engine';

const qualifications = [
  { ...diploma('Thatching', '2', 5, { id: '50000011', availability: 'withdrawn' }), kind: 'Award' },
  diploma('Thatching', '2', 5, { id: '60000022' }),
  diploma('Thatching', '5', 5),
  diploma('Coopering', '2', 5, { id: 'Q1000033', availability: 'withdrawn' }),
  diploma('Hedging', '2', 3, { id: '61000044', availability: 'notYet' }),
];
const search = await searchInMemory(buildSearchIndex({ qualifications, jobs: [], skills: [] }));

async function found(query, rest = {}) {
  const { results } = await search(searchCatalogue.input.parse({ query, tab: 'qualifications', ...rest }));
  return results.map(({ id, availability }) => `${id} ${availability}`);
}

it('finds a withdrawn qualification by its number whatever the filters, then what is open in its place', async () => {
  expect(await found('500/0001/1', { level: '7', sector: 1 })).toEqual([
    '50000011 withdrawn',
    '60000022 open',
  ]);
});

it('finds the oldest form of number, and offers nothing unrelated', async () => {
  expect(await found('q1000033')).toEqual(['Q1000033 withdrawn']);
});

it('shows one that is not open yet for its whole number only', async () => {
  expect(await found('61000044')).toEqual(['61000044 notYet']);
  expect(await found('610000')).toEqual([]);
  expect(await found('hedging')).toEqual([]);
});
