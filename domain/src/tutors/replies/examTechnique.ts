import { bulleted, countOf, durationOf } from '../../core/wording';
import type { Exam } from '../../exams/exam';
import { paragraphs } from '../move';
import type { CourseNotes } from '../notes/courseNotes';

export function paceOf({ parts }: Exam): string {
  return paragraphs(
    'Share your time by the marks.',
    bulleted(
      parts.flatMap(({ title, minutes, marks }) =>
        marks ? `**${title}**: usually ${durationOf(minutes)} for ${countOf(marks, 'mark')}.` : [],
      ),
    ),
    'If a question is taking too long, leave it and come back. Keep a few minutes to check. A timed mock exam lets you practise this. If you need extra time, ask your centre early.',
  );
}

const GIVES_LENGTH = /\b\d{3} to \d{3} words\b/;

/** Undefined for an exam with no written task. */
export function wordCountOf({ parts }: Exam, notes?: CourseNotes): string | undefined {
  if (parts.every(({ tasks }) => tasks.length === 0)) return undefined;
  const taught = notes?.concepts
    .flatMap(({ lessons }) => lessons)
    .flatMap(({ title, paragraphs: all }) =>
      all
        .filter((text) => GIVES_LENGTH.test(text))
        .map((text) => `The lesson **${title}** says this.\n\n${text}`),
    );
  return paragraphs(
    'It depends on the task. If it gives a number of words, keep close to that. Cover every point that it asks for, and leave time to check.',
    taught?.at(-1),
  );
}
