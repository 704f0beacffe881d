import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import { LEVEL_IN_PLAIN_WORDS, levelName, type Level } from '@stepwell/domain/catalogue/levels';
import type { CatalogueOverview } from '@stepwell/domain/catalogue/overview';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { Gap } from '@stepwell/domain/goals/gap';
import type { SearchResult } from '@stepwell/domain/search/contract';

type Part = string | false | null | undefined;

export const COURSE_READY = 'Course ready';
export const FUNDING_MAY_APPLY = 'Funding may apply';

export const AVAILABILITY_NAMES: Record<SearchResult['availability'], string | null> = {
  open: null,
  withdrawn: 'Withdrawn',
  notYet: 'Not open yet',
  endPoint: 'End-point assessment',
};

/** Short facts for a screen reader or a voice, leaving out those that are missing. */
export const spokenLine = (...parts: Part[]) =>
  parts.flatMap((part) => (part ? part.replace(/\.$/, '') : [])).join('. ');

export const describeLevel = (level: Level, joiner = ' · ') =>
  levelName(level) + joiner + LEVEL_IN_PLAIN_WORDS[level];

export const kindOf = (goal: GoalDetail) => (goal.goalType === 'job' ? 'Job' : goal.kind);

export function describeGap({ held, needed }: Gap): string {
  if (held === 0) return `${countOf(needed, 'skill')} to learn`;
  return `You already have ${held} of ${countOf(needed, 'skill')}`;
}

export function describeSize({ qualifications, jobs, skills }: CatalogueOverview['counts']): string {
  return listOf([
    countOf(qualifications, 'qualification'),
    countOf(jobs, 'job title'),
    countOf(skills, 'skill'),
  ]);
}

/** Short enough for a tile: "45 min", "2h", "2h 20m". */
export function briefDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)}h${rest > 0 ? ` ${rest}m` : ''}`;
}
