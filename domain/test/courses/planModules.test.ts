import { assessmentsOf, assessmentTypeSchema, conceptsOf } from '@stepwell/domain/courses/outline';
import {
  MOST_CONCEPTS_IN_A_MODULE,
  planModules,
  type SkillToTeach,
} from '@stepwell/domain/courses/planModules';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const plan = (skills: SkillToTeach[], cumulative = false) =>
  planModules(skills, { assessmentTypes: assessmentTypeSchema.options, cumulative });

const skillsIn = (groups: string[]): SkillToTeach[] =>
  groups.map((group, place) => ({ id: `s${place}`, name: `S${place}`, group, lessonTitles: ['One', 'Two'] }));
const times = (length: number, group: string) => Array.from({ length }, () => group);

it('splits a long group evenly, names each part by what it holds, and chains them only in a curriculum', () => {
  const skills = skillsIn(times(13, 'Algebra'));
  expect(
    plan(skills, true).map(({ title, concepts, requires }) => [title, concepts.length, requires]),
  ).toEqual([
    ['Algebra – S0, and more', 5, []],
    ['Algebra – S5, and more', 4, ['m-s0']],
    ['Algebra – S9, and more', 4, ['m-s5']],
  ]);
  expect(plan(skills).flatMap(({ requires }) => requires)).toEqual([]);
});

it('names a module after its skills when their heading says nothing', () => {
  expect(plan(skillsIn(times(8, 'Core skills'))).map(({ title }) => title)).toEqual([
    'S0, and more',
    'S4, and more',
  ]);
  expect(plan(skillsIn(['Key knowledge', 'Stock', 'Stock'])).map(({ title }) => title)).toEqual(['Stock']);
});

it('joins small neighbouring groups under both their names', () => {
  const modules = plan(skillsIn(['Stock', 'Money', 'Money', ...times(4, 'Customers')]));
  expect(modules.map(({ title }) => title)).toEqual(['Stock and Money', 'Customers']);
});

it('relates concepts that share a word, across modules', () => {
  const names = [
    'Add fractions',
    'Read scales',
    'Tell the time',
    'Draw charts',
    'Find a mean',
    'Divide a fraction',
  ];
  const skills = skillsIn([...times(3, 'A'), ...times(3, 'B')]).map((skill, place) => ({
    ...skill,
    name: names[place] ?? '',
  }));
  expect(
    conceptsOf({ modules: plan(skills) })
      .at(-1)
      ?.related.slice(0, 2),
  ).toEqual(['s0', 's4']);
});

it('leaves out a repeated skill and one with no lessons', () => {
  const skills = skillsIn(['A', 'A']);
  const modules = plan([...skills, ...skills, { id: 'bare', name: 'Bare', group: 'A', lessonTitles: [] }]);
  expect(conceptsOf({ modules }).map(({ id }) => id)).toEqual(['s0', 's1']);
});

it('teaches any list of skills once each, in modules that fit, with every kind of assessment', () => {
  const groups = fc.array(fc.constantFrom('', 'A', 'B', 'C', 'D', 'E'), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(groups.map(skillsIn), (skills) => {
      const modules = plan(skills, true);
      const [concepts, assessments] = [conceptsOf({ modules }), assessmentsOf({ modules })];
      const ids = [...modules, ...assessments, ...concepts.flatMap(({ lessons }) => lessons)].map(
        ({ id }) => id,
      );
      expect(concepts.map(({ id }) => id).sort()).toEqual(skills.map(({ id }) => id).sort());
      expect(new Set(ids).size).toBe(ids.length);
      expect(modules.every((module) => module.concepts.length <= MOST_CONCEPTS_IN_A_MODULE)).toBe(true);
      expect(new Set(assessments.map(({ type }) => type)).size).toBe(4);
      const withNothingToRevisit = concepts.filter(
        ({ related }, place) => !concepts.slice(0, place).some(({ id }) => related.includes(id)),
      );
      expect(withNothingToRevisit).toEqual([concepts[0]]);
    }),
  );
});
