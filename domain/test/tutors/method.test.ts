import { STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import { tutorIdSchema, type TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { afterWrongAnswer, openingLine, recallsFirst, tutorsOrder } from '@stepwell/domain/tutors/method';
import { suggestTutors } from '@stepwell/domain/tutors/suggestions';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LESSON, numberQuestion } from '../../../test/support/tutorLesson';

const IDS = tutorIdSchema.options;
const orderFor = (id: TutorId, plan: Partial<TeachingPlan> = {}) =>
  tutorsOrder(id, LESSON.blocks, { ...STANDARD_PLAN, ...plan }).map(({ type }) => type);

const ADJUSTMENTS = Object.entries(STANDARD_PLAN).flatMap(([key, value]) => (value === false ? key : []));
const anyPlan = fc
  .tuple(fc.subarray(ADJUSTMENTS), fc.constantFrom('audio', 'diagram', 'text', 'task'))
  .map(([on, lead]): TeachingPlan => ({
    ...STANDARD_PLAN,
    ...Object.fromEntries(on.map((key) => [key, true])),
    lead,
  }));

it.each<[string, (id: TutorId) => unknown]>([
  ['opening', (id) => openingLine(id, LESSON)],
  ['order of blocks', (id) => [recallsFirst(id, STANDARD_PLAN), orderFor(id)]],
  [
    'move after a miss',
    (id) => afterWrongAnswer(id, { lesson: LESSON, question: numberQuestion(8), response: ['5'] }),
  ],
  ['voice', (id) => TUTORS[id].voice],
  ['colour', (id) => TUTORS[id].colour],
])('gives each of the twelve its own %s', (_, partOf) => {
  expect(new Set(IDS.map((id) => JSON.stringify(partOf(id)))).size).toBe(12);
});

it('teaches exactly the same blocks, whoever the tutor is', () => {
  fc.assert(
    fc.property(fc.constantFrom(...IDS), anyPlan, (id, plan) => {
      expect(orderFor(id, plan).sort()).toEqual(LESSON.blocks.map(({ type }) => type).sort());
    }),
  );
});

it('puts the learner’s plan before the tutor’s habit', () => {
  expect(orderFor('builder')[0]).toBe('task');
  expect(orderFor('builder', { lead: 'diagram' })[0]).toBe('diagram');
  expect(orderFor('builder', { fixedStructure: true })).toEqual(orderFor('coach', { fixedStructure: true }));
});

it('suggests three different tutors for any plan', () => {
  fc.assert(fc.property(anyPlan, (plan) => new Set(suggestTutors(plan).map(({ id }) => id)).size === 3));
});

it.each<[Partial<TeachingPlan>, TutorId]>([
  [{ lead: 'task' }, 'builder'],
  [{ shortSessions: true }, 'coach'],
  [{ visualNumbers: true }, 'artist'],
  [{ audioFirst: true }, 'storyteller'],
  [{ examplesFirst: true }, 'mentor'],
])('suggests first, for %o, the %s', (plan, id) => {
  expect(suggestTutors({ ...STANDARD_PLAN, ...plan })[0]?.id).toBe(id);
});
