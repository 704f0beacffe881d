import type { Difficulty } from '../questions/question';
import {
  NO_PRACTICE,
  NO_SKILL_PRACTICE,
  skillPracticeAfter,
  type Outcome,
  type OverallPractice,
  type SkillPractice,
} from './practiceRecord';
import { overallAfter, type Occasion } from './predictor';

export interface PastAnswer extends Outcome {
  learnerId: string;
  conceptId: string;
  difficulty: Difficulty;
}

/** Each answer with what the predictor would have known just before it. A learner's answers come oldest first. */
export function* replay<Answer extends PastAnswer>(
  answers: readonly Answer[],
): Generator<[Answer, Occasion]> {
  const learners = new Map<string, { overall: OverallPractice; skills: Map<string, SkillPractice> }>();
  for (const answer of answers) {
    const { learnerId, conceptId, questionId, difficulty, at } = answer;
    const { overall = NO_PRACTICE, skills = new Map<string, SkillPractice>() } =
      learners.get(learnerId) ?? {};
    const skill = skills.get(conceptId) ?? NO_SKILL_PRACTICE;
    const occasion = { overall, skill, conceptId, questionId, difficulty, at };
    yield [answer, occasion];
    skills.set(conceptId, skillPracticeAfter(skill, answer));
    learners.set(learnerId, { overall: overallAfter(occasion, answer.right), skills });
  }
}

/** One learner's overall record after some more answers. `skillOf` gives a concept's record from before them. */
export function overallAfterAll(
  start: OverallPractice,
  skillOf: (conceptId: string) => SkillPractice | undefined,
  answers: readonly Omit<PastAnswer, 'learnerId'>[],
): OverallPractice {
  const skills = new Map<string, SkillPractice>();
  return answers.reduce((overall, answer) => {
    const skill = skills.get(answer.conceptId) ?? skillOf(answer.conceptId) ?? NO_SKILL_PRACTICE;
    skills.set(answer.conceptId, skillPracticeAfter(skill, answer));
    return overallAfter({ ...answer, overall, skill }, answer.right);
  }, start);
}
