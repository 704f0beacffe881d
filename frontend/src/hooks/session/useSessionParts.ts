import { LESSONS_AHEAD, lessonRequests, revisionKeys } from '@stepwell/domain/session/parts';
import type { Course } from '@stepwell/domain/session/context';
import { lessonStagesOf, stageOf, type Session } from '@stepwell/domain/session/state';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { partFileName } from '../../services/downloads/downloads';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { partsQuery } from '../courses/useCourseParts';
import { useUnfinished } from '../courses/useUnfinished';

/** The request that a waiting step depends on. */
export interface AwaitedContent extends Loading<unknown> {
  /** Set when a lesson has reached a question that has not come. It lets the lesson go on with none. */
  goWithout?: () => void;
}

/** A session's content as it arrives. Each lesson is its own request, made once the one before it has an answer. */
export function useSessionParts(session: Session, course: Course) {
  const { downloads, queryClient } = useLearner();
  const { courseId, kind, stages, place } = session;

  const [wanted] = useState(() => {
    const lessons = lessonRequests(session, course);
    const revision = revisionKeys(session, course);
    const isHere = (key: (typeof revision)[number]) => downloads.sizes.get().has(partFileName(courseId, key));
    const queryFor = (keys: typeof revision) => partsQuery(downloads, courseId, keys);
    return {
      lessons: lessons.map(queryFor),
      here: queryFor(revision.filter(isHere)),
      away: queryFor(revision.filter((key) => !isHere(key))),
      isDownloaded: lessons[0]?.every(isHere) ?? revision.some(isHere),
    };
  });

  const reached = lessonStagesOf({ stages: stages.slice(0, place) }).length;
  const isAnswered = (query: (typeof wanted.lessons)[number] | undefined) =>
    !query || (queryClient.getQueryState(query.queryKey)?.status ?? 'pending') !== 'pending';
  const lessons = useQueries({
    queries: wanted.lessons.map((query, index) => ({
      ...query,
      enabled:
        index <= reached || (index <= reached + LESSONS_AHEAD && isAnswered(wanted.lessons[index - 1])),
    })),
  });
  const here = useQuery(wanted.here);
  const away = useQuery(wanted.away);

  // A revision session with nothing on the device has nothing to show, so only then is a failure its own.
  const hasNothing = kind === 'revision' && !here.data?.length && !away.data;
  const stage = stageOf(session);
  const lessonPlace = stage?.kind === 'lesson' ? reached : -1;
  const request = lessons[lessonPlace] ?? away;
  const isAtQuestion = session.step.kind === 'waiting' && session.queue.length > 0;
  // A request that was made ahead may have failed minutes ago, so it gets a new try on arrival.
  const onArrival = useEffectEvent(() => request.isError && request.refetch());
  useEffect(() => void onArrival(), [place, isAtQuestion]);

  const unfinished = useUnfinished();
  const [placeWithoutQuestions, setPlaceWithoutQuestions] = useState(-1);
  const lacksBank = stage?.kind === 'lesson' && !request.data && placeWithoutQuestions !== place;
  const awaited: AwaitedContent = {
    ...loadingOf(request, undefined),
    writing: unfinished(wanted.lessons[lessonPlace] ?? wanted.away).writing,
    goWithout: isAtQuestion ? () => setPlaceWithoutQuestions(place) : undefined,
  };
  // A warm-up is not worth waiting for the model.
  const isAwaySoon = away.isPending && !wanted.isDownloaded && !unfinished(wanted.away).writing;

  return {
    parts: [
      ...[...lessons, here, away].flatMap(({ data }) => data ?? []),
      // The first copy of a bank is the one that is used, and the latest request has the fullest.
      ...wanted.lessons.flatMap((query) => unfinished(query).soFar ?? []).reverse(),
    ],
    banksToCome: lacksBank ? [stage.conceptId] : [],
    awaitsRevision: here.isPending || hasNothing || isAwaySoon,
    awaited,
  };
}
