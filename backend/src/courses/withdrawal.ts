import { Failure } from '@stepwell/domain/core/failure';
import { testsLesson } from '@stepwell/domain/courses/lesson';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { coursePartSchema, type PartKey } from '@stepwell/domain/courses/part';
import { sourcesIn, type Questions } from '@stepwell/domain/courses/pools';
import { questionSchema, type Question } from '@stepwell/domain/questions/question';
import { questionNamed } from '@stepwell/domain/templates/draw';
import { sourceIdOf } from '@stepwell/domain/templates/drawnId';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parsed } from '../core/documents';
import { samplesOf } from './modelAuthor/templateDraft';
import { partRef, readOutline, readPracticeQuestions } from './store';

/** A whole part, or one question in it. */
export interface CourseItem {
  courseId: string;
  part: PartKey;
  questionId: string | null;
}

const awaitingSchema = z.object({ withdrawn: z.array(questionSchema).default([]) });

/** The questions that have been taken out of a stored part and not replaced yet. */
export function withdrawnFrom(snapshot: DocumentSnapshot | undefined): Question[] {
  return parsed(awaitingSchema, snapshot)?.withdrawn ?? [];
}

/** Takes an item out of its course at once. It is written again when a learner next needs it. */
export async function withdraw(db: Firestore, item: CourseItem): Promise<void> {
  const { courseId, part } = item;
  const outline = await readOutline(db, courseId);
  if (outline.builtIn) {
    throw new Failure(
      'conflict',
      'That course is built in. Correct its file in content/ and run content:publish.',
    );
  }
  await takeOut(db, item);
  const concept = conceptsOf(outline).find(({ lessons }) => lessons.some(({ id }) => id === part.id));
  if (part.kind !== 'lesson' || !concept) return;

  // Questions that were written from a lesson may repeat its mistake.
  const bank = { kind: 'bank' as const, id: concept.id };
  const own = (await readPracticeQuestions(db, courseId, [concept.id])).filter((each) =>
    testsLesson(each, part.id),
  );
  for (const { id } of own.flatMap((each) => samplesOf(each).slice(0, 1)))
    await takeOut(db, { courseId, part: bank, questionId: id });
}

async function takeOut(db: Firestore, { courseId, part: key, questionId }: CourseItem): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(partRef(db, courseId, key));
    const part = parsed(coursePartSchema, snapshot);
    if (part && questionId === null) return transaction.delete(snapshot.ref);

    const held: Questions = part && 'questions' in part ? part : { questions: [] };
    const faulty = questionNamed(questionId ?? '', sourcesIn(held));
    if (!faulty) throw new Failure('notFound', 'The course has no such item. It may be withdrawn already.');
    return transaction.update(snapshot.ref, {
      questions: held.questions.filter((question) => question !== faulty),
      ...(held.templates && { templates: held.templates.filter(({ id }) => id !== sourceIdOf(faulty.id)) }),
      withdrawn: [...withdrawnFrom(snapshot), faulty],
    });
  });
}
