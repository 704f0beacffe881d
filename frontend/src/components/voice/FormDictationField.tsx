import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { DictationField } from './DictationField';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof DictationField>,
  'value' | 'onChangeText'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A DictationField that takes its value and its error from a react-hook-form form. */
export function FormDictationField<Values extends FieldValues>({ control, name, ...props }: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DictationField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
