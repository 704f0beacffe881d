import { conceptsOf, type CourseOutline } from '@stepwell/domain/courses/outline';
import { DECLARED_SKILLS_PATH, declaredSkillsSchema } from '@stepwell/domain/profile/declaredSkills';
import { standingOf } from '@stepwell/domain/progress/proof';
import { conceptSchema } from '@stepwell/domain/progress/state';
import type { Firestore } from 'firebase-admin/firestore';
import { ifReadable, ownRef, parsed } from '../core/documents';
import { progressRefs } from '../progress/records';

const provedSchema = conceptSchema.pick({ shownOn: true, proof: true });

/** The course's skills that the learner has ticked or shown: the same ones that the gap analysis counts. */
export async function heldConcepts(db: Firestore, uid: string, outline: CourseOutline): Promise<string[]> {
  const ids = conceptsOf(outline).map(({ id }) => id);
  const { concepts } = progressRefs(db, uid);
  const [ticks, ...met] = await db.getAll(
    ownRef(db, uid, DECLARED_SKILLS_PATH),
    ...ids.map((id) => concepts.doc(id)),
  );
  const declared = ifReadable(declaredSkillsSchema, ticks);
  return ids.filter((id, index) => {
    const concept = parsed(provedSchema, met[index]);
    return declared?.held[id] || (concept && standingOf(concept));
  });
}
