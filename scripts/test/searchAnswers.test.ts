import { expect, it } from 'vitest';
import { linkGoals } from '../catalogue/linkGoals';
import { makeAnswerer } from '../catalogue/searchAnswers';
import { readFiles, SAMPLE_FILES } from './catalogue/sampleSources';

const goals = linkGoals((await readFiles(SAMPLE_FILES)).sources, []);
const answerer = makeAnswerer(goals);
const answer = async (line: string) => (await answerer)(line);
const thatcher = goals.jobs.find(({ title }) => title === 'Thatcher');

it('gives a qualification’s official title and its skills, and ignores other fields', async () => {
  const { titles, skills } = await answer(
    '{"query": "900/0001/1", "tab": "qualifications", "kind": "exact"}',
  );
  expect(titles).toEqual(['Acme Level 2 Diploma in Thatching (RQF)']);
  expect(skills).toContain(thatcher?.skills[0]?.name);
});

it('gives a job’s skills under any of its titles', async () => {
  const [otherTitle] = thatcher?.otherTitles ?? [];
  const { titles, skills } = await answer(JSON.stringify({ query: otherTitle, tab: 'jobs' }));
  expect(titles[0]).toBe(otherTitle);
  expect(skills).toEqual(thatcher?.skills.map(({ name }) => name));
});

it.each([
  ['not json', /not JSON/],
  ['{"query": "a", "tab": "jobs"}', /at least 2 characters/],
  ['{"query": "thatcher", "tab": "people"}', /tab/],
])('answers the bad line %s with its cause', async (line, cause) => {
  expect(await answer(line)).toEqual({ titles: [], skills: [], ms: 0, error: expect.stringMatching(cause) });
});
