import { Failure } from '@stepwell/domain/core/failure';
import { isSameCourse } from '@stepwell/domain/courses/identity';
import { courseOutlineSchema } from '@stepwell/domain/courses/outline';
import { OPEN_STATUSES, PATHWAYS, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { believedTime } from '@stepwell/domain/progress/believedTime';
import { questionPartsFor, sessionEventOf } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogSchema, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import { summarySchema } from '@stepwell/domain/progress/state';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { ifReadable, inAccountTransaction, opened, parsed, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { questionsAnswered, readSources } from '../courses/answeredQuestions';
import { outlineRef, readOutline } from '../courses/store';
import { findWorkedPathway } from '../pathways/removed';
import { withAnsweredLessons } from './answeredLessons';
import { completeOthers } from './completeOthers';
import { earn } from './earn';
import { progressRefs } from './records';

async function readCourse(db: Firestore, log: SessionLog) {
  const [outline, sources] = await Promise.all([
    outlineRef(db, log.courseId)
      .get()
      .then((snapshot) => parsed(courseOutlineSchema, snapshot)),
    readSources(db, log.courseId, questionPartsFor(log)),
  ]);
  if (!outline) throw new Failure('notFound', 'This session’s course is not in Stepwell. Your work is kept.');
  return { outline, questions: await questionsAnswered(db, log.courseId, sources, log.answers) };
}

/** Counts a session log exactly once. */
export async function countLog(ports: CorePorts, uid: string, waiting: QueryDocumentSnapshot): Promise<void> {
  const { db, now } = ports;
  const sent = opened(sessionLogSchema, waiting);
  const course = await readCourse(db, sent);
  const log = await withAnsweredLessons(db, sent, course.outline);

  const counted = await inAccountTransaction(db, uid, async (transaction) => {
    const { pathwayId } = log;
    const [current, stored] = await Promise.all([
      transaction.get(waiting.ref),
      pathwayId ? findWorkedPathway(db, { userId: uid, pathwayId }, transaction) : null,
    ]);
    if (current.get('pendingSync') !== true) return null;
    const pathway = stored && isSameCourse(stored.courseId, log.courseId) ? stored : null;
    // The pathway may have moved to a newer version while this waited on a phone.
    const hasMoved = pathway && pathway.courseId !== log.courseId;
    const outline = hasMoved ? await readOutline(db, pathway.courseId) : course.outline;
    const { docs } = await transaction.get(
      userRef(db, uid).collection(PATHWAYS).where('status', 'in', OPEN_STATUSES),
    );
    const open = docs.flatMap((each) => ifReadable(pathwaySchema, each) ?? []);
    const activePathways = open.filter(({ status }) => status === 'active');
    const summary =
      log.kind === 'placement' ? await transaction.get(progressRefs(db, uid).summary) : undefined;
    const checks = parsed(summarySchema, summary)?.checks;
    const claimed = sessionEventOf(log, { ...course, outline, pathway, activePathways, checks });
    const event = { ...claimed, ...believedTime(claimed, now()) };
    await earn(ports, transaction, {
      uid,
      event,
      pathwayCourse: pathway ? { pathway, outline } : undefined,
    });
    transaction.update(waiting.ref, { pendingSync: false });
    return { open, event };
  });
  if (counted && course.outline.builtIn) await completeOthers(ports, counted.open, counted.event);
}
