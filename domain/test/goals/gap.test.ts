import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { planModules } from '@stepwell/domain/courses/planModules';
import { effortOf, placeOfSmaller } from '@stepwell/domain/goals/comparison';
import { essentialSkills, gapOf, groupSkills, lessonMinutesToClose } from '@stepwell/domain/goals/gap';
import { holdingsOf, tickChanges } from '@stepwell/domain/goals/holdings';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import type { Rhythm } from '@stepwell/domain/pathways/schedule';
import { MAX_DECLARED_SKILLS } from '@stepwell/domain/profile/declaredSkills';
import { NO_PROGRESS, progressOn } from '@stepwell/domain/progress/state';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const skill = (id: string, more?: Partial<GoalSkill>): GoalSkill => ({
  id,
  name: id,
  group: 'Core',
  essential: true,
  ...more,
});
const numbered = (length: number) => Array.from({ length }, (_, place) => `s${place}`);
const ticksOn = (ids: string[]) => Object.fromEntries(ids.map((id) => [id, true]));

function courseOf(skills: GoalSkill[]): CourseOutline {
  const taught = essentialSkills(skills).map((each) => ({ ...each, lessonTitles: ['One', 'Two', 'Three'] }));
  const modules = planModules(taught, { assessmentTypes: ['quiz'], cumulative: false });
  return {
    v: 1,
    id: 'course',
    title: 'Course',
    level: null,
    builtIn: false,
    author: { id: 'a', notice: null },
    modules,
  };
}

const anyId = fc.constantFrom(...numbered(20));
const anySkills = fc.uniqueArray(
  fc.record({ id: anyId, name: anyId, group: fc.constantFrom('A', 'B', 'C'), essential: fc.boolean() }),
  { selector: ({ id }) => id },
);
const anyHoldings = fc
  .tuple(
    fc.dictionary(anyId, fc.boolean()),
    fc.dictionary(anyId, fc.record({ shownOn: fc.constantFrom(null, '2027-01-11') })),
  )
  .map(([ticks, concepts]) => holdingsOf(ticks, concepts));

describe('the gap', () => {
  it('keeps what was said apart from what was shown, and counts a skill that is both as shown', () => {
    const holdings = holdingsOf(
      { said: true, both: true, unticked: false },
      { both: { shownOn: '2027-01-11' }, shown: { shownOn: '2027-01-11' }, studied: { shownOn: null } },
    );
    const skills = ['said', 'both', 'shown', 'unticked', 'studied', 'new'].map((id) => skill(id));
    expect(gapOf(skills, holdings)).toEqual({
      said: 1,
      signedOff: 0,
      shown: 2,
      selfMarked: 0,
      toLearn: 3,
      held: 3,
      needed: 6,
      share: 0.5,
    });
  });

  it('leaves out optional skills and the skills of other goals', () => {
    const holdings = holdingsOf(ticksOn(['extra', 'elsewhere']), {});
    expect(gapOf([skill('core'), skill('extra', { essential: false })], holdings)).toMatchObject({
      held: 0,
      needed: 1,
    });
  });

  it('has a share of nothing for a goal with no skills', () => {
    expect(gapOf([], new Map()).share).toBe(0);
  });

  it('promises the same lesson time as the pathway that follows it', () => {
    fc.assert(
      fc.property(anySkills, anyHoldings, (skills, holdings) => {
        const outline = courseOf(skills);
        const pathway = {
          moduleIds: outline.modules.map(({ id }) => id),
          heldConceptIds: [...holdings.keys()],
        };
        const courseMap = courseMapOf(outline, pathway, progressOn(NO_PROGRESS, 'pathway'));
        expect(lessonMinutesToClose(outline, holdings)).toBe(courseMap.minutesLeft);
        expect(gapOf(skills, holdings).toLearn * 3).toBe(courseMap.lessonsLeft);
      }),
    );
  });
});

it('groups skills in teaching order', () => {
  const skills = [
    skill('a', { group: 'Number' }),
    skill('b', { group: 'Algebra' }),
    skill('c', { group: 'Number' }),
  ];
  expect(groupSkills(skills)).toMatchObject([
    { name: 'Number', skills: [{ id: 'a' }, { id: 'c' }] },
    { name: 'Algebra', skills: [{ id: 'b' }] },
  ]);
});

describe('ticks', () => {
  it('sends only those that change', () => {
    expect(tickChanges({ a: true, b: false }, ['a', 'b', 'c'], true)).toEqual({ b: true, c: true });
    expect(tickChanges({ a: true, b: false }, ['a', 'b', 'c'], false)).toEqual({ a: false });
  });

  it('refuses a new skill at the limit, and still lets an old one be unticked', () => {
    const full = ticksOn(numbered(MAX_DECLARED_SKILLS));
    expect(tickChanges(full, ['one-more'], true)).toBeNull();
    expect(tickChanges(full, ['s0'], false)).toEqual({ s0: false });
  });
});

describe('comparing goals', () => {
  const rhythm: Rhythm = { weekdays: [1, 3, 5], sessionMinutes: 20, pace: 'steady' };
  const skills = numbered(40).map((id) => skill(id));

  it('gives the weeks at the learner’s own pace, less what they hold', () => {
    const timeFor = (held: number, pace: Rhythm['pace']) =>
      effortOf({ skills }, courseOf(skills), {
        holdings: holdingsOf(ticksOn(numbered(held)), {}),
        rhythm: { ...rhythm, pace },
      }).time;
    expect(timeFor(0, 'steady')).toEqual({ minutes: 600, weeks: 10 });
    expect(timeFor(0, 'intensive')).toEqual({ minutes: 600, weeks: 7 });
    expect(timeFor(20, 'steady')).toEqual({ minutes: 300, weeks: 5 });
  });

  it('never makes a goal with no skills or lessons look like the easy one', () => {
    const { gap, time } = effortOf({ skills: [] }, null, { holdings: new Map(), rhythm });
    expect([placeOfSmaller([gap?.toLearn, 12]), placeOfSmaller([4, time?.weeks])]).toEqual([null, null]);
  });

  it('marks the smaller figure, and neither in a tie', () => {
    expect([placeOfSmaller([0, 3]), placeOfSmaller([3, 2]), placeOfSmaller([3, 3])]).toEqual([0, 1, null]);
  });
});
