import { checksAfter } from '@stepwell/domain/adaptation/checkRecord';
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

function check(knownIds: string[], earlier = [], answers: MarkedAnswer[] = []): MarkedAnswer[] {
  const next = nextPlacementQuestion(QUESTIONS, answers, OUTLINE, earlier);
  return next
    ? check(knownIds, earlier, [...answers, answerTo(next, knownIds.includes(next.conceptId))])
    : answers;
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
  const askedIds = check([]).map(({ conceptId }) => conceptId);
  expect(askedIds.slice(0, 4)).toEqual(['m0c0', 'm1c0', 'm2c0', 'm3c0']);
  expect(askedIds.length).toBeLessThan(9);
});

it('shows a skill for every two questions for someone who knows it all', () => {
  expect(conceptsShownBy(check(CONCEPT_IDS), OUTLINE)).toHaveLength(6);
});

const shownBy = (answers: MarkedAnswer[], earlier = []) => conceptsShownBy(answers, OUTLINE, earlier);
const TYPED = { luck: 0 };

it('shows a first skill on four choices or two typed answers, and never on hints', () => {
  expect([answersLike('RRRR'), answersLike('RR', TYPED)].map((answers) => shownBy(answers))).toEqual([
    ['m0c0'],
    ['m0c0'],
  ]);
  const tooLittle = [
    answersLike('RRR'),
    answersLike('R', TYPED),
    answersLike('RRRR', { hints: 1 }),
    answersLike('WRRRR'),
  ];
  expect(tooLittle.flatMap((answers) => shownBy(answers))).toEqual([]);
});

it('forgives a slip, and keeps a well-answered skill when the rest of the check goes badly', () => {
  const misses = CONCEPT_IDS.slice(1, 9).flatMap((conceptId) => answersLike('W', { conceptId }));
  expect(shownBy(answersLike('RWRR', TYPED))).toEqual(['m0c0']);
  expect(shownBy([...answersLike('RRRR'), ...misses])).toEqual(['m0c0']);
});

it('asks new questions in every retake, until there are none', () => {
  const asked = [];
  for (let answers; (answers = check([], checksAfter([], asked))).length > 0;) asked.push(...answers);
  expect(asked.map(({ questionId }) => questionId).sort()).toEqual(QUESTIONS.map(({ id }) => id).sort());
});

it('gives nothing for the questions of an earlier check, however well they are answered', () => {
  expect(shownBy(answersLike('RRRR', TYPED), checksAfter([], answersLike('WWWW', TYPED)))).toEqual([]);
});

it('needs only one typed answer for what a shown skill builds on', () => {
  const outline = structuredClone(OUTLINE);
  outline.modules[0].concepts[1].requires = [{ id: 'm0c0', label: 'First', course: outline.id }];
  const later = answersLike('RR', { ...TYPED, conceptId: 'm0c1' });
  const answers = [...later, ...answersLike('R', TYPED)];
  expect(conceptsShownBy(answers, outline)).toEqual(['m0c0', 'm0c1']);
  expect([shownBy(answers), conceptsShownBy(later, outline)]).toEqual([['m0c1'], ['m0c1']]);
});

it('ignores answers past the twelfth', () => {
  const answers = [...answersLike('R'.repeat(12)), ...answersLike('RRR', { conceptId: 'm0c1' })];
  expect(conceptsShownBy(answers, OUTLINE)).toEqual(['m0c0']);
});

it('asks nothing when there are no questions', () => {
  expect(nextPlacementQuestion([], [], OUTLINE)).toBeNull();
});
