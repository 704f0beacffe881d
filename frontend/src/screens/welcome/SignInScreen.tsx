import { EMAIL, MINIMUM_AGE, PASSWORD } from '@stepwell/domain/account/signUpRules';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { FormTextField } from '../../components/kit/FormTextField';
import { ErrorNotice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { GoogleButton } from '../../components/welcome/GoogleButton';
import { EMAIL_FIELD, PasswordField } from '../../components/welcome/PasswordField';
import { useServices } from '../../hooks/app/useServices';
import { useSignInStep } from '../../hooks/welcome/useSignInStep';
import { useTextForm } from '../../hooks/welcome/useTextForm';
import { useGo } from '../../navigation/useGo';

export function SignInScreen() {
  const { auth, askGoogle } = useServices();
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
      <Button kind="quiet" label="I forgot my password" onPress={() => go.to('ResetPassword')} />
      {askGoogle && (
        <Button
          kind="secondary"
          icon="logo-google"
          label="Continue with Google"
          onPress={() => setAskingAge(true)}
        />
      )}
      {askingAge && (
        <Sheet title={`Are you ${MINIMUM_AGE} or over?`} onClose={() => setAskingAge(false)}>
          <Text>{`Signing in with Google makes an account if you have none. Stepwell is only for people aged ${MINIMUM_AGE} or over.`}</Text>
          <GoogleButton label={`Yes, I am ${MINIMUM_AGE} or over`} />
        </Sheet>
      )}
    </Screen>
  );
}
