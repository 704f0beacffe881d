import { randomUUID } from 'node:crypto';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { Failure } from '@stepwell/domain/core/failure';
import { timeoutManager } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
// Compiled here, so that an empty cache does not use up a test's time.
import '../../src/later';
import { reminders } from '../../src/services/device/reminders';
import { speech } from '../../src/services/device/speech';
import { openStore, storedAccounts } from '../../src/services/device/store';
import { createNarrator } from '../../src/services/narrator';
import { observable } from '../../src/services/observable';

export const backend: typeof import('./backend') = globalThis.loadBackend();

configure({ asyncUtilTimeout: 60_000 });

// A finished mutation is kept for five minutes, and its timer would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

const logged: string[] = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => {
  // Replies arrive between a test's steps, as they do on a phone.
  if (!/not wrapped in act/.test(parts[0])) logged.push(format(...parts).slice(0, 800));
});
afterEach(() => expect(logged.splice(0)).toEqual([]));

export async function ask(...request: unknown[]) {
  const response = await backend.serve(JSON.stringify(request)).catch((error) => {
    throw error.kind ? new Failure(error.kind, error.message) : error;
  });
  return JSON.parse(response).reply;
}

function phoneServices(signedIn: Caller | null, { auth = {}, askProvider = {} } = {}) {
  const caller = observable(signedIn);
  return {
    auth: {
      watch(listener) {
        const report = () =>
          listener(caller.get() && { name: '', hasPassword: true, providers: [], ...caller.get() });
        report();
        return caller.subscribe(report);
      },
      async signUp(email: string) {
        const { uid } = await backend.ports.auth.createUser({ email });
        caller.set({ uid, email, signedInAt: Date.now() });
      },
      signOut: async () => caller.set(null),
      isEmailVerified: async () => true,
      isBeingDeleted: async () => false,
      refresh: async () => {},
      ...auth,
    },
    server: {
      call: async ({ name, output }, input) => output.parse(await ask('call', caller.get(), name, input)),
      read: (path) => ask('read', path),
      list: (path, query) => ask('list', path, query),
      write: (path, data) => ask('write', path, data),
      async readThenWrite(path, decide) {
        for (const write of Object.entries(decide(await ask('read', path)))) await ask('write', ...write);
      },
    },
    files: { upload: jest.fn(async () => {}), addressOf: async (path) => `file:///${path}` },
    network: { watch: () => () => {} },
    askProvider,
    operator: { name: 'Sample College', email: 'stepwell@example.test' },
    openStore,
    storedAccounts,
    reminders,
    narrator: createNarrator(speech),
    newId: randomUUID,
  };
}

/** Starts the real app, with its own device adapters over mocked native modules. A `path` opens as a link would. */
export function launch(signedIn: Caller | null, path?: string, signIn?: object) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `stepwell://${path}` : null);
  return renderAsync(<App services={phoneServices(signedIn, signIn)} />);
}

beforeEach(() => AsyncStorage.clear());
