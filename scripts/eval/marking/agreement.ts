import { mean } from '@stepwell/domain/core/numbers';

interface MarkPair {
  /** Both are shares of full marks, from 0 to 1. */
  given: number;
  predicted: number;
}

/** Quadratic weighted kappa: 1 is full agreement and 0 is chance. Null when no two marks differ. */
export function weightedKappa(pairs: MarkPair[]): number | null {
  const observed = mean(pairs.map(({ given, predicted }) => (given - predicted) ** 2));
  const byChance = mean(
    pairs.map(({ given }) => mean(pairs.map(({ predicted }) => (given - predicted) ** 2))),
  );
  return byChance > 0 ? 1 - observed / byChance : null;
}

export function describeAgreement(pairs: MarkPair[], passMark: number): string {
  if (pairs.length === 0) return 'no answers';
  const passes = (share: number) => Math.round(share * 1000) >= passMark * 10;
  const sameResult = mean(pairs.map(({ given, predicted }) => Number(passes(given) === passes(predicted))));
  const gap = mean(pairs.map(({ given, predicted }) => Math.abs(given - predicted)));
  const kappa = weightedKappa(pairs);
  return [
    // Rounding first keeps a tiny negative error from printing as -0.000.
    `kappa ${kappa === null ? 'undefined' : Number(kappa.toFixed(3)).toFixed(3)}`,
    `same pass or fail ${(sameResult * 100).toFixed(1)}%`,
    `mean gap ${(gap * 100).toFixed(1)} points`,
    `${pairs.length} answers`,
  ].join(', ');
}
