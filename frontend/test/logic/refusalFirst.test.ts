import { randomUUID } from 'node:crypto';
import { markScenario } from '@stepwell/domain/assessments/callables';
import { Failure } from '@stepwell/domain/core/failure';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { expect, it } from 'vitest';
import { memoryStore } from '../../../test/support/memoryStore';
import { withRefusalFirst } from '../../src/services/account/refusalFirst';
import { callStep } from '../../src/services/outbox/item';
import { openOutbox } from '../../src/services/outbox/outbox';

const answer = (aiConsent) => [{ type: 'merge', path: PROFILE_PATH, data: { aiConsent } }];
const marking = callStep(markScenario, { attemptId: 'a' });
const STEPS = {
  yes: answer(true),
  no: answer(false),
  work: [{ type: 'create', path: 'attempts/a', data: {} }, marking],
  query: [{ type: 'merge', path: 'attempts/a', data: { dispute: {} } }, marking],
};

/** The server last heard a yes. `markedUnder` has the consent that it held at each marking. */
async function queuedOffline(names: string) {
  const state = { online: false, takesProfile: true, consent: true, markedUnder: [] };
  const call = async () => void state.markedUnder.push(state.consent);
  async function send(step) {
    if (!state.online) throw new Failure('offline', 'Offline.');
    if (step.type === 'call') await call();
    if (step.path !== PROFILE_PATH) return;
    if (!state.takesProfile) throw new Failure('unavailable', 'Not now.');
    state.consent = step.data.aiConsent;
  }
  const guarded = withRefusalFirst({ call }, send, () => outbox.items.get());
  const outbox = await openOutbox({
    store: memoryStore(),
    newId: randomUUID,
    send: guarded.send,
    settle: async () => {},
  });
  for (const label of names.split(' ')) await outbox.add({ label, steps: STEPS[label] });
  await outbox.flush();
  state.online = true;
  return { state, outbox, server: guarded.server };
}

it.each([
  ['work no', [false]],
  ['query no', [false]],
  ['yes work no yes work no', [false, false]],
  ['work no yes', [true]],
])('after "%s" offline, marks under the learner’s last answer', async (names, markedUnder) => {
  const { state, outbox } = await queuedOffline(names);
  await outbox.flush();
  expect(state).toMatchObject({ markedUnder, consent: names.endsWith('yes') });
  expect(outbox.items.get()).toEqual([]);
});

it('sends the no before a screen’s own request for marking', async () => {
  const { state, server } = await queuedOffline('no');
  await server.call(markScenario, { attemptId: 'a' });
  expect(state.markedUnder).toEqual([false]);
});

it('holds the work for as long as the no cannot be sent', async () => {
  const { state, outbox } = await queuedOffline('work no');
  state.takesProfile = false;
  await outbox.flush();
  expect(state.markedUnder).toEqual([]);
  expect(outbox.items.get()).toMatchObject([{ refusal: null }, { refusal: null }]);
});
