import { zodResolver } from '@hookform/resolvers/zod';
import { cardSidesSchema, type CardSides, type StudyCard } from '@stepwell/domain/selfStudy/cards';
import type { Topic } from '@stepwell/domain/selfStudy/topics';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { TopicHeading } from '../../components/selfStudy/TopicHeading';
import { MissingScreen, WithNotebook } from '../../components/selfStudy/WithNotebook';
import { Screen } from '../../components/shell/Screen';
import { FormDictationField } from '../../components/voice/FormDictationField';
import { useCloseAfter } from '../../hooks/app/useCloseAfter';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useNotebookChanges } from '../../hooks/selfStudy/useNotebookChanges';
import type { PropsOf } from '../../navigation/params';

const TITLE = 'Your card';
const SIDES = [
  { name: 'front', label: 'Question', hint: 'Ask about one thing.', lines: 2 },
  { name: 'back', label: 'Answer', hint: 'Use your own words, and keep it short.', lines: 4 },
] as const;

function CardForm({ notebook, topic, card }: { notebook: Notebook; topic: Topic; card?: StudyCard }) {
  const { done, closeAfter } = useCloseAfter();
  const { addCard, editCard, removeCard } = useNotebookChanges(notebook);
  const [removing, setRemoving] = useState(false);
  const { control, handleSubmit, formState } = useForm<CardSides>({
    resolver: zodResolver(cardSidesSchema),
    defaultValues: { front: card?.front ?? '', back: card?.back ?? '' },
  });
  const save = handleSubmit((sides) =>
    closeAfter(card ? editCard(card, sides) : addCard(topic.id, sides), 'Card saved.'),
  );

  return (
    <Screen
      title={TITLE}
      instruction="Write a question and its answer. Then press Save card."
      back
      footer={<Button label="Save card" busy={formState.isSubmitting || done} onPress={() => void save()} />}
    >
      <TopicHeading topic={topic} />
      {SIDES.map((side) => (
        <FormDictationField key={side.name} control={control} {...side} />
      ))}
      {card && <Button kind="quiet" icon="trash" label="Remove card" onPress={() => setRemoving(true)} />}
      {card && removing && !done && (
        <ConfirmSheet
          title="Remove this card?"
          message="You cannot undo this."
          confirmLabel="Remove it"
          danger
          onConfirm={() => void closeAfter(removeCard(card), 'Card removed.')}
          onClose={() => setRemoving(false)}
        />
      )}
      <LeaveGuard when={formState.isDirty && !done} message="This card is not saved." />
    </Screen>
  );
}

export function EditCardScreen({ route: { params } }: PropsOf<'EditCard'>) {
  return (
    <WithNotebook pathwayId={params.pathwayId} title={TITLE}>
      {(notebook) => {
        const topic = notebook.topics.find(({ id }) => id === params.topicId);
        if (!topic) return <MissingScreen title={TITLE} message="That topic is not part of this pathway." />;
        return (
          <CardForm
            notebook={notebook}
            topic={topic}
            card={notebook.cards.find(({ id }) => id === params.cardId)}
          />
        );
      }}
    </WithNotebook>
  );
}
