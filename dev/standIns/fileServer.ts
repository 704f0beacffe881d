import { userRef } from '@stepwell/backend/core/documents';
import type { Ports } from '@stepwell/backend/ports';
import { MAX_FILE_BYTES, mimeOf } from '@stepwell/domain/assessments/evidence';
import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { onRequest } from 'firebase-functions/https';
import { folderFileStore } from './folderFileStore';

const FILE_PATH = /^\/(users\/([\w-]+)\/(uploads|evidence)\/[\w-]+)$/;

/** Stands in for Firebase Storage's own server, and grants what storage.rules grants. dev/app/fileStorage.ts calls it. */
export function fileServer({ auth, db }: Pick<Ports, 'auth' | 'db'>) {
  const files = folderFileStore();
  return onRequest({ region: DEFAULT_REGION, cors: true }, async (request, response) => {
    const end = (status: number) => void response.sendStatus(status);
    const [, path, owner, folder] = FILE_PATH.exec(request.path) ?? [];
    // In the address, because an image element cannot send a header.
    const token = await auth.verifyIdToken(String(request.query.token)).catch(() => null);
    if (!token) return end(401);
    if (!path || owner !== token.uid) return end(403);

    if (request.method === 'GET') {
      if ((await files.sizeOf(path)) === null) return end(404);
      const content = await files.read(path);
      return void response.type(mimeOf(content) ?? 'application/octet-stream').send(content);
    }
    const mayUpload =
      request.method === 'PUT' &&
      folder === 'uploads' &&
      request.is(['image/jpeg', 'image/png', 'application/pdf']) &&
      request.rawBody.length <= MAX_FILE_BYTES &&
      (await userRef(db, owner).get()).exists;
    if (!mayUpload) return end(403);
    await files.write(path, request.rawBody);
    end(204);
  });
}
