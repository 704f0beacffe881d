import { makeGetQuiz } from '@stepwell/backend/assessments/getQuiz';
import { userRef } from '@stepwell/backend/core/documents';
import { partRef, readParts } from '@stepwell/backend/courses/store';
import { sealedNeededOnEach, sealedPaperLength } from '@stepwell/domain/assessments/sealedPaper';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import { expect, it } from 'vitest';
import { assignedPathwayCourse, assignGoal, createTeam } from '../../dev/seed/teamCalls';
import { courseBackend } from '../support/courseBackend';

const { db, ports, signUp, addGoal, written, writeAll } = await courseBackend();

/** An assigned quiz with the four sealed questions on each concept that 1.0.0 wrote. */
async function smallQuiz() {
  const ann = await signUp('Ann Ashby');
  const team = await createTeam(ports, await signUp('Priya Nair'), 'Harbour Kitchen', [ann]);
  const key = await assignGoal(ports, team, { ...(await addGoal()), dueDate: '2099-01-01' });
  const { pathway, outline } = await assignedPathwayCourse(ports, ann, key);
  const quiz = assessmentsOf(outline).find(({ type }) => type === 'quiz');
  const keys = quiz.conceptIds.map((id) => ({ kind: 'sealed', id }));
  const kept = (await written(ann.uid, outline.id, keys)).map(({ questions }) => questions.slice(0, 4));
  for (const [place, questions] of kept.entries())
    await partRef(db, outline.id, keys[place]).update({ questions });
  return {
    kept,
    banks: () => readParts(db, outline.id, keys),
    open: (using = ports) => makeGetQuiz(using).run(ann, { pathwayId: pathway.id, assessmentId: quiz.id }),
    hasSeenAny: async () => !(await userRef(db, ann.uid).collection('sights').get()).empty,
  };
}

it('Promise: a guesser gets no paper from a small bank until it has been topped up', async () => {
  const { kept, banks, open, hasSeenAny } = await smallQuiz();
  expect(await open()).toEqual({ writing: expect.objectContaining({ passed: kept.flat().length }) });
  expect(await hasSeenAny()).toBe(false);

  await writeAll();
  expect((await open()).questions).toHaveLength(sealedPaperLength(kept.length));
  for (const [place, { questions }] of (await banks()).entries()) {
    expect(questions.length).toBeGreaterThanOrEqual(sealedNeededOnEach(kept.length));
    expect(questions).toEqual(expect.arrayContaining(kept[place]));
  }
});

it('says why a small bank gives no paper when there is no model, and uses no try', async () => {
  const { open, hasSeenAny } = await smallQuiz();
  await expect(open({ ...ports, author: null })).rejects.toThrow(/too few questions/);
  expect(await hasSeenAny()).toBe(false);
});
