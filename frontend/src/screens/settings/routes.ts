import type { Routes } from '../../navigation/route';

export type SettingsParams = {
  Settings: undefined;
  Downloads: undefined;
  Help: undefined;
};

export const settingsRoutes = {} as Routes<SettingsParams>;
