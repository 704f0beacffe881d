import { progressRefs } from '@stepwell/backend/progress/records';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { isTemplate } from '@stepwell/domain/templates/template';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { loadCourse } from '../../scripts/content/loadCourse';
import { expect, ports, signIn, test } from './support/fixtures';
import { player, questionsIn } from './support/session';

const RATIO = 'functional-maths-ratio';

test('a lesson asks from templates, and the server marks the same questions', async ({ page }) => {
  const sources = questionsIn('functional-maths');
  const heldConceptIds = conceptsOf(loadCourse('functional-maths').outline).flatMap(({ id }) =>
    id === RATIO ? [] : id,
  );
  const caller = await createLearner(ports);
  const { pathway } = await startPathway(ports, caller, 'functional-maths', {
    heldConceptIds,
    sessionMinutes: 10,
  });
  await signIn(page, caller, `/session/${pathway.id}`);
  await player(page, sources).playUntil();

  const templateIds = sources.filter(isTemplate).map(({ id }) => id);
  async function marksOnServer() {
    const concept = await progressRefs(ports.db, caller.uid).concepts.doc(RATIO).get();
    const traces: { id: string; trace: number }[] = concept.get('memory.practice.questions') ?? [];
    return new Set(traces.filter(({ id }) => templateIds.includes(id)).map(({ trace }) => trace > 0));
  }
  await expect.poll(marksOnServer).toEqual(new Set([true]));
});
