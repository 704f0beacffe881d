import { readAiStatus } from '@stepwell/domain/ai/consent';
import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { useCallQuery } from '../app/useCall';
import { useProfile, useSaveProfile } from '../profile/useProfile';

/** False until the server has said that it has one. */
export const useHasModel = () =>
  useCallQuery(readAiStatus, {}, { keep: true, staleTime: 60 * MINUTE_MS }).data?.hasModel ?? false;

/** Null until the learner has answered. An answer goes through the outbox, ahead of any work that follows it. */
export function useAiConsent() {
  const saveProfile = useSaveProfile();
  return [useProfile().aiConsent, (aiConsent: boolean) => saveProfile({ aiConsent })] as const;
}
