import type { GoalCourse, GoalDetail } from '@stepwell/domain/catalogue/detail';
import { isCourseGoal } from '@stepwell/domain/courses/courseGoal';
import { space } from '../../../theme/metrics';
import { Bullets } from '../../kit/Bullets';
import { ListCard } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { Text } from '../../kit/Text';
import { SourcesRow, SyllabusRow } from './CourseReferences';

const NEEDS: Record<GoalCourse['needs'][number], string> = {
  workplace: 'A workplace, where someone can check your work',
  placement: 'A work placement',
  practicalTraining: 'Practical training, in person',
};

function headline(goal: GoalDetail, { covers }: GoalCourse): string {
  if (isCourseGoal(goal)) return 'Stepwell’s own course';
  if (goal.goalType === 'job') return 'A first course for this job';
  const whole = goal.tier ? `the ${goal.tier} tier` : 'this qualification';
  return covers === 'all' ? `Covers ${whole}` : `Covers part of ${whole}`;
}

export function spokenCoverage(goal: GoalDetail): string[] {
  const { course } = goal;
  if (!course) return [];
  const needs = course.needs.map((need) => `You also need: ${NEEDS[need]}`);
  return [headline(goal, course), course.lacks ?? '', ...needs];
}

/** How much of a goal its built-in course teaches, what else it takes, and where the course came from. */
export function CourseCoverage({ goal, course }: { goal: GoalDetail; course: GoalCourse }) {
  const { title, covers, lacks, needs, syllabus, sources } = course;
  return (
    <ListCard>
      <Stack style={{ padding: space.lg }}>
        <RowBody
          icon={covers === 'all' ? 'checkmark-circle' : 'pie-chart'}
          hue={covers === 'all' ? 'good' : 'blue'}
          title={headline(goal, course)}
          detail={
            title === goal.title
              ? 'The lessons are AI-written.'
              : `The course is “${title}”. Its lessons are AI-written.`
          }
        />
        {!!lacks && <Text>{lacks}</Text>}
        {needs.length > 0 && (
          <Stack gap="xs">
            <Text variant="label">You also need</Text>
            <Bullets icon="flag" tone="amber" items={needs.map((need) => NEEDS[need])} />
          </Stack>
        )}
      </Stack>
      {syllabus && <SyllabusRow syllabus={syllabus} skills={course.skills} />}
      {sources.length > 0 && <SourcesRow sources={sources} checkedOn={course.checkedOn} />}
    </ListCard>
  );
}
