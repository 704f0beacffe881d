import { useState } from 'react';
import { ListCard } from '../../components/kit/Card';
import { EmptyState } from '../../components/kit/EmptyState';
import { ListRow } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { ManagedTeams } from '../../components/teams/ManagedTeams';
import { TeamNameSheet } from '../../components/teams/TeamNameSheet';
import { useServices } from '../../hooks/app/useServices';
import { useLeaveDiscover } from '../../hooks/discover/useLeaveDiscover';
import { useMyTeams } from '../../hooks/teams/useTeamView';
import { useGo } from '../../navigation/useGo';

export function TeamsScreen() {
  const go = useGo();
  const { newId } = useServices();
  const teams = useMyTeams();
  const leaveDiscover = useLeaveDiscover();
  const [newTeamId, setNewTeamId] = useState<string | null>(null);
  return (
    <Screen
      title="Teams"
      instruction="Press a team to open it. If your manager gave you a code, press Join a team. To train your own staff, press Create a team."
    >
      <Loadable source={teams} skeleton={[28, 140]}>
        {({ managed, joined }) => (
          <>
            {managed.length + joined.length === 0 && (
              <EmptyState
                icon="people"
                title="Training for work"
                message="In a team, a manager assigns training and sees who is up to date. Your own learning stays private."
              />
            )}
            <ManagedTeams />
            {joined.length > 0 && (
              <Section title="Teams you are in">
                <ListCard>
                  {joined.map(({ id, name, managerName }) => (
                    <ListRow
                      key={id}
                      icon="people"
                      hue="blue"
                      title={name}
                      detail={`Managed by ${managerName}`}
                      onPress={() => go.to('Membership', { teamId: id })}
                    />
                  ))}
                </ListCard>
              </Section>
            )}
          </>
        )}
      </Loadable>
      <Section title="Join or create">
        <ListCard>
          <ListRow
            icon="key"
            hue="teal"
            title="Join a team"
            detail="Enter the code from your manager."
            onPress={() => go.to('JoinTeam')}
          />
          <ListRow
            icon="add-circle"
            hue="amber"
            title="Create a team"
            detail="Assign training, and keep records that you can show an inspector."
            onPress={() => setNewTeamId(newId())}
          />
        </ListCard>
      </Section>
      {newTeamId && (
        <TeamNameSheet
          action="create"
          teamId={newTeamId}
          onDone={() => {
            leaveDiscover();
            go.to('Team', { teamId: newTeamId });
          }}
          onClose={() => setNewTeamId(null)}
        />
      )}
    </Screen>
  );
}
