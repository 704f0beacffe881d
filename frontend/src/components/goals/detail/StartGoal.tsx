import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { useStartGoal } from '../../../hooks/goals/useStartGoal';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { ErrorNotice } from '../../kit/Notice';

export function StartGoal({ goal, teachable }: { goal: GoalKey; teachable: boolean }) {
  const go = useGo();
  const { begun, start, starting, error } = useStartGoal(goal);
  if (!begun && !teachable)
    return (
      <Button
        kind="secondary"
        icon="search"
        label="Find another goal"
        onPress={() => go.backTo('GoalSearch')}
      />
    );
  return (
    <>
      <ErrorNotice error={error} />
      <Button label={begun ? 'Open my pathway' : 'Make this my goal'} busy={starting} onPress={start} />
    </>
  );
}
