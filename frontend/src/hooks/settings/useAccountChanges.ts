import { changeTeam } from '@stepwell/domain/teams/changes';
import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../components/kit/Toast';
import { callStep } from '../../services/outbox/item';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import { ACCOUNT_PATH } from '../profile/useAccount';
import { useConfirmIdentity, useConfirmPassword } from './useConfirmIdentity';

/** Works offline. Teams keep their own copy of the name, so they are told too. */
export function useRename() {
  const { outbox } = useLearner();
  return useMutation({
    mutationFn: (displayName: string) =>
      outbox.add({
        label: 'Your name',
        steps: [
          { type: 'merge', path: ACCOUNT_PATH, data: { displayName } },
          callStep(changeTeam, { action: 'refreshMyName' }),
        ],
      }),
  });
}

export function useChangePassword() {
  const { auth } = useServices();
  const confirmPassword = useConfirmPassword();
  const toast = useToast();
  return useMutation({
    gcTime: 0,
    async mutationFn({ current, next }: { current: string; next: string }) {
      await confirmPassword(current);
      await auth.changePassword(next);
      toast.show('Your password is changed.');
    },
  });
}

export function useChangeEmail() {
  const { auth } = useServices();
  const { confirm } = useConfirmIdentity();
  return useMutation({
    gcTime: 0,
    async mutationFn({ email, password }: { email: string; password: string }) {
      await confirm(password);
      await auth.changeEmail(email);
    },
  });
}

export function useSendReset() {
  const { auth } = useServices();
  const { email } = useLearner();
  const toast = useToast();
  return useMutation({
    mutationFn: () => auth.sendPasswordReset(email),
    onSuccess: () => toast.show('We have emailed you a link to choose a new password.'),
    onError: toast.failure,
  });
}
