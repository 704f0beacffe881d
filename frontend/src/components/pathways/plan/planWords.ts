import { WEEKDAY_NAMES } from '@stepwell/domain/core/dateWords';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { Plan } from '@stepwell/domain/pathways/pathway';
import { sessionsPerWeek } from '@stepwell/domain/pathways/schedule';

const PACE_MEANS = {
  light: 'every other day that you chose',
  steady: 'one on each day that you chose',
  intensive: 'a second one on every other day that you chose',
};

export function describePace(plan: Plan): string {
  const weekly = sessionsPerWeek(plan);
  const count = Number.isInteger(weekly)
    ? `${countOf(weekly, 'session')} a week`
    : `${countOf(2 * weekly, 'session')} a fortnight`;
  return `${count}: ${PACE_MEANS[plan.pace]}.`;
}

export function describeDays({ weekdays, timeSlots }: Plan): string {
  const days = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1)).map((name) =>
    name.slice(0, 3),
  );
  return `${days.length === 7 ? 'Every day' : listOf(days)} at ${listOf(timeSlots)}`;
}
