import { MAX_PLACEMENT_QUESTIONS } from '@stepwell/domain/adaptation/placement';
import { Button } from '../kit/Button';
import { HeroCard, ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { ListRow, spokenRow, type RowWords } from '../kit/ListRow';
import { Screen } from '../shell/Screen';
import { Text } from '../kit/Text';

export const PLACEMENT_TITLE = 'Skills check';

const HEADING = 'Skip what you already know';
const FACTS: RowWords[] = [
  {
    icon: 'help-circle',
    hue: 'blue',
    title: `Up to ${MAX_PLACEMENT_QUESTIONS} questions`,
    detail: 'There is no timer. You can stop and come back.',
  },
  {
    icon: 'hand-left',
    hue: 'amber',
    title: 'You do not need to guess',
    detail: 'If a topic is new, say so. It will be in your lessons.',
  },
  {
    icon: 'footsteps',
    hue: 'good',
    title: 'A shorter pathway',
    detail: 'Each skill that you show is left out. You see which ones at the end.',
  },
];

export function PlacementIntro({ subject, onStart }: { subject: string; onStart: () => void }) {
  return (
    <Screen
      back
      title={PLACEMENT_TITLE}
      instruction="Read how the check works. Then press Start the check."
      speech={[HEADING, ...FACTS.map(spokenRow)].join('\n\n')}
      autoplay
      footer={<Button label="Start the check" onPress={onStart} />}
    >
      <HeroCard>
        <Stack gap="xs">
          <Text variant="small" tone="onFill">
            {subject}
          </Text>
          <Text variant="title" tone="onFill" level={2}>
            {HEADING}
          </Text>
        </Stack>
      </HeroCard>
      <ListCard>
        {FACTS.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </ListCard>
      <Text variant="small" tone="quiet">
        The questions are AI-written. No check asks you the same one twice.
      </Text>
    </Screen>
  );
}
