import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import { isFailure } from '@stepwell/domain/core/failure';
import { essentialSkills } from '@stepwell/domain/goals/gap';
import { useState } from 'react';
import { CourseReadyGoals } from '../../components/goals/CourseReadyGoals';
import { CompareButton } from '../../components/goals/detail/CompareButton';
import { spokenCoverage } from '../../components/goals/detail/CourseCoverage';
import { JobView } from '../../components/goals/detail/JobView';
import { QualificationView } from '../../components/goals/detail/QualificationView';
import { StartGoal } from '../../components/goals/detail/StartGoal';
import { describeLevel, spokenLine } from '../../components/goals/goalWords';
import { Stack } from '../../components/kit/Layout';
import { Waiting } from '../../components/kit/Loadable';
import { NO_LESSONS } from '../../components/selfStudy/NoLessonsNotice';
import { GuidePage } from '../../components/routes/guide/GuidePage';
import { Screen } from '../../components/shell/Screen';
import { useGoal } from '../../hooks/goals/useCatalogue';
import { useGoalCourse } from '../../hooks/goals/useGoalCourse';
import { useSavedRoute } from '../../hooks/routes/useSavedRoute';
import { useSetParams } from '../../navigation/useSetParams';
import type { PropsOf } from '../../navigation/params';

const FRAME = {
  title: 'Goal',
  instruction:
    'Read about this goal. Tick each skill that you can already do. Then press the button at the bottom.',
  back: true,
};

function spokenGoal(goal: GoalDetail, notice?: string | null): string {
  const { title, level, description, skills } = goal;
  const names = essentialSkills(skills).map(({ name }) => name);
  return spokenLine(
    title,
    level && describeLevel(level, ', '),
    description,
    ...spokenCoverage(goal),
    notice,
    names.length > 0 && 'These are its skills',
    ...names,
  );
}

export function GoalDetailScreen({ route: { params: key } }: PropsOf<'GoalDetail'>) {
  const setParams = useSetParams<'GoalDetail'>();
  const loading = useGoal(key);
  const outline = useGoalCourse(key).data;
  // The page stays in place while another tier or awarding body loads.
  const [previous, setPrevious] = useState<GoalDetail>();
  const goal = loading.data ?? (loading.error ? undefined : previous);
  const saved = useSavedRoute();

  if (goal?.goalType === 'job' && goal.career && saved.data)
    return (
      <GuidePage
        {...FRAME}
        action={<CompareButton goal={key} />}
        goal={goal}
        career={goal.career}
        saved={saved.data}
      />
    );
  if (!goal || (goal.goalType === 'job' && goal.career)) {
    const missing = isFailure(loading.error, 'notFound', 'invalid');
    return (
      <Screen {...FRAME} footer={missing && <StartGoal goal={key} teachable={false} />}>
        <Waiting source={goal ? saved : loading} skeleton={[120, 96, 180, 240]} />
      </Screen>
    );
  }

  function switchTo(goalRef: string) {
    setPrevious(goal);
    setParams({ goalRef });
  }

  const hasSkills = (goal.course ?? goal).skills.length > 0;
  return (
    <Screen
      {...FRAME}
      speech={spokenGoal(goal, outline === null ? `${NO_LESSONS.title}. ${NO_LESSONS.message}` : null)}
      action={<CompareButton goal={key} />}
      footer={<StartGoal key={key.goalRef} goal={key} detail={goal} teachable={hasSkills} />}
    >
      <Stack gap="xl">
        {goal.goalType === 'job' ? (
          <JobView goal={goal} />
        ) : (
          <QualificationView goal={goal} onSwitch={switchTo} />
        )}
        {(outline === null || !hasSkills) && <CourseReadyGoals except={goal.nearest} />}
      </Stack>
    </Screen>
  );
}
