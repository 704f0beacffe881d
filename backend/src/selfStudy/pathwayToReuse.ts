import type { CourseOutline } from '@stepwell/domain/courses/outline';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { isSelfStudy } from '@stepwell/domain/selfStudy/outline';
import type { Firestore } from 'firebase-admin/firestore';
import { readOutline } from '../courses/store';

/** Of the open pathways to one goal. Lessons get a pathway beside self-study, which so keeps all that it holds. */
export async function pathwayToReuse(db: Firestore, open: Pathway[], offered: CourseOutline) {
  const [newest] = [...open].sort((a, b) => b.createdAt - a.createdAt);
  const onIt = open.find(({ courseId }) => courseId === offered.id);
  if (onIt || !newest || isSelfStudy(offered)) return onIt ?? newest;
  return isSelfStudy(await readOutline(db, newest.courseId)) ? undefined : newest;
}
