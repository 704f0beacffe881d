import type { Message } from '@stepwell/domain/progress/sessionLog';
import { hasEarned } from '@stepwell/domain/session/log';
import type { Session } from '@stepwell/domain/session/state';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components/kit/Toast';
import { useGo } from '../../navigation/useGo';
import { useLastSummary } from './useLastSummary';
import type { SavedSession } from './useSavedSession';

/** Saves a session at every change, and counts it when it ends or when the learner leaves with something earned. */
export function useSessionEnd(session: Session, messages: Message[], { save, count }: SavedSession) {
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

  const hasEnded = session.step.kind === 'end';
  const onEnd = useEffectEvent(finish);
  useEffect(() => {
    if (hasEnded) onEnd();
  }, [hasEnded]);

  const onLeave = useEffectEvent(() => {
    if (!isFinishing && hasEarned(session)) count({ ...session, messages }).catch(toast.failure);
  });
  useEffect(() => () => onLeave(), []);

  return { finish, error, isFinishing };
}
