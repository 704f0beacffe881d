import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { memoryAfterRecall } from '@stepwell/domain/selfStudy/cards';
import { it } from 'vitest';
import { freshRules } from '../support/rules';
import { aStudyCard } from '../support/studyCards';

const { as, seed } = await freshRules();
await seed({ 'users/sam': { v: 1 }, 'users/kim': { v: 1 } });

it.each([
  ['studyCards/a', aStudyCard('a'), { memory: memoryAfterRecall({ memory: null }, 'forgot', 1) }],
  ['topicRatings/p', { v: 1, ratings: { cells: 'notYet' } }, { ratings: { genes: 'confident' } }],
])('only its owner writes %s', async (path, whole, change) => {
  for (const data of [whole, change]) {
    const write = (uid) => as(uid).doc(`users/sam/${path}`).set(data, { merge: true });
    await assertFails(write('kim'));
    await assertFails(write(null));
    await assertSucceeds(write('sam'));
  }
});

it('limits a card’s words, and keeps it on its pathway', async () => {
  const card = as('sam').doc('users/sam/studyCards/b');
  await assertFails(card.set(aStudyCard('b', { front: 'x'.repeat(301) })));
  await assertFails(card.set(aStudyCard('b', { back: 'x'.repeat(1001) })));
  await assertSucceeds(card.set(aStudyCard('b', { front: 'é'.repeat(300), back: '水'.repeat(1000) })));
  await assertFails(card.update({ pathwayId: 'other' }));
  await assertSucceeds(card.update({ removed: true, front: '', back: '' }));
});

it('takes no rating that claims a skill was shown', () =>
  assertFails(
    as('sam')
      .doc('users/sam/topicRatings/q')
      .set({ v: 1, ratings: { cells: 'shown' } }),
  ));
