import { NO_CHOICES, type ProfileChoices } from '@stepwell/domain/profile/profile';
import { useToast } from '../../components/kit/Toast';
import { useLearner } from '../app/useLearner';
import { useProfile, useSaveProfile } from '../profile/useProfile';
import { useTeachingPlan } from './useTeachingPlan';

export function useProfileReset() {
  const { adjustments, display, resetAt } = useProfile();
  const { readableText, creamPage } = useTeachingPlan();
  const saveProfile = useSaveProfile();
  const { outbox } = useLearner();
  const toast = useToast();

  // The font, text size and colours stay, because a learner may need them to get through Discover again.
  const adjustmentsLeft = {
    ...Object.fromEntries(Object.keys(adjustments).map((key) => [key, null])),
    readableText: readableText || null,
    creamPage: creamPage || null,
  };

  async function reset(changes: Partial<ProfileChoices>) {
    // Only a later time is a new reset, and this device's clock may be behind.
    const kept = await saveProfile({ ...changes, resetAt: Math.max(Date.now(), resetAt + 1) });
    // The server forgets at its next sync, so one is queued behind the change.
    if (kept) await outbox.add({ label: 'Your reset', steps: [], earns: true }).catch(toast.failure);
    return kept;
  }

  return {
    forgetInferences: () => reset({ puzzleAnswers: {} }),
    clearProfile: () => reset({ ...NO_CHOICES, display, adjustments: adjustmentsLeft }),
  };
}
