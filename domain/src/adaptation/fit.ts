import { DAY_ONE_WEIGHTS, featuresOf, sigmoid, type Weights } from './predictor';
import { replay, type PastAnswer } from './replay';

const PASSES = 8;
const PRIOR = DAY_ONE_WEIGHTS.features;
const WIDTH = PRIOR.length;
/** The pull towards the day-one weights, worth a few hundred answers. */
const FEATURE_PULL = 50;
/** The pull of offsets towards 0 before any data, and how many offsets that first guess is worth. */
const OFFSET_PRIOR = { pull: 4, worth: 20 };

export interface TrainingAnswer extends PastAnswer {
  /** How much the answer counts. 1 unless given. */
  weight?: number;
}

/** The answers as flat arrays, which keeps a pass over a million of them short. */
interface Table {
  size: number;
  features: Float64Array;
  right: Float64Array;
  weight: Float64Array;
  logOdds: Float64Array;
}

/** One offset for each concept, or for each question. */
interface Offsets {
  ids: string[];
  placeOfRow: number[];
  values: Float64Array;
  pull: number;
}

const at = (values: Float64Array, index: number) => values[index] ?? 0;

/** Fits the predictor by Newton's method, taking the features and each kind of offset in turn. */
export function fitWeights(answers: readonly TrainingAnswer[]): Weights {
  const table = tableOf(answers);
  const features = new Float64Array(WIDTH);
  const concepts = offsetsFor(answers.map(({ conceptId }) => conceptId));
  const questions = offsetsFor(answers.map(({ questionId }) => questionId));
  for (let pass = 0; pass < PASSES; pass += 1) {
    improveFeatures(table, features);
    improveOffsets(table, concepts);
    improveOffsets(table, questions);
  }
  const byId = ({ ids, values }: Offsets) =>
    Object.fromEntries(ids.map((id, place) => [id, at(values, place)]));
  return { v: 1, features: [...features], concepts: byId(concepts), questions: byId(questions) };
}

function tableOf(answers: readonly TrainingAnswer[]): Table {
  const size = answers.length;
  const column = (width = 1) => new Float64Array(size * width);
  const table = { size, features: column(WIDTH), right: column(), weight: column(), logOdds: column() };
  let row = 0;
  for (const [{ right, weight = 1 }, occasion] of replay(answers)) {
    table.features.set(featuresOf(occasion), row * WIDTH);
    table.right[row] = Number(right);
    table.weight[row] = weight;
    row += 1;
  }
  return table;
}

function offsetsFor(idOfRow: string[]): Offsets {
  const ids = [...new Set(idOfRow)];
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOfRow = idOfRow.map((id) => places.get(id) ?? 0);
  return { ids, placeOfRow, values: new Float64Array(ids.length), pull: OFFSET_PRIOR.pull };
}

function improveFeatures({ size, features, right, weight, logOdds }: Table, weights: Float64Array): void {
  // Each equation is one row of the curvature matrix, followed by its slope.
  const equations = PRIOR.map((prior, index) => {
    const equation = new Float64Array(WIDTH + 1);
    equation[index] = FEATURE_PULL;
    equation[WIDTH] = FEATURE_PULL * (prior - at(weights, index));
    return equation;
  });
  for (let row = 0; row < size; row += 1) {
    const chance = sigmoid(at(logOdds, row));
    equations.forEach((equation, index) => {
      const value = at(weight, row) * at(features, row * WIDTH + index);
      const curvature = value * chance * (1 - chance);
      for (let other = index; other < WIDTH; other += 1) {
        equation[other] = at(equation, other) + curvature * at(features, row * WIDTH + other);
      }
      equation[WIDTH] = at(equation, WIDTH) + value * (at(right, row) - chance);
    });
  }
  // The matrix is symmetric, so only its upper half was summed.
  equations.forEach((equation, index) =>
    equation.set(equations.slice(0, index).map((above) => at(above, index))),
  );
  const steps = solve(equations);
  weights.set(weights.map((value, index) => value + at(steps, index)));
  for (let row = 0; row < size; row += 1) {
    for (let index = 0; index < WIDTH; index += 1) {
      logOdds[row] = at(logOdds, row) + at(steps, index) * at(features, row * WIDTH + index);
    }
  }
}

function improveOffsets({ right, weight, logOdds }: Table, offsets: Offsets): void {
  const { placeOfRow, values, pull } = offsets;
  const slopes = values.map((value) => -pull * value);
  const curvatures = values.map(() => pull);
  placeOfRow.forEach((place, row) => {
    const chance = sigmoid(at(logOdds, row));
    slopes[place] = at(slopes, place) + at(weight, row) * (at(right, row) - chance);
    curvatures[place] = at(curvatures, place) + at(weight, row) * chance * (1 - chance);
  });
  // A step of at most 1 cannot overshoot far where every answer is the same.
  const steps = slopes.map((slope, place) => Math.max(-1, Math.min(1, slope / at(curvatures, place))));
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
