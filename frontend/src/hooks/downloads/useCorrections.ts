import { useQueries } from '@tanstack/react-query';
import { correctDownloads } from '../../services/downloads/corrections';
import { useLearner } from '../app/useLearner';
import { useLivePathways } from '../pathways/usePathways';

/** Brings corrections to whatever is downloaded. After a failure the old copies stay, until the next connection. */
export function useCorrections(): void {
  const learner = useLearner();
  useQueries({
    queries: (useLivePathways().data ?? []).map((livePathway) => ({
      queryKey: ['corrections', livePathway.pathway.id, livePathway.outline.contentStamp],
      queryFn: () => correctDownloads(learner, livePathway).then(() => true),
      staleTime: Infinity,
      retry: false,
    })),
  });
}
