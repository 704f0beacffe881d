import { zodResolver } from '@hookform/resolvers/zod';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { observedBy, sightingSchema } from '@stepwell/domain/teams/observation';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToast } from '../../components/kit/Toast';
import type { Params } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../app/useServices';
import { useChangeTeam } from './useChangeTeam';

export function useObservationForm(about: Params['RecordObservation']) {
  const go = useGo();
  const toast = useToast();
  // One id for the whole form, so a second tap or a retry records nothing more.
  const [observationId] = useState(useServices().newId);
  const [today] = useState(() => ukDateOf(Date.now()));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sightingSchema.extend({ observedOn: observedBy(today) })),
    defaultValues: { standard: 0, observedOn: today, note: '' },
  });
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
    unsaved: Object.keys(formState.dirtyFields).length > 0 && !isPending && !isSuccess,
    submit: () => void submit(),
  };
}
