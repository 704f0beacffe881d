import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import { isCourseGoal } from '@stepwell/domain/courses/courseGoal';
import { essentialSkills, lessonMinutesToClose } from '@stepwell/domain/goals/gap';
import { useGoalCourse } from '../../../hooks/goals/useGoalCourse';
import { useHoldings } from '../../../hooks/goals/useHoldings';
import { Stack } from '../../kit/Layout';
import { ErrorNotice } from '../../kit/Notice';
import { StatTiles, type Stat } from '../../kit/StatTiles';
import { Text } from '../../kit/Text';
import { NoLessonsNotice } from '../../selfStudy/NoLessonsNotice';
import { briefDuration } from '../goalWords';

const MOST_TILES = 3;

function explain(goal: GoalDetail, taught: boolean): string {
  if (goal.goalType === 'job')
    return 'Stepwell helps you prepare for this job. It awards no qualifications, and getting the job takes longer.';
  if (isCourseGoal(goal))
    return 'This is not a regulated qualification. Stepwell keeps a record of what you pass.';
  const hours =
    goal.guidedHours === null
      ? 'No guided hours are listed.'
      : 'Guided hours are time with a teacher on the official course.';
  if (!taught) return `${hours} Stepwell does not award this qualification.`;
  return `${hours} Stepwell prepares you for this qualification. It does not award it.`;
}

function counted(
  count: number | null,
  look: Pick<Stat, 'icon' | 'hue'>,
  one: string,
  many = `${one}s`,
): Stat[] {
  return count ? [{ ...look, figure: count.toLocaleString('en-GB'), label: count === 1 ? one : many }] : [];
}

function catalogueStats(goal: GoalDetail): Stat[] {
  const skills = counted(essentialSkills(goal.skills).length, { icon: 'layers', hue: 'purple' }, 'skill');
  if (goal.goalType === 'job')
    return [
      ...skills,
      ...counted(goal.qualifications.length, { icon: 'school', hue: 'blue' }, 'related qualification'),
    ];
  return [
    ...skills,
    ...counted(
      goal.guidedHours,
      { icon: 'time', hue: 'blue' },
      goal.hoursAreTypical ? 'typical guided hour' : 'guided hour',
    ),
    ...counted(
      goal.leadsTo.length,
      { icon: 'briefcase', hue: 'amber' },
      'job it leads to',
      'jobs it leads to',
    ),
  ];
}

/** The official figures, and apart from them the time that Stepwell's own lessons would take. */
export function GoalFigures({ goal }: { goal: GoalDetail }) {
  const { data: outline, error, refetch } = useGoalCourse(goal);
  const holdings = useHoldings().data;
  const lessonTime: Stat = {
    icon: 'play-circle',
    hue: 'teal',
    figure: outline && holdings ? briefDuration(lessonMinutesToClose(outline, holdings)) : '…',
    label: 'Stepwell lessons',
  };
  const taught = outline !== null && !error && (goal.course ?? goal).skills.length > 0;
  const stats = taught
    ? [...catalogueStats(goal).slice(0, MOST_TILES - 1), lessonTime]
    : catalogueStats(goal);

  return (
    <Stack gap="sm">
      {outline === undefined && <ErrorNotice error={error} onRetry={refetch} />}
      {outline === null && goal.skills.length > 0 && <NoLessonsNotice />}
      {stats.length > 0 && <StatTiles stats={stats} />}
      <Text variant="small" tone="quiet">
        {explain(goal, !!outline)}
      </Text>
    </Stack>
  );
}
