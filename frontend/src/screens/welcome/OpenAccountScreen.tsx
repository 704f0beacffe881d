import { displayNameSchema, openAccount } from '@stepwell/domain/account/account';
import { isFailure } from '@stepwell/domain/core/failure';
import { useEffect } from 'react';
import { Button } from '../../components/kit/Button';
import { Waiting } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { ScreenSkeleton } from '../../components/shell/ScreenBoundary';
import { AgeQuestion } from '../../components/welcome/AgeQuestion';
import { useCallAction } from '../../hooks/app/useCall';
import { useLearner } from '../../hooks/app/useLearner';
import { useSignOut } from '../../hooks/app/useSignOut';
import { useHalfDeleted } from '../../hooks/settings/useHalfDeleted';
import { sessionChanged } from '../../state/session';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { FinishDeletingScreen } from '../settings/FinishDeletingScreen';

/** Someone is signed in and has no records: they have just signed up, or a sign-up or a deletion was cut short. */
export function OpenAccountScreen() {
  const { name, queryClient } = useLearner();
  const dispatch = useAppDispatch();
  const { mutate: signOut } = useSignOut();
  const newcomer = useAppSelector(({ session }) => session.newcomer);
  const { halfDeleted, checking } = useHalfDeleted();
  const displayName =
    newcomer && (displayNameSchema.safeParse(newcomer.displayName || name).data ?? 'Learner');
  const {
    mutate: open,
    error,
    variables,
  } = useCallAction(openAccount, () => queryClient.invalidateQueries());

  useEffect(() => {
    if (displayName) open({ displayName, ageConfirmed17: true });
  }, [displayName, open]);
  // The account was deleted on another device.
  useEffect(() => {
    if (isFailure(error, 'signedOut')) signOut();
  }, [error, signOut]);

  if (halfDeleted || isFailure(error, 'conflict')) return <FinishDeletingScreen />;
  if (!newcomer) {
    if (checking) return <ScreenSkeleton />;
    return (
      <AgeQuestion
        onConfirm={() => dispatch(sessionChanged({ newcomer: { displayName: '' } }))}
        onLeave={signOut}
      />
    );
  }
  return (
    <Screen title="Setting up your account" instruction="Wait a moment. The next screen opens by itself.">
      <Waiting source={{ data: undefined, error, refetch: () => variables && open(variables) }} />
      {error && <Button kind="quiet" label="Sign out" onPress={signOut} />}
    </Screen>
  );
}
