import { useServices } from '../../hooks/app/useServices';
import { useSignInStep } from '../../hooks/welcome/useSignInStep';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from '../../services/device/apple';
import type { AskProvider } from '../../services/services';
import { sessionChanged } from '../../state/session';
import { useAppDispatch } from '../../state/store';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../kit/Button';
import { ErrorNotice } from '../kit/Notice';

/** Each makes an account if there is none, so show these only once the age is confirmed. */
export function ProviderButtons() {
  const { auth, askProvider } = useServices();
  const { Apple, Google } = askProvider;
  const { dark } = useTheme();
  const dispatch = useAppDispatch();
  const { busy, error, run } = useSignInStep();

  const signIn = (ask: AskProvider) =>
    void run(async () => {
      const proof = await ask();
      if (!proof) return;
      dispatch(sessionChanged({ newcomer: { displayName: proof.name ?? '' } }));
      await auth.signInWithProvider(proof);
    });
  return (
    <>
      {Apple && (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
          cornerRadius={radius.lg}
          style={{ height: 52 }}
          onPress={() => signIn(Apple)}
        />
      )}
      {Google && (
        <Button
          kind="secondary"
          icon="logo-google"
          label="Continue with Google"
          busy={busy}
          onPress={() => signIn(Google)}
        />
      )}
      <ErrorNotice error={error} />
    </>
  );
}
