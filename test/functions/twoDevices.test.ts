import { randomUUID } from 'node:crypto';
import { makeDeleteAccount } from '@stepwell/backend/account/deleteAccount';
import { makeRemovePathway } from '@stepwell/backend/pathways/removePathway';
import { DAY_MS, HOUR_MS, localDateOf, MINUTE_MS } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { newProfile } from '@stepwell/domain/profile/profile';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { describe, expect, it } from 'vitest';
import { devPorts } from '../../dev/functions/ports';
import { clockReader } from '../../frontend/src/services/account/clocks';
import { eraseDeletedAccounts } from '../../frontend/src/services/account/deletedElsewhere';
import { openProgressCopy } from '../../frontend/src/services/account/progressCopy';
import { stepsToSend } from '../../frontend/src/services/assessments/sending';
import { openOutbox } from '../../frontend/src/services/outbox/outbox';
import { stepSender } from '../../frontend/src/services/outbox/sendStep';
import { withAssessments } from '../support/assessmentBackend';
import { freshBackend } from '../support/backend';
import { deviceServer } from '../support/deviceServer';
import { aLog } from '../support/livePathways';
import { memoryStore } from '../support/memoryStore';
import { freshRules } from '../support/rules';

const backend = freshBackend();
const { db, clock } = backend;
const { outline, taking, ports: assessmentPorts } = await withAssessments(backend);
const ports = { ...devPorts(backend.auth.app, {}), ...assessmentPorts };
const rules = await freshRules(backend.projectId);
const LESSONS = conceptsOf(outline).flatMap(({ lessons }) => lessons.map(({ id }) => id));
const YEARS = 2000 * DAY_MS;

async function aLearner() {
  const quiz = await taking('quiz', { status: 'active' });
  const { uid } = quiz.caller;
  const own = (path) => db.doc(`users/${uid}/${path}`);
  await own('profile/main').set(newProfile(uid, 1));
  await own('profile/skills').set({ v: 1, held: {} });
  return { ...quiz, uid, own, stored: async (path) => (await own(path).get()).data() };
}

/** The real outbox, offline until `sync`. Each thing that is done on it takes a minute. */
async function aDevice({ uid }, aheadBy = 0) {
  const store = memoryStore();
  const server = deviceServer(ports, rules.as(uid), uid);
  const now = () => clock.time + aheadBy;
  const send = stepSender({ uid, server, store, readClocks: clockReader(server, now) });
  const copy = await openProgressCopy(store, server);
  const madeAt = new Map();
  let online = false;
  const outbox = await openOutbox({
    store,
    newId: randomUUID,
    send: (step) => (online ? send(step, madeAt.get(step)) : Promise.reject(new Failure('offline', ''))),
    settle: async (item) => item.earns && copy.collect(item),
  });
  async function add(steps, earns = true) {
    for (const step of steps) madeAt.set(step, now());
    await outbox.add({ label: '', steps, earns });
    clock.time += MINUTE_MS;
  }
  return {
    now,
    add,
    change: (path, data) => add([{ type: 'merge', path, data }], false),
    study(lessonId) {
      const { id: conceptId } = conceptsOf(outline).find(({ lessons }) =>
        lessons.some(({ id }) => id === lessonId),
      );
      const data = aLog(randomUUID(), localDateOf(new Date(now())), [lessonId], {
        userId: uid,
        pathwayId: 'pathway',
        courseId: outline.id,
        startedAt: now() - MINUTE_MS,
        endedAt: now(),
        answers: [
          {
            questionId: 'q',
            conceptId,
            response: ['a'],
            seconds: 9,
            hints: 0,
            afterExample: false,
            atMinute: 1,
          },
        ],
      });
      return add([{ type: 'create', path: `sessionLogs/${data.id}`, data }]);
    },
    async sync() {
      online = true;
      await outbox.flush();
      online = false;
      expect(outbox.items.get()).toEqual([]);
      await copy.refresh();
      return copy.confirmed.get();
    },
  };
}

