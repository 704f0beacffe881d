import { listOf } from '@stepwell/domain/core/wording';
import { useAccount } from '../../../hooks/profile/useAccount';
import { useMyTeams } from '../../../hooks/teams/useTeamView';
import { useGo } from '../../../navigation/useGo';
import { Notice } from '../../kit/Notice';

const namesOf = (teams: { name: string }[]) => listOf(teams.map(({ name }) => name));

/** What deleting this account does to each team in which it has a role. */
export function TeamsAfterDeletion() {
  const go = useGo();
  const isManager = useAccount().data?.role === 'manager';
  const teams = useMyTeams().data?.managed;
  const lost = teams?.filter(({ role, managerCount }) => role === 'manager' && managerCount === 1);
  const kept = teams?.filter((team) => !lost?.includes(team)) ?? [];
  return (
    <>
      {(lost ? lost.length > 0 : isManager) && (
        <Notice
          kind="warning"
          title="A team with no other manager is deleted too"
          message={`${lost ? `You are the only manager of ${namesOf(lost)}. ` : ''}Training records go with the team. Members keep their own work. To keep an open team, add a manager first.`}
          action={{ label: 'Open my teams', onPress: () => go.to('Teams') }}
        />
      )}
      {kept.length > 0 && (
        <Notice
          icon="people"
          title="A team with another manager keeps its records"
          message={`Someone else manages ${namesOf(kept)}. Your sign-offs and observations stay, with their dates but without your name. Your comments on work are removed.`}
        />
      )}
    </>
  );
}
