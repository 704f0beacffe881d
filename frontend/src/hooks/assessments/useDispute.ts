import { attemptPath, type Attempt } from '@stepwell/domain/assessments/attempt';
import { markScenario } from '@stepwell/domain/assessments/callables';
import { useMutation } from '@tanstack/react-query';
import { callStep } from '../../services/outbox/item';
import { useLearner } from '../app/useLearner';

export function useDispute({ id }: Attempt) {
  const { outbox } = useLearner();
  return useMutation({
    mutationFn: (note: string) =>
      outbox.add({
        label: 'Your query about a mark',
        steps: [
          { type: 'merge', path: attemptPath(id), data: { dispute: { note } } },
          callStep(markScenario, { attemptId: id }),
        ],
      }),
  });
}
