import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@stepwell/domain/account/account';
import { MIN_PASSWORD_LENGTH } from '@stepwell/domain/account/signUpRules';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChangePassword } from '../../hooks/settings/useAccountChanges';
import { WRONG_PASSWORD } from '../../hooks/settings/useConfirmIdentity';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { PasswordField } from '../welcome/PasswordField';

const formSchema = z
  .object({ current: z.string().min(1, 'Enter the password that you use now.'), next: newPasswordSchema })
  .refine(({ current, next }) => current !== next, {
    path: ['next'],
    message: 'Choose a different password.',
  });

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { mutate, isPending, error } = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { current: '', next: '' },
  });
  const onError = (failure: Error) =>
    failure === WRONG_PASSWORD && setError('current', { message: failure.message });
  const submit = () =>
    !isPending && void handleSubmit((passwords) => mutate(passwords, { onSuccess: onClose, onError }))();
  return (
    <ConfirmSheet
      title="Change your password"
      message="Your other devices will ask you to sign in again."
      confirmLabel="Save password"
      busy={isPending}
      error={error !== WRONG_PASSWORD && error}
      onConfirm={submit}
      onClose={onClose}
    >
      <PasswordField
        control={control}
        name="current"
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('next')}
      />
      <PasswordField
        control={control}
        name="next"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
