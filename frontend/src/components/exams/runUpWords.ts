import type { LocalDate } from '@stepwell/domain/core/dates';
import { countOf } from '@stepwell/domain/core/wording';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { questionMarksOf } from '@stepwell/domain/exams/exam';
import { leftOutOf } from '@stepwell/domain/exams/runUp';
import type { DatedSession } from '@stepwell/domain/pathways/timetable';

/** What a plan does with the days between the end of the course and the exam. Empty if it has none. */
export function describeRunUp(timetable: DatedSession[]): string {
  const has = (wanted: DatedSession['kind']) => timetable.filter(({ kind }) => kind === wanted);
  const days = new Set([...has('practice'), ...has('mock')].map(({ date }) => date)).size;
  const work = [has('practice').length > 0 && 'mixed practice', has('mock').length > 0 && 'mock papers'];
  return days === 0 ? '' : ` Then you have ${countOf(days, 'day')} of ${work.filter(Boolean).join(' and ')}.`;
}

/** What a plan will not have taught by the exam, in `most` lines and one for the rest. Empty if it teaches everything. */
export function describeLeftOut(
  outline: CourseOutline,
  timetable: DatedSession[],
  examDate: LocalDate | null,
  most: number,
): string {
  const { labels = [], marks } = examDate ? leftOutOf(outline, timetable, examDate) : {};
  if (labels.length === 0) return '';
  const rest = labels.slice(most);
  const named = rest.length > 1 ? [...labels.slice(0, most), `${rest.length} more skills`] : labels;
  const lead =
    marks && outline.exam
      ? `The lessons worth most marks come first. These come after the exam, and carry about ${marks} of ${questionMarksOf(outline.exam)} marks:`
      : 'These come after the exam:';
  return [lead, ...named].join('\n• ');
}
