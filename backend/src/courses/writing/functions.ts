import { DAY_MS } from '@stepwell/domain/core/dates';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Deployment } from '../../core/serve';
import type { CoursePorts } from '../author';

const TIMEOUT_SECONDS = 540;
const MOST_CLEARED = 400;

/** Every function loads this file, so the writing itself is imported on first use. */
const takeTurn = async (ports: CoursePorts) => (await import('./takeTurn')).takeTurn(ports);

const optionsFor = ({ region, modelSecrets }: Deployment) => ({
  region,
  secrets: modelSecrets,
  timeoutSeconds: TIMEOUT_SECONDS,
  memory: '512MiB' as const,
});

/** A running turn renews its hold and stores its batches. Neither lets another job start. */
function isMidTurn(before?: DocumentSnapshot, after?: DocumentSnapshot): boolean {
  const isSame = (field: string) => before?.get(field) === after?.get(field);
  return !!after?.get('turnId') && isSame('turnId') && isSame('calledAt');
}

/**
 * An event only says that the line has moved, so one that comes twice, late or out of order does no harm.
 * Starting and ending a turn are writes too, and so each turn leads to the next.
 */
export function makeWriteCourses(
  ports: CoursePorts,
  deployment: Deployment,
  turn: (ports: CoursePorts) => unknown = takeTurn,
) {
  return onDocumentWritten({ ...optionsFor(deployment), document: 'writingJobs/{id}' }, async ({ data }) => {
    if (!isMidTurn(data?.before, data?.after)) await turn(ports);
  });
}

/** Takes up jobs that died or lost their trigger while nobody was waiting, and clears those that nobody wants. */
export function makeResumeWriting(ports: CoursePorts, deployment: Deployment) {
  return onSchedule({ ...optionsFor(deployment), schedule: 'every 5 minutes' }, async () => {
    const { writingJobs } = await import('./job');
    const { LONGEST_TURN_SECONDS } = await import('./takeTurn');
    // Leaves a whole turn, and a minute in which to store its outcome.
    const lastStart = AbortSignal.timeout((TIMEOUT_SECONDS - LONGEST_TURN_SECONDS - 60) * 1000);
    const forgotten = writingJobs(ports.db).where('calledAt', '<=', ports.now() - DAY_MS);
    await Promise.all((await forgotten.limit(MOST_CLEARED).get()).docs.map(({ ref }) => ref.delete()));
    while (!lastStart.aborted && (await takeTurn(ports)));
  });
}
