import { countOf, durationOf } from '@stepwell/domain/core/wording';
import { conceptsOf, LESSON_MINUTES, type CourseOutline } from '@stepwell/domain/courses/outline';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { Loadable } from '../../components/kit/Loadable';
import { ErrorNotice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { TermsForm } from '../../components/teams/assign/TermsForm';
import { Banner } from '../../components/teams/Banner';
import { useGoalCourse } from '../../hooks/goals/useGoalCourse';
import { useAssignForm } from '../../hooks/teams/useAssignForm';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

function describeSize(outline: CourseOutline): string {
  const lessons = conceptsOf(outline).flatMap((concept) => concept.lessons).length;
  return `${countOf(lessons, 'AI-written lesson')} · about ${durationOf(lessons * LESSON_MINUTES)}`;
}

export function AssignTrainingScreen({ route: { params } }: PropsOf<'AssignTraining'>) {
  const go = useGo();
  const course = useGoalCourse(params);
  const { control, unsaved, busy, error, submit } = useAssignForm(params.teamId, params);
  return (
    <Screen
      title="Assign training"
      instruction="Choose a due date, a renewal period, what people must pass and who it is for. Then press Assign."
      back
      footer={
        course.data && (
          <>
            <ErrorNotice error={error} />
            <Button label="Assign" busy={busy} onPress={submit} />
          </>
        )
      }
    >
      <Loadable source={course}>
        {(outline) =>
          outline ? (
            <>
              <Banner lead="The course" detail={describeSize(outline)} title={outline.title} />
              <TermsForm teamId={params.teamId} outline={outline} control={control} />
            </>
          ) : (
            <EmptyState
              icon="school"
              hue="amber"
              title="No lessons for this goal yet"
              message="Choose a goal that is marked “Course ready”."
              action={{
                label: 'Choose another goal',
                onPress: () => go.backTo('ChooseTraining', { teamId: params.teamId }),
              }}
            />
          )
        }
      </Loadable>
      <LeaveGuard when={unsaved} message="This training is not assigned yet." />
    </Screen>
  );
}
