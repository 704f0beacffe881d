import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  makeDeleteAccount,
  finishDeletions,
  STALLED_DELETION_MS,
} from '@stepwell/backend/account/deleteAccount';
import { makeExportData, PAGE_BYTES } from '@stepwell/backend/account/exportData';
import { makeOpenAccount } from '@stepwell/backend/account/openAccount';
import { findAuthUser } from '@stepwell/backend/account/ports';
import { readAttempt } from '@stepwell/backend/assessments/attempts';
import { ownRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { readOpenReports } from '@stepwell/backend/courses/reports';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { exportData, gatherExport } from '@stepwell/domain/account/dataExport';
import { RECENT_SIGN_IN_MS } from '@stepwell/domain/account/deletion';
import { teamView } from '@stepwell/domain/teams/views';
import { afterAll, expect, it, vi } from 'vitest';
import { seedCatalogue } from '../../dev/catalogue/seed';
import { devPorts } from '../../dev/functions/ports';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { createTeam, teamCalls } from '../../dev/seed/teamCalls';
import { folderFileStore } from '../../dev/standIns/folderFileStore';
import { freshBackend } from '../support/backend';
import { busyLearner, CHAT, REPORTED } from '../support/busyLearner';
import { aLog } from '../support/livePathways';
import { tracesOf } from '../support/traces';

const { db, auth, now } = freshBackend();
const folder = mkdtempSync(join(tmpdir(), 'stepwell-account-'));
const ports = { ...devPorts(auth.app, {}), now, files: folderFileStore(folder) };
afterAll(() => rmSync(folder, { recursive: true }));
await seedCatalogue(db, ['food-safety', 'team-leading']);

const remove = (caller: Caller, keepSignIn = false) => makeDeleteAccount(ports).run(caller, { keepSignIn });
const reopen = (caller: Caller) =>
  makeOpenAccount(ports).run(caller, { displayName: 'Sam', ageConfirmed17: true });

async function exported(caller: Caller) {
  const pageBytes: number[] = [];
  const result = await gatherExport(async (input) => {
    const sent = JSON.stringify(await makeExportData(ports).run(caller, input));
    pageBytes.push(sent.length);
    return exportData.output.parse(JSON.parse(sent));
  }, now());
  return { ...result, pageBytes, file: JSON.parse(result.text) };
}

it('Acceptance 12: everything held is in the export, and none of it is left after deletion', async () => {
  const { learner, boss, colleague, bossTeamId, signedOff } = await busyLearner(ports);
  await ownRef(db, learner.uid, 'futureFeature/one').set({ v: 1, note: 'From a later release' });
  await ownRef(db, learner.uid, 'profile/cv').set({ v: 1, phone: '07700 900123' });
  const traces = await tracesOf(ports, learner);
  for (const place of [
    'file:',
    '/members/',
    '/standings/',
    '/completions/',
    '/reviews/',
    `${colleague.uid}/attempts/`,
  ])
    expect(traces).toContainEqual(expect.stringContaining(place));

  const { file, text } = await exported(learner);
  for (const path of traces.filter((trace) => trace.startsWith(`users/${learner.uid}/`)))
    expect(file.records).toHaveProperty(path.split('/').slice(2));
  expect(file).toMatchObject({
    account: { email: learner.email, createdAt: '2027-01-11T12:00:00.000Z' },
    signIn: { methods: [{ providerId: 'password' }] },
    files: [{ name: 'Rota.pdf', mime: 'application/pdf' }],
    teams: {
      managed: [{ name: 'Pastry Corner' }],
      memberships: [{ team: 'Harbour Kitchen' }],
      completions: [{}],
    },
    records: {
      profile: { main: { supportNeeds: ['dyscalculia'] }, cv: { phone: '07700 900123' } },
      usage: { ai: {} },
      mistakeReports: { report: {}, reply: REPORTED, mark: REPORTED },
    },
  });
  expect(text).toContain(CHAT);
  for (const secret of [boss.email, colleague.email, colleague.uid, 'passwordHash'])
    expect(text).not.toContain(secret);

  expect(await readOpenReports(db)).toHaveLength(3);
  await remove(learner);
  expect(await readOpenReports(db)).toEqual([]);
  expect(await findAuthUser(auth, learner.uid)).toBeUndefined();
  const { read, join: joinTeam } = teamCalls(ports);
  const team = await read(boss, teamView, { view: 'team', teamId: bossTeamId });
  const lateCalls = [
    () => reopen(learner),
    () => startPathway(ports, learner, 'food-safety'),
    () => createTeam(ports, learner, 'Too late'),
    () => joinTeam(learner, team.joinCode ?? ''),
  ];
  for (const call of lateCalls) await expect(call()).rejects.toMatchObject({ kind: 'signedOut' });
  await Promise.allSettled([
    makeSyncProgress(ports).run(learner, { sinceRevision: 0 }),
    joinTeam(learner, 'AAAAAA'),
  ]);

  expect(await tracesOf(ports, learner)).toEqual([]);
  expect(await tracesOf(ports, { ...learner, email: 'Okafor' })).toEqual([]);
  expect(await readAttempt(db, colleague.uid, signedOff.id)).toMatchObject({ status: 'passed' });
  expect((await exported(colleague)).files).toHaveLength(1);
});

it('can be run again after failing at each step, and never reopens in between', async () => {
  const learner = await createLearner(ports);
  await startPathway(ports, learner, 'food-safety');
  await createTeam(ports, await createLearner(ports), 'Harbour Kitchen', [learner]);
  await ports.files.write(`users/${learner.uid}/uploads/stray`, Buffer.from('%PDF-'));
  const breaks = [
    () => vi.spyOn(db, 'runTransaction'),
    () => vi.spyOn(ports.files, 'removeAll'),
    () => vi.spyOn(db, 'recursiveDelete'),
    () => vi.spyOn(auth, 'deleteUser'),
  ];
  for (const spyOnStep of breaks) {
    const step = spyOnStep().mockRejectedValueOnce(new Error('Outage'));
    await expect(remove(learner)).rejects.toThrow('Outage');
    step.mockRestore();
    await expect(reopen(learner)).rejects.toMatchObject({ kind: 'conflict' });
  }
  await remove(learner, true);
  expect(await findAuthUser(auth, learner.uid)).toBeDefined();
  await remove(learner);
  await remove(learner);
  expect([await findAuthUser(auth, learner.uid), await tracesOf(ports, learner)]).toEqual([undefined, []]);
});

it('is finished by the server when it stops partway and the learner never returns', async () => {
  const learner = await createLearner(ports);
  await ownRef(db, learner.uid, 'sessionLogs/chat').set({ messages: [CHAT] });
  const outage = vi.spyOn(ports.files, 'removeAll').mockRejectedValueOnce(new Error('Outage'));
  await expect(remove(learner, true)).rejects.toThrow('Outage');
  outage.mockRestore();
  const finishAfter = (ms) => finishDeletions({ ...ports, now: () => now() + ms });

  await finishAfter(0);
  expect(await findAuthUser(auth, learner.uid)).toBeDefined();
  await finishAfter(STALLED_DELETION_MS);
  expect([await findAuthUser(auth, learner.uid), await tracesOf(ports, learner)]).toEqual([undefined, []]);
});

it('removes nothing without a recent sign-in', async () => {
  const learner = await createLearner(ports);
  await expect(remove({ ...learner, signedInAt: now() - RECENT_SIGN_IN_MS - 1 })).rejects.toMatchObject({
    kind: 'forbidden',
  });
  expect((await exported(learner)).counts).toEqual({ profile: 2 });
  expect((await findAuthUser(auth, learner.uid))?.customClaims).toBeUndefined();
});

it('exports two years of daily chats whole, in pages that fit a callable', async () => {
  const learner = await createLearner(ports);
  const messages = Array.from({ length: 10 }, () => ({
    role: 'learner',
    text: 'word '.repeat(200),
    at: now(),
  }));
  const writer = db.bulkWriter();
  for (let day = 0; day < 730; day += 1)
    void writer.create(
      ownRef(db, learner.uid, `sessionLogs/day${day}`),
      aLog(`day${day}`, '2027-01-11', [], { messages }),
    );
  void writer.create(ownRef(db, learner.uid, 'usage/ai'), { v: 1 });
  await writer.close();

  const { file, counts, pageBytes } = await exported(learner);
  expect(counts).toEqual({ profile: 2, sessionLogs: 730, usage: 1 });
  expect(Object.keys(file.records.sessionLogs)).toHaveLength(730);
  expect(pageBytes).toHaveLength(5);
  expect(Math.max(...pageBytes)).toBeLessThan(PAGE_BYTES * 1.01);
});
