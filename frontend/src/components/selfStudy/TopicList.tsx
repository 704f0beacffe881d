import { groupBy, toggled } from '@stepwell/domain/core/lists';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { isConfident, studyOrder, type Topic } from '@stepwell/domain/selfStudy/topics';
import { useState, type ReactNode } from 'react';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { ListCard } from '../kit/Card';
import { FoldingRow } from '../kit/FoldingRow';
import { Stack } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { describeStudied, RATING_LOOKS } from './studyWords';

type Listed = Pick<Topic, 'id' | 'label' | 'moduleTitle'>;

interface GroupsProps<Item extends Listed> {
  topics: readonly Item[];
  /** The topic whose group starts open. */
  firstId?: string;
  describe: (group: Item[]) => string;
  children: (group: Item[]) => ReactNode;
}

/** Topics folded under their headings, because a syllabus can have dozens. */
function TopicGroups<Item extends Listed>({ topics, firstId, describe, children }: GroupsProps<Item>) {
  const [open, setOpen] = useState(
    topics.flatMap(({ id, moduleTitle }) => (id === firstId ? moduleTitle : [])),
  );
  return [...groupBy(topics, ({ moduleTitle }) => moduleTitle)].map(([title, group]) => (
    <ListCard key={title}>
      <FoldingRow
        title={title}
        detail={describe(group)}
        open={open.includes(title)}
        onChange={() => setOpen(toggled(open, title))}
      />
      {open.includes(title) && children(group)}
    </ListCard>
  ));
}

interface TicksProps extends Pick<GroupsProps<Listed>, 'topics' | 'firstId'> {
  tickedIds: readonly string[];
  choiceFor: (topic: Listed) => ReactNode;
}

export function TopicTicks({ tickedIds, choiceFor, ...groups }: TicksProps) {
  return (
    <TopicGroups
      {...groups}
      describe={(group) =>
        `${group.filter(({ id }) => tickedIds.includes(id)).length} of ${group.length} ticked`
      }
    >
      {(group) => (
        <Stack gap="sm" style={{ padding: space.sm }}>
          {group.map(choiceFor)}
        </Stack>
      )}
    </TopicGroups>
  );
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
  return (
    <TopicGroups
      topics={topics}
      firstId={studyOrder(topics)[0]?.id}
      describe={(group) => `Confident in ${group.filter(isConfident).length} of ${group.length}`}
    >
      {(group) => group.map(rowFor)}
    </TopicGroups>
  );
}
