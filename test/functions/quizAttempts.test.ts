import { attemptRef } from '@stepwell/backend/assessments/attempts';
import { makeMarkQuiz } from '@stepwell/backend/assessments/markQuiz';
import { ownRef } from '@stepwell/backend/core/documents';
import { publishCourse, readParts } from '@stepwell/backend/courses/store';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { sessionLogPath } from '@stepwell/domain/progress/sessionLog';
import { expect, it, onTestFinished } from 'vitest';
import { handIn, markAttempt } from '../../dev/seed/attempts';
import { nextSegmentLog } from '../../dev/seed/study';
import { withAssessments } from '../support/assessmentBackend';
import { freshBackend } from '../support/backend';

const { ports, outline, taking } = await withAssessments(freshBackend());
const { db } = ports;

it('moves mastery once an attempt, shows skills on a pass, and lets the pass stand', async () => {
  const quiz = await taking('quiz');
  expect(await quiz.submit({ shareRight: 0 })).toMatchObject({ status: 'failed', score: 0, number: 1 });
  expect(await quiz.concept()).toMatchObject({ mastery: 0, shownOn: null });
  expect(await quiz.submit()).toMatchObject({ status: 'passed', score: 100, number: 2 });
  expect(await quiz.concept()).toMatchObject({ mastery: expect.closeTo(0.3), shownOn: '2027-01-11' });
  await quiz.submit({ shareRight: 0 });
  expect(await quiz.result()).toMatchObject({ attempts: 3, bestScore: 100, passedOn: '2027-01-11' });
});

it('counts a session whose sync failed before the quiz that followed it', async () => {
  const quiz = await taking('quiz');
  const pathway = pathwaySchema.parse((await quiz.pathwayRef.get()).data());
  const log = await nextSegmentLog(ports, { pathway, outline }, '2027-01-11');
  await ownRef(db, log.userId, sessionLogPath(log.id)).create(log);
  await quiz.submit();
  expect(await quiz.concept()).toMatchObject({ mastery: expect.closeTo(0.7 * 0.05 + 0.3, 4) });
});

it('completes a pathway with its last required pass', async () => {
  const quiz = await taking('quiz', { heldConceptIds: conceptsOf(outline).map(({ id }) => id) });
  await quiz.pathwayRef.update({ requiredAssessmentIds: [quiz.assessment.id] });
  await quiz.submit();
  expect((await quiz.pathwayRef.get()).get('status')).toBe('completed');
});

it('counts a double tap on Submit once', async () => {
  const quiz = await taking('quiz');
  const submission = await quiz.prepare();
  await attemptRef(db, submission).create(submission);
  await Promise.all([1, 2].map(() => markAttempt(ports, quiz.caller, submission)));
  expect(await quiz.result()).toMatchObject({ attempts: 1 });
  expect(await quiz.concept()).toMatchObject({ mastery: expect.closeTo(0.3) });
});

it('counts nothing for questions that the learner chose', async () => {
  const quiz = await taking('quiz');
  const fair = await quiz.prepare();
  const choices = [
    { answers: fair.answers.slice(0, 1) },
    { answers: (await quiz.prepare({ number: 2 })).answers },
    { bankVersion: 'made-up', answers: [] },
    { bankVersion: null, answers: [] },
    { assessmentId: 'food-safety-sandwich-shop' },
  ];
  for (const [place, choice] of choices.entries()) {
    const attempt = await handIn(ports, quiz.caller, { ...fair, ...choice, id: `chosen${place}` });
    expect(attempt).toMatchObject({ status: 'notCounted', score: null });
  }
  expect(await quiz.result()).toBeUndefined();
});

it('refuses a skip to a later attempt, a pass mark in the call, and another learner’s attempt', async () => {
  const [quiz, other] = await Promise.all([taking('quiz'), taking('quiz')]);
  const skipped = await quiz.prepare({ number: 3 });
  const { run } = makeMarkQuiz(ports);
  await expect(handIn(ports, quiz.caller, skipped)).rejects.toMatchObject({ kind: 'conflict' });
  await expect(run(quiz.caller, { attemptId: skipped.id, passMark: 1 })).rejects.toMatchObject({
    kind: 'invalid',
  });
  await expect(run(other.caller, { attemptId: skipped.id })).rejects.toMatchObject({ kind: 'notFound' });
});

it('marks offline attempts in order when the first one’s call was lost', async () => {
  const quiz = await taking('quiz');
  const first = await quiz.prepare({ shareRight: 0 });
  await attemptRef(db, first).create(first);
  expect(await quiz.submit({ number: 2 })).toMatchObject({ status: 'passed', number: 2 });
  expect((await attemptRef(db, first).get()).get('status')).toBe('failed');
});

it('counts a pass from an offline device after a fail on another, and lets it stand', async () => {
  const quiz = await taking('quiz');
  const onTablet = await quiz.prepare();
  await quiz.submit({ shareRight: 0 });
  expect(await handIn(ports, quiz.caller, onTablet)).toMatchObject({
    status: 'passed',
    number: 2,
    score: 100,
    answers: onTablet.answers,
  });
  expect(await quiz.result()).toEqual({
    attempts: 2,
    bestScore: 100,
    passedOn: '2027-01-11',
    bestPass: { on: '2027-01-11', score: 100 },
  });
});

it('marks the downloaded questions after the bank has changed, leaving out a miss on a withdrawn one', async () => {
  const quiz = await taking('quiz');
  const offline = await quiz.prepare({ shareRight: 8 / 9 });
  const missedId = offline.answers.at(-1)?.questionId ?? '';
  for (const id of quiz.assessment.conceptIds) {
    const [bank] = await readParts(db, outline.id, [{ kind: 'bank', id }]);
    const publish = (part) => publishCourse(db, { outline, parts: [{ id, part }] });
    await publish({ ...bank, quiz: bank.quiz.filter((question) => question.id !== missedId) });
    onTestFinished(() => publish(bank));
  }
  expect((await quiz.prepare()).bankVersion).not.toBe(offline.bankVersion);
  expect(await handIn(ports, quiz.caller, offline)).toMatchObject({
    score: 100,
    mark: { questions: { [missedId]: 'leftOut' } },
  });
});
