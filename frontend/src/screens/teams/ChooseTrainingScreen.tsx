import { GoalPicker } from '../../components/goals/GoalPicker';
import { Screen } from '../../components/shell/Screen';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

export function ChooseTrainingScreen({
  route: {
    params: { teamId },
  },
}: PropsOf<'ChooseTraining'>) {
  const go = useGo();
  return (
    <Screen
      title="Choose training"
      instruction="Search for a qualification or a job. Press the one that your team should learn."
      back
    >
      <GoalPicker
        onPick={({ goalType, goalRef }) => go.to('AssignTraining', { teamId, goalType, goalRef })}
      />
    </Screen>
  );
}
