import { ATTEMPTS, attemptSchema, needsItsFiles } from '@stepwell/domain/assessments/attempt';
import { deleteEvidence } from '@stepwell/domain/assessments/callables';
import { evidencePath, filesIn, withoutFiles } from '@stepwell/domain/assessments/evidence';
import { isEntryFile } from '@stepwell/domain/assessments/evidenceEntry';
import { Failure } from '@stepwell/domain/core/failure';
import { ifReadable, userRef } from '../core/documents';
import { endpoint } from '../core/endpoint';
import { attemptRef, readAttempt, readAttemptContext } from './attempts';
import type { AssessmentPorts } from './ports';

const STILL_NEEDED =
  'These files are part of work that is waiting to be checked. You can delete them after that.';

/** A resubmission shares files with the attempts before it, so they go from all of those. Every mark stands. */
export const makeDeleteEvidence = ({ db, files }: AssessmentPorts) =>
  endpoint(deleteEvidence, async ({ uid }, { attemptId }) => {
    const attempt = await readAttempt(db, uid, attemptId);
    const { pathway } = await readAttemptContext(db, attempt);
    const fileIds = filesIn(attempt.evidence).flatMap((file) => (isEntryFile(file) ? [] : file.id));
    const { docs } = await userRef(db, uid)
      .collection(ATTEMPTS)
      .where('pathwayId', '==', attempt.pathwayId)
      .where('assessmentId', '==', attempt.assessmentId)
      .get();
    const holders = docs
      .flatMap((doc) => ifReadable(attemptSchema, doc) ?? [])
      .filter(({ evidence }) => evidence.some(({ id }) => fileIds.includes(id)));
    if (holders.some((holder) => needsItsFiles(holder, pathway.assignment !== null)))
      throw new Failure('conflict', STILL_NEEDED);

    // The files go first, so that a second try can still find any that are left.
    await Promise.all(fileIds.map((id) => files.remove(evidencePath(uid, id))));
    const batch = db.batch();
    for (const holder of holders)
      batch.update(attemptRef(db, holder), { evidence: withoutFiles(holder.evidence, fileIds) });
    await batch.commit();
    return {};
  });
