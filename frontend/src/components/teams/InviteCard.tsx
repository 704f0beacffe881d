import { useCopy } from '../../hooks/teams/useCopy';
import { Banner } from './Banner';

export function InviteCard({ name, joinCode }: { name: string; joinCode: string | null }) {
  const { copy, share } = useCopy();
  if (!joinCode) return null;
  const invitation = `Join ${name} on Stepwell. Open Teams in the menu, press Join a team, and enter this code: ${joinCode}`;
  return (
    <Banner
      lead="Team code"
      detail="People open Teams, press Join a team and enter this code."
      actions={[
        { label: 'Copy', about: 'the code', icon: 'copy-outline', onPress: () => copy('Code', joinCode) },
        {
          label: 'Share',
          about: 'an invitation',
          icon: 'share-outline',
          onPress: () => share('Invitation', invitation),
        },
      ]}
      title={joinCode}
      spaced
    />
  );
}
