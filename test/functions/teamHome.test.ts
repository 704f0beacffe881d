import { userRef } from '@stepwell/backend/core/documents';
import { myTeamsView } from '@stepwell/domain/teams/views';
import { expect, it } from 'vitest';
import { submitAttempt } from '../../dev/seed/attempts';
import { staffedTeam } from '../support/staffedTeam';
import { PORTFOLIO_ID, teamBackend } from '../support/teamBackend';

const backend = await teamBackend();
const { db, ports, change, read, join, newTeam, setTime, pathwaysOf } = backend;

const teamOf = async (caller) => (await read(caller, myTeamsView, { view: 'myTeams' })).managed[0];

it('marks an assessor’s account for as long as they have the role', async () => {
  const { teamId, manager, asa, max, setRole } = await staffedTeam(backend);
  const assesses = async ({ uid }) => (await userRef(db, uid).get()).get('assesses');
  expect(await assesses(asa)).toBe(true);
  await setRole(manager, asa, 'manager');
  await setRole(manager, max, 'assessor');
  expect([await assesses(asa), await assesses(max)]).toEqual([false, true]);
  await change(manager, { action: 'close', teamId });
  expect(await assesses(max)).toBe(false);
});

it('tells a sole manager that nobody can sign off their own work, until somebody can', async () => {
  const { teamId, code, manager, members, assign } = await newTeam('Ann Ashby');
  await join(manager, code);
  const { pathwayCourse } = await assign({ extraProof: ['portfolio'] });
  expect(await teamOf(manager)).toMatchObject({ needsSigner: false });
  await submitAttempt(ports, manager, await pathwayCourse(manager), PORTFOLIO_ID);
  expect(await teamOf(manager)).toMatchObject({ needsSigner: true, reviewCount: 0 });

  await change(manager, { action: 'setRole', teamId, memberId: members[0].uid, role: 'assessor' });
  expect(await teamOf(manager)).toMatchObject({ needsSigner: false, reviewCount: 0 });
  expect(await teamOf(members[0])).toMatchObject({ needsSigner: false, reviewCount: 1 });
});

it('starts a member’s renewal from their own Home, once, if the nightly job has not', async () => {
  const { members, assign } = await newTeam('Ann Ashby');
  const [ann] = members;
  await (await assign({ renewMonths: 6 })).finish(ann);
  const openHome = () => change(ann, { action: 'startMyRenewals' });
  expect(await openHome()).toEqual({ renewed: false });

  setTime('2027-07-20T12:00Z');
  expect([await openHome(), await openHome()]).toEqual([{ renewed: true }, { renewed: false }]);
  expect(await pathwaysOf(ann)).toMatchObject([
    { status: 'completed' },
    { status: 'active', assignment: { renewal: true, dueDate: '2027-07-11' } },
  ]);
});

it.each([
  [12, { dueOn: '2028-01-11' }, { dueOn: '2028-01-11', round: 2, attempts: 1 }],
  [null, { dueOn: null }, { dueOn: null, round: 1 }],
])(
  'applies a period of %s months to passes whose renewal has opened',
  async (renewMonths, unbegun, begun) => {
    const { members, assign, overview } = await newTeam('Ann Ashby', 'Bo Brown');
    const [ann, bo] = members;
    const { key, finish, scoreInQuiz, rows, totals } = await assign({ renewMonths: 6 });
    for (const member of members) await finish(member, 80);
    setTime('2027-07-20T12:00Z');
    await overview();
    await scoreInQuiz(bo, 65);
    expect(await totals()).toEqual({ overdue: 2 });

    await assign({ renewMonths }, key.assignmentId);
    expect(await totals()).toEqual({ passed: 2 });
    expect(await rows()).toMatchObject([{ ...unbegun, round: 1, score: 80 }, begun]);
    expect((await pathwaysOf(ann))[1]).toMatchObject({ assignment: null, news: { kind: 'withdrawn' } });
  },
);
