import fc from 'fast-check';
import { expect, it } from 'vitest';
import { editCost } from '../../src/search/text/editCost';
import { rootOf } from '../../src/core/stems';
import { soundOf } from '../../src/search/text/sounds';

const distinct = (words: string, keyOf: (word: string) => string) =>
  new Set(words.split(' ').map(keyOf)).size;

it.each([
  'manage manages managing manager management',
  'care carer caring',
  'plasterer plastering',
  'electrician electrical electricity',
  'psychology psychologist',
])('gives one root to: %s', (words) => {
  expect(distinct(words, rootOf)).toBe(1);
});

it.each(['nurse nursery', 'car care', 'animal animation', 'engine engineer', 'hospital hospitality'])(
  'keeps apart: %s',
  (words) => {
    expect(distinct(words, rootOf)).toBe(2);
  },
);

it.each([
  'psychology sikolojy',
  'solicitor solisita',
  'technician teknishun',
  'maths mafs',
  'writing riting',
])('hears one sound in: %s', (words) => {
  expect(distinct(words, soundOf)).toBe(1);
});

it('costs nothing only for the same word, and gives up only past its limit', () => {
  const word = fc.stringMatching(/^[abdelst]{1,6}$/);
  fc.assert(
    fc.property(word, word, fc.constantFrom(0.7, 1.4, 2.75), (typed, meant, limit) => {
      const cost = editCost(typed, meant, Infinity);
      expect(cost === 0).toBe(typed === meant);
      expect(editCost(typed, meant, limit)).toBe(cost > limit ? Infinity : cost);
    }),
  );
});
