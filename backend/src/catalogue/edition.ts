import { catalogueOverviewSchema } from '@stepwell/domain/catalogue/overview';
import { studyRulesSchema } from '@stepwell/domain/catalogue/studyTerms';
import { Failure } from '@stepwell/domain/core/failure';
import { formatVersion, idSchema } from '@stepwell/domain/core/fields';
import { courseListingSchema } from '@stepwell/domain/courses/listing';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parsed } from '../core/documents';

export const editionSchema = z.object({
  v: formatVersion(1),
  editionId: idSchema,
  overview: catalogueOverviewSchema,
  /** The current version's course id, by slug. */
  builtInCourses: z.record(z.string(), idSchema),
  listings: z.array(courseListingSchema).default([]),
  studyRules: studyRulesSchema.optional(),
  /** Changes whenever the career guides do. */
  careersStamp: z.string().optional(),
});
export type Edition = z.infer<typeof editionSchema>;

/** One write to this document switches every reader to a new edition. */
export function currentEditionRef(db: Firestore) {
  return db.doc('catalogue/current');
}

/** Everything that one import writes lives under its document here. */
export function editionsRef(db: Firestore) {
  return db.collection('catalogueEditions');
}

export async function findCurrentEdition(db: Firestore): Promise<Edition | null> {
  return parsed(editionSchema, await currentEditionRef(db).get());
}

export async function readCurrentEdition(db: Firestore): Promise<Edition> {
  const edition = await findCurrentEdition(db);
  if (!edition) throw new Failure('unavailable', 'The catalogue is not loaded yet. Please try again later.');
  return edition;
}
