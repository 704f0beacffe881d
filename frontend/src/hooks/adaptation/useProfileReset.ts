import { NO_CHOICES, type ProfileChoices } from '@stepwell/domain/profile/profile';
import { useToast } from '../../components/kit/Toast';
import { useLearner } from '../app/useLearner';
import { useProfile, useSaveProfile } from '../profile/useProfile';
import { useTeachingPlan } from './useTeachingPlan';

export function useProfileReset() {
  const { adjustments } = useProfile();
  const { readableText, creamPage } = useTeachingPlan();
  const saveProfile = useSaveProfile();
  const { outbox } = useLearner();
  const toast = useToast();

  // The font and page colour stay, because a learner may need them to get through Discover again.
  const adjustmentsLeft = {
    ...Object.fromEntries(Object.keys(adjustments).map((key) => [key, null])),
    readableText: readableText || null,
    creamPage: creamPage || null,
  };

  async function reset(changes: Partial<ProfileChoices>) {
    const kept = await saveProfile({ ...changes, resetAt: Date.now() });
    // The server forgets at its next sync, so one is queued behind the change.
    if (kept) await outbox.add({ label: 'Your reset', steps: [], earns: true }).catch(toast.failure);
    return kept;
  }

  return {
    forgetInferences: () => reset({ puzzleAnswers: {} }),
    clearProfile: () => reset({ ...NO_CHOICES, adjustments: adjustmentsLeft }),
  };
}
