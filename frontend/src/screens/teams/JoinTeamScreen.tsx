import { zodResolver } from '@hookform/resolvers/zod';
import type { OutputOf } from '@stepwell/domain/core/callable';
import type { joinTeam } from '@stepwell/domain/teams/changes';
import { JOIN_CODE_LENGTH, joinCodeSchema } from '@stepwell/domain/teams/joinCode';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { FormTextField } from '../../components/kit/FormTextField';
import { ErrorNotice, Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { useToast } from '../../components/kit/Toast';
import { Banner } from '../../components/teams/Banner';
import { WHAT_IS_SHARED, WhatIsShared } from '../../components/teams/WhatIsShared';
import { useJoinTeam } from '../../hooks/teams/useChangeTeam';
import { useGo } from '../../navigation/useGo';

interface PreviewProps {
  code: string;
  team: OutputOf<typeof joinTeam>;
  onBack: () => void;
}

function Preview({ code, team: { teamId, teamName, managerName, staff }, onBack }: PreviewProps) {
  const go = useGo();
  const toast = useToast();
  const join = useJoinTeam();

  function onSuccess() {
    toast.show(`You have joined ${teamName}.`);
    go.instead('Membership', { teamId });
  }

  return (
    <Screen
      title="Before you join"
      instruction="Check that this is your team, and read what your manager will see. Then press Join this team."
      speech={`${teamName}, managed by ${managerName}.\n${WHAT_IS_SHARED}`}
      back={onBack}
      footer={
        <>
          <ErrorNotice error={join.error} />
          <Button
            label="Join this team"
            busy={join.isPending}
            onPress={() => join.mutate({ code, confirm: true }, { onSuccess })}
          />
        </>
      }
    >
      <Banner lead={`Code ${code}`} detail={`Managed by ${managerName}`} title={teamName} />
      <WhatIsShared staff={staff} />
    </Screen>
  );
}

export function JoinTeamScreen() {
  const go = useGo();
  const find = useJoinTeam();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ code: joinCodeSchema })),
    defaultValues: { code: '' },
  });
  const submit = () => void handleSubmit(({ code }) => find.mutate({ code, confirm: false }))();
  const team = find.data;
  if (find.isSuccess && team?.outcome === 'preview')
    return <Preview code={find.variables.code} team={team} onBack={find.reset} />;

  return (
    <Screen
      title="Join a team"
      instruction="Type the code from your manager. Then press Find the team."
      back
      footer={<Button label="Find the team" busy={find.isPending} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="code"
        label="Team code"
        hint={`It has ${JOIN_CODE_LENGTH} letters and numbers. Your manager can give it to you.`}
        icon="key"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={find.error} />
      {team && (
        <Notice
          kind="good"
          message={`You are already a member of ${team.teamName}.`}
          action={{
            label: 'Open the team',
            onPress: () => go.instead('Membership', { teamId: team.teamId }),
          }}
        />
      )}
      <EmptyState
        icon="shield-checkmark"
        hue="teal"
        title="Nothing is shared yet"
        message="First you will see the team’s name, and exactly what its manager can see. Then you decide."
      />
    </Screen>
  );
}
