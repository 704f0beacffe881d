import { whenInWords } from '@stepwell/domain/core/dateWords';
import { dueOn } from '@stepwell/domain/selfStudy/cards';
import { RATINGS, type Rating } from '@stepwell/domain/selfStudy/ratings';
import { studyOrder, type Topic } from '@stepwell/domain/selfStudy/topics';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { Card, ListCard } from '../../components/kit/Card';
import { ListRow } from '../../components/kit/ListRow';
import { Section } from '../../components/kit/Section';
import { Segmented } from '../../components/kit/Segmented';
import { Text } from '../../components/kit/Text';
import { ReportMistake } from '../../components/questions/ReportMistake';
import { KeyPoints } from '../../components/selfStudy/KeyPoints';
import { describeStudied, RATING_LOOKS } from '../../components/selfStudy/studyWords';
import { TopicHeading } from '../../components/selfStudy/TopicHeading';
import { MissingScreen, WithNotebook } from '../../components/selfStudy/WithNotebook';
import { Screen } from '../../components/shell/Screen';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useNotebookChanges } from '../../hooks/selfStudy/useNotebookChanges';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const TITLE = 'Topic';
const HOW = 'This is not a lesson. Study it from your course, a book or your notes.';
const OPTIONS = RATINGS.map((value) => ({ value, label: RATING_LOOKS[value].title }));

function TopicPage({ notebook, topic }: { notebook: Notebook; topic: Topic }) {
  const go = useGo();
  const { rate } = useNotebookChanges(notebook);
  const { pathway, today } = notebook.livePathway;
  const ids = { pathwayId: pathway.id, topicId: topic.id };
  const cards = notebook.cards.filter(({ topicId }) => topicId === topic.id);
  return (
    <Screen
      title={TITLE}
      instruction="Study this topic in your own way. Make cards for what you want to remember. Then press Log study."
      speech={[topic.label, HOW, ...(topic.keyPoints ?? [])].join('\n')}
      back
      footer={<Button icon="time" label="Log study" onPress={() => go.to('LogStudy', ids)} />}
    >
      <TopicHeading topic={topic} detail={describeStudied(topic, today)} />
      <Section title="What it covers" detail={HOW}>
        <Card>
          <KeyPoints topic={topic} />
        </Card>
        <Text variant="small" tone="quiet">
          This list may be AI-written, so check it against your course. Do practical work only with a teacher
          or supervisor.
        </Text>
        <ReportMistake topicId={topic.id} />
      </Section>
      <Section title="How well do you know it?">
        <Segmented<Rating | ''>
          label="How well you know it"
          options={OPTIONS}
          value={topic.rating ?? ''}
          onChange={(rating) => rating && void rate(topic.id, rating)}
        />
      </Section>
      <Section title="Your cards" detail="Write a question and its answer. It comes back when it is due.">
        {cards.length > 0 && (
          <ListCard>
            {cards.map((card) => (
              <ListRow
                key={card.id}
                icon="albums"
                hue="purple"
                title={card.front}
                detail={`Due ${whenInWords(dueOn(card, today), today)}`}
                onPress={() => go.to('EditCard', { ...ids, cardId: card.id })}
              />
            ))}
          </ListCard>
        )}
        <Button kind="secondary" icon="add" label="Make a card" onPress={() => go.to('EditCard', ids)} />
      </Section>
    </Screen>
  );
}

function ChosenTopic({ notebook, topicId }: { notebook: Notebook; topicId?: string }) {
  // Rating or logging the next topic changes which is next, and must not change this page.
  const [nextId] = useState(() => studyOrder(notebook.topics)[0]?.id);
  const topic = notebook.topics.find(({ id }) => id === (topicId ?? nextId));
  if (!topic) return <MissingScreen title={TITLE} message="That topic is not part of this pathway." />;
  return <TopicPage notebook={notebook} topic={topic} />;
}

export function TopicScreen({ route: { params } }: PropsOf<'Topic'>) {
  return (
    <WithNotebook pathwayId={params.pathwayId} title={TITLE}>
      {(notebook) => <ChosenTopic notebook={notebook} topicId={params.topicId} />}
    </WithNotebook>
  );
}
