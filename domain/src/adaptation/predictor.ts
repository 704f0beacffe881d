import { z } from 'zod';
import { MINUTE_MS } from '../core/dates';
import { formatVersion } from '../core/fields';
import type { Difficulty } from '../questions/question';
import { questionTrace, type Practice, type SkillPractice } from './practiceRecord';

/** One learner about to answer one question. */
export interface Occasion {
  overall: Practice;
  skill: SkillPractice;
  conceptId: string;
  questionId: string;
  difficulty: Difficulty;
  at: number;
}

const isNew = ({ right, wrong }: Practice) => right + wrong === 0;

/** ln(1 + minutes since the last answer). */
const gap = (practice: Practice, at: number) =>
  isNew(practice) ? 0 : Math.log1p(Math.max(0, at - practice.lastAt) / MINUTE_MS);

/** Each feature with its day-one weight, in log-odds. These were set by judgement and fitted to no data. */
const FEATURES: [weight: number, value: (occasion: Occasion) => number][] = [
  [0.7, () => 1],
  [-0.7, ({ difficulty }) => difficulty - 2],
  [0.3, ({ skill }) => Math.log1p(skill.right)],
  [-0.25, ({ skill }) => Math.log1p(skill.wrong)],
  [0.5, ({ skill }) => skill.quickTrace],
  [0.5, ({ skill }) => skill.slowTrace],
  [-0.1, ({ skill }) => Number(isNew(skill))],
  [-0.03, ({ skill, at }) => gap(skill, at)],
  [-0.03, ({ skill, at }) => gap(skill, at) * skill.quickTrace],
  [0.2, ({ overall }) => Math.log1p(overall.right)],
  [-0.25, ({ overall }) => Math.log1p(overall.wrong)],
  [0.3, ({ overall }) => overall.quickTrace],
  [0.4, ({ overall }) => overall.slowTrace],
  [0, ({ overall, at }) => gap(overall, at)],
  [-0.02, ({ overall, at }) => gap(overall, at) * overall.quickTrace],
  [0.3, ({ skill, questionId }) => Number(questionTrace(skill, questionId) !== undefined)],
  [0.6, ({ skill, questionId }) => questionTrace(skill, questionId) ?? 0],
];

const offsets = z.record(z.string(), z.number());

/** A logistic regression. Changing the list of features needs a new format version. */
export const weightsSchema = z.object({
  v: formatVersion(1),
  features: z.array(z.number()).length(FEATURES.length),
  /** How much easier than expected each concept and each question has proved, by id. */
  concepts: offsets,
  questions: offsets,
});
export type Weights = z.infer<typeof weightsSchema>;

export const DAY_ONE_WEIGHTS: Weights = {
  v: 1,
  features: FEATURES.map(([weight]) => weight),
  concepts: {},
  questions: {},
};

/** Where a course's refitted weights are kept. */
export const weightsPath = (courseId: string) => `predictorWeights/${courseId}`;

export const sigmoid = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export function featuresOf(occasion: Occasion): number[] {
  return FEATURES.map(([, value]) => value(occasion));
}

/** The chance of a right answer at the first try, with no hint. */
export function chanceOfRight(occasion: Occasion, weights: Weights): number {
  const offset = (weights.concepts[occasion.conceptId] ?? 0) + (weights.questions[occasion.questionId] ?? 0);
  return sigmoid(
    featuresOf(occasion).reduce((sum, value, index) => sum + value * (weights.features[index] ?? 0), offset),
  );
}
