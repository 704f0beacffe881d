import { act, type Action } from '@stepwell/domain/session/machine';
import { whenReady } from '@stepwell/domain/session/advance';
import type { Course, Setting } from '@stepwell/domain/session/setting';
import type { Session } from '@stepwell/domain/session/state';
import { useState } from 'react';
import { usePredictorWeights } from '../adaptation/usePredictorWeights';
import { useLearnerModel, useTeachingPlan } from '../adaptation/useTeachingPlan';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useSessionParts } from './useSessionParts';

/** A sitting in progress, as every part of its screen sees it. */
export interface LiveSession {
  session: Session;
  setting: Setting;
  dispatch: (...actions: Action[]) => void;
}

export function useSession(opened: Session, course: Course) {
  const [session, setSession] = useState(opened);
  const { awaited, ...content } = useSessionParts(session, course);
  const setting: Setting = {
    ...course,
    ...content,
    plan: useTeachingPlan(),
    learner: useLearnerModel(),
    concepts: useObservable(useLearner().progress).concepts,
    weights: usePredictorWeights(session.courseId),
  };

  const ready = whenReady(session, setting);
  if (ready !== session) setSession(ready);

  function dispatch(...actions: Action[]) {
    const now = Date.now();
    setSession((current) => actions.reduce((before, action) => act(before, action, setting, now), current));
  }

  const live: LiveSession = { session, setting, dispatch };
  return { live, awaited };
}
