import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ToastProvider } from './components/kit/Toast';
import { ScreenBoundary } from './components/shell/ScreenBoundary';
import { useBrowserKeyboard } from './hooks/app/useBrowserKeyboard';
import { ServicesContext, useServices } from './hooks/app/useServices';
import { loadedLater, loadTheRest } from './navigation/loadedLater';
import { Navigation, withAddresses } from './navigation/Navigation';
import { WELCOME_SCREENS } from './screens/welcomeScreens';
import { eraseDeletedAccounts } from './services/account/deletedElsewhere';
import type { Services } from './services/services';
import { userChanged } from './state/session';
import { createAppStore, useAppDispatch, useAppSelector } from './state/store';
import { ThemeProvider } from './theme/ThemeProvider';

const LearnerApp = loadedLater((later) => later.LearnerApp);
const WELCOME_STACK = withAddresses(WELCOME_SCREENS);

function WelcomeOrLearner() {
  const services = useServices();
  const { auth, reminders } = services;
  const dispatch = useAppDispatch();
  const user = useAppSelector(({ session }) => session.user);
  useEffect(
    () =>
      auth.watch((current) => {
        dispatch(userChanged(current));
        if (!current) void reminders.replaceAll([]);
      }),
    [auth, reminders, dispatch],
  );
  const uid = user?.uid;
  useEffect(
    () => services.network.watch((connected) => connected && void eraseDeletedAccounts(services, uid)),
    [services, uid],
  );
  useEffect(loadTheRest, []);
  if (!user) return <Navigation stack={WELCOME_STACK} />;
  // The key throws away everything of one account, its messages too, before the next is drawn.
  return (
    <ToastProvider key={user.uid}>
      <LearnerApp user={user} />
    </ToastProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [{ store, persistor }] = useState(createAppStore);
  useBrowserKeyboard();
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <SafeAreaProvider>
            <ThemeProvider>
              <ToastProvider>
                <ScreenBoundary>
                  <WelcomeOrLearner />
                </ScreenBoundary>
              </ToastProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}
