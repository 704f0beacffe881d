import { reportMistake, type MistakeReport, type QuoteReport } from '@stepwell/domain/courses/callables';
import { useMutation } from '@tanstack/react-query';
import { callStep } from '../../services/outbox/item';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

export type Reported =
  | Omit<MistakeReport, 'id' | 'note'>
  | Omit<QuoteReport, 'id' | 'note'>
  | { guideId: string }
  | { topicId: string };

/** Queues a report, so that it can be made offline. */
export function useReportMistake() {
  const { outbox } = useLearner();
  const { newId } = useServices();
  return useMutation({
    mutationFn: (report: Reported & { note: string }) =>
      outbox.add({ label: 'Mistake report', steps: [callStep(reportMistake, { ...report, id: newId() })] }),
  });
}
