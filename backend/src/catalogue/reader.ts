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
import { findDraftedSkills, storeFirstDraft, type SkillDraft } from './drafts';
import { readCurrentEdition } from './edition';
import { readJobDetail, readQualification, readQualificationDetail } from './goalDetail';

async function currentStore(db: Firestore) {
  return editionStore(db, (await readCurrentEdition(db)).editionId);
}

export async function readGoalDetail(db: Firestore, { goalType, goalRef }: GoalKey): Promise<GoalDetail> {
  const store = await currentStore(db);
  return goalType === 'job' ? readJobDetail(store, goalRef) : readQualificationDetail(db, store, goalRef);
}

export async function readGoal(db: Firestore, goalKey: GoalKey): Promise<Goal> {
  return goalSchema.parse(await readGoalDetail(db, goalKey));
}

async function readSkills(db: Firestore, ids: string[]) {
  const store = await currentStore(db);
  const [published, drafted] = await Promise.all([store.read('skill', ids), findDraftedSkills(db, ids)]);
  return ids.flatMap((id, place) => published[place] ?? drafted.find((skill) => skill.id === id) ?? []);
}

/** In the order of `ids`. An id that no edition or draft has ever held is left out. */
export async function readSkillNotes(db: Firestore, ids: string[]): Promise<SkillNotes[]> {
  return (await readSkills(db, ids)).map((skill) => skillNotesSchema.parse(skill));
}

export async function readSkillDetail(db: Firestore, id: string): Promise<SkillDetail> {
  const [skill] = await readSkills(db, [id]);
  if (!skill) throw new Failure('notFound', 'That skill is not in the catalogue. Search for another one.');
  return skillDetailSchema.parse(skill);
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
