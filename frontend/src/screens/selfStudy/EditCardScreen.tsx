import { zodResolver } from '@hookform/resolvers/zod';
import { cardSidesSchema, type CardSides, type StudyCard } from '@stepwell/domain/selfStudy/cards';
import type { Topic } from '@stepwell/domain/selfStudy/topics';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { useToast } from '../../components/kit/Toast';
import { TopicHeading } from '../../components/selfStudy/TopicHeading';
import { MissingScreen, WithNotebook } from '../../components/selfStudy/WithNotebook';
import { Screen } from '../../components/shell/Screen';
import { DictationField } from '../../components/voice/DictationField';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { useNotebookChanges } from '../../hooks/selfStudy/useNotebookChanges';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const TITLE = 'Your card';
const SIDES = [
  { name: 'front', label: 'Question', hint: 'Ask about one thing.', lines: 2 },
  { name: 'back', label: 'Answer', hint: 'Use your own words, and keep it short.', lines: 4 },
] as const;

function CardForm({ notebook, topic, card }: { notebook: Notebook; topic: Topic; card?: StudyCard }) {
  const go = useGo();
  const toast = useToast();
  const { addCard, editCard, removeCard } = useNotebookChanges(notebook);
  const [stage, setStage] = useState<'editing' | 'removing' | 'done'>('editing');
  const { control, handleSubmit, formState } = useForm<CardSides>({
    resolver: zodResolver(cardSidesSchema),
    defaultValues: { front: card?.front ?? '', back: card?.back ?? '' },
  });
  // The guard has to be lifted before the screen can close.
  useEffect(() => {
    if (stage === 'done') go.back();
  }, [stage, go]);

  async function closeAfter(change: Promise<boolean>, message: string) {
    if (!(await change)) return;
    setStage('done');
    toast.show(message);
  }
  const save = handleSubmit((sides) =>
    closeAfter(card ? editCard(card, sides) : addCard(topic.id, sides), 'Card saved.'),
  );

  return (
    <Screen
      title={TITLE}
      instruction="Write a question and its answer. Then press Save card."
      back
      footer={
        <Button
          label="Save card"
          busy={formState.isSubmitting || stage === 'done'}
          onPress={() => void save()}
        />
      }
    >
      <TopicHeading topic={topic} />
      {SIDES.map(({ name, ...words }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DictationField
              {...words}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      {card && <Button kind="quiet" icon="trash" label="Remove card" onPress={() => setStage('removing')} />}
      {card && stage === 'removing' && (
        <ConfirmSheet
          title="Remove this card?"
          message="You cannot undo this."
          confirmLabel="Remove it"
          danger
          onConfirm={() => void closeAfter(removeCard(card), 'Card removed.')}
          onClose={() => setStage('editing')}
        />
      )}
      <LeaveGuard when={formState.isDirty && stage !== 'done'} message="This card is not saved." />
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
