import { conceptsOf, type CourseOutline } from '../courses/outline';
import type { LoggedAnswer } from './sessionLog';

/** A session shows an answer to someone who gave none only after its hints, which is still a try. */
export const isATry = ({ blank, hints }: { blank?: boolean; hints: number }) => !blank || hints > 0;

/** Every lesson asks a question, so each one claimed needs an answer of its own on its concept. */
export function unansweredLessons(
  outline: CourseOutline,
  lessonIds: readonly string[],
  answers: readonly LoggedAnswer[],
) {
  const tries = answers.filter(({ response, hints }) => isATry({ blank: response.length === 0, hints }));
  return conceptsOf(outline).flatMap(({ id: conceptId, lessons }) => {
    const own = tries.filter((answer) => answer.conceptId === conceptId);
    return lessons
      .filter(({ id }) => lessonIds.includes(id))
      .slice(new Set(own.map(({ questionId }) => questionId)).size)
      .map(({ id }) => ({ id, conceptId }));
  });
}
