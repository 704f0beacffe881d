import { Failure, isFailure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { readClock } from '@stepwell/domain/sync/clock';
import { observable } from '../observable';
import type { Network, Server } from '../services';

const RECHECK_MS = 5000;
const SLOW_REQUEST_MS = 10_000;

const failureOf = (request: Promise<unknown>) =>
  request.then(
    () => null,
    (error: unknown) => error,
  );

/** Wraps the server for one account, and learns from its requests whether it can really be reached. */
export function openConnection(uid: string, direct: Server, network: Network) {
  const online = observable(true);
  /** The server no longer accepts this sign-in. */
  const refused = observable(false);
  let deviceConnected = true;
  let checking: Promise<void> | null = null;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Wi-Fi can be connected and pass no data, and one slow function proves nothing, so a small read decides.
  async function isReachable(): Promise<boolean> {
    const read = await failureOf(direct.read(`users/${uid}`));
    // Firestore's own 500 looks just like a lost connection, so a function gives a second opinion.
    const last = isFailure(read, 'offline') ? await failureOf(direct.call(readClock, {})) : read;
    return !isFailure(last, 'offline', 'timeout');
  }

  async function check() {
    if (closed || !deviceConnected) return;
    clearTimeout(timer);
    checking ??= isReachable().then((reached) => {
      checking = null;
      online.set(reached && deviceConnected);
      if (!reached) timer = setTimeout(check, RECHECK_MS);
    });
    await checking;
  }

  // A mark or a drafted skill list may take minutes, but nobody should wait that long on a dead connection.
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
      if (isFailure(error, 'timeout')) void check();
      if (isFailure(error, 'signedOut')) refused.set(true);
      if (!isFailure(error, 'offline')) throw error;
      // A browser hides a crashed function's reply. If other requests get through, the fault is ours.
      if (online.get()) await check();
      throw online.get() ? new Failure('unavailable', MESSAGES.ourFault, { cause: error }) : error;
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
    readThenWrite: (path, decide) => watched(() => direct.readThenWrite(path, decide)),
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
