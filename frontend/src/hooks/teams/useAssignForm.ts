import { zodResolver } from '@hookform/resolvers/zod';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { addDays } from '@stepwell/domain/core/dates';
import { dueDateFrom, termsSchema } from '@stepwell/domain/teams/assignment';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToast } from '../../components/kit/Toast';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useChangeTeam } from './useChangeTeam';

const SUGGESTED_DAYS = 28;

export function useAssignForm(teamId: string, { goalType, goalRef }: GoalKey) {
  const go = useGo();
  const toast = useToast();
  const today = useToday();
  // One id for the whole form, so trying again after a failure finishes the same assignment.
  const [assignmentId] = useState(useServices().newId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(termsSchema.extend({ dueDate: dueDateFrom(today) })),
    defaultValues: {
      dueDate: addDays(today, SUGGESTED_DAYS),
      renewMonths: null,
      extraProof: [],
      memberIds: null,
    },
  });
  const assign = useChangeTeam(() => {
    toast.show('Assigned. It is now on each person’s Home screen.');
    go.backTo('Team', { teamId, assignmentId });
  });
  const submit = handleSubmit(
    (terms) => assign.mutate({ action: 'assign', teamId, assignmentId, goalType, goalRef, ...terms }),
    // The field with the error may be out of sight.
    ({ dueDate, memberIds }) => toast.show(dueDate?.message ?? memberIds?.message ?? 'Check your choices.'),
  );
  return {
    control,
    unsaved: formState.isDirty && !assign.isPending && !assign.isSuccess,
    busy: assign.isPending,
    error: assign.error,
    submit: () => void submit(),
  };
}
