import { readAttempt } from '@stepwell/backend/assessments/attempts';
import { userRef } from '@stepwell/backend/core/documents';
import { forgetTeamsOf, teamDataOf } from '@stepwell/backend/teams/personalData';
import { wayForward } from '@stepwell/domain/assessments/wayForward';
import { leaversView } from '@stepwell/domain/teams/trainingViews';
import { describe, expect, it } from 'vitest';
import { passRequired, submitAttempt } from '../../dev/seed/attempts';
import { takeLessons } from '../../dev/seed/teamCalls';
import { everythingUnder } from '../support/everythingUnder';
import { PORTFOLIO_ID, teamBackend } from '../support/teamBackend';

const { db, ports, join, change, read, newTeam, setTime, pathwaysOf } = await teamBackend();

/** Ann has taken the lessons, failed the quiz and handed in a portfolio, and is now overdue. */
async function overdueAnn({ chosen = false } = {}) {
  const team = await newTeam('Ann', 'Bo');
  const [ann, bo] = team.members;
  const assigned = await team.assign({ dueDate: '2027-01-20', memberIds: chosen ? [ann.uid] : null });
  const course = await assigned.pathwayCourse(ann);
  await takeLessons(ports, ann, course);
  await passRequired(ports, ann, course, { shareRight: 0 });
  const handedIn = await submitAttempt(ports, ann, course, PORTFOLIO_ID);
  setTime('2027-02-10T12:00Z');
  const seen = () => Promise.all([assigned.rows(), assigned.dashboard(), team.queue()]);
  const leave = () => change(ann, { action: 'leave', teamId: team.teamId });
  return { ...team, ann, bo, assigned, course, handedIn, seen, leave };
}

describe('coming back', () => {
  it.each([{ chosen: false }, { chosen: true }])(
    'Promise: leaving and rejoining brings back the due date, progress, attempts and waiting work (chosen: $chosen)',
    async (terms) => {
      const { ann, code, course, seen, leave, signOff, assigned } = await overdueAnn(terms);
      const before = await seen();
      expect(before[0][0]).toMatchObject({
        status: 'overdue',
        dueOn: '2027-01-20',
        attempts: 1,
        progress: 80,
      });
      await leave();
      expect(JSON.stringify(await seen())).not.toContain(ann.uid);

      await join(ann, code);
      expect(await seen()).toEqual(before);
      expect(await pathwaysOf(ann)).toEqual([{ ...course.pathway, putAway: false }]);
      await signOff();
      await assigned.scoreInQuiz(ann);
      expect((await assigned.rows())[0]).toMatchObject({ status: 'passed', late: true });
    },
  );

  it('Promise: leaving and rejoining gives the team no pass that was earned on the open quiz in between', async () => {
    const { ann, code, course, seen, leave, signOff, assigned, records, handedIn } = await overdueAnn();
    const before = await seen();
    await leave();
    await passRequired(ports, ann, { ...course, pathway: (await pathwaysOf(ann))[0] });
    await join(ann, code);

    expect(await seen()).toEqual(before);
    expect(await records()).toEqual([]);
    expect(await pathwaysOf(ann)).toMatchObject([
      { status: 'completed', assignment: null },
      { status: 'active', assignment: { dueDate: '2027-01-20' } },
    ]);
    await signOff();
    expect((await readAttempt(db, ann.uid, handedIn.id)).status).toBe('passed');
    await assigned.scoreInQuiz(ann, 75);
    expect(await records()).toMatchObject([{ score: 75, late: true }]);
  });

  it('Promise: leaving and rejoining is closed to a removed member until a manager lets them back in', async () => {
    const { ann, manager, teamId, code, seen, leave } = await overdueAnn();
    const before = await seen();
    const about = { teamId, memberId: ann.uid };
    await change(manager, { action: 'removeMember', ...about, evenIfWaiting: true });
    await leave();
    for (const confirm of [false, true])
      await expect(join(ann, code, confirm)).rejects.toThrow(/let you back in/);
    const leavers = async () =>
      (await read(manager, leaversView, { view: 'leavers', teamId, search: '' })).rows;
    expect(await leavers()).toMatchObject([{ name: 'Ann', removed: true, leftOn: '2027-02-10' }]);

    await change(manager, { action: 'letBackIn', ...about });
    await join(ann, code);
    expect([await seen(), await leavers()]).toEqual([before, []]);
  });

  it('honours the pass of someone who left under 1.0.0, which shelved nothing', async () => {
    const { ann, code, teamId, assigned, leave } = await overdueAnn();
    await assigned.scoreInQuiz(ann, 90);
    await leave();
    await db.doc(`teams/${teamId}/leavers/${ann.uid}`).delete();
    await db.doc(`teams/${teamId}/assignments/${assigned.key.assignmentId}/shelved/${ann.uid}`).delete();
    await join(ann, code);
    expect((await assigned.rows())[0]).toMatchObject({ status: 'passed', score: 90, late: true });
  });
});

