import { ENDPOINTS } from '@stepwell/backend/endpoints';
import { toFailure } from '../../frontend/src/services/firebase/failures';

const refuse = (error) => Promise.reject(toFailure(error));

/** The server as one learner's device sees it: the real handlers, and `client`'s Firestore behind the real rules. */
export function deviceServer(ports, client, uid: string) {
  return {
    call: async ({ name }, input) => (await ENDPOINTS[name].load())(ports).run({ uid }, input),
    read: async (path) => (await client.doc(path).get().catch(refuse)).data() ?? null,
    write: (path, data) => client.doc(path).set(data, { merge: true }).catch(refuse),
    readThenWrite: (path, decide) =>
      client
        .runTransaction(async (transaction) => {
          const writes = decide((await transaction.get(client.doc(path))).data() ?? null);
          for (const target in writes) transaction.set(client.doc(target), writes[target], { merge: true });
        })
        .catch(refuse),
  };
}
