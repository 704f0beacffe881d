import type { Firestore } from 'firebase-admin/firestore';
import { buildCatalogue } from '../../scripts/catalogue/build';
import { publishCatalogue } from '../../scripts/catalogue/publish';
import { loadBuiltInCourses } from '../../scripts/content/loadCourse';
import { readStarterSources } from './starter';

/** Publishes the starter catalogue and the built-in courses, in place of whatever catalogue is there. */
export async function seedCatalogue(db: Firestore): Promise<void> {
  await publishCatalogue({ db, now: Date.now }, buildCatalogue(readStarterSources(), loadBuiltInCourses()));
}
