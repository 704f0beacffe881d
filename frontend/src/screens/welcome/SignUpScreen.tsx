import { DISPLAY_NAME, EMAIL, MIN_PASSWORD_LENGTH, NEW_PASSWORD } from '@stepwell/domain/account/signUpRules';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { FormTextField } from '../../components/kit/FormTextField';
import { ErrorNotice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { TextLink } from '../../components/kit/TextLink';
import { AgeQuestion } from '../../components/welcome/AgeQuestion';
import { EMAIL_FIELD, PasswordField } from '../../components/welcome/PasswordField';
import { ProviderButtons } from '../../components/welcome/ProviderButtons';
import { useServices } from '../../hooks/app/useServices';
import { useSignInStep } from '../../hooks/welcome/useSignInStep';
import { useTextForm } from '../../hooks/welcome/useTextForm';
import { useGo } from '../../navigation/useGo';
import { sessionChanged } from '../../state/session';
import { useAppDispatch } from '../../state/store';

export function SignUpScreen() {
  const { auth } = useServices();
  const go = useGo();
  const dispatch = useAppDispatch();
  const [ageConfirmed, setAgeConfirmed] = useState(false);
  const { busy, error, run } = useSignInStep();
  const { control, handleSubmit, setFocus } = useTextForm({
    displayName: DISPLAY_NAME,
    email: EMAIL,
    password: NEW_PASSWORD,
  });
  if (!ageConfirmed) return <AgeQuestion onConfirm={() => setAgeConfirmed(true)} onLeave={go.back} />;

  const submit = () =>
    void handleSubmit(({ displayName, email, password }) => {
      dispatch(sessionChanged({ newcomer: { displayName } }));
      return run(() => auth.signUp(email, password));
    })();

  return (
    <Screen
      title="Create your account"
      instruction="Type your name, your email and a new password. Then press Create account."
      autoplay
      back
      footer={<Button label="Create account" busy={busy} onPress={submit} />}
    >
      <Text variant="title" level={2}>
        Three things, then you can begin
      </Text>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Three random words work well.`}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <TextLink icon="shield-checkmark" label="Read about your privacy" onPress={() => go.to('Privacy')} />
      <ProviderButtons />
    </Screen>
  );
}
