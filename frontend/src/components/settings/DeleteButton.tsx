import { PASSWORD } from '@stepwell/domain/account/signUpRules';
import { useState } from 'react';
import { useConfirmIdentity, WRONG_PASSWORD } from '../../hooks/settings/useConfirmIdentity';
import { useDeleteAccount, useIsDeleting } from '../../hooks/settings/useDeleteAccount';
import { useTextForm } from '../../hooks/welcome/useTextForm';
import { Button } from '../kit/Button';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { PasswordField } from '../welcome/PasswordField';

/** The last question, with the check of who is asking. */
function DeleteSheet({ onClose }: { onClose: () => void }) {
  const { needsPassword, request } = useConfirmIdentity();
  const { mutate, error } = useDeleteAccount();
  const busy = useIsDeleting();
  const { control, handleSubmit, setError } = useTextForm({ password: needsPassword ? PASSWORD : {} });
  const onError = (failure: Error) =>
    failure === WRONG_PASSWORD && setError('password', { message: failure.message });
  const submit = () => !busy && void handleSubmit(({ password }) => mutate(password, { onError }))();

  return (
    <ConfirmSheet
      title="Delete for ever?"
      message={`This cannot be undone. ${request}`}
      confirmLabel="Yes, delete everything"
      danger
      busy={busy}
      error={error !== WRONG_PASSWORD && error}
      onConfirm={submit}
      onClose={() => !busy && onClose()}
    >
      {needsPassword && (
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
