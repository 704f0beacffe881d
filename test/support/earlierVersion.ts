import { outlineRef } from '@stepwell/backend/courses/store';
import { corrected } from '@stepwell/domain/courses/versions';
import { requiredAssessmentIdsOf } from '@stepwell/domain/pathways/newPathway';
import { startPathway } from '../../dev/seed/pathways';
import { loadCourse } from '../../scripts/content/loadCourse';

/** A food safety pathway that began when the course had only its first modules. */
export async function startOnEarlierVersion(ports, learner, moduleCount: number) {
  const { outline: newest } = loadCourse('food-safety');
  const modules = newest.modules.slice(0, moduleCount);
  const earlier = corrected({ ...newest, id: `food-safety-000000000${moduleCount}`, modules }, newest);
  await outlineRef(ports.db, earlier.id).set(earlier);
  return startPathway(ports, learner, 'food-safety', {
    courseId: earlier.id,
    moduleIds: modules.map(({ id }) => id),
    requiredAssessmentIds: requiredAssessmentIdsOf(earlier),
  });
}
