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
  return (
    <Notice
      kind="warning"
      icon="calendar"
      title={dueDate < forAnyone ? 'No plan can meet this date' : 'Not every plan can meet this date'}
      message={`Someone who starts today and studies every day could finish on ${dayInWords(forAnyone, today)}. In short sessions, they would need until ${dayInWords(forEveryone, today)}. This comes from the length of the course, not from who is in your team.`}
      action={{ label: `Use ${dayInWords(forEveryone, today)}`, onPress: () => onChange(forEveryone) }}
    />
  );
}
