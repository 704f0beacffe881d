import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadCourse } from '../../scripts/content/loadCourse';
import { conceptsOf, lessonsIn } from '../src/courses/outline';
import { livePathwayOf } from '../src/pathways/livePathway';
import { newPathway } from '../src/pathways/newPathway';
import { onNewestVersion, whatIsNew } from '../src/pathways/newVersion';
import { NO_PROGRESS, progressOn } from '../src/progress/state';

const today = '2027-01-11';
const { outline: newest } = loadCourse('food-safety');
const idsOf = (items) => items.map(({ id }) => id);
const goal = { goalType: 'job', goalRef: 'cook', title: 'Cook' } as const;
const begin = (outline) =>
  newPathway({ id: 'p', userId: 'u', heldConceptIds: [], createdAt: 0, goal, outline, today });

it('puts every module after those that it builds on, whatever order the learner had chosen', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(newest.modules, { minLength: 1 }), (chosen) => {
      const outline = { ...newest, modules: newest.modules.filter((module) => chosen.includes(module)) };
      const pathway = { ...begin(outline), moduleIds: idsOf(chosen) };
      const { moduleIds } = onNewestVersion({ pathway, outline }, newest, () => false);
      expect(moduleIds.toSorted()).toEqual(idsOf(newest.modules).toSorted());
      for (const { id, requires } of newest.modules)
        expect(moduleIds.slice(0, moduleIds.indexOf(id))).toEqual(expect.arrayContaining(requires));
    }),
  );
});

it('keeps the learner’s own order, and leaves out only the new skills that they hold', () => {
  const [first, second, third, ...added] = newest.modules;
  const outline = { ...newest, modules: [first, second, third] };
  const pathway = { ...begin(outline), moduleIds: idsOf([first, third, second]) };
  expect(onNewestVersion({ pathway, outline }, newest, () => true)).toMatchObject({
    moduleIds: idsOf([first, third, second, ...added]),
    heldConceptIds: idsOf(conceptsOf({ modules: added })),
  });
});

it('offers nothing when a course has only been rearranged', () => {
  expect(whatIsNew({ ...newest, modules: newest.modules.toReversed() }, newest)).toBeNull();
});

it('counts a lesson from another pathway, except on assigned training', () => {
  const allProgress = {
    other: { ...progressOn(NO_PROGRESS, 'other'), lessonsDone: [lessonsIn(newest)[0].id] },
  };
  const facts = {
    outline: newest,
    progress: progressOn(NO_PROGRESS, 'p'),
    today,
    shortSessions: false,
    allProgress,
  };
  const done = (assignment) =>
    livePathwayOf({ ...facts, pathway: { ...begin(newest), assignment } }).courseMap.lessonsDone;
  expect(done(null)).toBe(1);
  expect(done({ id: 'a', teamId: 't', teamName: 'Kitchen', dueDate: today })).toBe(0);
});
