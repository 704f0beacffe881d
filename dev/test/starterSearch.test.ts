import { buildSearchIndex } from '@stepwell/domain/search/buildIndex';
import { searchCatalogue } from '@stepwell/domain/search/contract';
import { searchInMemory } from '@stepwell/domain/search/engine';
import { expect, it } from 'vitest';
import { readPlainWords } from '../../scripts/catalogue/searchAbout/about';
import { buildStarter } from '../catalogue/starter';

const { entries, careers } = buildStarter([]);
const search = searchInMemory(buildSearchIndex(entries));

it.each([
  ['jobs', 'help people who stutter', /^Speech and language therapist/],
  ['jobs', 'listen to a baby’s heart', /^Midwife/],
  ['jobs', 'gas engineer', /^Gas engineer/],
  ['jobs', 'bouncer', /^Door supervisor/],
  ['jobs', 'coding', /^Software developer/],
  ['qualifications', 'learn to wire a house', /Electr/],
])('on the starter’s %s tab, “%s” finds %s first', async (tab, query, title) => {
  const { results } = await (await search)(searchCatalogue.input.parse({ query, tab }));
  expect(results[0].officialTitle).toMatch(title);
});

it('shows a job whose title is typed on the tab that opens first, and none for a subject', async () => {
  const elsewhere = async (query) =>
    (await (await search)(searchCatalogue.input.parse({ query, tab: 'qualifications' }))).elsewhere?.result;
  const missed = [];
  for (const { id, title } of careers.guides)
    if ((await elsewhere(title.toLowerCase()))?.id !== id) missed.push(title);
  // That is a qualification's own title too, so this tab answers it.
  expect(missed).toEqual(['Early years educator']);
  for (const subject of ['maths', 'english', 'biology', 'food safety'])
    expect(await elsewhere(subject)).toBeUndefined();
});

it('has plain words only for guides that exist', () => {
  const guides = careers.guides.map(({ id }) => id);
  expect(Object.keys(readPlainWords('jobs')).filter((id) => !guides.includes(id))).toEqual([]);
});

it('offers the job that a description fits when no qualification does', async () => {
  const request = searchCatalogue.input.parse({ tab: 'qualifications', query: 'help people who stutter' });
  expect((await (await search)(request)).elsewhere?.result.title).toBe('Speech and language therapist');
});
