import type { Career } from '@stepwell/domain/careers/published';
import { routesFor, type SavedRoute } from '@stepwell/domain/routes/savedRoute';
import { startingPointSchema, type StartingPoint } from '@stepwell/domain/routes/startingPoint';
import { useState } from 'react';
import { useToday } from '../app/useToday';
import { useDeclaredSkills } from '../goals/useHoldings';

/** A job's ways in for this learner. They follow each answer at once, before the starting point is saved. */
export function useWaysIn(career: Career, saved: SavedRoute) {
  const today = useToday();
  const pastJobs = useDeclaredSkills().data?.pastJobs;
  const [answers, setAnswers] = useState<Partial<StartingPoint>>({});
  const [picked, pick] = useState<string>();
  const isMine = saved.jobId === career.guide.id;

  function planWith(given: Partial<StartingPoint>) {
    const start = saved.start ?? startingPointSchema.parse({ ...given, statedOn: today });
    const { routes, reason } = routesFor(career, { ...saved, start }, { today, pastJobs });
    const wanted = picked ?? (isMine ? saved.wayId : null);
    return { routes, reason, chosen: routes.find(({ wayId }) => wayId === wanted) ?? routes[0] };
  }
  return { ...planWith(answers), career, saved, isMine, answers, setAnswers, pick, planWith };
}
export type WaysInState = ReturnType<typeof useWaysIn>;
