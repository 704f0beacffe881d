import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aJourney, aLog, anEnrolment, anOutline, eventOf } from '../../../test/support/journeys';
import { conceptsOf } from '../../src/courses/outline';
import { journeyOf } from '../../src/pathways/journey';
import { SESSION_LENGTHS } from '../../src/pathways/pathway';
import { applyEvent } from '../../src/progress/reducer';
import { NO_PROGRESS, progressOn } from '../../src/progress/state';

const TODAY = '2027-01-11';
const ALL_LESSONS = conceptsOf(anOutline()).flatMap(({ lessons }) => lessons.map(({ id }) => id));
const after = (lessonIds) => applyEvent(NO_PROGRESS, eventOf(aLog('a', TODAY, lessonIds)));
const statuses = (journey) => journey.route.modules.map(({ status }) => status);

it('opens a module when its prerequisites are done or already held', () => {
  expect(statuses(aJourney(TODAY))).toEqual(['open', 'locked', 'locked']);
  const holdingOne = anEnrolment({ heldConceptIds: ['m0c0'] });
  expect(aJourney(TODAY, holdingOne).route.minutesLeft).toBe(50);
  expect(statuses(aJourney(TODAY, holdingOne, after(['m0c1l0', 'm0c1l1'])))).toEqual([
    'done',
    'open',
    'open',
  ]);
});

it('regroups exactly the lessons that are left, within one module and the session length', () => {
  fc.assert(
    fc.property(
      fc.subarray(ALL_LESSONS),
      fc.constantFrom(...SESSION_LENGTHS),
      fc.boolean(),
      (done, sessionMinutes, short) => {
        const { segments } = aJourney(TODAY, anEnrolment({ sessionMinutes }), after(done), short);
        expect(segments.flatMap(({ lessons }) => lessons.map(({ id }) => id))).toEqual(
          ALL_LESSONS.filter((id) => !done.includes(id)),
        );
        for (const { estMinutes, moduleId, lessons } of segments) {
          expect(estMinutes).toBeLessThanOrEqual(Math.min(sessionMinutes, short ? 10 : 30));
          expect(lessons.every(({ id }) => id.startsWith(moduleId))).toBe(true);
        }
      },
    ),
  );
});

it('is not complete on lessons alone', () => {
  expect(aJourney(TODAY, anEnrolment(), after(ALL_LESSONS)).status).toBe('active');
  expect(aJourney(TODAY, anEnrolment({ requiredAssessmentIds: [] }), after(ALL_LESSONS)).status).toBe(
    'completed',
  );
});

it('follows the skills that are held now while it is a draft, until it starts or has a pass', () => {
  const held = (status, assessments = {}) =>
    journeyOf({
      ...anEnrolment({ status, heldConceptIds: ['m0c0'] }),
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
