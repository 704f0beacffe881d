import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { evidencePath, MAX_FILE_BYTES, uploadPath } from '@stepwell/domain/assessments/evidence';
import { afterAll, beforeAll, it } from 'vitest';
import { PROJECT_ID } from '../../dev/emulators/settings';

// The Storage emulator looks up Firestore documents in the project that it was started with.
const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: {},
  storage: { rules: readFileSync('firebase/storage.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

const fileAs = (uid: string | null, path: string) =>
  (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).storage().ref(path);

const upload = async (
  uid: string | null,
  path: string,
  { bytes = 8, contentType = 'application/pdf' } = {},
) => fileAs(uid, path).put(new Uint8Array(bytes), { contentType });

const SUBMITTED = evidencePath('sam', 'submitted');

beforeAll(() =>
  environment.withSecurityRulesDisabled(async (server) => {
    const db = server.firestore();
    await Promise.all(['sam', 'alex'].map((uid) => db.doc(`users/${uid}`).set({ v: 1 })));
    await server.storage().ref(SUBMITTED).put(new Uint8Array(8), { contentType: 'application/pdf' });
  }),
);

it('lets an owner upload a photo or a PDF of up to 20 MB, and repeat an upload', async () => {
  await assertSucceeds(upload('sam', uploadPath('sam', 'large'), { bytes: MAX_FILE_BYTES }));
  await assertSucceeds(upload('sam', uploadPath('sam', 'photo'), { contentType: 'image/jpeg' }));
  await assertSucceeds(upload('sam', uploadPath('sam', 'photo'), { contentType: 'image/jpeg' }));
});

it('refuses a larger file, and any other type', async () => {
  await assertFails(upload('sam', uploadPath('sam', 'huge'), { bytes: MAX_FILE_BYTES + 1 }));
  await assertFails(upload('sam', uploadPath('sam', 'page'), { contentType: 'text/html' }));
});

it('keeps everyone else out of an owner’s files', async () => {
  for (const uid of ['alex', null]) {
    await assertFails(upload(uid, uploadPath('sam', 'planted')));
    await assertFails(fileAs(uid, SUBMITTED).getMetadata());
  }
});

it('lets an owner read submitted evidence, but never add, swap or remove it', async () => {
  await assertSucceeds(fileAs('sam', SUBMITTED).getDownloadURL());
  await assertFails(upload('sam', SUBMITTED));
  await assertFails(upload('sam', evidencePath('sam', 'unchecked')));
  await assertFails(fileAs('sam', SUBMITTED).delete());
});

it('refuses a token whose account has been deleted', async () => {
  await assertFails(upload('gone', uploadPath('gone', 'late')));
});
