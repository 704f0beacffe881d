import type { TeamOverview } from '@stepwell/domain/teams/views';
import { EmptyState } from '../kit/EmptyState';
import { Dashboard } from './dashboard/Dashboard';
import { InviteCard } from './InviteCard';
import { NeedHelp } from './NeedHelp';

/** With no assignment chosen it shows the oldest open one, so the first screen stays the same from day to day. */
export function TrainingTab({ team, assignmentId }: { team: TeamOverview; assignmentId?: string }) {
  const { assignments } = team;
  const assignment =
    assignments.find(({ id }) => id === assignmentId) ??
    assignments.filter(({ withdrawnOn }) => !withdrawnOn).at(-1) ??
    assignments[0];
  if (assignment)
    return (
      <>
        <NeedHelp teamId={team.id} />
        <Dashboard key={assignment.id} team={team} assignment={assignment} />
      </>
    );
  return (
    <>
      <InviteCard name={team.name} joinCode={team.joinCode} />
      <EmptyState
        icon="school"
        title="No training yet"
        message={
          team.closedOn
            ? 'Nothing was assigned in this team.'
            : 'Assign a goal with a due date. You can do it now, and people get it when they join.'
        }
      />
    </>
  );
}
