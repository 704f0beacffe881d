import type { QuizBank } from '@stepwell/domain/assessments/callables';
import { hashKey, useQuery } from '@tanstack/react-query';
import { downloadQuiz, savedQuiz } from '../../services/assessments/offline';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useUnfinished } from '../courses/useUnfinished';
import type { AssessmentContext } from './useAssessment';

const FRESH_MS = 30 * 60_000;

/** The device's copy opens at once. With a connection it is then replaced, so corrections arrive. */
export function useQuizBank({ livePathway: { pathway }, assessment }: AssessmentContext): Loading<QuizBank> {
  const learner = useLearner();
  const sealed = pathway.assignment !== null;
  const key = [pathway.id, pathway.courseId, assessment.id, sealed];
  const saved = useQuery({
    queryKey: ['savedQuiz', ...key],
    queryFn: () => savedQuiz(learner, pathway, assessment.id),
    networkMode: 'always',
    gcTime: 0,
  });
  // A marked attempt spends a sealed paper, and a revision that reaches the server can earn the next.
  const work = [useObservable(learner.progress).summary.revision, useObservable(learner.outbox.items).length];
  const queryKey = ['quiz', ...key, ...(sealed ? work : [])];
  const { writing } = useUnfinished()({ queryKey });
  const latest = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      downloadQuiz(learner, pathway, assessment.id, { name: hashKey(queryKey), signal }),
    enabled: saved.isFetched,
    placeholderData: (previous) => (sealed && previous?.sealed ? previous : undefined),
    staleTime: sealed ? 0 : FRESH_MS,
    gcTime: sealed ? 0 : FRESH_MS,
  });
  return { ...loadingOf(latest, latest.data ?? saved.data ?? undefined), writing };
}
