import { takesNoLearners } from '@stepwell/domain/catalogue/availability';
import type {
  GoalLink,
  JobDetail,
  QualificationDetail,
  QualificationVersion,
} from '@stepwell/domain/catalogue/detail';
import {
  jobTitleRef,
  occupationIdOf,
  parseQualificationRef,
  qualificationRef,
  TIERS,
} from '@stepwell/domain/catalogue/goalRef';
import { studyTermsOf, type StudyRules } from '@stepwell/domain/catalogue/studyTerms';
import { Failure } from '@stepwell/domain/core/failure';
import type { Firestore } from 'firebase-admin/firestore';
import type { EditionStore } from './buckets';
import { findDraft } from './drafts';
import type { RecordOf } from './records';

const OTHER_TITLES_SHOWN = 8;

const goalNotFound = () =>
  new Failure('notFound', 'That goal is not in the catalogue. Search for another one.');

export async function readQualification(store: EditionStore, goalRef: string) {
  const [qualification] = await store.read('qualification', [parseQualificationRef(goalRef).id]);
  if (!qualification) throw goalNotFound();
  return qualification;
}

export async function readQualificationDetail(
  db: Firestore,
  store: EditionStore,
  goalRef: string,
  rules?: StudyRules,
): Promise<QualificationDetail> {
  const { familyId, ownSyllabus, ...own } = await readQualification(store, goalRef);
  const [stored] = await store.read('family', [familyId]);
  const { id, tier: askedTier } = parseQualificationRef(goalRef);
  if (!stored || (askedTier && !stored.higherTierSkills)) throw goalNotFound();

  const { typicalHours, higherTierSkills, ...family } = await withDraft(db, familyId, {
    ...stored,
    ...ownSyllabus,
  });
  return {
    ...family,
    ...own,
    goalType: 'qualification',
    goalRef,
    skills: askedTier === 'higher' && higherTierSkills ? higherTierSkills : family.skills,
    guidedHours: own.guidedHours ?? typicalHours,
    hoursAreTypical: own.guidedHours === null && typicalHours !== null,
    versions: family.versions.map((version) => ({
      ...version,
      goalRef: qualificationRef(version.goalRef, askedTier),
    })),
    terms: studyTermsOf({ ...family, ...own }, rules) ?? null,
    funding: takesNoLearners(own.availability) ? [] : own.funding,
    openInstead: takesNoLearners(own.availability) ? openInPlaceOf(own, stored) : [],
    tier: higherTierSkills ? (askedTier ?? 'foundation') : null,
    tiers: higherTierSkills ? TIERS.map((tier) => ({ tier, goalRef: qualificationRef(id, tier) })) : [],
  };
}

/** An open version of the same qualification, by the same body if there is one. Failing that, the closest others. */
function openInPlaceOf(closed: QualificationVersion, family: RecordOf<'family'>): GoalLink[] {
  const open = family.versions.filter(({ availability }) => availability === 'open');
  const version = open.find(({ awardingBody }) => awardingBody === closed.awardingBody) ?? open[0];
  if (!version) return family.openInstead ?? [];
  const { goalRef, officialTitle: title } = version;
  const { kind, level, sector, builtInCourse } = family;
  return [{ goalType: 'qualification', goalRef, title, kind, level, sector, courseReady: !!builtInCourse }];
}

/** A draft takes the place of a guess, never of a published list. */
async function withDraft(
  db: Firestore,
  familyId: string,
  family: RecordOf<'family'>,
): Promise<RecordOf<'family'>> {
  if (family.basis !== 'matched' && family.basis !== 'none') return family;
  const draft = await findDraft(db, familyId);
  if (!draft) return family;
  const skills = draft.skills.map(({ id, name, group }) => ({ id, name, group, essential: true }));
  return { ...family, basis: 'drafted', basisSources: [], nearest: [], skills };
}

export function jobDetailOf(job: RecordOf<'job'> | null, goalRef: string): JobDetail {
  const id = occupationIdOf(goalRef);
  if (!job) throw goalNotFound();

  const title = job.otherTitles.find((other) => jobTitleRef(id, other) === goalRef) ?? job.title;
  const otherTitles = job.otherTitles.filter((other) => other !== title).slice(0, OTHER_TITLES_SHOWN);
  return { ...job, goalType: 'job', goalRef, title, occupationTitle: job.title, otherTitles };
}
