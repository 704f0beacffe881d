import { countOf, factLine } from '@stepwell/domain/core/wording';
import { myTeamsView } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { ListCard } from '../../components/kit/Card';
import { EmptyState } from '../../components/kit/EmptyState';
import { ListRow } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/kit/Screen';
import { Section } from '../../components/kit/Section';
import { TeamNameSheet } from '../../components/teams/TeamNameSheet';
import { reviewFigure, shortDate } from '../../components/teams/teamWords';
import { useServices } from '../../hooks/app/useServices';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { useGo } from '../../navigation/useGo';

export function TeamsScreen() {
  const go = useGo();
  const { newId } = useServices();
  const teams = useTeamView(myTeamsView, { view: 'myTeams' }, 'kept');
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
            {managed.length > 0 && (
              <Section title="Teams you manage">
                <ListCard>
                  {managed.map(({ id, name, closedOn, memberCount, reviewCount }) => (
                    <ListRow
                      key={id}
                      icon={closedOn ? 'archive' : 'stats-chart'}
                      hue={closedOn ? 'neutral' : 'accent'}
                      title={name}
                      detail={
                        closedOn
                          ? `Closed ${shortDate(closedOn)} · records kept`
                          : factLine(
                              countOf(memberCount, 'member'),
                              reviewCount > 0 && `${reviewFigure(reviewCount)} to review`,
                            )
                      }
                      onPress={() => go.to('Team', { teamId: id })}
                    />
                  ))}
                </ListCard>
              </Section>
            )}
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
          onDone={() => go.to('Team', { teamId: newTeamId })}
          onClose={() => setNewTeamId(null)}
        />
      )}
    </Screen>
  );
}
