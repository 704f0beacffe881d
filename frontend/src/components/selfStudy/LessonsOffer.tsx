import { isSameGoal } from '@stepwell/domain/goals/suggestions';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { useGoalCourse } from '../../hooks/goals/useGoalCourse';
import { useCreatePathway } from '../../hooks/pathways/usePathwayActions';
import { useOpenPathways } from '../../hooks/pathways/usePathways';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { RowBody } from '../kit/ListRow';
import { ErrorNotice } from '../kit/Notice';

/** Nothing, until a course or a model arrives for the goal. */
export function LessonsOffer({ pathway }: { pathway: Pathway }) {
  const go = useGo();
  const create = useCreatePathway();
  const course = useGoalCourse(pathway).data;
  const isTaken = useOpenPathways().data?.some(
    (other) => other.id !== pathway.id && isSameGoal(other, pathway),
  );
  // The new pathway is listed just before its plan opens, so this stays until then.
  if (!course || (isTaken && !create.isPending)) return null;
  return (
    <Card>
      <RowBody
        icon="sparkles"
        hue="amber"
        title="This goal now has lessons"
        detail="They get their own pathway. Your cards, ratings and evidence stay in this one."
      />
      <ErrorNotice error={create.error} />
      <Button
        kind="secondary"
        label="Take the lessons"
        busy={create.isPending}
        onPress={() => create.mutate(pathway, { onSuccess: ({ id }) => go.to('Plan', { pathwayId: id }) })}
      />
    </Card>
  );
}
