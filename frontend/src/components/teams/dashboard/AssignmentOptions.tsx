import { zodResolver } from '@hookform/resolvers/zod';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { chosenPeopleSchema, dueDateFrom, type Assignment } from '@stepwell/domain/teams/assignment';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { Sheet } from '../../kit/Sheet';
import { DueDateField, PeopleField } from '../assign/TermFields';
import { ConfirmChange } from '../ConfirmChange';
import { ScrollToView } from '../ListScreen';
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
  return (
    <ConfirmChange
      title="Change the due date"
      message="The new date is for everyone who has not completed this yet. Records and renewal dates stay as they are."
      confirmLabel="Save due date"
      change={(send) =>
        handleSubmit((values) => send({ action: 'moveDueDate', ...keyOf(assignment), ...values }))()
      }
      doneMessage="The due date is changed."
      onClose={onClose}
    >
      <DueDateField {...dueDate} />
    </ConfirmChange>
  );
}

function AddPeople({ assignment, onClose }: OptionProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ memberIds: chosenPeopleSchema })),
    defaultValues: { memberIds: [] },
  });
  const people = useController({ control, name: 'memberIds' });
  return (
    <ConfirmChange
      title="Add people"
      message="Tick the people to add. Those who already have this training stay ticked."
      confirmLabel="Add them"
      change={(send) =>
        handleSubmit((values) => send({ action: 'addPeople', ...keyOf(assignment), ...values }))()
      }
      doneMessage="They now have this training."
      onClose={onClose}
    >
      {/* This list is in a sheet, so it must not scroll the screen behind. */}
      <ScrollToView value={null}>
        <PeopleField teamId={assignment.teamId} alreadyIds={assignment.memberIds ?? []} {...people} />
      </ScrollToView>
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

const OPTIONS = { MoveDueDate, AddPeople, Withdraw };

export function AssignmentOptions(props: OptionProps) {
  const { title, dueDate, memberIds } = props.assignment;
  const [chosen, choose] = useState<keyof typeof OPTIONS | null>(null);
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
        {memberIds && (
          <ListRow
            icon="person-add"
            hue="teal"
            title="Add people"
            detail="Give this training to more members."
            onPress={() => choose('AddPeople')}
          />
        )}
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
