import { lessonLogsOf, logsOf } from '@stepwell/domain/session/log';
import { carriedOver, mustCountFirst, resumed } from '@stepwell/domain/session/resume';
import type { LogContext } from '@stepwell/domain/progress/sessionEvent';
import type { SessionLog } from '@stepwell/domain/progress/sessionLog';
import { starsOf } from '@stepwell/domain/session/position';
import { newSession, type SessionPlan } from '@stepwell/domain/session/start';
import { sessionSchema, type Session } from '@stepwell/domain/session/state';
import { summaryAfter, summaryOf } from '@stepwell/domain/session/summary';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Loading } from '../../utils/loading';
import { useDraft } from '../app/useDraft';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import { useRecordSession } from '../progress/useRecordSession';

type Counted = Session['counted'];
export type SavedSession = ReturnType<typeof useSavedSession>;

/** Where a pathway's next session is saved. */
export const nextSessionName = (pathwayId: string) => `session-${pathwayId}`;

/** Opens the session saved under `name`, or a new one from `plan`. Once it is open, later plans are ignored. */
export function useSavedSession(name: string, plan: SessionPlan, course: Omit<LogContext, 'questions'>) {
  const { uid } = useLearner();
  const { newId } = useServices();
  const [opened, setOpened] = useState<Session>();
  const { draft, save } = useDraft(name, sessionSchema, { subscribed: !opened });
  const record = useRecordSession();
  const [{ id, now }] = useState(() => ({ id: newId(), now: Date.now() }));
  const [counting] = useState(() => new Map<string, Promise<Counted>>());

  /** Counts each log that is not counted yet, one call at a time. Counting one again after a crash changes nothing. */
  function countLogs(session: Session, logs: SessionLog[]): Promise<Counted> {
    const questions = session.asked.map(({ question }) => question);
    async function countAfter(earlier: Promise<Counted> | undefined) {
      let counted = (await earlier?.catch(() => null)) ?? session.counted;
      for (const log of logs.slice(counted?.logs)) {
        const summary = summaryOf(await record(log, { ...course, questions }), starsOf(session));
        counted = { logs: (counted?.logs ?? 0) + 1, summary: summaryAfter(counted?.summary, summary) };
      }
      return counted;
    }
    const counted = countAfter(counting.get(session.id));
    counting.set(session.id, counted);
    return counted;
  }

  const countLessons = (session: Session) => countLogs(session, lessonLogsOf(session, uid));

  /** Ends a session. Only the learner's place in an unfinished lesson stays saved. */
  async function count(session: Session) {
    const counted = await countLogs(session, logsOf(session, uid));
    await save(carriedOver(session, newId()));
    return counted?.summary ?? null;
  }

  const fresh = newSession(plan, id, now);
  const { mutate: countEarlier, error } = useMutation({ mutationFn: count });
  const earlier = !opened && draft && mustCountFirst(draft, fresh) ? draft : null;
  useEffect(() => {
    if (earlier) countEarlier(earlier);
  }, [earlier, countEarlier]);
  if (!opened && !earlier && draft !== undefined) setOpened(resumed(draft, fresh));

  const opening: Loading<Session> = { data: opened, error, refetch: () => earlier && countEarlier(earlier) };
  return { opening, save, countLessons, count };
}
