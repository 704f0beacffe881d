import type { Recall } from '@stepwell/domain/selfStudy/cards';
import type { RecallItem } from '@stepwell/domain/selfStudy/round';
import { useState } from 'react';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useRound } from '../../hooks/selfStudy/useRound';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { Announced } from '../kit/Announced';
import { Button } from '../kit/Button';
import { Card, HeroCard, ListCard } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { StatTiles, type Stat } from '../kit/StatTiles';
import { StepBar } from '../kit/StepBar';
import { Text } from '../kit/Text';
import { Screen } from '../shell/Screen';
import { KeyPoints } from './KeyPoints';
import { describeCards } from './studyWords';

export const ROUND_TITLE = 'Revision cards';

const RECALLS: (Omit<Stat, 'figure'> & { recall: Recall })[] = [
  { recall: 'knew', label: 'I knew it', icon: 'checkmark', hue: 'teal' },
  { recall: 'partly', label: 'I knew some', icon: 'contrast', hue: 'amber' },
  { recall: 'forgot', label: 'Not this time', icon: 'refresh', hue: 'blue' },
];

interface RecallProps {
  item: RecallItem;
  done: number;
  size: number;
  onGrade: (recall: Recall) => void;
}

function RecallScreen({ item: { topic, card }, done, size, onGrade }: RecallProps) {
  const [turned, setTurned] = useState(false);
  const question = card?.front ?? 'What do you remember about this topic?';
  const answer = card ? [card.back] : (topic.keyPoints ?? []);
  return (
    <Screen
      title={ROUND_TITLE}
      instruction="Say the answer to yourself. Press the button to check it. Then choose how well you knew it."
      speech={[topic.label, question, ...(turned ? answer : [])].join('\n')}
      back
      footer={
        !turned && (
          <Button label={card ? 'Show the answer' : 'Show the key points'} onPress={() => setTurned(true)} />
        )
      }
    >
      <StepBar count={`${done + 1} of ${size}`} share={done / size} />
      <HeroCard style={{ paddingVertical: space.xxl }}>
        <Text variant="label" tone="onFill" centred>
          {topic.label}
        </Text>
        <Text variant="heading" tone="onFill" level={2} centred>
          {question}
        </Text>
      </HeroCard>
      {turned ? (
        <>
          <Announced message={answer.join('. ')}>
            <Card>
              <Text variant="label" tone="quiet">
                {card ? 'Your answer' : 'Key points'}
              </Text>
              {card ? <Text variant="lesson">{card.back}</Text> : <KeyPoints topic={topic} />}
            </Card>
          </Announced>
          <Section title="How did you do?">
            <ListCard>
              {RECALLS.map(({ recall, label, icon, hue }) => (
                <ListRow key={recall} title={label} {...{ icon, hue }} onPress={() => onGrade(recall)} />
              ))}
            </ListCard>
          </Section>
        </>
      ) : (
        <Text tone="quiet" centred>
          Say it or write it before you look.
        </Text>
      )}
    </Screen>
  );
}

/** `items` is read once, so a card that has just been graded does not leave the round. */
export function Round({ notebook, items }: { notebook: Notebook; items: RecallItem[] }) {
  const go = useGo();
  const { item, size, recalls, grade } = useRound(notebook, items);
  const pathwayId = notebook.livePathway.pathway.id;
  if (item)
    return (
      <RecallScreen
        key={recalls.length}
        item={item}
        done={recalls.length}
        size={size}
        onGrade={(recall) => void grade(recall)}
      />
    );

  const more = { label: 'Revise more cards', onPress: () => go.instead('StudyCards', { pathwayId }) };
  const emptyTitle = notebook.cards.length > 0 ? 'No cards are due' : 'No cards yet';
  const stats = RECALLS.map(({ recall, ...look }) => ({
    ...look,
    figure: `${recalls.filter((each) => each === recall).length}`,
  }));
  return (
    <Screen
      title={ROUND_TITLE}
      instruction="Press Done to go back."
      back
      footer={<Button label="Done" onPress={go.back} />}
    >
      <EmptyState
        icon={size > 0 ? 'checkmark-done' : 'albums'}
        hue={size > 0 ? 'good' : 'purple'}
        title={size > 0 ? 'Round finished' : emptyTitle}
        message={describeCards(notebook)}
      />
      {size > 0 && <StatTiles stats={stats} />}
      {notebook.due.length > 0 && <Button kind="secondary" {...more} />}
    </Screen>
  );
}
