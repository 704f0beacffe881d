import { CARE_STANDARDS, standardName } from '@stepwell/domain/teams/careStandards';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { useObservationForm } from '../../../hooks/teams/useObservationForm';
import { ListCard } from '../../kit/Card';
import { Choice } from '../../kit/Choice';
import { ChoiceSheet } from '../../kit/ChoiceSheet';
import { DateTimeField } from '../../kit/DateTimeField';
import { Field } from '../../kit/Field';
import { FormTextField } from '../../kit/FormTextField';
import { Stack } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';

const STANDARDS = CARE_STANDARDS.map((value) => ({ value, title: standardName(value) }));

const DECISIONS = [
  {
    value: true,
    title: 'Sign it off',
    detail: 'You have seen enough to say that they meet the whole standard.',
  },
  { value: false, title: 'Not met yet', detail: 'They need more practice, or you need to see more.' },
];

export function ObservationFields({ control }: Pick<ReturnType<typeof useObservationForm>, 'control'>) {
  const [choosing, setChoosing] = useState(false);
  const standard = useController({ control, name: 'standard' });
  const date = useController({ control, name: 'observedOn' });
  const met = useController({ control, name: 'met' });
  return (
    <>
      <Field label="Care Certificate standard" error={standard.fieldState.error?.message}>
        <ListCard>
          <ListRow
            icon="list"
            hue="teal"
            title={standard.field.value ? standardName(standard.field.value) : 'Choose a standard'}
            onPress={() => setChoosing(true)}
          />
        </ListCard>
      </Field>
      <DateTimeField
        mode="date"
        label="Date observed"
        value={date.field.value || null}
        onChange={(chosen) => date.field.onChange(chosen ?? '')}
        error={date.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="note"
        label="What you saw"
        hint="They will read this. Do not name anyone who receives care."
        lines={4}
      />
      <Field label="Your decision" error={met.fieldState.error?.message}>
        <Stack gap="sm" role="radiogroup" aria-label="Your decision">
          {DECISIONS.map(({ value, ...words }) => (
            <Choice
              key={words.title}
              role="radio"
              {...words}
              selected={met.field.value === value}
              onPress={() => met.field.onChange(value)}
            />
          ))}
        </Stack>
      </Field>
      {choosing && (
        <ChoiceSheet
          title="Which standard?"
          options={STANDARDS}
          value={standard.field.value}
          onChange={standard.field.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
