import { careersRef } from '@stepwell/backend/catalogue/careers';
import { currentEditionRef, findCurrentEdition } from '@stepwell/backend/catalogue/edition';
import { fingerprint } from '@stepwell/backend/core/fingerprint';
import { packed, unpacked } from '@stepwell/backend/core/packed';
import { publishedCareersSchema, type PublishedCareers } from '@stepwell/domain/careers/published';
import type { Firestore } from 'firebase-admin/firestore';
import type { StoredCourse } from '../content/buildCourse';
import type { Careers } from './careers';

/** Gives the stamp by which an edition names them. What is known of any other course stays as it was. */
export async function storeCareers(
  db: Firestore,
  { framework, guides, skills }: Careers,
  courses: StoredCourse[],
) {
  const stored = await careersRef(db).get();
  const before = stored.exists ? publishedCareersSchema.pick({ builds: true }).parse(unpacked(stored)) : null;
  const builds = {
    ...before?.builds,
    ...Object.fromEntries(courses.map((course) => [course.slug, course.builds])),
  };
  const careers: PublishedCareers = { framework, guides, skills: [...skills.values()], builds };
  await careersRef(db).set(await packed(careers));
  return fingerprint(careers, 16);
}

/** Publishes the guides into whichever catalogue is there. With none yet, its import will publish them. */
export async function publishCareers(
  db: Firestore,
  careers: Careers,
  courses: StoredCourse[],
): Promise<void> {
  if (!(await findCurrentEdition(db))) return;
  await currentEditionRef(db).update({ careersStamp: await storeCareers(db, careers, courses) });
}
