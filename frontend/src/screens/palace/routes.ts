import type { Routes } from '../../navigation/route';

export type PalaceParams = {
  MindPalace: undefined;
};

export const palaceRoutes = {} as Routes<PalaceParams>;
