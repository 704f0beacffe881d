import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../kit/FormTextField';
import { IconButton } from '../kit/IconButton';

export const EMAIL_FIELD = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      label={shown ? 'Hide what I typed' : 'Show what I typed'}
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      tone="quiet"
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <FormTextField
      {...props}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      action={toggle}
    />
  );
}
