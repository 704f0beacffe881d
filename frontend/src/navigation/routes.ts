import { achievementRoutes, type AchievementParams } from '../screens/achievements/routes';
import { adaptationRoutes, type AdaptationParams } from '../screens/adaptation/routes';
import { assessmentRoutes, type AssessmentParams } from '../screens/assessments/routes';
import { discoverRoutes, type DiscoverParams } from '../screens/discover/routes';
import { goalRoutes, type GoalParams } from '../screens/goals/routes';
import { palaceRoutes, type PalaceParams } from '../screens/palace/routes';
import { pathwayRoutes, type PathwayParams } from '../screens/pathways/routes';
import { sessionRoutes, type SessionParams } from '../screens/session/routes';
import { settingsRoutes, type SettingsParams } from '../screens/settings/routes';
import { teamRoutes, type TeamParams } from '../screens/teams/routes';
import { tutorRoutes, type TutorParams } from '../screens/tutors/routes';
import type { WelcomeParams } from '../screens/welcome/routes';
import type { Routes } from './route';

type LearnerParams = PathwayParams &
  DiscoverParams &
  GoalParams &
  AdaptationParams &
  SessionParams &
  TutorParams &
  AssessmentParams &
  PalaceParams &
  AchievementParams &
  TeamParams &
  SettingsParams;

export type Params = LearnerParams & WelcomeParams;
export type ScreenName = keyof Params;

/** A screen component's props. */
export interface RouteProps<Name extends ScreenName> {
  route: { params: Params[Name] };
}

/** Every screen of a signed-in learner. */
export const LEARNER_ROUTES: Routes<LearnerParams> = {
  ...pathwayRoutes,
  ...discoverRoutes,
  ...goalRoutes,
  ...adaptationRoutes,
  ...sessionRoutes,
  ...tutorRoutes,
  ...assessmentRoutes,
  ...palaceRoutes,
  ...achievementRoutes,
  ...teamRoutes,
  ...settingsRoutes,
};
