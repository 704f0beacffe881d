import type { Strength } from '@stepwell/domain/adaptation/answerTraits';
import type { ProfilePart } from '../../components/discover/discoverCards';
import { route, type Routes } from '../../navigation/route';
import { EditProfileScreen } from './EditProfileScreen';
import { HowILearnScreen } from './HowILearnScreen';
import { PlacementScreen } from './PlacementScreen';
import { PuzzlesScreen } from './PuzzlesScreen';

export type AdaptationParams = {
  HowILearn: undefined;
  EditProfile: { part: ProfilePart };
  Puzzles: { strength: Strength };
  Placement: { courseId: string; pathwayId?: string };
};

export const adaptationRoutes: Routes<AdaptationParams> = {
  HowILearn: route('how-i-learn', 'How I learn', HowILearnScreen),
  EditProfile: route('profile/:part', 'Your profile', EditProfileScreen),
  Puzzles: route('puzzles/:strength', 'Extra round', PuzzlesScreen),
  Placement: route('skills-check/:courseId', 'Skills check', PlacementScreen),
};
