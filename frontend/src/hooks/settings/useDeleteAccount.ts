import { deleteAccount } from '@stepwell/domain/account/deletion';
import { Failure, isFailure } from '@stepwell/domain/core/failure';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useToast } from '../../components/kit/Toast';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import { useSignOut } from '../app/useSignOut';
import { useConfirmIdentity } from './useConfirmIdentity';

const mutationKey = ['deleteAccount'];
const UNFINISHED = 'Deleting did not finish. Check your connection, then press the button again.';
const DELETED = 'Your account is deleted.';
const STILL_LINKED = `${DELETED} Now remove Stepwell from “Sign in with Apple” in your Apple Account.`;

export const useIsDeleting = () => useIsMutating({ mutationKey }) > 0;

/** The server's records, then this device, then the sign-in. Until that has gone, it can all be tried again. */
export function useDeleteAccount() {
  const { auth } = useServices();
  const { server, store, providers } = useLearner();
  const { confirm } = useConfirmIdentity();
  const signOut = useSignOut();
  const toast = useToast();
  // If only the last reply was lost, there is no password left to check, so a second try must not ask.
  const confirmed = useRef(false);
  const linkedToApple = useRef(providers.includes('Apple'));

  // Revoking needs the sign-in, so it comes first. If it fails, the account must still be deleted.
  async function confirmAndRevoke(password: string) {
    const proof = await confirm(password);
    if (!proof?.revocation) return;
    linkedToApple.current = await auth.revoke(proof).then(
      () => false,
      () => true,
    );
  }

  return useMutation({
    mutationKey,
    gcTime: 0,
    async mutationFn(password: string) {
      if (!confirmed.current) await confirmAndRevoke(password);
      confirmed.current = true;
      try {
        await server.call(deleteAccount, { keepSignIn: true });
        await store.erase();
        await server.call(deleteAccount, { keepSignIn: false });
      } catch (cause) {
        if (!isFailure(cause, 'forbidden', 'signedOut'))
          throw new Failure('unavailable', UNFINISHED, { cause });
        confirmed.current = false;
        throw cause;
      }
      await signOut.mutateAsync();
      toast.showAfterSignOut(linkedToApple.current ? STILL_LINKED : DELETED);
    },
  });
}
