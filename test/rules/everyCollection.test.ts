import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, expect, it } from 'vitest';
import { freshRules } from '../support/rules';
import { sourceFiles } from '../support/sourceFiles';

const within = (parent, collections) => collections.split(' ').map((name) => `${parent}/${name}/x`);

/** One document of every collection, by who may read it. What an owner may write is tested with each record. */
const READERS = {
  owner: [
    'users/sam',
    ...within(
      'users/sam',
      'profile choiceTimes pathways sessionLogs topicRatings studyCards attempts evidenceEntries progress concepts pathwayProgress sights sealedPapers signOffs signers usage limits marks mistakeReports',
    ),
  ],
  anyUser: ['courses/x', 'predictorWeights/x'],
  server: [
    ...'catalogue catalogueEditions catalogueDrafts declinedDrafts claims deletions jobs aiHealth aiUsage teams joinCodes'
      .split(' ')
      .map((name) => `${name}/x`),
    'writingJobs/x',
    'writingTurns/x',
    ...within('catalogueEditions/x', 'buckets searchWords searchTabs searchTabs/x/searchPages'),
    ...within('courses/x', 'parts lessonPlans quizBanks retiredTemplates published'),
    ...within('aiUsage/x', 'shards'),
    ...within('jobs/x', 'ledgers'),
    ...within(
      'teams/x',
      'members completions observations reviews tallies assignments leavers assignments/x/shelved assignments/x/standings assignments/x/tallies',
    ),
  ],
};
const documents = Object.entries(READERS).flatMap(([readers, paths]) => paths.map((path) => [path, readers]));

const { as, seed } = await freshRules();
await seed(
  Object.fromEntries(
    [...documents, ['users/kim']].map(([path]) => [path, { v: 1, userId: 'sam', managerId: 'sam' }]),
  ),
);

describe.each([
  ['its owner', 'sam', ['owner', 'anyUser']],
  ['another user', 'kim', ['anyUser']],
  ['nobody', null, []],
])('as %s', (_, uid, readable) => {
  const db = as(uid);
  it.each(documents)(
    '%s is read only by its readers (%s), and takes no write of a server’s field',
    async (path, readers) => {
      const document = db.doc(path);
      const mayList = uid === 'sam' && path.startsWith('users/sam/');
      await Promise.all([
        (readable.includes(readers) ? assertSucceeds : assertFails)(document.get()),
        (mayList ? assertSucceeds : assertFails)(document.parent.get()),
      ]);
      await assertFails(document.set({ role: 'manager', score: 100, mastery: 1 }, { merge: true }));
      await assertFails(document.parent.doc('new').set({ v: 1, userId: uid }));
      await assertFails(document.delete());
    },
  );
});

it.each(['kim', null])(
  'shows %s that an account has gone, and nothing else about any account',
  async (uid) => {
    const db = as(uid);
    await seed({ 'users/gone/profile/main': { v: 1 } });
    expect((await assertSucceeds(db.doc('users/gone').get())).exists).toBe(false);
    const reads = [
      db.doc('users/sam'),
      db.doc('users/sam/attempts/none'),
      db.doc('users/gone/profile/main'),
      db.doc('users/gone/attempts/none'),
      db.doc('deletions/gone'),
      db.collection('users/gone/profile'),
      db.collection('users').where('email', '==', 'nobody@example.test'),
      db.collectionGroup('profile'),
    ];
    await Promise.all(reads.map((read) => assertFails(read.get())));
  },
);

it('covers every collection that the source names', () => {
  const covered = documents.flatMap(([path]) => path.split('/'));
  const naming =
    /(?:\.collection(?:Group)?\(['`](\w+)|(?:\.doc\(|ownRef\([^'`)]*|(?:_PATH|Path) = [^'`;]*)['`](\w+)\/)/g;
  const named = sourceFiles('backend/src', 'domain/src').flatMap(([, text]) =>
    [...text.matchAll(naming)].map(([, a, b]) => a ?? b),
  );
  expect(named).toContain('joinCodes');
  expect(named.filter((name) => !covered.includes(name))).toEqual([]);
});
