import { addDays, atLocalTime, daysBetween, localDateOf, type LocalDate } from '../core/dates';
import { clamp, sumBy } from '../core/numbers';
import { hasPlacement, type CourseOutline } from '../courses/outline';
import type { Plan } from '../pathways/pathway';
import { sessionsOn, type Rhythm } from '../pathways/schedule';
import { calendarOf, timetableOf, type DatedSession, type Workload } from '../pathways/timetable';
import type { PathwayProgress } from '../progress/state';
import { conceptMarksOf, forecastOf, type Candidate } from './forecast';
import { mocksInTurn } from './nextMock';
import { ROUND_MINUTES, roundsIn } from './results';
import { worthMost } from './worthMost';

const CONCEPTS_A_ROUND = 3;
/** A concept is fully worth another look after this many days. */
const SPACING_DAYS = 7;
/** It goes on growing after that, or a long course would practise its first few concepts for ever. */
const worthAfter = (days: number) =>
  clamp(days / SPACING_DAYS, 0.01, Math.sqrt(Math.max(1, days / SPACING_DAYS)));
/** The share of a concept's missing marks that is assumed to be left after a round on it. */
const LEFT_AFTER_A_ROUND = 0.75;
/** A second concept from the same topic counts for this much, so that a round is mixed. */
const SAME_TOPIC = 0.5;
/** Time to practise what one mock showed before the next. */
export const DAYS_BETWEEN_MOCKS = { fewest: 5, most: 28 };
const FURTHEST_DAYS = 366;

type ExamWorkload = Workload & Candidate & { outline: CourseOutline; progress: PathwayProgress };
type ExamPlan = Rhythm & Pick<Plan, 'examDate'>;

const lessonsOf = (sessions: DatedSession[]) =>
  sessions.flatMap((session) => (session.kind === 'lessons' ? session.segment.lessons : []));

/** One date for each round of free time, from the end of the course to the eve of the exam. */
function freeRounds(workload: ExamWorkload, rhythm: Rhythm, course: DatedSession[], examDate: LocalDate) {
  const { today, progress, pathway } = workload;
  const workedToday =
    progress.lastStudied?.date === today ||
    pathway.requiredAssessmentIds.some((id) => progress.assessments[id]?.passedOn === today);
  const lastDay = course.at(-1)?.date ?? (workedToday ? today : addDays(today, -1));
  const calendar = calendarOf(workload, rhythm);
  const length = clamp(daysBetween(lastDay, examDate) - 1, 0, FURTHEST_DAYS);
  return Array.from({ length }, (_, days) => addDays(lastDay, days + 1)).flatMap((date) => {
    const done = progress.lastPractised?.date === date ? progress.lastPractised.rounds : 0;
    const planned = sessionsOn(date, calendar) * roundsIn(rhythm.sessionMinutes);
    return Array<LocalDate>(Math.max(0, planned - done)).fill(date);
  });
}

/** Deals out concepts by the marks that they would lose on the day. With no exam described, by what is not mastered. */
function practiceDealer(workload: ExamWorkload, examDate: LocalDate) {
  const { outline, concepts, today } = workload;
  const expected =
    outline.exam && forecastOf(outline.exam, workload, atLocalTime(examDate).getTime()).expected;
  const pile = outline.modules.flatMap((module) =>
    module.concepts.map(({ id, label }) => {
      const own = expected?.find((each) => each.id === id);
      const { mastery = 0, lastReviewed } = concepts[id] ?? {};
      return {
        id,
        label,
        topicId: own?.topicId ?? module.id,
        gain: own ? own.outOf - own.marks : Number(!expected) * (1.2 - mastery),
        lastDay: lastReviewed ? daysBetween(today, localDateOf(new Date(lastReviewed))) : -SPACING_DAYS,
      };
    }),
  );
  return (date: LocalDate) => {
    const day = daysBetween(today, date);
    const hand: typeof pile = [];
    const need = ({ gain, lastDay, topicId }: (typeof pile)[number]) =>
      gain * worthAfter(day - lastDay) * (hand.some((held) => held.topicId === topicId) ? SAME_TOPIC : 1);
    while (hand.length < Math.min(CONCEPTS_A_ROUND, pile.length)) {
      const rest = pile.filter((concept) => !hand.includes(concept));
      hand.push(rest.reduce((best, concept) => (need(concept) > need(best) ? concept : best)));
    }
    for (const dealt of hand) Object.assign(dealt, { gain: dealt.gain * LEFT_AFTER_A_ROUND, lastDay: day });
    return hand.map(({ id, label }) => ({ id, label }));
  };
}

