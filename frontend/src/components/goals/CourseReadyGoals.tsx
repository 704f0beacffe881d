import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { distinctGoals, type ListedGoal } from '@stepwell/domain/goals/suggestions';
import { useCatalogueOverview } from '../../hooks/goals/useCatalogue';
import { Loadable } from '../kit/Loadable';
import { GoalSection } from './GoalList';
import { COURSE_READY } from './goalWords';

interface CourseReadyGoalsProps {
  /** Goals that the screen already shows. */
  except?: readonly GoalKey[];
  onPick?: (goal: ListedGoal) => void;
}

export function CourseReadyGoals({ except, onPick }: CourseReadyGoalsProps) {
  return (
    <Loadable source={useCatalogueOverview()} skeleton={[48, 320]}>
      {({ courseReady }) => (
        <GoalSection
          title={COURSE_READY}
          detail="These have full lessons and quizzes that you can start today."
          goals={distinctGoals(courseReady, except)}
          first={3}
          onPick={onPick}
        />
      )}
    </Loadable>
  );
}
