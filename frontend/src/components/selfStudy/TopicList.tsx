import { groupBy } from '@stepwell/domain/core/lists';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { Topic } from '@stepwell/domain/selfStudy/topics';
import type { ReactNode } from 'react';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { describeStudied, RATING_LOOKS } from './studyWords';

export function UnderHeadings({
  topics,
  children,
}: {
  topics: readonly Topic[];
  children: (group: Topic[]) => ReactNode;
}) {
  return [...groupBy(topics, ({ moduleTitle }) => moduleTitle)].map(([title, group]) => (
    <Stack key={title} gap="sm">
      <Text variant="label" tone="quiet" level={3}>
        {title}
      </Text>
      {children(group)}
    </Stack>
  ));
}

export function TopicList({ notebook: { livePathway, topics, cards } }: { notebook: Notebook }) {
  const go = useGo();

  function rowFor(topic: Topic) {
    const { title: rating, icon, hue } = RATING_LOOKS[topic.rating ?? 'unrated'];
    const made = cards.filter(({ topicId }) => topicId === topic.id).length;
    return (
      <ListRow
        key={topic.id}
        {...{ icon, hue }}
        title={topic.label}
        detail={factLine(
          rating,
          made > 0 && countOf(made, 'card'),
          describeStudied(topic, livePathway.today),
        )}
        onPress={() => go.to('Topic', { pathwayId: livePathway.pathway.id, topicId: topic.id })}
      />
    );
  }
  return <UnderHeadings topics={topics}>{(group) => <ListCard>{group.map(rowFor)}</ListCard>}</UnderHeadings>;
}
