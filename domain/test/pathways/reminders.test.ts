import { expect, it } from 'vitest';
import { aLivePathway, aLog, aPathwayCourse, eventOf } from '../../../test/support/livePathways';
import { upcomingReminders } from '../../src/pathways/reminders';
import { applyEvent } from '../../src/progress/reducer';
import { NO_PROGRESS } from '../../src/progress/state';

const evenings = aPathwayCourse({ weekdays: [1, 3, 5], timeSlots: ['18:00'] });
const timesAt = (now, livePathways) =>
  upcomingReminders(livePathways, new Date(now)).map(({ at }) => new Date(at).toISOString().slice(0, 16));

it('gives one reminder a slot, even when two pathways share it', () => {
  const livePathway = aLivePathway('2027-01-11', evenings);
  expect(timesAt('2027-01-11T09:00Z', [livePathway, livePathway]).slice(0, 3)).toEqual([
    '2027-01-11T18:00',
    '2027-01-13T18:00',
    '2027-01-15T18:00',
  ]);
});

it('skips a day whose lesson is done, and keeps the local time when the clocks change', () => {
  const studied = applyEvent(NO_PROGRESS, eventOf(aLog('a', '2027-03-24', ['m0c0l0'])));
  const times = timesAt('2027-03-24T08:00Z', [aLivePathway('2027-03-24', evenings, studied)]);
  expect(times.slice(0, 3)).toEqual(['2027-03-26T18:00', '2027-03-29T17:00', '2027-03-31T17:00']);
});

it.each(['2027-01-11', '2027-03-15'])('keeps the soonest 64 pending on %s', (today) => {
  const twiceDaily = aPathwayCourse({ weekdays: [1, 2, 3, 4, 5, 6, 7], timeSlots: ['08:00', '19:00'] });
  const times = timesAt(`${today}T07:00Z`, [aLivePathway(today, twiceDaily)]);
  expect(times).toHaveLength(64);
  expect(times.slice(0, 2)).toEqual([`${today}T08:00`, `${today}T19:00`]);
  expect(new Set(times.map((time) => time.slice(0, 10))).size).toBe(32);
});

it.each(['draft', 'paused', 'completed'])('gives none for a %s pathway', (status) => {
  expect(timesAt('2027-01-11T09:00Z', [aLivePathway('2027-01-11', aPathwayCourse({ status }))])).toEqual([]);
});
