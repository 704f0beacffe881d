import { dateInWords } from '@stepwell/domain/core/dateWords';
import { localDateOf, localTimeOf } from '@stepwell/domain/core/dates';
import { useNow } from '../app/useToday';
import { useRemindersAfter } from '../pathways/useReminders';

/** When the plans would next remind the learner, in words, or null if they never would. */
export function useNextReminder(): string | null {
  const remindersAfter = useRemindersAfter();
  const [next] = remindersAfter(new Date(useNow())) ?? [];
  if (!next) return null;
  const at = new Date(next.at);
  return `${dateInWords(localDateOf(at), 'withWeekday')} at ${localTimeOf(at)}`;
}
