import { withoutAnswers } from '@stepwell/domain/assessments/brief';
import { Failure } from '@stepwell/domain/core/failure';
import { getCourseParts } from '@stepwell/domain/courses/callables';
import { MOST_LISTED_QUESTIONS, type Lesson } from '@stepwell/domain/courses/lesson';
import type { CoursePart } from '@stepwell/domain/courses/part';
import type { Askable } from '@stepwell/domain/templates/template';
import type { Firestore } from 'firebase-admin/firestore';
import { endpoint } from '../core/endpoint';
import type { CoursePorts } from './author';
import { ensureParts } from './ensureParts';
import { testsLesson } from './questionSlots';
import { readPracticeQuestions } from './store';

export const makeGetCourseParts = (ports: CoursePorts) =>
  endpoint(
    getCourseParts,
    async ({ uid }, { courseId, keys }) => {
      if (keys.some(({ kind }) => kind === 'sealed')) {
        throw new Failure('forbidden', 'Questions for assigned quizzes open only inside the quiz.');
      }
      const parts = await ensureParts(ports, uid, courseId, keys);
      const questions = await questionsToList(ports.db, courseId, parts);
      return { parts: parts.map((part) => forLearner(part, questions)) };
    },
    { model: true },
  );

function forLearner(part: CoursePart, questions: Askable[]): CoursePart {
  if (part.kind === 'lesson') return { ...part, lesson: withOwnQuestions(part.lesson, questions) };
  return part.kind === 'brief' ? { ...part, brief: withoutAnswers(part.brief) } : part;
}

const listsNoQuestions = (block: Lesson['blocks'][number]) =>
  block.type === 'question' && block.questionIds.length === 0;

function questionsToList(db: Firestore, courseId: string, parts: CoursePart[]): Promise<Askable[]> {
  const conceptIds = parts.flatMap((part) =>
    part.kind === 'lesson' && part.lesson.blocks.some(listsNoQuestions) ? [part.lesson.conceptId] : [],
  );
  return readPracticeQuestions(db, courseId, conceptIds);
}

/** A generated lesson is stored with no list, so that its bank can be written beside it and corrected later. */
function withOwnQuestions(lesson: Lesson, questions: Askable[]): Lesson {
  const own = questions.filter((question) => testsLesson(question, lesson.id));
  const questionIds = own.slice(0, MOST_LISTED_QUESTIONS).map(({ id }) => id);
  const blocks = lesson.blocks.map((block) => (listsNoQuestions(block) ? { ...block, questionIds } : block));
  return { ...lesson, blocks };
}
