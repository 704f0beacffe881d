import { z } from 'zod';

/** The kinds of help for a learner who is stuck, in the order in which they are tried. */
export const LADDER = [
  'anotherWay',
  'picture',
  'workedExample',
  'smallSteps',
  'prerequisite',
  'lessonAgain',
  'rest',
] as const;

/** `repair` is for one misconception, so it comes whenever that repeats. */
export const helpKindSchema = z.enum([...LADDER, 'repair']);
export type HelpKind = z.infer<typeof helpKindSchema>;
