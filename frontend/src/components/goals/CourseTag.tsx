import type { GoalDetail, GoalLink } from '@stepwell/domain/catalogue/detail';
import { Tag } from '../kit/Tag';
import { COURSE_READY } from './goalWords';

type Claim = Pick<GoalLink, 'courseReady' | 'coversPart'>;

export const claimOf = ({ builtInCourse, course }: GoalDetail): Claim => ({
  courseReady: builtInCourse !== null,
  coversPart: course?.covers === 'part',
});

export const claimInWords = ({ courseReady, coversPart }: Claim) =>
  courseReady && (coversPart ? 'Course covers part' : COURSE_READY);

/** Nothing, for a goal with no built-in course. */
export function CourseTag({ goal }: { goal: Claim }) {
  const label = claimInWords(goal);
  if (!label) return null;
  return (
    <Tag
      label={label}
      hue={goal.coversPart ? 'blue' : 'good'}
      icon={goal.coversPart ? 'pie-chart' : 'flash'}
    />
  );
}
