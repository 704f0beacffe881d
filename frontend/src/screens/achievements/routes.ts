import { route, type Routes } from '../../navigation/route';

export type AchievementParams = {
  Achievements: undefined;
};

export const achievementRoutes: Routes<AchievementParams> = {
  Achievements: route(
    'achievements',
    'Achievements',
    async () => (await import('./AchievementsScreen')).AchievementsScreen,
  ),
};
