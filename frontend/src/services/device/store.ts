import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceStore } from '../services';
import { couldNotSave } from './storeFailure';
import { removeTemporaryFiles } from './temporaryFiles';

const ACCOUNTS = 'accounts';

export async function storedAccounts(): Promise<string[]> {
  const accounts = new Directory(Paths.document, ACCOUNTS);
  return accounts.exists ? accounts.list().map(({ name }) => name) : [];
}

/** Files, because Android's AsyncStorage holds only a few megabytes. */
export function openStore(uid: string): DeviceStore {
  const root = new Directory(Paths.document, ACCOUNTS, uid);
  const existing = (folder: string, name: string) => {
    const file = new File(root, folder, name);
    return file.exists ? file : null;
  };
  let erased = false;

  // The new content is finished elsewhere and then moved, so a full disk never damages the old file.
  async function replace(folder: string, name: string, fill: (draft: File) => void) {
    if (erased) return;
    new Directory(root, folder).create({ intermediates: true, idempotent: true });
    const draft = new File(root, 'draft');
    if (draft.exists) draft.delete();
    fill(draft);
    draft.moveSync(new File(root, folder, name), { overwrite: true });
  }

  return {
    read: async (folder, name) => existing(folder, name)?.text() ?? null,
    write: (folder, name, text) => replace(folder, name, (draft) => draft.write(text)).catch(couldNotSave),
    keepFile: (folder, name, uri) =>
      replace(folder, name, (draft) => new File(uri).copySync(draft)).catch(couldNotSave),
    fileUri: async (folder, name) => existing(folder, name)?.uri ?? null,
    async list(folder) {
      const directory = new Directory(root, folder);
      return directory.exists ? directory.list().map(({ name, size }) => ({ name, bytes: size ?? 0 })) : [];
    },
    remove: async (folder, name) => existing(folder, name)?.delete(),
    watchOtherTabs: () => () => {},
    async erase() {
      erased = true;
      if (root.exists) root.delete();
      removeTemporaryFiles();
    },
  };
}
