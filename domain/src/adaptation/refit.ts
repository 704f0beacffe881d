import { groupBy } from '../core/lists';
import { fitWeights, type TrainingAnswer } from './fit';
import type { Weights } from './predictor';
import type { PastAnswer } from './replay';

/** However much a learner answers, they count for no more than this many answers. */
const MOST_ANSWERS_WORTH = 200;
/** A figure is shared only when this many learners are behind it, so it tells nothing of any one of them. */
const FEWEST_LEARNERS = 5;

export interface CourseAnswer extends PastAnswer {
  courseId: string;
}

/** New weights for each course that has enough learners, by course id. Each history is one learner's, oldest first. */
export function refitCourses(histories: readonly CourseAnswer[][]): Map<string, Weights> {
  // Two courses can give one id to different questions.
  const inCourse = (courseId: string, questionId: string) => `${courseId}/${questionId}`;
  const fitted = fitWeights(
    histories.flatMap((history) =>
      capped(
        history.map((answer) => ({ ...answer, questionId: inCourse(answer.courseId, answer.questionId) })),
      ),
    ),
  );

  const courses = widelyAnswered(histories.flat(), 'courseId').map(
    ([courseId, answers]): [string, Weights] => {
      const offsets = (field: 'conceptId' | 'questionId', offsetOf: (id: string) => number | undefined) =>
        Object.fromEntries(widelyAnswered(answers, field).map(([id]) => [id, offsetOf(id) ?? 0]));
      const concepts = offsets('conceptId', (id) => fitted.concepts[id]);
      const questions = offsets('questionId', (id) => fitted.questions[inCourse(courseId, id)]);
      return [courseId, { ...fitted, concepts, questions }];
    },
  );
  return new Map(courses);
}

/** All of one learner's tries at a question count as one answer at most. */
function capped(history: CourseAnswer[]): TrainingAnswer[] {
  const tries = groupBy(history, ({ questionId }) => questionId);
  const share = Math.min(1, MOST_ANSWERS_WORTH / tries.size);
  return history.map((answer) => ({
    ...answer,
    weight: share / (tries.get(answer.questionId)?.length ?? 1),
  }));
}

type IdField = 'courseId' | 'conceptId' | 'questionId';

function widelyAnswered(answers: CourseAnswer[], field: IdField): [string, CourseAnswer[]][] {
  return [...groupBy(answers, (answer) => answer[field])].filter(
    ([, group]) => new Set(group.map(({ learnerId }) => learnerId)).size >= FEWEST_LEARNERS,
  );
}
