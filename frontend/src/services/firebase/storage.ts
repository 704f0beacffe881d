import type { FileStorage } from '../services';
import type { Firebase } from './connect';
import { toFailure } from './failures';

/** The Storage SDK loads on first use, because most sittings never touch a file. */
export function firebaseStorage({ app }: Firebase): FileStorage {
  const locate = async (path: string) => {
    const sdk = await import('firebase/storage');
    return { sdk, file: sdk.ref(sdk.getStorage(app), path) };
  };
  return {
    async upload(path, { uri, mime }, onProgress) {
      const { sdk, file } = await locate(path);
      const task = sdk.uploadBytesResumable(file, await (await fetch(uri)).blob(), { contentType: mime });
      task.on('state_changed', ({ bytesTransferred, totalBytes }) =>
        onProgress(bytesTransferred / totalBytes),
      );
      await task.catch((error) => Promise.reject(toFailure(error)));
    },
    async addressOf(path) {
      const { sdk, file } = await locate(path);
      return sdk.getDownloadURL(file).catch((error) => Promise.reject(toFailure(error)));
    },
  };
}
