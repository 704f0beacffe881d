import { clamp } from '../core/numbers';
import { DAY_ONE_WEIGHTS, featuresOf, sigmoid, type Weights } from './predictor';
import { replay, type PastAnswer } from './replay';

const PASSES = 8;
const PRIOR = Float64Array.from(DAY_ONE_WEIGHTS.features);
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

function offsetsFor(idOfRow: string[]): Offsets {
  const ids = [...new Set(idOfRow)];
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOfRow = idOfRow.map((id) => places.get(id) ?? 0);
  return { ids, placeOfRow, values: new Float64Array(ids.length), pull: OFFSET_PRIOR.pull };
}

function improveFeatures({ columns, right, weight, logOdds }: Table, weights: Float64Array): void {
  const chances = logOdds.map(sigmoid);
  const errors = chances.map((chance, row) => at(right, row) - chance);
  const spreads = chances.map((chance, row) => at(weight, row) * chance * (1 - chance));

  // Each equation is one row of the symmetric curvature matrix, followed by its slope.
  const equations: Float64Array[] = [];
  for (const [index, column] of columns.entries()) {
    const mirrored = equations.map((above) => at(above, index));
    const [own = 0, ...later] = columns.slice(index).map((other) => sumOfProducts(column, other, spreads));
    const slope =
      sumOfProducts(column, errors, weight) + FEATURE_PULL * (at(PRIOR, index) - at(weights, index));
    equations.push(Float64Array.of(...mirrored, own + FEATURE_PULL, ...later, slope));
  }

  const steps = solve(equations);
  addTo(weights, steps, 1);
  columns.forEach((column, index) => addTo(logOdds, column, at(steps, index)));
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
  const { placeOfRow, values, pull } = offsets;
  const slopes = values.map((value) => -pull * value);
  const curvatures = values.map(() => pull);
  placeOfRow.forEach((place, row) => {
    const chance = sigmoid(at(logOdds, row));
    slopes[place] = at(slopes, place) + at(weight, row) * (at(right, row) - chance);
    curvatures[place] = at(curvatures, place) + at(weight, row) * chance * (1 - chance);
  });
  // A step of at most 1 cannot overshoot far where every answer is the same.
  const steps = slopes.map((slope, place) => clamp(slope / at(curvatures, place), -1, 1));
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
