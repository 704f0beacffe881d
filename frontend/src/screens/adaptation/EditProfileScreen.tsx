import type { Profile } from '@stepwell/domain/profile/profile';
import { DiscoverCard, PROFILE_CARDS } from '../../components/discover/discoverCards';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { HowILearnScreen } from './HowILearnScreen';

export function EditProfileScreen({ route: { params } }: PropsOf<'EditProfile'>) {
  const saveProfile = useSaveProfile();
  const go = useGo();
  // An address can be mistyped.
  if (!Object.hasOwn(PROFILE_CARDS, params.part)) return <HowILearnScreen />;

  async function submit(changes: Partial<Profile>) {
    const kept = await saveProfile(changes);
    if (kept) go.backTo('HowILearn');
    return kept;
  }

  return (
    <DiscoverCard
      card={params.part}
      flow={{ title: 'Your profile', submitLabel: 'Save', submit, back: true }}
    />
  );
}
