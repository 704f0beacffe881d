import type { Goal } from '../catalogue/goal';
import { parseQualificationRef } from '../catalogue/goalRef';
import type { CourseListing, Serving } from './listing';

/** `title` is a qualification's short title, or a job's main title. */
export type ServedGoal = Pick<Goal, 'goalType' | 'goalRef' | 'title' | 'level'> & { kind: string };

/** Only an apprentice can take one, so no course serves it. */
const END_POINT = /^end-point/i;

export const titlePattern = (source: string) => new RegExp(`^(?:${source})$`, 'i');

function serves(serving: Serving, { goalType, goalRef, title, kind, level }: ServedGoal): boolean {
  if (goalType === 'job') return serving.jobs.some((job) => job.toLowerCase() === title.toLowerCase());
  return (
    serving.level === level &&
    (serving.kinds.length > 0 ? serving.kinds.includes(kind) : !END_POINT.test(kind)) &&
    (!serving.tier || serving.tier === (parseQualificationRef(goalRef).tier ?? 'foundation')) &&
    serving.qualifications.some((source) => titlePattern(source).test(title))
  );
}

/** The built-in course for a goal. In one course the first rule that fits decides, and between courses the fuller. */
export function courseServing(
  listings: readonly CourseListing[],
  goal: ServedGoal,
): { listing: CourseListing; coverage: Serving } | null {
  const found = listings.flatMap((listing) => {
    const coverage = listing.serves.find((serving) => serves(serving, goal));
    return coverage ? { listing, coverage } : [];
  });
  return found.find(({ coverage }) => coverage.covers === 'all') ?? found[0] ?? null;
}
