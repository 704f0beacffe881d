import { route, type Routes } from '../../navigation/route';

export type PathwayParams = {
  Home: undefined;
  Pathway: undefined;
  Plan: { pathwayId: string };
};

export const pathwayRoutes: Routes<PathwayParams> = {
  Home: route('', 'Home', async () => (await import('./HomeScreen')).HomeScreen),
  Pathway: route('pathway', 'Pathway', async () => (await import('./PathwayScreen')).PathwayScreen),
  Plan: route('plan/:pathwayId', 'Your plan', async () => (await import('./PlanScreen')).PlanScreen),
};
