import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { LIKES_PATH } from '@stepwell/domain/suggestions/likes';
import { beforeEach, it } from 'vitest';
import { freshRules } from '../support/rules';

const PATH = `users/sam/${LIKES_PATH}`;

const { as, seed } = await freshRules();
const save = (uid, change) =>
  as(uid)
    .doc(PATH)
    .set({ v: 1, ...change }, { merge: true });

beforeEach(() => seed({ 'users/sam': { v: 1 }, 'users/kim': { v: 1, role: 'manager' } }));

it('lets only the learner answer cards, save jobs and read them', async () => {
  await assertSucceeds(save('sam', { activities: { tools: 'yes' } }));
  await assertSucceeds(save('sam', { jobs: { chef: 'saved', vet: 'notForMe', nurse: null } }));
  await assertSucceeds(as('sam').doc(PATH).get());
  for (const uid of ['kim', null]) {
    await assertFails(save(uid, { jobs: { chef: null } }));
    await assertFails(as(uid).doc(PATH).get());
  }
});

it.each([
  ['an unknown answer', { activities: { tools: 'love' } }],
  ['an unknown opinion', { jobs: { chef: true } }],
  ['a key that is no id', { jobs: { 'head chef': 'saved' } }],
  ['too many jobs', { jobs: Object.fromEntries(Array.from({ length: 1001 }, (_, job) => [job, 'saved'])) }],
  ['another field', { role: 'manager' }],
])('refuses %s', (_, change) => assertFails(save('sam', change)));
