import { MESSAGES } from '@stepwell/domain/core/messages';
import { useLearner } from '../../hooks/app/useLearner';
import { useObservable } from '../../hooks/app/useObservable';
import { useServices } from '../../hooks/app/useServices';
import { ConfirmSheet } from '../kit/ConfirmSheet';

/** Shown when the server refuses the sign-in. Unlike signing out, it leaves the account's files on the device. */
export function SignInAgain() {
  const { auth } = useServices();
  const { refused } = useLearner();
  if (!useObservable(refused)) return null;
  return (
    <ConfirmSheet
      title="Please sign in again"
      message={`${MESSAGES.signInAgain} Work that is not sent yet stays on this device.`}
      confirmLabel="Sign in again"
      cancelLabel="Not now"
      onConfirm={() => void auth.signOut()}
      onClose={() => refused.set(false)}
    />
  );
}
