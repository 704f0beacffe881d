import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { SearchTerms } from '../../hooks/goals/useSearch';
import { route, type Routes } from '../../navigation/route';

export type GoalParams = {
  GoalSearch: Partial<Record<keyof SearchTerms, string>> | undefined;
  GoalDetail: GoalKey;
  SkillDetail: { skillId: string };
  CompareGoals: GoalKey & { secondType?: GoalKey['goalType']; secondRef?: string };
  CareerChange: undefined;
  PastJob: { goalRef: string };
};

export const goalRoutes: Routes<GoalParams> = {
  GoalSearch: route(
    'goals',
    'Find a goal',
    async () => (await import('./GoalSearchScreen')).GoalSearchScreen,
  ),
  GoalDetail: route(
    'goals/:goalType/:goalRef',
    'Goal',
    async () => (await import('./GoalDetailScreen')).GoalDetailScreen,
  ),
  SkillDetail: route(
    'skills/:skillId',
    'Skill',
    async () => (await import('./SkillDetailScreen')).SkillDetailScreen,
  ),
  CompareGoals: route(
    'compare/:goalType/:goalRef',
    'Compare goals',
    async () => (await import('./CompareGoalsScreen')).CompareGoalsScreen,
  ),
  CareerChange: route(
    'career',
    'Change career',
    async () => (await import('./CareerChangeScreen')).CareerChangeScreen,
  ),
  PastJob: route('career/:goalRef', 'Past job', async () => (await import('./PastJobScreen')).PastJobScreen),
};
