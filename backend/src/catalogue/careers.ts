import {
  guideAsJob,
  guideLink,
  guidesByName,
  nearestGuides,
  titleKey,
  withGuide,
} from '@stepwell/domain/careers/guideJob';
import { publishedCareersSchema, type PublishedCareers } from '@stepwell/domain/careers/published';
import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import { occupationIdOf } from '@stepwell/domain/catalogue/goalRef';
import type { Firestore } from 'firebase-admin/firestore';
import { unpacked } from '../core/packed';
import { editionStore } from './buckets';
import type { Edition } from './edition';
import { jobDetailOf } from './goalDetail';
import type { RecordOf } from './records';

// Jobs are joined to career guides as they are read, so that correcting a guide needs no new import.

export const careersRef = (db: Firestore) => db.doc('catalogue/careers');

let cached: { stamp: string; careers: PublishedCareers } | null = null;

/** One read, and then none until the guides change. Null where they have never been published. */
export async function findCareers(db: Firestore, { careersStamp: stamp }: Edition) {
  if (!stamp) return null;
  if (cached?.stamp !== stamp) {
    cached = { stamp, careers: publishedCareersSchema.parse(unpacked(await careersRef(db).get())) };
  }
  return cached.careers;
}

/** For a guide that was published after the import. */
function unlistedJob(id: string, careers: PublishedCareers | null): RecordOf<'job'> | null {
  const guide = careers?.guides.find((each) => each.id === id);
  if (!guide) return null;
  const unlinked = { builtInCourse: null, qualifications: [], nearest: [], listedSkills: [] };
  return { ...guideAsJob(guide, []), otherTitles: guide.names, ...unlinked };
}

export async function readJobDetail(db: Firestore, edition: Edition, goalRef: string): Promise<JobDetail> {
  const id = occupationIdOf(goalRef);
  const [[stored], careers] = await Promise.all([
    editionStore(db, edition.editionId).read('job', [id]),
    findCareers(db, edition),
  ]);
  const job = jobDetailOf(stored ?? unlistedJob(id, careers), goalRef);
  if (!careers) return job;
  const guide =
    careers.guides.find((each) => each.id === (stored?.guideId ?? id)) ??
    guidesByName(careers.guides).get(titleKey(job.title));
  const courses = edition.listings.map(({ slug }) => slug);
  return guide
    ? withGuide(job, guide, careers, courses)
    : { ...job, relatedJobs: nearestGuides(job, careers.guides) };
}

/** A shared skill in today's words, with the links that its import found, if it was there then. */
export function sharedSkillRecord(
  id: string,
  careers: PublishedCareers | null,
  stored?: RecordOf<'skill'> | null,
) {
  const skill = careers?.skills.find((each) => each.id === id);
  if (!careers || !skill) return stored;
  const jobs = careers.guides.filter(({ skills }) => skills.includes(id)).map(guideLink);
  const unlinked = { qualifications: [], qualificationCount: 0, relatedSkills: [], curriculumLessons: [] };
  const { name, description, group: category } = skill;
  return { id, jobs, jobCount: jobs.length, ...unlinked, ...stored, name, description, category };
}
