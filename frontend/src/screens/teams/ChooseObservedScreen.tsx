import { ListScreen } from '../../components/teams/ListScreen';
import { ObserveTab } from '../../components/teams/observations/ObserveTab';
import type { PropsOf } from '../../navigation/params';

/** A manager's way to the list that an assessor has as a tab. */
export function ChooseObservedScreen({ route: { params } }: PropsOf<'ChooseObserved'>) {
  return (
    <ListScreen
      title="Observe"
      instruction="Press a person to read their observations, or to record one."
      back
    >
      <ObserveTab team={{ id: params.teamId }} />
    </ListScreen>
  );
}
