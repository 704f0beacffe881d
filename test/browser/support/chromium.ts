import { findChromium } from '../../../scripts/findProgram';
import { LOOPBACK, PORTS } from '../../../dev/emulators/settings';

/** Chromium draws its address bar's menu for every new context, which takes over a second of processor time. */
const ADDRESS_BAR = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'InitialWebUI',
];
/** Our list replaces Playwright's, so it repeats what Playwright turns off. */
const AS_PLAYWRIGHT = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--lang=en-GB',
    `--disable-features=${[...ADDRESS_BAR, ...AS_PLAYWRIGHT].join()}`,
  ],
};

export const PHONE = {
  baseURL: `http://${LOOPBACK}:${PORTS.app}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
} as const;
