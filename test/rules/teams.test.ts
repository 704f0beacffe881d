import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, it } from 'vitest';
import { freshRules } from '../support/rules';

const { as, seed } = await freshRules();

const TEAM_DOCUMENTS = {
  'joinCodes/K7MP4X': { teamId: 'kitchen' },
  'teams/kitchen': {
    managerId: 'manager',
    otherManagerIds: ['secondManager'],
    assessorIds: ['assessor'],
    joinCode: 'K7MP4X',
  },
  'teams/kitchen/tallies/0': { sums: { members: 1 } },
  'teams/kitchen/members/member': { uid: 'member' },
  'teams/kitchen/reviews/one': { uid: 'member' },
  'teams/kitchen/observations/one': { uid: 'member' },
  'teams/kitchen/completions/one': { uid: 'formerMember' },
  'teams/kitchen/assignments/food': { dueDate: '2027-06-30' },
  'teams/kitchen/assignments/food/standings/member': { uid: 'member' },
  'teams/kitchen/assignments/food/tallies/0': { sums: {} },
};

const PEOPLE = ['manager', 'secondManager', 'assessor', 'member', 'formerMember', 'otherManager', 'stranger'];
const PATHWAY = 'users/member/pathways/assigned';
const WRONG_CODES = 'users/member/limits/joinCodes';

await seed({
  ...TEAM_DOCUMENTS,
  ...Object.fromEntries(
    PEOPLE.map((uid) => [
      `users/${uid}`,
      { displayName: uid, role: /manager/i.test(uid) ? 'manager' : 'learner' },
    ]),
  ),
  'teams/bar': { managerId: 'otherManager' },
  [WRONG_CODES]: { times: [1, 2, 3] },
  [PATHWAY]: {
    assignment: { id: 'food', teamId: 'kitchen', teamName: 'Kitchen', dueDate: '2027-06-30' },
    requiredAssessmentIds: ['quiz'],
    heldConceptIds: [],
    weekdays: [1],
    timeSlots: ['19:00'],
    sessionMinutes: 10,
    pace: 'steady',
    moduleIds: ['one'],

    examDate: null,
    characterId: 'coach',
    status: 'active',
    startDate: '2027-01-11',
    projectedEnd: '2027-03-01',
  },
});

describe.each([...PEOPLE, null])('%s', (uid) => {
  it('cannot read, list or write any team document or code', async () => {
    const db = as(uid);
    const tries = Object.keys(TEAM_DOCUMENTS).flatMap((path) => {
      const ref = db.doc(path);
      const own = db.collectionGroup(ref.parent.id).where('uid', '==', uid);
      return [
        ref.get(),
        ref.parent.get(),
        own.get(),
        ref.set({ uid }),
        ref.parent.add({ uid }),
        ref.delete(),
      ];
    });
    await Promise.all(tries.map((attempt) => assertFails(attempt)));
  });
});

it.each(['member', 'manager', 'assessor'])('does not let the %s write a role or a sign-off', async (uid) => {
  const db = as(uid);
  await assertFails(db.doc('teams/kitchen').update({ otherManagerIds: [uid] }));
  for (const path of ['users/member/signOffs/kitchen', 'users/member/signers/kitchen_assessor']) {
    await assertFails(db.doc(path).set({ v: 1, teamId: 'kitchen' }));
    await assertFails(db.doc(path).delete());
  }
});

it.each(['manager', 'secondManager', 'assessor'])('keeps a member’s own records from the %s', async (uid) => {
  const db = as(uid);
  const collections = ['profile', 'pathways', 'pathwayProgress', 'sessionLogs', 'attempts', 'progress'];
  await Promise.all(collections.map((name) => assertFails(db.collection(`users/member/${name}`).get())));
  await assertFails(db.doc('users/member').get());
  await assertFails(db.doc(PATHWAY).update({ pace: 'intensive' }));
});

it('lets a member change the plan of an assigned pathway, and none of its terms', async () => {
  const pathway = as('member').doc(PATHWAY);
  await assertSucceeds(pathway.update({ pace: 'light' }));
  await assertFails(pathway.update({ 'assignment.dueDate': '2028-01-01' }));
  await assertFails(pathway.update({ assignment: null }));
  await assertFails(pathway.update({ requiredAssessmentIds: [] }));
  await assertFails(pathway.update({ heldConceptIds: ['hazards'] }));
  await assertFails(pathway.update({ status: 'completed' }));
});

it('lets nobody make themselves a manager or clear their wrong guesses', async () => {
  const db = as('member');
  await assertFails(db.doc('users/member').update({ role: 'manager' }));
  await assertFails(db.doc(WRONG_CODES).set({ times: [] }));
  await assertFails(db.doc(WRONG_CODES).delete());
});
