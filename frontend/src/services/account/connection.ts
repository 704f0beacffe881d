import { Failure, isFailure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { observable } from '../observable';
import type { Network, Server } from '../services';

const RECHECK_MS = 5000;
const SLOW_REQUEST_MS = 10_000;

/** Wraps the server for one account, and learns from its requests whether it can really be reached. */
export function openConnection(uid: string, direct: Server, network: Network) {
  const online = observable(true);
  /** The server no longer accepts this sign-in. */
  const refused = observable(false);
  let deviceConnected = true;
  let checking = false;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Wi-Fi can be connected and pass no data, and one slow function proves nothing, so a small read decides.
  async function check() {
    if (checking || closed || !deviceConnected) return;
    checking = true;
    clearTimeout(timer);
    const reached = await direct.read(`users/${uid}`).then(
      () => true,
      (error) => !isFailure(error, 'offline', 'timeout'),
    );
    checking = false;
    online.set(reached && deviceConnected);
    if (!reached) timer = setTimeout(check, RECHECK_MS);
  }

  // A lesson that is being written may take minutes, but nobody should wait that long on a dead connection.
  function whileReachable<T>(reply: Promise<T>): Promise<T> {
    let watch: ReturnType<typeof setInterval>;
    const lost = new Promise<never>((_, reject) => {
      watch = setInterval(async () => {
        await check();
        if (!online.get()) reject(new Failure('offline', MESSAGES.offline));
      }, SLOW_REQUEST_MS);
    });
    return Promise.race([reply, lost]).finally(() => clearInterval(watch));
  }

  async function watched<T>(request: () => Promise<T>): Promise<T> {
    // After sign-out the SDK may hold the next account's token, and nothing of this one's may go under it.
    if (closed) throw new Failure('signedOut', MESSAGES.signInAgain);
    if (!online.get()) throw new Failure('offline', MESSAGES.offline);
    try {
      return await whileReachable(request());
    } catch (error) {
      if (isFailure(error, 'offline', 'timeout')) void check();
      if (isFailure(error, 'signedOut')) refused.set(true);
      throw error;
    }
  }

  // The app only reads what the rules give its owner, so a refused read means that the sign-in is no good.
  const reading = <T>(request: () => Promise<T>) =>
    watched(request).catch((error) => {
      if (isFailure(error, 'forbidden')) refused.set(true);
      throw error;
    });

  const server: Server = {
    call: (callable, input) => watched(() => direct.call(callable, input)),
    read: (path) => reading(() => direct.read(path)),
    list: (path, query) => reading(() => direct.list(path, query)),
    write: (path, data) => watched(() => direct.write(path, data)),
  };

  const stopWatching = network.watch((connected) => {
    deviceConnected = connected;
    online.set(connected);
  });

  function close() {
    closed = true;
    clearTimeout(timer);
    stopWatching();
  }

  return { server, online, refused, close };
}
