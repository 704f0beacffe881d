import { useQuery } from '@tanstack/react-query';
import { resumeDownloads } from '../../services/downloads/chosen';
import { useLearner } from '../app/useLearner';
import { useLivePathways } from '../pathways/usePathways';

/** When the app opens, and whenever the connection comes back. */
export function useResumeDownloads(): void {
  const learner = useLearner();
  const open = useLivePathways().data;
  useQuery({
    queryKey: ['resumeDownloads'],
    queryFn: () => resumeDownloads(learner, open ?? []).then(() => true),
    enabled: !!open,
    refetchOnReconnect: 'always',
    staleTime: Infinity,
  });
}
