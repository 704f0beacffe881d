import { exportData, gatherExport, type DataExport } from '@stepwell/domain/account/dataExport';
import { localDateOf } from '@stepwell/domain/core/dates';
import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../components/kit/Toast';
import { shareFile, shareFileAt } from '../../services/device/share';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** Two presses, because a browser lets a page save a file only just after one. */
export function useExport() {
  const { server } = useLearner();
  const gather = useMutation({
    gcTime: 0,
    mutationFn: () => gatherExport((input) => server.call(exportData, input), Date.now()),
  });
  const save = useMutation({
    gcTime: 0,
    mutationFn: ({ text }: DataExport) =>
      shareFile({
        name: `stepwell-data-${localDateOf(new Date())}.json`,
        mime: 'application/json',
        content: text,
      }),
  });
  return { gather, save };
}

export function useSaveEvidence({ path, ...file }: DataExport['files'][number]) {
  const { files } = useServices();
  const toast = useToast();
  return useMutation({
    mutationFn: async () => shareFileAt(await files.addressOf(path), file),
    onError: toast.failure,
  });
}
