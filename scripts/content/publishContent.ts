import { currentEditionRef, findCurrentEdition, type Edition } from '@stepwell/backend/catalogue/edition';
import { parsedById } from '@stepwell/backend/core/documents';
import { fingerprint } from '@stepwell/backend/core/fingerprint';
import { packed } from '@stepwell/backend/core/packed';
import { keepReplacedTemplates } from '@stepwell/backend/courses/answeredQuestions';
import { aboutRef, findManifest, manifestRef, type Manifest } from '@stepwell/backend/courses/published';
import { outlineRef, partRef, publishCourse } from '@stepwell/backend/courses/store';
import { sum } from '@stepwell/domain/core/numbers';
import { courseIdentity } from '@stepwell/domain/courses/identity';
import { courseOutlineSchema, type CourseOutline } from '@stepwell/domain/courses/outline';
import { corrected, idsOnlyIn } from '@stepwell/domain/courses/versions';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { readStudyRules } from '../careers/readStudyRules';
import { uniqueBy } from '../catalogue/collections';
import type { BuiltInCourse, StoredCourse } from './buildCourse';
import type { Fault } from './contentFolder';

const stampOf = (content: unknown) => fingerprint(content, 16);

/** A version's id is the course's name, a hyphen and hex digits. */
async function storedVersions(db: Firestore, slug: string): Promise<CourseOutline[]> {
  const courses = outlineRef(db, slug).parent.orderBy(FieldPath.documentId());
  const { docs } = await courses.startAt(`${slug}-0`).endBefore(`${slug}-g`).get();
  return Object.values(
    parsedById(
      courseOutlineSchema,
      docs.filter(({ id }) => courseIdentity(id) === slug),
    ),
  );
}

/** What a project's learners may have done that these courses no longer hold. */
export async function lostInProject(db: Firestore, courses: BuiltInCourse[]): Promise<Fault[]> {
  const lost = courses.map(async ({ slug, outline }) =>
    (await storedVersions(db, slug))
      .flatMap((version) => idsOnlyIn(version, outline))
      .map((id) => ({
        file: `${slug}/course.yaml`,
        field: 'modules',
        message: `${id} is published in this project. Keep its id, or learners lose their progress.`,
      })),
  );
  return (await Promise.all(lost)).flat();
}

const stampsOf = (parts: { name: string; stamp: string }[]) =>
  Object.fromEntries(parts.map(({ name, stamp }) => [name, stamp]));

function withStamps(db: Firestore, { slug, about, parts, ...course }: BuiltInCourse) {
  const stamped = parts.map((entry) => ({
    ...entry,
    name: partRef(db, slug, { kind: entry.part.kind, id: entry.id }).id,
    stamp: stampOf(entry.part),
  }));
  const outline = { ...course.outline, contentStamp: stampOf(stampsOf(stamped)) };
  return { stamped, outline, stamp: stampOf([outline, about]) };
}

/** The names of the courses that differ from what the project has. */
export async function unpublished(db: Firestore, courses: BuiltInCourse[]): Promise<string[]> {
  const manifests = await Promise.all(courses.map(({ slug }) => findManifest(db, slug)));
  return courses
    .filter((course, place) => manifests[place]?.stamp !== withStamps(db, course).stamp)
    .map(({ slug }) => slug);
}

/** Gives the number of parts written. No part is ever deleted, since an earlier version may use it. */
async function writeChanges(db: Firestore, course: BuiltInCourse): Promise<number> {
  const { slug, about } = course;
  const { stamped, outline, stamp } = withStamps(db, course);
  const before = await findManifest(db, slug);
  if (before?.stamp === stamp) return 0;

  const isStored = (entry: (typeof stamped)[number]) => before?.partStamps[entry.name] === entry.stamp;
  const changed = stamped.filter((entry) => !isStored(entry));
  const earlier = (await storedVersions(db, slug)).filter(({ id }) => id !== outline.id);
  const versionIds = [outline, ...earlier].map(({ id }) => id);
  const record = async (manifest: Omit<Manifest, 'versionIds'>) =>
    manifestRef(db, slug).set(await packed({ ...manifest, versionIds }));

  // If this stops part-way, the next run writes again whatever this one may have touched.
  if (before) {
    await record({ stamp: '', partStamps: stampsOf(stamped.filter(isStored)) });
    await keepReplacedTemplates(db, slug, changed);
  }
  await publishCourse(db, { outline, parts: changed });
  await Promise.all([
    aboutRef(db, slug).set(await packed(about)),
    ...earlier.map((version) => outlineRef(db, version.id).set(corrected(version, outline))),
  ]);
  await record({ stamp, partStamps: stampsOf(stamped) });
  return changed.length;
}

/** Stores the courses, without offering them as goals yet. It gives the number of parts written. */
export async function storeCourses(db: Firestore, courses: BuiltInCourse[]): Promise<number> {
  return sum(await Promise.all(courses.map((course) => writeChanges(db, course))));
}

type Offered = Pick<Edition, 'builtInCourses' | 'listings'>;

/** An edition's courses once these are stored. A course that is not among them stays as it was. */
export function offering(courses: StoredCourse[], before: Offered | null): Offered {
  const listings = [...courses.map(({ listing }) => listing), ...(before?.listings ?? [])];
  return {
    builtInCourses: {
      ...before?.builtInCourses,
      ...Object.fromEntries(courses.map(({ slug, outline }) => [slug, outline.id])),
    },
    listings: uniqueBy(listings, ({ slug }) => slug).sort((a, b) => a.slug.localeCompare(b.slug)),
  };
}

/** Publishes courses into whichever catalogue is there. With none yet, its import will offer them. */
export async function publishContent(db: Firestore, courses: BuiltInCourse[]): Promise<number> {
  const written = await storeCourses(db, courses);
  const edition = await findCurrentEdition(db);
  if (edition)
    await currentEditionRef(db).update({ ...offering(courses, edition), studyRules: readStudyRules() });
  return written;
}
