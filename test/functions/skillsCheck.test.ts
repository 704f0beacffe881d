import { ownRef } from '@stepwell/backend/core/documents';
import { progressRefs } from '@stepwell/backend/progress/records';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { sessionLogPath } from '@stepwell/domain/progress/sessionLog';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { expect, it } from 'vitest';
import { seedCatalogue } from '../../dev/catalogue/seed';
import { startPathway } from '../../dev/seed/pathways';
import { nextSegmentLog } from '../../dev/seed/study';
import { loadCourse } from '../../scripts/content/loadCourse';
import { freshBackend } from '../support/backend';

const { db, now, signUp } = freshBackend();
const ports = { db, now, author: null };
await seedCatalogue(db, ['food-safety']);

const HAZARDS = 'food-safety-hazards';
const questions = loadCourse('food-safety')
  .parts.flatMap(({ part }) => (part.kind === 'placement' ? part.questions : []))
  .filter(({ conceptId }) => conceptId === HAZARDS);

async function skippedAfter(...responders) {
  const sam = await signUp();
  const begun = await startPathway(ports, sam, 'food-safety');
  const log = await nextSegmentLog(ports, begun, '2027-01-04');
  for (const [place, respond] of responders.entries()) {
    const id = `check${place}`;
    const answers = questions.map((question) => ({
      ...log.answers[0],
      questionId: question.id,
      conceptId: HAZARDS,
      response: respond(question),
    }));
    await ownRef(db, sam.uid, sessionLogPath(id)).create({
      ...log,
      id,
      kind: 'placement',
      lessonIds: [],
      answers,
    });
    await makeSyncProgress(ports).run(sam, { sinceRevision: 0 });
  }
  return (await progressRefs(db, sam.uid).pathways.doc(begun.pathway.id).get()).get('testedOut');
}

it('lets a learner off a skill for right answers, but not for questions that an earlier check asked', async () => {
  expect(await skippedAfter(rightResponse)).toEqual([HAZARDS]);
  expect(await skippedAfter(wrongResponse, rightResponse)).toEqual([]);
});
