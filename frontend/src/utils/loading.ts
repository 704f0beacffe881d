import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import type { WritingProgress } from '@stepwell/domain/courses/writing';
import type { UseQueryResult } from '@tanstack/react-query';

/** What a reading hook returns. Saved data stays when a refresh fails, so look at `data` first. */
export interface Loading<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => void;
  /** Set while the server is writing what is awaited. */
  writing?: WritingProgress;
}

const OFFLINE = new Failure('offline', MESSAGES.offline);

/** A query that is waiting for a connection reads as offline, so no screen shows an endless skeleton. */
export function loadingOf<T>(
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown },
  data: T | undefined,
): Loading<T> {
  const failure = query.isFetching ? null : query.error;
  return { data, error: query.isPaused ? OFFLINE : failure, refetch: () => void query.refetch() };
}

/** Something worked out from several reads. */
export function loadingFrom<T>(sources: Loading<unknown>[], data: T | undefined): Loading<T> {
  return {
    data,
    error: sources.find((source) => source.data === undefined && source.error)?.error ?? null,
    refetch: () => sources.forEach((source) => source.refetch()),
    writing: sources.find(({ writing }) => writing)?.writing,
  };
}
