import { Failure } from '@stepwell/domain/core/failure';
import { chunked } from '@stepwell/domain/core/lists';
import { courseIdentity, sharedPartId } from '@stepwell/domain/courses/identity';
import { courseOutlineSchema, type CourseOutline } from '@stepwell/domain/courses/outline';
import {
  coursePartSchema,
  type CoursePart,
  type PartKey,
  type PartKind,
  type PartOf,
} from '@stepwell/domain/courses/part';
import { practiceIn, sourcesIn } from '@stepwell/domain/courses/pools';
import type { Askable } from '@stepwell/domain/templates/template';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { parsed, readAll } from '../core/documents';
import { packed, unpacked } from '../core/packed';

const PARTS_A_BATCH = 200;

export interface WholeCourse {
  outline: CourseOutline;
  parts: { id: string; part: CoursePart }[];
}

export function outlineRef(db: Firestore, courseId: string) {
  return db.collection('courses').doc(courseId);
}

function ownPartRef(db: Firestore, courseId: string, { kind, id }: PartKey) {
  return outlineRef(db, courseId).collection('parts').doc(`${kind}_${id}`);
}

/** All versions of a course share its parts, so one correction reaches them all. */
export function partRef(db: Firestore, courseId: string, key: PartKey) {
  return ownPartRef(db, courseIdentity(courseId), { ...key, id: sharedPartId(key) });
}

/** 1.0.0 kept parts under each version. Those serve until the course is published again. */
export async function readPartSnapshots(db: Firestore, courseId: string, keys: PartKey[]) {
  const shared = await readAll(
    db,
    keys.map((key) => partRef(db, courseId, key)),
  );
  if (courseIdentity(courseId) === courseId || shared.every(({ exists }) => exists)) return shared;
  const own = await readAll(
    db,
    keys.map((key) => ownPartRef(db, courseId, key)),
  );
  return own.map((snapshot, place) => (shared[place]?.exists ? shared[place] : snapshot));
}

/** A published part is packed. One that a model wrote is not, so that its questions can be withdrawn. */
export function partIn(snapshot: DocumentSnapshot): CoursePart | null {
  return snapshot.get('gzip')
    ? coursePartSchema.parse(unpacked(snapshot))
    : parsed(coursePartSchema, snapshot);
}

export function questionsStoredIn(snapshot: DocumentSnapshot): Askable[] {
  const part = partIn(snapshot);
  return part && 'questions' in part ? sourcesIn(part) : [];
}

/** A set of questions is stored from its first batch on, so that answers to that batch can be marked. */
export const isUsable = (snapshot: DocumentSnapshot) => snapshot.exists && !snapshot.get('unfinished');

export const needsWriting = (snapshot: DocumentSnapshot) =>
  !isUsable(snapshot) || snapshot.get('withdrawn')?.length > 0;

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
  return (await readPartSnapshots(db, courseId, keys)).map(partIn) as (PartOf<Kind> | null)[];
}

/** Reads only the open banks, and each of them once. */
export async function readPracticeQuestions(
  db: Firestore,
  courseId: string,
  conceptIds: string[],
): Promise<Askable[]> {
  const keys = [...new Set(conceptIds)].map((id) => ({ kind: 'bank' as const, id }));
  return (await readParts(db, courseId, keys)).flatMap((part) => (part ? practiceIn(part) : []));
}

/** The outline goes last, so nobody can start a course whose parts are not all there. */
export async function publishCourse(db: Firestore, { outline, parts }: WholeCourse): Promise<void> {
  for (const some of chunked(parts, PARTS_A_BATCH)) {
    const batch = db.batch();
    await Promise.all(
      some.map(async ({ id, part }) =>
        batch.set(partRef(db, outline.id, { kind: part.kind, id }), await packed(part)),
      ),
    );
    await batch.commit();
  }
  await outlineRef(db, outline.id).set(outline);
}
