import { useMutation, useQuery } from '@tanstack/react-query';
import { useToast } from '../../components/kit/Toast';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** Undefined until it is known. The link is opened in another app, so each return to this one asks again. */
export function useEmailVerified(): boolean | undefined {
  const { auth } = useServices();
  const { email } = useLearner();
  return useQuery({
    queryKey: ['emailVerified', email],
    queryFn: () => auth.isEmailVerified(),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  }).data;
}

export function useSendVerification() {
  const { auth } = useServices();
  const toast = useToast();
  return useMutation({
    mutationFn: () => auth.sendVerification(),
    onSuccess: () =>
      toast.show('We have emailed you a link. If you cannot see it, look in your junk folder.'),
    onError: toast.failure,
  });
}
