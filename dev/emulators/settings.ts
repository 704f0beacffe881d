import { emulators } from '../../firebase.dev.json';

/** A `demo-` project never reaches a real Firebase service. */
export const PROJECT_ID = 'demo-stepwell';
export const LOOPBACK = '127.0.0.1';

/** Tests move every port by this much, so that they can run beside `npm run dev`. */
export const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const PORTS = {
  app: 8081 + PORT_OFFSET,
  auth: emulators.auth.port + PORT_OFFSET,
  firestore: emulators.firestore.port + PORT_OFFSET,
  functions: emulators.functions.port + PORT_OFFSET,
};
