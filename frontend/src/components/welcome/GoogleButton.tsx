import { useServices } from '../../hooks/app/useServices';
import { useSignInStep } from '../../hooks/welcome/useSignInStep';
import { sessionChanged } from '../../state/session';
import { useAppDispatch } from '../../state/store';
import { Button } from '../kit/Button';
import { ErrorNotice } from '../kit/Notice';

/** Google sign-in makes an account if there is none, so show this only once the age is confirmed. */
export function GoogleButton({ label = 'Continue with Google' }: { label?: string }) {
  const { auth, askGoogle } = useServices();
  const dispatch = useAppDispatch();
  const { busy, error, run } = useSignInStep();
  if (!askGoogle) return null;

  const signIn = async () => {
    const idToken = await askGoogle();
    if (!idToken) return;
    dispatch(sessionChanged({ newcomer: { displayName: '' } }));
    await auth.signInWithGoogle(idToken);
  };
  return (
    <>
      <Button
        kind="secondary"
        icon="logo-google"
        label={label}
        busy={busy}
        onPress={() => void run(signIn)}
      />
      <ErrorNotice error={error} />
    </>
  );
}
