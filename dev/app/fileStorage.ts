import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import type { FileStorage } from '@stepwell/frontend/src/services/services';
import type { Auth } from 'firebase/auth';
import { PORTS, PROJECT_ID } from '../emulators/settings';

function failureFor(status: number): Failure {
  if (status === 0) return new Failure('offline', MESSAGES.offline);
  if (status === 401) return new Failure('signedOut', MESSAGES.signInAgain);
  if (status === 403) return new Failure('forbidden', 'The file store did not accept that file.');
  return new Failure('unavailable', MESSAGES.ourFault);
}

/** Stands in for Firebase Storage in the app, by talking to dev/standIns/fileServer.ts. */
export function devFileStorage(auth: Auth, host: string): FileStorage {
  const server = `http://${host}:${PORTS.functions}/${PROJECT_ID}/${DEFAULT_REGION}/files`;
  const addressOf = async (path: string) => `${server}/${path}?token=${await auth.currentUser?.getIdToken()}`;
  return {
    addressOf,
    async upload(path, { uri, mime }, onProgress) {
      const content = await (await fetch(uri)).blob();
      // Unlike fetch, this reports how much has been sent.
      const request = new XMLHttpRequest();
      request.open('PUT', await addressOf(path));
      request.setRequestHeader('content-type', mime);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      await new Promise((ended) => {
        request.onloadend = ended;
        request.send(content);
      });
      if (request.status !== 204) throw failureFor(request.status);
    },
  };
}
