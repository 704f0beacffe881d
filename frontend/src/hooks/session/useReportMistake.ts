import { reportMistake, type MistakeReport } from '@stepwell/domain/courses/callables';
import { useMutation } from '@tanstack/react-query';
import { callStep } from '../../services/outbox/item';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** Queues a report, so that it can be made offline. */
export function useReportMistake() {
  const { outbox } = useLearner();
  const { newId } = useServices();
  return useMutation({
    mutationFn: (report: Omit<MistakeReport, 'id'>) =>
      outbox.add({ label: 'Mistake report', steps: [callStep(reportMistake, { ...report, id: newId() })] }),
  });
}
