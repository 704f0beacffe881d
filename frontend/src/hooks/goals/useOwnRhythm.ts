import { defaultSchedule, type Rhythm } from '@stepwell/domain/pathways/schedule';
import { useToday } from '../app/useToday';
import { useLivePathways } from '../pathways/usePathways';

/** How often and how long the learner studies: as on their most pressing pathway, or else as a new plan would start. */
export function useOwnRhythm(): { rhythm: Rhythm; planTitle: string | null } {
  const today = useToday();
  const livePathway = useLivePathways().data?.find(({ status }) => status !== 'draft');
  if (!livePathway) return { rhythm: defaultSchedule(today), planTitle: null };
  return {
    rhythm: { ...livePathway.pathway, sessionMinutes: livePathway.sessionMinutes },
    planTitle: livePathway.pathway.title,
  };
}
