import type { MarkedAnswer } from '../progress/event';
import type { Question, QuestionType } from '../questions/question';
import { sourceIdOf } from '../templates/drawnId';
import { isTemplate, type Askable } from '../templates/template';
import {
  EMPTY_CONCEPT_MEMORY,
  outcomeOf,
  overallWith,
  troubleAfter,
  type LearnerModel,
  type Memories,
} from './learnerModel';
import { questionTrace, skillPracticeAfter, type SkillPractice } from './practiceRecord';
import { chanceOfRight, type Weights } from './predictor';
import type { TeachingPlan } from './teachingPlan';

const TARGET_SUCCESS = {
  practice: 0.8,
  /** The predictor allows little for forgetting, so after a gap it takes a higher aim to get 80% right. */
  revision: 0.95,
  /** Only the hardest questions show that a lesson is not needed. */
  skipping: 0,
};
export type Aim = keyof typeof TARGET_SUCCESS;

/** A question that was met before is asked only if it is this much nearer the target than any new one. */
const SEEN_COST: Record<Aim, number> = { practice: 0.2, skipping: 0.2, revision: 0.06 };
/** A template gives a new question each time, so having met it matters less. */
const SEEN_TEMPLATE_COST = 0.06;
/** Missing the same question day after day teaches only its answer, so the latest misses wait for any other. */
const JUST_MISSED = { cost: 1, among: 6 };
const SAME_TYPE_COST = 0.04;

/** A learner partway through a session. */
export interface PracticeContext {
  plan: TeachingPlan;
  learner: LearnerModel;
  concepts: Memories;
  /** This session's first tries so far. */
  answers: readonly MarkedAnswer[];
  /** How many of those `learner` and `concepts` hold already. */
  counted?: number;
  weights: Weights;
  now: number;
}

function recordOf(conceptId: string, { concepts, answers, counted }: PracticeContext) {
  const uncounted = answers.slice(counted).filter((answer) => answer.conceptId === conceptId);
  return { memory: concepts[conceptId]?.memory ?? EMPTY_CONCEPT_MEMORY, uncounted };
}

/** A concept's record, including this session's answers. */
export function practiceOn(conceptId: string, context: PracticeContext): SkillPractice {
  const { memory, uncounted } = recordOf(conceptId, context);
  return uncounted
    .map((answer) => outcomeOf(answer, context.now))
    .reduce(skillPracticeAfter, memory.practice);
}

export function troubleOn(conceptId: string, context: PracticeContext) {
  const { memory, uncounted } = recordOf(conceptId, context);
  return troubleAfter(memory, uncounted, context.now);
}

const overallIn = ({ answers, counted, now, learner, concepts }: PracticeContext) =>
  overallWith(answers.slice(counted), now, learner, concepts);

export function chanceOn(
  { id, conceptId, difficulty }: Pick<Question, 'id' | 'conceptId' | 'difficulty'>,
  context: PracticeContext,
  overall = overallIn(context),
): number {
  const { weights, now } = context;
  const skill = practiceOn(conceptId, context);
  return chanceOfRight({ overall, skill, conceptId, questionId: id, difficulty, at: now }, weights);
}

/**
 * The question nearest to the target chance, favouring new questions and a change of type. Null when none
 * is left to ask, which is never so of a template.
 * `recentTypes` are the types of the questions that came straight before, oldest first.
 */
export function choosePracticeQuestion<Candidate extends Askable>(
  candidates: readonly Candidate[],
  context: PracticeContext,
  recentTypes: readonly QuestionType[] = [],
  aim: Aim = 'practice',
): Candidate | null {
  const lastType = recentTypes.at(-1);
  const barredType = context.plan.variedTasks && recentTypes.at(-2) === lastType ? lastType : undefined;
  function stalenessOf(candidate: Candidate) {
    const { id, conceptId } = candidate;
    const practice = practiceOn(conceptId, context);
    const trace = questionTrace(practice, id);
    if (trace === undefined) return 0;
    const timesToday = context.answers.filter(({ questionId }) => sourceIdOf(questionId) === id).length;
    if (isTemplate(candidate)) return SEEN_TEMPLATE_COST * (1 + timesToday);
    const askedSince = [...practice.questions].reverse().findIndex((question) => question.id === id);
    return (
      SEEN_COST[aim] + (trace < 0 ? JUST_MISSED.cost * Math.max(0, 1 - askedSince / JUST_MISSED.among) : 0)
    );
  }
  const overall = overallIn(context);
  const costOf = (question: Candidate) =>
    Math.abs(chanceOn(question, context, overall) - TARGET_SUCCESS[aim]) +
    stalenessOf(question) +
    (question.type === lastType ? SAME_TYPE_COST : 0);

  const [best] = candidates
    .filter(
      ({ id, type }) => type !== barredType && !context.answers.some(({ questionId }) => questionId === id),
    )
    .map((question) => ({ question, cost: costOf(question) }))
    .sort((a, b) => a.cost - b.cost);
  return best?.question ?? null;
}
