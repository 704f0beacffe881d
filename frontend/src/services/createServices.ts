import { getRandomBytes } from 'expo-crypto';
import { network } from './device/network';
import { reminders } from './device/reminders';
import { speech } from './device/speech';
import { openStore, storedAccounts } from './device/store';
import { firebaseAuth } from './firebase/auth';
import type { Firebase } from './firebase/connect';
import { serverOnFirstUse } from './firebase/serverOnFirstUse';
import { firebaseStorage } from './firebase/storage';
import { createNarrator } from './narrator';
import type { AskGoogle, Services } from './services';

// Random bytes rather than randomUUID, which a browser offers only to a page served over HTTPS.
const newId = () => Array.from(getRandomBytes(12), (byte) => byte.toString(16).padStart(2, '0')).join('');

export function createServices(firebase: Firebase, askGoogle: AskGoogle | null): Services {
  return {
    auth: firebaseAuth(firebase),
    server: serverOnFirstUse(firebase),
    files: firebaseStorage(firebase),
    askGoogle,
    openStore,
    storedAccounts,
    network,
    narrator: createNarrator(speech),
    reminders,
    newId,
  };
}
