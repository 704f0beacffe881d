import { deleteAccount } from '@stepwell/domain/account/deletion';
import { Failure, isFailure } from '@stepwell/domain/core/failure';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useToast } from '../../components/kit/Toast';
import { useLearner } from '../app/useLearner';
import { useSignOut } from '../app/useSignOut';
import { useConfirmIdentity } from './useConfirmIdentity';

const mutationKey = ['deleteAccount'];
const UNFINISHED = 'Deleting did not finish. Check your connection, then press the button again.';

export const useIsDeleting = () => useIsMutating({ mutationKey }) > 0;

/** The server's records, then this device, then the sign-in. Until that has gone, it can all be tried again. */
export function useDeleteAccount() {
  const { server, store } = useLearner();
  const confirmIdentity = useConfirmIdentity();
  const signOut = useSignOut();
  const toast = useToast();
  // If only the last reply was lost, there is no password left to check, so a second try must not ask.
  const confirmed = useRef(false);

  return useMutation({
    mutationKey,
    gcTime: 0,
    async mutationFn(password: string) {
      if (!confirmed.current) await confirmIdentity(password);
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
      toast.show('Your account is deleted.');
    },
  });
}
