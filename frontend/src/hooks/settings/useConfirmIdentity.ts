import { Failure, isFailure } from '@stepwell/domain/core/failure';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** Forms show this one beside the password box. */
export const WRONG_PASSWORD = new Failure('invalid', 'That is not your password. Check it, then try again.');

/** Renews the sign-in, with the password or, for an account that has none, with Google. */
export function useConfirmIdentity() {
  const { auth, askGoogle } = useServices();
  const { hasPassword } = useLearner();
  return async (password: string): Promise<void> => {
    if (hasPassword) {
      return auth.confirmIdentity({ password }).catch((error) => {
        throw isFailure(error, 'invalid') ? WRONG_PASSWORD : error;
      });
    }
    if (!askGoogle)
      throw new Failure(
        'unavailable',
        'Google sign-in does not work here. Use the device where you signed up.',
      );
    const googleIdToken = await askGoogle();
    if (!googleIdToken) throw new Failure('invalid', 'Google did not confirm who you are. Please try again.');
    return auth.confirmIdentity({ googleIdToken });
  };
}
