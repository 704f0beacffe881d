import { addDays } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { seededRandom } from '@stepwell/domain/core/random';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { expect, it } from 'vitest';
import { aLog, aPathwayCourse, eventOf } from '../../../test/support/livePathways';
import { memoryStore } from '../../../test/support/memoryStore';
import { openProgressCopy, withUnsentWork } from '../../src/services/account/progressCopy';
import { openOutbox } from '../../src/services/outbox/outbox';
import { stepSender } from '../../src/services/outbox/sendStep';

const SCHEDULES = 1000;
const MOVES = 14;
const pathwayCourse = aPathwayCourse();
const never = () => new Promise(() => {});

/** As the rules and syncProgress behave: a log is written once, and counted at the next sync. */
function memoryServer() {
  const logs = new Map();
  const newer = (records, revision) =>
    Object.fromEntries(Object.entries(records).filter(([, record]) => record.revision > revision));
  const server = {
    progress: NO_PROGRESS,
    read: async (path) => logs.get(path) ?? null,
    async write(path, log) {
      if (logs.has(path)) throw new Failure('forbidden', '');
      logs.set(path, { ...log });
    },
    async call(_, { sinceRevision }) {
      for (const log of logs.values()) {
        if (log.pendingSync) server.progress = applyEvent(server.progress, eventOf(log, pathwayCourse));
        log.pendingSync = false;
      }
      const { summary, concepts, pathways } = server.progress;
      return {
        changes: {
          summary,
          concepts: newer(concepts, sinceRevision),
          pathways: newer(pathways, sinceRevision),
        },
      };
    },
  };
  return server;
}

/** The app on one device. Once killed, nothing that it had begun reaches its files or the server. */
async function startApp(files, real, isLost, newId) {
  let alive = true;
  const through = (target, names, call) =>
    Object.fromEntries(
      names.map((name) => [name, (...args) => (alive ? call(() => target[name](...args)) : never())]),
    );
  const store = through(files, ['read', 'write', 'list', 'remove'], (action) => action());
  const server = through(real, ['read', 'write', 'call'], async (request) => {
    if (isLost()) throw new Failure('offline', 'The request was lost.');
    const reply = await request();
    if (isLost()) throw new Failure('timeout', 'The reply was lost.');
    return reply;
  });
  const copy = await openProgressCopy(store, server);
  const outbox = await openOutbox({
    store,
    newId,
    send: stepSender({
      uid: 'sam',
      server,
      store,
      readClocks: async () => ({ device: Date.now(), server: Date.now() }),
    }),
    settle: copy.refresh,
  });
  return {
    files,
    outbox,
    refresh: copy.refresh,
    shown: withUnsentWork(copy.confirmed, outbox.items),
    kill: () => (alive = false),
  };
}

async function playSchedule(seed) {
  const random = seededRandom(seed);
  const pick = (count) => Math.floor(random() * count);
  const server = memoryServer();
  let lossRate = 0.3;
  let ids = 0;
  let finished = 0;
  const start = (files) =>
    startApp(
      files,
      server,
      () => random() < lossRate,
      () => `item${ids++}`,
    );
  const apps = [await start(memoryStore()), await start(memoryStore())];
  const shownBefore = [0, 0];

  for (let move = 0; move < MOVES; move += 1) {
    const device = pick(2);
    const app = apps[device];
    const action = ['finish', 'finish', 'resend', 'refresh', 'restart'][pick(5)];
    if (action === 'finish') {
      const log = aLog(`log${finished++}`, addDays('2027-02-01', pick(5)), [
        `m0c0l${pick(2)}`,
        `m1c${pick(2)}l0`,
      ]);
      await app.outbox.add({
        label: '',
        steps: [{ type: 'create', path: log.id, data: log }],
        event: eventOf(log, pathwayCourse),
      });
      shownBefore[device] += 1;
    }
    if (action === 'resend') void Promise.all([app.outbox.flush(), app.outbox.flush()]);
    if (action === 'refresh') app.refresh().catch(() => {});
    if (action === 'restart') {
      app.kill();
      apps[device] = await start(app.files);
    }
    for (let turns = pick(60); turns > 0; turns -= 1) await null;

    const { sessions } = apps[device].shown.get().summary.totals;
    if (sessions < shownBefore[device] || sessions > finished)
      throw new Error(`${seed}: shows ${sessions} sessions of ${finished}.`);
  }

  lossRate = 0;
  for (const app of apps) await app.outbox.flush();
  for (const app of apps) await app.refresh();
  return { apps, server, finished };
}

it(`loses and doubles nothing in ${SCHEDULES} schedules of lost replies, repeats and restarts on two devices`, async () => {
  for (let schedule = 0; schedule < SCHEDULES; schedule += 1) {
    const seed = `schedule ${schedule}`;
    const { apps, server, finished } = await playSchedule(seed);
    expect(server.progress.summary.totals.sessions, seed).toBe(finished);
    for (const app of apps)
      expect([app.outbox.items.get(), app.shown.get()], seed).toEqual([[], server.progress]);
  }
}, 180_000);
