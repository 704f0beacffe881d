import { EMPTY_LEARNER_MODEL, learnFrom, type LearnerModel } from '@stepwell/domain/adaptation/learnerModel';
import { STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import type { PracticeContext } from '@stepwell/domain/adaptation/practice';
import { DAY_ONE_WEIGHTS } from '@stepwell/domain/adaptation/predictor';
import type { MarkedAnswer, SessionEvent } from '@stepwell/domain/progress/event';
import { markedAnswer, eventOn } from '../../../scripts/bench/adaptation/events';

export { answerTo, markedAnswer, eventOn } from '../../../scripts/bench/adaptation/events';
export { bankOf, OUTLINE, QUESTIONS } from '../../../scripts/bench/adaptation/simulator/course';

/** One answer for each letter: R is right and W is wrong. */
export const answersLike = (marks: string, fields: Partial<MarkedAnswer> = {}) =>
  [...marks].map((mark, place) =>
    markedAnswer({ questionId: `q${place}`, conceptId: 'm0c0', right: mark === 'R', ...fields }),
  );

export function learnerAfter(
  days: number,
  sessionOn: (day: number) => Partial<SessionEvent>,
  start = EMPTY_LEARNER_MODEL,
): LearnerModel {
  return Array.from({ length: days }, (_, day) => eventOn(day, sessionOn(day))).reduce(
    (learner, event) => learnFrom(event, learner, {}).learner,
    start,
  );
}

export const contextWith = (fields: Partial<PracticeContext> = {}): PracticeContext => ({
  plan: STANDARD_PLAN,
  learner: EMPTY_LEARNER_MODEL,
  concepts: {},
  answers: [],
  weights: DAY_ONE_WEIGHTS,
  now: 0,
  ...fields,
});
