import type { QuizBank } from '@stepwell/domain/assessments/callables';
import { hashKey, useQuery } from '@tanstack/react-query';
import { downloadQuiz, savedQuiz } from '../../services/assessments/offline';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useUnfinished } from '../courses/useUnfinished';
import type { AssessmentContext } from './useAssessment';

const FRESH_MS = 30 * 60_000;

/** The device's copy opens at once. With a connection it is then replaced, so corrections arrive. */
export function useQuizBank({ livePathway: { pathway }, assessment }: AssessmentContext): Loading<QuizBank> {
  const learner = useLearner();
  const key = [pathway.id, pathway.courseId, assessment.id, pathway.assignment !== null];
  const saved = useQuery({
    queryKey: ['savedQuiz', ...key],
    queryFn: () => savedQuiz(learner, pathway, assessment.id),
    networkMode: 'always',
    gcTime: 0,
  });
  const queryKey = ['quiz', ...key];
  const { writing } = useUnfinished()({ queryKey });
  const latest = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      downloadQuiz(learner, pathway, assessment.id, { name: hashKey(queryKey), signal }),
    enabled: saved.isFetched,
    staleTime: FRESH_MS,
    gcTime: FRESH_MS,
  });
  return { ...loadingOf(latest, latest.data ?? saved.data ?? undefined), writing };
}
