import type { GoalDetail, GoalLink, SkillDetail } from '@stepwell/domain/catalogue/detail';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { CatalogueOverview } from '@stepwell/domain/catalogue/overview';
import {
  courseClaim,
  courseGoal,
  courseGoalDetail,
  leadGoal,
  withCourse,
} from '@stepwell/domain/courses/courseGoal';
import { courseServing } from '@stepwell/domain/courses/serving';
import type { Firestore } from 'firebase-admin/firestore';
import { readAbout } from '../courses/published';
import type { Edition } from './edition';

// Goals are joined to built-in courses as they are read, so that publishing a course needs no new import.

export function withClaims<Link extends GoalLink>({ listings }: Edition, links: Link[]): Link[] {
  return links.map((link) => ({ ...link, ...courseClaim(listings, link) }));
}

/** Null unless the goal is a built-in course itself. */
export async function findCourseGoal(db: Firestore, { listings }: Edition, { goalType, goalRef }: GoalKey) {
  const listing = listings.find(({ slug }) => courseGoal(slug).goalRef === goalRef);
  if (!listing || goalType === 'job') return null;
  const coverage = { covers: 'all', needs: listing.needs } as const;
  return withCourse(courseGoalDetail(listing), { listing, coverage }, await readAbout(db, listing.slug));
}

export async function joinedToCourse(
  db: Firestore,
  edition: Edition,
  stored: GoalDetail,
): Promise<GoalDetail> {
  const claimed = (links: GoalLink[]) => withClaims(edition, links);
  const nearest = claimed(stored.nearest);
  const goal: GoalDetail =
    stored.goalType === 'job'
      ? {
          ...stored,
          nearest,
          qualifications: claimed(stored.qualifications),
          relatedJobs: claimed(stored.relatedJobs ?? []),
        }
      : {
          ...stored,
          nearest,
          leadsTo: claimed(stored.leadsTo),
          nextLevel: claimed(stored.nextLevel),
          openInstead: claimed(stored.openInstead ?? []),
        };
  const served = courseServing(
    edition.listings,
    goal.goalType === 'job' ? { ...goal, kind: 'Job', title: goal.occupationTitle } : goal,
  );
  if (served) return withCourse(goal, served, await readAbout(db, served.listing.slug));
  const isNoLongerServed = edition.listings.some(({ slug }) => slug === goal.builtInCourse);
  return isNoLongerServed ? { ...goal, builtInCourse: null } : goal;
}

/** One goal for each course, and then the jobs that they serve. */
export function overviewOf(edition: Edition): CatalogueOverview {
  const { overview, listings } = edition;
  if (listings.length === 0) return overview;
  const jobs = withClaims(edition, overview.courseReady).filter(
    ({ goalType, courseReady }) => goalType === 'job' && courseReady,
  );
  return {
    ...overview,
    courseReady: [...listings.map((listing) => leadGoal(listing, overview.courseReady)), ...jobs],
  };
}

/** Null unless the skill is a concept of a built-in course, whose id begins with that course's name. */
export async function findConcept(db: Firestore, edition: Edition, id: string): Promise<SkillDetail | null> {
  for (const listing of edition.listings.filter(({ slug }) => id.startsWith(`${slug}-`))) {
    const concept = (await readAbout(db, listing.slug)).skills.find((skill) => skill.id === id);
    if (!concept) continue;
    const offered = edition.overview.courseReady;
    const jobs = offered.filter((goal) => goal.goalType === 'job' && courseServing([listing], goal));
    return {
      id,
      name: concept.name,
      description: concept.summary,
      category: concept.group,
      qualifications: [leadGoal(listing, offered)],
      qualificationCount: 1,
      jobs: withClaims(edition, jobs),
      jobCount: jobs.length,
      relatedSkills: [],
    };
  }
  return null;
}
