import { localDateSchema, type LocalDate } from '@stepwell/domain/core/dates';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { soonestFinishes } from '@stepwell/domain/teams/assignedPathway';
import { useToday } from '../../../hooks/app/useToday';
import { Notice } from '../../kit/Notice';

interface DeadlineWarningProps {
  outlines: CourseOutline[];
  dueDate: string;
  onChange: (dueDate: LocalDate) => void;
}

/** Shows nothing while every plan can be fitted to the date. It reads the same whoever is in the team. */
export function DeadlineWarning({ outlines, dueDate, onChange }: DeadlineWarningProps) {
  const today = useToday();
  const [longest] = outlines
    .map((outline) => soonestFinishes(outline, today))
    .sort((a, b) => b.forEveryone.localeCompare(a.forEveryone));
  const isAhead = localDateSchema.safeParse(dueDate).success && dueDate >= today;
  if (!longest || !isAhead || dueDate >= longest.forEveryone) return null;

  const { forAnyone, forEveryone } = longest;
  const [title, who, finish] =
    dueDate < forAnyone
      ? ['No plan can meet this date', 'on the fastest plan', forAnyone]
      : ['Not every plan can meet this date', 'in short sessions', forEveryone];
  return (
    <Notice
      kind="warning"
      icon="calendar"
      title={title}
      message={`Someone who starts today and studies every day ${who} would finish on ${dayInWords(finish, today)}. This comes from the length of the course, not from who is in your team.`}
      action={{ label: `Use ${dayInWords(forEveryone, today)}`, onPress: () => onChange(forEveryone) }}
    />
  );
}
