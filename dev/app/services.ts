import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { createServices } from '@stepwell/frontend/src/services/createServices';
import { googleSignIn } from '@stepwell/frontend/src/services/device/google';
import { connectFirebase } from '@stepwell/frontend/src/services/firebase/connect';
import { readSettings } from '@stepwell/frontend/src/services/firebase/settings';
import type { Services } from '@stepwell/frontend/src/services/services';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';
import { LOOPBACK, PORTS, PROJECT_ID } from '../emulators/settings';
import { devFileStorage } from './fileStorage';

/** The emulators run on the machine that served the app. */
const host =
  Platform.OS === 'web' ? location.hostname : (Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK);

export function devServices(): Services {
  const firebase = connectFirebase({ apiKey: 'emulator', projectId: PROJECT_ID }, DEFAULT_REGION);
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(firebase.app), host, PORTS.firestore);
  connectFunctionsEmulator(getFunctions(firebase.app, firebase.region), host, PORTS.functions);
  const real = createServices(firebase, googleSignIn(readSettings().googleClientIds));
  return { ...real, files: devFileStorage(firebase.auth, host) };
}
