import { daysBetween, type LocalDate } from '../core/dates';
import type { ExamOutcome, Pathway } from './pathway';

const ASK_AGAIN_AFTER_DAYS = 14;
/** Long enough for summer results to come. */
const STOP_ASKING_AFTER_DAYS = 120;

type Exam = Pick<Pathway, 'examDate' | 'examReport'>;

/** What the learner said about the exam on the plan's date. A resit has a new date, so it starts afresh. */
export function examOutcomeOf({ examDate, examReport }: Exam): ExamOutcome | null {
  return examReport?.examDate === examDate ? examReport.outcome : null;
}

/** From the day after an exam, and then once a fortnight while the learner waits for the result. */
export function shouldAskAboutExam(exam: Exam, today: LocalDate): boolean {
  const daysSince = (date: LocalDate | null | undefined) => daysBetween(date ?? today, today);
  if (daysSince(exam.examDate) < 1 || daysSince(exam.examDate) > STOP_ASKING_AFTER_DAYS) return false;
  const outcome = examOutcomeOf(exam);
  return !outcome || (outcome === 'waiting' && daysSince(exam.examReport?.saidOn) >= ASK_AGAIN_AFTER_DAYS);
}
