import { clear, createStore, del, get, getMany, keys, set } from 'idb-keyval';
import type { DeviceStore } from '../services';
import { couldNotSave } from './storeFailure';

export function openStore(uid: string): DeviceStore {
  const databaseName = `stepwell-${uid}`;
  const database = createStore(databaseName, 'files');
  let erased = false;

  // A database is deleted only once every tab has let go of it. If it cannot open, the first read says so.
  database('readonly', ({ transaction: { db } }) => {
    db.onversionchange = () => {
      erased = true;
      db.close();
    };
  }).catch(() => {});

  const find = async <T>(key: string) => (erased ? undefined : get<T>(key, database));
  const put = async (key: string, content: string | Blob) => {
    if (!erased) await set(key, content, database).catch(couldNotSave);
  };

  return {
    read: async (folder, name) => (await find<string>(`${folder}/${name}`)) ?? null,
    write: (folder, name, text) => put(`${folder}/${name}`, text),
    keepFile: async (folder, name, uri) => put(`${folder}/${name}`, await (await fetch(uri)).blob()),
    async fileUri(folder, name) {
      const file = await find<Blob>(`${folder}/${name}`);
      return file ? URL.createObjectURL(file) : null;
    },
    async list(folder) {
      if (erased) return [];
      const inFolder = (await keys<string>(database)).filter((key) => key.startsWith(`${folder}/`));
      const contents = await getMany<string | Blob>(inFolder, database);
      return inFolder.map((key, index) => ({
        name: key.slice(folder.length + 1),
        bytes: new Blob([contents[index] ?? '']).size,
      }));
    },
    async remove(folder, name) {
      if (!erased) await del(`${folder}/${name}`, database);
    },
    async erase() {
      if (erased) return;
      erased = true;
      // Cleared first, because a tab that is asleep can hold up the deletion.
      await clear(database).finally(() => indexedDB.deleteDatabase(databaseName));
    },
  };
}
