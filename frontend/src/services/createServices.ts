import { getRandomBytes } from 'expo-crypto';
import { network } from './device/network';
import { reminders } from './device/reminders';
import { signInProviders, type GoogleClientIds } from './device/signInProviders';
import { speech } from './device/speech';
import { openStore, storedAccounts } from './device/store';
import { firebaseAuth } from './firebase/auth';
import type { Firebase } from './firebase/connect';
import { serverOnFirstUse } from './firebase/serverOnFirstUse';
import { firebaseStorage } from './firebase/storage';
import { createNarrator } from './narrator';
import type { Operator, Services } from './services';

// Random bytes rather than randomUUID, which a browser offers only to a page served over HTTPS.
const newId = () => Array.from(getRandomBytes(12), (byte) => byte.toString(16).padStart(2, '0')).join('');

export function createServices(
  firebase: Firebase,
  { googleClientIds, operator }: { googleClientIds: GoogleClientIds; operator: Operator },
): Services {
  return {
    auth: firebaseAuth(firebase),
    server: serverOnFirstUse(firebase),
    files: firebaseStorage(firebase),
    askProvider: signInProviders(googleClientIds),
    operator,
    openStore,
    storedAccounts,
    network,
    narrator: createNarrator(speech),
    reminders,
    newId,
  };
}
