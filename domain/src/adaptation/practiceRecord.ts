import { z } from 'zod';
import { countSchema, instantSchema } from '../core/fields';

/** More than any bank holds, and it keeps a concept's record a bounded size. */
const QUESTIONS_KEPT = 24;

/** The share of a trace that survives each new answer. */
const KEPT = {
  overall: { quick: 0.7, slow: 0.95 },
  skill: { quick: 0.5, slow: 0.85 },
  question: 0.5,
};

/** A trace is a fading average of answers, from -1 (all wrong) to 1 (all right). */
const practiceSchema = z.object({
  right: countSchema,
  wrong: countSchema,
  quickTrace: z.number(),
  slowTrace: z.number(),
  lastAt: instantSchema,
});
export type Practice = z.infer<typeof practiceSchema>;

/** A learner's record over every concept. `leaning` is how far they have proved to differ from the day-one forecast. */
export const overallPracticeSchema = practiceSchema.extend({
  leaning: z.array(z.object({ weight: z.number(), certainty: z.number() })).optional(),
});
export type OverallPractice = z.infer<typeof overallPracticeSchema>;

export const skillPracticeSchema = practiceSchema.extend({
  /** The questions that were answered, longest ago first. */
  questions: z.array(z.object({ id: z.string(), trace: z.number() })),
});
export type SkillPractice = z.infer<typeof skillPracticeSchema>;

export const NO_PRACTICE: Practice = { right: 0, wrong: 0, quickTrace: 0, slowTrace: 0, lastAt: 0 };
export const NO_SKILL_PRACTICE: SkillPractice = { ...NO_PRACTICE, questions: [] };

export interface Outcome {
  questionId: string;
  right: boolean;
  at: number;
}

const traceAfter = (trace: number, right: boolean, kept: number) =>
  kept * trace + (1 - kept) * (right ? 1 : -1);

export function practiceAfter(before: Practice, { right, at }: Outcome, kept = KEPT.overall): Practice {
  return {
    right: before.right + Number(right),
    wrong: before.wrong + Number(!right),
    quickTrace: traceAfter(before.quickTrace, right, kept.quick),
    slowTrace: traceAfter(before.slowTrace, right, kept.slow),
    lastAt: Math.max(before.lastAt, at),
  };
}

export function skillPracticeAfter(before: SkillPractice, outcome: Outcome): SkillPractice {
  const { questionId, right } = outcome;
  const trace = traceAfter(questionTrace(before, questionId) ?? 0, right, KEPT.question);
  const questions = before.questions.filter(({ id }) => id !== questionId).slice(1 - QUESTIONS_KEPT);
  questions.push({ id: questionId, trace });
  return Object.assign(practiceAfter(before, outcome, KEPT.skill), { questions });
}

/** Undefined for a question that the learner has not answered. */
export function questionTrace(practice: SkillPractice, questionId: string): number | undefined {
  return practice.questions.find(({ id }) => id === questionId)?.trace;
}
