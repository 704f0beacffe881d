import {
  afterDispute,
  isWaiting,
  verdictOf,
  type Attempt,
  type Verdict,
} from '@stepwell/domain/assessments/attempt';
import { markScenario } from '@stepwell/domain/assessments/callables';
import { briefVersionOf, TASK_CHANGED } from '@stepwell/domain/assessments/briefVersion';
import { promptsOf, stillToDo, taskInWords } from '@stepwell/domain/assessments/completeness';
import { asksForEvidence } from '@stepwell/domain/assessments/brief';
import { markStages } from '@stepwell/domain/assessments/stages';
import { Failure } from '@stepwell/domain/core/failure';
import { inAccountTransaction } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { onlyOnce } from '../core/claim';
import { ensureParts } from '../courses/ensureParts';
import { fingerprint } from '../core/fingerprint';
import { queueForReview } from '../teams/reviewQueue';
import { acceptEvidence } from './acceptEvidence';
import { attemptRef, readAttempt, readAttemptContext } from './attempts';
import type { AssessmentPorts } from './ports';
import { rememberedMark } from './rememberedMark';
import { settle } from './settle';

async function verdictOn(ports: AssessmentPorts, attempt: Attempt): Promise<Verdict> {
  const { pathway, outline, assessment } = await readAttemptContext(ports.db, attempt);
  if (assessment.type !== attempt.type)
    throw new Failure('invalid', `That assessment is not a ${attempt.type}.`);
  const [part] = await ensureParts(ports, attempt.userId, outline.id, [{ kind: 'brief', id: assessment.id }]);
  if (!part) throw new Error(`${assessment.id} has no brief.`);
  const { brief } = part;
  if (attempt.briefVersion !== briefVersionOf(brief))
    return verdictOf({ status: 'notCounted', problem: TASK_CHANGED });
  if (brief.type === 'staged') return markStages(brief, attempt.answers, assessment.passMark);

  const problems = [...(await acceptEvidence(ports.files, attempt)), ...stillToDo(brief, attempt)];
  if (problems.length > 0) return verdictOf({ status: 'notCounted', problem: problems.join(' ') });
  if (pathway.assignment && asksForEvidence(brief))
    return verdictOf({ status: 'needsReview', reviewReason: 'signOff' });

  return rememberedMark(ports, attempt, {
    task: taskInWords(brief),
    questions: promptsOf(brief),
    rubric: brief.rubric,
    answer: attempt.texts.join('\n\n'),
    passMark: assessment.passMark,
  });
}

/** One call does the work, so two at once never move the same files. */
function markOnce(ports: AssessmentPorts, uid: string, attemptId: string): Promise<Attempt> {
  const { db, now } = ports;
  const read = () => readAttempt(db, uid, attemptId);
  return onlyOnce(ports, `attempt_${fingerprint([uid, attemptId], 40)}`, {
    find: () => read().then((attempt) => (isWaiting(attempt) ? null : attempt)),
    async make() {
      const attempt = await read();
      if (attempt.type === 'quiz') throw new Failure('invalid', 'That attempt is a quiz.');
      // Noted before marking, so that a slow marker never makes assigned work late.
      if (attempt.receivedAt === null) await attemptRef(db, attempt).update({ receivedAt: now() });
      const verdict = await verdictOn(ports, attempt);
      await settle(ports, attempt, () => verdict);
    },
  });
}

function takeUpDispute({ db, now }: CorePorts, uid: string, attemptId: string): Promise<Attempt> {
  return inAccountTransaction(db, uid, async (transaction) => {
    const attempt = await readAttempt(db, uid, attemptId, transaction);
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

export const makeMarkScenario = (ports: AssessmentPorts) =>
  endpoint(
    markScenario,
    async ({ uid }, { attemptId }) => {
      const marked = await markOnce(ports, uid, attemptId);
      const { status, score, mark } = marked.dispute ? await takeUpDispute(ports, uid, attemptId) : marked;
      return { status, score, confidence: mark?.kind === 'rubric' ? mark.confidence : null };
    },
    { model: true },
  );
