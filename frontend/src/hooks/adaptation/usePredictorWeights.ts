import {
  DAY_ONE_WEIGHTS,
  weightsPath,
  weightsSchema,
  type Weights,
} from '@stepwell/domain/adaptation/predictor';
import { DAY_MS } from '@stepwell/domain/core/dates';
import { useQuery } from '@tanstack/react-query';
import { useLearner } from '../app/useLearner';

const usable = (stored: unknown) => weightsSchema.safeParse(stored).data;

/** A course's refitted weights, kept for offline use. Until there are some in this app's format, the day-one weights. */
export function usePredictorWeights(courseId: string): Weights {
  const { server } = useLearner();
  const { data } = useQuery({
    queryKey: ['predictorWeights', courseId],
    queryFn: () => server.read(weightsPath(courseId)),
    select: usable,
    staleTime: DAY_MS,
    meta: { keep: true },
  });
  return data ?? DAY_ONE_WEIGHTS;
}
