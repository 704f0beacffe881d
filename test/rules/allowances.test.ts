import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { usageNow } from '@stepwell/domain/ai/budget';
import { it } from 'vitest';
import { freshRules } from '../support/rules';

const { as, seed } = await freshRules();
const unspent = usageNow(null, Date.now());

it.each([
  ['users/sam/usage/ai', unspent],
  [`aiUsage/${unspent.date}/shards/0`, { v: 2, all: {}, unverified: {} }],
  ['aiHealth/model', { v: 1, notBefore: Date.now() }],
])('a learner cannot make, reset or remove %s, even in the server’s own shape', async (path, record) => {
  const document = as('sam').doc(path);
  await seed({ 'users/sam': { v: 1 } });
  await assertSucceeds(as('sam').doc('users/sam').get());
  await assertFails(document.set(record));
  await seed({ [path]: record });
  await assertFails(document.update(record));
  await assertFails(document.delete());
});
