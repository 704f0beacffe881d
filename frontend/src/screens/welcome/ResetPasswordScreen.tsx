import { EMAIL } from '@stepwell/domain/account/signUpRules';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { FormTextField } from '../../components/kit/FormTextField';
import { ErrorNotice, Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { EMAIL_FIELD } from '../../components/welcome/PasswordField';
import { useServices } from '../../hooks/app/useServices';
import { useSignInStep } from '../../hooks/welcome/useSignInStep';
import { useTextForm } from '../../hooks/welcome/useTextForm';

export function ResetPasswordScreen() {
  const { auth } = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { busy, error, run } = useSignInStep();
  const { control, handleSubmit } = useTextForm({ email: EMAIL });

  async function send(email: string) {
    setSentTo(null);
    await auth.sendPasswordReset(email);
    setSentTo(email);
  }
  const submit = () => void handleSubmit(({ email }) => run(() => send(email)))();

  return (
    <Screen
      title="Reset your password"
      instruction="Type your email. Then press Send the link."
      autoplay
      back
      footer={<Button label="Send the link" busy={busy} onPress={submit} />}
    >
      <Text tone="quiet">We will email you a link. Open it to choose a new password.</Text>
      <FormTextField control={control} name="email" {...EMAIL_FIELD} onSubmitEditing={submit} />
      <ErrorNotice error={error} />
      {sentTo && (
        <Notice
          kind="good"
          title="Check your email"
          message={`If ${sentTo} has an account, a link is on its way. It may be in your junk folder.`}
        />
      )}
    </Screen>
  );
}
