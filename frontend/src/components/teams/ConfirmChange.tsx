import type { AskedChange } from '@stepwell/domain/teams/changes';
import type { ComponentProps } from 'react';
import { useChangeTeam } from '../../hooks/teams/useChangeTeam';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { useToast } from '../kit/Toast';
import { WaitingWorkSheet } from './WaitingWorkSheet';

interface ConfirmChangeProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'busy' | 'error' | 'onConfirm'
> {
  /** A function is for a sheet with a form: it checks the form, and sends the change if all is well. */
  change: AskedChange | ((send: (change: AskedChange) => void) => unknown);
  /** Said once the change is made. */
  doneMessage: string;
  onDone?: () => void;
}

/** Asks before one change to a team, and then makes it. */
export function ConfirmChange({ change, doneMessage, onDone, ...sheet }: ConfirmChangeProps) {
  const toast = useToast();
  const { mutate, isPending, error, waiting } = useChangeTeam(() => {
    sheet.onClose();
    toast.show(doneMessage);
    onDone?.();
  });
  const confirm = () => (typeof change === 'function' ? change(mutate) : mutate(change));
  if (waiting) return <WaitingWorkSheet waiting={waiting} onClose={sheet.onClose} />;
  return <ConfirmSheet {...sheet} busy={isPending} error={error} onConfirm={confirm} />;
}
