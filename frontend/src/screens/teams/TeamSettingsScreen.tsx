import { teamView, type TeamOverview } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { ListCard } from '../../components/kit/Card';
import { ListRow, type RowWords } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { SETTING_SHEETS } from '../../components/teams/SettingSheets';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';

type SheetName = keyof typeof SETTING_SHEETS;
type SettingRow = RowWords & { sheet: SheetName };

function settingsOf({ closedOn, joinCode, isMember }: TeamOverview): SettingRow[] {
  if (closedOn) {
    const detail = 'Remove it and all its records, permanently.';
    return [{ sheet: 'Erase', icon: 'trash', hue: 'danger', title: 'Delete the team', detail }];
  }
  const settings: SettingRow[] = [
    { sheet: 'Rename', icon: 'create', title: 'Rename the team', detail: 'Members see the new name.' },
    {
      sheet: 'ReplaceCode',
      icon: 'key',
      hue: 'teal',
      title: 'Replace the code',
      detail: `The code is ${joinCode} now.`,
    },
    {
      sheet: 'TakePart',
      icon: 'school',
      hue: 'blue',
      title: 'Take the training too',
      detail: 'Join your own team as a member.',
    },
    {
      sheet: 'HandOver',
      icon: 'swap-horizontal',
      hue: 'amber',
      title: 'Hand over the team',
      detail: 'Make a member the manager.',
    },
    {
      sheet: 'Close',
      icon: 'archive',
      hue: 'danger',
      title: 'Close the team',
      detail: 'End its training and keep the records.',
    },
  ];
  return settings.filter(({ sheet }) => sheet !== 'TakePart' || !isMember);
}

export function TeamSettingsScreen({
  route: {
    params: { teamId },
  },
}: PropsOf<'TeamSettings'>) {
  const source = useTeamView(teamView, { view: 'team', teamId });
  const [opened, open] = useState<SheetName | null>(null);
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
            <ListCard>
              {settingsOf(team).map(({ sheet, ...words }) => (
                <ListRow key={sheet} {...words} onPress={() => open(sheet)} />
              ))}
            </ListCard>
            {SettingSheet && <SettingSheet team={team} onClose={() => open(null)} />}
          </Section>
        )}
      </Loadable>
    </Screen>
  );
}
