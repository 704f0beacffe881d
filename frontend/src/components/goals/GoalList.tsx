import { levelName } from '@stepwell/domain/catalogue/levels';
import { factLine } from '@stepwell/domain/core/wording';
import type { ListedGoal } from '@stepwell/domain/goals/suggestions';
import { useGo } from '../../navigation/useGo';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Thumbnail } from '../pictures/Picture';
import { pictureOf } from '../pictures/pictureOf';
import { claimInWords, CourseTag } from './CourseTag';
import { spokenLine } from './goalWords';
import { sectorLook } from './sectorLooks';
import { ShortList } from './ShortList';

interface GoalListProps {
  title: string;
  goals: readonly ListedGoal[];
  first?: number;
  /** In place of opening the goal. */
  onPick?: (goal: ListedGoal) => void;
}

export function GoalList({ title, goals, first, onPick }: GoalListProps) {
  const go = useGo();
  return (
    <ShortList about={title} first={first}>
      {goals.map((goal) => {
        const { goalType, goalRef, kind, level } = goal;
        const detail = factLine(kind, level && levelName(level));
        return (
          <ListRow
            key={`${goalType}/${goalRef}`}
            {...sectorLook(goal.sector)}
            leading={
              goal.courseSlug && <Thumbnail name={pictureOf(goal.sector, goal.courseSlug)} size={44} />
            }
            title={goal.title}
            detail={detail}
            label={spokenLine(goal.title, detail, claimInWords(goal))}
            onPress={() => (onPick ? onPick(goal) : go.to('GoalDetail', { goalType, goalRef }))}
          >
            {goal.courseReady && <CourseTag goal={goal} />}
          </ListRow>
        );
      })}
    </ShortList>
  );
}

/** A list of goals under a heading, or nothing if there are none. */
export function GoalSection({ detail, ...list }: GoalListProps & { detail?: string }) {
  if (list.goals.length === 0) return null;
  return (
    <Section title={list.title} detail={detail}>
      <GoalList {...list} />
    </Section>
  );
}
