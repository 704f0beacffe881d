import { conceptsMatching, growthDays, linkedTo, palaceOn } from '@stepwell/domain/palace/graph';
import { expect, it } from 'vitest';
import { day, palaceWith } from './palaces';

const palace = palaceWith([
  {
    label: 'Sauté safely',
    links: { c1: { strength: 0.1, madeOn: day(2) }, gone: { strength: 1, madeOn: day(9) } },
  },
  { label: 'Store food', metOn: day(1), links: { c2: { strength: 0.4, madeOn: day(5) } } },
  { label: 'Use ratios', metOn: day(5), courseId: 'maths', moduleTitle: 'Everyday numbers' },
]);

it('leaves out a link to a concept that is not there', () => expect(palace.links).toHaveLength(2));

it('tells apart modules of two courses that share an id', () => expect(palace.modules).toHaveLength(2));

it('replays growth one day at a time', () => {
  const sizes = [null, ...growthDays(palace)]
    .map((date) => palaceOn(palace, date))
    .map(({ concepts, links }) => `${concepts.length}+${links.length}`);
  expect(sizes).toEqual(['0+0', '1+0', '2+0', '2+1', '3+2']);
});

it('finds links from either end, the strongest first', () => {
  expect(linkedTo(palace, 'c1').map(({ concept }) => concept.id)).toEqual(['c2', 'c0']);
});

it.each([
  ['  ', ['c0', 'c1', 'c2']],
  ['SAUTE', ['c0']],
  ['numbers ratio', ['c2']],
  ['.*', []],
])('searches names and modules for "%s"', (typed, ids) => {
  expect(conceptsMatching(palace, typed).map(({ id }) => id)).toEqual(ids);
});
