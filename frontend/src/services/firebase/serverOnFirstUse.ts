import type { Server } from '../services';
import type { Firebase } from './connect';

/** Nobody needs Firestore or a callable before signing in, so their SDKs load with the rest of the app. */
export function serverOnFirstUse(firebase: Firebase): Server {
  const server = async () => (await import('../../later')).firebaseServer(firebase);
  return {
    call: async (callable, input) => (await server()).call(callable, input),
    read: async (path) => (await server()).read(path),
    list: async (path, query) => (await server()).list(path, query),
    write: async (path, data) => (await server()).write(path, data),
    readThenWrite: async (path, decide) => (await server()).readThenWrite(path, decide),
  };
}
