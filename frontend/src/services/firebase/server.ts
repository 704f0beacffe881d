import type { OutputOf } from '@stepwell/domain/core/callable';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  runTransaction,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { Server } from '../services';
import type { Firebase } from './connect';
import { toFailure } from './failures';

const DOCUMENT_TIMEOUT_SECONDS = 10;

/** The SDK's own timeouts leave out the token refresh, which also hangs on a connection that passes no data. */
async function within<T>(seconds: number, request: () => Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Failure('timeout', MESSAGES.timeout)), seconds * 1000);
  });
  try {
    return await Promise.race([request(), deadline]);
  } catch (error) {
    throw toFailure(error);
  } finally {
    clearTimeout(timer);
  }
}

const promptly = <T>(request: () => Promise<T>) => within(DOCUMENT_TIMEOUT_SECONDS, request);

/**
 * Firestore's own cache lives only in memory on a phone, so the outbox and the device store do that
 * job, and the much smaller Lite client is enough.
 */
export function firebaseServer({ app, region }: Firebase): Server {
  const db = getFirestore(app);
  const functions = getFunctions(app, region);
  // Each failed request already reaches its caller. The SDK would also log it as an error.
  setLogLevel('silent');
  return {
    call: (callable, input) =>
      within(callable.timeoutSeconds, async () => {
        const send = httpsCallable(functions, callable.name, { timeout: callable.timeoutSeconds * 1000 });
        // The SDK would send an undefined field as null. JSON leaves it out.
        const { data } = await send(JSON.parse(JSON.stringify(input)));
        return callable.output.parse(data) as OutputOf<typeof callable>;
      }),
    read: (path) => promptly(async () => (await getDoc(doc(db, path))).data() ?? null),
    list: (path, wanted) =>
      promptly(async () => {
        const filters = Object.entries(wanted.where ?? {}).map(([field, values]) =>
          where(field, 'in', values),
        );
        const order = wanted.newestBy ? [orderBy(wanted.newestBy, 'desc')] : [];
        const { docs } = await getDocs(
          query(collection(db, path), ...filters, ...order, limit(wanted.limit)),
        );
        return Object.fromEntries(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
      }),
    write: (path, data) => promptly(() => setDoc(doc(db, path), data, { merge: true })),
    readThenWrite: (path, decide) =>
      promptly(() =>
        runTransaction(
          db,
          async (transaction) => {
            const stored = (await transaction.get(doc(db, path))).data() ?? null;
            for (const [target, data] of Object.entries(decide(stored)))
              transaction.set(doc(db, target), data, { merge: true });
          },
          // The outbox retries for itself.
          { maxAttempts: 1 },
        ),
      ),
  };
}