describe.each([
  ['right', 0],
  ['an hour ahead', HOUR_MS],
  ['years ahead', YEARS],
  ['years behind', -YEARS],
])('with the tablet’s clock %s', (_, aheadBy) => {
  it('keeps both devices’ changes to any document, and the later choice of one field', async () => {
    const sam = await aLearner();
    const [phone, tablet] = [await aDevice(sam), await aDevice(sam, aheadBy)];
    await tablet.change('pathways/pathway', { timeSlots: ['08:00', '18:00'], pace: 'light' });
    await tablet.change('profile/skills', { held: { knives: true, rotas: true } });
    await tablet.change('', { displayName: 'Sammy' });
    const onPhone = { weekdays: [6], pace: 'intensive', examDate: '2027-06-01' };
    await phone.change('pathways/pathway', onPhone);
    await phone.change('profile/skills', { held: { knives: false } });
    await phone.change('', { displayName: 'Samira' });
    await phone.change('profile/main', { display: { theme: 'light', textScale: 2 } });
    await tablet.change('profile/main', { display: { textScale: 1.25 } });
    await phone.sync();
    await tablet.sync();

    expect(await sam.stored('pathways/pathway')).toMatchObject({ ...onPhone, timeSlots: ['08:00', '18:00'] });
    expect((await sam.stored('profile/skills')).held).toEqual({ knives: false, rotas: true });
    expect((await sam.stored('')).displayName).toBe('Samira');
    expect((await sam.stored('profile/main')).display).toEqual({ theme: 'light', textScale: 1.25 });
  });

  it('dates its work and its reset truly, and goes on learning', async () => {
    const sam = await aLearner();
    const [phone, tablet] = [await aDevice(sam), await aDevice(sam, aheadBy)];
    await tablet.study(LESSONS[0]);
    await tablet.sync();
    const resetAt = clock.time;
    await tablet.change('profile/main', { resetAt: tablet.now() });
    const { learner, streak } = (await tablet.sync()).summary;
    // A clock that is only hours ahead is corrected by the server, to the time at which the reset arrived.
    expect(learner).toEqual({
      ...NO_PROGRESS.summary.learner,
      resetAt: aheadBy === HOUR_MS ? clock.time : resetAt,
    });
    expect(Object.keys(streak.days)).toEqual([localDateOf(new Date(resetAt))]);

    await phone.study(LESSONS[1]);
    expect((await phone.sync()).summary.learner.patterns).not.toEqual(learner.patterns);
  });
});

it('learns again after a reset that was stored with a date years ahead', async () => {
  const sam = await aLearner();
  const { summary } = NO_PROGRESS;
  const resetAt = clock.time + YEARS;
  await sam.own('profile/main').update({ resetAt });
  await sam.own('progress/summary').set({ ...summary, learner: { ...summary.learner, resetAt } });
  const phone = await aDevice(sam);
  await phone.sync();
  await phone.study(LESSONS[0]);
  expect((await phone.sync()).summary.learner.patterns).not.toEqual(summary.learner.patterns);
});

describe('a pathway that was removed on another device', () => {
  const remove = (sam) => makeRemovePathway(ports).run(sam.caller, { pathwayId: 'pathway' });

  it('comes back, paused, with four lessons that were finished offline', async () => {
    const sam = await aLearner();
    const tablet = await aDevice(sam);
    for (const id of LESSONS.slice(0, 4)) await tablet.study(id);
    await remove(sam);
    expect((await tablet.sync()).pathways.pathway.lessonsDone).toEqual(LESSONS.slice(0, 4));
    expect(await sam.stored('pathways/pathway')).toMatchObject({ status: 'paused' });
  });

  it('comes back with a quiz that was passed offline', async () => {
    const sam = await aLearner();
    const tablet = await aDevice(sam);
    await tablet.add(stepsToSend(await sam.prepare(), []));
    await remove(sam);
    await tablet.sync();
    expect(await sam.result()).toMatchObject({ bestScore: 100 });
    expect(await sam.stored('pathways/pathway')).toMatchObject({ status: 'paused' });
  });
});

it('erases a signed-out device’s copy of a deleted account, and of no other', async () => {
  const [deleted, lapsed] = [await aLearner(), await aLearner()];
  await makeDeleteAccount(ports).run(deleted.caller, { keepSignIn: false });
  const erased = [];
  const device = {
    server: deviceServer(ports, rules.as(null), ''),
    storedAccounts: async () => [deleted.uid, lapsed.uid, 'just-signed-up'],
    openStore: (uid) => ({ erase: () => erased.push(uid) }),
  };
  await eraseDeletedAccounts(device, 'just-signed-up');
  expect(erased).toEqual([deleted.uid]);
});