/** The concepts most worth a round of practice today. */
export const practiceToday = (workload: ExamWorkload) =>
  practiceDealer(workload, workload.today)(workload.today);

function fillRounds(workload: ExamWorkload, rounds: LocalDate[], examDate: LocalDate): DatedSession[] {
  const deal = practiceDealer(workload, examDate);
  const sat: { partId: string; minutesLeft: number; date: LocalDate }[] = [
    ...(workload.progress.mocks ?? []),
  ];
  const sessions: DatedSession[] = [];
  for (const [place, date] of rounds.entries()) {
    const last = sat.at(-1);
    const { fewest, most } = DAYS_BETWEEN_MOCKS;
    // Mocks come closer together as the exam nears.
    const isDue =
      !last ||
      last.minutesLeft > 0 ||
      daysBetween(last.date, date) >= clamp(daysBetween(date, examDate) / 3, fewest, most);
    const next = mocksInTurn(workload.outline.exam, sat).find(
      ({ minutes }) => isDue && roundsIn(minutes) <= rounds.length - place,
    );
    if (!next) {
      sessions.push({ date, kind: 'practice', concepts: deal(date) });
      continue;
    }
    const minutes = roundsIn(next.minutes) === 1 ? next.minutes : ROUND_MINUTES;
    sat.push({ partId: next.part.id, minutesLeft: next.minutes - minutes, date });
    const before = sessions.at(-1);
    if (before?.kind === 'mock' && before.date === date) before.minutes += minutes;
    else sessions.push({ date, kind: 'mock', part: next.part, minutes });
  }
  return sessions;
}

/**
 * The timetable, aimed at the exam. Spare days are filled with practice and mocks. If there are too few days,
 * the lessons that are worth most come first. Neither changes the day on which the course is finished.
 */
export function runUpOf(workload: ExamWorkload, plan: ExamPlan): DatedSession[] {
  const { outline, courseMap, today } = workload;
  const { examDate } = plan;
  const course = timetableOf(workload, plan);
  if (!examDate || examDate < today) return course;

  const room = lessonsOf(course.filter(({ date }) => date <= examDate)).length;
  if (room < courseMap.lessonsLeft)
    return outline.exam ? timetableOf(workload, plan, worthMost(outline.exam, courseMap, room)) : course;
  const rounds = hasPlacement(outline) ? freeRounds(workload, plan, course, examDate) : [];
  return rounds.length > 0 ? [...course, ...fillRounds(workload, rounds, examDate)] : course;
}

/** The concepts whose lessons end after the exam, and about how many of its marks they carry. */
export function leftOutOf({ modules, exam }: CourseOutline, timetable: DatedSession[], examDate: LocalDate) {
  const late = new Set(
    lessonsOf(timetable.filter(({ date }) => date > examDate)).map(({ conceptId }) => conceptId),
  );
  const isLate = ({ id }: { id: string }) => late.has(id);
  return {
    labels: modules.flatMap(({ concepts }) => concepts.filter(isLate).map(({ label }) => label)),
    marks: exam && Math.round(sumBy(conceptMarksOf(exam).filter(isLate), ({ outOf }) => outOf)),
  };
}
