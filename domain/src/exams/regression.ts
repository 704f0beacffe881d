import { sigmoid } from '../adaptation/predictor';
import { sumBy } from '../core/numbers';

const FITTING_STEPS = 6;
const MOST_SOLVING_STEPS = 25;

/** The features that are not zero, each with the place of its weight. */
export type Terms = [place: number, value: number][];

interface Observation {
  terms: Terms;
  luck: number;
  share: number;
}

export interface Prior {
  mean: number;
  spread: number;
}

export const weighed = (terms: Terms, weights: number[]) =>
  sumBy(terms, (term) => term[1] * (weights[term[0]] ?? 0));

export function addTerms(totals: number[], terms: Terms, times: number): void {
  for (const term of terms) totals[term[0]] = (totals[term[0]] ?? 0) + term[1] * times;
}

const dot = (a: number[], b: number[]) => sumBy(a, (value, place) => value * (b[place] ?? 0));
const plus = (a: number[], times: number, b: number[]) => a.map((value, at) => value + times * (b[at] ?? 0));

/** Conjugate gradients: the x for which `multiply(x)` is `target`. */
function solve(multiply: (vector: number[]) => number[], target: number[]): number[] {
  let answer = target.map(() => 0);
  let rest = target;
  let direction = target;
  for (let step = 0; step < MOST_SOLVING_STEPS && dot(rest, rest) > 1e-4 * dot(target, target); step += 1) {
    const bent = multiply(direction);
    const size = dot(rest, rest);
    const length = size / dot(direction, bent);
    answer = plus(answer, length, direction);
    rest = plus(rest, -length, bent);
    direction = plus(rest, dot(rest, rest) / size, direction);
  }
  return answer;
}

/** A Bayesian logistic regression that allows for guessing, with Laplace's approximation to what is still unsure. */
export function fitRegression(priors: Prior[], observations: Observation[]) {
  function around(weights: number[]) {
    const slope = priors.map(({ mean, spread }, place) => (mean - (weights[place] ?? 0)) / spread ** 2);
    const rows = observations.map(({ terms, luck, share }) => {
      const known = sigmoid(weighed(terms, weights));
      const chance = luck + (1 - luck) * known;
      addTerms(slope, terms, ((share - chance) * known) / chance);
      return { terms, information: (known ** 2 * (1 - chance)) / chance };
    });
    function curvature(vector: number[]): number[] {
      const product = priors.map(({ spread }, place) => (vector[place] ?? 0) / spread ** 2);
      for (const { terms, information } of rows)
        addTerms(product, terms, information * weighed(terms, vector));
      return product;
    }
    return { slope, curvature };
  }

  let weights = priors.map(({ mean }) => mean);
  for (let step = 0; step < FITTING_STEPS; step += 1) {
    const { slope, curvature } = around(weights);
    const move = solve(curvature, slope);
    // A whole step from far away can overshoot.
    weights = plus(weights, 1 / Math.max(1, ...move.map(Math.abs)), move);
  }
  return {
    weights,
    /** The variance of a figure that has this slope in each weight. */
    varianceOf: (slope: number[]) => dot(slope, solve(around(weights).curvature, slope)),
  };
}
