import { HeroCard } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { Stack } from '../../components/kit/Layout';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { FactCard, spokenFacts } from '../../components/settings/FactCard';
import { PageLinks } from '../../components/settings/PageLinks';
import { PRIVACY_FACTS } from '../../components/settings/privacyFacts';

export function PrivacyScreen() {
  return (
    <Screen
      title="Privacy"
      instruction="Read this page. You do not need to do anything."
      speech={spokenFacts(PRIVACY_FACTS)}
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
      <Section title="Your choices">
        <PageLinks to={['ExportData', 'DeleteAccount']} />
      </Section>
    </Screen>
  );
}
