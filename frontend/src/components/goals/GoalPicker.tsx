import { goalOfResult, type ListedGoal } from '@stepwell/domain/goals/suggestions';
import type { ReactNode } from 'react';
import { useSearch } from '../../hooks/goals/useSearch';
import { Stack } from '../kit/Layout';
import { CourseReadyGoals } from './CourseReadyGoals';
import { SearchControls } from './search/SearchControls';
import { SearchResults } from './search/SearchResults';

const GOAL_TABS = ['qualifications', 'jobs'] as const;

interface GoalPickerProps {
  onPick: (goal: ListedGoal) => void;
  /** Searches one kind of goal, with no tabs. */
  only?: (typeof GOAL_TABS)[number];
  /** Shown while the box is empty. It defaults to the goals that have a course ready. */
  children?: ReactNode;
}

/** Goal search for choosing a goal rather than opening it. It goes inside a Screen or a Sheet, which scrolls it. */
export function GoalPicker({
  onPick,
  only,
  children = <CourseReadyGoals onPick={onPick} />,
}: GoalPickerProps) {
  const search = useSearch({ tab: only ?? 'qualifications' });
  const tabs = only ? [only] : GOAL_TABS;
  return (
    <Stack>
      <SearchControls search={search} tabs={tabs} />
      {search.active ? (
        <SearchResults
          search={search}
          tabs={tabs}
          onOpen={(result, { tab }) => onPick(goalOfResult(result, tab))}
        />
      ) : (
        children
      )}
    </Stack>
  );
}
