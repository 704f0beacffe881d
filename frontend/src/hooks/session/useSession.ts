import { act, type Action } from '@stepwell/domain/session/machine';
import { whenReady } from '@stepwell/domain/session/advance';
import type { Course, SessionContext } from '@stepwell/domain/session/context';
import type { Session, StepOf } from '@stepwell/domain/session/state';
import { startTransition, useState } from 'react';
import { observable, type Observable } from '../../services/observable';
import { usePredictorWeights } from '../adaptation/usePredictorWeights';
import { useLearnerModel, useTeachingPlan } from '../adaptation/useTeachingPlan';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useGroundwork } from './useGroundwork';
import { useSessionParts } from './useSessionParts';

/** An open question, and the same question with its verdict. */
type Checked = Record<'before' | 'after', StepOf<'question'>>;

/** A session in progress, as every part of its screen sees it. */
export interface LiveSession {
  session: Session;
  context: SessionContext;
  dispatch: (...actions: Action[]) => void;
  /** It changes a moment before `session`, so that a verdict need not wait for the whole screen to be drawn. */
  lastChecked: Observable<Checked | null>;
}

function checkedBy({ step: before }: Session, outcome: () => Session): Checked | null {
  if (before.kind !== 'question' || before.marked) return null;
  const { step: after } = outcome();
  return after.kind === 'question' && (after.marked || after.missed !== before.missed)
    ? { before, after }
    : null;
}

export function useSession(opened: Session, course: Course) {
  const [session, setSession] = useState(opened);
  const [lastChecked] = useState(() => observable<Checked | null>(null));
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
    const changed = (current: Session) =>
      actions.reduce((before, action) => act(before, action, context, now), current);
    const checked = actions[0]?.type === 'next' && checkedBy(session, () => changed(session));
    if (!checked) return setSession(changed);
    lastChecked.set(checked);
    startTransition(() => setSession(changed));
  }

  const live: LiveSession = { session, context, dispatch, lastChecked };
  const onCounted = (counted: Session['counted']) => setSession((current) => ({ ...current, counted }));
  return { live, awaited, onCounted };
}
