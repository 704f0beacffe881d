import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { useGo } from '../../navigation/useGo';
import { useLeaveDiscover } from '../discover/useLeaveDiscover';
import { useChoosePathway } from '../pathways/useChosenPathway';
import { useCreatePathway } from '../pathways/usePathwayActions';
import { useOpenPathways } from '../pathways/usePathways';
import { isSameGoal } from '@stepwell/domain/goals/suggestions';

/** The pathway to this goal that the learner chose and has already begun. Lessons can follow self-study, so it is the newest. */
export function useBegunPathway(goal: GoalKey): Pathway | undefined {
  return useOpenPathways()
    .data?.filter((pathway) => isSameGoal(pathway, goal) && pathway.status !== 'draft' && !pathway.assignment)
    .sort((a, b) => b.createdAt - a.createdAt)[0];
}

/** Leads to the plan of a new pathway, or to the pathway that is already under way. */
export function useStartGoal(goal: GoalKey) {
  const go = useGo();
  const choose = useChoosePathway();
  const create = useCreatePathway();
  const begun = useBegunPathway(goal);
  const leaveDiscover = useLeaveDiscover();

  function open({ id, status }: Pathway) {
    leaveDiscover();
    if (status === 'draft') return go.to('Plan', { pathwayId: id });
    choose(id);
    go.to('Pathway');
  }

  const startThen = (onCreated?: () => void) =>
    create.mutate(goal, {
      onSuccess(pathway) {
        onCreated?.();
        open(pathway);
      },
    });

  return {
    startThen,
    begun: begun !== undefined,
    start: () => (begun ? open(begun) : startThen()),
    starting: create.isPending,
    error: create.error,
  };
}
