import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { devPorts } from '../../dev/functions/ports';
import { folderFileStore } from '../../dev/standIns/folderFileStore';
import { keyPointMarker } from '../../dev/standIns/keyPointMarker';
import { clockReader } from '../../frontend/src/services/account/clocks';
import { openProgressCopy, withUnsentWork } from '../../frontend/src/services/account/progressCopy';
import { openOutbox } from '../../frontend/src/services/outbox/outbox';
import { stepSender } from '../../frontend/src/services/outbox/sendStep';
import { freshBackend } from '../support/backend';
import { deviceServer } from '../support/deviceServer';
import { memoryStore } from '../support/memoryStore';
import { freshRules } from '../support/rules';
import { RELEASES } from '../upgrades/releases';

describe.each(RELEASES)('after an upgrade from $version', async ({ documents, device }) => {
  const { db, auth, projectId } = freshBackend();
  const folder = mkdtempSync(join(tmpdir(), 'stepwell-upgrade-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const ports = {
    ...devPorts(auth.app, {}),
    marker: keyPointMarker,
    now: () => device.savedAt,
    files: folderFileStore(folder),
  };
  const { uid } = device;
  const server = deviceServer(ports, (await freshRules(projectId)).as(uid), uid);
  const files = {
    upload: (path, { uri }) => ports.files.write(path, Buffer.from(uri.split(',')[1], 'base64')),
  };

  it('work that was waiting on a device passes the rules, and earns what the learner was shown', async () => {
    await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
    const store = memoryStore();
    Object.entries(device.files).forEach(([path, text]) => store.files.set(path, text));
    const copy = await openProgressCopy(store, server);
    const outbox = await openOutbox({
      store,
      send: stepSender({ uid, server, store, files, readClocks: clockReader(server, ports.now) }),
      settle: copy.collect,
    });
    const shown = withUnsentWork(copy.confirmed, outbox.items).get();

    await outbox.flush();
    expect(outbox.items.get().map(({ label, refusal }) => [label, refusal])).toEqual([]);
    const counted = copy.confirmed.get();
    expect(counted.summary.totals).toMatchObject({ sessions: 3, lessons: shown.summary.totals.lessons });
    for (const { id, lessonsDone, assessments } of Object.values(shown.pathways))
      expect(counted.pathways[id]).toMatchObject({ lessonsDone, assessments });

    const attempts = await db.collection(`users/${uid}/attempts`).get();
    const disputed = attempts.docs.filter((attempt) => attempt.get('dispute'));
    expect(disputed.map((attempt) => attempt.get('lookedAgain'))).toEqual([true]);
    expect(attempts.docs.map((attempt) => attempt.get('status')).sort()).toEqual([
      'failed',
      'failed',
      'passed',
      'passed',
    ]);
    const profile = (await db.doc(`users/${uid}/profile/main`).get()).data();
    expect(profile).toMatchObject({
      supportNeeds: [],
      adjustments: { calculator: null, explicitInstructions: true },
    });
    expect(profile).not.toHaveProperty('overrides');
  });
});
