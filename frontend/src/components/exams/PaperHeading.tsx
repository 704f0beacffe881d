import { HeroCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

export function PaperHeading({ label, title, facts }: { label: string; title: string; facts: string }) {
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="label" tone="onFill">
          {label}
        </Text>
        <Text variant="title" tone="onFill" level={2}>
          {title}
        </Text>
        <Text tone="onFill">{facts}</Text>
      </Stack>
    </HeroCard>
  );
}
