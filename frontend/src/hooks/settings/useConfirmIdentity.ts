import { Failure, isFailure } from '@stepwell/domain/core/failure';
import type { Provider, ProviderProof } from '../../services/services';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** Forms show this one beside the password box. */
export const WRONG_PASSWORD = new Failure('invalid', 'That is not your password. Check it, then try again.');

export function useConfirmPassword() {
  const { auth } = useServices();
  return (password: string) =>
    auth.confirmIdentity({ password }).catch(async (error) => {
      if (!isFailure(error, 'invalid')) throw error;
      // Google's sign-in on another device removes the password of an unverified address.
      await auth.refresh();
      throw WRONG_PASSWORD;
    });
}

/** Apple comes first where it works, because only a fresh Apple sign-in can be revoked. */
function useMethod(): Provider | 'password' {
  const { askProvider } = useServices();
  const { hasPassword, providers } = useLearner();
  const usable = providers.filter((provider) => askProvider[provider]);
  if (usable.includes('Apple')) return 'Apple';
  return hasPassword ? 'password' : (usable[0] ?? providers[0] ?? 'password');
}

/** Renews the sign-in before a sensitive change. */
export function useConfirmIdentity() {
  const { auth, askProvider } = useServices();
  const confirmPassword = useConfirmPassword();
  const method = useMethod();

  async function confirm(password: string): Promise<ProviderProof | null> {
    if (method === 'password') return confirmPassword(password).then(() => null);
    const ask = askProvider[method];
    if (!ask)
      throw new Failure(
        'unavailable',
        `${method} sign-in does not work here. Add a password in “Your account”, or use the device where you signed up.`,
      );
    const proof = await ask();
    if (!proof) throw new Failure('invalid', `${method} did not confirm who you are. Please try again.`);
    await auth.confirmIdentity(proof);
    return proof;
  }

  const needsPassword = method === 'password';
  const request = `${needsPassword ? 'Type your password' : `${method} will ask you`} to confirm that it is you.`;
  return { needsPassword, request, confirm };
}
