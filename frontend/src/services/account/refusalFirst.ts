import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { markScenario } from '@stepwell/domain/assessments/callables';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import type { OutboxItem, Step } from '../outbox/item';
import type { Server } from '../services';

type Send = (step: Step, madeAt: OutboxItem['madeAt']) => Promise<void>;

function unsentAnswers(items: readonly OutboxItem[]) {
  return items.flatMap(({ steps, madeAt }) =>
    steps.flatMap((step) =>
      step.type === 'merge' && step.path === PROFILE_PATH && 'aiConsent' in step.data ? { step, madeAt } : [],
    ),
  );
}

const leadsToMarking = (step: Step) =>
  step.type === 'call'
    ? step.name === markScenario.name
    : 'path' in step && step.path.startsWith(`${ATTEMPTS}/`);

/**
 * The server goes by the last answer that it heard about the AI. So a "no" that is still queued is sent ahead of
 * anything that could be marked, from the outbox or from a screen. If the "no" cannot be sent, nor is the work.
 */
export function withRefusalFirst(server: Server, send: Send, queued: () => readonly OutboxItem[]) {
  async function sendRefusal() {
    const latest = unsentAnswers(queued()).at(-1);
    if (latest?.step.data.aiConsent === false) await send(latest.step, latest.madeAt);
  }

  const guarded: { server: Server; send: Send } = {
    server: {
      ...server,
      async call(callable, input) {
        if (callable.name === markScenario.name) await sendRefusal();
        return server.call(callable, input);
      },
    },
    async send(step, madeAt) {
      if (leadsToMarking(step)) await sendRefusal();
      return send(step, madeAt);
    },
  };
  return guarded;
}