it.each([
  ['withdraw', 'withdrawn', ({ assigned }) => assigned.key],
  ['close', 'withdrawn', ({ teamId }) => ({ teamId })],
  ['removeMember', 'removed', ({ teamId, ann }) => ({ teamId, memberId: ann.uid })],
  ['assign', 'withdrawn', ({ assigned, bo }) => ({ ...assigned.asked, memberIds: [bo.uid] })],
])(
  '%s asks first when work is waiting, and leaves the member a way forward',
  async (action, kind, fieldsOf) => {
    const team = await overdueAnn();
    const { ann, manager, seen, handedIn, queue } = team;
    const before = await seen();
    expect(await change(manager, { action, ...fieldsOf(team) })).toEqual({ waitingWork: 1 });
    expect(await seen()).toEqual(before);

    expect(await change(manager, { action, ...fieldsOf(team), evenIfWaiting: true })).toEqual({});
    expect(await queue()).toEqual([]);
    expect(await pathwaysOf(ann)).toMatchObject([{ assignment: null, news: { kind, on: '2027-02-10' } }]);
    expect(wayForward(await readAttempt(db, ann.uid, handedIn.id), false)).toBe('askAgain');
  },
);

it('keeps a withdrawn dashboard as it was, whoever is then removed, leaves, comes back or changes name', async () => {
  const { ann, bo, manager, teamId, code, assigned, seen, leave, overview } = await overdueAnn({
    chosen: true,
  });
  await change(manager, { action: 'assign', ...assigned.asked, memberIds: [ann.uid, bo.uid] });
  await change(manager, { action: 'withdraw', ...assigned.key, evenIfWaiting: true });
  const frozen = async () => [await seen(), (await overview()).assignments];
  const before = await frozen();

  setTime('2027-09-01T12:00Z');
  await change(manager, { action: 'removeMember', teamId, memberId: bo.uid });
  await leave();
  for (const { uid } of [ann, bo]) await userRef(db, uid).update({ displayName: 'Someone Else' });
  await join(ann, code);
  expect(await frozen()).toEqual(before);
});

it.each(['open', 'withdrawn'])(
  'exports what is kept of a leaver’s %s training, and deletes it with their account',
  async (state) => {
    const { ann, manager, teamId, assigned, leave } = await overdueAnn({ chosen: true });
    if (state === 'withdrawn')
      await change(manager, { action: 'withdraw', ...assigned.key, evenIfWaiting: true });
    await leave();
    expect((await teamDataOf(ports, ann.uid)).memberships).toMatchObject([
      { leftOn: '2027-02-10', removed: false, assignments: [{ attempts: 1 }] },
    ]);

    await userRef(db, ann.uid).delete();
    await forgetTeamsOf(ports, ann.uid);
    expect(JSON.stringify(await everythingUnder(db.doc(`teams/${teamId}`)))).not.toContain(ann.uid);
    expect(await assigned.totals()).toEqual({});
  },
);
