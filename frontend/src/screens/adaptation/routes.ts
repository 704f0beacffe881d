import type { Strength } from '@stepwell/domain/adaptation/answerTraits';
import type { ProfilePart } from '../../components/discover/discoverCards';
import { route, type Routes } from '../../navigation/route';

export type AdaptationParams = {
  HowILearn: undefined;
  EditProfile: { part: ProfilePart };
  Puzzles: { strength: Strength };
  Placement: { courseId: string; pathwayId?: string };
};

export const adaptationRoutes: Routes<AdaptationParams> = {
  HowILearn: route(
    'how-i-learn',
    'How I learn',
    async () => (await import('./HowILearnScreen')).HowILearnScreen,
  ),
  EditProfile: route(
    'profile/:part',
    'Your profile',
    async () => (await import('./EditProfileScreen')).EditProfileScreen,
  ),
  Puzzles: route(
    'puzzles/:strength',
    'Extra round',
    async () => (await import('./PuzzlesScreen')).PuzzlesScreen,
  ),
  Placement: route(
    'skills-check/:courseId',
    'Skills check',
    async () => (await import('./PlacementScreen')).PlacementScreen,
  ),
};
