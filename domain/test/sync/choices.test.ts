import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/core/dates';
import { changedFields, laterChoices } from '../../src/sync/choices';
import { redated, trueTime } from '../../src/sync/clock';

const now = Date.parse('2027-01-11T12:00:00Z');
const YEARS = 2000 * DAY_MS;

it('ends with each field’s latest choice, in whatever order the changes arrive', () => {
  const choice = fc.record({ at: fc.nat(), change: fc.dictionary(fc.constantFrom(...'abc'), fc.nat()) });
  fc.assert(
    fc.property(fc.uniqueArray(choice, { selector: ({ at }) => at }), (arrivals) => {
      const document = {};
      let times = {};
      for (const { at, change } of arrivals) {
        const standing = laterChoices(change, times, { at, now });
        Object.assign(document, standing.change);
        times = standing.times;
      }
      const inOrder = [...arrivals].sort((a, b) => a.at - b.at);
      expect(document).toEqual(Object.assign({}, ...inOrder.map(({ change }) => change)));
    }),
  );
});

it.each([
  ['a key does not return to a map that was cleared later', { answers: { a: '1' } }, { '/answers': now }, {}],
  ['a map is not cleared of a later key', { answers: {} }, { '/answers/a': now }, {}],
  [
    'a time that has not come overrules nothing',
    { pace: 'light' },
    { '/pace': now + YEARS },
    { pace: 'light' },
  ],
])('%s', (_, change, times, standing) => {
  expect(laterChoices(change, times, { at: now - 1, now }).change).toEqual(standing);
});

it('saves only the fields that a form changed', () => {
  expect(changedFields({ days: [1], exam: null, pace: 'a' }, { days: [1], exam: null, pace: 'b' })).toEqual({
    pace: 'b',
  });
});

it.each([
  ['is right', now - DAY_MS, now, now - DAY_MS],
  ['is an hour ahead', now - DAY_MS + HOUR_MS, now + HOUR_MS, now - DAY_MS],
  ['is three days ahead', now + DAY_MS, now + 3 * DAY_MS, now - 2 * DAY_MS],
  ['is years behind', now - YEARS - DAY_MS, now - YEARS, now - DAY_MS],
  ['was ahead, and has been put right', now + YEARS, now, now],
  ['was right, and is now ahead', now - DAY_MS, now + YEARS, now - DAY_MS],
])('finds the true time when the clock %s', (_, claimed, device, actual) => {
  expect(trueTime(claimed, { device, server: now })).toBe(actual);
});

it('corrects what was read from a wrong clock, and nothing that the learner chose', () => {
  const claimed = Date.parse('2031-03-04T12:00:00Z');
  const kept = { examDate: '2027-06-01', text: '2031-03-04', resetAt: 0, consentAt: now - DAY_MS };
  expect(
    redated({ ...kept, localDate: '2031-03-04', messages: [{ at: claimed - 5 }] }, claimed, now),
  ).toEqual({
    ...kept,
    localDate: '2027-01-11',
    messages: [{ at: now - 5 }],
  });
});
