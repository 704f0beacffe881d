import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { refusedChanges } from '../support/oddValues';
import { ownRecords } from '../support/ownRecords';
import { freshRules } from '../support/rules';

const { as, seed } = await freshRules();
const RECORDS = ownRecords('sam');

it('knows every collection that a learner can write', () => {
  const blocks = readFileSync('firebase/firestore.rules', 'utf8').split('match /');
  const written = blocks.filter((block) => /allow [^:]*(create|update|write)/.test(block));
  const starts = written.map((block) => block.split(/[{ ]/)[0]);
  expect(starts.filter((start) => !RECORDS.some(({ path }) => path.includes(start)))).toEqual([]);
});

it.each(RECORDS)('accepts nothing at $path that its schema refuses', { timeout: 180_000 }, async (record) => {
  const { path, sound, created, allowedChange, unchecked = [] } = record;
  await seed({ 'users/sam': { v: 1 }, ...(!created && { [path]: sound }) });
  const document = as('sam').doc(path);
  const write = (change) =>
    document.set({ ...sound, ...change }).then(
      () => 'accepted',
      ({ code }) => code,
    );

  const changes = refusedChanges(record).filter((change) => !unchecked.some((field) => field in change));
  expect(changes).not.toEqual([]);
  for (const change of changes)
    expect(await write(change), inspect(change).slice(0, 200)).toBe('permission-denied');
  expect(await write(allowedChange)).toBe('accepted');
});
