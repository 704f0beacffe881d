import type { Callable, InputOf, OutputOf } from '@stepwell/domain/core/callable';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from './useLearner';

const UNUSED_REPLY_MS = 10 * 60_000;

/** Matches every cached reply of one callable. */
export const callKey = (callable: Callable) => ['call', callable.name] as const;

/** Reads through a callable. A null input waits. With `keep`, the reply is saved for offline use. */
export function useCallQuery<C extends Callable>(
  callable: C,
  input: InputOf<C> | null,
  { keep = false, ...timing }: { keep?: boolean; staleTime?: number; refetchInterval?: number } = {},
): Loading<OutputOf<C>> {
  const { server } = useLearner();
  const query = useQuery({
    queryKey: [...callKey(callable), input],
    queryFn: input === null ? skipToken : () => server.call(callable, input),
    gcTime: keep ? Infinity : UNUSED_REPLY_MS,
    meta: { keep },
    ...timing,
  });
  return loadingOf(query, query.data);
}

/** An action that needs a connection, and fails at once without one. It stays pending until `onSuccess` ends. */
export function useCallAction<C extends Callable>(callable: C, onSuccess?: (output: OutputOf<C>) => unknown) {
  const { server } = useLearner();
  return useMutation({ mutationFn: (input: InputOf<C>) => server.call(callable, input), onSuccess });
}
