import { GoalPicker } from '../../components/goals/GoalPicker';
import { ListCard } from '../../components/kit/Card';
import { ListRow } from '../../components/kit/ListRow';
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
      <ListCard>
        <ListRow
          icon="layers"
          hue="teal"
          title="Set up an induction"
          detail="Assign several courses together, with one due date."
          onPress={() => go.to('AssignInduction', { teamId })}
        />
      </ListCard>
      <GoalPicker
        onPick={({ goalType, goalRef }) => go.to('AssignTraining', { teamId, goalType, goalRef })}
      />
    </Screen>
  );
}
