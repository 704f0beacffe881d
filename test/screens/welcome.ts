import { expect, press, shown } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const welcomeTour: Tour = async ({ page, capture }) => {
  await page.goto('/');
  await expect(shown(page, 'What could you become?')).toBeVisible();
  await capture('welcome');
  await press(page, 'Font, text size and audio');
  await capture('reading-options');
  await press(page, 'Close');
  for (const name of ['Privacy', 'Help']) {
    await press(page, name);
    await shown(page, 'Sample College').scrollIntoViewIfNeeded();
    await capture(`public-${name.toLowerCase()}`);
    await press(page, 'Back');
  }

  await press(page, 'Get started');
  await expect(shown(page, 'Are you 17 or over?')).toBeVisible();
  await capture('age');
  await press(page, 'No, I am under 17');
  await capture('too-young');
  await press(page, 'Back to the start');
  await press(page, 'Get started');
  await press(page, 'Yes, I am 17 or over');
  await press(page, 'Create account');
  await capture('sign-up-errors');

  await press(page, 'Back');
  await press(page, 'I have an account');
  await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.test');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await press(page, 'Sign in');
  await expect(shown(page, /do not match/)).toBeVisible();
  await capture('sign-in-refused');

  await press(page, 'I forgot my password');
  await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.test');
  await press(page, 'Send the link');
  await expect(shown(page, 'Check your email')).toBeVisible();
  await capture('reset-sent');
};
