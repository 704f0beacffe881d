import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { DeleteButton } from '../../components/settings/DeleteButton';
import { FactCard, spokenFacts, type Facts } from '../../components/settings/FactCard';
import { PageLinks } from '../../components/settings/PageLinks';
import { useOnline } from '../../hooks/app/useLearner';
import { useAccount } from '../../hooks/profile/useAccount';
import { useGo } from '../../navigation/useGo';

const REMOVED: Facts = {
  title: 'All of this is removed',
  icon: 'trash',
  hue: 'danger',
  points: [
    'Your sign-in, profile and support needs.',
    'Your pathways, streak, badges and Mind Palace.',
    'Your chats, answers, marks and evidence.',
    'Your place in each team, and its record of your training.',
    'Your downloads and unsent work on this device.',
  ],
};

export function DeleteAccountScreen() {
  const go = useGo();
  const online = useOnline();
  const isManager = useAccount().data?.role === 'manager';
  return (
    <Screen
      title="Delete account"
      instruction="Read what is removed. To go ahead, press Delete my account. To keep your account, press Back."
      speech={spokenFacts([REMOVED])}
      back
      footer={<DeleteButton label="Delete my account" />}
    >
      {!online && <Notice kind="offline" message="You need the internet to delete your account." />}
      {isManager && (
        <Notice
          kind="warning"
          title="Teams that you manage are deleted too"
          message="So are their training records. Members keep their own work. To keep a team, give it a new manager first."
          action={{ label: 'Open my teams', onPress: () => go.to('Teams') }}
        />
      )}
      <FactCard {...REMOVED} mark="close" />
      <Section title="Do you want a copy first?" detail="Nobody can bring your work back afterwards.">
        <PageLinks to={['ExportData']} />
      </Section>
    </Screen>
  );
}
