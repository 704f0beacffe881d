import type { LocalDate } from '@stepwell/domain/core/dates';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';

export function describeStanding({ status, courseMap, finishDate }: LivePathway, today: LocalDate): string {
  if (status !== 'active') return { draft: 'Not started', paused: 'Paused', completed: 'Completed' }[status];
  return courseMap.lessonsLeft === 0
    ? 'Only assessments are left'
    : `Finishes ${dayInWords(finishDate, today)}`;
}

export function describeDeadline(
  { pathway: { assignment, examDate } }: LivePathway,
  today: LocalDate,
): string | null {
  if (assignment) return `From ${assignment.teamName} · due ${dayInWords(assignment.dueDate, today)}`;
  return examDate && `Exam on ${dayInWords(examDate, today)}`;
}
