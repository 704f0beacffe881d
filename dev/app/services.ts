import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { createServices } from '@stepwell/frontend/src/services/createServices';
import { connectFirebase } from '@stepwell/frontend/src/services/firebase/connect';
import { readSettings } from '@stepwell/frontend/src/services/firebase/settings';
import type { Services } from '@stepwell/frontend/src/services/services';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { NativeModules, Platform } from 'react-native';
import { PORTS, PROJECT_ID } from '../emulators/settings';
import { devFileStorage } from './fileStorage';

const SAMPLE_OPERATOR = { name: 'Sample College', email: 'stepwell@example.test' };

/** The emulators run on the machine that served the app. */
const { hostname: host } =
  Platform.OS === 'web' ? location : new URL(NativeModules.SourceCode.getConstants().scriptURL);

export function devServices(): Services {
  const firebase = connectFirebase({ apiKey: 'emulator', projectId: PROJECT_ID }, DEFAULT_REGION);
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(firebase.app), host, PORTS.firestore);
  connectFunctionsEmulator(getFunctions(firebase.app, firebase.region), host, PORTS.functions);
  const real = createServices(firebase, { ...readSettings(), operator: SAMPLE_OPERATOR });
  return { ...real, files: devFileStorage(firebase.auth, host) };
}
