import { makeDeleteEvidence } from '@stepwell/backend/assessments/deleteEvidence';
import { attemptRef } from '@stepwell/backend/assessments/attempts';
import { renewTraining } from '@stepwell/backend/teams/renewals';
import { gridView } from '@stepwell/domain/teams/trainingViews';
import { describe, expect, it, vi } from 'vitest';
import { passRequired, submitAttempt } from '../../dev/seed/attempts';
import { builtInGoal, startPathway } from '../../dev/seed/pathways';
import { takeLessons } from '../../dev/seed/teamCalls';
import { PORTFOLIO_ID, teamBackend } from '../support/teamBackend';

const { db, now, ports, goal, signUp, join, change, read, newTeam, setTime, pathwaysOf } = await teamBackend([
  'fire-safety',
]);

describe('a due date', () => {
  it('that is brought forward refits the plan, and the member is told', async () => {
    const { members, manager, assign } = await newTeam('Ann');
    const { key } = await assign();
    await change(manager, { action: 'moveDueDate', ...key, dueDate: '2027-05-01' });
    expect((await pathwaysOf(members[0]))[0].news).toBeUndefined();
    await change(manager, { action: 'moveDueDate', ...key, dueDate: '2027-01-12' });
    expect(await pathwaysOf(members[0])).toMatchObject([
      { projectedEnd: '2027-01-12', news: { kind: 'refitted' } },
    ]);
  });

  it('that is extended takes no time from those who joined just before it or after it', async () => {
    const { manager, code, assign } = await newTeam('Ann');
    const { key, rows } = await assign({ dueDate: '2027-01-31' });
    for (const [name, day] of [
      ['Bo', '01-30'],
      ['Cy', '02-01'],
    ]) {
      setTime(`2027-${day}T12:00Z`);
      await join(await signUp(name), code);
    }
    await change(manager, { action: 'moveDueDate', ...key, dueDate: '2027-02-05' });
    expect((await rows()).map(({ dueOn }) => dueOn)).toEqual(['2027-02-05', '2027-02-27', '2027-03-01']);
  });
});

describe('assigning the same course again', () => {
  it('edits its terms and people, gives nobody a second pathway, and keeps each pass', async () => {
    const {
      members: [ann, bo],
      assign,
      overview,
    } = await newTeam('Ann', 'Bo');
    const first = await assign({ memberIds: [ann.uid] });
    await first.finish(ann, 90);
    await assign({ memberIds: [bo.uid], dueDate: '2027-03-01', renewMonths: 12, extraProof: ['portfolio'] });

    expect((await overview()).assignments).toMatchObject([{ memberIds: [ann.uid, bo.uid], renewMonths: 12 }]);
    expect(await first.rows()).toMatchObject([
      { status: 'passed', score: 90, dueOn: '2028-01-11' },
      { status: 'notStarted', dueOn: '2027-03-01' },
    ]);
    expect(await pathwaysOf(ann)).toHaveLength(1);
  });

  it.each([
    [{}, 'passed'],
    [{ renewMonths: 6 }, 'notStarted'],
    [{ extraProof: ['portfolio'] }, 'notStarted'],
    [{ retakeId: 'all' }, 'notStarted'],
  ])('after a withdrawal, with %o, shows a pass of eight months ago as %s', async (terms, status) => {
    const { members, manager, assign } = await newTeam('Ann');
    const first = await assign({ renewMonths: 12 });
    await first.finish(members[0]);
    await change(manager, { action: 'withdraw', ...first.key });
    setTime('2027-09-11T12:00Z');
    const again = await assign({ dueDate: '2027-12-01', renewMonths: 12, ...terms });
    expect(await again.totals()).toEqual({ [status]: 1 });
    expect(await pathwaysOf(members[0])).toHaveLength(status === 'passed' ? 1 : 2);
  });

  it('asks for more proof from the unfinished, and completes them on time when it is dropped', async () => {
    const {
      members: [ann],
      assign,
      records,
    } = await newTeam('Ann');
    const assigned = await assign();
    await takeLessons(ports, ann, await assigned.pathwayCourse(ann));
    await assign({ extraProof: ['portfolio'] });
    await assigned.scoreInQuiz(ann, 80);
    expect(await assigned.rows()).toMatchObject([
      { status: 'inProgress', results: [{}, { type: 'portfolio' }] },
    ]);

    setTime('2027-08-01T12:00Z');
    await assign({ extraProof: [] }, assigned.key.assignmentId);
    expect(await records()).toMatchObject([{ score: 80, completedOn: '2027-01-11', late: false }]);
    expect(await pathwaysOf(ann)).toMatchObject([{ status: 'completed' }]);
  });
});

