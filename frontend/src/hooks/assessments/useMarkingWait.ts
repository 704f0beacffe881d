import { ATTEMPTS, type Attempt } from '@stepwell/domain/assessments/attempt';
import { markingCallFor, markScenario } from '@stepwell/domain/assessments/callables';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { collectionKey } from '../../services/account/queryCache';
import { useLearner, useOnline } from '../app/useLearner';
import { useUnsentAttempts } from './useAttempts';

/** The outbox asks first. After this long the screen asks too, to learn why it is taking a while. */
const PATIENCE_MS = 8000;

function useResultOfMarking() {
  const { outbox, queryClient, refreshProgress } = useLearner();
  return async (marking: Promise<unknown>) => {
    const outcome = await marking;
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: collectionKey(ATTEMPTS) }),
      refreshProgress(),
    ]);
    void outbox.flush();
    return outcome;
  };
}

export function useLateMarking(attemptId: string) {
  const { server, outbox } = useLearner();
  const showResultOf = useResultOfMarking();
  return useMutation({
    async mutationFn() {
      // The consent may have been given a moment ago.
      await outbox.flush();
      return showResultOf(server.call(markScenario, { attemptId, late: true }));
    },
  });
}

/** Where a waiting attempt has got to. It also resumes marking that another device, or an old sign-in, began. */
export function useMarkingWait({ id, type }: Attempt) {
  const { server, outbox } = useLearner();
  const showResultOf = useResultOfMarking();
  const online = useOnline();
  const item = useUnsentAttempts().find(({ attempt }) => attempt.id === id)?.item;
  const stored = !item || item.stepsDone >= item.steps.length - 1;

  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const ask = (withoutModel: boolean) =>
    showResultOf(
      withoutModel
        ? server.call(markScenario, { attemptId: id, withoutModel })
        : server.call(markingCallFor(type), { attemptId: id }),
    );
  const leavingModel = useMutation({ mutationFn: () => ask(true) });
  const asking = useQuery({
    queryKey: ['marking', id],
    queryFn: () => ask(false),
    enabled: slow && stored && !item?.refusal,
    gcTime: 0,
  });

  return {
    online,
    stored,
    slow,
    unsentFileIds:
      item?.steps.slice(item.stepsDone).flatMap((step) => (step.type === 'upload' ? step.name : [])) ?? [],
    refusal: item?.refusal ?? null,
    error: asking.isFetching ? null : (leavingModel.error ?? asking.error),
    /** Stops waiting for a model that is failing. */
    withoutModel: { busy: leavingModel.isPending, onPress: () => leavingModel.mutate() },
    retry: () => void (item && (item.refusal || !stored) ? outbox.retry(item) : asking.refetch()),
  };
}
