import { courseMapOf, hasPassedRequired } from '@stepwell/domain/pathways/courseMap';
import { lessonsDoneElsewhere, sharesLessons } from '@stepwell/domain/pathways/sharedLessons';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import { pathwayProgressSchema, type PathwayProgress } from '@stepwell/domain/progress/state';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parsedById } from '../core/documents';
import { progressRefs } from './records';

/** The server needs other pathways' lessons only to see that this one is complete, so it seldom reads them. */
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
