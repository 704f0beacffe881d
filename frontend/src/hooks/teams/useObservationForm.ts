import { zodResolver } from '@hookform/resolvers/zod';
import { formatVersion, idSchema } from '@stepwell/domain/core/fields';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { observedBy, sightingSchema } from '@stepwell/domain/teams/observation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useToast } from '../../components/kit/Toast';
import type { Params } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { useDraft } from '../app/useDraft';
import { useServices } from '../app/useServices';
import { useChangeTeam } from './useChangeTeam';

type About = Params['RecordObservation'];

const draftSchema = z.object({
  v: formatVersion(1),
  observationId: idSchema,
  values: z.object({ standard: z.number(), observedOn: z.string(), note: z.string() }),
});

/** What was being written when the app was last closed. Leaving the screen on purpose removes it. */
export const useObservationDraft = ({ teamId, memberId }: About) =>
  useDraft(`observation-${teamId}-${memberId}`, draftSchema);

/** Call it once the draft has loaded. */
export function useObservationForm(about: About) {
  const { draft, save } = useObservationDraft(about);
  const { newId } = useServices();
  const go = useGo();
  const toast = useToast();
  // One id for the whole form, so a second tap or a retry records nothing more.
  const [observationId] = useState(() => draft?.observationId ?? newId());
  const [today] = useState(() => ukDateOf(Date.now()));
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(sightingSchema.extend({ observedOn: observedBy(today) })),
    defaultValues: { standard: 0, observedOn: today, note: '', ...draft?.values },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void save({ v: 1, observationId, values: { ...values } }),
      }),
    [subscribe, save, observationId],
  );
  const discard = useEffectEvent(() => void save(null));
  useEffect(() => () => discard(), []);
  const { mutate, isPending, isSuccess, error } = useChangeTeam(() => {
    toast.show('The observation is recorded.');
    go.backTo('Observations', about);
  });
  const submit = handleSubmit(
    (sighting) => mutate({ action: 'observe', ...about, observationId, sighting }),
    // The field with the error may be out of sight.
    ({ standard, observedOn, note, met }) =>
      toast.show((standard ?? observedOn ?? note ?? met)?.message ?? 'Check the form.'),
  );
  return {
    control,
    error,
    busy: isPending,
    unsaved: !!draft && !isPending && !isSuccess,
    submit: () => void submit(),
  };
}
