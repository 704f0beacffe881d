import { z } from 'zod';
import { clamp, sumBy } from '../core/numbers';
import { DAY_ONE_WEIGHTS, featuresOf, sigmoid, type Weights } from './predictor';
import { replay, type PastAnswer } from './replay';

const PASSES = 8;
const LONGEST_STEP = 0.5;
const PRIOR = DAY_ONE_WEIGHTS.features;
const WIDTH = PRIOR.length;
/** The pull towards the day-one weights, worth a few hundred answers. */
const FEATURE_PULL = 50;
/** The pull of offsets towards 0 before any data, and how many offsets that first guess is worth. */
const OFFSET_PRIOR = { pull: 4, worth: 20 };

/** About a thousand answers for an offset, and half a million for the features. Past that, the oldest fade. */
const MOST_CERTAINTY = { offset: 200, features: 100_000 };

/** The weights, and the curvature of the likelihood around them, row by row. */
export const featureBeliefSchema = z.object({
  values: z.array(z.number()).length(WIDTH),
  curvature: z.array(z.number()).length(WIDTH ** 2),
});
export type FeatureBelief = z.infer<typeof featureBeliefSchema>;

export const offsetBeliefSchema = z.object({ value: z.number(), certainty: z.number().positive() });
type OffsetBelief = z.infer<typeof offsetBeliefSchema>;

/** All that answers so far have shown. Its size does not depend on how many there were. */
export interface Belief {
  features: FeatureBelief;
  concepts: Record<string, OffsetBelief>;
  questions: Record<string, OffsetBelief>;
}

export const DAY_ONE_BELIEF: Belief = {
  features: {
    values: PRIOR,
    curvature: PRIOR.flatMap((_, row) => PRIOR.map((_, column) => (row === column ? FEATURE_PULL : 0))),
  },
  concepts: {},
  questions: {},
};

interface TrainingAnswer extends PastAnswer {
  /** How much the answer counts. 1 unless given. */
  weight?: number;
}

/** The answers as flat arrays, which keeps a pass over a million of them short. */
interface Table {
  /** One for each feature. */
  columns: Float64Array[];
  right: Float64Array;
  weight: Float64Array;
  logOdds: Float64Array;
}

/** One offset for each concept, or for each question. */
interface Offsets {
  ids: string[];
  placeOfRow: number[];
  earlier: (OffsetBelief | undefined)[];
  values: Float64Array;
  certainties: Float64Array;
  /** Towards 0, for an offset that has no earlier belief. */
  pull: number;
}

const at = (values: ArrayLike<number>, index: number) => values[index] ?? 0;

/**
 * Adds answers to a belief by Newton's method, taking the features and each kind of offset in turn. The earlier
 * belief is the prior (Laplace's approximation), so fitting in batches comes close to fitting all at once.
 */
export function beliefAfter(earlier: Belief, answers: readonly TrainingAnswer[]): Belief {
  const table = tableOf(answers);
  const features = Float64Array.from(earlier.features.values);
  table.columns.forEach((column, index) => addTo(table.logOdds, column, at(features, index)));
  const concepts = startOffsets(
    table,
    answers.map(({ conceptId }) => conceptId),
    earlier.concepts,
  );
  const questions = startOffsets(
    table,
    answers.map(({ questionId }) => questionId),
    earlier.questions,
  );
  let { curvature } = earlier.features;
  for (let pass = 0; pass < PASSES; pass += 1) {
    curvature = improveFeatures(table, features, earlier.features);
    improveOffsets(table, concepts);
    improveOffsets(table, questions);
  }

  const kept = Math.min(1, MOST_CERTAINTY.features / at(curvature, 0));
  // Fading towards the day-one pull keeps a feature that never varies from losing all curvature.
  const faded = curvature.map(
    (value, place) => kept * value + (1 - kept) * at(DAY_ONE_BELIEF.features.curvature, place),
  );
  const byId = ({ ids, values, certainties }: Offsets) =>
    Object.fromEntries(
      ids.map((id, place) => [
        id,
        { value: at(values, place), certainty: Math.min(MOST_CERTAINTY.offset, at(certainties, place)) },
      ]),
    );
  return {
    features: { values: [...features], curvature: faded },
    concepts: { ...earlier.concepts, ...byId(concepts) },
    questions: { ...earlier.questions, ...byId(questions) },
  };
}

export function weightsOf({ features, concepts, questions }: Belief): Weights {
  const valuesOf = (offsets: Belief['concepts']) =>
    Object.fromEntries(Object.entries(offsets).map(([id, { value }]) => [id, value]));
  return { v: 2, features: features.values, concepts: valuesOf(concepts), questions: valuesOf(questions) };
}

export const fitWeights = (answers: readonly TrainingAnswer[]) =>
  weightsOf(beliefAfter(DAY_ONE_BELIEF, answers));

