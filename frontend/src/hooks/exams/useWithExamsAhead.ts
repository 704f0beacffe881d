import { addDays } from '@stepwell/domain/core/dates';
import { PATHWAYS, pathwaySchema, type Pathway } from '@stepwell/domain/pathways/pathway';
import type { Progress } from '@stepwell/domain/progress/state';
import { useMemo } from 'react';
import type { Loading } from '../../utils/loading';
import { useOwnCollection } from '../app/useOwnData';
import { useToday } from '../app/useToday';

/** Only these completed pathways are read, so the cost does not grow with a learner's history. */
const RECENT = { count: 4, days: 366 };

/** The open pathways, and any that is completed while its exam is still to come. */
export function useWithExamsAhead(
  open: Loading<Pathway[]>,
  progress: Progress | undefined,
): Loading<Pathway[]> {
  const today = useToday();
  const ids = Object.values(progress?.pathways ?? {})
    .filter(({ completedOn }) => completedOn && completedOn > addDays(today, -RECENT.days))
    .sort((a, b) => b.revision - a.revision)
    .slice(0, RECENT.count)
    .map(({ id }) => id)
    .sort()
    .join();
  const wanted = useMemo(() => ({ where: { id: ids.split(',') }, limit: RECENT.count }), [ids]);
  const completed = useOwnCollection(PATHWAYS, wanted, pathwaySchema, ids !== '').data;
  const data = useMemo(() => {
    const ahead = (completed ?? []).filter(
      ({ id, examDate }) => examDate && examDate >= today && !open.data?.some((other) => other.id === id),
    );
    return ahead.length > 0 ? open.data?.concat(ahead) : open.data;
  }, [open.data, completed, today]);
  return { ...open, data };
}
