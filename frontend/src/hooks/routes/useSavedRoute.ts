import { markChange, type MarkChange } from '@stepwell/domain/routes/marks';
import type { Milestone } from '@stepwell/domain/routes/route';
import { NO_ROUTE, ROUTE_PATH, savedRouteSchema, type SavedRoute } from '@stepwell/domain/routes/savedRoute';
import type { StartingPoint } from '@stepwell/domain/routes/startingPoint';
import type { DocumentData } from '../../services/services';
import type { Loading } from '../../utils/loading';
import { useOwnDocument } from '../app/useOwnData';
import { useSave } from '../app/useSave';
import { useToday } from '../app/useToday';

export function useSavedRoute(): Loading<SavedRoute> {
  const saved = useOwnDocument(ROUTE_PATH, savedRouteSchema);
  return { ...saved, data: saved.data === null ? NO_ROUTE : saved.data };
}

/** Each resolves to whether the change was kept. Only what changed is sent, so two devices' changes merge. */
export function useSaveRoute() {
  const save = useSave();
  const today = useToday();
  const hasStart = !!useSavedRoute().data?.start;
  const change = (label: string, data: DocumentData) => save(label, ROUTE_PATH, { v: 1, ...data });
  return {
    choose: (choice: Pick<SavedRoute, 'jobId' | 'wayId'>) => change('Your route', choice),
    // The date is the age's, by which the learner grows older.
    setStart: (answers: Partial<StartingPoint>) =>
      change('Your starting point', {
        start: { ...answers, ...((!hasStart || answers.age) && { statedOn: today }) },
      }),
    mark: (step: Milestone, said: MarkChange) =>
      change(`Step: ${step.title}`, { marks: markChange(step, said) }),
  };
}
