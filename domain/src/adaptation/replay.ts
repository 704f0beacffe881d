import type { Difficulty } from '../questions/question';
import {
  NO_PRACTICE,
  NO_SKILL_PRACTICE,
  practiceAfter,
  skillPracticeAfter,
  type Outcome,
  type Practice,
  type SkillPractice,
} from './practiceRecord';
import type { Occasion } from './predictor';

export interface PastAnswer extends Outcome {
  learnerId: string;
  conceptId: string;
  difficulty: Difficulty;
}

/** Each answer with what the predictor would have known just before it. A learner's answers come oldest first. */
export function* replay<Answer extends PastAnswer>(
  answers: readonly Answer[],
): Generator<[Answer, Occasion]> {
  const learners = new Map<string, { overall: Practice; skills: Map<string, SkillPractice> }>();
  for (const answer of answers) {
    const { learnerId, conceptId, questionId, difficulty, at } = answer;
    const { overall = NO_PRACTICE, skills = new Map<string, SkillPractice>() } =
      learners.get(learnerId) ?? {};
    const skill = skills.get(conceptId) ?? NO_SKILL_PRACTICE;
    yield [answer, { overall, skill, conceptId, questionId, difficulty, at }];
    skills.set(conceptId, skillPracticeAfter(skill, answer));
    learners.set(learnerId, { overall: practiceAfter(overall, answer), skills });
  }
}
