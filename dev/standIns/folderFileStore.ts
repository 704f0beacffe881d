import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import type { FileStore } from '@stepwell/backend/assessments/fileStore';

// The emulator runs a bundle from its own folder, so the root is found from wherever this process started.
function repositoryRoot(from = process.cwd()): string {
  if (existsSync(join(from, 'firebase.dev.json'))) return from;
  if (dirname(from) === from) throw new Error('Run this from inside the Stepwell repository.');
  return repositoryRoot(dirname(from));
}

const defaultFolder = () => join(process.env.STEPWELL_DATA ?? join(repositoryRoot(), '.stepwell'), 'files');

export interface FolderFileStore extends FileStore {
  /** What an upload from the app does. */
  write(path: string, content: Uint8Array): Promise<void>;
}

/** Stands in for Cloud Storage, with a folder on this machine. */
export function folderFileStore(root = defaultFolder()): FolderFileStore {
  const at = (path: string) => join(root, path);
  async function list(folder: string) {
    const entries = existsSync(at(folder))
      ? await readdir(at(folder), { recursive: true, withFileTypes: true })
      : [];
    return entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => relative(root, join(parentPath, name)).replaceAll(sep, '/'));
  }
  return {
    sizeOf: async (path) => (existsSync(at(path)) ? (await stat(at(path))).size : null),
    read: async (path, length) => (await readFile(at(path))).subarray(0, length),
    copy: (from, to) => cp(at(from), at(to), { force: false }),
    remove: (path) => rm(at(path), { force: true }),
    removeAll: (folder) => rm(at(folder), { force: true, recursive: true }),
    list,
    async matching(pattern) {
      const names = pattern.split('/');
      const fits = (path: string) =>
        path.split('/').every((name, at) => [name, '*'].includes(names[at] ?? ''));
      const paths = (await list(pattern.split('*')[0] ?? '')).filter(fits);
      return Promise.all(
        paths.map((path) =>
          stat(at(path)).then(({ size, mtimeMs }) => ({ path, sizeBytes: size, savedAt: mtimeMs })),
        ),
      );
    },
    async write(path, content) {
      await mkdir(dirname(at(path)), { recursive: true });
      await writeFile(at(path), content);
    },
  };
}
