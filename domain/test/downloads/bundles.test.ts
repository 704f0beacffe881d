import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aLivePathway, aLog, aPathwayCourse, anOutline, eventOf } from '../../../test/support/livePathways';
import {
  fortnightBundle,
  moduleBundle,
  nextSessionsBundle,
  type Download,
} from '../../src/downloads/bundles';
import { tallyOf } from '../../src/downloads/tally';
import { SESSION_LENGTHS } from '../../src/pathways/pathway';
import { applyEvent } from '../../src/progress/reducer';
import { NO_PROGRESS } from '../../src/progress/state';
import { revisionKeys } from '../../src/session/parts';
import { courseOf, lessonStage } from '../../src/session/start';

const MONDAY = '2027-01-11';
const ids = (files: Download[]) => files.map(({ id }) => id).join(' ');

function livePathwayAfter(done: string[], plan = {}, outline = anOutline()) {
  const pathwayCourse = aPathwayCourse({ sessionMinutes: 5, ...plan }, outline);
  return aLivePathway(
    MONDAY,
    pathwayCourse,
    applyEvent(NO_PROGRESS, eventOf(aLog('log', '2027-01-08', done))),
  );
}

it('takes two sessions unasked, and a quiz only when they finish its module', () => {
  expect(ids(nextSessionsBundle(livePathwayAfter([])).own)).toBe('m0c0 m0c0l0 m0c0l1');
  const later = livePathwayAfter(['m0c0l0', 'm0c0l1']);
  expect(ids(nextSessionsBundle(later).own)).toBe('m0c1 m0c1l0 m0c1l1 m0quiz');
  expect(ids(nextSessionsBundle(later).revision)).toBe('m0c0l1 m0c0');
  expect(ids(nextSessionsBundle(later, ['m0c0']).revision)).toBe('m0c0l0 m0c0l1 m0c0');
});

it.each([
  ['light', 3, 1],
  ['steady', 6, 2],
  ['intensive', 9, 3],
])('takes a fortnight at %s pace as %i sessions and %i quizzes', (pace, lessons, quizzes) => {
  const { own } = fortnightBundle(livePathwayAfter([], { pace }), MONDAY);
  expect(['lesson', 'quiz'].map((wanted) => own.filter(({ kind }) => kind === wanted).length)).toEqual([
    lessons,
    quizzes,
  ]);
});

it('never has a lesson written for a skill that the learner holds', () => {
  const livePathway = livePathwayAfter([], { heldConceptIds: ['m0c0'] }, { ...anOutline(), builtIn: false });
  const [first] = livePathway.courseMap.modules.map((module) => moduleBundle(livePathway, module));
  expect(first && ids([...first.own, ...first.revision])).toBe('m0c1 m0c1l0 m0c1l1 m0quiz');
});

it('holds everything that each session of the fortnight goes on to ask for', () => {
  const lessonIds = livePathwayAfter([]).segments.map(({ id }) => id);
  const conceptIds = lessonIds.map((id) => id.slice(0, 4));
  fc.assert(
    fc.property(fc.nat(11), fc.constantFrom(...SESSION_LENGTHS), (count, sessionMinutes) => {
      const done = lessonIds.slice(0, count);
      const start = livePathwayAfter(done, { sessionMinutes });
      const { own, revision } = fortnightBundle(start, MONDAY);
      for (const { lessons } of start.segments.slice(0, 6)) {
        const stages = [{ kind: 'warmUp' as const, conceptIds }, ...lessons.map(lessonStage)];
        const needed = [
          ...lessons.flatMap(({ id, conceptId }) => [
            { kind: 'lesson', id },
            { kind: 'bank', id: conceptId },
          ]),
          ...revisionKeys({ stages }, courseOf(livePathwayAfter(done))),
        ];
        expect([...own, ...revision]).toEqual(expect.arrayContaining(needed));
        done.push(...lessons.map(({ id }) => id));
      }
    }),
  );
});

it('counts real sizes for what is here, and estimates the rest', () => {
  const files: Download[] = [
    { kind: 'lesson', id: 'here' },
    { kind: 'bank', id: 'away' },
  ];
  expect(tallyOf(files, ({ id }) => (id === 'here' ? 123 : undefined))).toEqual({
    share: 0.5,
    bytesHere: 123,
    bytesToFetch: 8000,
  });
  expect(tallyOf([], () => undefined).share).toBe(1);
});
