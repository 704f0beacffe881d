import { Failure } from '@stepwell/domain/core/failure';
import type { DeviceStore } from '@stepwell/frontend/src/services/services';

/** A device store in memory. Set `full` to make every write fail. */
export function memoryStore() {
  const files = new Map<string, string>();
  const store: DeviceStore & { files: typeof files; full: boolean } = {
    files,
    full: false,
    read: async (folder, name) => files.get(`${folder}/${name}`) ?? null,
    async write(folder, name, text) {
      if (store.full) throw new Failure('limit', 'The device is full.');
      files.set(`${folder}/${name}`, text);
    },
    keepFile: (folder, name, uri) => store.write(folder, name, uri),
    fileUri: (folder, name) => store.read(folder, name),
    list: async (folder) =>
      [...files]
        .filter(([key]) => key.startsWith(`${folder}/`))
        .map(([key, text]) => ({ name: key.slice(folder.length + 1), bytes: text.length })),
    remove: async (folder, name) => void files.delete(`${folder}/${name}`),
    watchOtherTabs: () => () => {},
    erase: async () => files.clear(),
  };
  return store;
}
