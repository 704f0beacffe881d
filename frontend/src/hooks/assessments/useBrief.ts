import type { Brief, WrittenBrief } from '@stepwell/domain/assessments/brief';
import { briefVersionOf, TASK_CHANGED } from '@stepwell/domain/assessments/briefVersion';
import { useEffect, useEffectEvent } from 'react';
import { partFileName } from '../../services/downloads/downloads';
import type { Loading } from '../../utils/loading';
import { useLearner, useOnline } from '../app/useLearner';
import { useCourseParts } from '../courses/useCourseParts';
import type { AssessmentContext } from './useAssessment';
import { useAttempts } from './useAttempts';

/** The device's copy of a task, which is fetched again once the server has said that it is out of date. */
export function useBrief({ ids, livePathway: { outline } }: AssessmentContext): Loading<Brief> {
  const { downloads } = useLearner();
  const online = useOnline();
  const key = { kind: 'brief', id: ids.assessmentId } as const;
  const parts = useCourseParts(outline.id, [key]);
  const brief = parts.data?.[0]?.brief;
  const [latest] = useAttempts(ids).data ?? [];

  const outdated =
    latest?.problem === TASK_CHANGED && !!brief && latest.briefVersion === briefVersionOf(brief);
  const replace = useEffectEvent(() => downloads.remove([partFileName(outline.id, key)]).then(parts.refetch));
  useEffect(() => {
    if (outdated && online) void replace();
  }, [outdated, online]);

  return { ...parts, data: brief };
}

export function useWrittenBrief(context: AssessmentContext): Loading<WrittenBrief> {
  const brief = useBrief(context);
  return { ...brief, data: brief.data?.type === 'staged' ? undefined : brief.data };
}
