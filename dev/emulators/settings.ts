import { emulators } from '../../firebase.dev.json';

/** A `demo-` project never reaches a real Firebase service. */
export const PROJECT_ID = 'demo-stepwell';
export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  app: 8081,
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};
