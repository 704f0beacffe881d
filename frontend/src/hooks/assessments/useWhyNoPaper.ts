import { isWaiting } from '@stepwell/domain/assessments/attempt';
import type { QuizBank } from '@stepwell/domain/assessments/callables';
import type { Hold } from '@stepwell/domain/assessments/sights';
import { useEffect, useEffectEvent } from 'react';
import type { Loading } from '../../utils/loading';
import type { AssessmentContext } from './useAssessment';
import { useAttempts, useUnsentAttempts } from './useAttempts';

/** A device's clock can be ahead of the server's, so a wait that looks over is asked about again. */
const ASK_AGAIN_MS = 20_000;

/** Why an assigned quiz has no paper to start. `spent` lasts until the server is reached. */
export type NoPaper = Hold | 'marking' | 'spent';

/** Null when the quiz can be started. The server decides, and is asked again when a wait ends. */
export function useWhyNoPaper(
  { ids }: AssessmentContext,
  { data: bank, refetch }: Loading<QuizBank>,
): NoPaper | null {
  const attempts = useAttempts(ids).data ?? [];
  const unsent = useUnsentAttempts();
  const hold = bank?.sealed ? bank.hold : undefined;
  const until = hold?.reviseIds.length === 0 ? hold.until : null;
  const askAgain = useEffectEvent(refetch);
  useEffect(() => {
    if (until === null) return;
    const timer = setInterval(() => Date.now() >= until && askAgain(), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [until]);

  if (!bank?.sealed) return null;
  const refusedIds = unsent.flatMap(({ item, attempt }) => (item.refusal ? attempt.id : []));
  const handedIn = [...attempts, ...unsent.map(({ attempt }) => attempt)].find(
    ({ id, bankVersion }) => bankVersion === bank.version && !refusedIds.includes(id),
  );
  if (!handedIn) return hold ?? null;
  return isWaiting(handedIn) ? 'marking' : 'spent';
}
