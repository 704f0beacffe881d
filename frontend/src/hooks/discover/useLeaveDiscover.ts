import { useProfile, useSaveProfile } from '../profile/useProfile';

/** Once someone has a goal or a team, the app stops opening on Discover. How I learn still offers the rest of it. */
export function useLeaveDiscover() {
  const { discoverFinished } = useProfile();
  const saveProfile = useSaveProfile();
  return () => {
    if (!discoverFinished) void saveProfile({ discoverFinished: true });
  };
}
