import { localDateSchema } from '@stepwell/domain/core/dates';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import { toggled } from '@stepwell/domain/core/lists';
import { countOf } from '@stepwell/domain/core/wording';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import type { ControllerFieldState } from 'react-hook-form';
import { useToday } from '../../../hooks/app/useToday';
import { DateTimeField } from '../../kit/DateTimeField';
import { Field } from '../../kit/Field';
import { Stack } from '../../kit/Layout';
import { MemberPicker } from '../MemberPicker';
import { DeadlineWarning } from './DeadlineWarning';

/** What useController gives, for a field of any form. */
interface Controlled<Value> {
  field: { value: Value; onChange: (value: Value) => void };
  fieldState: ControllerFieldState;
}

export function DueDateField({
  outlines,
  field,
  fieldState,
}: Controlled<string> & { outlines: CourseOutline[] }) {
  const today = useToday();
  const date = localDateSchema.safeParse(field.value).data;
  return (
    <Stack>
      <DateTimeField
        mode="date"
        label="Due date"
        hint={date && `Work is on time until the end of ${dayInWords(date, today)}, UK time.`}
        earliest={today}
        value={field.value || null}
        onChange={(chosen) => field.onChange(chosen ?? '')}
        error={fieldState.error?.message}
      />
      <DeadlineWarning outlines={outlines} dueDate={field.value} onChange={field.onChange} />
    </Stack>
  );
}

interface PeopleFieldProps extends Controlled<string[] | null> {
  teamId: string;
}

export function PeopleField({ teamId, field, fieldState }: PeopleFieldProps) {
  const chosenIds = field.value ?? [];
  return (
    <Field
      label={`${countOf(chosenIds.length, 'person', 'people')} chosen`}
      error={fieldState.error?.message}
    >
      <MemberPicker
        teamId={teamId}
        role="checkbox"
        chosenIds={chosenIds}
        onPick={({ uid }) => field.onChange(toggled(chosenIds, uid))}
      />
    </Field>
  );
}
