import { readAttempt } from '@stepwell/backend/assessments/attempts';
import { userRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { makeCreatePathway } from '@stepwell/backend/pathways/createPathway';
import { forgetTeamsOf, teamDataOf } from '@stepwell/backend/teams/personalData';
import { makeReadTeams } from '@stepwell/backend/teams/readTeams';
import { filesFolder, uploadPath } from '@stepwell/domain/assessments/evidence';
import type { TeamChange } from '@stepwell/domain/teams/changes';
import { evidenceView, workView } from '@stepwell/domain/teams/reviewViews';
import { membershipView, queueView, type QueuedWork } from '@stepwell/domain/teams/views';
import { describe, expect, it, onTestFinished } from 'vitest';
import { disputeAttempt, submitAttempt } from '../../dev/seed/attempts';
import { FIRST_PAGE } from '../../dev/seed/teamCalls';
import { everythingUnder } from '../support/everythingUnder';
import { teamBackend } from '../support/teamBackend';

const { db, ports, goal, signUp, join, change, read, newTeam, setTime, pathwaysOf } = await teamBackend();

const PORTFOLIO = 'food-safety-hazard-survey';
const SCENARIO = 'food-safety-sandwich-shop';

/** Ann has passed the quiz, and her portfolio waits for the manager. */
async function teamWithWorkWaiting() {
  const team = await newTeam('Ann Ashby', 'Bo');
  const {
    members: [ann],
    manager,
    teamId,
  } = team;
  const assigned = await team.assign({ extraProof: ['portfolio'], dueDate: '2027-01-11' });
  await assigned.finish(ann, 80);
  const handIn = async (member: Caller, id = PORTFOLIO) =>
    submitAttempt(ports, member, await assigned.pathwayCourse(member), id);
  const attempt = await handIn(ann);
  const queue = async () => (await read(manager, queueView, { view: 'queue', teamId })).rows;
  const [waiting] = (await queue()) as [QueuedWork];
  const decide = ({ id: reviewId, attemptId }: QueuedWork, approved: boolean, comment = '') =>
    change(manager, { action: 'decide', teamId, reviewId, attemptId, decision: { approved, comment } });
  return { ...team, ...assigned, ann, attempt, waiting, handIn, queue, decide };
}

async function deleteAccount({ uid }: Caller) {
  await db.recursiveDelete(userRef(db, uid));
  await forgetTeamsOf(ports, uid);
  await forgetTeamsOf(ports, uid);
}

describe('who may do what', () => {
  it('refuses every manager’s view and change to a member, a former member, another manager and a stranger', async () => {
    const {
      members: [ann, bo],
      teamId,
      key,
      waiting,
      overview,
    } = await teamWithWorkWaiting();
    await change(bo, { action: 'leave', teamId });
    const review = { teamId, reviewId: waiting.id };
    const list = { teamId, search: '' };
    const views = [
      { view: 'team', teamId },
      { view: 'dashboard', ...key },
      { view: 'standings', ...key, ...FIRST_PAGE },
      { view: 'members', ...list },
      { view: 'records', ...list },
      { view: 'export', ...key },
      { view: 'queue', teamId },
      { view: 'work', ...review },
      { view: 'evidence', ...review, fileId: 'photo' },
    ];
    const dueDate = '2027-09-01';
    const changes: TeamChange[] = [
      ...(['replaceCode', 'close', 'erase'] as const).map((action) => ({ action, teamId })),
      ...(['handOver', 'removeMember'] as const).map((action) => ({ action, teamId, memberId: ann.uid })),
      ...(['withdraw', 'finishDelivery'] as const).map((action) => ({ action, ...key })),
      { action: 'rename', teamId, name: 'Mine' },
      { action: 'assign', ...key, ...goal, dueDate, renewMonths: null, extraProof: [], memberIds: null },
      { action: 'letBackIn', teamId, memberId: ann.uid },
      { action: 'moveDueDate', ...key, dueDate },
      {
        action: 'decide',
        ...review,
        attemptId: waiting.attemptId,
        decision: { approved: true, comment: '' },
      },
    ];
    const before = await overview();
    const outsiders = [bo, (await newTeam()).manager, await signUp()];
    const forbidden = { kind: 'forbidden' };

    for (const caller of [ann, ...outsiders]) {
      for (const view of views)
        await expect(makeReadTeams(ports).run(caller, view)).rejects.toMatchObject(forbidden);
      for (const asked of changes) await expect(change(caller, asked)).rejects.toMatchObject(forbidden);
    }
    for (const caller of outsiders) {
      await expect(read(caller, membershipView, { view: 'membership', teamId })).rejects.toMatchObject(
        forbidden,
      );
    }
    expect(await overview()).toEqual(before);
  });

  it('shows a member exactly the row that the manager gets, and the manager no personal work', async () => {
    const {
      members: [bo],
      manager,
      teamId,
      assign,
      overview,
    } = await newTeam('Bo');
    const { key } = await assign();
    const pathway = await makeCreatePathway(ports).run(bo, goal);
    await submitAttempt(ports, bo, { pathway }, PORTFOLIO);

    const [own] = (await read(bo, membershipView, { view: 'membership', teamId })).work;
    const reply = await makeReadTeams(ports).run(manager, { view: 'standings', ...key, ...FIRST_PAGE });
    expect(reply).toEqual({ rows: [own?.row], next: null });
    expect(own?.row).toMatchObject({ status: 'notStarted', attempts: 0 });
    expect((await overview()).reviewCount).toBe(0);
  });
});

describe('the review queue', () => {
  it('completes the assignment at sign-off, dated by when the work came in', async () => {
    const { ann, manager, teamId, waiting, decide, queue, rows } = await teamWithWorkWaiting();
    expect((await rows())[0]).toMatchObject({ status: 'inProgress', waitingIds: [PORTFOLIO] });
    const opened = await read(manager, workView, { view: 'work', teamId, reviewId: waiting.id });
    expect(opened).toMatchObject({ queued: { name: 'Ann Ashby' }, work: { evidence: [{ kind: 'note' }] } });

    setTime('2027-01-15T12:00Z');
    await decide(waiting, true, 'Thorough.');
    expect((await rows())[0]).toMatchObject({
      status: 'passed',
      completedOn: '2027-01-11',
      late: false,
      waitingIds: [],
    });
    expect(await readAttempt(db, ann.uid, waiting.attemptId)).toMatchObject({
      status: 'passed',
      decision: { comment: 'Thorough.' },
    });
    expect(await queue()).toEqual([]);
    await expect(decide(waiting, false, 'On second thoughts')).rejects.toMatchObject({ kind: 'notFound' });
  });

  it('returns work only with a comment, and never decides a version that the manager has not seen', async () => {
    const { ann, waiting, handIn, decide, queue, rows } = await teamWithWorkWaiting();
    await expect(decide(waiting, false, ' ')).rejects.toMatchObject({ kind: 'invalid' });
    const { id: attemptId } = await handIn(ann);
    await expect(decide(waiting, true)).rejects.toMatchObject({ kind: 'conflict' });
    await decide({ ...waiting, attemptId }, false, 'Add the fridge.');
    expect((await rows())[0]).toMatchObject({ status: 'inProgress', waitingIds: [] });

    await disputeAttempt(ports, ann, await handIn(ann, SCENARIO), 'I covered that.');
    expect(await queue()).toMatchObject([{ type: 'scenario' }]);
  });

  it('gives the manager a file that was handed in, and no other', async () => {
    const { ann, manager, teamId, waiting, pathwayCourse } = await teamWithWorkWaiting();
    const pdf = Buffer.from('%PDF-1.4 the cleaning rota');
    for (const id of ['rota', 'payslip']) await ports.files.write(uploadPath(ann.uid, id), pdf);
    onTestFinished(() => ports.files.removeAll(filesFolder(ann.uid)));
    await submitAttempt(ports, ann, await pathwayCourse(ann), PORTFOLIO, {
      evidence: [
        {
          kind: 'file',
          id: 'rota',
          stepId: null,
          name: 'Rota.pdf',
          mime: 'application/pdf',
          sizeBytes: pdf.length,
        },
      ],
    });

    const open = (fileId: string) =>
      read(manager, evidenceView, { view: 'evidence', teamId, reviewId: waiting.id, fileId });
    expect(await open('rota')).toEqual({ mime: 'application/pdf', base64: pdf.toString('base64') });
    await expect(open('payslip')).rejects.toMatchObject({ kind: 'notFound' });
  });

  it('lets nobody sign off their own work, and drops the work of someone who leaves', async () => {
    const { ann, manager, teamId, code, handIn, decide, queue } = await teamWithWorkWaiting();
    await change(ann, { action: 'leave', teamId });
    await join(manager, code);
    await handIn(manager);
    const waiting = (await queue()) as [QueuedWork];
    expect(waiting).toMatchObject([{ own: true }]);
    await expect(decide(waiting[0], true)).rejects.toMatchObject({ kind: 'forbidden' });
  });
});

describe('personal data', () => {
  it.each(['member', 'former member'])('leaves nothing of a deleted %s in the team', async (kind) => {
    const { ann, teamId, waiting, decide, handIn, assign, totals, overview } = await teamWithWorkWaiting();
    await decide(waiting, true);
    await disputeAttempt(ports, ann, await handIn(ann, SCENARIO), 'I covered that.');
    await assign({ memberIds: [ann.uid] });
    if (kind === 'former member') await change(ann, { action: 'leave', teamId });
    const traces = new RegExp(`${ann.uid}|ashby`, 'i');
    expect(await everythingUnder(db.doc(`teams/${teamId}`))).toMatch(traces);

    await deleteAccount(ann);
    expect(await everythingUnder(db.doc(`teams/${teamId}`))).not.toMatch(traces);
    expect(await totals()).toEqual({ notStarted: 1 });
    expect((await overview()).memberCount).toBe(1);
  });

  it('erases a deleted manager’s team and comments, and members keep their work', async () => {
    const { ann, manager, teamId, code, waiting, decide } = await teamWithWorkWaiting();
    await decide(waiting, true, 'Well done, from Priya.');
    await deleteAccount(manager);

    expect((await everythingUnder(db.doc(`teams/${teamId}`))).trim()).toBe(`teams/${teamId}`);
    expect((await db.doc(`joinCodes/${code}`).get()).exists).toBe(false);
    expect(await everythingUnder(userRef(db, ann.uid))).not.toMatch(
      new RegExp(`${manager.uid}|Priya|Harbour`),
    );
    expect(await pathwaysOf(ann)).toMatchObject([{ status: 'completed', assignment: null }]);
  });

  it('exports a person’s own team data, and nobody else’s', async () => {
    const { ann, manager, waiting, decide } = await teamWithWorkWaiting();
    await decide(waiting, true);
    expect(await teamDataOf(ports, ann.uid)).toMatchObject({
      managed: [],
      memberships: [
        { team: 'Harbour Kitchen', assignments: [{ title: 'Food Safety in Catering', status: 'passed' }] },
      ],
      completions: [{ completedOn: '2027-01-11' }],
    });
    const managers = await teamDataOf(ports, manager.uid);
    expect(managers.managed).toMatchObject([{ name: 'Harbour Kitchen' }]);
    expect(JSON.stringify(managers)).not.toContain(ann.uid);
  });
});
