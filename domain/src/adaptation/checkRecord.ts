import { z } from 'zod';
import { countSchema, idSchema } from '../core/fields';
import { hashText } from '../core/random';
import type { MarkedAnswer } from '../progress/event';
import type { Question } from '../questions/question';
import { isUnaided, type AnswerTraits } from './answerTraits';

/** Several courses' worth, and it keeps the summary a bounded size. */
const SKILLS_KEPT = 250;
/** How often someone who has a skill is right. */
const RIGHT_WITH_SKILL = 0.9;
/** Common sense does better than a blind guess, so no question counts as harder to guess than this. */
const LEAST_LUCK = { chosen: 0.1, typed: 0.04 };
/** "I do not know" is this many times surer a sign than a wrong answer, which can be a slip. */
const OWN_WORD = 20;

const checkedSkillSchema = z.object({
  id: idSchema,
  /** How many times likelier its answers are from someone who has the skill than from someone who has not. */
  ratio: z.number().nonnegative(),
  right: countSchema,
  /** A hash of each question's id. */
  asked: z.array(z.number()),
  /** Showing a skill clears its answers, so training that is renewed can check it afresh. */
  wasShown: z.boolean(),
});
export type CheckedSkill = z.infer<typeof checkedSkillSchema>;

/** Every skills check adds to one record, so a retake is more evidence and never a fresh chance. Latest last. */
export const checksSchema = z.array(checkedSkillSchema);
export type Checks = readonly CheckedSkill[];

export const checkOf = (id: string, checks: Checks): CheckedSkill =>
  checks.find((skill) => skill.id === id) ?? { id, ratio: 1, right: 0, asked: [], wasShown: false };

export const unaskedIn = (questions: readonly Question[], checks: Checks = []) =>
  questions.filter(({ id, conceptId }) => !checkOf(conceptId, checks).asked.includes(hashText(id)));

/** The chance of a right answer without the skill. A plain fact is twice as easy to have picked up. */
export function flukeChance({ luck, difficulty }: AnswerTraits): number {
  const guess = luck === 0 ? LEAST_LUCK.typed : Math.max(luck, LEAST_LUCK.chosen);
  return Math.min(RIGHT_WITH_SKILL, guess * (difficulty === 1 ? 2 : 1));
}

function ratioOf(answer: MarkedAnswer): number {
  const fluke = flukeChance(answer);
  if (isUnaided(answer)) return RIGHT_WITH_SKILL / fluke;
  return (1 - RIGHT_WITH_SKILL) / (1 - fluke) / (answer.blank ? OWN_WORD : 1);
}

const replacing = (checks: Checks, skill: CheckedSkill) =>
  [...checks.filter(({ id }) => id !== skill.id), skill].slice(-SKILLS_KEPT);

/** A question counts only the first time that it is answered. */
export function checksAfter(
  earlier: Checks,
  answers: readonly MarkedAnswer[],
  shownIds: string[] = [],
): CheckedSkill[] {
  let checks = [...earlier];
  for (const answer of answers) {
    const skill = checkOf(answer.conceptId, checks);
    const hash = hashText(answer.questionId);
    if (skill.asked.includes(hash)) continue;
    const right = skill.right + Number(isUnaided(answer));
    checks = replacing(checks, {
      ...skill,
      ratio: skill.ratio * ratioOf(answer),
      right,
      asked: [...skill.asked, hash],
    });
  }
  return shownIds.reduce((all, id) => replacing(all, { ...checkOf(id, []), wasShown: true }), checks);
}
