import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { prepareCourse } from '@stepwell/domain/courses/callables';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { MAX_COURSES_TOGETHER, openAssignmentOf, type Assignment } from '@stepwell/domain/teams/assignment';
import { useState } from 'react';
import { useCallAction } from '../../../hooks/app/useCall';
import { useServices } from '../../../hooks/app/useServices';
import { GoalPicker } from '../../goals/GoalPicker';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { EmptyState } from '../../kit/EmptyState';
import { IconButton } from '../../kit/IconButton';
import { ListRow } from '../../kit/ListRow';
import { ErrorNotice, Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Sheet } from '../../kit/Sheet';
import { describeSize } from '../teamWords';

export interface ChosenCourse extends GoalKey {
  /** Picked here, so that trying again after a failure finishes the same assignment. */
  assignmentId: string;
  outline: CourseOutline;
}

interface CourseListProps {
  courses: ChosenCourse[];
  assignments: Assignment[];
  onChange: (change: (courses: ChosenCourse[]) => ChosenCourse[]) => void;
}

const without = (courses: ChosenCourse[], { id }: CourseOutline) =>
  courses.filter(({ outline }) => outline.id !== id);

export function CourseList({ courses, assignments, onChange }: CourseListProps) {
  const { newId } = useServices();
  const [picking, setPicking] = useState(false);
  const finding = useCallAction(prepareCourse);

  function add({ goalType, goalRef }: GoalKey) {
    const course = { assignmentId: newId(), goalType, goalRef };
    setPicking(false);
    finding.mutate(
      { goalType, goalRef, draftSkills: false },
      {
        onSuccess: ({ outline }) =>
          outline && onChange((all) => [...without(all, outline), { ...course, outline }]),
      },
    );
  }

  return (
    <Section title="Courses" detail={`Choose up to ${MAX_COURSES_TOGETHER}.`}>
      {courses.length === 0 ? (
        <EmptyState
          icon="school"
          hue="teal"
          title="No courses yet"
          message="You could start with fire safety, manual handling and data protection."
        />
      ) : (
        <ListCard>
          {courses.map(({ outline }) => (
            <ListRow
              key={outline.id}
              icon="school"
              hue="teal"
              title={outline.title}
              detail={
                openAssignmentOf(assignments, outline.id)
                  ? 'Already assigned. It keeps its own date and terms, and gains any new people.'
                  : describeSize([outline])
              }
              trailing={
                <IconButton
                  label={`Remove ${outline.title}`}
                  icon="close"
                  tone="quiet"
                  onPress={() => onChange((all) => without(all, outline))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <ErrorNotice error={finding.error} />
      {finding.data?.outline === null && (
        <Notice
          kind="warning"
          message="That goal has no lessons yet. Choose one that is marked “Course ready”."
        />
      )}
      {courses.length < MAX_COURSES_TOGETHER && (
        <Button
          kind="secondary"
          icon="add"
          label="Add a course"
          busy={finding.isPending}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <Sheet title="Add a course" onClose={() => setPicking(false)}>
          <GoalPicker onPick={add} />
        </Sheet>
      )}
    </Section>
  );
}
