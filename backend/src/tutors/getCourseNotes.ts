import { conceptsOf, lessonsIn, type CourseOutline } from '@stepwell/domain/courses/outline';
import { courseNotesSchema, getCourseNotes, notesStamp } from '@stepwell/domain/tutors/notes/courseNotes';
import { notesOnParts } from '@stepwell/domain/tutors/notes/takeNotes';
import type { Firestore } from 'firebase-admin/firestore';
import { endpoint } from '../core/endpoint';
import { packed, unpacked } from '../core/packed';
import { notesRef } from '../courses/published';
import { readOutline, readParts } from '../courses/store';
import type { TutorPorts } from './tutor';

/** From the lessons that are written so far. It never asks a model to write one. */
async function takeNotes(db: Firestore, outline: CourseOutline) {
  const parts = await readParts(db, outline.id, [
    ...lessonsIn(outline).map(({ id }) => ({ kind: 'lesson' as const, id })),
    ...conceptsOf(outline).map(({ id }) => ({ kind: 'bank' as const, id })),
  ]);
  return notesOnParts(parts.filter((part) => part !== null));
}

/** The parts are read once for each edition of a course, and the notes then serve every learner. */
export const makeGetCourseNotes = ({ db, now }: Pick<TutorPorts, 'db' | 'now'>) =>
  endpoint(getCourseNotes, async (_, { courseId }) => {
    const [outline, stored] = await Promise.all([readOutline(db, courseId), notesRef(db, courseId).get()]);
    const stamp = notesStamp(outline, now());
    if (stored.get('stamp') === stamp) return courseNotesSchema.parse(unpacked(stored));
    const notes = await takeNotes(db, outline);
    await stored.ref.set({ ...(await packed(notes)), stamp });
    return notes;
  });
