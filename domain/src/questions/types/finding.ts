import type { Response } from '../fields';
import type { Heard } from '../kind';

/** The chance that `count` blind picks from `among` things are all among the `right` ones. */
export const luckOfFinding = (count: number, right: number, among: number): number =>
  count <= 0 ? 1 : (right / among) * luckOfFinding(count - 1, right - 1, among - 1);

/** The picks after one more tap. A second tap takes a pick back, and past `count` the oldest gives way. */
export const withPick = (picks: Response, pick: string, count: number): Response =>
  picks.includes(pick) ? picks.filter((other) => other !== pick) : [...picks, pick].slice(-count);

export function withPicksSaid(soFar: Response, picks: string[], count: number): Heard | null {
  const response = [...new Set([...soFar, ...picks])].slice(-count);
  return picks.length === 0 ? null : { response, done: response.length === count };
}

/** Credit for each thing found, where the learner is told how many to find. */
export function judgeFinds(key: readonly string[], picks: Response, count: number) {
  const found = key.filter((one) => picks.includes(one)).length;
  return {
    share: found / Math.max(count, picks.length),
    notes: found > 0 ? [`You found ${found} of the ${count}.`] : [],
  };
}
