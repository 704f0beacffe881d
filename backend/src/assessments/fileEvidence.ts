import { evidencePath, filesIn } from '@stepwell/domain/assessments/evidence';
import {
  entryPath,
  evidenceEntrySchema,
  fileEvidence,
  isEntryFile,
} from '@stepwell/domain/assessments/evidenceEntry';
import { ifReadable, ownRef } from '../core/documents';
import { endpoint } from '../core/endpoint';
import { acceptEvidence } from './acceptEvidence';
import type { AssessmentPorts } from './ports';

/** Checks and keeps the files of an entry in the record, or removes the entry with them. Both are safe to repeat. */
export const makeFileEvidence = ({ db, files }: AssessmentPorts) =>
  endpoint(fileEvidence, async ({ uid }, { entryId, action }) => {
    const ref = ownRef(db, uid, entryPath(entryId));
    const evidence = filesIn(ifReadable(evidenceEntrySchema, await ref.get())?.evidence ?? []).filter(
      isEntryFile,
    );
    if (action === 'keep') {
      const problems = await acceptEvidence(files, { userId: uid, evidence });
      if (problems.length > 0) await ref.update({ problem: problems.join(' ') });
    } else {
      await Promise.all(evidence.map(({ id }) => files.remove(evidencePath(uid, id))));
      await ref.delete();
    }
    return {};
  });
