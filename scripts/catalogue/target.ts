import { Failure } from '@stepwell/domain/core/failure';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

export const LOCAL_PROJECT = 'demo-stepwell';
const EMULATOR_PORT = 8080;

/** Where `npm run dev` starts it, given the same offset. */
const localEmulator = () => `127.0.0.1:${EMULATOR_PORT + Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)}`;

/** A `demo-` project exists only in the emulator. */
export const isEmulated = (projectId: string) => projectId.startsWith('demo-');

/** A real project uses the operator's Google credentials. */
export async function connectTo(projectId: string): Promise<{ db: Firestore; name: string }> {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST ?? (isEmulated(projectId) ? localEmulator() : null);
  if (emulator) {
    process.env.FIRESTORE_EMULATOR_HOST = emulator;
    process.env.METADATA_SERVER_DETECTION = 'none';
    await fetch(`http://${emulator}`).catch(() => {
      throw new Failure(
        'unavailable',
        `The Firestore emulator is not running at ${emulator}. Start it with "npm run dev".`,
      );
    });
  }
  const name = emulator ? `${projectId} in the emulator` : `the real project ${projectId}`;
  return { db: getFirestore(initializeApp({ projectId })), name };
}
