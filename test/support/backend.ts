import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { afterAll } from 'vitest';
import { emptyProject, pointAtEmulators } from '../../dev/emulators/admin';

/** An empty project of this test file's own in the running emulators, with a clock that the test sets. */
export function freshBackend() {
  pointAtEmulators();
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  const clock = { time: Date.parse('2027-01-11T12:00:00Z') };
  const now = () => clock.time;

  afterAll(async () => {
    await deleteApp(app);
    await emptyProject(projectId);
  });

  /** Makes an account and returns it as a caller. */
  async function signUp(displayName = 'Sam') {
    const uid = `u${randomUUID().slice(0, 13)}`;
    const email = `${uid}@example.test`;
    await db
      .doc(`users/${uid}`)
      .set({ v: 1, id: uid, email, displayName, role: 'learner', createdAt: now() });
    return { uid, email, signedInAt: now() };
  }

  return { db, auth: getAuth(app), now, clock, projectId, signUp };
}
