import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { ROUTE_PATH, savedRouteSchema } from '@stepwell/domain/routes/savedRoute';
import {
  AGE_BANDS,
  HIGHEST_ANSWERS,
  startingPointSchema,
  SUBJECT_ANSWERS,
} from '@stepwell/domain/routes/startingPoint';
import { beforeEach, expect, it } from 'vitest';
import { aPathwayCourse } from '../support/livePathways';
import { freshRules } from '../support/rules';

const PATH = `users/sam/${ROUTE_PATH}`;
const statedOn = '2027-01-11';
const { as, seed } = await freshRules();
const save = (uid, change) =>
  as(uid)
    .doc(PATH)
    .set({ v: 1, ...change }, { merge: true });
const pathway = (more) => ({ ...aPathwayCourse().pathway, heldConceptIds: ['m0c0', 'm0c1'], ...more });
const changePathway = (id, change, uid = 'sam') => as(uid).doc(`users/sam/pathways/${id}`).update(change);

beforeEach(() =>
  seed({
    'users/sam': { v: 1 },
    'users/kim': { v: 1 },
    'users/sam/pathways/begun': pathway({ status: 'active' }),
    'users/sam/pathways/done': pathway({ status: 'completed' }),
  }),
);

it('lets only its owner make, change or read a route', async () => {
  const choice = { jobId: 'nurse', wayId: 'university' };
  await assertFails(save('kim', choice));
  await assertFails(save(null, choice));
  await assertSucceeds(save('sam', choice));
  await assertFails(save('kim', { jobId: null }));
  await assertFails(as('kim').doc(PATH).get());
  await assertSucceeds(save('sam', { jobId: null, wayId: null }));
});

it('takes every answer that the app offers, and no other', async () => {
  const offered = {
    age: Object.keys(AGE_BANDS),
    english: Object.keys(SUBJECT_ANSWERS),
    maths: Object.keys(SUBJECT_ANSWERS),
    highest: Object.keys(HIGHEST_ANSWERS),
    nation: startingPointSchema.shape.nation.unwrap().options,
  };
  for (const [field, answers] of Object.entries(offered)) {
    for (const answer of answers) await assertSucceeds(save('sam', { start: { statedOn, [field]: answer } }));
    await assertFails(save('sam', { start: { [field]: 'other' } }));
  }
});

it('keeps up to 300 marks, and an unreadable one spoils no other', async () => {
  await assertFails(
    save('sam', { marks: Object.fromEntries(Array.from({ length: 301 }, (_, at) => [`s${at}`, {}])) }),
  );
  await save('sam', { marks: { dbs: { title: 'DBS check', level: 0, ticked: true }, odd: 7 } });
  const { marks } = savedRouteSchema.parse((await as('sam').doc(PATH).get()).data());
  expect([marks.dbs.ticked, marks.odd.ticked]).toEqual([true, false]);
});

it('lets a learner bring lessons back to a begun pathway, but skip no more', async () => {
  await assertFails(changePathway('begun', { heldConceptIds: ['m0c0', 'm1c0'] }));
  await assertFails(changePathway('done', { heldConceptIds: ['m0c0'] }));
  await assertSucceeds(changePathway('begun', { heldConceptIds: ['m0c0'] }));
});

it('lets only its owner put a pathway away', async () => {
  await assertFails(changePathway('done', { putAway: true }, 'kim'));
  await assertSucceeds(changePathway('done', { putAway: true }));
});
