import type { Guide } from '@stepwell/domain/careers/guide';
import { PATHWAYS, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import type { Route } from '@stepwell/domain/routes/route';
import { goalTeaching, withFinished } from '@stepwell/domain/routes/study';
import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../../components/kit/Notice';
import { useToast } from '../../components/kit/Toast';
import { useGo } from '../../navigation/useGo';
import { ownPath } from '../../services/outbox/item';
import { useLearner } from '../app/useLearner';
import { useLeaveDiscover } from '../discover/useLeaveDiscover';
import { useChoosePathway } from '../pathways/useChosenPathway';
import { useCreatePathway } from '../pathways/usePathwayActions';
import { ALL_COMPLETED } from '../pathways/usePathways';
import { useProgress } from '../progress/useProgress';
import { useSaveRoute } from './useSavedRoute';
import { usePathwayFinder } from './useStudy';

export function useShowRoute() {
  const go = useGo();
  const choose = useChoosePathway();
  return () => {
    choose(null, 'route');
    go.to('Pathway');
  };
}

/** Saves a route, and leads to the plan for its first step in Stepwell unless that is under way. */
export function useStartRoute(job: Guide) {
  const jobId = job.id;
  const { uid, server } = useLearner();
  const go = useGo();
  const toast = useToast();
  const showRoute = useShowRoute();
  const { choose } = useSaveRoute();
  const create = useCreatePathway();
  const pathwayFor = usePathwayFinder(jobId);
  const leaveDiscover = useLeaveDiscover();
  const hasFinishedAny = !!useProgress().data?.summary.totals.pathwaysCompleted;

  async function draftFor(route: Route) {
    const stored = hasFinishedAny ? await server.list(ownPath(uid, PATHWAYS), ALL_COMPLETED) : {};
    const finished = Object.values(stored).flatMap((each) => pathwaySchema.safeParse(each).data ?? []);
    const step = withFinished(route, finished, jobId).startHere;
    if (!step || (pathwayFor(step)?.status ?? 'draft') !== 'draft') return null;
    return create.mutateAsync({ ...goalTeaching(step, jobId), job });
  }

  const { mutate: start, isPending: starting } = useMutation({
    async mutationFn(route: Route) {
      if (!(await choose({ jobId, wayId: route.wayId }))) return;
      leaveDiscover();
      const draft = await draftFor(route);
      if (draft) go.to('Plan', { pathwayId: draft.id });
      else showRoute();
    },
    onError(error) {
      showRoute();
      toast.show(`Your route is saved. ${messageOf(error)}`);
    },
  });
  return { start, starting };
}
