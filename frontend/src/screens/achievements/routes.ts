import { route, type Routes } from '../../navigation/route';
import { AchievementsScreen } from './AchievementsScreen';

export type AchievementParams = {
  Achievements: undefined;
};

export const achievementRoutes: Routes<AchievementParams> = {
  Achievements: route('achievements', 'Achievements', AchievementsScreen),
};
