import { EMAIL, PASSWORD } from '@stepwell/domain/account/signUpRules';
import { useLearner } from '../../hooks/app/useLearner';
import { useChangeEmail } from '../../hooks/settings/useAccountChanges';
import { useConfirmIdentity, WRONG_PASSWORD } from '../../hooks/settings/useConfirmIdentity';
import { useTextForm } from '../../hooks/welcome/useTextForm';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { FormTextField } from '../kit/FormTextField';
import { EMAIL_FIELD, PasswordField } from '../welcome/PasswordField';

export function EmailSheet({ onSent, onClose }: { onSent: (email: string) => void; onClose: () => void }) {
  const { email: current } = useLearner();
  const { needsPassword, request } = useConfirmIdentity();
  const { mutate, isPending, error } = useChangeEmail();
  const { control, handleSubmit, setError, setFocus } = useTextForm({
    email: EMAIL,
    password: needsPassword ? PASSWORD : {},
  });
  const onError = (failure: Error) =>
    failure === WRONG_PASSWORD && setError('password', { message: failure.message });
  const submit = () =>
    !isPending &&
    void handleSubmit((typed) =>
      typed.email.toLowerCase() === current.toLowerCase()
        ? setError('email', { message: 'That is the address that you use now.' })
        : mutate(typed, { onSuccess: () => onSent(typed.email), onError }),
    )();

  return (
    <ConfirmSheet
      title="Change your email"
      message={`We will email a link to the new address. Your teams will see that address. ${request}`}
      confirmLabel="Send the link"
      busy={isPending}
      error={error !== WRONG_PASSWORD && error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        label="New email"
        enterKeyHint={needsPassword ? 'next' : 'send'}
        onSubmitEditing={needsPassword ? () => setFocus('password') : submit}
      />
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
