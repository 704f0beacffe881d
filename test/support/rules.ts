import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { LOOPBACK, PORTS } from '../../dev/emulators/settings';

/** An empty project of this test file's own, guarded by the real rules. */
export async function freshRules(projectId = `demo-${randomUUID().slice(0, 13)}`) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      host: LOOPBACK,
      port: PORTS.firestore,
      rules: readFileSync('firebase/firestore.rules', 'utf8'),
    },
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
  return {
    /** Firestore as one user sees it, or with null as someone who is not signed in. */
    as: (uid: string | null) =>
      (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).firestore(),
    /** Writes documents by path, as the server would. */
    seed: (documents: Record<string, object>) =>
      environment.withSecurityRulesDisabled(async (server) => {
        const db = server.firestore();
        await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
      }),
  };
}
