import type { Assignment } from '@stepwell/domain/teams/assignment';
import { dashboardView, type TeamOverview } from '@stepwell/domain/teams/views';
import { useGo } from '../../../navigation/useGo';
import { useSetParams } from '../../../navigation/useSetParams';
import { useTeamView } from '../../../hooks/teams/useTeamView';
import { useTheme } from '../../../theme/useTheme';
import { Card, ListCard } from '../../kit/Card';
import { Row } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';
import { Loadable } from '../../kit/Loadable';
import { Notice } from '../../kit/Notice';
import { AssignmentHeader } from './AssignmentHeader';
import { HardestConcepts } from './HardestConcepts';
import { Standings } from './Standings';
import { StatusChart } from './StatusChart';
import { UnfinishedDelivery } from './UnfinishedDelivery';

export function Dashboard({ team, assignment }: { team: TeamOverview; assignment: Assignment }) {
  const key = { teamId: team.id, assignmentId: assignment.id };
  const dashboard = useTeamView(dashboardView, { view: 'dashboard', ...key });
  const go = useGo();
  const openCount = team.assignments.filter(({ withdrawnOn }) => !withdrawnOn).length;
  const setParams = useSetParams<'Team'>();
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: 340 * useTheme().textScale };
  return (
    <>
      <AssignmentHeader team={team} assignment={assignment} />
      {openCount > 1 && (
        <ListCard>
          <ListRow
            icon="grid"
            hue="teal"
            title="People by course"
            detail={`See your ${openCount} courses in one grid.`}
            onPress={() => go.to('TeamGrid', { teamId: team.id })}
          />
        </ListCard>
      )}
      {!assignment.delivered && <UnfinishedDelivery {...key} />}
      {team.memberCount === 0 && team.joinCode && (
        <Notice
          icon="key"
          title="Nobody is in this team yet"
          message={`Give people the code ${team.joinCode}.`}
          action={{ label: 'Invite people', onPress: () => setParams({ tab: 'people' }) }}
        />
      )}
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
