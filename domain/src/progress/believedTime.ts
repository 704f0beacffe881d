import { addDays, type LocalDate } from '../core/dates';
import { ukDateOf } from '../core/ukTime';

/**
 * Work is dated by the learner's own clock, so a late log fills its gap. But no time zone is more than a
 * day ahead of the UK: a later date is a wrong clock, which would hold the streak still until it came.
 */
export function believedTime(claimed: { at: number; localDate: LocalDate }, now: number) {
  const today = ukDateOf(now);
  return claimed.localDate > addDays(today, 1)
    ? { at: now, localDate: today }
    : { at: claimed.at, localDate: claimed.localDate };
}
