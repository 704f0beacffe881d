import { conceptsOf, type ConceptOutline, type CourseOutline } from '@stepwell/domain/courses/outline';
import type { Difficulty, Question } from '@stepwell/domain/questions/question';
import type { QuestionSlot } from './author';
import { fingerprint } from '../core/fingerprint';

const SMALLEST_BANK = 9;
const EACH_DIFFICULTY: Difficulty[] = [1, 2, 3];
const SEALED_DIFFICULTIES: Difficulty[] = [1, 2, 2, 3];
const PLACEMENT_DIFFICULTIES: Difficulty[] = [2, 2, 3];
const MOST_PLACEMENT_CONCEPTS = 12;

function slotsFor(conceptId: string, difficulties: Difficulty[], lesson: QuestionSlot['lesson'] = null) {
  return difficulties.map((difficulty): QuestionSlot => ({ conceptId, difficulty, lesson }));
}

/** Every lesson gets a question at each difficulty, and more where that would leave the bank small. */
export function bankSlots({ id, lessons }: ConceptOutline): QuestionSlot[] {
  const sets = Math.ceil(SMALLEST_BANK / (EACH_DIFFICULTY.length * lessons.length));
  const difficulties = Array.from({ length: sets }, () => EACH_DIFFICULTY).flat();
  return lessons.flatMap((lesson) => slotsFor(id, difficulties, lesson));
}

export function sealedSlots({ id }: ConceptOutline): QuestionSlot[] {
  return slotsFor(id, SEALED_DIFFICULTIES);
}

/** A long course is sampled evenly from start to end. */
export function placementSlots(outline: CourseOutline): QuestionSlot[] {
  const concepts = conceptsOf(outline);
  const stretchOf = (place: number) => Math.floor((place * MOST_PLACEMENT_CONCEPTS) / concepts.length);
  return concepts
    .filter((_, place) => stretchOf(place) !== stretchOf(place - 1))
    .flatMap(({ id }) => slotsFor(id, PLACEMENT_DIFFICULTIES));
}

/** Late logs are marked by question id, so an id follows from the content and never means two questions. */
export function questionIdFor({ lesson, conceptId }: QuestionSlot, content: unknown): string {
  return `${lesson?.id ?? conceptId}-q${fingerprint(content, 12)}`;
}

export function testsLesson(question: Pick<Question, 'id'>, lessonId: string): boolean {
  return question.id.startsWith(`${lessonId}-q`);
}

/** The slot that a question filled. */
export function slotOf(question: Question, outline: CourseOutline): QuestionSlot {
  const lessons = conceptsOf(outline).flatMap((concept) => concept.lessons);
  const lesson = lessons.find(({ id }) => testsLesson(question, id)) ?? null;
  return { conceptId: question.conceptId, difficulty: question.difficulty, lesson };
}
