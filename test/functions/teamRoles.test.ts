import { userRef } from '@stepwell/backend/core/documents';
import { makeChangeTeam } from '@stepwell/backend/teams/changeTeam';
import { makeReadTeams } from '@stepwell/backend/teams/readTeams';
import { findTeam } from '@stepwell/backend/teams/store';
import { managersOf } from '@stepwell/domain/teams/roles';
import { membershipView, myTeamsView, teamView } from '@stepwell/domain/teams/views';
import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { FIRST_PAGE } from '../../dev/seed/teamCalls';
import { everythingUnder } from '../support/everythingUnder';
import { SIGHTING, staffedTeam } from '../support/staffedTeam';
import { teamBackend } from '../support/teamBackend';

const backend = await teamBackend();
const { db, ports, goal, signUp, join, change, read, roleOf } = backend;
const refused = (call, kind = 'forbidden') => expect(call).rejects.toMatchObject({ kind });

describe('every view and change', () => {
  /** Each call is built from its contract, so a new one is tried too. Gives those that are not forbidden. */
  async function openTo(choose) {
    const team = await staffedTeam(backend);
    const { key, review } = await team.workWaiting();
    const fields = {
      ...{ ...FIRST_PAGE, ...goal, ...key, ...review, name: 'Mine', fileId: 'photo', part: 'training' },
      ...{ memberId: team.bo.uid, memberIds: [team.bo.uid], role: 'assessor' },
      ...{
        dueDate: '2027-09-01',
        renewMonths: null,
        extraProof: [],
        observationId: 'one',
        sighting: SIGHTING,
        withEvidence: false,
        courses: [{ ...goal, assignmentId: 'induction' }],
      },
    };
    const calls = [makeReadTeams(ports), makeChangeTeam(ports)].flatMap(({ callable, run }) =>
      callable.input.options.map(({ shape }) => {
        const name = (shape.view ?? shape.action).value;
        const known = Object.entries({ ...fields, view: name, action: name });
        return { name, run, input: Object.fromEntries(known.filter(([field]) => field in shape)) };
      }),
    );
    // Handing over ends the caller's role, and erasing a closed team ends everyone's.
    const place = ({ name }) => ['erase', 'close', 'handOver'].indexOf(name);
    const caller = await choose(team);
    const open = [];
    for (const { name, run, input } of calls.sort((a, b) => place(a) - place(b))) {
      const kind = await run(caller, input).then(
        () => 'done',
        (failure) => failure.kind,
      );
      if (kind !== 'forbidden') open.push(name);
    }
    return { open: open.sort(), all: calls.map(({ name }) => name).sort() };
  }

  const ANYONE = ['create', 'leave', 'myTeams', 'refreshMyName', 'startMyRenewals'];
  const MEMBER = [...ANYONE, 'membership', 'carryOver'];
  const ASSESSOR = [
    ...MEMBER,
    ...'team members queue work evidence decide observations observe strikeOut'.split(' '),
  ];

  it('is open to a second manager', async () => {
    const { open, all } = await openTo(({ max }) => max);
    expect(open).toEqual(all);
  });

  it.each([
    ['an assessor', ASSESSOR, ({ asa }) => asa],
    ['a member', MEMBER, ({ ann }) => ann],
    ['a manager who stepped down', MEMBER, ({ max, setRole }) => setRole(max, max, null).then(() => max)],
    [
      'an assessor who was removed',
      ANYONE,
      ({ asa, max, teamId }) =>
        change(max, { action: 'removeMember', teamId, memberId: asa.uid }).then(() => asa),
    ],
    ['another team’s assessor', ANYONE, async () => (await staffedTeam(backend)).asa],
  ])('is refused to %s, but for their own few', async (_who, allowed, choose) => {
    expect((await openTo(choose)).open).toEqual([...allowed].sort());
  });
});

it('gives an assessor no code or assignments, and makes only managers `manager`', async () => {
  const { asa, max, manager, teamId, assign, setRole } = await staffedTeam(backend);
  await assign();
  expect(await read(asa, teamView, { view: 'team', teamId })).toMatchObject({
    role: 'assessor',
    joinCode: null,
    assignments: [],
  });
  expect((await read(asa, myTeamsView, { view: 'myTeams' })).managed).toMatchObject([
    { joinCode: null, managerCount: 2 },
  ]);
  expect([await roleOf(asa), await roleOf(max)]).toEqual(['learner', 'manager']);
  await refused(setRole(asa, asa, 'manager'));
  await refused(setRole(manager, await signUp(), 'assessor'), 'invalid');
  await setRole(manager, max, 'assessor');
  expect(await roleOf(max)).toBe('learner');
});

