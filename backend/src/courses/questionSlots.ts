import { sealedNeededOnEach } from '@stepwell/domain/assessments/sealedPaper';
import { testsLesson } from '@stepwell/domain/courses/lesson';
import { conceptsOf, type ConceptOutline, type CourseOutline } from '@stepwell/domain/courses/outline';
import type { PartKey } from '@stepwell/domain/courses/part';
import type { Difficulty } from '@stepwell/domain/questions/question';
import type { Askable } from '@stepwell/domain/templates/template';
import type { QuestionSlot } from './author';
import { fingerprint } from '../core/fingerprint';

const SMALLEST_BANK = 9;
const EACH_DIFFICULTY: Difficulty[] = [1, 2, 3];
const PLACEMENT_DIFFICULTIES: Difficulty[] = [2, 2, 3];
const MOST_PLACEMENT_CONCEPTS = 12;
const LEAST_SHARE_FILLED = 0.75;

const setsOfEachDifficulty = (sets: number) => Array.from({ length: sets }, () => EACH_DIFFICULTY).flat();

function slotsFor(conceptId: string, difficulties: Difficulty[], lesson: QuestionSlot['lesson'] = null) {
  return difficulties.map((difficulty): QuestionSlot => ({ conceptId, difficulty, lesson }));
}

/** Every lesson gets a question at each difficulty, and more where that would leave the bank small. */
function bankSlots({ id, lessons }: ConceptOutline): QuestionSlot[] {
  const sets = Math.ceil(SMALLEST_BANK / (EACH_DIFFICULTY.length * lessons.length));
  return lessons.flatMap((lesson) => slotsFor(id, setsOfEachDifficulty(sets), lesson));
}

/** Enough for its module's quiz to change from one paper to the next. */
export function fewestSealed({ modules }: CourseOutline, conceptId: string): number {
  const module = modules.find(({ concepts }) => concepts.some(({ id }) => id === conceptId));
  return sealedNeededOnEach(module?.concepts.length ?? 1);
}

/** With some to spare, so that any set which `isEnough` holds the fewest. */
function sealedSlots({ id }: ConceptOutline, outline: CourseOutline): QuestionSlot[] {
  const sets = Math.ceil(fewestSealed(outline, id) / LEAST_SHARE_FILLED / EACH_DIFFICULTY.length);
  return slotsFor(id, setsOfEachDifficulty(sets));
}

/** A long course is sampled evenly from start to end. */
function placementSlots(outline: CourseOutline): QuestionSlot[] {
  const concepts = conceptsOf(outline);
  const stretchOf = (place: number) => Math.floor((place * MOST_PLACEMENT_CONCEPTS) / concepts.length);
  return concepts
    .filter((_, place) => stretchOf(place) !== stretchOf(place - 1))
    .flatMap(({ id }) => slotsFor(id, PLACEMENT_DIFFICULTIES));
}

/** Empty for anything but one of the course's sets of questions. */
export function slotsOf(outline: CourseOutline, { kind, id }: PartKey): QuestionSlot[] {
  if (kind === 'placement') return id === outline.id ? placementSlots(outline) : [];
  const concepts = conceptsOf(outline).filter((concept) => concept.id === id);
  if (kind === 'bank') return concepts.flatMap(bankSlots);
  return kind === 'sealed' ? concepts.flatMap((concept) => sealedSlots(concept, outline)) : [];
}

/** Late logs are marked by question id, so an id follows from the content and never means two questions. */
export function questionIdFor({ lesson, conceptId }: QuestionSlot, content: unknown): string {
  return `${lesson?.id ?? conceptId}-q${fingerprint(content, 12)}`;
}

/** Slots that ask for the same thing share a name. */
export const slotName = ({ lesson, conceptId, difficulty }: QuestionSlot) =>
  `${lesson?.id ?? conceptId}_${difficulty}`;

export function emptySlots(slots: QuestionSlot[], questions: Askable[]): QuestionSlot[] {
  return questions.reduce((empty, question) => {
    const filled = empty.find(
      ({ conceptId, difficulty, lesson }) =>
        conceptId === question.conceptId &&
        difficulty === question.difficulty &&
        (!lesson || testsLesson(question, lesson.id)),
    );
    return empty.filter((slot) => slot !== filled);
  }, slots);
}

export function isEnough(questions: Askable[], slots: QuestionSlot[]): boolean {
  const hasEachDifficulty = slots.every((slot) =>
    questions.some(({ difficulty }) => difficulty === slot.difficulty),
  );
  return hasEachDifficulty && questions.length >= LEAST_SHARE_FILLED * slots.length;
}
