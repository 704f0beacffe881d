import type { Routes } from '../../navigation/route';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';

export type GoalParams = {
  GoalSearch: { query?: string; tab?: string } | undefined;
  GoalDetail: GoalKey;
};

export const goalRoutes = {} as Routes<GoalParams>;
