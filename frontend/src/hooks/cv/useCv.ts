import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { cvItemsOf, type CvItem } from '@stepwell/domain/cv/items';
import type { SavedCv } from '@stepwell/domain/cv/savedCv';
import { useQueries } from '@tanstack/react-query';
import { loadingFrom, loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { CATALOGUE_TIMING } from '../goals/useCatalogue';
import { usePastJobs } from '../goals/usePastJobs';
import { useRecord } from '../record/useRecord';
import { useSavedRoute } from '../routes/useSavedRoute';
import { useSavedCv } from './useSavedCv';

export interface Cv {
  saved: SavedCv;
  items: CvItem[];
  /** Past jobs or earlier goals are on their way. */
  filling: boolean;
  /** Some of those could not be loaded. */
  incomplete: boolean;
}

/** Only each title is kept for offline use, not the job's whole page. */
function useJobTitles(goalRefs: string[]) {
  const { server } = useLearner();
  return useQueries({
    queries: goalRefs.map((goalRef) => ({
      queryKey: ['jobTitle', goalRef],
      async queryFn() {
        const reply = await server.call(readCatalogue, { view: 'goal', goalType: 'job', goalRef });
        return reply.view === 'goal' ? [{ goalRef, title: reply.goal.title }] : [];
      },
      gcTime: Infinity,
      meta: { keep: true },
      ...CATALOGUE_TIMING,
    })),
  }).map((query) => loadingOf(query, query.data));
}

/** Without `whole`, it leaves out all but the latest finished goal. */
export function useCv({ whole }: { whole: boolean }): Loading<Cv> {
  const saved = useSavedCv();
  const route = useSavedRoute();
  const latest = useRecord(false);
  const record = useRecord(whole && !!latest.data?.earlierGoals);
  const { pastJobs } = usePastJobs();
  const titles = useJobTitles((pastJobs.data ?? []).map(({ goalRef }) => goalRef));
  const goals = (record.data ?? latest.data)?.goals;
  const awaited = [record, pastJobs, ...titles].filter(({ data }) => !data);
  return loadingFrom(
    [saved, route, latest],
    saved.data &&
      route.data &&
      goals && {
        saved: saved.data,
        items: cvItemsOf(saved.data, {
          ...route.data,
          goals,
          pastJobs: titles.flatMap(({ data }) => data ?? []),
        }),
        filling: awaited.some(({ error }) => !error),
        incomplete: awaited.some(({ error }) => error),
      },
  );
}
