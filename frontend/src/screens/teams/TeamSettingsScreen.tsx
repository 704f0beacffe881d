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
import { useGo } from '../../navigation/useGo';

type SheetName = keyof typeof SETTING_SHEETS;
type SettingRow = RowWords & { sheet: SheetName };

const STEP_DOWN: SettingRow = {
  sheet: 'StepDown',
  icon: 'exit',
  hue: 'amber',
  title: 'Give up your role',
  detail: 'The team and its records stay.',
};

function settingsOf({ closedOn, joinCode, isMember, role, managerCount }: TeamOverview): SettingRow[] {
  const stepDown = role === 'assessor' || managerCount > 1 ? [STEP_DOWN] : [];
  if (role === 'assessor') return stepDown;
  if (closedOn) {
    const detail = 'Remove it and all its records, permanently.';
    return [...stepDown, { sheet: 'Erase', icon: 'trash', hue: 'danger', title: 'Delete the team', detail }];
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
      detail: 'Make a member a manager in your place.',
    },
    ...stepDown,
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
  const go = useGo();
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
              {team.role === 'manager' && !team.closedOn && (
                <ListRow
                  icon="shield-checkmark"
                  hue="purple"
                  title="Managers and assessors"
                  detail="Choose who runs the team, and who signs off."
                  onPress={() => go.to('TeamStaff', { teamId })}
                />
              )}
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
