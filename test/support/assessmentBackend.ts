import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ownRef, parsed } from '@stepwell/backend/core/documents';
import { publishCourse } from '@stepwell/backend/courses/store';
import { progressRefs } from '@stepwell/backend/progress/records';
import { assessmentsOf, type AssessmentType } from '@stepwell/domain/courses/outline';
import { newPathway } from '@stepwell/domain/pathways/newPathway';
import { pathwayPath, type Pathway } from '@stepwell/domain/pathways/pathway';
import { newProfile, PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { conceptSchema, pathwayProgressSchema } from '@stepwell/domain/progress/state';
import { afterAll } from 'vitest';
import { prepareAttempt, submitAttempt, type Effort } from '../../dev/seed/attempts';
import { folderFileStore } from '../../dev/standIns/folderFileStore';
import { keyPointMarker } from '../../dev/standIns/keyPointMarker';
import { loadCourse } from '../../scripts/content/loadCourse';
import type { freshBackend } from './backend';

/** Adds the food safety course, the stand-in marker and an empty file store to a fresh backend. */
export async function withAssessments({ db, now, signUp }: ReturnType<typeof freshBackend>) {
  const { outline, parts } = loadCourse('food-safety');
  await publishCourse(db, { outline, parts });
  const folder = mkdtempSync(join(tmpdir(), 'stepwell-files-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const ports = { db, now, author: null, marker: keyPointMarker, files: folderFileStore(folder) };

  /** A new learner, and the course's first assessment of one type. */
  async function taking(type: AssessmentType, changes: Partial<Pathway> = {}) {
    const assessment = assessmentsOf(outline).find((other) => other.type === type);
    if (!assessment) throw new Error(`The course has no ${type}.`);
    const caller = await signUp();
    await ownRef(db, caller.uid, PROFILE_PATH).set({ ...newProfile(caller.uid, now()), aiConsent: true });
    const goal = { goalType: 'job', goalRef: 'cook', title: 'Cook' } as const;
    const beginning = {
      id: 'pathway',
      userId: caller.uid,
      heldConceptIds: [],
      createdAt: now(),
      today: '2027-01-11',
    };
    const pathway = { ...newPathway({ ...beginning, goal, outline }), ...changes };
    const pathwayRef = ownRef(db, caller.uid, pathwayPath(pathway.id));
    await pathwayRef.set(pathway);
    const progress = progressRefs(db, caller.uid);
    return {
      caller,
      assessment,
      pathwayRef,
      ids: { pathwayId: pathway.id, assessmentId: assessment.id },
      prepare: (effort?: Effort) => prepareAttempt(ports, caller, { pathway }, assessment.id, effort),
      submit: (effort?: Effort) => submitAttempt(ports, caller, { pathway }, assessment.id, effort),
      result: async () =>
        parsed(pathwayProgressSchema, await progress.pathways.doc(pathway.id).get())?.assessments[
          assessment.id
        ],
      concept: async (id = assessment.conceptIds[0] ?? '') =>
        parsed(conceptSchema, await progress.concepts.doc(id).get()),
    };
  }

  return { ports, outline, taking };
}
