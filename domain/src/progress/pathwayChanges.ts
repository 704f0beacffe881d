import { preparationAfter } from '../exams/results';
import type { AttemptEvent, ProgressEvent, SessionEvent } from './event';
import { hasCheckedPass, isCheckedPass } from './proof';
import { isOwnStudy } from './sessionLog';
import type { PathwayProgress } from './state';

export function pathwayAfter(progress: PathwayProgress, event: ProgressEvent): PathwayProgress {
  return event.type === 'session' ? afterSession(progress, event) : afterAttempt(progress, event);
}

function afterSession(progress: PathwayProgress, event: SessionEvent): PathwayProgress {
  const { lastStudied } = progress;
  const isPlanned = event.lessons.length > 0 || (event.kind === 'selfStudy' && event.completed);
  const isLatest = isPlanned && event.localDate >= (lastStudied?.date ?? '');
  const lessonsDone = [...new Set([...progress.lessonsDone, ...event.lessons.map(({ id }) => id)])];
  const thatDay = lastStudied?.date === event.localDate ? lastStudied : null;
  const studied = {
    date: event.localDate,
    sessions: (thatDay?.sessions ?? 0) + (event.earlier ? 0 : 1),
    lessons: (thatDay?.lessons ?? 0) + lessonsDone.length - progress.lessonsDone.length,
  };
  return {
    ...progress,
    ...preparationAfter(progress, event),
    lessonsDone,
    testedOut: [...new Set([...progress.testedOut, ...event.shownIds])],
    lastStudied: isLatest ? studied : lastStudied,
    ...(isOwnStudy(event) && { minutesLogged: (progress.minutesLogged ?? 0) + event.minutes }),
  };
}

/** A pass stands, whatever a later attempt scores. */
function afterAttempt(progress: PathwayProgress, event: AttemptEvent): PathwayProgress {
  const before = progress.assessments[event.assessmentId];
  const scores = [before?.bestScore, event.score].filter((score) => typeof score === 'number');
  const passedOn = before?.passedOn ?? (event.passed ? event.localDate : null);
  const { score, localDate: on } = event;
  const isBest =
    event.passed &&
    score !== null &&
    score > (before?.bestPass?.score ?? -1) &&
    score >= (before?.bestScore ?? 0);
  const bestPass = isBest ? { on, score } : before?.bestPass;
  const result = {
    attempts: Math.max(before?.attempts ?? 0, event.attemptNumber),
    bestScore: scores.length > 0 ? Math.max(...scores) : null,
    passedOn,
    ...(bestPass && { bestPass }),
    ...(passedOn && !hasCheckedPass(before) && !isCheckedPass(event) && { selfMarked: true }),
  };
  return { ...progress, assessments: { ...progress.assessments, [event.assessmentId]: result } };
}
