import { clear, createStore, del, get, getMany, keys, promisifyRequest } from 'idb-keyval';
import type { DeviceStore } from '../services';
import { couldNotSave } from './storeFailure';

const PREFIX = 'stepwell-';

export async function storedAccounts(): Promise<string[]> {
  // Firefox could not list databases before version 126.
  const databases = (await indexedDB.databases?.().catch(() => [])) ?? [];
  return databases.flatMap(({ name }) => (name?.startsWith(PREFIX) ? name.slice(PREFIX.length) : []));
}

export function openStore(uid: string): DeviceStore {
  const databaseName = PREFIX + uid;
  const database = createStore(databaseName, 'files');
  const otherTabs = new BroadcastChannel(databaseName);
  let erased = false;

  // Unless it is asked, a browser that is short of space may clear unsent work. Only a secure page can ask.
  navigator.storage?.persist?.().catch(() => {});

  // A database is deleted only once every tab has let go of it. If it cannot open, the first read says so.
  database('readonly', ({ transaction: { db } }) => {
    db.onversionchange = () => {
      erased = true;
      db.close();
    };
  }).catch(() => {});

  const find = async <T>(key: string) => (erased ? undefined : get<T>(key, database));
  const put = async (key: string, content: string | Blob) => {
    if (erased) return;
    await database('readwrite', (files) => {
      files.put(content, key);
      // Left alone, a write commits only once the page is free, so reloading a busy page would lose it.
      files.transaction.commit?.();
      return promisifyRequest(files.transaction);
    }).catch(couldNotSave);
  };

  return {
    read: async (folder, name) => (await find<string>(`${folder}/${name}`)) ?? null,
    async write(folder, name, text) {
      await put(`${folder}/${name}`, text);
      otherTabs.postMessage([folder, name]);
    },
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
      otherTabs.postMessage([folder, name]);
    },
    watchOtherTabs(listener) {
      const hear = ({ data }: MessageEvent<[folder: string, name: string]>) => listener(...data);
      otherTabs.addEventListener('message', hear);
      return () => otherTabs.removeEventListener('message', hear);
    },
    async erase() {
      if (erased) return;
      erased = true;
      // Cleared first, because a tab that is asleep can hold up the deletion.
      await clear(database).finally(() => indexedDB.deleteDatabase(databaseName));
    },
  };
}
