import { Failure } from '@stepwell/domain/core/failure';
import { courseOutlineSchema, type CourseOutline } from '@stepwell/domain/courses/outline';
import {
  coursePartSchema,
  type CoursePart,
  type PartKey,
  type PartKind,
  type PartOf,
} from '@stepwell/domain/courses/part';
import type { Question } from '@stepwell/domain/questions/question';
import type { Firestore } from 'firebase-admin/firestore';
import { parsed, readAll } from '../core/documents';

export interface WholeCourse {
  outline: CourseOutline;
  parts: { id: string; part: CoursePart }[];
}

export function outlineRef(db: Firestore, courseId: string) {
  return db.collection('courses').doc(courseId);
}

export function partRef(db: Firestore, courseId: string, { kind, id }: PartKey) {
  return outlineRef(db, courseId).collection('parts').doc(`${kind}_${id}`);
}

export async function readOutline(db: Firestore, courseId: string): Promise<CourseOutline> {
  const outline = parsed(courseOutlineSchema, await outlineRef(db, courseId).get());
  if (!outline) throw new Failure('notFound', 'That course is not in Stepwell.');
  return outline;
}

/** In the order of `keys`, with null for a part that is not written yet. */
export async function readParts<Kind extends PartKind>(
  db: Firestore,
  courseId: string,
  keys: PartKey<Kind>[],
): Promise<(PartOf<Kind> | null)[]> {
  const snapshots = await readAll(
    db,
    keys.map((key) => partRef(db, courseId, key)),
  );
  return snapshots.map((snapshot) => parsed(coursePartSchema, snapshot) as PartOf<Kind> | null);
}

/** The questions in those of these parts that are written. */
export async function readQuestions(
  db: Firestore,
  courseId: string,
  keys: PartKey<'bank' | 'sealed' | 'placement'>[],
): Promise<Question[]> {
  return (await readParts(db, courseId, keys)).flatMap((part) => part?.questions ?? []);
}

/** Reads only the open banks, and each of them once. */
export function readPracticeQuestions(db: Firestore, courseId: string, conceptIds: string[]) {
  const keys = [...new Set(conceptIds)].map((id) => ({ kind: 'bank' as const, id }));
  return readQuestions(db, courseId, keys);
}

/** The outline goes last, so nobody can start a course whose parts are not all there. */
export async function publishCourse(db: Firestore, { outline, parts }: WholeCourse): Promise<void> {
  const batch = db.batch();
  for (const { id, part } of parts) batch.set(partRef(db, outline.id, { kind: part.kind, id }), part);
  batch.set(outlineRef(db, outline.id), outline);
  await batch.commit();
}
