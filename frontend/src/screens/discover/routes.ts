import { route, type Routes } from '../../navigation/route';
import { DiscoverScreen } from './DiscoverScreen';

export type DiscoverParams = {
  Discover: undefined;
};

export const discoverRoutes: Routes<DiscoverParams> = {
  Discover: route('discover', 'Discover', DiscoverScreen),
};
