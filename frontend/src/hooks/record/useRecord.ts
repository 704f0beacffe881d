import { ATTEMPTS, attemptSchema } from '@stepwell/domain/assessments/attempt';
import { recordOf, type GoalRecord } from '@stepwell/domain/assessments/record';
import { MOST_SHARED_PHOTOS, photosIn } from '@stepwell/domain/assessments/sharedRecord';
import { Failure } from '@stepwell/domain/core/failure';
import type { RealResult } from '@stepwell/domain/routes/marks';
import type { SignOffs } from '@stepwell/domain/teams/observation';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { printablePicture, shareAsPdf } from '../../services/device/share';
import { recordHtml } from '../../services/record/recordHtml';
import type { ListQuery } from '../../services/services';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useOwnCollection } from '../app/useOwnData';
import { useToday } from '../app/useToday';
import { useOwnFiles } from '../assessments/useOwnFiles';
import { eachOnce } from '../pathways/useChosenPathway';
import { useCompletedPathways, useLivePathways } from '../pathways/usePathways';
import { useAccount } from '../profile/useAccount';
import { useProgress } from '../progress/useProgress';
import { useEntriesMissing, useEvidenceEntries } from './useEvidenceEntries';

/** Progress holds the passes. Attempts add their evidence and who marked them; a disputed pass is `needsReview`. */
const WRITTEN_PASSES: ListQuery = {
  where: { type: ['scenario', 'portfolio', 'practical'], status: ['passed', 'needsReview'] },
  limit: 200,
};

/** Firestore allows a query 30 combinations of values, and each pathway makes six. */
const MOST_NAMED_PATHWAYS = 5;

interface LearnerRecord {
  name: string;
  goals: GoalRecord[];
  /** Finished goals that are not among `goals`. */
  earlierGoals: number;
  entriesMissing: boolean;
}

/** On these pathways or, with null, on every one. */
function useWrittenPasses(pathwayIds: string[] | null) {
  const named = pathwayIds && pathwayIds.length <= MOST_NAMED_PATHWAYS ? pathwayIds.join() : null;
  const query = useMemo(
    () =>
      named === null
        ? WRITTEN_PASSES
        : { ...WRITTEN_PASSES, where: { ...WRITTEN_PASSES.where, pathwayId: named.split(',') } },
    [named],
  );
  return useOwnCollection(ATTEMPTS, query, attemptSchema);
}

/** The open goals and the latest finished one or, with `whole`, every goal. */
export function useRecord(whole: boolean): Loading<LearnerRecord> {
  const account = useAccount();
  const progress = useProgress();
  const open = useLivePathways();
  const completed = useCompletedPathways(whole ? 'all' : 'latest');
  const livePathways = eachOnce(open.data, completed.data);
  const finished = progress.data?.summary.totals.pathwaysCompleted ?? 0;
  const earlierGoals = whole ? 0 : Math.max(0, finished - 1);
  const attempts = useWrittenPasses(
    progress.data && earlierGoals === 0 ? null : livePathways.map(({ pathway }) => pathway.id),
  );
  const written = attempts.data ?? (attempts.error && []);
  const entries = useEvidenceEntries();
  const entriesMissing = useEntriesMissing();
  const record = account.data &&
    open.data &&
    (completed.data || (completed.error && !whole)) &&
    progress.data &&
    entries &&
    written && {
      name: account.data.displayName,
      goals: recordOf(livePathways, progress.data.concepts, written, entries, entriesMissing),
      earlierGoals,
      entriesMissing,
    };
  return loadingFrom([account, open, completed, progress], record || undefined);
}

export function useShareRecord() {
  const today = useToday();
  const files = useOwnFiles();
  return useMutation({
    async mutationFn({
      name,
      goals,
      results,
      signOffs,
    }: Pick<LearnerRecord, 'name' | 'goals'> & { results: RealResult[]; signOffs: SignOffs[] }) {
      const photos = photosIn(goals);
      if (photos.length > MOST_SHARED_PHOTOS)
        throw new Failure(
          'limit',
          `A PDF holds up to ${MOST_SHARED_PHOTOS} photos. Untick some, then try again.`,
        );
      const pictures = new Map<string, string>();
      for (const photo of photos)
        pictures.set(photo.id, await printablePicture(await files.addressOf(photo), photo));
      await shareAsPdf(
        recordHtml(name, goals, today, pictures, results, signOffs),
        `Stepwell record ${today}.pdf`,
      );
    },
  });
}
