import { makeExportData } from '@stepwell/backend/account/exportData';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { gatherExport } from '@stepwell/domain/account/dataExport';
import { standingsView } from '@stepwell/domain/teams/views';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { seedCatalogue } from '../../dev/catalogue/seed';
import { devPorts } from '../../dev/functions/ports';
import { createLearner } from '../../dev/seed/learners';
import { builtInGoal, startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { assignGoal, createTeam, FIRST_PAGE, teamCalls } from '../../dev/seed/teamCalls';
import { freshBackend } from '../support/backend';
import { refusedChanges } from '../support/oddValues';
import { ownRecords } from '../support/ownRecords';

const { db, auth, now } = freshBackend();
const ports = { ...devPorts(auth.app, {}), now };
await seedCatalogue(db, ['food-safety', 'team-leading']);

const CASES = [
  ['pathways/other', { examDate: '2027-02-30', status: 'active' }],
  ['pathways/other', { timeSlots: ['08:00 09:00'] }],
  ['profile/main', { puzzleAnswers: { a: 1 } }],
  ['profile/skills', { pastJobs: ['a b'] }],
  ['sessionLogs/other', { answers: [{ seconds: NaN, link: db.doc('a/b') }] }],
  // The rules check every field of an account, so only the records beneath one can be bad.
  ...ownRecords('sam')
    .slice(1)
    .flatMap((record) =>
      fc
        .sample(fc.constantFrom(...refusedChanges(record)), 2)
        .map((change) => [record.path.replace('users/sam/', ''), change]),
    ),
];

it.each(CASES)('a bad record at %s spoils no sync, pathway, team or export (%#)', async (place, change) => {
  const [sam, manager] = await Promise.all([createLearner(ports), createLearner(ports)]);
  const food = await startPathway(ports, sam, 'food-safety');
  const { path, sound } = ownRecords(sam.uid, food.pathway).find((record) => record.path.endsWith(place));
  await db.doc(path).set({ ...sound, ...change });

  await study(ports, sam, food, ['2027-01-11']);
  const { changes } = await makeSyncProgress(ports).run(sam, { sinceRevision: 0 });
  expect(changes.summary.totals.sessions).toBe(1);

  const goal = await builtInGoal(ports, 'team-leading');
  expect((await startPathway(ports, sam, goal)).pathway).toMatchObject(goal);

  const team = await createTeam(ports, manager, 'Kitchen', [sam]);
  const assigned = await assignGoal(ports, team, { ...goal, dueDate: '2027-03-01' });
  const query = { view: 'standings', ...assigned, ...FIRST_PAGE };
  expect((await teamCalls(ports).read(manager, standingsView, query)).rows).toHaveLength(1);

  const { text } = await gatherExport(async (input) => {
    const page = await makeExportData(ports).run(sam, input);
    // A callable carries only what JSON can.
    expect(JSON.parse(JSON.stringify(page))).toEqual(page);
    return page;
  }, now());
  expect(JSON.parse(text).records).toHaveProperty(place.split('/'));
});
