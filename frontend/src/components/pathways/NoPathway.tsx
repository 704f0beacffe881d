import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../kit/EmptyState';
import type { IconName } from '../kit/Icon';

/** For a screen that has nothing to show until the learner has chosen a goal. */
export function NoPathway({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  const go = useGo();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Find a goal', onPress: () => go.to('GoalSearch') }}
    />
  );
}
