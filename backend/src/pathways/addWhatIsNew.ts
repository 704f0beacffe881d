import { Failure } from '@stepwell/domain/core/failure';
import { conceptsOf, type CourseOutline } from '@stepwell/domain/courses/outline';
import { addWhatIsNew } from '@stepwell/domain/pathways/callables';
import { onNewestVersion } from '@stepwell/domain/pathways/newVersion';
import { pathwayPath, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { isSameCourse } from '@stepwell/domain/courses/identity';
import { conceptRefs } from '@stepwell/domain/progress/event';
import { conceptSchema, summarySchema } from '@stepwell/domain/progress/state';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { inAccountTransaction, ownRef, parsed, parsedById } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { readOutline } from '../courses/store';
import { progressRefs } from '../progress/records';
import { heldConcepts } from './heldConcepts';

/** Each concept records where it is taught, for revision and the Mind Palace. It reads, and then writes. */
async function moveConcepts(db: Firestore, transaction: Transaction, uid: string, newest: CourseOutline) {
  const refs = progressRefs(db, uid);
  const [stored, ...records] = await transaction.getAll(
    refs.summary,
    ...conceptsOf(newest).map(({ id }) => refs.concepts.doc(id)),
  );
  const summary = parsed(summarySchema, stored);
  if (!summary) return;
  const revision = summary.revision + 1;
  const ids = Object.values(parsedById(conceptSchema, records)).flatMap(({ id, courseId }) =>
    isSameCourse(courseId, newest.id) ? id : [],
  );
  for (const place of conceptRefs(newest, ids))
    transaction.update(refs.concepts.doc(place.id), { ...place, revision });
  transaction.update(refs.summary, { revision });
}

export function makeAddWhatIsNew({ db }: CorePorts) {
  return endpoint(addWhatIsNew, ({ uid }, { pathwayId }) =>
    inAccountTransaction(db, uid, async (transaction) => {
      const ref = ownRef(db, uid, pathwayPath(pathwayId));
      const pathway = parsed(pathwaySchema, await transaction.get(ref));
      if (!pathway) throw new Failure('notFound', 'That pathway is no longer here.');
      if (pathway.assignment)
        throw new Failure('forbidden', 'This pathway stays as your manager assigned it. Finish it first.');
      if (pathway.status === 'completed')
        throw new Failure(
          'conflict',
          'This pathway is finished. Choose its goal again to learn what is new.',
        );

      const outline = await readOutline(db, pathway.courseId);
      if (!outline.newestId) return pathway;
      const newest = await readOutline(db, outline.newestId);
      const held = await heldConcepts(db, uid, newest);
      const moved = onNewestVersion({ pathway, outline }, newest, (id) => held.includes(id));
      await moveConcepts(db, transaction, uid, newest);
      transaction.set(ref, moved);
      return moved;
    }),
  );
}
