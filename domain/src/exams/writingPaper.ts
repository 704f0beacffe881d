import { z } from 'zod';
import { MAX_TEXT_LENGTH, writtenMarkOf, type Attempt } from '../assessments/attempt';
import { basisOf } from '../assessments/basis';
import { withExtraTime } from '../assessments/quizDraft';
import { totalOf } from '../assessments/score';
import { MINUTE_MS } from '../core/dates';
import { countSchema, idSchema } from '../core/fields';
import type { MockChoices } from '../profile/mockChoices';
import type { ExamPart } from './exam';
import { mockDraftSchema, running } from './mockDraft';

const taskSchema = z.object({
  assessmentId: idSchema,
  /** Chosen at the start, so that handing the paper in twice stores each task once. */
  attemptId: idSchema,
  outOf: countSchema,
  text: z.string().max(MAX_TEXT_LENGTH),
});

/** A writing paper on the device. Each task is handed in, and marked, as an attempt of its own. */
export const writingPaperSchema = mockDraftSchema.pick({ id: true, place: true, timer: true }).extend({
  tasks: z.array(taskSchema),
  /** The learner asked for plan prompts, sentence starters and the spellchecker. */
  withHelp: z.boolean(),
  finished: z.boolean(),
});
export type WritingPaper = z.infer<typeof writingPaperSchema>;

export const isWritten = ({ text }: { text: string }) => text.trim() !== '';

/** For each task, the least tried assessment that was not on the last paper. */
export function nextTaskIds(part: ExamPart, triesAt: (id: string) => number, last: WritingPaper | null) {
  const wasLast = (id: string) => (last?.tasks.some(({ assessmentId }) => assessmentId === id) ? 1 : 0);
  return part.tasks.flatMap(({ assessmentIds }) =>
    [...assessmentIds].sort((a, b) => wasLast(a) - wasLast(b) || triesAt(a) - triesAt(b)).slice(0, 1),
  );
}

interface Start {
  id: string;
  part: ExamPart;
  briefs: { id: string; rubric: { marks: number }[] }[];
  now: number;
}

export function startWritingPaper(
  { id, part, briefs, now }: Start,
  { timed, extraPercent, withHelp }: Omit<MockChoices, 'inSections'> & Pick<WritingPaper, 'withHelp'>,
): WritingPaper {
  return {
    id,
    tasks: briefs.map((brief, place) => ({
      assessmentId: brief.id,
      attemptId: `${id}-${place + 1}`,
      outOf: totalOf(brief.rubric, 'marks'),
      text: '',
    })),
    place: 0,
    timer: timed ? running({ msLeft: withExtraTime(part.minutes, extraPercent) * MINUTE_MS }, now) : null,
    withHelp,
    finished: false,
  };
}

function settledMarkOf(attempt: Attempt | undefined) {
  const mark = attempt && writtenMarkOf(attempt);
  if (!attempt || !mark || (attempt.status !== 'passed' && attempt.status !== 'failed')) return null;
  return {
    marks: totalOf(mark.criteria, 'marks'),
    outOf: totalOf(mark.criteria, 'outOf'),
    // A manager can sign work off, but never gives its marks.
    basis: basisOf({ type: attempt.type, mark }),
  };
}

/** A blank task earns nothing. There is no total until every other task has a settled mark. */
export function writingResultOf(paper: WritingPaper, attempts: Attempt[]) {
  const tasks = paper.tasks.map((task) => {
    const attempt = attempts.find(({ id }) => id === task.attemptId);
    const mark = isWritten(task) ? settledMarkOf(attempt) : { marks: 0, outOf: task.outOf, basis: null };
    return { ...task, attempt, mark };
  });
  const marks = tasks.flatMap(({ mark }) => mark ?? []);
  const total = { marks: totalOf(marks, 'marks'), outOf: totalOf(marks, 'outOf') };
  return { tasks, total: marks.length === tasks.length ? total : null };
}
export type WritingResult = ReturnType<typeof writingResultOf>;
