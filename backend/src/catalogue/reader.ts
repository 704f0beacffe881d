import { skillDetailSchema, type GoalDetail, type SkillDetail } from '@stepwell/domain/catalogue/detail';
import {
  goalSchema,
  skillNotesSchema,
  type Goal,
  type GoalKey,
  type SkillNotes,
} from '@stepwell/domain/catalogue/goal';
import { Failure } from '@stepwell/domain/core/failure';
import type { Firestore } from 'firebase-admin/firestore';
import { editionStore } from './buckets';
import { findCareers, readJobDetail, sharedSkillRecord } from './careers';
import { findConcept, findCourseGoal, joinedToCourse, withClaims } from './courseLinks';
import { findDraftedSkills, storeFirstDraft, type SkillDraft } from './drafts';
import { readCurrentEdition, type Edition } from './edition';
import { readQualification, readQualificationDetail } from './goalDetail';

async function currentStore(db: Firestore) {
  return editionStore(db, (await readCurrentEdition(db)).editionId);
}

export async function readGoalDetail(db: Firestore, key: GoalKey): Promise<GoalDetail> {
  const edition = await readCurrentEdition(db);
  const course = await findCourseGoal(db, edition, key);
  if (course) return course;
  const store = editionStore(db, edition.editionId);
  const { goalType, goalRef } = key;
  const stored =
    goalType === 'job'
      ? readJobDetail(db, edition, goalRef)
      : readQualificationDetail(db, store, goalRef, edition.studyRules);
  return joinedToCourse(db, edition, await stored);
}

export async function readGoal(db: Firestore, goalKey: GoalKey): Promise<Goal> {
  return goalSchema.parse(await readGoalDetail(db, goalKey));
}

async function readSkills(db: Firestore, edition: Edition, ids: string[]) {
  const [published, drafted, careers] = await Promise.all([
    editionStore(db, edition.editionId).read('skill', ids),
    findDraftedSkills(db, ids),
    findCareers(db, edition),
  ]);
  return ids.flatMap(
    (id, place) =>
      sharedSkillRecord(id, careers, published[place]) ?? drafted.find((skill) => skill.id === id) ?? [],
  );
}

/** In the order of `ids`. An id that no edition or draft has ever held is left out. */
export async function readSkillNotes(db: Firestore, ids: string[]): Promise<SkillNotes[]> {
  return (await readSkills(db, await readCurrentEdition(db), ids)).map((skill) =>
    skillNotesSchema.parse(skill),
  );
}

export async function readSkillDetail(db: Firestore, id: string): Promise<SkillDetail> {
  const edition = await readCurrentEdition(db);
  const concept = await findConcept(db, edition, id);
  if (concept) return concept;
  const [skill] = await readSkills(db, edition, [id]);
  if (!skill) throw new Failure('notFound', 'That skill is not in the catalogue. Search for another one.');
  const { jobs, qualifications, ...detail } = skillDetailSchema.parse(skill);
  return { ...detail, jobs: withClaims(edition, jobs), qualifications: withClaims(edition, qualifications) };
}

export async function readBuiltInCourseId(db: Firestore, slug: string): Promise<string> {
  const courseId = (await readCurrentEdition(db)).builtInCourses[slug];
  if (!courseId) throw new Failure('notFound', 'That course is no longer in Stepwell. Choose another goal.');
  return courseId;
}

/** The same for every awarding body's version of a qualification, and in every edition. */
export async function readFamilyId(db: Firestore, qualificationRef: string): Promise<string> {
  return (await readQualification(await currentStore(db), qualificationRef)).familyId;
}

/** From then on, every member of the family whose basis was `matched` or `none` has these skills. */
export async function saveDraftedSkills(
  db: Firestore,
  qualificationRef: string,
  draft: SkillDraft,
): Promise<void> {
  const store = await currentStore(db);
  const { familyId } = await readQualification(store, qualificationRef);
  const detail = await readQualificationDetail(db, store, qualificationRef);
  await storeFirstDraft(db, familyId, { ...detail, courseReady: false }, draft);
}
