import { conceptsOf } from '@stepwell/domain/courses/outline';
import { describe, expect, it } from 'vitest';
import { buildCatalogue } from '../../scripts/catalogue/build';
import { loadBuiltInCourses } from '../../scripts/content/loadCourse';
import { readStarterSources } from '../catalogue/starter';

const sources = readStarterSources();
const { records, overview, courses } = buildCatalogue(sources, loadBuiltInCourses());
const families = [...records.family.values()];
const goals = [...families, ...records.job.values()];

describe('the starter catalogue', () => {
  it('has 120 qualifications over every sector and level up to 6, and 80 jobs', () => {
    expect(families.length).toBeGreaterThanOrEqual(120);
    expect(records.job.size).toBeGreaterThanOrEqual(80);
    expect(new Set(families.map(({ sector }) => sector)).size).toBe(15);
    expect(new Set(families.map(({ level }) => level))).toEqual(
      new Set(['entry', '1', '1/2', '2', '3', '4', '5', '6']),
    );
  });

  it('gives every goal eight or more skills, each described once', () => {
    expect(goals.filter(({ skills }) => skills.filter(({ essential }) => essential).length < 8)).toEqual([]);
    const used = goals.flatMap(({ skills }) => skills);
    expect(used.filter(({ id }) => !records.skill.get(id)?.description)).toEqual([]);
    expect(new Set(sources.skills.map(({ id }) => id)).size).toBe(sources.skills.length);
  });

  it('states no hours of its own, and typical ones only for national kinds', () => {
    expect([...records.qualification.values()].filter(({ guidedHours }) => guidedHours)).toEqual([]);
    const kinds = families.filter(({ typicalHours }) => typicalHours).map(({ kind }) => kind);
    expect(new Set(kinds)).toEqual(new Set(['GCSE', 'AS level', 'A level', 'Functional Skills']));
  });
});

describe('the built-in courses', () => {
  it.each(courses)('$slug is the essential skills of the goals that it serves', ({ slug, outline }) => {
    const served = goals.filter(({ builtInCourse }) => builtInCourse === slug);
    expect(served.length).toBeGreaterThan(0);
    for (const { basis, skills } of served) {
      expect(basis).toBe('course');
      expect(skills.filter(({ essential }) => essential).map(({ id }) => id)).toEqual(
        conceptsOf(outline).map(({ id }) => id),
      );
    }
  });

  it('leave a served job its other skills, as further ones', () => {
    expect(records.job.get('adult-care-worker')?.skills).toContainEqual(
      expect.objectContaining({ name: 'Follow a care plan', essential: false }),
    );
  });

  it('are listed as course ready', () => {
    expect(overview.courseReady.map(({ title }) => title)).toEqual(
      expect.arrayContaining([
        'Food Safety in Catering',
        'Functional Skills Mathematics',
        'Team leader',
        'Adult care worker',
      ]),
    );
  });
});
