import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEARCH_ENTRIES } from '../../../test/support/searchEntries';
import { canSearch, SEARCH_TABS, searchCatalogue, type SearchTab } from '../../src/search/contract';
import { ask, titlesFor } from './ask';

const FIRST_RESULTS: Record<SearchTab, [query: string, title: string][]> = {
  qualifications: [
    ['a-level maths', 'A level Mathematics'],
    ['AS level maths', 'AS level Mathematics'],
    ['g c s e maths', 'GCSE Mathematics'],
    ['entry three maths', 'Functional Skills Mathematics (Entry 3)'],
    ['hgv', 'Driving Goods Vehicles'],
    ['sycology', 'A level Psychology'],
    ['food hygeine', 'Food Safety in Catering'],
    ['hair dressing', 'Hairdressing'],
    ['hair dresing', 'Hairdressing'],
    ['healthandsocialcare', 'Health and Social Care'],
    ['plumber', 'Plumbing'],
    ['couns', 'Counselling Skills'],
    ['social work', 'Social Work'],
    ['helf care', 'Health and Social Care'],
    ['driving a van', 'Driving Goods Vehicles'],
    ['I failed maths at school and need it for uni', 'GCSE Mathematics'],
    ['um I wnat a corse in plumbing please', 'Plumbing'],
  ],
  jobs: [
    ['nurse', 'Nurse'],
    ['electrishun', 'Electrician'],
    ['fisiotherapist', 'Physiotherapist'],
    ['recepshonist', 'Receptionist'],
    ['dus briver', 'Bus driver'],
    ['lory driver', 'Large goods vehicle driver'],
    ['costumer adviser', 'Customer adviser'],
    ['a job in IT', 'IT technician'],
    ['I work in a shop but I want to be a chef', 'Chef'],
  ],
  skills: [
    ['C++', 'C++'],
    ['c sharp', 'C#'],
    ['python', 'Python (computer programming)'],
    ['excel', 'Use spreadsheets'],
    ['managing budgets', 'Manage budgets'],
    ['controlling spending', 'Manage budgets'],
    ['first ai', 'Give first aid'],
  ],
};

describe.each(SEARCH_TABS)('on the %s tab', (tab) => {
  it.each(FIRST_RESULTS[tab])('"%s" finds %s first', async (query, title) => {
    expect((await titlesFor(query, { tab }))[0]).toBe(title);
  });

  it('answers any text with a valid reply that repeats no result', async () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('level', '2', 'care', 'a', 'constructor', '(', '\\'),
    );
    const queries = fc.array(piece).map((pieces) => pieces.join(' '));
    await fc.assert(
      fc.asyncProperty(queries, async (query) => {
        fc.pre(canSearch(query, null));
        const { results } = searchCatalogue.output.parse(await ask(query, { tab }));
        expect(new Set(results.map(({ id }) => id)).size).toBe(results.length);
      }),
    );
  });
});

it.each([
  ['health & social care', 'health and social care'],
  ['childrens play', "children's play"],
  ['children’s play', "children's play"],
])('"%s" gives the same results as "%s"', async (one, other) => {
  const { results } = await ask(one);
  expect(results).toHaveLength(2);
  expect(results).toEqual((await ask(other)).results);
});

it.each(['601/4608/4', '60146084', 'qan 601 4608 4', '601/46'])(
  'finds a qualification by "%s"',
  async (query) => {
    expect((await ask(query)).results).toMatchObject([
      { id: '60146084', guidedHours: 130, awardingBodyCount: 2 },
    ]);
  },
);

it('finds a number that ends in X, in either case', async () => {
  expect(await titlesFor('601/4838/x')).toEqual(['A level Psychology']);
});

it('refuses one letter, and finds nothing for symbols or nonsense', async () => {
  expect(canSearch('  a  ', null)).toBe(false);
  for (const query of ['((', 'zzqxv', '999/9999/9']) {
    expect(await ask(query)).toMatchObject({ results: [], emptyBecause: 'noMatch', correctedQuery: null });
  }
});

it.each([
  'l3 plumbing',
  'plumbing level three',
  'a level 3 in plumbing',
  'lvl3 plumbing',
  'levle 3 plumbing',
])('puts the level in "%s" first, and keeps the others after it', async (query) => {
  expect((await ask(query)).results.map(({ level }) => level)).toEqual(['3', '2']);
});

it('shows a family once, under the awarding body that was named', async () => {
  expect((await ask('city and guilds hairdressing')).results).toMatchObject([
    { officialTitle: 'City & Guilds Level 2 Diploma in Hairdressing' },
  ]);
});

it('finds every open qualification first by its official title', async () => {
  const open = SEARCH_ENTRIES.qualifications
    .flatMap(({ members }) => members)
    .filter((m) => m.availability === 'open');
  for (const { id, officialTitle } of open) expect((await ask(officialTitle)).results[0]?.id).toBe(id);
});

it('says what it corrected, and goes back to the typed words when asked', async () => {
  expect((await ask('Helth and socal care')).correctedQuery).toBe('health and social care');
  expect((await ask('gcse maths')).correctedQuery).toBeNull();
  expect((await ask('couns')).correctedQuery).toBeNull();
  expect(await ask('helth and socal care', { exactWords: true })).toMatchObject({
    results: [],
    correctedQuery: null,
  });
});

it('offers the nearest results, and says so, when none has every word', async () => {
  expect(await ask('underwater hairdressing')).toMatchObject({
    partial: true,
    results: [{ title: 'Hairdressing' }],
  });
  expect((await ask('hairdressing')).partial).toBe(false);
});
