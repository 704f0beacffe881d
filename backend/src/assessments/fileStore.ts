import type { StoredFile } from '@stepwell/domain/assessments/evidence';
import type { App } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { z } from 'zod';

/** Where evidence is kept. All of one account's files are under `filesFolder(uid)`. */
export interface FileStore {
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The whole file, or its first `length` bytes. */
  read(path: string, length?: number): Promise<Buffer>;
  /** Never replaces a file: if `to` exists already, it stays as it is. */
  copy(from: string, to: string, mime: string): Promise<void>;
  /** Does nothing if the file is gone. */
  remove(path: string): Promise<void>;
  /** The paths of all the files in a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** The files whose paths fit a pattern, in which `*` stands for one name. */
  matching(pattern: string): Promise<StoredFile[]>;
  removeAll(folder: string): Promise<void>;
}

const NOT_FOUND = 404;
const ALREADY_THERE = 412;

const nullOn = (code: number) => (error: unknown) => {
  if (z.object({ code: z.literal(code) }).safeParse(error).success) return null;
  throw error;
};

/** The project's default Cloud Storage bucket. */
export function bucketFileStore(app: App): FileStore {
  const bucket = () => getStorage(app).bucket();
  return {
    sizeOf: (path) =>
      bucket()
        .file(path)
        .getMetadata()
        .then(([{ size }]) => Number(size), nullOn(NOT_FOUND)),
    async read(path, length) {
      const range = length === undefined ? {} : { start: 0, end: length - 1 };
      const [content] = await bucket()
        .file(path)
        .download({ ...range, decompress: false });
      return content;
    },
    async copy(from, to, contentType) {
      const onlyIfNew = { contentType, preconditionOpts: { ifGenerationMatch: 0 } };
      await bucket().file(from).copy(bucket().file(to), onlyIfNew).catch(nullOn(ALREADY_THERE));
    },
    async remove(path) {
      await bucket().file(path).delete({ ignoreNotFound: true });
    },
    async list(folder) {
      const [files] = await bucket().getFiles({ prefix: `${folder}/` });
      return files.map(({ name }) => name);
    },
    async matching(matchGlob) {
      const [files] = await bucket().getFiles({ prefix: matchGlob.split('*')[0], matchGlob });
      return files.map(({ name, metadata }) => ({
        path: name,
        sizeBytes: Number(metadata.size),
        savedAt: Date.parse(metadata.timeCreated ?? ''),
      }));
    },
    removeAll: (folder) => bucket().deleteFiles({ prefix: `${folder}/` }),
  };
}
