import { atLocalTime, localDateOf } from '../core/dates';
import { countOf } from '../core/wording';
import type { LivePathway } from './livePathway';
import { sessionDates, sessionsOn } from './schedule';
import { isRunUp } from './timetable';

/** iOS keeps only the 64 soonest. The app tops the list up whenever it is opened. */
export const MAX_PENDING_REMINDERS = 64;

export interface Reminder {
  /** Epoch milliseconds. */
  at: number;
  /** Null for a step of the route. */
  pathwayId: string | null;
  title: string;
  body: string;
}

/** The reminders that should be pending now: one for each time slot, on each planned day whose work is not done. */
export function upcomingReminders(
  livePathways: readonly LivePathway[],
  now: Date,
  others: Reminder[] = [],
): Reminder[] {
  const byTime = new Map<number, Reminder>();
  for (const reminder of livePathways.flatMap((livePathway) => remindersFor(livePathway, now))) {
    if (!byTime.has(reminder.at)) byTime.set(reminder.at, reminder);
  }
  const soonerFirst = (a: Reminder, b: Reminder) => a.at - b.at;
  // `others` come only once, so daily ones never crowd them out.
  return [...others, ...[...byTime.values()].sort(soonerFirst)]
    .slice(0, MAX_PENDING_REMINDERS)
    .sort(soonerFirst);
}

function remindersFor(
  { pathway, status, segments, progress, sessionMinutes, selfStudy, timetable }: LivePathway,
  now: Date,
): Reminder[] {
  if (status !== 'active' && status !== 'completed') return [];
  const today = localDateOf(now);
  // Twice the limit, because an intensive plan puts two sessions on some dates.
  const planned = sessionDates(today, 2 * MAX_PENDING_REMINDERS, pathway);
  const isFinished = status === 'completed';
  const dates = new Set(isFinished ? timetable.filter(isRunUp).map(({ date }) => date) : planned);
  const { lastStudied } = progress;
  if (lastStudied?.date === today && lastStudied.sessions >= sessionsOn(today, pathway)) dates.delete(today);
  const work =
    selfStudy || segments.length > 0 ? `about ${countOf(sessionMinutes, 'minute')}` : 'your next assessment';
  return [...dates]
    .flatMap((date) => pathway.timeSlots.map((time) => atLocalTime(date, time).getTime()))
    .filter((at) => at > now.getTime())
    .map((at) => ({
      at,
      pathwayId: pathway.id,
      title: 'Your next step is ready',
      body: `${pathway.title}: ${isFinished ? 'practice for your exam' : work}.`,
    }));
}
