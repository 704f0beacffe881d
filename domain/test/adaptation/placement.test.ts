import {
  conceptsShownBy,
  MAX_PLACEMENT_QUESTIONS,
  nextPlacementQuestion,
} from '@stepwell/domain/adaptation/placement';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import type { MarkedAnswer } from '@stepwell/domain/progress/event';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { answersLike, answerTo, OUTLINE, QUESTIONS } from './builders';

const CONCEPT_IDS = conceptsOf(OUTLINE).map(({ id }) => id);

function check(knownIds: string[], answers: MarkedAnswer[] = []): MarkedAnswer[] {
  const next = nextPlacementQuestion(QUESTIONS, answers, OUTLINE);
  return next ? check(knownIds, [...answers, answerTo(next, knownIds.includes(next.conceptId))]) : answers;
}

it('asks at most 12 different questions, and shows only skills that were answered rightly', () => {
  fc.assert(
    fc.property(fc.subarray(CONCEPT_IDS), (knownIds) => {
      const answers = check(knownIds);
      expect(answers.length).toBeLessThanOrEqual(MAX_PLACEMENT_QUESTIONS);
      expect(new Set(answers.map(({ questionId }) => questionId)).size).toBe(answers.length);
      expect(knownIds).toEqual(expect.arrayContaining(conceptsShownBy(answers, OUTLINE)));
    }),
  );
});

it('stops early for a beginner, after trying every module', () => {
  expect(check([]).map(({ conceptId }) => conceptId)).toEqual(['m0c0', 'm1c0', 'm2c0', 'm3c0']);
});

it('shows a skill for every two questions for someone who knows it all', () => {
  expect(conceptsShownBy(check(CONCEPT_IDS), OUTLINE)).toHaveLength(6);
});

it('does not show a skill on two lucky choices, a hint or a mixed result', () => {
  const shownBy = (answers: MarkedAnswer[]) => conceptsShownBy(answers, OUTLINE);
  expect(shownBy(answersLike('RRR'))).toEqual(['m0c0']);
  expect([answersLike('RR'), answersLike('RRR', { hints: 1 }), answersLike('WRRR')].flatMap(shownBy)).toEqual(
    [],
  );
});

it('keeps a well-answered skill when the rest of the check goes badly', () => {
  const misses = CONCEPT_IDS.slice(1, 10).flatMap((conceptId) => answersLike('W', { conceptId }));
  expect(conceptsShownBy([...answersLike('RRR'), ...misses], OUTLINE)).toEqual(['m0c0']);
});

it('ignores answers past the twelfth', () => {
  const answers = [...answersLike('R'.repeat(12)), ...answersLike('RRR', { conceptId: 'm0c1' })];
  expect(conceptsShownBy(answers, OUTLINE)).toEqual(['m0c0']);
});

it('asks nothing when there are no questions', () => {
  expect(nextPlacementQuestion([], [], OUTLINE)).toBeNull();
});
