import { Button } from '../../components/kit/Button';
import { ListCard } from '../../components/kit/Card';
import { Stack } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { AiSetting } from '../../components/settings/AiSetting';
import { PageLinks } from '../../components/settings/PageLinks';
import { ReadingSettings } from '../../components/settings/ReadingSettings';
import { SoundSettings } from '../../components/settings/SoundSettings';
import { StudySettings } from '../../components/settings/StudySettings';
import { SignOut } from '../../components/shell/SignOut';
import { useLearner } from '../../hooks/app/useLearner';
import { useAccount } from '../../hooks/profile/useAccount';
import { useEmailVerified } from '../../hooks/settings/useEmailVerification';
import { useGo } from '../../navigation/useGo';

export function SettingsScreen() {
  const { email } = useLearner();
  const name = useAccount().data?.displayName ?? email;
  const unverified = useEmailVerified() === false;
  const go = useGo();
  return (
    <Screen
      title="Settings"
      instruction="Press a choice or a switch to change it. Each change is saved at once."
    >
      <Stack gap="xl">
        <ListCard>
          <ListRow
            icon="person"
            title={name}
            detail={`Name, email and password${unverified ? '. Your email address is not verified yet.' : ''}`}
            onPress={() => go.to('Account')}
          />
        </ListCard>
        <ReadingSettings />
        <SoundSettings />
        <StudySettings />
        <Section title="Your data">
          <AiSetting />
          <PageLinks to={['Privacy', 'ExportData', 'DeleteAccount']} />
        </Section>
        <Section title="Stepwell">
          <PageLinks to={['Help', 'About']} />
        </Section>
        <SignOut>
          {(ask) => <Button kind="secondary" icon="log-out-outline" label="Sign out" onPress={ask} />}
        </SignOut>
      </Stack>
    </Screen>
  );
}
