import {
  isFailing,
  LONGEST_RETRY_AFTER_MS,
  modelHealthSchema,
  restsUntil,
  TRIAL_MS,
} from '@stepwell/domain/ai/health';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { wonRace } from '../core/claim';
import { ifReadable } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { fingerprint } from '../core/fingerprint';
import { Outage } from './failures';
import type { Model } from './model';

/** Leaves a model alone while it is failing, or has asked for a wait. Every function instance shares the record. */
export function withRests(model: Model, { db, now }: CorePorts): Model {
  const record = db.collection('aiHealth').doc(fingerprint(model.id, 20));

  async function refuseWhileResting(): Promise<void> {
    const snapshot = await record.get();
    const health = ifReadable(modelHealthSchema, snapshot);
    if (!health) return;
    const retryAfterMs = restsUntil(health) - now();
    if (retryAfterMs > 0) throw new Outage({ reason: 'resting', retryAfterMs });
    if (!isFailing(health)) return;
    const trial = { trials: health.trials + 1, trialUntil: now() + TRIAL_MS };
    if (!(await wonRace(record.update(trial, { lastUpdateTime: snapshot.updateTime }))))
      throw new Outage({ reason: 'resting', retryAfterMs: TRIAL_MS });
  }

  // Read afresh, so that any reply ends a run of failures, even one that began after its request left.
  async function noteReply(): Promise<void> {
    if (ifReadable(modelHealthSchema, await record.get())?.failures)
      await record.update({ failures: 0, trials: 0, trialUntil: 0 });
  }

  async function noteOutage({ reason, retryAfterMs }: Outage['details']): Promise<void> {
    // One learner's unacceptable request must not rest the model for everyone.
    if (reason === 'rejected') return;
    const wait = retryAfterMs ? { notBefore: now() + Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS) } : {};
    await record.set({ v: 1, failures: FieldValue.increment(1), failedAt: now(), ...wait }, { merge: true });
  }

  return {
    id: model.id,
    async reply(prompt, options) {
      await refuseWhileResting();
      const reply = await model.reply(prompt, options).catch(async (error: unknown) => {
        if (error instanceof Outage) await noteOutage(error.details).catch(notNoted);
        throw error;
      });
      await noteReply().catch(notNoted);
      return reply;
    },
  };
}

const notNoted = (error: unknown) => logger.warn('The model’s health was not recorded', error);
