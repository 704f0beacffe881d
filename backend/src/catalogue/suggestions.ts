import { guideLink } from '@stepwell/domain/careers/guideJob';
import type { PublishedCareers } from '@stepwell/domain/careers/published';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { routeContextOf, type SavedRoute } from '@stepwell/domain/routes/savedRoute';
import { listJobs, type JobList } from '@stepwell/domain/suggestions/jobList';
import { careerGoalReader } from '@stepwell/domain/suggestions/namedJobs';
import type { Firestore } from 'firebase-admin/firestore';
import { findCareers } from './careers';
import { withClaims } from './courseLinks';
import { readCurrentEdition } from './edition';

type Standpoint = Pick<SavedRoute, 'start' | 'marks'> & { today: LocalDate; pastJobs: string[] };

export async function readJobList(db: Firestore, learner: Standpoint): Promise<JobList> {
  const edition = await readCurrentEdition(db);
  const careers = await findCareers(db, edition);
  if (!careers)
    throw new Failure('unavailable', 'Job suggestions are not ready yet. You can still search for a job.');
  const { guides, framework, builds, skills } = careers;
  const courses = edition.listings.map(({ slug }) => slug);
  return {
    jobs: listJobs(guides, routeContextOf({ guides, framework, courses }, learner, learner)),
    skills: skills.map(({ id, name, transferable }) => ({ id, name, transferable })),
    nations: framework.nations,
    builds,
  };
}

const readers = new WeakMap<PublishedCareers, ReturnType<typeof careerGoalReader>>();

export async function readNamedJobs(db: Firestore, careerGoal: string) {
  const edition = await readCurrentEdition(db);
  const careers = await findCareers(db, edition);
  const read = (careers && readers.get(careers)) ?? careerGoalReader(careers?.guides ?? []);
  if (careers) readers.set(careers, read);
  const { guides, unknown } = read(careerGoal);
  return { jobs: withClaims(edition, guides.map(guideLink)), unknown };
}
