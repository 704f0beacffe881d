import { publishCourse } from '@stepwell/backend/courses/store';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { addDays } from '@stepwell/domain/core/dates';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { sessionEventOf } from '@stepwell/domain/progress/sessionEvent';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { withChanges } from '@stepwell/domain/progress/sync';
import { questionSchema } from '@stepwell/domain/questions/question';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { freshBackend } from '../support/backend';
import { aLog, aPathwayCourse, anOutline } from '../support/livePathways';

const backend = freshBackend();
const { db } = backend;
const question = questionSchema.parse({
  type: 'number',
  id: 'q',
  conceptId: 'm0c0',
  difficulty: 1,
  prompt: '2 + 2?',
  answer: 4,
  explanation: 'Four.',
  hints: ['a', 'b', 'c'],
});
const answer = (typed) => ({
  questionId: 'q',
  conceptId: 'm0c0',
  response: [typed],
  seconds: 9,
  hints: 0,
  afterExample: false,
  atMinute: 1,
});

const ANSWERED = { answers: [answer('4'), { ...answer('4'), questionId: 'withdrawn' }] };

beforeAll(async () => {
  backend.clock.time = Date.parse('2027-02-05T12:00:00Z');
  const outline = anOutline();
  await publishCourse(db, {
    outline,
    parts: [{ id: 'm0c0', part: { v: 1, author: outline.author, kind: 'bank', questions: [question] } }],
  });
});

async function enrol(changes = {}) {
  const caller = await backend.signUp();
  const own = (path) => db.doc(`users/${caller.uid}/${path}`);
  await own('pathways/p').set(aPathwayCourse(changes).pathway);
  return {
    caller,
    own,
    write: (...logs) => Promise.all(logs.map((log) => own(`sessionLogs/${log.id}`).create(log))),
    sync: async (sinceRevision = 0) =>
      (await makeSyncProgress(backend).run(caller, { sinceRevision })).changes,
  };
}

it('counts a log once when it is synced three times at once', async () => {
  const { own, write, sync } = await enrol();
  await write(aLog('first', '2027-02-01', ['m0c0l0'], ANSWERED));
  await sync();
  await own('concepts/m0c0').update({ mastery: 0.5 });
  await write(aLog('second', '2027-02-02', ['m0c0l1', 'm0c1l0'], ANSWERED));
  await Promise.all([sync(), sync(), sync()]);

  expect((await sync()).concepts.m0c0).toMatchObject({ mastery: 0.55, links: { m0c1: { strength: 0.1 } } });
  expect((await own('sessionLogs/second').get()).get('pendingSync')).toBe(false);
});

it('counts logs from days offline oldest first, on the days that they were done', async () => {
  const { write, sync } = await enrol();
  const ids = ['g', 'f', 'e', 'd', 'c', 'b', 'a'];
  await write(...ids.map((id, day) => aLog(id, addDays('2027-01-29', day), ['m0c0l0'], ANSWERED)));
  expect((await sync()).summary).toMatchObject({
    recentEventIds: ids,
    streak: { current: 7, lastActiveDate: '2027-02-04' },
  });
});

it('returns only what changed', async () => {
  const { write, sync } = await enrol();
  await write(aLog('a', '2027-02-01', ['m0c0l0']), aLog('b', '2027-02-02', ['m0c1l0']));
  expect(Object.keys((await sync(1)).concepts)).toEqual(['m0c1']);
  expect(await sync(2)).toBeNull();
});

it('keeps and refuses a log that it cannot count, holds up no other, and counts it once it can', async () => {
  const { caller, own, write, sync } = await enrol();
  await write(
    { ...aLog('malformed', '2027-02-01', ['m0c0l0']), answers: ['right'] },
    aLog('noCourse', '2027-02-02', ['m0c0l0'], { courseId: 'other' }),
    aLog('noPathway', '2027-02-03', ['m0c0l0'], { pathwayId: 'other' }),
    aLog('good', '2027-02-04', ['m0c1l0']),
  );
  expect((await sync()).summary.totals).toMatchObject({ sessions: 1, lessons: 1 });

  const retry = (logId) => makeSyncProgress(backend).run(caller, { sinceRevision: 0, logId });
  await expect(retry('malformed')).rejects.toThrow('cannot read');
  await expect(retry('noCourse')).rejects.toThrow('course is not in Stepwell');
  expect((await own('sessionLogs/malformed').get()).get('answers')).toEqual(['right']);

  await publishCourse(db, { outline: { ...anOutline(), id: 'other' }, parts: [] });
  await retry('noCourse');
  const { recentEventIds } = (await retry('noCourse')).changes.summary;
  expect(recentEventIds.filter((id) => id === 'noCourse')).toHaveLength(1);
});

it('completes the pathway with its last lesson', async () => {
  const { own, write, sync } = await enrol({
    requiredAssessmentIds: [],
    heldConceptIds: ['m0c1', 'm1c0', 'm1c1', 'm2c0', 'm2c1'],
  });
  await write(aLog('a', '2027-02-01', ['m0c0l0', 'm0c0l1'], ANSWERED));
  await sync();
  expect((await own('pathways/p').get()).get('status')).toBe('completed');
});

it('writes nothing for an account that has been deleted', async () => {
  const { caller, own, write, sync } = await enrol();
  await write(aLog('a', '2027-02-01', ['m0c0l0']));
  await db.doc(`users/${caller.uid}`).delete();
  await expect(sync()).rejects.toMatchObject({ kind: 'signedOut' });
  expect((await own('progress/summary').get()).exists).toBe(false);
});

it('agrees with the phone on any run of sessions', async () => {
  const session = fc.tuple(
    fc.nat(4),
    fc.subarray(['m0c0l0', 'm0c0l1', 'm0c1l0', 'm2c0l0']),
    fc.constantFrom('4', '5'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(session, { minLength: 2, maxLength: 5 }), async (sessions) => {
      const { write, sync } = await enrol();
      let onPhone = NO_PROGRESS;
      let fromServer = NO_PROGRESS;
      for (const [index, [day, lessons, typed]] of sessions.entries()) {
        const log = aLog(`log${index}`, addDays('2027-02-01', day), lessons, {
          answers: [answer(typed), { ...answer(typed), questionId: 'withdrawn' }],
        });
        onPhone = applyEvent(onPhone, sessionEventOf(log, { ...aPathwayCourse(), questions: [question] }));
        await write(log);
        fromServer = withChanges(fromServer, await sync(fromServer.summary.revision));
      }
      expect(fromServer).toEqual(onPhone);
    }),
    { numRuns: 8 },
  );
});
