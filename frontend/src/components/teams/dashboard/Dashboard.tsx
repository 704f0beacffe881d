import type { Assignment } from '@stepwell/domain/teams/assignment';
import { dashboardView, type TeamOverview } from '@stepwell/domain/teams/views';
import { useTeamView } from '../../../hooks/teams/useTeamView';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Row } from '../../kit/Layout';
import { Loadable } from '../../kit/Loadable';
import { AssignmentHeader } from './AssignmentHeader';
import { HardestConcepts } from './HardestConcepts';
import { Standings } from './Standings';
import { StatusChart } from './StatusChart';
import { UnfinishedDelivery } from './UnfinishedDelivery';

export function Dashboard({ team, assignment }: { team: TeamOverview; assignment: Assignment }) {
  const key = { teamId: team.id, assignmentId: assignment.id };
  const dashboard = useTeamView(dashboardView, { view: 'dashboard', ...key });
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: 340 * useTheme().textScale };
  return (
    <>
      <AssignmentHeader team={team} assignment={assignment} />
      {!assignment.delivered && <UnfinishedDelivery {...key} />}
      <Loadable source={dashboard} skeleton={[240, 56, 120]}>
        {({ totals, hardest }) => (
          <>
            <Row wrap gap="lg" align="stretch">
              <Card style={half}>
                <StatusChart totals={totals} asOf={assignment.withdrawnOn ?? team.today} />
              </Card>
              <Card style={half}>
                <HardestConcepts concepts={hardest} />
              </Card>
            </Row>
            <Standings {...key} totals={totals} />
          </>
        )}
      </Loadable>
    </>
  );
}
