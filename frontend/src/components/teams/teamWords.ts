import type { LocalDate } from '@stepwell/domain/core/dates';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { sum } from '@stepwell/domain/core/numbers';
import { countOf, durationOf, factLine } from '@stepwell/domain/core/wording';
import { LESSON_MINUTES, lessonsIn, type CourseOutline } from '@stepwell/domain/courses/outline';
import type { Assignment } from '@stepwell/domain/teams/assignment';
import type { Person } from '@stepwell/domain/teams/person';
import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import { isRenewing, type StandingRow } from '@stepwell/domain/teams/rows';
import { MAX_REVIEW_COUNT, type Dashboard } from '@stepwell/domain/teams/views';

const NOTHING_YET = '–';

export const shortDate = (date: LocalDate | null) => (date ? dateInWords(date, 'short') : NOTHING_YET);
export const scoreInWords = (figure: number | null) => (figure === null ? NOTHING_YET : `${figure}%`);
export const reviewFigure = (count: number) =>
  count < MAX_REVIEW_COUNT ? `${count}` : `${MAX_REVIEW_COUNT - 1}+`;

export function renewalPeriod(months: number): string {
  return months % 12 === 0 ? countOf(months / 12, 'year') : countOf(months, 'month');
}

/** What goes under a name, to tell two people apart. */
export const describePerson = (person: Person) =>
  [person.email, nameChangeOf(person)].filter(Boolean).join('\n');

export function describeSize(outlines: CourseOutline[]): string {
  const lessons = outlines.flatMap((outline) => lessonsIn(outline)).length;
  return `${countOf(lessons, 'AI-written lesson')} · about ${durationOf(lessons * LESSON_MINUTES)}`;
}

export function describeUpToDate(totals: Dashboard['totals']): string {
  const everyone = countOf(sum(Object.values(totals)), 'person', 'people');
  return `${(totals.passed + totals.expiring).toLocaleString('en-GB')} of ${everyone} up to date`;
}

export function describeTerms({ dueDate, renewMonths, memberIds, withdrawnOn }: Assignment): string {
  return factLine(
    memberIds ? countOf(memberIds.length, 'chosen person', 'chosen people') : 'Everyone',
    `${renewMonths ? 'first due' : 'due'} ${shortDate(dueDate)}`,
    renewMonths !== null && `a pass lasts ${renewalPeriod(renewMonths)}`,
    withdrawnOn && `withdrawn ${shortDate(withdrawnOn)}`,
  );
}

/** The dates that matter most for someone now. */
export function describeDates({ status, completedOn, dueOn, late }: StandingRow): string {
  if (!completedOn) return `${status === 'overdue' ? 'Was due' : 'Due'} ${shortDate(dueOn)}`;
  if (status === 'passed') return factLine(`Completed ${shortDate(completedOn)}`, late && 'late');
  return `Last completed ${shortDate(completedOn)}\n${status === 'overdue' ? 'Expired' : 'Expires'} ${shortDate(dueOn)}`;
}

export function describeMarks(row: StandingRow): string {
  const { progress, score, attempts } = row;
  return factLine(
    `${isRenewing(row) ? 'Renewal ' : ''}${progress}% done`,
    score !== null && `score ${score}%`,
    attempts > 0 && countOf(attempts, 'attempt'),
  );
}
