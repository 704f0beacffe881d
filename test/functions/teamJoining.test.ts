import { userRef } from '@stepwell/backend/core/documents';
import { membersView, myTeamsView } from '@stepwell/domain/teams/views';
import { describe, expect, it } from 'vitest';
import { takeLessons } from '../../dev/seed/teamCalls';
import { teamBackend } from '../support/teamBackend';

const { db, ports, signUp, join, change, read, newTeam, setTime, pathwaysOf, roleOf } = await teamBackend();

describe('joining', () => {
  it('accepts a code in any case with spaces, once', async () => {
    const team = await newTeam();
    await db.doc('joinCodes/K7MP4X').set({ v: 1, teamId: team.teamId });
    await db.doc(`teams/${team.teamId}`).update({ joinCode: 'K7MP4X' });
    const sam = await signUp();
    expect((await join(sam, 'k7m p4x')).outcome).toBe('joined');
    expect((await join(sam, 'k7m p4x')).outcome).toBe('alreadyMember');
    expect((await team.overview()).memberCount).toBe(1);
  });

  it('names the team and its manager first, and shares nothing until confirmed', async () => {
    const team = await newTeam();
    const preview = await join(await signUp(), team.code, false);
    expect(preview).toMatchObject({
      outcome: 'preview',
      teamName: 'Harbour Kitchen',
      managerName: 'Priya Nair',
      staff: [{ name: 'Priya Nair', role: 'manager' }],
    });
    expect((await team.overview()).memberCount).toBe(0);
  });

  it('loses nobody who joins, twice over, while a goal is being assigned', async () => {
    const team = await newTeam();
    const people = await Promise.all(Array.from({ length: 6 }, () => signUp()));
    const [assigned] = await Promise.all([
      team.assign(),
      ...[...people, ...people.slice(0, 1)].map((person) => join(person, team.code)),
    ]);
    expect((await team.overview()).memberCount).toBe(6);
    expect(await assigned.totals()).toEqual({ notStarted: 6 });
    for (const person of people) expect(await pathwaysOf(person)).toHaveLength(1);
  });

  it('stops after ten wrong codes, even for the right one, until an hour has passed', async () => {
    const team = await newTeam();
    const sam = await signUp();
    await expect(join(sam, 'ABC')).rejects.toMatchObject({ kind: 'invalid' });
    for (let guess = 0; guess < 10; guess += 1) {
      await expect(join(sam, `OOOOO${guess}`, false)).rejects.toMatchObject({ kind: 'notFound' });
    }
    await expect(join(sam, team.code)).rejects.toMatchObject({ kind: 'limit' });
    setTime('2027-01-11T13:01Z');
    expect((await join(sam, team.code)).outcome).toBe('joined');
  });

  it('ends the old code when it is replaced', async () => {
    const { manager, teamId, code, overview } = await newTeam();
    await change(manager, { action: 'replaceCode', teamId });
    const sam = await signUp();
    await expect(join(sam, code)).rejects.toMatchObject({ kind: 'notFound' });
    expect((await join(sam, (await overview()).joinCode ?? '')).outcome).toBe('joined');
  });
});

describe('leaving', () => {
  it('hands the pathway and its work to the learner, and shows only completion records', async () => {
    const {
      members: [done, begun],
      manager,
      teamId,
      ...team
    } = await newTeam('Ann', 'Bo');
    const assigned = await team.assign();
    await assigned.finish(done, 90);
    await takeLessons(ports, begun, await assigned.pathwayCourse(begun));

    await change(done, { action: 'leave', teamId });
    await change(manager, { action: 'removeMember', teamId, memberId: begun.uid });
    await change(done, { action: 'leave', teamId });

    const [kept] = await pathwaysOf(begun);
    expect(kept).toMatchObject({ assignment: null, status: 'active' });
    expect(
      (await db.doc(`users/${begun.uid}/pathwayProgress/${kept?.id}`).get()).get('lessonsDone'),
    ).toHaveLength(6);
    expect(await assigned.totals()).toEqual({});
    expect((await team.overview()).memberCount).toBe(0);
    expect(await team.records()).toMatchObject([{ name: 'Ann', score: 90 }]);
  });

  it('honours the pass of someone who comes back', async () => {
    const {
      members: [ann],
      teamId,
      ...team
    } = await newTeam('Ann');
    const assigned = await team.assign({ renewMonths: 12 });
    await assigned.finish(ann, 90);
    await change(ann, { action: 'leave', teamId });
    await join(ann, team.code);
    expect(await assigned.rows()).toMatchObject([{ status: 'passed', score: 90, dueOn: '2028-01-11' }]);
    expect(await pathwaysOf(ann)).toHaveLength(1);
  });
});

