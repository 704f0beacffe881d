import { clamp } from '../core/numbers';
import type { Profile } from '../profile/profile';
import { USUAL_ACCURACY, type Strength } from './answerTraits';
import type { LearnerModel } from './learnerModel';
import type { Puzzle } from './puzzle';
import { PUZZLES } from './puzzleBank';

/** A lesson's question is mostly about its topic, so it counts for this share of a puzzle. */
const REAL_ANSWER_WEIGHT = 0.25;
const PUZZLES_IN_A_ROUND = 3;

type PuzzleAnswers = Profile['puzzleAnswers'];

export interface StrengthScore {
  /** From 0 to 1. It starts at 0.5. */
  score: number;
  /** The share of the score that rests on evidence, from 0 towards 1. */
  certainty: number;
  puzzles: { tried: number; right: number };
  realAnswers: number;
}

/** (2 + right) / (4 + tried), so that a few answers move a score only a little. */
export function scoreOf(
  strength: Strength,
  puzzleAnswers: PuzzleAnswers,
  learner: Pick<LearnerModel, 'strengths'>,
): StrengthScore {
  const answered = PUZZLES[strength].filter(({ id }) => puzzleAnswers[id]);
  const puzzles = {
    tried: answered.length,
    right: answered.filter(({ id, key }) => puzzleAnswers[id] === key).length,
  };
  const { tried: realAnswers = 0, surplus = 0 } = learner.strengths[strength] ?? {};
  // As if every question had been of middle difficulty.
  const realRight = clamp(realAnswers * USUAL_ACCURACY[2] + surplus, 0, realAnswers);
  const tried = puzzles.tried + REAL_ANSWER_WEIGHT * realAnswers;
  const right = puzzles.right + REAL_ANSWER_WEIGHT * realRight;
  return { score: (2 + right) / (4 + tried), certainty: tried / (4 + tried), puzzles, realAnswers };
}

/** An optional extra round. Empty once every puzzle is answered. */
export function nextRound(strength: Strength, puzzleAnswers: PuzzleAnswers): Puzzle[] {
  return PUZZLES[strength].filter(({ id }) => !puzzleAnswers[id]).slice(0, PUZZLES_IN_A_ROUND);
}
