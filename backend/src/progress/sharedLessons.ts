import { courseMapOf, hasPassedRequired } from '@stepwell/domain/pathways/courseMap';
import { lessonsDoneElsewhere, sharesLessons } from '@stepwell/domain/pathways/sharedLessons';
import type { ProgressEvent } from '@stepwell/domain/progress/event';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import { pathwayProgressSchema, type PathwayProgress, type Progress } from '@stepwell/domain/progress/state';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parsedById } from '../core/documents';
import { progressRefs } from './records';

/** Pathways on which any of this event's lessons were finished before. A concept that is new has none. */
export async function whereDoneBefore(
  db: Firestore,
  transaction: Transaction,
  { uid, event, concepts }: { uid: string; event: ProgressEvent; concepts: Progress['concepts'] },
): Promise<Progress['pathways']> {
  const lessons = event.type === 'session' && event.sharedLessons ? event.lessons : [];
  const ids = lessons.filter(({ conceptId }) => conceptId in concepts).map(({ id }) => id);
  if (ids.length === 0) return {};
  const { docs } = await transaction.get(
    progressRefs(db, uid).pathways.where('lessonsDone', 'array-contains-any', ids),
  );
  return parsedById(pathwayProgressSchema, docs);
}

/** The server needs all other pathways' lessons only to see that this one is complete, so it seldom reads them. */
export async function withSharedLessons(
  db: Firestore,
  transaction: Transaction,
  { pathway, outline }: PathwayCourse,
  progress: PathwayProgress,
): Promise<PathwayCourse> {
  const onlyLessonsAreLeft =
    !progress.completedOn &&
    hasPassedRequired(pathway, progress) &&
    courseMapOf(outline, pathway, progress).lessonsLeft > 0;
  if (!onlyLessonsAreLeft || !sharesLessons(outline, pathway)) return { pathway, outline };
  const { docs } = await transaction.get(progressRefs(db, pathway.userId).pathways);
  return {
    pathway,
    outline,
    doneElsewhere: lessonsDoneElsewhere(outline, pathway, parsedById(pathwayProgressSchema, docs)),
  };
}
