import { groupBy } from '../core/lists';
import { mean, sumBy } from '../core/numbers';
import { conceptsOf, type CourseOutline } from '../courses/outline';
import type { CourseMap, MappedLesson, MappedModule } from '../pathways/courseMap';
import type { MarkedAnswer } from '../progress/event';
import type { Question } from '../questions/question';
import { traitsOf } from './answerTraits';
import { checkOf, checksAfter, flukeChance, unaskedIn, type CheckedSkill, type Checks } from './checkRecord';

export const MAX_PLACEMENT_QUESTIONS = 12;
/** A built-in course has at least this many for each skill. */
export const FEWEST_PLACEMENT_QUESTIONS = 3;

/** The odds that the learner has a skill. It is asked about from the first, and shown from the second. */
const ODDS = { worthAsking: 0.13, shown: 30 };
/**
 * Nothing is shown until all the answers together are this many times likelier from someone who knows part of the
 * course than from a blind guesser. By Ville's inequality, under 1 guesser in this many ever gets there.
 */
const NOT_GUESSING = 60;
const SHARES_KNOWN = [0.1, 0.3, 0.5, 0.7, 0.9];
/** How much one skill says about another. */
const BEARING = { usual: 1, sameModule: 2, prerequisite: 6 };
/** The best odds that other skills can give one. They are better where a shown skill builds on it. */
const HEAD_START = { usual: 1.5, vouchedFor: 4 };
/** A retake asks this many, however the earlier checks went. */
const RETAKE_QUESTIONS = 4;

type Outline = Pick<CourseOutline, 'modules'>;

function isNotGuessing(asked: CheckedSkill[]): boolean {
  const ratioAt = (share: number) => asked.reduce((all, { ratio }) => all * (share * ratio + 1 - share), 1);
  return asked.some(({ wasShown }) => wasShown) || mean(SHARES_KNOWN.map(ratioAt)) >= NOT_GUESSING;
}

/** Each skill of the course, with the odds that the learner has it. */
function prospectsOf(checks: Checks, { modules }: Outline) {
  const skills = modules.flatMap((module) =>
    module.concepts.map(({ id, requires = [] }) => {
      const own = checkOf(id, checks);
      // Squared, so that a run of misses ends the check and does not level off just above the odds worth asking.
      const known = own.wasShown ? 1 : own.ratio ** 2 / (1 + own.ratio ** 2);
      return { ...own, module, requires, known };
    }),
  );
  type Skill = (typeof skills)[number];
  const needs = (later: Skill, earlier: Skill) => later.requires.some(({ id }) => id === earlier.id);
  const asked = skills.filter((skill) => skill.wasShown || skill.asked.length > 0);
  const isTrusted = isNotGuessing(asked);

  return skills.map((skill) => {
    const others = asked.filter((other) => other !== skill);
    const bearing = (other: Skill, follows: boolean) =>
      follows ? BEARING.prerequisite : BEARING[other.module === skill.module ? 'sameModule' : 'usual'];
    // Having a skill speaks for what it builds on. Lacking one speaks against what builds on it.
    const forIt = 1 + sumBy(others, (other) => other.known * bearing(other, needs(other, skill)));
    const against = 1 + sumBy(others, (other) => (1 - other.known) * bearing(other, needs(skill, other)));
    const isVouchedFor = others.some(
      (other) => needs(other, skill) && (other.wasShown || other.ratio >= ODDS.shown),
    );
    const odds = skill.ratio * Math.min(forIt / against, HEAD_START[isVouchedFor ? 'vouchedFor' : 'usual']);
    return {
      ...skill,
      odds,
      shown: isTrusted && odds >= ODDS.shown && skill.right >= (isVouchedFor ? 1 : 2),
    };
  });
}

/** The skills that a check has shown, with the earlier checks behind it. Each needs a right answer of its own. */
export function conceptsShownBy(
  answers: readonly MarkedAnswer[],
  outline: Outline,
  earlier: Checks = [],
): string[] {
  // The check moves on once a skill is shown, so later misses on other skills do not take it back.
  const shownIds = answers
    .slice(0, MAX_PLACEMENT_QUESTIONS)
    .flatMap(({ right }, place) =>
      right ? prospectsOf(checksAfter(earlier, answers.slice(0, place + 1)), outline) : [],
    )
    .flatMap(({ id, shown }) => (shown ? id : []));
  return conceptsOf(outline).flatMap(({ id }) => (shownIds.includes(id) ? id : []));
}

/** The hardest question to guess, on the skill that is nearest to being shown. No check repeats one. Null ends the check. */
export function nextPlacementQuestion(
  questions: readonly Question[],
  answers: readonly MarkedAnswer[],
  outline: Outline,
  earlier: Checks = [],
): Question | null {
  if (answers.length >= MAX_PLACEMENT_QUESTIONS) return null;
  const bySkill = groupBy(questions, ({ conceptId }) => conceptId);
  const shownIds = conceptsShownBy(answers, outline, earlier);
  function bestAfter(checks: Checks) {
    // Between likely equals, the skill that can vouch for most others comes first.
    const likeliestFirst = prospectsOf(checks, outline)
      .filter(({ id }) => !shownIds.includes(id))
      .sort((a, b) => b.odds - a.odds || (a.odds > 1 ? b.requires.length - a.requires.length : 0));
    const ownOf = (id = '') => unaskedIn(bySkill.get(id) ?? [], checks);
    const best = likeliestFirst.find(({ id }) => ownOf(id).length > 0);
    return { own: ownOf(best?.id), isWorthAsking: !!best && best.odds >= ODDS.worthAsking };
  }

  const { own, isWorthAsking } = bestAfter(checksAfter(earlier, answers));
  if (!isWorthAsking && (answers.length >= RETAKE_QUESTIONS || bestAfter(earlier).isWorthAsking)) return null;
  const [next] = own.sort(
    (a, b) => flukeChance(traitsOf(a)) - flukeChance(traitsOf(b)) || traitsOf(a).luck - traitsOf(b).luck,
  );
  return next ?? null;
}

/** A module that these lessons begin, if earlier checks suggest that the learner has some of its skills. */
export function moduleToCheck(
  next: readonly MappedLesson[],
  { outline, courseMap }: { outline: CourseOutline; courseMap: CourseMap },
  checks: Checks = [],
): MappedModule | undefined {
  const prospects = prospectsOf(checks, outline);
  if (!outline.builtIn || !prospects.some(({ wasShown, right }) => wasShown || right > 1)) return undefined;
  const openIds = prospects
    .filter(({ odds, asked }) => odds >= ODDS.worthAsking && asked.length < FEWEST_PLACEMENT_QUESTIONS)
    .map(({ id }) => id);
  return courseMap.modules.find(
    ({ lessons }) =>
      lessons.some(({ id }) => next.some((lesson) => lesson.id === id)) &&
      lessons.every(({ state }) => state !== 'done') &&
      lessons.some(({ conceptId, state }) => state === 'toLearn' && openIds.includes(conceptId)),
  );
}
