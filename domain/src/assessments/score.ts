import { sumBy } from '../core/numbers';

/** A whole percentage, rounded down. Multiplying first keeps 29 of 50 at 58, where 0.58 × 100 gives 57.99. */
export function percentOf(marks: number, outOf: number): number {
  return outOf === 0 ? 0 : Math.floor((marks * 100) / outOf);
}

export function statusFor(score: number, passMark: number): 'passed' | 'failed' {
  return score >= passMark ? 'passed' : 'failed';
}

/** The fewest marks that pass. */
export function marksToPass(outOf: number, passMark: number): number {
  return Math.ceil((outOf * passMark) / 100);
}

export function totalOf<Field extends string>(rows: readonly Record<Field, number>[], field: Field): number {
  return sumBy(rows, (row) => row[field]);
}
