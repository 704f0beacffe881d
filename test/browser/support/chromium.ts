import { findChromium } from '../../../scripts/findProgram';
import { LOOPBACK, PORTS } from '../../../dev/emulators/settings';

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--lang=en-GB'],
};

export const PHONE = {
  baseURL: `http://${LOOPBACK}:${PORTS.app}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
} as const;