function tableOf(answers: readonly TrainingAnswer[]): Table {
  const blank = () => new Float64Array(answers.length);
  const table = { columns: Array.from(PRIOR, blank), right: blank(), weight: blank(), logOdds: blank() };
  let row = 0;
  for (const [{ right, weight = 1 }, occasion] of replay(answers)) {
    const values = featuresOf(occasion);
    table.columns.forEach((column, index) => (column[row] = values[index] ?? 0));
    table.right[row] = Number(right);
    table.weight[row] = weight;
    row += 1;
  }
  return table;
}

function startOffsets({ logOdds }: Table, idOfRow: string[], known: Belief['concepts']): Offsets {
  const ids = [...new Set(idOfRow)];
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOfRow = idOfRow.map((id) => places.get(id) ?? 0);
  const earlier = ids.map((id) => (Object.hasOwn(known, id) ? known[id] : undefined));
  const values = Float64Array.from(earlier, (belief) => belief?.value ?? 0);
  addTo(
    logOdds,
    Float64Array.from(placeOfRow, (place) => at(values, place)),
    1,
  );
  return {
    ids,
    placeOfRow,
    earlier,
    values,
    certainties: new Float64Array(ids.length),
    pull: OFFSET_PRIOR.pull,
  };
}

/** Returns the curvature that it stepped by. */
function improveFeatures(
  { columns, right, weight, logOdds }: Table,
  weights: Float64Array,
  earlier: FeatureBelief,
): number[] {
  const chances = logOdds.map(sigmoid);
  const errors = chances.map((chance, row) => at(right, row) - chance);
  const spreads = chances.map((chance, row) => at(weight, row) * chance * (1 - chance));

  // Each equation is one row of the symmetric curvature matrix, followed by its slope.
  const equations: Float64Array[] = [];
  for (const [index, column] of columns.entries()) {
    const pulls = earlier.curvature.slice(index * WIDTH, (index + 1) * WIDTH);
    const mirrored = equations.map((above) => at(above, index));
    const rest = columns
      .slice(index)
      .map((other, step) => sumOfProducts(column, other, spreads) + at(pulls, index + step));
    const pullBack = sumBy(pulls, (pull, other) => pull * (at(earlier.values, other) - at(weights, other)));
    equations.push(Float64Array.of(...mirrored, ...rest, sumOfProducts(column, errors, weight) + pullBack));
  }

  const curvature = equations.flatMap((equation) => [...equation.subarray(0, WIDTH)]);
  const steps = solve(equations);
  // Newton's method can overshoot from a start that the answers contradict, so no weight moves far at once.
  const share = Math.min(1, LONGEST_STEP / Math.max(...steps.map(Math.abs)));
  addTo(weights, steps, share);
  columns.forEach((column, index) => addTo(logOdds, column, share * at(steps, index)));
  return curvature;
}

function sumOfProducts(a: Float64Array, b: Float64Array, c: Float64Array): number {
  let sum = 0;
  for (let row = 0; row < a.length; row += 1) sum += (a[row] ?? 0) * (b[row] ?? 0) * (c[row] ?? 0);
  return sum;
}

function addTo(totals: Float64Array, values: Float64Array, factor: number): void {
  for (let row = 0; row < totals.length; row += 1) totals[row] = at(totals, row) + factor * at(values, row);
}

function improveOffsets({ right, weight, logOdds }: Table, offsets: Offsets): void {
  const { placeOfRow, earlier, values, pull } = offsets;
  const curvatures = values.map((_, place) => earlier[place]?.certainty ?? pull);
  const slopes = values.map((value, place) => at(curvatures, place) * ((earlier[place]?.value ?? 0) - value));
  placeOfRow.forEach((place, row) => {
    const chance = sigmoid(at(logOdds, row));
    slopes[place] = at(slopes, place) + at(weight, row) * (at(right, row) - chance);
    curvatures[place] = at(curvatures, place) + at(weight, row) * chance * (1 - chance);
  });
  // A step of at most 1 cannot overshoot far where every answer is the same.
  const steps = slopes.map((slope, place) => clamp(slope / at(curvatures, place), -1, 1));
  offsets.certainties = curvatures;
  offsets.values = values.map((value, place) => value + at(steps, place));
  placeOfRow.forEach((place, row) => {
    logOdds[row] = at(logOdds, row) + at(steps, place);
  });

  // MacKay's rule lets the data say how widely offsets spread, so no data set needs its own setting.
  const measured = curvatures.reduce((sum, curvature) => sum + 1 - pull / curvature, OFFSET_PRIOR.worth);
  const spread = offsets.values.reduce(
    (sum, value) => sum + value ** 2,
    OFFSET_PRIOR.worth / OFFSET_PRIOR.pull,
  );
  offsets.pull = measured / spread;
}

/** Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting. */
function solve(equations: Float64Array[]): Float64Array {
  equations.forEach((pivot, index) => {
    for (const equation of equations.filter((other) => other !== pivot)) {
      const factor = at(equation, index) / at(pivot, index);
      equation.set(equation.map((value, column) => value - factor * at(pivot, column)));
    }
  });
  return Float64Array.from(equations, (equation, index) => at(equation, WIDTH) / at(equation, index));
}
