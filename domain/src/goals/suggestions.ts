import type { GoalDetail, GoalLink } from '../catalogue/detail';
import type { GoalKey } from '../catalogue/goal';
import { occupationIdOf, parseQualificationRef } from '../catalogue/goalRef';
import type { Sector } from '../catalogue/sectors';
import type { SearchResult, SearchTab } from '../search/contract';

const RECENT_SEARCHES_KEPT = 5;

/** A goal in a list. One that came from search may have no sector. */
export type ListedGoal = Omit<GoalLink, 'sector'> & { sector: Sector | null };

export function goalOfResult(
  { id, title, kind, level, sector, courseReady, coversPart, courseSlug }: SearchResult,
  tab: SearchTab,
): ListedGoal {
  return {
    goalType: tab === 'jobs' ? 'job' : 'qualification',
    goalRef: id,
    title,
    kind,
    level,
    sector,
    courseReady,
    coversPart,
    courseSlug,
  };
}

/** A job is the same goal under any of its titles, and a qualification with no tier named is its foundation tier. */
function identityOf({ goalType, goalRef }: GoalKey): string {
  if (goalType === 'job') return `job/${occupationIdOf(goalRef)}`;
  const { id, tier } = parseQualificationRef(goalRef);
  return `${tier ?? 'foundation'}/${id}`;
}

export function isSameGoal(one: GoalKey, other: GoalKey): boolean {
  return identityOf(one) === identityOf(other);
}

/** Each goal once, leaving out those in `except`. */
export function distinctGoals<G extends GoalKey>(goals: readonly G[], except: readonly GoalKey[] = []): G[] {
  return goals.filter(
    (goal, place) => ![...except, ...goals.slice(0, place)].some((other) => isSameGoal(goal, other)),
  );
}

export function courseReadyFirst(goals: readonly ListedGoal[]): ListedGoal[] {
  return [...goals.filter((goal) => goal.courseReady), ...goals.filter((goal) => !goal.courseReady)];
}

/** The goals that the catalogue links to this one. */
export function relatedGoals(goal: GoalDetail): ListedGoal[] {
  return goal.goalType === 'job'
    ? goal.qualifications
    : [...goal.nextLevel, ...goal.nearest, ...goal.leadsTo];
}

/** The newest first. Searching for the same words again moves them to the front. */
export function withRecentSearch<S extends { query: string }>(recent: readonly S[], search: S): S[] {
  const others = recent.filter(({ query }) => query.toLowerCase() !== search.query.toLowerCase());
  return [search, ...others].slice(0, RECENT_SEARCHES_KEPT);
}
