import { zodResolver } from '@hookform/resolvers/zod';
import { teamNameSchema } from '@stepwell/domain/teams/team';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChangeTeam } from '../../hooks/teams/useChangeTeam';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { FormTextField } from '../kit/FormTextField';

interface TeamNameSheetProps {
  action: 'create' | 'rename';
  teamId: string;
  name?: string;
  onDone?: () => void;
  onClose: () => void;
}

const WORDS = {
  create: { title: 'Create a team', confirmLabel: 'Create team' },
  rename: { title: 'Rename the team', confirmLabel: 'Save name' },
};

export function TeamNameSheet({ action, teamId, name = '', onDone, onClose }: TeamNameSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: teamNameSchema })),
    defaultValues: { name },
  });
  const save = useChangeTeam(() => {
    onClose();
    onDone?.();
  });
  const submit = () => void handleSubmit((values) => save.mutate({ action, teamId, ...values }))();
  return (
    <ConfirmSheet
      {...WORDS[action]}
      message="People see this name before they join, and beside the training that you assign."
      busy={save.isPending}
      error={save.error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
