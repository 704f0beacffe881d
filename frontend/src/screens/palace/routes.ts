import { route, type Routes } from '../../navigation/route';
import { MindPalaceScreen } from './MindPalaceScreen';

export type PalaceParams = {
  MindPalace: undefined;
};

export const palaceRoutes: Routes<PalaceParams> = {
  MindPalace: route('mind-palace', 'Mind Palace', MindPalaceScreen),
};
