import { defaultSchedule, type Rhythm } from '@stepwell/domain/pathways/schedule';
import { useToday } from '../app/useToday';
import { useJourneys } from '../pathways/usePathways';

/** How often and how long the learner studies: as on their most pressing pathway, or else as a new plan would start. */
export function useOwnRhythm(): { rhythm: Rhythm; planTitle: string | null } {
  const today = useToday();
  const journey = useJourneys().data?.find(({ status }) => status !== 'draft');
  if (!journey) return { rhythm: defaultSchedule(today), planTitle: null };
  return {
    rhythm: { ...journey.pathway, sessionMinutes: journey.sessionMinutes },
    planTitle: journey.pathway.title,
  };
}
