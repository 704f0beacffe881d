import { useChangeTeam } from '../../../hooks/teams/useChangeTeam';
import { ErrorNotice, Notice } from '../../kit/Notice';

export function UnfinishedDelivery(key: { teamId: string; assignmentId: string }) {
  const finish = useChangeTeam();
  const start = () => finish.mutate({ action: 'finishDelivery', ...key });
  if (finish.error) return <ErrorNotice error={finish.error} onRetry={start} />;
  if (finish.isPending) return <Notice message="Sending it to everyone. A large team can take a minute." />;
  return (
    <Notice
      kind="warning"
      message="Your last change has not reached everyone yet. Nobody will get it twice."
      action={{ label: 'Finish now', onPress: start }}
    />
  );
}
