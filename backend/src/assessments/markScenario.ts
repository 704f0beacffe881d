import { isWaiting, type Attempt } from '@stepwell/domain/assessments/attempt';
import { markScenario } from '@stepwell/domain/assessments/callables';
import { countsForTeam } from '@stepwell/domain/assessments/needsPerson';
import {
  afterDispute,
  afterSecondLook,
  afterSelfMark,
  isUnmarked,
  wayForward,
} from '@stepwell/domain/assessments/wayForward';
import { Failure } from '@stepwell/domain/core/failure';
import { onlyOnce } from '../core/claim';
import { inAccountTransaction } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { fingerprint } from '../core/fingerprint';
import { queueForReview } from '../teams/reviewQueue';
import { attemptRef, readAttempt, readAttemptContext } from './attempts';
import { firstVerdictOn, freshVerdictOn } from './judgeWork';
import type { AssessmentPorts } from './ports';
import { countAttempt, settle } from './settle';

/** One call does the work, so two at once never move the same files or ask the marker twice. */
function onceFor(
  ports: CorePorts,
  { userId, id }: Pick<Attempt, 'userId' | 'id'>,
  isNeeded: (attempt: Attempt) => boolean,
  work: (attempt: Attempt) => Promise<unknown>,
): Promise<Attempt> {
  const read = () => readAttempt(ports.db, userId, id);
  return onlyOnce(ports, `attempt_${fingerprint([userId, id], 40)}`, {
    find: () => read().then((attempt) => (isNeeded(attempt) ? null : attempt)),
    make: async () => work(await read()),
  });
}

async function mark(ports: AssessmentPorts, attempt: Attempt) {
  if (attempt.type === 'quiz') throw new Failure('invalid', 'That attempt is a quiz.');
  // Noted before marking, so that a slow marker never makes assigned work late.
  if (attempt.receivedAt === null) await attemptRef(ports.db, attempt).update({ receivedAt: ports.now() });
  const verdict = await firstVerdictOn(ports, attempt);
  await settle(ports, attempt, () => ({ verdict }));
}

/** Stores a new result for the learner's own work, with what it earns. */
function revise(ports: CorePorts, { userId, id }: Attempt, change: (attempt: Attempt) => Attempt) {
  return inAccountTransaction(ports.db, userId, async (transaction) => {
    const attempt = await readAttempt(ports.db, userId, id, transaction);
    const context = await readAttemptContext(ports.db, attempt, transaction);
    const revised = change(attempt);
    if (revised !== attempt) await countAttempt(ports, transaction, revised, context);
    return revised;
  });
}

function sendToManager({ db, now }: CorePorts, { userId, id: attemptId }: Attempt): Promise<Attempt> {
  return inAccountTransaction(db, userId, async (transaction) => {
    const attempt = await readAttempt(db, userId, attemptId, transaction);
    const disputed = afterDispute(attempt);
    if (disputed === attempt) return attempt;
    const { pathway, assessment } = await readAttemptContext(db, attempt, transaction);
    transaction.set(attemptRef(db, attempt), disputed);
    queueForReview(db, transaction, {
      pathway,
      assessment,
      attemptId,
      submittedAt: attempt.receivedAt ?? now(),
    });
    return disputed;
  });
}

/** Takes up whatever the owner has added since the marking: a dispute, or their own marks. */
async function followUp(ports: AssessmentPorts, marked: Attempt): Promise<Attempt> {
  if (!marked.dispute && !marked.selfMark) return marked;
  const context = await readAttemptContext(ports.db, marked);
  const { passMark } = context.assessment;
  if (context.pathway.assignment) return sendToManager(ports, marked);
  const latest = await onceFor(
    ports,
    marked,
    (attempt) => wayForward(attempt, false) === 'markingAgain',
    async (attempt) => {
      const fresh = await freshVerdictOn(ports, attempt, context);
      await revise(ports, attempt, (current) => afterSecondLook(current, fresh, passMark));
    },
  );
  return latest.selfMark
    ? revise(ports, latest, (current) => afterSelfMark(current, false, passMark))
    : latest;
}

/** Team work stays with the person who has it. */
async function markLate(ports: AssessmentPorts, attempt: Attempt): Promise<Attempt> {
  const context = await readAttemptContext(ports.db, attempt);
  if (context.pathway.assignment || countsForTeam(context.pathway, attempt.assessmentId)) return attempt;
  const verdict = await freshVerdictOn(ports, attempt, context);
  if (!verdict)
    throw new Failure(
      'conflict',
      'The task has changed since, so the AI cannot mark this. You can still mark it yourself.',
    );
  return revise(ports, attempt, (current) => (isUnmarked(current) ? { ...current, ...verdict } : current));
}

export const makeMarkScenario = (available: AssessmentPorts) =>
  endpoint(markScenario, async ({ uid }, { attemptId, withoutModel, late }) => {
    const ports = withoutModel ? { ...available, marker: null } : available;
    const marked = await onceFor(ports, { userId: uid, id: attemptId }, isWaiting, (attempt) =>
      mark(ports, attempt),
    );
    const attempt = await (late && isUnmarked(marked) ? markLate : followUp)(ports, marked);
    const confidence = attempt.mark?.kind === 'rubric' ? attempt.mark.confidence : null;
    return { status: attempt.status, score: attempt.score, confidence };
  });
