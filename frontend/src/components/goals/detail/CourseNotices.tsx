import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import { countOf } from '@stepwell/domain/core/wording';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { essentialSkills } from '@stepwell/domain/goals/gap';
import { useGoalCourse } from '../../../hooks/goals/useGoalCourse';
import { ErrorNotice, Notice } from '../../kit/Notice';

/** What a learner should know about the lessons before planning. */
export function CourseNotices({ goal }: { goal: GoalDetail }) {
  const { data: outline, error, refetch } = useGoalCourse(goal);
  if (outline === undefined) return <ErrorNotice error={error} onRetry={refetch} />;
  if (outline === null) {
    return (
      <Notice
        kind="warning"
        title="No lessons yet"
        message="Stepwell cannot teach this goal yet. The goals at the end of this page have lessons ready."
      />
    );
  }
  const taught = conceptsOf(outline).length;
  const needed = essentialSkills(goal.skills).length;
  const message = [
    outline.author.notice,
    !goal.course && taught < needed && `It has lessons for ${taught} of the ${countOf(needed, 'skill')}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Notice title="About this course" message={message} /> : null;
}
