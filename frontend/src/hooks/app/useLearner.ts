import { createContext, useContext } from 'react';
import type { Learner } from '../../services/account/openLearner';
import { useObservable } from './useObservable';

export const LearnerContext = createContext<Learner | null>(null);

/** The signed-in account's own server, outbox, files and progress. */
export function useLearner(): Learner {
  const learner = useContext(LearnerContext);
  if (!learner) throw new Error('useLearner needs a signed-in account.');
  return learner;
}

/** False with no connection, and also with one that passes no data. */
export function useOnline(): boolean {
  return useObservable(useLearner().online);
}
