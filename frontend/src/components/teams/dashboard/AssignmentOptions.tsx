import { zodResolver } from '@hookform/resolvers/zod';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { dueDateFrom, type Assignment } from '@stepwell/domain/teams/assignment';
import { LATE_JOINER_DAYS } from '@stepwell/domain/teams/rounds';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useOutline } from '../../../hooks/courses/useOutline';
import { useGo } from '../../../navigation/useGo';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { Sheet } from '../../kit/Sheet';
import { DueDateField } from '../assign/TermFields';
import { ConfirmChange } from '../ConfirmChange';
import { shortDate } from '../teamWords';

interface OptionProps {
  assignment: Assignment;
  today: LocalDate;
  onClose: () => void;
}

const keyOf = ({ teamId, id }: Assignment) => ({ teamId, assignmentId: id });

function MoveDueDate({ assignment, today, onClose }: OptionProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ dueDate: dueDateFrom(today) })),
    defaultValues: { dueDate: assignment.dueDate },
  });
  const dueDate = useController({ control, name: 'dueDate' });
  const outline = useOutline(assignment.courseId).data;
  return (
    <ConfirmChange
      title="Change the due date"
      message={`The new date is for everyone who has not completed this yet, and their plans are fitted to it. People who joined later keep at least ${LATE_JOINER_DAYS} days. Renewal dates stay as they are.`}
      confirmLabel="Save due date"
      change={(send) =>
        handleSubmit((values) => send({ action: 'moveDueDate', ...keyOf(assignment), ...values }))()
      }
      doneMessage="The due date is changed."
      onClose={onClose}
    >
      <DueDateField outlines={outline ? [outline] : []} {...dueDate} />
    </ConfirmChange>
  );
}

function Withdraw({ assignment, onClose }: OptionProps) {
  return (
    <ConfirmChange
      title="Withdraw this training?"
      message="It will no longer be due, and it will not renew. People keep their work as their own pathway. You keep this dashboard as it is today, and every record."
      confirmLabel="Withdraw it"
      danger
      change={{ action: 'withdraw', ...keyOf(assignment) }}
      doneMessage="The training is withdrawn."
      onClose={onClose}
    />
  );
}

const OPTIONS = { MoveDueDate, Withdraw };

export function AssignmentOptions(props: OptionProps) {
  const { title, dueDate, goalType, goalRef } = props.assignment;
  const go = useGo();
  const [chosen, choose] = useState<keyof typeof OPTIONS | null>(null);

  function edit() {
    props.onClose();
    go.to('AssignTraining', { ...keyOf(props.assignment), goalType, goalRef });
  }

  if (chosen) {
    const Option = OPTIONS[chosen];
    return <Option {...props} />;
  }
  return (
    <Sheet title={title} onClose={props.onClose}>
      <ListCard>
        <ListRow
          icon="calendar"
          title="Change the due date"
          detail={`The due date is ${shortDate(dueDate)}.`}
          onPress={() => choose('MoveDueDate')}
        />
        <ListRow
          icon="people"
          hue="teal"
          title="Change the terms or people"
          detail="Who it is for, what they must pass, and how long a pass lasts."
          onPress={edit}
        />
        <ListRow
          icon="archive"
          hue="danger"
          title="Withdraw"
          detail="End it and keep the records."
          onPress={() => choose('Withdraw')}
        />
      </ListCard>
    </Sheet>
  );
}
