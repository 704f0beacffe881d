import { logOf } from '@stepwell/domain/session/log';
import { carriedOver, mustCountFirst, resumed } from '@stepwell/domain/session/resume';
import type { LogContext } from '@stepwell/domain/progress/sessionEvent';
import { starsOf } from '@stepwell/domain/session/position';
import { newSession, type SessionPlan } from '@stepwell/domain/session/start';
import { sessionSchema, type Session } from '@stepwell/domain/session/state';
import { summaryOf } from '@stepwell/domain/session/summary';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Loading } from '../../utils/loading';
import { useDraft } from '../app/useDraft';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import { useRecordSession } from '../progress/useRecordSession';

export type SavedSession = ReturnType<typeof useSavedSession>;

/** Opens the session saved under `name`, or a new one from `plan`. Once it is open, later plans are ignored. */
export function useSavedSession(name: string, plan: SessionPlan, course: Omit<LogContext, 'questions'>) {
  const { uid } = useLearner();
  const { newId } = useServices();
  const { draft, save } = useDraft(name, sessionSchema);
  const record = useRecordSession();
  const [{ id, now }] = useState(() => ({ id: newId(), now: Date.now() }));
  const [opened, setOpened] = useState<Session>();

  /** The log has the session's own id, so counting it again after a crash changes nothing. */
  async function count(session: Session) {
    const questions = session.asked.map(({ question }) => question);
    const counted = await record(logOf(session, uid), { ...course, questions });
    await save(carriedOver(session, newId()));
    return summaryOf(counted, starsOf(session));
  }

  const fresh = newSession(plan, id, now);
  const { mutate: countEarlier, error } = useMutation({ mutationFn: count });
  const earlier = !opened && draft && mustCountFirst(draft, fresh) ? draft : null;
  useEffect(() => {
    if (earlier) countEarlier(earlier);
  }, [earlier, countEarlier]);
  if (!opened && !earlier && draft !== undefined) setOpened(resumed(draft, fresh));

  const opening: Loading<Session> = { data: opened, error, refetch: () => earlier && countEarlier(earlier) };
  return { opening, save, count };
}