it('names everyone who can see a record, before and after joining, and gives no email', async () => {
  const { ann, teamId, code } = await staffedTeam(backend);
  const staff = [
    { name: 'Priya Nair', role: 'manager' },
    { name: 'Max Mead', role: 'manager' },
    { name: 'Asa Stone', role: 'assessor' },
  ];
  expect((await join(await signUp(), code, false)).staff).toEqual(staff);
  expect((await read(ann, membershipView, { view: 'membership', teamId })).staff).toEqual(staff);
});

it('keeps one manager when both step down at once', async () => {
  const { manager, max, teamId, setRole } = await staffedTeam(backend);
  const tries = await Promise.allSettled([setRole(manager, manager, null), setRole(max, max, 'assessor')]);
  expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { kind: 'conflict' } },
  ]);
  expect(managersOf(await findTeam(db, teamId))).toHaveLength(1);
});

it.each(['asa', 'max'])('lets %s neither sign off nor observe their own work', async (name) => {
  const team = await staffedTeam(backend);
  const { signOff } = await team.workWaiting(team[name]);
  await refused(signOff(team[name]));
  await refused(team.observe(team[name], team[name]));
  await signOff(team.manager);
  expect(await team.records()).toHaveLength(1);
});

it('gives roles in a team that 1.0.0 stored', async () => {
  const { manager, teamId, members } = await backend.newTeam('Ann');
  await db
    .doc(`teams/${teamId}`)
    .update({ v: 1, otherManagerIds: FieldValue.delete(), assessorIds: FieldValue.delete() });
  expect((await read(manager, myTeamsView, { view: 'myTeams' })).managed).toMatchObject([{ id: teamId }]);
  await change(manager, { action: 'setRole', teamId, memberId: members[0].uid, role: 'manager' });
  expect(managersOf(await findTeam(db, teamId))).toEqual([manager.uid, members[0].uid]);
});

describe('deleting an account', () => {
  it('Promise: a team’s records outlast a manager who deletes their account, and hold nothing of them', async () => {
    const { manager, max, ann, teamId, workWaiting, observe, inspect, deleteAccount } =
      await staffedTeam(backend);
    await (await workWaiting()).signOff(manager);
    await observe(manager, ann);
    const held = async () =>
      (await Promise.all([db.doc(`teams/${teamId}`), userRef(db, ann.uid)].map(everythingUnder))).join();
    const traces = new RegExp(`${manager.uid}|Priya`);
    expect(await held()).toMatch(traces);

    await deleteAccount(manager);
    expect(await held()).not.toMatch(traces);
    expect(await findTeam(db, teamId)).toMatchObject({ managerId: max.uid, otherManagerIds: [] });
    const unnamed = { uid: '', name: '', at: ports.now() };
    expect((await inspect('training')).rows).toMatchObject([{ results: [{}, { signedOff: unnamed }] }]);
    expect((await inspect('observations')).rows).toMatchObject([{ ...SIGHTING, signed: unnamed }]);
  });

  it('forgets a signer who had left, in the records of a member who had left', async () => {
    const { asa, ann, teamId, workWaiting, observe, setRole, deleteAccount } = await staffedTeam(backend);
    await (await workWaiting()).signOff(asa);
    await observe(asa, ann);
    await change(ann, { action: 'leave', teamId });
    await setRole(asa, asa, null);
    await deleteAccount(asa);
    for (const ref of [db.doc(`teams/${teamId}`), userRef(db, ann.uid)])
      expect(await everythingUnder(ref)).not.toMatch(new RegExp(`${asa.uid}|Asa Stone`));
  });

  it('erases the team with its last manager, and members keep what was signed off', async () => {
    const { manager, max, asa, ann, teamId, observe, deleteAccount } = await staffedTeam(backend);
    await observe(asa, ann);
    await Promise.all([deleteAccount(manager), deleteAccount(max)]);
    expect((await everythingUnder(db.doc(`teams/${teamId}`))).trim()).toBe(`teams/${teamId}`);
    await deleteAccount(asa);
    const own = await db.doc(`users/${ann.uid}/signOffs/${teamId}`).get();
    expect(own.get('standards')).toMatchObject([{ standard: 7, signed: { name: '' } }]);
  });
});
