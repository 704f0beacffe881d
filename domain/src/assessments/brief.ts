import { z } from 'zod';
import { idSchema } from '../core/fields';

const line = z.string().min(1).max(400);

const criterionSchema = z.object({
  id: idSchema,
  /** Shown before the learner answers, so it names what is judged without giving the answer. */
  title: z.string().min(1).max(80),
  description: line,
  marks: z.number().int().min(1).max(4),
  /** What a full answer says. Only the marker sees these. */
  keyPoints: z.array(line).max(6),
  /** What to add next time, shown when marks are missed. */
  nextStep: line,
});
export type Criterion = z.infer<typeof criterionSchema>;

const briefBase = z.object({
  id: idSchema,
  minutes: z.number().int().min(1).max(120),
  /** Marks the scenario's answer, or the reflection of a portfolio or practical. */
  rubric: z.array(criterionSchema).min(2).max(6),
});

const evidenceBrief = briefBase.extend({
  task: z.string().min(1).max(1200),
  reflectionPrompts: z.array(line).min(1).max(4),
});

/** The written part of an assessment. A quiz has none: it is drawn from its concepts' banks. */
export const briefSchema = z.discriminatedUnion('type', [
  briefBase.extend({ type: z.literal('scenario'), situation: z.string().min(1).max(1500), question: line }),
  evidenceBrief.extend({ type: z.literal('portfolio'), evidenceIdeas: z.array(line).min(1).max(5) }),
  evidenceBrief.extend({
    type: z.literal('practical'),
    steps: z
      .array(z.object({ id: idSchema, text: line, needsEvidence: z.boolean() }))
      .min(3)
      .max(10),
  }),
]);
export type Brief = z.infer<typeof briefSchema>;

/** The brief as anyone but the marker sees it. */
export function withoutKeyPoints(brief: Brief): Brief {
  return { ...brief, rubric: brief.rubric.map((criterion) => ({ ...criterion, keyPoints: [] })) };
}
