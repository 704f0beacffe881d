import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { persistence } from './persistence';

export type Firebase = ReturnType<typeof connectFirebase>;

/**
 * Firestore's own cache lives only in memory on a phone, so the outbox and the device store do that
 * job, and the much smaller Lite client is enough.
 */
export function connectFirebase(options: FirebaseOptions, region: string) {
  const app = initializeApp(options);
  // Each failed request already reaches its caller. The SDK would also log it as an error.
  setLogLevel('silent');
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
