import { test as base, expect as baseExpect, type Page } from '@playwright/test';
import { addDays } from '@stepwell/domain/core/dates';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { emulatorAdmin } from '../../../dev/emulators/admin';
import { devPorts } from '../../../dev/functions/ports';
import { SAMPLE_PASSWORD } from '../../../dev/seed/learners';

/** The functions' own ports, for setting a scene and for checking what was stored. */
export const ports = devPorts(emulatorAdmin().app, {});

// Each emulated function takes a few seconds to start on its first call.
export const expect = baseExpect.configure({ timeout: 25_000 });

export const daysFromToday = (days: number) => addDays(ukDateOf(Date.now()), days);

/** Collects what the app logs as an error. The browser's own line for a failed request is not the app's. */
export function watchErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !/^(Failed to load resource|WebSocket connection)/.test(message.text()))
      errors.push(message.text());
  });
  return errors;
}

/** Every test also fails on a console error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = watchErrors(page);
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** Signs in and waits for Home, then opens `path` if one is given. */
export async function signIn(page: Page, { email }: { email: string }, path?: string) {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  await press(page, 'Sign in');
  await expect(page.getByRole('button', { name: /streak/ })).toBeVisible();
  if (path) await page.goto(path);
}

export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Text on the screen that is showing. Screens further down the stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function openFromMenu(page: Page, name: string) {
  await press(page, 'Open menu');
  await page.getByRole('link', { name, exact: true }).click();
}

/** Sets the device's settings, such as `theme` or `textScale`, for every later page load. */
export async function setSettings(page: Page, settings: object) {
  await page.addInitScript((changes) => {
    const saved = JSON.parse(localStorage.getItem('persist:stepwell') ?? '{}');
    const merged = JSON.stringify({ ...JSON.parse(saved.settings ?? '{}'), ...changes });
    localStorage.setItem('persist:stepwell', JSON.stringify({ ...saved, settings: merged }));
  }, settings);
}
