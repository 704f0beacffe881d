import { route, type Routes } from '../../navigation/route';
import { AboutScreen } from './AboutScreen';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DownloadsScreen } from './DownloadsScreen';
import { ExportScreen } from './ExportScreen';
import { HelpScreen } from './HelpScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  Downloads: undefined;
  Account: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  About: undefined;
  Help: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {
  Settings: route('settings', 'Settings', SettingsScreen),
  Downloads: route('settings/downloads', 'Downloads', DownloadsScreen),
  Account: route('settings/account', 'Your account', AccountScreen),
  ExportData: route('settings/export', 'Export my data', ExportScreen),
  DeleteAccount: route('settings/delete', 'Delete account', DeleteAccountScreen),
  Privacy: route('privacy', 'Privacy', PrivacyScreen),
  About: route('about', 'About', AboutScreen),
  Help: route('help', 'Help', HelpScreen),
};
