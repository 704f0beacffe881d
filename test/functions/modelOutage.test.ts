import { attemptRef } from '@stepwell/backend/assessments/attempts';
import { modelMarker } from '@stepwell/backend/assessments/modelMarker';
import { makeGetCourseParts } from '@stepwell/backend/courses/getCourseParts';
import { makeTutorReply } from '@stepwell/backend/tutors/tutorReply';
import { modelTutor } from '@stepwell/backend/tutors/modelTutor';
import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { expect, it } from 'vitest';
import { markAttempt } from '../../dev/seed/attempts';
import { withAssessments } from '../support/assessmentBackend';
import { courseBackend } from '../support/courseBackend';
import { courseModel } from '../support/courseModel';
import { tutorScene } from '../support/tutorScene';

const backend = await courseBackend();
const { db, clock, server, newCourse, writeAll } = backend;
const assessments = await withAssessments(backend);
const scene = await tutorScene(db);
const ports = {
  ...assessments.ports,
  ...backend.ports,
  marker: modelMarker(server.model),
  tutor: modelTutor(server.model),
};

const DOWNLOAD = [
  { kind: 'bank', id: 'discounts' },
  ...[1, 2, 3].map((place) => ({ kind: 'lesson', id: `discounts-l${place}` })),
  { kind: 'brief', id: 'm-percentages-scenario' },
];

it('Promise: a model outage costs a learner nothing, and their work carries on afterwards', async () => {
  const { caller, prepare } = await assessments.taking('scenario');
  await scene.enrol(caller);
  const courseId = await newCourse();
  const answer = await prepare({ texts: ['Throw it away.'] });
  await attemptRef(db, answer).create(answer);

  const request = () => makeGetCourseParts(ports).run(caller, { courseId, keys: DOWNLOAD, ahead: true });
  const download = () => request().then(() => writeAll().then(request));
  const askTutor = () => makeTutorReply(ports).run(caller, scene.request);
  const mark = () => markAttempt(ports, caller, answer);
  const usage = async () => (await db.doc(`users/${caller.uid}/usage/ai`).get()).data();

  server.respondWith(() => ({ status: 503 }));
  const problems = [];
  for (let tries = 0; tries < 9; tries += 1) {
    const asked = server.requests.length;
    problems.push((await download()).writing.problem);
    expect(server.requests.length).toBeGreaterThan(asked);
    clock.time += 5 * MINUTE_MS;
  }
  expect(problems[0]).toBe(
    'The AI that writes this course is not answering. Failed tries do not use your allowance.',
  );
  expect(problems.at(-1)).toContain('It first stopped 40 minutes ago.');
  await expect(askTutor()).rejects.toMatchObject({ kind: 'unavailable' });
  await expect(mark()).rejects.toMatchObject({ kind: 'unavailable' });
  const { jobs, used, wasted, running } = await usage();
  expect([jobs, used, Object.values(wasted).filter(Boolean), running]).toEqual([{}, {}, [], []]);

  server.respondWith(courseModel());
  expect((await download()).parts).toMatchObject(DOWNLOAD.map(({ kind }) => ({ kind })));
  server.respondWith(() => 'What do you notice first?');
  expect(await askTutor()).toMatchObject({ text: 'What do you notice first?' });
  server.respondWith(({ text }) => {
    const ids = [...text.matchAll(/"id":"([\w-]+)","title"/g)].map(([, id]) => id);
    return { json: { criteria: ids.map((id) => ({ id, marks: 0, quotes: [] })), confidence: 0.9 } };
  });
  expect(await mark()).toMatchObject({ score: 0 });
  expect((await usage()).jobs).toEqual({ writing: 7, tutor: 1, marking: 1 });
}, 120_000);
