import { HOUR_MS } from '@stepwell/domain/core/dates';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { isUnderWay } from '@stepwell/domain/pathways/livePathway';
import { useQueries } from '@tanstack/react-query';
import { keepNotes } from '../../services/tutors/courseNotes';
import { useLearner } from '../app/useLearner';
import { useLivePathways } from '../pathways/usePathways';

/** Keeps these courses' notes on the device, so that the tutor knows all of each with no connection. */
export function useKeptNotes(outlines: CourseOutline[]): void {
  const { store, server } = useLearner();
  useQueries({
    queries: [...new Map(outlines.map((outline) => [outline.id, outline])).values()].map((outline) => ({
      queryKey: ['tutorNotes', outline.id, outline.contentStamp],
      queryFn: () => keepNotes(store, server, outline),
      staleTime: HOUR_MS,
      retry: false,
      notifyOnChangeProps: [],
    })),
  });
}

export function useNotesAhead(): void {
  const taught = (useLivePathways().data ?? []).filter((each) => isUnderWay(each) && !each.selfStudy);
  useKeptNotes(taught.map(({ outline }) => outline));
}
