import type { Routes } from '../../navigation/route';

export type AchievementParams = {
  Achievements: undefined;
};

export const achievementRoutes = {} as Routes<AchievementParams>;
