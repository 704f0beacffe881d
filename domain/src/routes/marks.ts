import { z } from 'zod';
import type { Framework } from '../careers/framework';
import { localDateSchema } from '../core/dates';
import { idSchema } from '../core/fields';
import { levelGiven, type Step } from './steps';

const GCSE_GRADES = ['9', '8', '7', '6', '5', '4', '3', '2', '1', 'U'] as const;
const OTHER_GRADES = ['Distinction', 'Merit', 'Pass', 'Not passed'] as const;
const LEVEL_1_GRADES: readonly string[] = ['3', '2', '1'];
const BELOW_A_PASS = [...LEVEL_1_GRADES, 'U', 'Not passed'];
const MAX_MARKS = 300;

/** What a learner has said about one milestone. It stands alone, so it still counts after a change of job. */
const markSchema = z.object({
  title: z.string().max(120),
  /** The level that finishing it gives, or 0. */
  level: z.number().int().min(0).max(8),
  ticked: z.boolean().default(false),
  result: z
    .object({ grade: z.enum([...GCSE_GRADES, ...OTHER_GRADES]), on: localDateSchema })
    .nullable()
    .default(null),
  /** When they mean to take the next action. */
  due: localDateSchema.nullable().default(null),
});
export type Mark = z.infer<typeof markSchema>;

/** By milestone id, for all of a learner's routes at once. Rules cannot check each, so a bad one reads as blank. */
export const marksSchema = z
  .record(idSchema, markSchema.catch({ title: '', level: 0, ticked: false, result: null, due: null }))
  .refine((marks) => Object.keys(marks).length <= MAX_MARKS, `You can keep up to ${MAX_MARKS} steps.`);
/** The same, as a request carries them. */
export const markListSchema = z.array(z.strictObject({ id: idSchema, mark: markSchema })).max(MAX_MARKS);
export type Marks = z.infer<typeof marksSchema>;

export type MarkChange = Partial<Pick<Mark, 'ticked' | 'result' | 'due'>>;

/** What to merge into the stored marks. */
export function markChange(step: Pick<Step, 'id' | 'title' | 'level' | 'months'>, change: MarkChange) {
  return { [step.id]: { title: step.title, level: levelGiven(step), ...change } };
}

/** The newest first. */
export function realResults(marks: Marks) {
  return Object.entries(marks)
    .flatMap(([id, { title, result }]) => (result ? { id, title, ...result } : []))
    .sort((a, b) => b.on.localeCompare(a.on));
}
export type RealResult = ReturnType<typeof realResults>[number];

/** A recorded result outranks a tick. */
export function finishedBy(mark: Mark | undefined): 'result' | 'ticked' | null {
  if (mark?.result) return BELOW_A_PASS.includes(mark.result.grade) ? null : 'result';
  return mark?.ticked ? 'ticked' : null;
}

/** GCSE grades 1 to 3 miss level 2, but are a level 1 qualification. */
export const isLevel1Result = (mark: Mark | undefined) => LEVEL_1_GRADES.includes(mark?.result?.grade ?? '');

/** The results that can be recorded for a milestone. Level 2 can be met by Functional Skills or a GCSE. */
export function gradesFor(milestoneId: string, { ladder: { english, maths, science } }: Framework) {
  if ([english[2], maths[2], science].includes(milestoneId)) return GCSE_GRADES;
  if ([english[1], maths[1]].includes(milestoneId)) return ['Pass', 'Not passed', ...GCSE_GRADES] as const;
  return OTHER_GRADES;
}
