import { isSameCourse } from '@stepwell/domain/courses/identity';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { openAssignmentOf, type Assignment } from '@stepwell/domain/teams/assignment';
import { teamView } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { EmptyState } from '../../components/kit/EmptyState';
import { Waiting } from '../../components/kit/Loadable';
import { useToast } from '../../components/kit/Toast';
import { Screen } from '../../components/shell/Screen';
import { AssignScreen } from '../../components/teams/assign/AssignScreen';
import { RetakeChoice } from '../../components/teams/assign/RetakeChoice';
import { TermsForm } from '../../components/teams/assign/TermsForm';
import { Banner } from '../../components/teams/Banner';
import { describeSize, describeTerms } from '../../components/teams/teamWords';
import { useServices } from '../../hooks/app/useServices';
import { useGoalCourse } from '../../hooks/goals/useGoalCourse';
import { useAssignForm } from '../../hooks/teams/useAssignForm';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { loadingFrom } from '../../utils/loading';

const INSTRUCTION = 'Choose a due date, a renewal period, what people must pass and who it is for.';

interface FormProps {
  params: PropsOf<'AssignTraining'>['route']['params'];
  outline: CourseOutline;
  assignments: Assignment[];
}

/** A course that the team has already is edited, so nobody gets it twice. */
function Form({ params: { teamId, goalType, goalRef, ...params }, outline, assignments }: FormProps) {
  const go = useGo();
  const toast = useToast();
  const [existing] = useState(
    () =>
      assignments.find(({ id }) => id === params.assignmentId) ?? openAssignmentOf(assignments, outline.id),
  );
  // One id for the whole form, so trying again after a failure finishes the same change.
  const [formId] = useState(useServices().newId);
  const [retake, setRetake] = useState(false);
  const assignmentId = existing?.id ?? formId;
  const form = useAssignForm({
    current: existing,
    keptDate: retake ? undefined : existing?.dueDate,
    touched: retake,
    changeFor: (terms) => ({
      action: 'assign',
      teamId,
      assignmentId,
      goalType,
      goalRef,
      ...terms,
      ...(retake && { retakeId: formId }),
    }),
    onDone() {
      toast.show(existing ? 'Your changes are saved.' : 'Assigned. It is now on each person’s Home screen.');
      go.backTo('Team', { teamId, assignmentId });
    },
  });
  const submitLabel = existing ? 'Save changes' : 'Assign';
  return (
    <AssignScreen
      title={existing ? 'Edit training' : 'Assign training'}
      instruction={`${INSTRUCTION} Then press ${submitLabel}.`}
      submitLabel={submitLabel}
      form={form}
    >
      <Banner
        lead={existing ? 'Already assigned' : 'The course'}
        detail={existing ? describeTerms(existing) : describeSize([outline])}
        title={outline.title}
      />
      {assignments.some(({ courseId, id }) => id !== formId && isSameCourse(courseId, outline.id)) && (
        <RetakeChoice retake={retake} onChange={setRetake} />
      )}
      <TermsForm teamId={teamId} outlines={[outline]} control={form.control} />
    </AssignScreen>
  );
}

export function AssignTrainingScreen({ route: { params } }: PropsOf<'AssignTraining'>) {
  const { teamId } = params;
  const go = useGo();
  const course = useGoalCourse(params);
  const team = useTeamView(teamView, { view: 'team', teamId });
  if (course.data && team.data)
    return <Form params={params} outline={course.data} assignments={team.data.assignments} />;
  return (
    <Screen title="Assign training" instruction={INSTRUCTION} back>
      {course.data === null ? (
        <EmptyState
          icon="school"
          hue="amber"
          title="No lessons for this goal yet"
          message="Choose a goal that is marked “Course ready”."
          action={{ label: 'Choose another goal', onPress: () => go.backTo('ChooseTraining', { teamId }) }}
        />
      ) : (
        <Waiting source={loadingFrom([course, team], undefined)} />
      )}
    </Screen>
  );
}
