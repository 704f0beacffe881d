import type { LocalDate } from '@stepwell/domain/core/dates';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import { examOutcomeOf } from '@stepwell/domain/pathways/exam';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { ExamOutcome } from '@stepwell/domain/pathways/pathway';
import { SELF_STUDY } from '../selfStudy/studyWords';

export const STATUS_NAMES = { draft: 'Not started', paused: 'Paused', completed: 'Completed' };

export function describeStanding(
  { status, courseMap, finishDate, selfStudy }: LivePathway,
  today: LocalDate,
): string {
  if (selfStudy) return status === 'active' ? SELF_STUDY : `Self-study · ${STATUS_NAMES[status]}`;
  if (status !== 'active') return STATUS_NAMES[status];
  return courseMap.lessonsLeft === 0
    ? 'Only assessments are left'
    : `Finishes ${dayInWords(finishDate, today)}`;
}

const EXAM_OUTCOMES: Record<ExamOutcome, string | null> = {
  passed: 'You said that you passed the exam',
  waiting: 'Waiting for your exam result',
  notPassed: null,
  notTaken: null,
};

export function describeDeadline({ pathway }: LivePathway, today: LocalDate): string | null {
  const { assignment, examDate } = pathway;
  if (assignment) return `From ${assignment.teamName} · due ${dayInWords(assignment.dueDate, today)}`;
  if (examDate === today) return 'Exam today';
  if (examDate && examDate > today) return `Exam on ${dayInWords(examDate, today)}`;
  const outcome = examOutcomeOf(pathway);
  return outcome && EXAM_OUTCOMES[outcome];
}
