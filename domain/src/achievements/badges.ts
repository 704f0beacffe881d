import type { LocalDate } from '../core/dates';
import type { Summary } from '../progress/state';
import { hasComeBack, weeksOnPlan } from '../progress/streak';

type Facts = Pick<Summary, 'totals' | 'streak'> & { today: LocalDate };

export type BadgeFamily = 'learning' | 'revising' | 'returning' | 'proving';

const badge = (
  family: BadgeFamily,
  name: string,
  how: string,
  target: number,
  count: (facts: Facts) => number,
) => ({ family, name, how, target, count });

/** No badge rewards speed, or needs a perfect score. */
export const BADGES = {
  firstStep: badge('learning', 'First step', 'Finish a lesson.', 1, ({ totals }) => totals.lessons),
  climber: badge('learning', 'Climber', 'Finish 25 lessons.', 25, ({ totals }) => totals.lessons),
  fiveHours: badge('learning', 'Five hours', 'Learn for 300 minutes.', 300, ({ totals }) => totals.minutes),
  brightIdeas: badge(
    'learning',
    'Bright ideas',
    'Get 50 practice questions right.',
    50,
    ({ totals }) => totals.rightAnswers,
  ),
  goodCompany: badge(
    'learning',
    'Good company',
    'Learn with 3 different tutors.',
    3,
    ({ totals }) => totals.tutorsMet.length,
  ),
  collector: badge('learning', 'Collector', 'Meet 30 concepts.', 30, ({ totals }) => totals.concepts),

  firstLink: badge(
    'revising',
    'First link',
    'Link two concepts in your Mind Palace.',
    1,
    ({ totals }) => totals.links,
  ),
  starMap: badge(
    'revising',
    'Star map',
    'Make 25 links in your Mind Palace.',
    25,
    ({ totals }) => totals.links,
  ),
  palaceBuilder: badge(
    'revising',
    'Palace builder',
    'Make 100 links in your Mind Palace.',
    100,
    ({ totals }) => totals.links,
  ),
  secondLook: badge(
    'revising',
    'Second look',
    'Finish a revision session.',
    1,
    ({ totals }) => totals.revisions,
  ),
  newShoots: badge(
    'revising',
    'New shoots',
    'Finish 5 revision sessions.',
    5,
    ({ totals }) => totals.revisions,
  ),
  evergreen: badge(
    'revising',
    'Evergreen',
    'Finish 25 revision sessions.',
    25,
    ({ totals }) => totals.revisions,
  ),

  spark: badge('returning', 'Spark', 'Learn on 3 days in a row.', 3, ({ streak }) => streak.longest),
  flame: badge('returning', 'Flame', 'Learn on 7 days in a row.', 7, ({ streak }) => streak.longest),
  sunshine: badge('returning', 'Sunshine', 'Learn on 30 days in a row.', 30, ({ streak }) => streak.longest),
  onPlan: badge(
    'returning',
    'On plan',
    'Do all the sessions in one week of your plan.',
    1,
    ({ streak, today }) => weeksOnPlan(today, streak),
  ),
  steadyMonth: badge(
    'returning',
    'Steady month',
    'Keep to your plan for 4 weeks in a row.',
    4,
    ({ streak, today }) => weeksOnPlan(today, streak),
  ),
  welcomeBack: badge(
    'returning',
    'Welcome back',
    'Return after a break of a week or more.',
    1,
    ({ streak }) => Number(hasComeBack(streak)),
  ),

  onTarget: badge('proving', 'On target', 'Pass a quiz.', 1, ({ totals }) => totals.passes.quiz),
  goodJudgement: badge(
    'proving',
    'Good judgement',
    'Pass a scenario that you did not mark yourself.',
    1,
    ({ totals }) => totals.passes.scenario,
  ),
  showcase: badge(
    'proving',
    'Showcase',
    'Pass a portfolio task.',
    1,
    ({ totals }) => totals.passes.portfolio,
  ),
  maker: badge('proving', 'Maker', 'Pass a practical.', 1, ({ totals }) => totals.passes.practical),
  triedAgain: badge(
    'proving',
    'Tried again',
    'Pass an assessment on a second or later try.',
    1,
    ({ totals }) => totals.passesOnRetry,
  ),
  finisher: badge('proving', 'Finisher', 'Complete a pathway.', 1, ({ totals }) => totals.pathwaysCompleted),
};
export type BadgeCode = keyof typeof BADGES;
export const BADGE_CODES = Object.keys(BADGES) as BadgeCode[];

/** Adds any badge that is now earned. One that is earned keeps its first date, and is never taken away. */
export function withNewBadges(
  summary: Summary,
  { at, localDate }: { at: number; localDate: LocalDate },
): Summary {
  const earned = BADGE_CODES.filter(
    (code) =>
      !(code in summary.achievements) &&
      BADGES[code].count({ ...summary, today: localDate }) >= BADGES[code].target,
  );
  return {
    ...summary,
    achievements: { ...summary.achievements, ...Object.fromEntries(earned.map((code) => [code, at])) },
  };
}
