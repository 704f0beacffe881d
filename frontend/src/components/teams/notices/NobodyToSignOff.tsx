import { useAccount } from '../../../hooks/profile/useAccount';
import { useMyTeams } from '../../../hooks/teams/useTeamView';
import { useGo } from '../../../navigation/useGo';
import { Notice } from '../../kit/Notice';

function ForManager({ teamId }: { teamId?: string }) {
  const go = useGo();
  const teams = useMyTeams().data?.managed ?? [];
  return teams
    .filter(({ id, needsSigner }) => needsSigner && id === (teamId ?? id))
    .map(({ id, name }) => (
      <Notice
        key={id}
        kind="warning"
        icon="person-add"
        title="Nobody can sign off your work yet"
        message={`You are the only manager of ${name}, and you cannot sign off your own work. Make someone else an assessor or a manager.`}
        action={{ label: 'Choose someone', onPress: () => go.to('TeamStaff', { teamId: id }) }}
      />
    ));
}

/** Tells a team's only manager that their own work is waiting for nobody. With no id, it covers all their teams. */
export function NobodyToSignOff({ teamId }: { teamId?: string }) {
  return useAccount().data?.role === 'manager' ? <ForManager teamId={teamId} /> : null;
}
