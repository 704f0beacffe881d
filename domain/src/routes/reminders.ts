import { atLocalTime } from '../core/dates';
import type { Reminder } from '../pathways/reminders';
import type { Marks } from './marks';
import type { Route } from './route';

/** Colleges and employers are open by then. */
const TIME = '09:00';

/** One for each unfinished step that the learner has dated. */
export function stepReminders({ milestones }: Route, marks: Marks, now: Date): Reminder[] {
  return milestones
    .flatMap(({ id, title, action, doneBy }) => {
      const due = !doneBy && marks[id]?.due;
      return due && action
        ? { at: atLocalTime(due, TIME).getTime(), pathwayId: null, title, body: `${action}.` }
        : [];
    })
    .filter(({ at }) => at > now.getTime());
}
