import { route, type Routes } from '../../navigation/route';
import { HomeScreen } from './HomeScreen';
import { PathwayScreen } from './PathwayScreen';
import { PlanScreen } from './PlanScreen';

export type PathwayParams = {
  Home: undefined;
  Pathway: undefined;
  Plan: { pathwayId: string };
};

export const pathwayRoutes: Routes<PathwayParams> = {
  Home: route('', 'Home', HomeScreen),
  Pathway: route('pathway', 'Pathway', PathwayScreen),
  Plan: route('plan/:pathwayId', 'Your plan', PlanScreen),
};
