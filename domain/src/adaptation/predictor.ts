import { z } from 'zod';
import { MINUTE_MS } from '../core/dates';
import { formatVersion } from '../core/fields';
import { sumBy } from '../core/numbers';
import { versioned } from '../core/versioned';
import type { Difficulty } from '../questions/question';
import {
  practiceAfter,
  questionTrace,
  type OverallPractice,
  type Practice,
  type SkillPractice,
} from './practiceRecord';

/** One learner about to answer one question. */
export interface Occasion {
  overall: OverallPractice;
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

/** The ways in which a learner can differ: always, where the forecast is high or low, and on a new concept. */
const leaningTerms = ({ skill }: Occasion, logOdds: number) => [1, logOdds - 1, Number(isNew(skill))];
/** A leaning starts as sure as 30 answers would make it. It is never surer than 500 would, so it follows a learner who changes. */
const CERTAINTY = { atFirst: 6, most: 100 };

const leaningOf = (occasion: Occasion, logOdds: number) =>
  sumBy(
    leaningTerms(occasion, logOdds),
    (term, place) => term * (occasion.overall.leaning?.[place]?.weight ?? 0),
  );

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

const judgedLogOdds = (occasion: Occasion) => sumBy(FEATURES, ([weight, value]) => weight * value(occasion));

const offsets = z.record(z.string(), z.number());

/** A logistic regression. Changing the list of features needs a new format version. */
export const weightsSchema = versioned(
  z.object({
    v: formatVersion(2),
    /** The last is for the learner's leaning, which version 1 was fitted without. */
    features: z.array(z.number()).length(FEATURES.length + 1),
    /** How much easier than expected each concept and each question has proved, by id. */
    concepts: offsets,
    questions: offsets,
  }),
  (old: { features: number[] }) => ({ ...old, features: [...old.features, 0].slice(0, FEATURES.length + 1) }),
);
export type Weights = z.infer<typeof weightsSchema>;

export const DAY_ONE_WEIGHTS: Weights = {
  v: 2,
  features: [...FEATURES.map(([weight]) => weight), 1],
  concepts: {},
  questions: {},
};

/** Where a course's refitted weights are kept. */
export const weightsPath = (courseId: string) => `predictorWeights/${courseId}`;

export const sigmoid = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export function featuresOf(occasion: Occasion): number[] {
  return [...FEATURES.map(([, value]) => value(occasion)), leaningOf(occasion, judgedLogOdds(occasion))];
}

/** The chance of a right answer at the first try, with no hint. */
export function chanceOfRight(occasion: Occasion, weights: Weights): number {
  const offset = (weights.concepts[occasion.conceptId] ?? 0) + (weights.questions[occasion.questionId] ?? 0);
  return sigmoid(
    featuresOf(occasion).reduce((sum, value, index) => sum + value * (weights.features[index] ?? 0), offset),
  );
}

/** Moves the learner's leaning by one Newton step. It needs no fitted weights, so phone and server agree. */
export function overallAfter(occasion: Occasion, right: boolean): OverallPractice {
  const { overall, questionId, at } = occasion;
  const logOdds = judgedLogOdds(occasion);
  const chance = sigmoid(logOdds + leaningOf(occasion, logOdds));
  const leaning = leaningTerms(occasion, logOdds).map((term, place) => {
    const before = overall.leaning?.[place] ?? { weight: 0, certainty: CERTAINTY.atFirst };
    const certainty = Math.min(CERTAINTY.most, before.certainty + chance * (1 - chance) * term ** 2);
    return { weight: before.weight + ((Number(right) - chance) * term) / certainty, certainty };
  });
  return Object.assign(practiceAfter(overall, { questionId, right, at }), { leaning });
}
