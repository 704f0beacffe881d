import { ATTEMPTS, verdictOf, type Attempt, type Verdict } from '@stepwell/domain/assessments/attempt';
import { asksForEvidence, type Brief, type WrittenBrief } from '@stepwell/domain/assessments/brief';
import { briefVersionOf, TASK_CHANGED } from '@stepwell/domain/assessments/briefVersion';
import { stillToDo } from '@stepwell/domain/assessments/completeness';
import { filesIn } from '@stepwell/domain/assessments/evidence';
import { isEntryFile } from '@stepwell/domain/assessments/evidenceEntry';
import { COPIED, copiesGoodAnswer, guideTo } from '@stepwell/domain/assessments/guide';
import { countsForTeam, heldForSignOff } from '@stepwell/domain/assessments/needsPerson';
import { markStages } from '@stepwell/domain/assessments/stages';
import { Failure } from '@stepwell/domain/core/failure';
import type { Firestore } from 'firebase-admin/firestore';
import { userRef } from '../core/documents';
import { readParts } from '../courses/store';
import { consentFor } from '../model/consent';
import { acceptEvidence } from './acceptEvidence';
import { readAttemptContext, type AttemptContext } from './attempts';
import { answerToMark } from './marker';
import type { AssessmentPorts } from './ports';
import { rememberedMark } from './rememberedMark';

const NOT_ITS_OWN = 'A file here belongs to your record. Remove it and add it again.';

type Judged = Verdict & Partial<Pick<Attempt, 'guide'>>;

/** Null if the task has been corrected or withdrawn since the attempt's copy of it. */
async function briefAnsweredBy(
  ports: AssessmentPorts,
  attempt: Attempt,
  { outline, assessment }: AttemptContext,
): Promise<Brief | null> {
  if (assessment.type !== attempt.type)
    throw new Failure('invalid', `That assessment is not a ${attempt.type}.`);
  const [part] = await readParts(ports.db, outline.id, [{ kind: 'brief', id: assessment.id }]);
  return part && attempt.briefVersion === briefVersionOf(part.brief) ? part.brief : null;
}

/** The only way by which written work reaches a model. With no marker or no consent, a person marks it. */
async function markWords(
  ports: AssessmentPorts,
  attempt: Attempt,
  brief: WrittenBrief,
  passMark: number,
): Promise<Judged> {
  const { marker, guesser } = ports;
  const job = {
    ...answerToMark(brief, attempt.texts, passMark),
    ...(attempt.dispute && { query: attempt.dispute.note }),
  };
  if (marker && (await consentFor(marker, ports.db, attempt.userId)))
    return { ...(await rememberedMark({ ...ports, marker }, attempt, job)), guide: guideTo(brief) };
  return {
    ...verdictOf({ status: 'needsReview', reviewReason: 'noMarker' }),
    guide: guideTo(brief, guesser?.(job)),
  };
}

/** The key points come back with every counted attempt, on any pathway. */
async function hasSeenAnswers(db: Firestore, { userId, assessmentId }: Attempt): Promise<boolean> {
  const earlier = userRef(db, userId)
    .collection(ATTEMPTS)
    .where('assessmentId', '==', assessmentId)
    .where('status', 'in', ['passed', 'failed', 'needsReview']);
  return !(await earlier.limit(1).select().get()).empty;
}

export async function firstVerdictOn(ports: AssessmentPorts, attempt: Attempt): Promise<Judged> {
  const context = await readAttemptContext(ports.db, attempt);
  const { passMark } = context.assessment;
  const brief = await briefAnsweredBy(ports, attempt, context);
  if (!brief) return verdictOf({ status: 'notCounted', problem: TASK_CHANGED });
  const forTeam = countsForTeam(context.pathway, attempt.assessmentId);
  if (brief.type === 'staged') return markStages(brief, attempt.answers, passMark, forTeam);
  if (filesIn(attempt.evidence).some(isEntryFile))
    return verdictOf({ status: 'notCounted', problem: NOT_ITS_OWN });

  const problems = [
    ...(await acceptEvidence(ports.files, attempt)),
    ...stillToDo(brief, attempt),
    ...(copiesGoodAnswer(brief, attempt.texts) ? [COPIED] : []),
  ];
  if (problems.length > 0) return verdictOf({ status: 'notCounted', problem: problems.join(' ') });
  if (context.pathway.assignment && asksForEvidence(brief))
    return { ...verdictOf({ status: 'needsReview', reviewReason: 'signOff' }), guide: guideTo(brief) };
  const marked = await markWords(ports, attempt, brief, passMark);
  return forTeam && (await hasSeenAnswers(ports.db, attempt))
    ? heldForSignOff(marked, 'seenAnswers')
    : marked;
}

/** A marking that knows the learner's reason for asking, and nothing of the first. */
export async function freshVerdictOn(
  ports: AssessmentPorts,
  attempt: Attempt,
  context: AttemptContext,
): Promise<Judged | null> {
  const brief = await briefAnsweredBy(ports, attempt, context);
  return brief && brief.type !== 'staged'
    ? markWords(ports, attempt, brief, context.assessment.passMark)
    : null;
}
