import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aLivePathway, aLog, aPathwayCourse, anOutline, eventOf } from '../../../test/support/livePathways';
import { conceptsOf } from '../../src/courses/outline';
import { livePathwayOf } from '../../src/pathways/livePathway';
import { SESSION_LENGTHS } from '../../src/pathways/pathway';
import { applyEvent } from '../../src/progress/reducer';
import { NO_PROGRESS, progressOn } from '../../src/progress/state';

const TODAY = '2027-01-11';
const ALL_LESSONS = conceptsOf(anOutline()).flatMap(({ lessons }) => lessons.map(({ id }) => id));
const after = (lessonIds) => applyEvent(NO_PROGRESS, eventOf(aLog('a', TODAY, lessonIds)));
const statuses = (livePathway) => livePathway.courseMap.modules.map(({ status }) => status);

it('opens a module when its prerequisites are done or already held', () => {
  expect(statuses(aLivePathway(TODAY))).toEqual(['open', 'locked', 'locked']);
  const holdingOne = aPathwayCourse({ heldConceptIds: ['m0c0'] });
  expect(aLivePathway(TODAY, holdingOne).courseMap.minutesLeft).toBe(50);
  expect(statuses(aLivePathway(TODAY, holdingOne, after(['m0c1l0', 'm0c1l1'])))).toEqual([
    'done',
    'open',
    'open',
  ]);
});

it('regroups exactly the lessons that are left, and fills every session but the last', () => {
  fc.assert(
    fc.property(
      fc.subarray(ALL_LESSONS),
      fc.constantFrom(...SESSION_LENGTHS),
      fc.boolean(),
      (done, sessionMinutes, short) => {
        const { segments } = aLivePathway(
          '2027-01-12',
          aPathwayCourse({ sessionMinutes }),
          after(done),
          short,
        );
        expect(segments.flatMap(({ lessons }) => lessons.map(({ id }) => id))).toEqual(
          ALL_LESSONS.filter((id) => !done.includes(id)),
        );
        const length = Math.min(sessionMinutes, short ? 10 : 30);
        for (const { estMinutes } of segments.slice(0, -1)) expect(estMinutes).toBe(length);
        expect(segments.at(-1)?.estMinutes ?? 0).toBeLessThanOrEqual(length);
      },
    ),
  );
});

it('is not complete on lessons alone', () => {
  expect(aLivePathway(TODAY, aPathwayCourse(), after(ALL_LESSONS)).status).toBe('active');
  expect(aLivePathway(TODAY, aPathwayCourse({ requiredAssessmentIds: [] }), after(ALL_LESSONS)).status).toBe(
    'completed',
  );
});

it('follows the skills that are held now while it is a draft, until it starts or has a pass', () => {
  const held = (status, assessments = {}) =>
    livePathwayOf({
      ...aPathwayCourse({ status, heldConceptIds: ['m0c0'] }),
      progress: { ...progressOn(NO_PROGRESS, 'p'), assessments },
      holdings: new Map([
        ['m2c0', 'said'],
        ['elsewhere', 'said'],
        ['m1c0', 'shown'],
      ]),
      today: TODAY,
      shortSessions: false,
    }).pathway.heldConceptIds;
  expect(held('draft')).toEqual(['m1c0', 'm2c0']);
  expect(held('active')).toEqual(['m0c0']);
  expect(held('draft', { m1quiz: { attempts: 1, bestScore: 90, passedOn: TODAY } })).toEqual(['m0c0']);
});
