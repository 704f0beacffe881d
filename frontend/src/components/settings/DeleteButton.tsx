import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLearner } from '../../hooks/app/useLearner';
import { WRONG_PASSWORD } from '../../hooks/settings/useConfirmIdentity';
import { useDeleteAccount, useIsDeleting } from '../../hooks/settings/useDeleteAccount';
import { Button } from '../kit/Button';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { PasswordField } from '../welcome/PasswordField';

/** The last question, with the check of who is asking. */
function DeleteSheet({ onClose }: { onClose: () => void }) {
  const { hasPassword } = useLearner();
  const { mutate, error } = useDeleteAccount();
  const busy = useIsDeleting();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({ password: z.string().min(hasPassword ? 1 : 0, 'Enter your password.') }),
    ),
    defaultValues: { password: '' },
  });
  const onError = (failure: Error) =>
    failure === WRONG_PASSWORD && setError('password', { message: failure.message });
  const submit = () => !busy && void handleSubmit(({ password }) => mutate(password, { onError }))();

  return (
    <ConfirmSheet
      title="Delete for ever?"
      message={`This cannot be undone. ${hasPassword ? 'Type your password' : 'Google will ask you'} to confirm that it is you.`}
      confirmLabel="Yes, delete everything"
      danger
      busy={busy}
      error={error !== WRONG_PASSWORD && error}
      onConfirm={submit}
      onClose={() => !busy && onClose()}
    >
      {hasPassword && (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
      )}
    </ConfirmSheet>
  );
}

export function DeleteButton({ label }: { label: string }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        icon="trash"
        label={label}
        busy={useIsDeleting()}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteSheet onClose={() => setAsking(false)} />}
    </>
  );
}
