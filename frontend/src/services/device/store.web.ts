import { clear, createStore, del, get, getMany, keys, set } from 'idb-keyval';
import type { DeviceStore } from '../services';
import { couldNotSave } from './storeFailure';

export function openStore(uid: string): DeviceStore {
  const database = createStore(`stepwell-${uid}`, 'files');
  let erased = false;

  const put = async (key: string, content: string | Blob) => {
    if (!erased) await set(key, content, database).catch(couldNotSave);
  };

  return {
    read: async (folder, name) => (await get<string>(`${folder}/${name}`, database)) ?? null,
    write: (folder, name, text) => put(`${folder}/${name}`, text),
    keepFile: async (folder, name, uri) => put(`${folder}/${name}`, await (await fetch(uri)).blob()),
    async fileUri(folder, name) {
      const file = await get<Blob>(`${folder}/${name}`, database);
      return file ? URL.createObjectURL(file) : null;
    },
    async list(folder) {
      const inFolder = (await keys<string>(database)).filter((key) => key.startsWith(`${folder}/`));
      const contents = await getMany<string | Blob>(inFolder, database);
      return inFolder.map((key, index) => ({
        name: key.slice(folder.length + 1),
        bytes: new Blob([contents[index] ?? '']).size,
      }));
    },
    remove: (folder, name) => del(`${folder}/${name}`, database),
    async erase() {
      erased = true;
      await clear(database);
    },
  };
}
