import type { Topic } from '@stepwell/domain/selfStudy/topics';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';

export function TopicHeading({ topic, detail }: { topic: Topic; detail?: string | null }) {
  return (
    <Stack gap="xs">
      <Text variant="label" tone="accent">
        {topic.moduleTitle}
      </Text>
      <Text variant={topic.label.length > 40 ? 'heading' : 'title'} level={2}>
        {topic.label}
      </Text>
      {!!detail && (
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      )}
    </Stack>
  );
}
