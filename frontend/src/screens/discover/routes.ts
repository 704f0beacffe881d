import { route, type Routes } from '../../navigation/route';

export type DiscoverParams = {
  Discover: undefined;
};

export const discoverRoutes: Routes<DiscoverParams> = {
  Discover: route('discover', 'Discover', async () => (await import('./DiscoverScreen')).DiscoverScreen),
};
