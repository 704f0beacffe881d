import { route, type Routes } from '../../navigation/route';

export type PalaceParams = {
  MindPalace: undefined;
};

export const palaceRoutes: Routes<PalaceParams> = {
  MindPalace: route(
    'mind-palace',
    'Mind Palace',
    async () => (await import('./MindPalaceScreen')).MindPalaceScreen,
  ),
};
