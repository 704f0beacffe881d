import type { Message } from '@stepwell/domain/progress/sessionLog';
import { hasEarned } from '@stepwell/domain/session/log';
import { stageOf, type Session } from '@stepwell/domain/session/state';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components/kit/Toast';
import { useGo } from '../../navigation/useGo';
import { useLastSummary } from './useLastSummary';
import type { SavedSession } from './useSavedSession';

/** Saves a session at every change. It counts each lesson as it is finished, and the rest when the session ends. */
export function useSessionEnd(
  session: Session,
  messages: Message[],
  { save, countLessons, count }: SavedSession,
  onCounted: (counted: Session['counted']) => void,
) {
  const go = useGo();
  const toast = useToast();
  const { saveSummary } = useLastSummary();
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: async () => saveSummary(await count({ ...session, messages })),
  });
  const isFinishing = isPending || isSuccess;
  const finish = () => mutate(undefined, { onSuccess: () => go.instead('SessionSummary') });

  useEffect(() => {
    if (!isFinishing) void save({ ...session, messages });
  }, [session, messages, save, isFinishing]);

  const lessonsFinished = session.checkpoints.length;
  const onLesson = useEffectEvent(() =>
    countLessons({ ...session, messages }).then(onCounted, toast.failure),
  );
  useEffect(() => {
    if (lessonsFinished > 0) void onLesson();
  }, [lessonsFinished]);

  const hasEnded = session.step.kind === 'end';
  const onEnd = useEffectEvent(finish);
  useEffect(() => {
    if (hasEnded) onEnd();
  }, [hasEnded]);

  const onLeave = useEffectEvent(() => {
    // A session of lessons stays open, so that what follows still counts as the same session.
    const isOver = session.kind === 'revision' || stageOf(session)?.kind === 'check';
    if (!isFinishing && isOver && hasEarned(session)) count({ ...session, messages }).catch(toast.failure);
  });
  useEffect(() => () => onLeave(), []);

  return { finish, error, isFinishing };
}
