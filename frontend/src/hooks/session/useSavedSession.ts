import { Failure } from '@stepwell/domain/core/failure';
import { lessonLogsOf, logsOf } from '@stepwell/domain/session/log';
import { carriedOver, mustCountFirst, resumed } from '@stepwell/domain/session/resume';
import type { LogContext } from '@stepwell/domain/progress/sessionEvent';
import type { SessionLog } from '@stepwell/domain/progress/sessionLog';
import { starsOf } from '@stepwell/domain/session/position';
import { newSession, type SessionPlan } from '@stepwell/domain/session/start';
import { sessionSchema, type Session } from '@stepwell/domain/session/state';
import { summaryAfter, summaryOf } from '@stepwell/domain/session/summary';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { watchDrafts } from '../../services/account/drafts';
import type { Loading } from '../../utils/loading';
import { useDraft } from '../app/useDraft';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import { useRecordSession } from '../progress/useRecordSession';

type Counted = Session['counted'];
export type SavedSession = ReturnType<typeof useSavedSession>;

const MOVED = new Failure(
  'conflict',
  'You opened this session in another tab. Press Try again to carry on here.',
);

/** Where a pathway's next session is saved. */
export const nextSessionName = (pathwayId: string) => `session-${pathwayId}`;
/** Where a lesson that is taken out of order is saved. */
export const chosenLessonName = (pathwayId: string) => `lesson-${pathwayId}`;

/** Opens the session saved under `name`, or a new one from `plan`. Once it is open, later plans are ignored. */
export function useSavedSession(name: string, plan: SessionPlan, course: Omit<LogContext, 'questions'>) {
  const { uid, store } = useLearner();
  const { newId } = useServices();
  const [opened, setOpened] = useState<Session>();
  const { draft, save } = useDraft(name, sessionSchema, { subscribed: !opened });
  const record = useRecordSession();
  const newVisit = () => ({ id: newId(), now: Date.now(), counting: new Map<string, Promise<Counted>>() });
  const [{ id, now, counting }, setVisit] = useState(newVisit);

  // A session runs in one tab at a time, so that neither saves over what was typed in the other.
  const [moved, setMoved] = useState(false);
  const hasMoved = useRef(false);
  useEffect(
    () => watchDrafts(store, (saved) => saved === name && setMoved((hasMoved.current = true))),
    [store, name],
  );
  function bringBack() {
    setVisit(newVisit());
    setOpened(undefined);
    setMoved((hasMoved.current = false));
  }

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
    if (hasMoved.current) return null;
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

  const opening: Loading<Session> = moved
    ? { data: undefined, error: MOVED, refetch: bringBack }
    : { data: opened, error, refetch: () => earlier && countEarlier(earlier) };
  return { opening, save, countLessons, count };
}
