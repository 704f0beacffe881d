import { withoutPracticePasses } from '@stepwell/domain/assessments/needsPerson';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { isPathwayComplete } from '@stepwell/domain/pathways/courseMap';
import { pathwayPath, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import {
  NO_PROGRESS,
  pathwayProgressSchema,
  progressOn,
  summarySchema,
} from '@stepwell/domain/progress/state';
import { requiredOf } from '@stepwell/domain/teams/assignedPathway';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { ownRef, parsed, userRef } from '../core/documents';
import { readOutline } from '../courses/store';
import { progressRefs } from '../progress/records';
import { reportWork } from './reportWork';
import { assignmentRefs, foundAssignment, type AssignmentKey } from './store';

export interface Recount {
  uid: string;
  /** The date of the completion, if this leads to one. */
  on: LocalDate;
  /** Lessons that were taken on other pathways, and count here from now on. */
  lessonIds?: string[];
}

/** The pathway on which someone is doing an assignment, asking for what the assignment asks for today. */
export async function assignedCourse(
  db: Firestore,
  key: AssignmentKey,
  uid: string,
  reader: Firestore | Transaction = db,
): Promise<PathwayCourse | null> {
  const refs = assignmentRefs(db, key);
  const [account, assignment, standing] = await reader.getAll(
    userRef(db, uid),
    refs.assignment,
    refs.standings.doc(uid),
  );
  const pathwayId: string | undefined = standing?.get('pathwayId');
  if (!account?.exists || !pathwayId) return null;
  const [stored] = await reader.getAll(ownRef(db, uid, pathwayPath(pathwayId)));
  const pathway = parsed(pathwaySchema, stored);
  if (!pathway?.assignment || pathway.status === 'completed') return null;
  const outline = await readOutline(db, pathway.courseId);
  return {
    outline,
    pathway: { ...pathway, requiredAssessmentIds: requiredOf(outline, foundAssignment(assignment)) },
  };
}

/** Brings a standing up to date when no new work has been done. It earns no streak or mastery, but it can complete. */
export function recount(
  db: Firestore,
  key: AssignmentKey,
  { uid, on, lessonIds = [] }: Recount,
): Promise<void> {
  const refs = progressRefs(db, uid);
  return db.runTransaction(async (transaction) => {
    const pathwayCourse = await assignedCourse(db, key, uid, transaction);
    if (!pathwayCourse) return;
    const { pathway, outline } = pathwayCourse;
    const [storedSummary, stored, onOldTerms] = await transaction.getAll(
      refs.summary,
      refs.pathways.doc(pathway.id),
      ownRef(db, uid, pathwayPath(pathway.id)),
    );
    if (!stored?.exists && lessonIds.length === 0) return;

    const summary = parsed(summarySchema, storedSummary) ?? NO_PROGRESS.summary;
    const earlier = parsed(pathwayProgressSchema, stored) ?? progressOn(NO_PROGRESS, pathway.id);
    const revision = summary.revision + 1;
    const wasRequired = parsed(pathwaySchema, onOldTerms)?.requiredAssessmentIds ?? [];
    const newlyRequired = assessmentsOf(outline).filter(
      ({ id }) => pathway.requiredAssessmentIds.includes(id) && !wasRequired.includes(id),
    );
    const counted = {
      ...earlier,
      revision,
      assessments: withoutPracticePasses(earlier.assessments, newlyRequired),
      lessonsDone: [...new Set([...earlier.lessonsDone, ...lessonIds])],
    };
    const isComplete = isPathwayComplete(outline, pathway, counted);
    const progress = { ...counted, completedOn: isComplete ? on : null };
    await reportWork(db, transaction, { ...pathwayCourse, earlier, progress, receivedOn: on });

    const totals = {
      ...summary.totals,
      pathwaysCompleted: summary.totals.pathwaysCompleted + Number(isComplete),
    };
    transaction.set(refs.summary, { ...summary, revision, totals });
    transaction.set(refs.pathways.doc(pathway.id), progress);
    transaction.update(ownRef(db, uid, pathwayPath(pathway.id)), {
      requiredAssessmentIds: pathway.requiredAssessmentIds,
      ...(isComplete && { status: 'completed' }),
    });
  });
}
