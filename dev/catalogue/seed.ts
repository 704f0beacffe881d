import { findCurrentEdition } from '@stepwell/backend/catalogue/edition';
import { fingerprint } from '@stepwell/backend/core/fingerprint';
import { buildSearchIndex } from '@stepwell/domain/search/buildIndex';
import type { Firestore } from 'firebase-admin/firestore';
import { publishCareers } from '../../scripts/careers/publishCareers';
import { publishCatalogue } from '../../scripts/catalogue/publish';
import { loadBuiltInCourses, type BuiltInCourse } from '../../scripts/content/loadCourse';
import { publishContent } from '../../scripts/content/publishContent';
import { buildStarter, STARTER_CREDIT } from './starter';

/** Publishes the starter catalogue and the named courses, or all, in place of whatever catalogue is there. */
export async function seedCatalogue(db: Firestore, slugs?: string[]): Promise<void> {
  await publishCatalogue({ db, now: Date.now }, buildStarter(loadBuiltInCourses(slugs)));
}

/** All that needs no database, so it can be done while the emulators start. */
export function prepareStarter(courses: BuiltInCourse[]) {
  const catalogue = buildStarter(courses);
  const { records, entries, overview } = catalogue;
  const stored = [Object.values(records).map((kind) => [...kind]), buildSearchIndex(entries), overview];
  return { catalogue, stamp: fingerprint(stored, 20) };
}

/** Brings the courses and guides up to date, and the starter catalogue too. An imported catalogue is never replaced. */
export async function refreshCatalogue(
  db: Firestore,
  { catalogue, stamp }: ReturnType<typeof prepareStarter>,
) {
  const written = await publishContent(db, catalogue.courses);
  const marker = db.doc('catalogue/starter');
  const [edition, last] = await Promise.all([findCurrentEdition(db), marker.get()]);
  const isStarter = edition?.overview.sources.some(({ name }) => name === STARTER_CREDIT.name);
  if (!edition || (isStarter && last.get('stamp') !== stamp)) {
    await publishCatalogue({ db, now: Date.now }, catalogue);
    await marker.set({ stamp });
  } else {
    await publishCareers(db, catalogue.careers, catalogue.courses);
  }
  return written;
}
