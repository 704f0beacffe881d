import { dateInWords } from '@stepwell/domain/core/dateWords';
import { localDateOf, localTimeOf } from '@stepwell/domain/core/dates';
import { upcomingReminders } from '@stepwell/domain/pathways/reminders';
import { useNow } from '../app/useToday';
import { useLivePathways } from '../pathways/usePathways';

/** When the plans would next remind the learner, in words, or null if they never would. */
export function useNextReminder(): string | null {
  const [next] = upcomingReminders(useLivePathways().data ?? [], new Date(useNow()));
  if (!next) return null;
  const at = new Date(next.at);
  return `${dateInWords(localDateOf(at), 'withWeekday')} at ${localTimeOf(at)}`;
}
