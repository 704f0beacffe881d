import { reminders } from '../../src/services/device/reminders';
import { notificationCentre } from '../support/notifications';

const at = (...times: number[]) =>
  times.map((time) => ({ at: time, pathwayId: 'p', title: 'Ready', body: 'Maths' }));

test('replacements that overlap leave only the last, on a channel that exists', async () => {
  expect(await reminders.access({ ask: false })).toBe('denied');
  expect(await reminders.access({ ask: true })).toBe('granted');
  await Promise.all([at(1, 2, 3), at(1, 2, 3), at(4, 5)].map(reminders.replaceAll));
  const [channelId] = notificationCentre.channels;
  expect(notificationCentre.pending.map(({ trigger }) => trigger)).toEqual([
    { type: 'date', date: 4, channelId },
    { type: 'date', date: 5, channelId },
  ]);
});
