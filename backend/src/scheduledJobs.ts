import { UK_TIME_ZONE } from '@stepwell/domain/core/ukTime';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Deployment } from './core/serve';
import type { Ports } from './ports';

/** Each job's code is imported when it runs, so that no other function loads it. */
export function scheduledJobs(ports: Ports, { region }: Deployment) {
  const options = { region, timeZone: UK_TIME_ZONE, timeoutSeconds: 540 };
  return {
    clearUploads: onSchedule({ ...options, schedule: 'every day 03:00' }, async () =>
      (await import('./assessments/clearUploads')).clearUploads(ports),
    ),
    finishDeletions: onSchedule({ ...options, schedule: 'every 60 minutes' }, async () =>
      (await import('./account/deleteAccount')).finishDeletions(ports),
    ),
    refitPredictor: onSchedule({ ...options, schedule: 'every sunday 03:00', memory: '1GiB' }, async () =>
      (await import('./adaptation/refitPredictor')).refitPredictor(ports),
    ),
    renewTraining: onSchedule({ ...options, schedule: 'every day 04:00', memory: '512MiB' }, async () =>
      (await import('./teams/renewals')).renewTraining(ports),
    ),
  };
}
