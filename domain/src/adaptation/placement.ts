import type { CourseOutline } from '../courses/outline';
import type { MarkedAnswer } from '../progress/event';
import type { Question } from '../questions/question';
import { traitsOf, type AnswerTraits } from './answerTraits';
import { isUnaided } from './learnerModel';

export const MAX_PLACEMENT_QUESTIONS = 12;

/** Common sense does better than a blind guess, so no question counts as harder to guess than this. */
const LEAST_LUCK = 0.1;
/** A skill is shown once its answers are this unlikely to be a fluke, which always takes two or more. */
const MOST_FLUKE = 0.05;
/** The check ends early once the odds that the learner has any skill left are below this. */
const ODDS_WORTH_ASKING = 0.18;
/** An answer in the same module says this many times more about a skill than one from elsewhere. */
const SAME_MODULE_WEIGHT = 3;

type Outline = Pick<CourseOutline, 'modules'>;

/** A skill that the learner may have: none of its questions has been missed. */
interface Prospect {
  id: string;
  odds: number;
  shown: boolean;
}

/** The skills that a placement check has shown. Each needs right answers of its own, and no miss. */
export function conceptsShownBy(answers: readonly MarkedAnswer[], outline: Outline): string[] {
  return prospectsOf(answers.slice(0, MAX_PLACEMENT_QUESTIONS), outline)
    .filter(({ shown }) => shown)
    .map(({ id }) => id);
}

/** Asks about the skill that is nearest to being shown. Null ends the check. */
export function nextPlacementQuestion(
  questions: readonly Question[],
  answers: readonly MarkedAnswer[],
  outline: Outline,
): Question | null {
  if (answers.length >= MAX_PLACEMENT_QUESTIONS) return null;
  const unasked = questions
    .filter(({ id }) => !answers.some(({ questionId }) => questionId === id))
    .sort(
      (a, b) => flukeChance(traitsOf(a)) - flukeChance(traitsOf(b)) || traitsOf(a).luck - traitsOf(b).luck,
    );
  const [next] = prospectsOf(answers, outline)
    .filter(({ shown, odds }) => !shown && odds >= ODDS_WORTH_ASKING)
    .sort((a, b) => b.odds - a.odds)
    .flatMap(({ id }) => unasked.find(({ conceptId }) => conceptId === id) ?? []);
  return next ?? null;
}

/** The chance of a right answer without the skill. A plain fact is twice as easy to have picked up. */
function flukeChance({ luck, difficulty }: AnswerTraits): number {
  return Math.min(1, Math.max(luck, LEAST_LUCK) * (difficulty === 1 ? 2 : 1));
}

function prospectsOf(answers: readonly MarkedAnswer[], { modules }: Outline): Prospect[] {
  const skills = modules.flatMap((module) =>
    module.concepts.map(({ id }) => {
      const own = answers.filter(({ conceptId }) => conceptId === id);
      return { id, module, own, missed: !own.every(isUnaided) };
    }),
  );
  const asked = skills.filter(({ own }) => own.length > 0);

  return skills
    .filter(({ missed }) => !missed)
    .map(({ id, module, own }) => {
      const weightOfOthers = (missed: boolean) =>
        asked
          .filter((other) => other.id !== id && other.missed === missed)
          .reduce((sum, other) => sum + (other.module === module ? SAME_MODULE_WEIGHT : 1), 1);
      const fluke = own.reduce((chance, answer) => chance * flukeChance(answer), 1);
      const odds = weightOfOthers(false) / weightOfOthers(true) / fluke;
      return { id, odds, shown: fluke <= MOST_FLUKE };
    });
}
