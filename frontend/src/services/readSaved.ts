import type { DeviceStore } from './services';

/** A saved file's JSON, or null if it is missing or was cut short, as it can be when a battery dies. */
export async function readSaved(store: DeviceStore, folder: string, name: string): Promise<unknown> {
  const text = await store.read(folder, name);
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}
