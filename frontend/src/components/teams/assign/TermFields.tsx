import { localDateSchema } from '@stepwell/domain/core/dates';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import { toggled } from '@stepwell/domain/core/lists';
import { countOf } from '@stepwell/domain/core/wording';
import type { ControllerFieldState } from 'react-hook-form';
import { useToday } from '../../../hooks/app/useToday';
import { DateTimeField } from '../../kit/DateTimeField';
import { Field } from '../../kit/Field';
import { MemberPicker } from '../MemberPicker';

/** What useController gives, for a field of any form. */
interface Controlled<Value> {
  field: { value: Value; onChange: (value: Value) => void };
  fieldState: ControllerFieldState;
}

export function DueDateField({ field, fieldState }: Controlled<string>) {
  const today = useToday();
  const date = localDateSchema.safeParse(field.value).data;
  return (
    <DateTimeField
      mode="date"
      label="Due date"
      hint={date && `Work is on time until the end of ${dayInWords(date, today)}, UK time.`}
      earliest={today}
      value={field.value || null}
      onChange={(chosen) => field.onChange(chosen ?? '')}
      error={fieldState.error?.message}
    />
  );
}

interface PeopleFieldProps extends Controlled<string[] | null> {
  teamId: string;
  /** Shown as ticked, and cannot be changed. */
  alreadyIds?: string[];
}

export function PeopleField({ teamId, alreadyIds = [], field, fieldState }: PeopleFieldProps) {
  const chosenIds = field.value ?? [];
  return (
    <Field
      label={`${countOf(chosenIds.length, 'person', 'people')} chosen`}
      error={fieldState.error?.message}
    >
      <MemberPicker
        teamId={teamId}
        role="checkbox"
        chosenIds={[...alreadyIds, ...chosenIds]}
        onPick={({ uid }) => !alreadyIds.includes(uid) && field.onChange(toggled(chosenIds, uid))}
      />
    </Field>
  );
}
