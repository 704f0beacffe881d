import { makeReadAiStatus } from '@stepwell/backend/account/readAiStatus';
import { attemptRef, readAttempt } from '@stepwell/backend/assessments/attempts';
import { modelMarker } from '@stepwell/backend/assessments/modelMarker';
import { makeMarkScenario } from '@stepwell/backend/assessments/markScenario';
import { makeTutorReply } from '@stepwell/backend/tutors/tutorReply';
import { modelTutor } from '@stepwell/backend/tutors/modelTutor';
import { pointsOf } from '@stepwell/domain/assessments/rubric';
import { wayForward } from '@stepwell/domain/assessments/wayForward';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { handIn, markAttempt } from '../../dev/seed/attempts';
import { lessonTutor } from '../../dev/standIns/lessonTutor';
import { withAssessments } from '../support/assessmentBackend';
import { freshBackend } from '../support/backend';
import { startModelServer } from '../support/modelServer';
import { tutorScene } from '../support/tutorScene';

const { ports: local, taking } = await withAssessments(freshBackend());
const { db } = local;
const scene = await tutorScene(db);
const server = await startModelServer();
const ports = { ...local, marker: modelMarker(server.model), tutor: modelTutor(server.model) };
const assignment = { id: 'hygiene', teamId: 'kitchen', teamName: 'Kitchen', dueDate: '2027-06-30' };

afterAll(server.close);
beforeEach(() => void server.reset());

async function learner(aiConsent, type = 'scenario', pathway = {}) {
  const taken = await taking(type, pathway);
  await scene.enrol(taken.caller, { aiConsent });
  return taken;
}
const askLate = (caller, { id }) => makeMarkScenario(ports).run(caller, { attemptId: id, late: true });

describe.each([false, null])('with consent %s, the model receives nothing', (aiConsent) => {
  it('from the chat', async () => {
    const { caller } = await learner(aiConsent);
    expect(await makeTutorReply(ports).run(caller, scene.request)).toMatchObject({
      useLesson: true,
      needsConsent: aiConsent === null,
    });
    expect(server.requests).toEqual([]);
  });

  it.each(['scenario', 'portfolio', 'practical'])('from a %s, which its owner then marks', async (type) => {
    const { caller, prepare } = await learner(aiConsent, type);
    const attempt = await handIn(ports, caller, await prepare());
    expect(wayForward(attempt, false)).toBe('selfMark');
    await askLate(caller, attempt);

    const madeIds = attempt.guide.rubric.flatMap(pointsOf).map(({ id }) => id);
    await attemptRef(db, attempt).update({ selfMark: { madeIds, mistakeIds: [] } });
    expect(await markAttempt(ports, caller, attempt)).toMatchObject({
      status: 'passed',
      mark: { kind: 'self' },
    });
    expect(server.requests).toEqual([]);
  });

  it('from team work, which goes to a person', async () => {
    const { caller, prepare } = await learner(aiConsent, 'scenario', { assignment });
    expect(wayForward(await handIn(ports, caller, await prepare()), true)).toBe('manager');
    expect(server.requests).toEqual([]);
  });

  it('from a query about an earlier mark, which keeps its feedback', async () => {
    const { caller, submit } = await learner(aiConsent);
    const failed = await submit({ texts: ['I would have a cup of tea.'] });
    await attemptRef(db, failed).update({ dispute: { note: 'Look again.' } });
    const queried = await markAttempt(ports, caller, failed);
    expect([wayForward(queried, false), queried.mark]).toEqual(['selfMark', failed.mark]);
    expect(server.requests).toEqual([]);
  });
});

it('marks work from before a yes only when its owner asks, and never work that a person has', async () => {
  for (const pathway of [{ assignment }, {}]) {
    const { caller, prepare } = await learner(null, 'scenario', pathway);
    const attempt = await handIn(ports, caller, await prepare());
    const criteria = attempt.guide.rubric.map(({ id }) => ({ id, marks: 0, quotes: [] }));
    server.respondWith(() => ({ json: { criteria, confidence: 0.9 } }));
    await scene.enrol(caller, { aiConsent: true });
    await markAttempt(ports, caller, attempt);
    expect(server.requests).toEqual([]);

    await askLate(caller, attempt);
    const { status } = await readAttempt(db, caller.uid, attempt.id);
    expect(status).toBe(pathway.assignment ? 'needsReview' : 'failed');
  }
});

it('does not ask when no model is set', async () => {
  const { caller } = await learner(null);
  expect(await makeReadAiStatus(ports).run(caller, {})).toEqual({ hasModel: true });
  for (const tutor of [null, lessonTutor]) {
    const without = { ...ports, marker: null, tutor };
    expect(await makeReadAiStatus(without).run(caller, {})).toEqual({ hasModel: false });
    expect(await makeTutorReply(without).run(caller, scene.request)).not.toHaveProperty('needsConsent');
  }
});
