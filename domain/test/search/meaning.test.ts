import { expect, it } from 'vitest';
import { diploma, job } from '../../../test/support/searchEntries';
import { buildSearchIndex } from '../../src/search/buildIndex';
import { searchInMemory } from '../../src/search/engine';
import { ROWS_UNDER_A_WORD } from '../../src/search/index/crowding';
import { requestFor } from './ask';

const described = (title, ...gist) => ({ ...job(title, 1), about: { gist } });
const published = (title, ...otherTitles) => ({ ...job(title, 4, ...otherTitles), source: 'ons' });

function searchOf(jobs, qualifications = []) {
  const search = searchInMemory(buildSearchIndex({ qualifications, jobs, skills: [] }));
  const ask = async (query, options = {}) => (await search)(requestFor(query, { tab: 'jobs', ...options }));
  return { ask, titles: async (query) => (await ask(query)).results.map(({ title }) => title) };
}

const { ask, titles } = searchOf(
  [
    described('Midwife', 'Support a woman through labour and deliver her baby.'),
    described('Speech therapist', 'Help people who stutter.'),
    described('Mechanic', 'Repair vehicles.'),
    {
      ...job('Biologist', 2, 'Marine biologist'),
      about: { byTitle: new Map([['Marine biologist', { gist: ['whales'] }]]) },
    },
    job('Nursery practitioner', 13, 'Nursery worker (childcare)'),
    job('Dental nurse', 1),
    published('Golf starter'),
    published('Nursery worker'),
    published('Saw doctor', 'Toother'),
    published('Ecommerce assistant'),
    published('E-commerce manager'),
    published('Commerce and e-mail clerk'),
  ],
  [diploma('Floristry', '2', 3)],
);

it.each([
  ['deliver babies', 'Midwife'],
  ['I want to deliver babys', 'Midwife'],
  ['fix cars', 'Mechanic'],
  ['something with whales', 'Marine biologist'],
])('"%s" describes a %s', async (query, title) => {
  expect((await titles(query))[0]).toBe(title);
});

const senses = searchOf([
  described('Actor', 'star in films', 'study lines'),
  described('Astronomer', 'study stars and planets'),
  described('Costumier', 'sew costumes'),
  described('Singer', 'sing in musicals'),
  described('Vet', 'help sick animals'),
  described('Nurse', 'help sick people'),
  described('Work coach', 'help people get a job'),
  described('Joiner', 'shape wood'),
  published('Movie star'),
  published('Barometer repairer'),
  published('Barometer maker'),
  job('Software developer', 6),
]);

it.each([
  ['takes a word in the sense that its neighbours give it', 'study the stars', 'Astronomer'],
  ['still reads a name as a name', 'I want to work as a movie star', 'Movie star'],
  ['counts the work above its setting', 'make costumes for musicals', 'Costumier'],
  ['hears what the learner likes', 'I love animals and want to help the sick', 'Vet'],
  ['hears the words that a name could do without', 'help people get a job', 'Work coach'],
  ['knows what kind of thing a word is', 'something with oak', 'Joiner'],
  ['turns a verb and its object into a title', 'mend barometers', 'Barometer repairer'],
  ['tells one verb from another', 'I want to create barometers', 'Barometer maker'],
  ['reads a programming language as software', '.net developer', 'Software developer'],
])('%s', async (_, query, title) => {
  expect((await senses.titles(query))[0]).toBe(title);
});

it('finds a T level by one of its specialisms', async () => {
  const tLevel = { ...diploma('T Level Health', '3', 1), kind: 'T Level' };
  const { ask: askOf } = searchOf([], [diploma('Dental Nursing', '3', 1), tLevel]);
  const { results } = await askOf('t level nursing', { tab: 'qualifications' });
  expect(results[0].title).toBe('T Level Health');
});

it('does not correct an English word that no title has', async () => {
  expect(await ask('help people who stutter')).toMatchObject({
    results: [{ title: 'Speech therapist' }],
    correctedQuery: null,
    partial: false,
  });
  expect(await searchOf([published('Golf starter')]).titles('stutter')).toEqual([]);
});

it('filters what a description finds, and says when only some of it was found', async () => {
  expect(await ask('deliver babies', { sector: 5 })).toMatchObject({ total: 0, emptyBecause: 'filters' });
  expect(await ask('deliver babies during labour')).toMatchObject({
    results: [{ title: 'Midwife' }],
    partial: true,
  });
});

it('shows the best answer from another tab, only when this tab has none as good', async () => {
  for (const query of ['midwife', 'deliver babies']) {
    const { elsewhere } = await ask(query, { tab: 'qualifications' });
    expect(elsewhere).toMatchObject({ tab: 'jobs', result: { title: 'Midwife' } });
  }
  expect((await ask('floristry')).elsewhere).toMatchObject({ tab: 'qualifications' });
  expect((await ask('midwife')).elsewhere).toBeNull();
});

it('gives both goals when two are named', async () => {
  expect(await titles('become a midwife or move into dental nursing')).toEqual(['Midwife', 'Dental nurse']);
});

it('offers both meanings of a title, with the common job first', async () => {
  expect(await titles('nursery worker')).toEqual(['Nursery worker (childcare)', 'Nursery worker']);
});

it('puts a common job before an archaic title, which its own name still finds', async () => {
  expect((await titles('teeth'))[0]).toBe('Dental nurse');
  expect((await titles('toother'))[0]).toBe('Toother');
});

it('finds a joined word in the titles that hyphenate it, but not where its halves are apart', async () => {
  expect((await titles('ecommerce')).sort()).toEqual(['E-commerce manager', 'Ecommerce assistant']);
});

it('finds every title in full, though a very common word lists only its likeliest', async () => {
  const jobs = Array.from({ length: ROWS_UNDER_A_WORD + 50 }, (_, number) => job(`Zone${number} manager`, 1));
  const index = buildSearchIndex({ qualifications: [], jobs, skills: [] });
  expect(index.vocabulary.tabs.jobs.crowded.map((id) => index.vocabulary.words[id])).toEqual(['manager']);
  // Long ids keep the two words on different pages.
  const crowd = searchOf(jobs.map((each) => ({ ...each, id: each.id.padEnd(5000, '-') })));
  expect((await crowd.ask('manager')).total).toBe(ROWS_UNDER_A_WORD);
  for (const { title } of jobs.slice(-5)) expect((await crowd.titles(title))[0]).toBe(title);
});