describe('a course that a member has nearly finished', () => {
  async function nearlyFinished() {
    const team = await newTeam('Ann');
    const [ann] = team.members;
    const own = await startPathway(ports, ann, goal);
    await takeLessons(ports, ann, own);
    await passRequired(ports, ann, own, { shareRight: 0.5 });
    const portfolio = await submitAttempt(ports, ann, own, PORTFOLIO_ID);
    setTime('2027-01-12T12:00Z');
    const assigned = await team.assign();
    const carry = (withEvidence) => change(ann, { action: 'carryOver', ...assigned.key, withEvidence });
    return { ...team, ann, portfolio, assigned, carry };
  }

  it('shows the team nothing until they agree, and then needs only its quiz', async () => {
    const { ann, assigned, carry, queue, records } = await nearlyFinished();
    expect(await assigned.rows()).toMatchObject([{ status: 'notStarted', progress: 0 }]);
    await carry(false);
    expect(await assigned.rows()).toMatchObject([
      { status: 'inProgress', progress: 80, attempts: 0, score: null },
    ]);
    expect(await queue()).toEqual([]);
    expect(await pathwaysOf(ann)).toMatchObject([{ putAway: true, status: 'paused' }, { status: 'active' }]);

    await passRequired(ports, ann, await assigned.pathwayCourse(ann));
    expect(await records()).toMatchObject([{ score: 100, attempts: 1 }]);
  });

  it('sends the evidence for sign-off once, and keeps its files while it waits', async () => {
    const { ann, portfolio, carry, queue, signOff } = await nearlyFinished();
    const photo = {
      kind: 'file',
      stepId: null,
      id: 'fridge',
      name: 'fridge.jpg',
      mime: 'image/jpeg',
      sizeBytes: 100,
    };
    await attemptRef(db, portfolio).update({ evidence: [photo] });
    await carry(true);
    await carry(true);
    expect(await queue()).toMatchObject([{ assessmentId: PORTFOLIO_ID }]);

    const deleteFiles = () => makeDeleteEvidence(ports).run(ann, { attemptId: portfolio.id });
    await expect(deleteFiles()).rejects.toThrow(/waiting to be checked/);
    await signOff();
    await deleteFiles();
  });

  it('is completed by its lessons if the quiz was passed first', async () => {
    const { ann, assigned, carry } = await nearlyFinished();
    await passRequired(ports, ann, await assigned.pathwayCourse(ann));
    await carry(false);
    expect(await assigned.totals()).toEqual({ passed: 1 });
  });
});

it('an induction assigns its courses once, moves nobody else’s date, and fills the grid', async () => {
  const {
    members: [ann, bo],
    manager,
    teamId,
    assign,
  } = await newTeam('Ann', 'Bo');
  await assign({ memberIds: [ann.uid], dueDate: '2027-01-20' });
  setTime('2027-02-01T12:00Z');
  const courses = [
    { ...goal, assignmentId: 'food' },
    { ...(await builtInGoal(ports, 'fire-safety')), assignmentId: 'fire' },
  ];
  const terms = { dueDate: '2027-04-01', renewMonths: null, extraProof: [], memberIds: [bo.uid] };
  const induct = (some) => change(manager, { action: 'assignTogether', teamId, courses: some, ...terms });
  const noCourse = { goalType: 'job', goalRef: 'retail-assistant', assignmentId: 'shop' };
  await expect(induct([...courses, noCourse])).rejects.toMatchObject({ kind: 'conflict' });
  expect(await pathwaysOf(bo)).toEqual([]);
  await induct(courses);
  await induct(courses);

  expect(await pathwaysOf(bo)).toHaveLength(2);
  expect(await read(manager, gridView, { view: 'grid', teamId, search: '' })).toMatchObject({
    courses: [{ totals: { overdue: 1, notStarted: 1 } }, { id: 'fire', totals: { notStarted: 1 } }],
    rows: [
      { name: 'Ann', cells: [{ status: 'overdue' }, null] },
      { name: 'Bo', cells: [{ dueOn: '2027-03-01' }, { dueOn: '2027-04-01' }] },
    ],
  });
});

it('the nightly job stops when its time is up, and carries on the next night', async () => {
  setTime('2020-01-01T12:00Z');
  const teams = await Promise.all([newTeam('Ann'), newTeam('Bo')]);
  const assigned = await Promise.all(teams.map(({ assign }) => assign({ renewMonths: 6 })));
  await Promise.all(assigned.map(({ finish }, place) => finish(teams[place].members[0])));
  setTime('2020-06-20T04:00Z');
  const rounds = async () =>
    (await Promise.all(assigned.map(({ rows }) => rows()))).map(([{ round }]) => round).sort();

  async function slowNight() {
    const before = db.runTransaction.mock.calls.length;
    const slowClock = () => now() + (db.runTransaction.mock.calls.length - before) * 600_000;
    await renewTraining({ ...ports, now: slowClock });
  }
  vi.spyOn(db, 'runTransaction');
  await slowNight();
  expect(await rounds()).toEqual([1, 2]);
  await slowNight();
  expect(await rounds()).toEqual([2, 2]);
});
