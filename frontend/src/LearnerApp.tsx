import { PROFILE_PATH, profileSchema } from '@stepwell/domain/profile/profile';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from './components/kit/Button';
import { Waiting } from './components/kit/Loadable';
import { Screen } from './components/shell/Screen';
import { ScreenSkeleton } from './components/shell/ScreenBoundary';
import { SignOut } from './components/shell/SignOut';
import { LearnerContext } from './hooks/app/useLearner';
import { useOwnDocument } from './hooks/app/useOwnData';
import { useServices } from './hooks/app/useServices';
import { ProfileContext } from './hooks/profile/useProfile';
import { LearnerNavigation } from './navigation/LearnerNavigation';
import { OpenAccountScreen } from './screens/welcome/OpenAccountScreen';
import { openLearner, type Learner } from './services/account/openLearner';
import type { SignedInUser } from './services/services';

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

function WithProfile() {
  const profile = useOwnDocument(PROFILE_PATH, profileSchema);
  if (profile.data === null) return <OpenAccountScreen />;
  if (profile.data) {
    return (
      <ProfileContext value={profile.data}>
        <LearnerNavigation />
      </ProfileContext>
    );
  }
  if (!profile.error) return <ScreenSkeleton />;
  return (
    <Screen title="Stepwell" instruction="Connect to the internet, then press Try again.">
      <Waiting source={profile} />
      <SignOut>{(ask) => <Button kind="quiet" label="Sign out" onPress={ask} />}</SignOut>
    </Screen>
  );
}

/** The app as one signed-in account sees it. */
export function LearnerApp({ user }: { user: SignedInUser }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  // A new address or way to sign in changes what is shown, without opening the account again.
  const [userAtFirst] = useState(user);
  const [opened, setOpened] = useState<Learner | null>(null);
  const learner = useMemo(() => opened && { ...opened, ...user }, [opened, user]);

  useEffect(() => {
    const opening = openLearner(services, userAtFirst);
    opening.then(setOpened, showBoundary);
    return () =>
      void opening.then(
        ({ close }) => close(),
        () => {},
      );
  }, [services, userAtFirst, showBoundary]);

  if (!learner) return <ScreenSkeleton />;
  return (
    <LearnerContext value={learner}>
      <QueryClientProvider client={learner.queryClient}>
        <GestureHandlerRootView>
          <WithProfile />
        </GestureHandlerRootView>
      </QueryClientProvider>
    </LearnerContext>
  );
}
