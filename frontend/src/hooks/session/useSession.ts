import { act, type Action } from '@stepwell/domain/session/machine';
import { whenReady } from '@stepwell/domain/session/advance';
import type { Course, SessionContext } from '@stepwell/domain/session/context';
import type { Session } from '@stepwell/domain/session/state';
import { useState } from 'react';
import { usePredictorWeights } from '../adaptation/usePredictorWeights';
import { useLearnerModel, useTeachingPlan } from '../adaptation/useTeachingPlan';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useGroundwork } from './useGroundwork';
import { useSessionParts } from './useSessionParts';

/** A session in progress, as every part of its screen sees it. */
export interface LiveSession {
  session: Session;
  context: SessionContext;
  dispatch: (...actions: Action[]) => void;
}

export function useSession(opened: Session, course: Course) {
  const [session, setSession] = useState(opened);
  const { awaited, ...content } = useSessionParts(session, course);
  const { concepts, summary } = useObservable(useLearner().progress);
  const context: SessionContext = {
    ...course,
    ...content,
    plan: useTeachingPlan(),
    learner: useLearnerModel(),
    concepts,
    checks: summary.checks,
    groundwork: useGroundwork(session, course),
    weights: usePredictorWeights(session.courseId),
  };

  const ready = whenReady(session, context);
  if (ready !== session) setSession(ready);

  function dispatch(...actions: Action[]) {
    const now = Date.now();
    setSession((current) => actions.reduce((before, action) => act(before, action, context, now), current));
  }

  const live: LiveSession = { session, context, dispatch };
  const onCounted = (counted: Session['counted']) => setSession((current) => ({ ...current, counted }));
  return { live, awaited, onCounted };
}
