import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, type LocalDate } from '@stepwell/domain/core/dates';
import { dueDateFrom, termsSchema, type Terms } from '@stepwell/domain/teams/assignment';
import type { AskedChange } from '@stepwell/domain/teams/changes';
import { useForm } from 'react-hook-form';
import { useToast } from '../../components/kit/Toast';
import { useToday } from '../app/useToday';
import { useChangeTeam } from './useChangeTeam';

const SUGGESTED_DAYS = 28;

interface AssignForm {
  /** The terms that are being edited. */
  current?: Terms;
  /** A due date that is allowed even if it has passed. */
  keptDate?: LocalDate;
  /** Whether anything has been chosen outside the terms. */
  touched: boolean;
  /** The change to send, or what stops it. */
  changeFor: (terms: Terms) => AskedChange | string;
  onDone: () => void;
}

export function useAssignForm({ current, keptDate, touched, changeFor, onDone }: AssignForm) {
  const toast = useToast();
  const today = useToday();
  const {
    dueDate = addDays(today, SUGGESTED_DAYS),
    renewMonths = null,
    extraProof = [],
    memberIds = null,
  } = current ?? {};
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(termsSchema.extend({ dueDate: dueDateFrom(today, keptDate) })),
    defaultValues: { dueDate, renewMonths, extraProof, memberIds },
  });
  const sending = useChangeTeam(onDone);
  const submit = handleSubmit(
    (terms) => {
      const change = changeFor(terms);
      return typeof change === 'string' ? toast.show(change) : sending.mutate(change);
    },
    // The field with the error may be out of sight.
    (errors) => toast.show(errors.dueDate?.message ?? errors.memberIds?.message ?? 'Check your choices.'),
  );
  const isSent = sending.isPending || (sending.isSuccess && !sending.waiting);
  return {
    control,
    sending,
    unsaved: (formState.isDirty || touched) && !isSent,
    submit: () => void submit(),
  };
}
