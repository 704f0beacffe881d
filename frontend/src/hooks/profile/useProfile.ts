import { PROFILE_PATH, type Profile, type ProfileChoices } from '@stepwell/domain/profile/profile';
import { createContext, useCallback, useContext } from 'react';
import { useSave } from '../app/useSave';

export const ProfileContext = createContext<Profile | null>(null);

/** Signed-in screens open only once the profile has loaded, so it is always there. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile needs a signed-in account.');
  return profile;
}

/** Maps such as `adjustments` merge by key. An empty map clears one. */
export function useSaveProfile() {
  const save = useSave();
  return useCallback(
    (changes: Partial<ProfileChoices>) =>
      save('Your profile', PROFILE_PATH, { ...changes, updatedAt: Date.now() }),
    [save],
  );
}
