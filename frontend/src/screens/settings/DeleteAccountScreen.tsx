import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { DeleteButton } from '../../components/settings/DeleteButton';
import { FactCard, spokenFacts, type Facts } from '../../components/settings/FactCard';
import { PageLinks } from '../../components/settings/PageLinks';
import { TeamsAfterDeletion } from '../../components/teams/staff/TeamsAfterDeletion';
import { useOnline } from '../../hooks/app/useLearner';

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
  const online = useOnline();
  return (
    <Screen
      title="Delete account"
      instruction="Read what is removed. To go ahead, press Delete my account. To keep your account, press Back."
      speech={spokenFacts([REMOVED])}
      back
      footer={<DeleteButton label="Delete my account" />}
    >
      {!online && <Notice kind="offline" message="You need the internet to delete your account." />}
      <TeamsAfterDeletion />
      <FactCard {...REMOVED} mark="close" />
      <Section title="Do you want a copy first?" detail="Nobody can bring your work back afterwards.">
        <PageLinks to={['ExportData']} />
      </Section>
    </Screen>
  );
}
