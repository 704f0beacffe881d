import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { SearchTerms } from '../../hooks/goals/useSearch';
import { route, type Routes } from '../../navigation/route';
import { CareerChangeScreen } from './CareerChangeScreen';
import { CompareGoalsScreen } from './CompareGoalsScreen';
import { GoalDetailScreen } from './GoalDetailScreen';
import { GoalSearchScreen } from './GoalSearchScreen';
import { PastJobScreen } from './PastJobScreen';
import { SkillDetailScreen } from './SkillDetailScreen';

export type GoalParams = {
  GoalSearch: Partial<Record<keyof SearchTerms, string>> | undefined;
  GoalDetail: GoalKey;
  SkillDetail: { skillId: string };
  CompareGoals: GoalKey & { secondType?: GoalKey['goalType']; secondRef?: string };
  CareerChange: undefined;
  PastJob: { goalRef: string };
};

export const goalRoutes: Routes<GoalParams> = {
  GoalSearch: route('goals', 'Find a goal', GoalSearchScreen),
  GoalDetail: route('goals/:goalType/:goalRef', 'Goal', GoalDetailScreen),
  SkillDetail: route('skills/:skillId', 'Skill', SkillDetailScreen),
  CompareGoals: route('compare/:goalType/:goalRef', 'Compare goals', CompareGoalsScreen),
  CareerChange: route('career', 'Change career', CareerChangeScreen),
  PastJob: route('career/:goalRef', 'Past job', PastJobScreen),
};
