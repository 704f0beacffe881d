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

/** Work that is resubmitted or carried over shares its files, so they go from every attempt. Every mark stands. */
export const makeDeleteEvidence = ({ db, files }: AssessmentPorts) =>
  endpoint(deleteEvidence, async ({ uid }, { attemptId }) => {
    const attempt = await readAttempt(db, uid, attemptId);
    const fileIds = filesIn(attempt.evidence).flatMap((file) => (isEntryFile(file) ? [] : file.id));
    const { docs } = await userRef(db, uid)
      .collection(ATTEMPTS)
      .where('assessmentId', '==', attempt.assessmentId)
      .get();
    const holders = docs
      .flatMap((doc) => ifReadable(attemptSchema, doc) ?? [])
      .filter(({ evidence }) => evidence.some(({ id }) => fileIds.includes(id)));
    for (const holder of holders) {
      const { pathway } = await readAttemptContext(db, holder);
      if (needsItsFiles(holder, pathway.assignment !== null)) throw new Failure('conflict', STILL_NEEDED);
    }

    // The files go first, so that a second try can still find any that are left.
    await Promise.all(fileIds.map((id) => files.remove(evidencePath(uid, id))));
    const batch = db.batch();
    for (const holder of holders)
      batch.update(attemptRef(db, holder), { evidence: withoutFiles(holder.evidence, fileIds) });
    await batch.commit();
    return {};
  });