describe('a team’s life', () => {
  it('makes one team however often the request is sent, and makes its creator a manager', async () => {
    const sam = await signUp();
    await change(sam, { action: 'create', teamId: 'once', name: 'Cafe' });
    await change(sam, { action: 'create', teamId: 'once', name: 'Cafe' });
    expect((await read(sam, myTeamsView, { view: 'myTeams' })).managed).toMatchObject([{ name: 'Cafe' }]);
    expect(await roleOf(sam)).toBe('manager');
    await expect(
      change(await signUp(), { action: 'create', teamId: 'once', name: 'Mine' }),
    ).rejects.toMatchObject({ kind: 'conflict' });
  });

  it('hands over only to a member, and moves the role with the team', async () => {
    const {
      members: [ann],
      manager,
      teamId,
      overview,
    } = await newTeam('Ann');
    const stranger = await signUp();
    await expect(
      change(manager, { action: 'handOver', teamId, memberId: stranger.uid }),
    ).rejects.toMatchObject({ kind: 'invalid' });
    await change(manager, { action: 'handOver', teamId, memberId: ann.uid });
    expect([await roleOf(manager), await roleOf(ann)]).toEqual(['learner', 'manager']);
    await expect(overview()).rejects.toMatchObject({ kind: 'forbidden' });
  });

  it('carries a new team name to pathways, and a member’s new name to the team', async () => {
    const {
      members: [ann, bo],
      manager,
      teamId,
      ...team
    } = await newTeam('Ann Old', 'Bo Old');
    const assigned = await team.assign();
    await assigned.finish(ann);
    await change(manager, { action: 'rename', teamId, name: 'Quay Kitchen' });
    expect(await pathwaysOf(bo)).toMatchObject([{ assignment: { teamName: 'Quay Kitchen' } }]);

    await userRef(db, ann.uid).update({ displayName: 'Ann New' });
    await change(ann, { action: 'refreshMyName' });
    expect(await team.records('new')).toMatchObject([{ name: 'Ann Old', renamed: { now: 'Ann New' } }]);

    // With no word from Bo's phone, the change is noticed when a list shows him.
    await userRef(db, bo.uid).update({ displayName: 'Bo New' });
    expect(await assigned.rows()).toMatchObject([{ name: 'Ann New' }, { name: 'Bo New' }]);
    expect((await read(manager, membersView, { view: 'members', teamId, search: 'new' })).rows).toHaveLength(
      2,
    );
  });

  it('keeps a closed team’s figures and records as they stood, until it is deleted', async () => {
    const {
      members: [ann, bo],
      manager,
      teamId,
      ...team
    } = await newTeam('Ann', 'Bo');
    const assigned = await team.assign({ renewMonths: 6 });
    await assigned.finish(ann, 80);
    await expect(change(manager, { action: 'erase', teamId })).rejects.toMatchObject({ kind: 'conflict' });
    await change(manager, { action: 'close', teamId });

    setTime('2028-01-11T12:00Z');
    expect((await team.overview()).closedOn).toBe('2027-01-11');
    expect(await assigned.totals()).toEqual({ passed: 1, notStarted: 1 });
    expect(await team.records()).toMatchObject([
      { name: 'Ann', completedOn: '2027-01-11', validUntil: '2027-07-11' },
    ]);
    expect(await pathwaysOf(ann)).toMatchObject([{ assignment: null, status: 'completed' }]);
    expect(await pathwaysOf(bo)).toMatchObject([{ assignment: null, status: 'paused' }]);
    expect((await read(ann, myTeamsView, { view: 'myTeams' })).joined).toEqual([]);
    await expect(join(await signUp(), team.code)).rejects.toMatchObject({ kind: 'notFound' });
    await expect(team.assign({ dueDate: '2028-06-01' })).rejects.toMatchObject({ kind: 'conflict' });

    await change(manager, { action: 'erase', teamId });
    expect(await db.doc(`teams/${teamId}`).listCollections()).toEqual([]);
    expect(await roleOf(manager)).toBe('learner');
  });
});
