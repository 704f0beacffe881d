import { currentEditionRef } from '@stepwell/backend/catalogue/edition';
import { outlineRef, readOutline } from '@stepwell/backend/courses/store';
import { ownRef } from '@stepwell/backend/core/documents';
import { renewTraining } from '@stepwell/backend/teams/renewals';
import { newProfile, PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { exportView, membershipView } from '@stepwell/domain/teams/views';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { submitAttempt } from '../../dev/seed/attempts';
import { reviseFor } from '../../dev/seed/study';
import { assignGoal, takeLessons } from '../../dev/seed/teamCalls';
import { teamBackend } from '../support/teamBackend';

const { db, now, ports, courseId, signUp, join, change, read, newTeam, setTime, pathwaysOf } =
  await teamBackend();

const runNightlyJob = () => renewTraining(ports);

describe('assigning', () => {
  it('gives each member an active pathway in their own adjustments, and the manager identical rows', async () => {
    const {
      members: [ann, bo],
      assign,
    } = await newTeam('Ann', 'Bo');
    const profile = {
      ...newProfile(bo.uid, now()),
      supportNeeds: ['adhd', 'dyscalculia'],
      supportConsentAt: now(),
    };
    await ownRef(db, bo.uid, PROFILE_PATH).set(profile);
    const assigned = await assign({ dueDate: '2027-01-18' });
    const expected = { status: 'active', projectedEnd: '2027-01-18', assignment: { dueDate: '2027-01-18' } };
    expect([...(await pathwaysOf(ann)), ...(await pathwaysOf(bo))]).toMatchObject([expected, expected]);

    await Promise.all([assigned.finish(ann), assigned.finish(bo)]);
    const [first, second] = (await assigned.rows()).map(({ uid, name, email, ...rest }) => rest);
    expect(first).toEqual(second);
  });

  it('gives a late joiner no training that is for chosen people, and time to do it once it is for everyone', async () => {
    const { members, code, assign } = await newTeam('Ann');
    const { key, rows } = await assign({ dueDate: '2027-01-31', memberIds: [members[0].uid] });
    setTime('2027-02-01T12:00Z');
    await join(await signUp('Bo'), code);
    expect(await rows()).toMatchObject([{ name: 'Ann' }]);

    setTime('2027-03-01T12:00Z');
    await assign({ dueDate: '2027-01-31' }, key.assignmentId);
    expect(await rows()).toMatchObject([
      { status: 'overdue' },
      { status: 'notStarted', dueOn: '2027-03-29' },
    ]);
  });

  it('refuses a past date, someone outside the team, and a goal with no course', async () => {
    const team = await newTeam('Ann');
    await expect(team.assign({ dueDate: '2027-01-10' })).rejects.toMatchObject({ kind: 'invalid' });
    await expect(team.assign({ memberIds: [(await signUp()).uid] })).rejects.toMatchObject({
      kind: 'invalid',
    });
    await expect(
      assignGoal(ports, team, { goalType: 'job', goalRef: 'retail-assistant', dueDate: '2027-06-30' }),
    ).rejects.toMatchObject({ kind: 'conflict' });
    expect((await team.overview()).assignments).toEqual([]);
  });

  it('shows a delivery that failed, and finishes it when repeated', async () => {
    const {
      members: [ann],
      assign,
      overview,
    } = await newTeam('Ann', 'Bo');
    const real = db.runTransaction.bind(db);
    const failing = vi
      .spyOn(db, 'runTransaction')
      .mockImplementationOnce(real)
      .mockRejectedValueOnce(new Error('Lost'));
    await expect(assign({}, 'again')).rejects.toThrow('Lost');
    failing.mockRestore();
    expect((await overview()).assignments).toMatchObject([{ delivered: false }]);

    await assign({}, 'again');
    expect(await (await assign({}, 'again')).totals()).toEqual({ notStarted: 2 });
    expect((await overview()).assignments).toMatchObject([{ delivered: true }]);
    expect(await pathwaysOf(ann)).toHaveLength(1);
  });

  it('moves the due date for those who have not finished, and withdraws without losing work', async () => {
    const {
      members: [ann, bo],
      manager,
      assign,
      records,
    } = await newTeam('Ann', 'Bo');
    const assigned = await assign({ dueDate: '2027-01-12' });
    await assigned.finish(ann);
    await takeLessons(ports, bo, await assigned.pathwayCourse(bo));
    setTime('2027-01-20T12:00Z');
    expect(await assigned.totals()).toEqual({ passed: 1, overdue: 1 });

    await change(manager, { action: 'moveDueDate', ...assigned.key, dueDate: '2027-02-01' });
    expect(await assigned.totals()).toEqual({ passed: 1, inProgress: 1 });
    const pathwayCourse = await assigned.pathwayCourse(bo);
    expect(pathwayCourse.pathway.assignment?.dueDate).toBe('2027-02-01');

    await change(manager, { action: 'withdraw', ...assigned.key });
    await submitAttempt(ports, bo, pathwayCourse, pathwayCourse.pathway.requiredAssessmentIds[0] ?? '');
    expect(await pathwaysOf(bo)).toMatchObject([{ assignment: null, status: 'completed' }]);
    setTime('2028-01-20T12:00Z');
    expect(await assigned.totals()).toEqual({ passed: 1, inProgress: 1 });
    expect(await records()).toMatchObject([{ name: 'Ann', dueOn: '2027-01-12' }]);
  });
});

describe('the dashboard', () => {
  it('follows real quizzes: attempts, best score, first-try concepts and the dated record', async () => {
    const {
      members: [ann],
      assign,
      records,
    } = await newTeam('Ann');
    const assigned = await assign();
    const pathwayCourse = await assigned.pathwayCourse(ann);
    const [quizId = ''] = pathwayCourse.pathway.requiredAssessmentIds;
    await submitAttempt(ports, ann, pathwayCourse, quizId, { shareRight: 0 });
    await reviseFor(ports, ann, pathwayCourse, quizId);
    setTime('2027-01-11T12:10Z');
    await submitAttempt(ports, ann, pathwayCourse, quizId);
    expect(await assigned.rows()).toMatchObject([
      { status: 'inProgress', progress: 10, score: 100, attempts: 2 },
    ]);
    expect((await assigned.dashboard()).hardest).toMatchObject(Array(3).fill({ score: 0, people: 1 }));

    await takeLessons(ports, ann, pathwayCourse);
    await submitAttempt(ports, ann, pathwayCourse, quizId, { shareRight: 0 });
    expect(await assigned.rows()).toMatchObject([{ status: 'passed', progress: 100, attempts: 2 }]);
    expect(await records()).toMatchObject([{ courseId, completedOn: '2027-01-11', validUntil: null }]);
  });

  it('searches, filters and sorts together, and pages', async () => {
    const others = Array.from({ length: 24 }, (_, index) => `Porter ${index + 10}`);
    const {
      members: [sian, simon],
      assign,
    } = await newTeam('Siân O’Neill', 'Simon Best', 'Sid Cole', ...others);
    const assigned = await assign();
    await Promise.all([assigned.finish(sian, 75), assigned.finish(simon, 95)]);
    const names = async (asked: Parameters<typeof assigned.table>[0]) =>
      (await assigned.table(asked)).rows.map(({ name }) => name.split(' ')[0]);

    expect(await names({ search: "sian o'neill" })).toEqual(['Siân']);
    expect(await names({ search: 'SI', sort: 'score', descending: true })).toEqual(['Simon', 'Siân', 'Sid']);
    expect(await names({ search: 'si', status: 'notStarted' })).toEqual(['Sid']);
    expect(await names({ status: 'passed', sort: 'score' })).toEqual(['Siân', 'Simon']);
    expect((await names({ sort: 'score', descending: true })).slice(0, 2)).toEqual(['Simon', 'Siân']);
    const { next: after } = await assigned.table();
    expect(await assigned.table({ after })).toMatchObject({
      next: null,
      rows: [{ name: 'Sid Cole' }, { name: 'Simon Best' }],
    });
  });

  it('exports formulas as text, and keeps a name with a comma in one cell', async () => {
    const { manager, assign } = await newTeam('=2+5', '@Dev', "O'Neill, Siân");
    const { csv } = await read(manager, exportView, { view: 'export', ...(await assign()).key });
    const firstCells = csv.split('\n').map((line) => /^(".*?"|[^,]*)/.exec(line)?.[0]);
    expect(firstCells).toEqual(['Name', `"'=2+5"`, `"'@Dev"`, `"O'Neill, Siân"`]);
  });
});

describe('records and renewals', () => {
  it('a goal that must be taken again starts incomplete, and the old record stays', async () => {
    setTime('2026-03-10T12:00Z');
    const {
      members: [ann],
      assign,
      records,
    } = await newTeam('Ann');
    const again = await assign({ dueDate: '2026-03-31' });
    await again.finish(ann, 90);
    const [old] = await records();

    setTime('2027-02-01T12:00Z');
    await assign({ retakeId: 'refresher' });
    expect(await again.rows()).toMatchObject([
      { status: 'notStarted', progress: 0, score: null, completedOn: null },
    ]);
    setTime('2027-03-02T12:00Z');
    await again.finish(ann, 75);
    await assign({ retakeId: 'refresher' });
    expect(await again.rows()).toMatchObject([{ status: 'passed', score: 75, completedOn: '2027-03-02' }]);
    expect(old).toMatchObject({ score: 90, completedOn: '2026-03-10' });
    expect((await records())[1]).toEqual(old);
  });

  it('on time and late are decided by the UK date', async () => {
    const {
      members: [ann, bo],
      assign,
    } = await newTeam('Ann', 'Bo');
    const assigned = await assign({ dueDate: '2027-06-30' });
    setTime('2027-06-30T23:30+01:00');
    await assigned.finish(ann);
    setTime('2027-07-01T00:30+01:00');
    await assigned.finish(bo);
    expect(await assigned.rows()).toMatchObject([
      { completedOn: '2027-06-30', late: false },
      { completedOn: '2027-07-01', late: true },
    ]);
  });

  it('shows a pass expiring and then overdue with nothing running', async () => {
    const {
      members: [ann],
      assign,
    } = await newTeam('Ann');
    const assigned = await assign({ renewMonths: 12 });
    await assigned.finish(ann);
    const days = {
      '2027-12-11': 'passed',
      '2027-12-12': 'expiring',
      '2028-01-11': 'expiring',
      '2028-01-12': 'overdue',
    } as const;
    for (const [date, status] of Object.entries(days)) {
      setTime(`${date}T12:00Z`);
      expect(await assigned.totals()).toEqual({ [status]: 1 });
      expect((await assigned.table({ status })).rows).toMatchObject([{ status }]);
    }
  });

  it('renews on the newest version of the course, and the old record keeps its own', async () => {
    const {
      members: [ann],
      assign,
      overview,
      records,
    } = await newTeam('Ann');
    await (await assign({ renewMonths: 6 })).finish(ann);
    const publish = (id: string) =>
      currentEditionRef(db).set({ builtInCourses: { 'food-safety': id } }, { merge: true });
    await outlineRef(db, 'revised').set({ ...(await readOutline(db, courseId)), id: 'revised' });
    await publish('revised');
    onTestFinished(async () => void (await publish(courseId)));

    setTime('2027-07-01T12:00Z');
    await overview();
    expect(await pathwaysOf(ann)).toMatchObject([{ courseId }, { courseId: 'revised' }]);
    expect(await records()).toMatchObject([{ courseId }]);
  });

  it.each(['the nightly job', 'the manager', 'the member'] as const)(
    'starts one fresh round through %s',
    async (who) => {
      const {
        members: [ann],
        teamId,
        assign,
        overview,
        records,
      } = await newTeam('Ann');
      const assigned = await assign({ renewMonths: 12 });
      await assigned.finish(ann, 90);
      setTime('2027-12-20T12:00Z');
      const start = {
        'the nightly job': runNightlyJob,
        'the manager': overview,
        'the member': () => read(ann, membershipView, { view: 'membership', teamId }),
      }[who];
      await start();
      await start();

      expect(await pathwaysOf(ann)).toMatchObject([
        { status: 'completed' },
        { status: 'active', assignment: { dueDate: '2028-01-11' } },
      ]);
      expect(await assigned.rows()).toMatchObject([
        { status: 'expiring', round: 2, progress: 0, score: null },
      ]);
      await assigned.finish(ann, 75);
      expect(await assigned.totals()).toEqual({ passed: 1 });
      expect(await records()).toMatchObject([
        { round: 2, score: 75, validUntil: '2028-12-20' },
        { round: 1, score: 90, validUntil: '2028-01-11' },
      ]);
    },
  );
});
