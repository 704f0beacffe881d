import { refreshEmail } from '@stepwell/domain/account/account';
import { useQuery } from '@tanstack/react-query';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import { useAccount } from '../profile/useAccount';

/**
 * An address changes when a link is opened, outside the app. So when this device's sign-in and the account's
 * record disagree, either may be the old one, and both are brought up to date.
 */
export function useFollowEmail(): void {
  const { auth } = useServices();
  const { email, server } = useLearner();
  const account = useAccount();
  const recorded = account.data?.email ?? email;
  useQuery({
    queryKey: ['followEmail', recorded, email],
    enabled: recorded !== email,
    async queryFn() {
      const reply = await server.call(refreshEmail, {});
      await Promise.all([auth.refresh(), account.refetch()]);
      return reply;
    },
  });
}

/** For a screen that sends links which change the sign-in: each return to the app asks whether one was opened. */
export function useSignInOnReturn(): void {
  const { auth } = useServices();
  useQuery({
    queryKey: ['signIn'],
    queryFn: () => auth.refresh().then(() => null),
    staleTime: 0,
    retry: false,
  });
}
