import { Failure, type FailureKind } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { FirebaseError } from 'firebase/app';
import type { UploadTask } from 'firebase/storage';
import type { FileStorage } from '../services';
import type { Firebase } from './connect';

/** The SDK would retry for ten minutes, and hold up the outbox behind it. The outbox retries for itself. */
const RETRY_MS = 15_000;
/** The SDK never gives up on a request that passes no data. */
const STALLED_MS = 180_000;

const BY_CODE: Record<string, [FailureKind, string]> = {
  'storage/unauthenticated': ['signedOut', MESSAGES.signInAgain],
  'storage/unauthorized': ['forbidden', 'Stepwell did not accept that file. Remove it and add it again.'],
  'storage/object-not-found': ['notFound', 'That file is no longer here.'],
  'storage/retry-limit-exceeded': ['timeout', MESSAGES.timeout],
  'storage/canceled': ['timeout', MESSAGES.timeout],
};

function fail(cause: unknown): never {
  const known = cause instanceof FirebaseError ? BY_CODE[cause.code] : undefined;
  const [kind, message] = known ?? ['unavailable', MESSAGES.ourFault];
  throw new Failure(kind, message, { cause });
}

async function follow(task: UploadTask, onProgress: (share: number) => void): Promise<void> {
  const watch = () => setTimeout(() => task.cancel(), STALLED_MS);
  let stall = watch();
  task.on('state_changed', ({ bytesTransferred, totalBytes }) => {
    clearTimeout(stall);
    stall = watch();
    onProgress(bytesTransferred / totalBytes);
  });
  await task.catch(fail).finally(() => clearTimeout(stall));
}

/** The Storage SDK loads on first use, because most sessions never touch a file. */
export function firebaseStorage({ app }: Pick<Firebase, 'app'>): FileStorage {
  async function locate(path: string) {
    const sdk = await import('firebase/storage');
    const storage = sdk.getStorage(app);
    storage.maxUploadRetryTime = RETRY_MS;
    storage.maxOperationRetryTime = RETRY_MS;
    return { sdk, file: sdk.ref(storage, path) };
  }
  return {
    async upload(path, { uri, mime }, onProgress) {
      const { sdk, file } = await locate(path);
      // A Blob, because React Native cannot build the SDK's request body from plain bytes.
      const content = await (await fetch(uri)).blob();
      // A file appears only once it is whole, so one of this size has arrived already and its reply was lost.
      const stored = await sdk.getMetadata(file).catch(() => null);
      if (stored?.size === content.size) return onProgress(1);
      await follow(sdk.uploadBytesResumable(file, content, { contentType: mime }), onProgress);
    },
    async addressOf(path) {
      const { sdk, file } = await locate(path);
      return sdk.getDownloadURL(file).catch(fail);
    },
  };
}
