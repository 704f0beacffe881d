import { EMAIL, PASSWORD } from '@stepwell/domain/account/signUpRules';
import { isFailure } from '@stepwell/domain/core/failure';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { FormTextField } from '../../components/kit/FormTextField';
import { ErrorNotice, Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { EMAIL_FIELD, PasswordField } from '../../components/welcome/PasswordField';
import { ProviderSheet } from '../../components/welcome/ProviderSheet';
import { useServices } from '../../hooks/app/useServices';
import { useSignInStep } from '../../hooks/welcome/useSignInStep';
import { useTextForm } from '../../hooks/welcome/useTextForm';
import { useGo } from '../../navigation/useGo';

// Firebase does this to a Gmail address that was never verified, and tells nobody.
const REPLACED =
  'Have you signed in with Google before? That can replace your password. Your work is safe. Use Google again, or press “I forgot my password”.';

export function SignInScreen() {
  const { auth, askProvider } = useServices();
  const providers = Object.keys(askProvider).sort().join(' or ');
  const go = useGo();
  const [askingAge, setAskingAge] = useState(false);
  const { busy, error, run } = useSignInStep();
  const { control, handleSubmit, setFocus } = useTextForm({ email: EMAIL, password: PASSWORD });
  const submit = () => void handleSubmit(({ email, password }) => run(() => auth.signIn(email, password)))();

  return (
    <Screen
      title="Sign in"
      instruction="Type your email and password. Then press Sign in."
      autoplay
      back
      footer={<Button label="Sign in" busy={busy} onPress={submit} />}
    >
      <Text variant="title" level={2}>
        Welcome back
      </Text>
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      {askProvider.Google && isFailure(error, 'invalid') && <Notice icon="logo-google" message={REPLACED} />}
      <Button kind="quiet" label="I forgot my password" onPress={() => go.to('ResetPassword')} />
      {providers !== '' && (
        <Button kind="secondary" label={`Use ${providers}`} onPress={() => setAskingAge(true)} />
      )}
      {askingAge && <ProviderSheet names={providers} onClose={() => setAskingAge(false)} />}
    </Screen>
  );
}
