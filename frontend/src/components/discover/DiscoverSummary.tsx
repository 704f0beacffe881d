import { countOf } from '@stepwell/domain/core/wording';
import { useTeaching } from '../../hooks/adaptation/useTeachingPlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { CHOICE_WORDS } from '../adaptation/choiceWords';
import { Strengths } from '../adaptation/Strengths';
import { Button } from '../kit/Button';
import { HeroCard, ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { ListRow, spokenRow } from '../kit/ListRow';
import { Screen } from '../shell/Screen';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';

const HEADING = 'Your profile is ready';

export function DiscoverSummary({ onBack, onFinish }: { onBack: () => void; onFinish: () => void }) {
  const { careerGoal } = useProfile();
  const { choices } = useTeaching();
  const rows = choices.filter(({ on }) => on).map(({ key }) => CHOICE_WORDS[key]);
  const outcome =
    rows.length > 0
      ? `Stepwell has made ${countOf(rows.length, 'change')} for you. It learns more as you study.`
      : 'You start with the standard lessons. Stepwell adjusts them as you study.';
  return (
    <Screen
      title="Discover"
      instruction="Read your summary. Then press Find my goal."
      speech={[HEADING, outcome, ...rows.map(spokenRow)].join('\n\n')}
      autoplay
      back={onBack}
      footer={<Button label="Find my goal" icon="search" onPress={onFinish} />}
    >
      <HeroCard>
        <Stack gap="xs">
          <Text variant="title" tone="onFill" level={2}>
            {HEADING}
          </Text>
          <Text tone="onFill">{outcome}</Text>
        </Stack>
        {!!careerGoal && <Text variant="strong" tone="onFill">{`Aiming for: ${careerGoal}`}</Text>}
      </HeroCard>
      {rows.length > 0 && (
        <Section title="Your lessons" detail="You can change any of these in How I learn.">
          <ListCard>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </ListCard>
        </Section>
      )}
      <Strengths />
    </Screen>
  );
}
