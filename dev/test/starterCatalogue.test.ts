import { courseGoal } from '@stepwell/domain/courses/courseGoal';
import { buildSearchIndex } from '@stepwell/domain/search/buildIndex';
import { searchCatalogue } from '@stepwell/domain/search/contract';
import { searchInMemory } from '@stepwell/domain/search/engine';
import { withCourses } from '@stepwell/domain/search/withCourses';
import { describe, expect, it } from 'vitest';
import { readEverydaySkills } from '../../scripts/catalogue/everyday/everydaySubjects';
import { loadBuiltInCourses } from '../../scripts/content/loadCourse';
import { buildStarter } from '../catalogue/starter';

const { records, entries, overview, courses, careers } = buildStarter(loadBuiltInCourses());
const families = [...records.family.values()];
const goals = [...families, ...records.job.values()];

describe('the starter catalogue', () => {
  it('has 120 qualifications over every sector and level up to 6', () => {
    expect(families.length).toBeGreaterThanOrEqual(120);
    expect(new Set(families.map(({ sector }) => sector)).size).toBe(15);
    expect(families.map(({ level }) => level)).toEqual(
      expect.arrayContaining(['entry', '1', '1/2', '2', '3', '4', '5', '6']),
    );
  });

  it('has every guide as a job, and every qualification that a route names', () => {
    expect([...records.job.keys()].sort()).toEqual(careers.guides.map(({ id }) => id).sort());
    expect([...records.job.values()].filter(({ basis }) => basis !== 'guide')).toEqual([]);
    const held = new Set([...records.qualification.values()].map(({ qualNumber }) => qualNumber));
    expect(careers.qualifications.filter(({ number }) => !held.has(number))).toEqual([]);
    const diploma = records.family.get(records.qualification.get('61038994').familyId);
    expect(diploma.leadsTo.map(({ goalRef }) => goalRef)).toContain('electrician');
  });

  it('keeps the ids and skills of the 85 jobs that 1.0.0 had', () => {
    expect([...records.job.values()].filter(({ listedSkills }) => listedSkills.length > 0)).toHaveLength(85);
  });

  it('gives every goal eight or more skills, each described once', () => {
    expect(goals.filter(({ skills }) => skills.filter(({ essential }) => essential).length < 8)).toEqual([]);
    const used = goals.flatMap(({ skills }) => skills);
    expect(used.filter(({ id }) => !records.skill.get(id)?.description)).toEqual([]);
    const everyday = [...readEverydaySkills().values()].flat();
    expect(new Set(everyday.map(({ id }) => id)).size).toBe(everyday.length);
  });

  it('states no hours of its own, and typical ones only for national kinds', () => {
    expect([...records.qualification.values()].filter(({ guidedHours }) => guidedHours)).toEqual([]);
    const kinds = families.filter(({ typicalHours }) => typicalHours).map(({ kind }) => kind);
    expect(new Set(kinds)).toEqual(new Set(['GCSE', 'AS level', 'A level', 'Functional Skills']));
  });
});

describe('the built-in courses', async () => {
  const listings = courses.map(({ listing }) => listing);
  const search = withCourses(await searchInMemory(buildSearchIndex(entries)), listings, overview.courseReady);
  const ask = (query, more = {}) =>
    search(searchCatalogue.input.parse({ query, tab: 'qualifications', ...more }));

  it.each(listings)('$slug is found first by each of its names', async ({ slug, title, names }) => {
    for (const name of [title, ...names]) {
      const [first] = (await ask(name)).results;
      const family = records.family.get(records.qualification.get(first.id)?.familyId);
      expect(first.id === courseGoal(slug).goalRef || family?.builtInCourse === slug, name).toBe(true);
      expect([first.courseReady, first.coversPart], name).toEqual([true, undefined]);
    }
  });

  it('are found through a misspelling or an unfinished word, but not past a filter', async () => {
    const { goalRef } = courseGoal('adult-care');
    for (const query of ['care certifcate', 'care cert', 'Care Certificate course'])
      expect((await ask(query)).results[0].id, query).toBe(goalRef);
    expect((await ask('care certificate', { level: '5' })).results.map(({ id }) => id)).not.toContain(
      goalRef,
    );
  });

  it.each(['care certificate', 'food safety'])('appear once in the pages for “%s”', async (query) => {
    const whole = await ask(query, { limit: 50 });
    const paged = [];
    for (let offset = 0; offset !== null;) {
      const page = await ask(query, { offset, limit: 1 });
      paged.push(...page.results);
      offset = page.nextOffset;
    }
    expect(paged).toEqual(whole.results);
    expect(new Set(paged.map(({ id }) => id)).size).toBe(whole.total);
  });
});
