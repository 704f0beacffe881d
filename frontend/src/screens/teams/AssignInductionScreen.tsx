import { countOf } from '@stepwell/domain/core/wording';
import { teamView } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { useToast } from '../../components/kit/Toast';
import { AssignScreen } from '../../components/teams/assign/AssignScreen';
import { CourseList, type ChosenCourse } from '../../components/teams/assign/CourseList';
import { TermsForm } from '../../components/teams/assign/TermsForm';
import { Banner } from '../../components/teams/Banner';
import { describeSize } from '../../components/teams/teamWords';
import { useAssignForm } from '../../hooks/teams/useAssignForm';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

export function AssignInductionScreen({
  route: {
    params: { teamId },
  },
}: PropsOf<'AssignInduction'>) {
  const go = useGo();
  const toast = useToast();
  const { assignments = [] } = useTeamView(teamView, { view: 'team', teamId }).data ?? {};
  const [chosen, setChosen] = useState<ChosenCourse[]>([]);
  const outlines = chosen.map(({ outline }) => outline);
  const courses = chosen.map(({ assignmentId, goalType, goalRef }) => ({ assignmentId, goalType, goalRef }));
  const any = chosen.length > 0;
  const form = useAssignForm({
    touched: any,
    changeFor: (terms) =>
      any ? { action: 'assignTogether', teamId, courses, ...terms } : 'Add a course first.',
    onDone() {
      toast.show('Assigned. The courses are now on each person’s Home screen.');
      go.backTo('Team', { teamId, assignmentId: courses[0]?.assignmentId });
    },
  });
  return (
    <AssignScreen
      title="Induction"
      instruction="Add each course. Choose one due date, and who the courses are for. Then press Assign."
      submitLabel="Assign"
      form={form}
    >
      <Banner
        lead="An induction"
        title={any ? countOf(chosen.length, 'course') : 'Several courses, one due date'}
        detail={any ? describeSize(outlines) : 'Add the courses that every new starter needs.'}
      />
      <CourseList courses={chosen} assignments={assignments} onChange={setChosen} />
      {any && <TermsForm teamId={teamId} outlines={outlines} control={form.control} />}
    </AssignScreen>
  );
}
