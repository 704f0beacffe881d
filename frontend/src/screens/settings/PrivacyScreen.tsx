import { Button } from '../../components/kit/Button';
import { HeroCard } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { Stack } from '../../components/kit/Layout';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { FactCard, spokenFacts } from '../../components/settings/FactCard';
import { OperatorContact, spokenOperator } from '../../components/settings/OperatorContact';
import { PageLinks } from '../../components/settings/PageLinks';
import { PRIVACY_FACTS } from '../../components/settings/privacyFacts';
import { useServices } from '../../hooks/app/useServices';
import { useSignedIn } from '../../hooks/app/useSignedIn';
import { useGo } from '../../navigation/useGo';

const RIGHTS =
  'They are responsible for your data. Email them to see it, correct it or delete it. You can also complain to the Information Commissioner, at ico.org.uk.';

export function PrivacyScreen() {
  const { operator } = useServices();
  const signedIn = useSignedIn();
  const go = useGo();
  return (
    <Screen
      title="Privacy"
      instruction="Read this page. You do not need to do anything."
      speech={`${spokenFacts(PRIVACY_FACTS)}\n${spokenOperator(operator, RIGHTS)}`}
      back
    >
      <HeroCard>
        <Stack gap="xs">
          <Icon name="shield-checkmark" size={36} tone="onFill" />
          <Text variant="title" tone="onFill" level={2}>
            Your learning is yours
          </Text>
          <Text tone="onFill">
            Stepwell has no adverts and no trackers. You can copy or delete everything.
          </Text>
        </Stack>
      </HeroCard>
      {PRIVACY_FACTS.map((facts) => (
        <FactCard key={facts.title} {...facts} mark="remove" />
      ))}
      <OperatorContact detail={RIGHTS} />
      {signedIn ? (
        <Section title="Your choices">
          <PageLinks to={['ExportData', 'DeleteAccount']} />
        </Section>
      ) : (
        <Section
          title="Your choices"
          detail="To copy your data or delete your account, sign in. Then open Settings."
        >
          <Button kind="secondary" label="Sign in" onPress={() => go.backTo('SignIn')} />
        </Section>
      )}
    </Screen>
  );
}
