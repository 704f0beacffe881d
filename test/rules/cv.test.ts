import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { CV_PATH } from '@stepwell/domain/cv/savedCv';
import { beforeEach, it } from 'vitest';
import { freshRules } from '../support/rules';

const { as, seed } = await freshRules();
const cvAs = (uid) => as(uid).doc(`users/sam/${CV_PATH}`);

beforeEach(() => seed({ 'users/sam': { v: 1 }, 'users/kim': { v: 1, role: 'manager' } }));

it('lets only its owner read or write a CV', async () => {
  await assertSucceeds(
    cvAs('sam').set({ v: 1, phone: '07700 900123', entries: { a: null }, hidden: { a: true } }),
  );
  await assertSucceeds(cvAs('sam').get());
  for (const other of ['kim', null]) {
    await assertFails(cvAs(other).get());
    await assertFails(cvAs(other).update({ phone: '' }));
    await assertFails(cvAs(other).delete());
  }
});

it.each([{ supportNeeds: ['adhd'] }, { profile: 'x'.repeat(601) }, { hidden: { a: 'yes' } }])(
  'refuses change %#',
  (change) => assertFails(cvAs('sam').set({ v: 1, ...change })),
);
