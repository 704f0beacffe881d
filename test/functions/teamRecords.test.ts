import { teamDataOf } from '@stepwell/backend/teams/personalData';
import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import { exportView, PAGE_ROWS } from '@stepwell/domain/teams/views';
import { describe, expect, it } from 'vitest';
import { SIGHTING, staffedTeam } from '../support/staffedTeam';
import { teamBackend } from '../support/teamBackend';

const backend = await teamBackend();
const { db, ports, join, change, read, setTime } = backend;
const refused = (call, kind) => expect(call).rejects.toMatchObject({ kind });

describe('observations', () => {
  it('are recorded once for two taps, and reach the member, their export and the inspection view', async () => {
    const { asa, ann, bo, observe, observations, inspect, deleteAccount } = await staffedTeam(backend);
    await Promise.all([observe(asa, ann, {}, 'one'), observe(asa, ann, {}, 'one')]);
    await refused(observe(asa, ann, { met: false }, 'one'), 'conflict');
    await refused(observe(asa, bo, {}, 'one'), 'conflict');

    const rows = [{ ...SIGHTING, name: 'Ann Ashby', signed: { name: 'Asa Stone', at: ports.now() } }];
    expect(await observations(ann, ann)).toMatchObject({ rows, signsAs: null });
    expect(await inspect('observations')).toMatchObject({
      rows,
      teamName: 'Harbour Kitchen',
      asOf: '2027-01-11',
    });
    expect((await teamDataOf(ports, ann.uid)).observations).toMatchObject(rows);
    expect((await teamDataOf(ports, asa.uid)).signedIn).toEqual([{ team: 'Harbour Kitchen', people: 1 }]);
    await deleteAccount(ann);
    expect((await inspect('observations')).rows).toEqual([]);
  });

  it('sign a standard off only while the latest one that stands says so', async () => {
    const { asa, max, ann, teamId, observe, observations } = await staffedTeam(backend);
    const signedOff = async () =>
      (await db.doc(`users/${ann.uid}/signOffs/${teamId}`).get()).get('standards');
    const strike = (by) =>
      change(by, { action: 'strikeOut', teamId, memberId: ann.uid, observationId: 'later' });
    await observe(asa, ann);
    await observe(asa, ann, { observedOn: '2027-01-02', met: false });
    expect(await signedOff()).toMatchObject([{ standard: 7 }]);
    await observe(max, ann, { observedOn: '2027-01-11', met: false }, 'later');
    expect(await signedOff()).toEqual([]);

    await refused(strike(asa), 'forbidden');
    await strike(max);
    expect(await signedOff()).toMatchObject([{ signed: { name: 'Asa Stone' } }]);
    expect((await observations(ann, ann)).rows[0]).toMatchObject({
      note: '',
      struckOut: { name: 'Max Mead' },
    });
  });

  it('are refused with a bad field, or for someone who has left', async () => {
    const { asa, ann, teamId, observe } = await staffedTeam(backend);
    for (const bad of [
      { standard: 17 },
      { observedOn: '2027-01-12' },
      { observedOn: '2025-12-31' },
      { note: ' ' },
      { note: 'a'.repeat(1001) },
    ])
      await refused(observe(asa, ann, bad), 'invalid');
    await change(ann, { action: 'leave', teamId });
    await refused(observe(asa, ann), 'notFound');
  });

  it('are paged by person and date, with none lost or repeated', async () => {
    const { asa, ann, bo, observe, inspect } = await staffedTeam(backend);
    await observe(asa, bo);
    for (let day = 0; day < PAGE_ROWS + 1; day += 1)
      await observe(asa, ann, { observedOn: `2026-12-${30 - (day % 13)}` });
    const first = await inspect('observations');
    const second = await inspect('observations', { after: first.next });
    expect(second).toMatchObject({ rows: [{ observedOn: '2026-12-30' }, { name: 'Bo Brown' }], next: null });
    expect(new Set([...first.rows, ...second.rows].map(({ id }) => id)).size).toBe(PAGE_ROWS + 2);
  });
});

describe('names', () => {
  it('Promise: past records keep the name of the day, and show the change', async () => {
    const { asa, ann, workWaiting, observe, inspect, rename } = await staffedTeam(backend);
    const { signOff, rows } = await workWaiting();
    await signOff(asa);
    await observe(asa, ann);
    setTime('2027-02-01T12:00Z');
    await rename(ann, 'Bo Brown');
    await rename(asa, 'Priya Nair');

    for (const part of ['training', 'observations']) {
      const [record] = (await inspect(part, { search: 'brown' })).rows;
      expect([record.name, nameChangeOf(record)]).toEqual([
        'Ann Ashby',
        'Changed name to Bo Brown on 1 Feb 2027',
      ]);
      expect(JSON.stringify(record)).toContain('Asa Stone');
    }
    expect(nameChangeOf((await rows()).find(({ uid }) => uid === ann.uid))).toBe('Earlier name: Ann Ashby');
  });

  it('shows a change that was made between leaving and joining again', async () => {
    const { ann, teamId, code, assign, records, rename } = await staffedTeam(backend);
    const { finish, rows } = await assign();
    await finish(ann);
    await change(ann, { action: 'leave', teamId });
    await rename(ann, 'Bo Brown');
    expect((await records()).map(nameChangeOf)).toEqual(['']);
    await join(ann, code);
    expect(await records()).toMatchObject([{ name: 'Ann Ashby', renamed: { now: 'Bo Brown' } }]);
    expect(nameChangeOf((await rows()).find(({ uid }) => uid === ann.uid))).toBe('Earlier name: Ann Ashby');
  });
});

it('exports both the pass and its renewal in the pass’s last 30 days', async () => {
  const {
    members: [ann],
    manager,
    assign,
    overview,
  } = await backend.newTeam('Ann');
  const { key, finish } = await assign({ renewMonths: 12 });
  await finish(ann, 80);
  setTime('2028-01-01T12:00Z');
  await overview();
  const { csv } = await read(manager, exportView, { view: 'export', ...key });
  const [headings, cells] = csv.split('\n').map((line) => line.split(','));
  expect(Object.fromEntries(headings.map((heading, place) => [heading, cells[place]]))).toMatchObject({
    ...{ Status: 'Expiring', 'Progress %': '100', 'Score %': '80', Attempts: '1', Completed: '2027-01-11' },
    ...{
      'Next due': '2028-01-11',
      'Renewal progress %': '0',
      'Renewal score %': '',
      'Renewal attempts': '0',
    },
    ...{ Team: 'Harbour Kitchen', 'As of': '2028-01-01' },
  });
});

it('shows a reviewer that work is from someone who has taken a colleague’s name', async () => {
  const { ann, workWaiting, rename, queue } = await staffedTeam(backend);
  await workWaiting();
  await rename(ann, 'Bo Brown');
  expect(await queue()).toMatchObject([{ name: 'Bo Brown', renamed: { first: 'Ann Ashby' } }]);
});
