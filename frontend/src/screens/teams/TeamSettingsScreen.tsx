import { teamView } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { ListCard } from '../../components/kit/Card';
import { ListRow } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/kit/Screen';
import { Section } from '../../components/kit/Section';
import { SETTING_SHEETS } from '../../components/teams/SettingSheets';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { RouteProps } from '../../navigation/routes';

export function TeamSettingsScreen({
  route: {
    params: { teamId },
  },
}: RouteProps<'TeamSettings'>) {
  const source = useTeamView(teamView, { view: 'team', teamId });
  const [opened, open] = useState<keyof typeof SETTING_SHEETS | null>(null);
  const SettingSheet = opened && SETTING_SHEETS[opened];
  return (
    <Screen
      title="Team settings"
      instruction="Press the change that you want. You will be asked to confirm it."
      back
    >
      <Loadable source={source}>
        {(team) => (
          <Section title={team.name}>
            {team.closedOn ? (
              <ListCard>
                <ListRow
                  icon="trash"
                  hue="danger"
                  title="Delete the team"
                  detail="Remove it and all its records, permanently."
                  onPress={() => open('Erase')}
                />
              </ListCard>
            ) : (
              <>
                <ListCard>
                  <ListRow
                    icon="create"
                    title="Rename the team"
                    detail="Members see the new name at once."
                    onPress={() => open('Rename')}
                  />
                  <ListRow
                    icon="key"
                    hue="teal"
                    title="Replace the code"
                    detail={`The code is ${team.joinCode} now.`}
                    onPress={() => open('ReplaceCode')}
                  />
                  {!team.isMember && (
                    <ListRow
                      icon="school"
                      hue="blue"
                      title="Take the training too"
                      detail="Join your own team as a member."
                      onPress={() => open('TakePart')}
                    />
                  )}
                </ListCard>
                <ListCard>
                  <ListRow
                    icon="swap-horizontal"
                    hue="amber"
                    title="Hand over the team"
                    detail="Make one of its members the manager."
                    onPress={() => open('HandOver')}
                  />
                  <ListRow
                    icon="archive"
                    hue="danger"
                    title="Close the team"
                    detail="End all its training and keep the records."
                    onPress={() => open('Close')}
                  />
                </ListCard>
              </>
            )}
            {SettingSheet && <SettingSheet team={team} onClose={() => open(null)} />}
          </Section>
        )}
      </Loadable>
    </Screen>
  );
}
