import { daysBetween } from '../core/dates';
import { deadlineOf, type LivePathway } from '../pathways/livePathway';
import { lessonsCovered, nextAssessment } from '../pathways/nextAssessment';
import type { DatedSession } from '../pathways/timetable';
import { mocksInTurn } from './nextMock';
import { DAYS_BETWEEN_MOCKS, practiceToday } from './runUp';

type Step = Exclude<DatedSession, { kind: 'lessons' }>;

/** The one thing that Assessments suggests. Null when all is passed and there is no exam. */
export function nextStepOf(livePathway: LivePathway): Step | null {
  const { pathway, outline, progress, courseMap, timetable, today: date } = livePathway;
  const [planned] = timetable;
  if (planned?.kind === 'practice') return planned;

  const assessment = nextAssessment(livePathway);
  const assess: Step | null = assessment && { date, kind: 'assessment', assessment };
  const isDue =
    assessment &&
    pathway.requiredAssessmentIds.includes(assessment.id) &&
    lessonsCovered(livePathway, assessment) === 1;
  if (isDue || !outline.exam || (pathway.assignment && assess)) return assess;

  const last = progress.mocks?.at(-1);
  // A whole paper on untaught work helps only someone who is working towards a date, or has chosen to sit one.
  if (assess && courseMap.lessonsLeft > 0 && !last && !deadlineOf(pathway, date)) return assess;

  const [mock] = mocksInTurn(outline.exam, progress.mocks ?? []);
  const isTooSoon = last?.minutesLeft === 0 && daysBetween(last.date, date) < DAYS_BETWEEN_MOCKS.fewest;
  if (mock && !isTooSoon) return { date, kind: 'mock', ...mock };
  return (
    (courseMap.lessonsLeft > 0 && assess) || { date, kind: 'practice', concepts: practiceToday(livePathway) }
  );
}
