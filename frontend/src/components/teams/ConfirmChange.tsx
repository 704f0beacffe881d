import type { TeamChange } from '@stepwell/domain/teams/changes';
import type { ComponentProps } from 'react';
import { useChangeTeam } from '../../hooks/teams/useChangeTeam';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { useToast } from '../kit/Toast';

interface ConfirmChangeProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'busy' | 'error' | 'onConfirm'
> {
  /** A function is for a sheet with a form: it checks the form, and sends the change if all is well. */
  change: TeamChange | ((send: (change: TeamChange) => void) => unknown);
  /** Said once the change is made. */
  doneMessage: string;
  onDone?: () => void;
}

/** Asks before one change to a team, and then makes it. */
export function ConfirmChange({ change, doneMessage, onDone, ...sheet }: ConfirmChangeProps) {
  const toast = useToast();
  const { mutate, isPending, error } = useChangeTeam(() => {
    sheet.onClose();
    toast.show(doneMessage);
    onDone?.();
  });
  const confirm = () => (typeof change === 'function' ? change(mutate) : mutate(change));
  return <ConfirmSheet {...sheet} busy={isPending} error={error} onConfirm={confirm} />;
}
