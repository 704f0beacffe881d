import { goalLinkSchema, type GoalLink } from '@stepwell/domain/catalogue/detail';
import type { Goal } from '@stepwell/domain/catalogue/goal';
import { formatVersion, idSchema } from '@stepwell/domain/core/fields';
import { withSkillIds } from '@stepwell/domain/goals/drafting';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parsed } from '../core/documents';
import type { RecordOf } from './records';

export const draftSchema = z.object({
  v: formatVersion(1),
  /** The model that wrote it. */
  authorId: z.string(),
  goal: goalLinkSchema,
  skills: z.array(z.object({ id: idSchema, name: z.string(), group: z.string(), description: z.string() })),
});
type StoredDraft = z.infer<typeof draftSchema>;

export interface SkillDraft {
  authorId: string;
  /** In teaching order. `guess` is the name of the listed skill that one restates. */
  skills: { name: string; group: string; description: string; guess?: string | null }[];
}

// Drafts live outside the editions, and a family's id is the same in each, so they outlast an import.
const draftRef = (db: Firestore, familyId: string) => db.collection('catalogueDrafts').doc(familyId);

const draftedSkillId = (familyId: string, place: number) => `draft-${familyId}-${place}`;
const familyIdOf = (skillId: string) => /^draft-(.+)-\d+$/.exec(skillId)?.[1];

export async function findDraft(db: Firestore, familyId: string): Promise<StoredDraft | null> {
  return parsed(draftSchema, await draftRef(db, familyId).get());
}

/** The first draft stands, because learners may already have ticked its skills. */
export async function storeFirstDraft(
  db: Firestore,
  familyId: string,
  goal: GoalLink & Pick<Goal, 'skills'>,
  draft: SkillDraft,
) {
  const skills = withSkillIds(draft.skills, goal.skills, (place) => draftedSkillId(familyId, place));
  const stored = draftSchema.parse({ v: 1, authorId: draft.authorId, goal, skills });
  await db.runTransaction(async (transaction) => {
    const existing = await transaction.get(draftRef(db, familyId));
    if (!existing.exists) transaction.create(existing.ref, stored);
  });
}

/** Every skill of the drafts that these ids belong to. */
export async function findDraftedSkills(db: Firestore, skillIds: string[]): Promise<RecordOf<'skill'>[]> {
  const familyIds = new Set(skillIds.flatMap((id) => familyIdOf(id) ?? []));
  const drafts = await Promise.all([...familyIds].map((familyId) => findDraft(db, familyId)));
  return drafts.flatMap((draft) => (draft ? toSkillRecords(draft) : []));
}

function toSkillRecords({ goal, skills }: StoredDraft): RecordOf<'skill'>[] {
  return skills.map(({ group, ...skill }) => ({
    ...skill,
    category: group,
    curriculumLessons: [],
    jobs: [],
    jobCount: 0,
    qualifications: [goal],
    qualificationCount: 1,
    relatedSkills: [],
  }));
}
