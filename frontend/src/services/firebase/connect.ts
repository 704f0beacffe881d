import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { persistence } from './persistence';

export type Firebase = ReturnType<typeof connectFirebase>;

export function connectFirebase(options: FirebaseOptions, region: string) {
  const app = initializeApp(options);
  return { app, region, auth: initializeAuth(app, { persistence }) };
}
