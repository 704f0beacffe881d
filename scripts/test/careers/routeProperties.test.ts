import { AGE_BANDS, HIGHEST_ANSWERS, SUBJECT_ANSWERS } from '@stepwell/domain/routes/startingPoint';
import { needsOf } from '@stepwell/domain/routes/words';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { careers, plan, withMark } from './learners';

const anyOf = (table) => fc.constantFrom(...Object.keys(table));
const startingPoints = fc.record({
  age: fc.option(anyOf(AGE_BANDS)),
  english: anyOf(SUBJECT_ANSWERS),
  maths: anyOf(SUBJECT_ANSWERS),
  highest: anyOf(HIGHEST_ANSWERS),
  science: fc.option(fc.boolean()),
  holds: fc.subarray(['driving-licence', 'hgv-licence', 'sia-licence', 'access-course']),
  needsToEarn: fc.boolean(),
});

/** Each guide meets its own sample of starting points. */
function forEveryGuide(holds) {
  const numRuns = Math.ceil(1500 / careers.guides.length);
  for (const [seed, guide] of careers.guides.entries()) {
    fc.assert(
      fc.property(
        fc.constant(guide.id),
        startingPoints,
        fc.nat(),
        (_, start, pick) => void holds(guide, start, pick),
      ),
      { numRuns, seed },
    );
  }
}

const longerWays = (before, after) =>
  after.routes
    .filter(({ wayId, months }) => months > before.routes.find((route) => route.wayId === wayId).months)
    .map(({ wayId }) => wayId);

test('no milestone comes twice, or before what it needs', () => {
  forEveryGuide((guide, start) => {
    for (const { milestones } of plan(guide.id, start).routes) {
      const ids = milestones.map(({ id }) => id);
      const misplaced = milestones.filter(
        ({ id, after, age = 0, ageAtStart, doneBy }, place) =>
          ids.indexOf(id) !== place ||
          after.some((needed) => ids.indexOf(needed) > place) ||
          (!doneBy && ageAtStart < age),
      );
      expect(misplaced).toEqual([]);
      expect(milestones.at(-1).kind).toBe('job');
    }
  });
});

test('every route meets each of the job’s needs', () => {
  forEveryGuide((guide, start) => {
    for (const { milestones } of plan(guide.id, start).routes) {
      const met = milestones.flatMap((milestone) => [milestone, ...milestone.includes]).map(({ id }) => id);
      expect(needsOf(guide, careers.framework).filter(({ id }) => id && !met.includes(id))).toEqual([]);
    }
  });
});

test('holding more never lengthens a route', () => {
  forEveryGuide((guide, start, pick) => {
    const better = (field, answers) =>
      Object.keys(answers)
        .filter(
          (answer) =>
            start[field] === 'none' ||
            (!answers[answer].doubt && answers[answer].rank > answers[start[field]].rank),
        )
        .map((answer) => ({ [field]: answer }));
    const gains = [
      ...better('english', SUBJECT_ANSWERS),
      ...better('maths', SUBJECT_ANSWERS),
      ...better('highest', HIGHEST_ANSWERS),
      { science: true },
      { holds: [...start.holds, 'driving-licence'] },
    ];
    expect(
      longerWays(plan(guide.id, start), plan(guide.id, { ...start, ...gains[pick % gains.length] })),
    ).toEqual([]);
  });
});

test('a tick or a past job never lengthens a route', () => {
  forEveryGuide((guide, start, pick) => {
    const before = plan(guide.id, start);
    const milestones = before.routes.flatMap((route) => route.milestones);
    const marks = withMark({}, milestones[pick % milestones.length], { ticked: true });
    const pastJobs = guide.ways.flatMap(({ from }) => (from && pick % 2 ? from.job : []));
    expect(longerWays(before, plan(guide.id, start, { marks, pastJobs }))).toEqual([]);
  });
});

test('every route has something to start today, even with no course and no model', () => {
  forEveryGuide((guide, start) => {
    for (const { startHere } of plan(guide.id, start, { courses: new Set() }).routes)
      expect(startHere.status).toBe('selfStudy');
  });
});
