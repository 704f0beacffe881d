import { isDeepStrictEqual } from 'node:util';
import type { LocalDate } from '@stepwell/domain/core/dates';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { pathwayPath, type Pathway, type PathwayNews } from '@stepwell/domain/pathways/pathway';
import { NO_PROGRESS, progressOn, type PathwayProgress } from '@stepwell/domain/progress/state';
import { assignedPathway, linkTo, refit, requiredOf } from '@stepwell/domain/teams/assignedPathway';
import type { Assignment } from '@stepwell/domain/teams/assignment';
import type { Shelved } from '@stepwell/domain/teams/leaving';
import { isUnfinished } from '@stepwell/domain/teams/rounds';
import type { Standing } from '@stepwell/domain/teams/standing';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { attemptRef } from '../assessments/attempts';
import { ownRef } from '../core/documents';
import { progressRefs } from '../progress/records';
import type { Trainee } from './readPeople';
import { reviewRef } from './reviewQueue';

/** One person's part in a transaction that has done all its reading. */
export interface Turn extends Trainee {
  db: Firestore;
  transaction: Transaction;
  assignment: Assignment;
  outlineOf: (courseId: string) => Promise<CourseOutline>;
  createdAt: number;
  today: LocalDate;
  newPathwayId: string;
}

export const puttingAway = ({ status }: Pathway) => ({
  putAway: true,
  ...(status === 'active' && { status: 'paused' }),
});

export async function startPathway(
  turn: Turn,
  standing: Standing,
  courseId: string,
  progress?: PathwayProgress,
) {
  const { db, transaction, assignment, uid, newPathwayId: id } = turn;
  const outline = await turn.outlineOf(courseId);
  const link = linkTo(assignment, standing);
  transaction.create(
    ownRef(db, uid, pathwayPath(id)),
    assignedPathway({ ...turn, id, userId: uid, outline, link, progress }),
  );
}

/** A pathway that leaves the team becomes the learner's own, with all their work. One not begun is paused. */
export function releasePathway(
  { transaction, pathwayRef, progress, today }: Turn,
  kind: PathwayNews['kind'] | null,
) {
  if (!pathwayRef) return;
  transaction.update(pathwayRef, {
    assignment: null,
    wasAssigned: true,
    news: kind ? { kind, on: today } : FieldValue.delete(),
    ...(!progress && { status: 'paused' }),
  });
}

/** Gives a pathway the terms as they now are. True if its work must be counted again against them. */
export async function followTerms(turn: Turn, standing: Standing): Promise<boolean> {
  const { transaction, assignment, pathway, pathwayRef, progress } = turn;
  if (!pathway || !pathwayRef) return false;
  if (!isUnfinished(standing)) {
    if (pathway.assignment) transaction.update(pathwayRef, { 'assignment.teamName': assignment.teamName });
    return false;
  }
  const outline = await turn.outlineOf(pathway.courseId);
  const link = linkTo(assignment, standing);
  const requiredAssessmentIds = requiredOf(outline, assignment);
  transaction.update(pathwayRef, {
    assignment: link,
    ...(!progress && { requiredAssessmentIds }),
    ...(link.dueDate !== pathway.assignment?.dueDate && {
      news: FieldValue.delete(),
      ...refit(pathway, { ...turn, outline, link }),
    }),
  });
  return !!progress && !isDeepStrictEqual(requiredAssessmentIds, pathway.requiredAssessmentIds);
}

/**
 * Puts an unfinished round back as it was, with its waiting work. A pathway of their own has open quizzes and can
 * be self-marked, so if it has earned any marks since, it stays theirs, and the round goes on in a copy from before.
 */
export async function resumeRound(turn: Turn, standing: Standing, shelved: Shelved): Promise<Standing> {
  const { db, transaction, uid, pathway, pathwayRef, reviews, newPathwayId } = turn;
  const resumed = { ...standing, waitingIds: reviews.map(({ assessmentId }) => assessmentId) };
  for (const review of reviews)
    transaction.set(reviewRef(db, { ...review, teamId: standing.teamId }), review);

  const isAsItWas =
    pathway?.courseId === shelved.courseId &&
    !turn.progress?.completedOn &&
    isDeepStrictEqual(turn.progress?.assessments ?? {}, shelved.earned.assessments);
  if (pathwayRef && isAsItWas) {
    transaction.update(pathwayRef, { status: 'active', putAway: false, wasAssigned: FieldValue.delete() });
    await followTerms(turn, standing);
    return resumed;
  }

  const revision = turn.revision + 1;
  const progress = { ...progressOn(NO_PROGRESS, newPathwayId), ...shelved.earned, revision };
  await startPathway(turn, standing, shelved.courseId, progress);
  if (standing.results.length > 0) {
    transaction.create(progressRefs(db, uid).pathways.doc(newPathwayId), progress);
    transaction.update(progressRefs(db, uid).summary, { revision });
  }
  for (const { attemptId: id } of reviews)
    transaction.update(attemptRef(db, { userId: uid, id }), { pathwayId: newPathwayId });
  if (pathway && pathwayRef)
    transaction.update(pathwayRef, { ...puttingAway(pathway), news: FieldValue.delete() });
  return { ...resumed, pathwayId: newPathwayId };
}
