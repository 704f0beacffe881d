import { bucketOf, editionStore } from '@stepwell/backend/catalogue/buckets';
import { currentEditionRef, type Edition } from '@stepwell/backend/catalogue/edition';
import type { RecordKind, RecordOf } from '@stepwell/backend/catalogue/records';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { Firestore } from 'firebase-admin/firestore';
import { BARE_SKILL, CURRICULUM_SKILL, DESCRIBED_SKILL } from './skillNotes';

const SKILLS = [CURRICULUM_SKILL, DESCRIBED_SKILL, BARE_SKILL];

/** A catalogue of three skills. Each goal added has a title of its own, and so a course of its own. */
export async function smallCatalogue(db: Firestore, builtInCourses: Edition['builtInCourses'] = {}) {
  const store = editionStore(db, 'small');
  async function put<Kind extends RecordKind>(kind: Kind, id: string, record: RecordOf<Kind>) {
    const bucket = bucketOf(kind, id);
    await store.writeBucket(kind, bucket, (await store.readBuckets(kind, [bucket])).set(id, record));
  }

  const counts = { qualifications: 0, jobs: 0, skills: SKILLS.length };
  const overview = { counts, sources: [], importedOn: '2027-01-11', courseReady: [] };
  await currentEditionRef(db).set({ v: 1, editionId: 'small', overview, builtInCourses });
  const unlinked = { jobs: [], jobCount: 0, qualifications: [], qualificationCount: 0, relatedSkills: [] };
  for (const skill of SKILLS) await put('skill', skill.id, { ...skill, category: 'Selling', ...unlinked });

  let added = 0;
  return async function addGoal(family: Partial<RecordOf<'family'>> = {}): Promise<GoalKey> {
    const goalRef = `goal${(added += 1)}`;
    const title = `Retail Skills ${added}`;
    const version = {
      goalRef,
      officialTitle: title,
      awardingBody: 'Example Awards',
      qualNumber: null,
      guidedHours: 10,
    };
    await put('qualification', goalRef, {
      ...version,
      availability: 'open',
      familyId: goalRef,
      funding: [],
      ownSyllabus: null,
    });
    await put('family', goalRef, {
      title,
      description: 'Selling in a shop.',
      kind: 'Award',
      level: '2',
      sector: 7,
      basis: 'standard',
      basisSources: [],
      skills: SKILLS.map(({ id, name, curriculumLessons: { length } }) => ({
        id,
        name,
        group: 'Selling',
        essential: true,
        ...(length > 0 && { lessonCount: length }),
      })),
      builtInCourse: null,
      versions: [],
      leadsTo: [],
      nextLevel: [],
      nearest: [],
      typicalHours: null,
      higherTierSkills: null,
      ...family,
    });
    return { goalType: 'qualification', goalRef };
  };
}
