import { newProfile } from '@stepwell/domain/profile/profile';
import { useProfile, useSaveProfile } from '../profile/useProfile';
import { useTeachingPlan } from './useTeachingPlan';

export function useProfileReset() {
  const { userId, overrides } = useProfile();
  const { readableText, creamPage } = useTeachingPlan();
  const saveProfile = useSaveProfile();

  // The font and page colour stay, because a learner may need them to get through Discover again.
  const overridesLeft = {
    ...Object.fromEntries(Object.keys(overrides).map((key) => [key, null])),
    readableText: readableText || null,
    creamPage: creamPage || null,
  };
  return {
    forgetInferences: () => saveProfile({ puzzleAnswers: {}, resetAt: Date.now() }),
    clearProfile: () =>
      saveProfile({ ...newProfile(userId, 0), overrides: overridesLeft, resetAt: Date.now() }),
  };
}
