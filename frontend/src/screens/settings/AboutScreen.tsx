import Constants from 'expo-constants';
import { Logo } from '../../components/brand/Logo';
import { SourceCredits } from '../../components/goals/SourceCredits';
import { ListCard } from '../../components/kit/Card';
import { Stack } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';

const PURPOSE = 'Find a goal, follow a pathway that fits you, and prove what you can do.';
const LIMITS =
  'Stepwell prepares you for qualifications. It does not award them. Its lessons are AI-written, and its tutors are not people.';
const FONT_LICENCE = 'SIL Open Font License 1.1';

export function AboutScreen() {
  return (
    <Screen
      title="About"
      instruction="Read this page. You do not need to do anything."
      speech={`${PURPOSE} ${LIMITS}`}
      back
    >
      <Stack gap="sm" align="center">
        <Logo size={72} />
        <Text variant="display" level={2}>
          Stepwell
        </Text>
        <Text centred>{PURPOSE}</Text>
        <Text variant="small" tone="quiet">
          Version {Constants.expoConfig?.version}
        </Text>
      </Stack>
      <Notice message={LIMITS} />
      <Section title="Where the catalogue comes from">
        <SourceCredits />
      </Section>
      <Section title="Fonts and icons">
        <ListCard>
          <ListRow icon="text" title="Inter" detail={`The Inter Project Authors\n${FONT_LICENCE}`} />
          <ListRow
            icon="glasses"
            hue="amber"
            title="Lexend"
            detail={`The Lexend Project Authors\n${FONT_LICENCE}`}
          />
          <ListRow icon="shapes" hue="teal" title="Ionicons" detail={'Ionic\nMIT License'} />
        </ListCard>
      </Section>
    </Screen>
  );
}
