import type { LocalDate } from '../core/dates';
import { conceptsOf, type CourseOutline } from '../courses/outline';
import { stageSchema, statusOf, type Standing, type Status } from './standing';

const HARDEST_SHOWN = 5;

/**
 * Running sums by name. An assignment counts people by stage and due date, not by status, so the
 * same few sums give the right totals on any day.
 */
export type Tally = Record<string, number>;

export function tallyOf(standing: Standing | null): Tally {
  if (!standing) return {};
  const tally: Tally = { [`${standing.stage}:${standing.dueOn ?? ''}`]: 1 };
  for (const [conceptId, score] of Object.entries(standing.firstScores)) {
    tally[`people:${conceptId}`] = 1;
    tally[`marks:${conceptId}`] = score;
  }
  return tally;
}

/** The first tallies less the second. Sums that come to nothing are left out. */
export function netTally(added: Tally[], removed: Tally[] = []): Tally {
  const net: Tally = {};
  for (const [name, count] of added.flatMap(Object.entries<number>)) net[name] = (net[name] ?? 0) + count;
  for (const [name, count] of removed.flatMap(Object.entries<number>)) net[name] = (net[name] ?? 0) - count;
  return Object.fromEntries(Object.entries(net).filter(([, count]) => count !== 0));
}

export function totalsOf(tally: Tally, today: LocalDate): Record<Status, number> {
  const totals = { passed: 0, expiring: 0, inProgress: 0, notStarted: 0, overdue: 0 };
  for (const [name, count] of Object.entries(tally)) {
    const [kind, dueOn] = name.split(':');
    const stage = stageSchema.safeParse(kind).data;
    if (stage) totals[statusOf({ stage, dueOn: dueOn || null }, today)] += count;
  }
  return totals;
}

/** The concepts with the lowest mean mark at the first try. One that nobody got wrong is not hard. */
export function hardestConcepts(tally: Tally, outline: Pick<CourseOutline, 'modules'>) {
  return conceptsOf(outline)
    .flatMap(({ id, label }) => {
      const people = tally[`people:${id}`];
      return people ? { id, label, people, score: Math.floor((tally[`marks:${id}`] ?? 0) / people) } : [];
    })
    .filter(({ score }) => score < 100)
    .sort((a, b) => a.score - b.score || b.people - a.people)
    .slice(0, HARDEST_SHOWN);
}
