import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK, PORTS, PROJECT_ID } from './settings';

export function pointAtEmulators(): void {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${PORTS.auth}`;
}

/** Deletes every document of one emulated project. */
export async function emptyProject(projectId: string): Promise<void> {
  const documents = `/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(`http://${LOOPBACK}:${PORTS.firestore}${documents}`, { method: 'DELETE' }).catch((cause) => {
    throw new Error('The emulators are not running. Start them with `npm run dev`.', { cause });
  });
}

/** The Admin SDK on the emulated project that the app uses. */
export function emulatorAdmin() {
  pointAtEmulators();
  const app =
    getApps().find(({ name }) => name === PROJECT_ID) ?? initializeApp({ projectId: PROJECT_ID }, PROJECT_ID);
  return { app, db: getFirestore(app), auth: getAuth(app) };
}
