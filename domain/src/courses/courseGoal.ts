import type { GoalDetail, GoalLink, QualificationDetail } from '../catalogue/detail';
import type { GoalKey } from '../catalogue/goal';
import type { CourseAbout, CourseListing, Coverage } from './listing';
import { courseServing, type ServedGoal } from './serving';

const OWN = 'stepwell-';

/** Every built-in course is a goal by itself, in any catalogue, whether or not a qualification matches it. */
export const courseGoal = (slug: string) => ({ goalType: 'qualification' as const, goalRef: OWN + slug });

export const isCourseGoal = ({ goalType, goalRef }: GoalKey) =>
  goalType === 'qualification' && goalRef.startsWith(OWN);

function courseGoalLink({ slug, title, level, sector }: CourseListing) {
  return { ...courseGoal(slug), title, kind: 'Stepwell course', level, sector, courseReady: true };
}

/** Its skills are added by `withCourse`. */
export function courseGoalDetail(listing: CourseListing): QualificationDetail {
  const { courseReady: _courseReady, ...link } = courseGoalLink(listing);
  return {
    ...link,
    description: listing.description,
    officialTitle: listing.title,
    awardingBody: '',
    qualNumber: null,
    guidedHours: null,
    hoursAreTypical: false,
    availability: 'open',
    basis: 'course',
    builtInCourse: listing.slug,
    tier: null,
    ...{ basisSources: [], skills: [], versions: [], tiers: [], funding: [] },
    ...{ nearest: [], leadsTo: [], nextLevel: [] },
  };
}

/** The goal that stands for a course: a qualification in `offered` that it wholly covers, or else the course itself. */
export function leadGoal(listing: CourseListing, offered: readonly GoalLink[]): GoalLink {
  const covered = offered.find((goal) => courseServing([listing], goal)?.coverage.covers === 'all');
  return { ...(covered ?? courseGoalLink(listing)), courseSlug: listing.slug };
}

/** What may be said of a goal's lessons today. Until courses are listed, what the import stored stands. */
export function courseClaim(
  listings: readonly CourseListing[],
  goal: ServedGoal,
): Partial<Pick<GoalLink, 'courseReady' | 'coversPart' | 'courseSlug'>> {
  if (listings.length === 0) return {};
  const served = courseServing(listings, goal);
  if (!served) return { courseReady: false };
  return {
    courseReady: true,
    courseSlug: served.listing.slug,
    ...(served.coverage.covers === 'part' && { coversPart: true }),
  };
}

/** An import by 1.0.0 put a course's concepts first, and kept only a job's own skills, as optional ones. */
function ownSkills({ basis, basisSources, skills }: GoalDetail) {
  if (basis !== 'course') return { basis, basisSources, skills };
  const own = skills.filter(({ essential }) => !essential).map((skill) => ({ ...skill, essential: true }));
  return {
    basis: own.length > 0 ? 'occupation' : 'none',
    basisSources: basisSources.slice(1),
    skills: own,
  } as const;
}

/** A course's concepts are the skills of a goal only when it covers all of that goal. */
export function withCourse(
  goal: GoalDetail,
  { listing: { slug, title, description }, coverage }: { listing: CourseListing; coverage: Coverage },
  about: CourseAbout,
): GoalDetail {
  const { covers, lacks, needs } = coverage;
  const course = { ...about, title, covers, needs, ...(lacks && { lacks }) };
  const served = { ...goal, builtInCourse: slug, course };
  return covers === 'part'
    ? { ...served, ...ownSkills(goal) }
    : { ...served, description, basis: 'course', basisSources: [title], skills: about.skills, nearest: [] };
}
