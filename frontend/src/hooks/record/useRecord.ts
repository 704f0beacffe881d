import { ATTEMPTS, attemptSchema } from '@stepwell/domain/assessments/attempt';
import { recordOf, type GoalRecord } from '@stepwell/domain/assessments/record';
import { useMutation } from '@tanstack/react-query';
import { shareAsPdf } from '../../services/device/share';
import { recordHtml } from '../../services/record/recordHtml';
import type { ListQuery } from '../../services/services';
import { loadingFrom, type Loading } from '../app/loading';
import { useOwnCollection } from '../app/useOwnData';
import { useToday } from '../app/useToday';
import { useChosenJourney } from '../pathways/useChosenJourney';
import { useAccount } from '../profile/useAccount';
import { useProgress } from '../progress/useProgress';

/** Progress holds the passes. Attempts add their evidence and who marked them; a disputed pass is `needsReview`. */
const WRITTEN_PASSES: ListQuery = {
  where: { type: ['scenario', 'portfolio', 'practical'], status: ['passed', 'needsReview'] },
  limit: 200,
};

interface LearnerRecord {
  name: string;
  goals: GoalRecord[];
}

export function useRecord(): Loading<LearnerRecord> {
  const account = useAccount();
  const chosen = useChosenJourney();
  const progress = useProgress();
  const attempts = useOwnCollection(ATTEMPTS, WRITTEN_PASSES, attemptSchema);
  const written = attempts.data ?? (attempts.error && []);
  const record = account.data &&
    chosen.data &&
    progress.data &&
    written && {
      name: account.data.displayName,
      goals: recordOf(chosen.data.journeys, progress.data.concepts, written),
    };
  return loadingFrom([account, chosen, progress], record ?? undefined);
}

export function useShareRecord() {
  const today = useToday();
  return useMutation({
    mutationFn: ({ name, goals }: LearnerRecord) =>
      shareAsPdf(recordHtml(name, goals, today), `Stepwell record ${today}.pdf`),
  });
}
