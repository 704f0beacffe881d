import { courseIdentity } from '@stepwell/domain/courses/identity';
import { courseAboutSchema, type CourseAbout } from '@stepwell/domain/courses/listing';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { unpacked } from '../core/packed';
import { outlineRef } from './store';

const publishedRef = (db: Firestore, courseId: string, name: string) =>
  outlineRef(db, courseIdentity(courseId)).collection('published').doc(name);

export const aboutRef = (db: Firestore, courseId: string) => publishedRef(db, courseId, 'about');
export const notesRef = (db: Firestore, courseId: string) => publishedRef(db, courseId, 'notes');
export const manifestRef = (db: Firestore, courseId: string) => publishedRef(db, courseId, 'manifest');

/** What was last published of a built-in course, so that the next publishing writes only what differs. */
const manifestSchema = z.object({
  /** Of the whole course. */
  stamp: z.string(),
  /** By each part's document id. */
  partStamps: z.record(z.string(), z.string()),
  versionIds: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function findManifest(db: Firestore, courseId: string): Promise<Manifest | null> {
  const stored = await manifestRef(db, courseId).get();
  return stored.exists ? manifestSchema.parse(unpacked(stored)) : null;
}

export async function readAbout(db: Firestore, courseId: string): Promise<CourseAbout> {
  return courseAboutSchema.parse(unpacked(await aboutRef(db, courseId).get()));
}
