import { zodResolver } from '@hookform/resolvers/zod';
import type { CvItem } from '@stepwell/domain/cv/items';
import {
  cvEntryFormSchema,
  cvEntryKindSchema,
  MOST_CV_ENTRIES,
  type CvEntryKind,
  type CvEntryWords,
} from '@stepwell/domain/cv/savedCv';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { ENTRY_WORDS } from '../../components/cv/cvWords';
import { Button } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { FormTextField } from '../../components/kit/FormTextField';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { FormDictationField } from '../../components/voice/FormDictationField';
import { useCloseAfter } from '../../hooks/app/useCloseAfter';
import { useServices } from '../../hooks/app/useServices';
import { useCv } from '../../hooks/cv/useCv';
import { useSaveCv } from '../../hooks/cv/useSavedCv';
import type { PropsOf } from '../../navigation/params';

const FULL = `Your CV holds ${MOST_CV_ENTRIES} entries of your own. Remove one to make room.`;

function EntryForm({ kind, items, entryId }: { kind: CvEntryKind; items: CvItem[]; entryId?: string }) {
  const { newId } = useServices();
  const { setEntry } = useSaveCv();
  const { done, closeAfter } = useCloseAfter();
  const [item] = useState(items.find((one) => one.id === entryId && one.kind === kind));
  const [id] = useState(() => item?.id ?? newId());
  const [removing, setRemoving] = useState(false);
  const { title = '', place = '', dates = '', details = '' } = item ?? {};
  const { control, handleSubmit, formState } = useForm<CvEntryWords>({
    resolver: zodResolver(cvEntryFormSchema),
    defaultValues: { title, place, dates, details },
  });
  const { name, advice, fields } = ENTRY_WORDS[kind];
  const isFull =
    item?.source !== 'own' &&
    !done &&
    items.filter(({ source }) => source === 'own').length >= MOST_CV_ENTRIES;
  const save = handleSubmit((words) => closeAfter(setEntry(id, { ...words, kind }), 'Saved to your CV.'));

  return (
    <Screen
      title={name}
      instruction="Say what it was. The other boxes are optional. Then press Save."
      back
      footer={
        <Button
          label="Save"
          disabled={isFull}
          busy={formState.isSubmitting || done}
          onPress={() => void save()}
        />
      }
    >
      {isFull ? <Notice kind="warning" message={FULL} /> : <Notice icon="bulb" message={advice} />}
      <FormTextField control={control} name="title" {...fields.title} />
      <FormTextField control={control} name="place" {...fields.place} />
      <FormTextField control={control} name="dates" {...fields.dates} />
      <FormDictationField control={control} name="details" lines={4} {...fields.details} />
      {item?.source === 'own' && (
        <Button kind="quiet" icon="trash" label="Remove what I wrote" onPress={() => setRemoving(true)} />
      )}
      {removing && !done && (
        <ConfirmSheet
          title="Remove what you wrote?"
          message="You cannot undo this. To keep it for later, switch it off instead."
          confirmLabel="Remove it"
          danger
          onConfirm={() => void closeAfter(setEntry(id, null), 'Removed.')}
          onClose={() => setRemoving(false)}
        />
      )}
      <LeaveGuard when={formState.isDirty && !done} message="Your changes are not saved." />
    </Screen>
  );
}

export function CvEntryScreen({ route: { params } }: PropsOf<'CvEntry'>) {
  const cv = useCv({ whole: false });
  // It can come from a typed address.
  const kind = cvEntryKindSchema.catch('work').parse(params.kind);
  if (!cv.data) return <WaitingScreen title={ENTRY_WORDS[kind].name} source={cv} />;
  return <EntryForm kind={kind} items={cv.data.items} entryId={params.entryId} />;
}
