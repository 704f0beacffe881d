import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@stepwell/domain/account/account';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRename } from '../../hooks/settings/useAccountChanges';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { FormTextField } from '../kit/FormTextField';

const formSchema = z.object({ name: displayNameSchema });

export function NameSheet({ current, onClose }: { current: string; onClose: () => void }) {
  const { mutate, isPending, error } = useRename();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: current },
  });
  const submit = () => void handleSubmit(({ name }) => mutate(name, { onSuccess: onClose }))();
  return (
    <ConfirmSheet
      title="Change your name"
      message="It is on your record, and any team that you join sees it. A team’s past records keep your old name, and show the change."
      confirmLabel="Save name"
      busy={isPending}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
