import type { ReactNode } from 'react';
import type { useAssignForm } from '../../../hooks/teams/useAssignForm';
import { Button } from '../../kit/Button';
import { LeaveGuard } from '../../kit/LeaveGuard';
import { ErrorNotice } from '../../kit/Notice';
import { Screen } from '../../shell/Screen';
import { WaitingWorkSheet } from '../WaitingWorkSheet';

interface AssignScreenProps {
  title: string;
  instruction: string;
  submitLabel: string;
  form: ReturnType<typeof useAssignForm>;
  children: ReactNode;
}

/** The frame of a form that assigns training or edits it. */
export function AssignScreen({ submitLabel, form, children, ...screen }: AssignScreenProps) {
  const { error, isPending, waiting, reset } = form.sending;
  return (
    <Screen
      {...screen}
      back
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={submitLabel} busy={isPending} onPress={form.submit} />
        </>
      }
    >
      {children}
      {waiting && <WaitingWorkSheet waiting={waiting} onClose={reset} />}
      <LeaveGuard when={form.unsaved} message="Your choices are not saved yet." />
    </Screen>
  );
}
