import {
  attemptPath,
  ATTEMPTS,
  attemptSchema,
  type Attempt,
  type Submission,
} from '@stepwell/domain/assessments/attempt';
import { markingCallFor } from '@stepwell/domain/assessments/callables';
import { filesIn, uploadPath, type Evidence } from '@stepwell/domain/assessments/evidence';
import { callStep, type OutboxItem, type Step } from '../outbox/item';

/** The device's own copies of evidence files, by id. */
export const EVIDENCE_FOLDER = 'evidence';

export function uploadSteps(uid: string, evidence: readonly Evidence[]): Step[] {
  return filesIn(evidence).map(({ id: name, mime }) => ({
    type: 'upload',
    folder: EVIDENCE_FOLDER,
    name,
    mime,
    storagePath: uploadPath(uid, name),
  }));
}

/** The files go first, so the server never sees an attempt whose evidence is still on its way. */
export function stepsToSend(
  submission: Submission,
  fileIdsToUpload: readonly string[],
  aiConsent: boolean | null = null,
): Step[] {
  const { id, userId, type, evidence } = submission;
  const uploads = uploadSteps(
    userId,
    evidence.filter((item) => fileIdsToUpload.includes(item.id)),
  );
  return [
    ...uploads,
    { type: 'create', path: attemptPath(id), data: submission },
    // The server may not have heard of a new "no" yet.
    callStep(markingCallFor(type), {
      attemptId: id,
      ...(type !== 'quiz' && aiConsent === false && { withoutModel: true }),
    }),
  ];
}

/** The attempt that an outbox item hands in, if it hands one in. */
export function attemptIn({ steps }: OutboxItem): Attempt | null {
  const step = steps.find((other) => other.type === 'create');
  return step?.path.startsWith(`${ATTEMPTS}/`) ? attemptSchema.parse(step.data) : null;
}
