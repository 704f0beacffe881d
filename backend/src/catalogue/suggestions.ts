import { guideLink } from '@stepwell/domain/careers/guideJob';
import type { PublishedCareers } from '@stepwell/domain/careers/published';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { routeContextOf, type SavedRoute } from '@stepwell/domain/routes/savedRoute';
import { briefOf, distancesTo, type Distances, type JobBriefs } from '@stepwell/domain/suggestions/jobList';
import { careerGoalReader } from '@stepwell/domain/suggestions/namedJobs';
import type { Firestore } from 'firebase-admin/firestore';
import { findCareers } from './careers';
import { withClaims } from './courseLinks';
import { readCurrentEdition } from './edition';

type Standpoint = Pick<SavedRoute, 'start' | 'marks'> & { today: LocalDate; pastJobs: string[] };

const MOST_REMEMBERED = 100;
/** Most learners give one of a few sets of answers, so their routes are worked out once. */
const remembered = new Map<string, Distances[]>();

function distancesFrom(learner: Standpoint, careers: PublishedCareers, stamp: string, courses: string[]) {
  const key = JSON.stringify([stamp, courses, learner]);
  const context = routeContextOf({ ...careers, courses }, learner, learner);
  const distances = remembered.get(key) ?? careers.guides.map((guide) => distancesTo(guide, context));
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(key, distances);
  return distances;
}

const briefsOf = ({ guides, framework, builds, skills }: PublishedCareers, stamp: string): JobBriefs => ({
  stamp,
  jobs: guides.map(briefOf),
  skills: skills.map(({ id, name, transferable }) => ({ id, name, transferable })),
  nations: framework.nations,
  builds,
});

export async function readJobList(db: Firestore, learner: Standpoint, keptStamp: string | null) {
  const edition = await readCurrentEdition(db);
  const careers = await findCareers(db, edition);
  const stamp = edition.careersStamp;
  if (!careers || !stamp)
    throw new Failure('unavailable', 'Job suggestions are not ready yet. You can still search for a job.');
  const courses = edition.listings.map(({ slug }) => slug);
  return {
    briefs: stamp === keptStamp ? null : briefsOf(careers, stamp),
    distances: distancesFrom(learner, careers, stamp, courses),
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
