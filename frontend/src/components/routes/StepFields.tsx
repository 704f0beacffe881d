import type { Framework } from '@stepwell/domain/careers/framework';
import { localDateSchema, type LocalDate } from '@stepwell/domain/core/dates';
import { gradesFor, type Mark } from '@stepwell/domain/routes/marks';
import type { Milestone } from '@stepwell/domain/routes/route';
import { gradeInWords } from '@stepwell/domain/routes/words';
import { useState } from 'react';
import { useSettings } from '../../hooks/app/useSettings';
import { useToday } from '../../hooks/app/useToday';
import { useReminderAccess } from '../../hooks/pathways/useReminders';
import { useSaveRoute } from '../../hooks/routes/useSavedRoute';
import { space } from '../../theme/metrics';
import { ListCard } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { DateTimeField } from '../kit/DateTimeField';
import type { DateTimeFieldProps } from '../kit/dateTimeProps';
import { FoldingRow } from '../kit/FoldingRow';
import { Row, Stack } from '../kit/Layout';
import { TextLink } from '../kit/TextLink';

export interface StepProps {
  step: Milestone;
  mark?: Mark;
  framework: Framework;
}

/** A date that is saved as soon as it is a sound one. A browser reports each half-typed year. */
function SavedDate({
  value,
  onChange,
  faultIn,
  ...field
}: Omit<DateTimeFieldProps, 'mode'> & { faultIn: (date: LocalDate) => string | undefined }) {
  const [typed, setTyped] = useState({ over: value, date: value });
  const date = typed.over === value ? typed.date : value;
  const errorIn = (given: string) =>
    localDateSchema.safeParse(given).error?.issues[0]?.message ?? faultIn(given);
  function change(given: string | null) {
    setTyped({ over: value, date: given });
    if (given && !errorIn(given)) onChange(given);
  }
  return (
    <DateTimeField
      {...field}
      mode="date"
      value={date}
      error={date && date !== value ? errorIn(date) : undefined}
      onChange={change}
    />
  );
}

const REMINDER_WORDS = {
  granted: 'Stepwell reminds you at 9 am that day.',
  denied: 'A reminder needs reminders and notifications to be on.',
  unsupported: 'The date shows on your route. Reminders come only in the phone app.',
};

export function StepDate({ step, mark }: StepProps) {
  const today = useToday();
  const save = useSaveRoute();
  const [{ reminders: wanted }] = useSettings();
  const { access = 'denied', ask } = useReminderAccess();
  const [removals, setRemovals] = useState(0);

  async function setDue(due: LocalDate | null) {
    if (!(await save.mark(step, { due }))) return;
    if (!due) setRemovals(removals + 1);
    else if (wanted) await ask();
  }

  return (
    <Stack gap="none">
      <SavedDate
        key={removals}
        label="When will you do this?"
        hint={REMINDER_WORDS[access === 'granted' && !wanted ? 'denied' : access]}
        earliest={today}
        faultIn={(date) => (date < today ? 'Choose today or a later date.' : undefined)}
        value={mark?.due ?? null}
        onChange={(due) => void setDue(due)}
      />
      {mark?.due && <TextLink label="Remove the date" onPress={() => void setDue(null)} />}
    </Stack>
  );
}

export function StepResult({ step, mark, framework }: StepProps) {
  const today = useToday();
  const save = useSaveRoute();
  const [open, setOpen] = useState(false);
  const result = mark?.result;
  const record = (given: Mark['result']) => void save.mark(step, { result: given });
  return (
    <ListCard>
      <FoldingRow
        icon="ribbon"
        hue="amber"
        title={result ? `Your result: ${gradeInWords(result.grade)}` : 'Record a real result'}
        detail="It goes in My record, as your own word."
        open={open}
        onChange={setOpen}
      />
      {open && (
        <Stack style={{ padding: space.lg }}>
          <Row wrap gap="sm" role="radiogroup" aria-label="Your result">
            {gradesFor(step.id, framework).map((grade) => (
              <Chip
                key={grade}
                role="radio"
                label={gradeInWords(grade)}
                selected={grade === result?.grade}
                onPress={() => record({ grade, on: result?.on ?? today })}
              />
            ))}
          </Row>
          {result && (
            <>
              <SavedDate
                label="Date of the result"
                faultIn={(date) => (date > today ? 'Choose today or an earlier date.' : undefined)}
                value={result.on}
                onChange={(on) => record({ ...result, on: on ?? today })}
              />
              <TextLink label="Remove the result" onPress={() => record(null)} />
            </>
          )}
        </Stack>
      )}
    </ListCard>
  );
}
