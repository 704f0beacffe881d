import fc from 'fast-check';
import { expect, it } from 'vitest';
import { attemptSchema, barOn, newSubmission, NO_WORK, verdictOf } from '../../src/assessments/attempt';
import { copiesGoodAnswer } from '../../src/assessments/guide';
import { checkJudgement, needsSecondMarking, verdictFrom } from '../../src/assessments/judgement';
import { pointsOf } from '../../src/assessments/rubric';
import {
  afterSecondLook,
  afterSelfMark,
  isOpenToDispute,
  isOpenToSelfMarking,
  wayForward,
} from '../../src/assessments/wayForward';

const criterion = (id, more = {}) => ({
  id,
  title: id,
  description: id,
  marks: 2,
  keyPoints: ['One', 'Two'],
  nextStep: id,
  ...more,
});
const rubric = [
  ...['bread', 'plate', 'sheet'].map((id) => criterion(id)),
  criterion('help', {
    keyPoints: ['Use her pen.', { essential: 'Call 999.' }],
    mistakes: [{ unsafe: 'Wait.', follows: 'She could die.' }],
  }),
];
const ANSWER = 'I would use her pen and not bother 999.';
const allPoints = rubric.flatMap(pointsOf).map(({ id }) => id);

function marking(help = {}) {
  const criteria = rubric.map(({ id }) => ({
    id,
    marks: 2,
    quotes: ['use her pen'],
    ...(id === 'help' && help),
  }));
  return checkJudgement({ criteria, confidence: 0.9 }, rubric, ANSWER);
}
const verdict = (first, second = null) =>
  verdictFrom({
    first,
    second,
    passMark: 70,
    marker: { id: 'model', notice: null },
    ignoredInstructions: false,
  });
const found = (quote) => ({ mistakes: [{ quote, id: 'help-m1', unsafe: false, follows: 'Nothing much.' }] });

const attempt = (fields) =>
  attemptSchema.parse({
    ...newSubmission(
      { id: 'p', userId: 'sam' },
      { id: 'table', type: 'scenario' },
      { ...NO_WORK, id: 'a', number: 1, briefVersion: 1, submittedAt: 1, localDate: '2027-01-11' },
    ),
    guide: { rubric, goodAnswer: [], guesses: {} },
    ...fields,
  });
const unmarked = verdictOf({ status: 'needsReview', reviewReason: 'noMarker' });

it('fails an unsafe choice at 75%, quotes it, and gives the rubric’s own consequence', () => {
  const result = verdict(marking(found('NOT bother 999')));
  expect(result).toMatchObject({ status: 'failed', score: 75 });
  expect(result.mark.criteria[3].mistakes).toEqual([
    { text: 'not bother 999', unsafe: true, follows: 'She could die.' },
  ]);
});

it('fails a high score that lacks an essential point, but only after a second marking', () => {
  const first = marking({ marks: 1, made: ['help-p1'] });
  expect(verdict(first)).toMatchObject({ status: 'failed', score: 87 });
  expect(needsSecondMarking(first, 70)).toBe(true);
  expect(verdict(marking({ marks: 1, made: ['help-p2'] })).status).toBe('passed');
});

it('never blames a learner for words that they did not write', () => {
  const result = verdict(marking(found('leave her alone')));
  expect([result.reviewReason, barOn(result)]).toEqual(['inventedQuote', null]);
});

it('shows an unsafe choice that only the second marking found', () => {
  const result = verdict(marking(), marking(found('not bother 999')));
  expect([result.status, barOn(result)]).toEqual(['needsReview', 'unsafe']);
});

it('passes a self-marking only with enough points, the essential one and nothing unsafe', () => {
  fc.assert(
    fc.property(fc.subarray(allPoints, { minLength: 4 }), fc.subarray(['help-m1']), (madeIds, mistakeIds) => {
      const own = attempt({
        ...unmarked,
        selfMark: { madeIds: [...madeIds, ...madeIds, 'invented'], mistakeIds },
      });
      const passes = madeIds.length >= 6 && madeIds.includes('help-p2') && mistakeIds.length === 0;
      expect(afterSelfMark(own, false, 70).status).toBe(passes ? 'passed' : 'failed');
      expect(afterSelfMark(own, true, 70)).toBe(own);
    }),
    { seed: 1 },
  );
});

it('leads from a doubtful mark to one fresh marking, and then to self-marking', () => {
  const doubtful = { ...verdict(marking()), status: 'needsReview', reviewReason: 'lowConfidence' };
  const queried = attempt({ ...doubtful, dispute: { note: '' } });
  const ways = [attempt(doubtful), queried, afterSecondLook(queried, doubtful, 70)].map((one) =>
    wayForward(one, false),
  );
  expect(ways).toEqual(['askAgain', 'markingAgain', 'selfMark']);
  expect(wayForward(queried, true)).toBe('manager');

  const failed = verdict(marking({ marks: 0 }));
  expect(isOpenToSelfMarking(attempt(failed), false)).toBe(false);
  const failedTwice = afterSecondLook(attempt({ ...failed, dispute: { note: '' } }), failed, 70);
  expect([isOpenToDispute(failedTwice), isOpenToSelfMarking(failedTwice, false)]).toEqual([false, true]);
});

it.each([verdict(marking({ marks: 0 })), unmarked, null])(
  'keeps a queried pass, whatever the fresh marking',
  (fresh) => {
    const queried = attempt({ ...verdict(marking()), dispute: { note: '' } });
    expect(afterSecondLook(queried, fresh, 70)).toMatchObject({
      status: 'passed',
      score: 100,
      reviewReason: null,
    });
  },
);

it('notices the good answer handed back, even with padding, and not a paraphrase', () => {
  const goodAnswer = 'I would help her to use her pen. I would call 999 at once and keep her lying down.';
  expect(copiesGoodAnswer({ goodAnswer }, [goodAnswer.toUpperCase(), 'And more. '.repeat(50)])).toBe(true);
  expect(copiesGoodAnswer({ goodAnswer }, ['I would help her to use her pen, then ring 999.'])).toBe(false);
  expect(copiesGoodAnswer({}, [goodAnswer])).toBe(false);
});
