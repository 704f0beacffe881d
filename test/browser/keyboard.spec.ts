import type { Locator, Page } from '@playwright/test';
import { createLearner } from '../../dev/seed/learners';
import { expect, ports, signIn, test } from './support/fixtures';
import { reachByKey } from './support/keys';

const MOST_STOPS = 30;

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  const focused = control.and(page.locator(':focus'));
  for (let stop = 0; stop < MOST_STOPS && (await focused.count()) === 0; stop += 1)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await reachByKey(control);
}

async function enter(page: Page, role: 'button' | 'link', name: string) {
  await tabTo(page, page.getByRole(role, { name, exact: true }));
  await page.keyboard.press('Enter');
}

test('a keyboard alone works the menu and tabs, and keeps its place when a control goes', async ({
  page,
}) => {
  await signIn(page, await createLearner(ports));
  await enter(page, 'button', 'Open menu');
  await enter(page, 'link', 'Find a goal');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tabTo(page, page.getByRole('textbox'));
  await page.keyboard.type('care');
  await tabTo(page, page.getByRole('tab', { name: 'Qualifications' }));
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('tab', { name: 'Skills' })).toBeFocused();
  await page.keyboard.press('Space');
  await expect(page.getByRole('tab', { name: 'Skills', selected: true })).toBeVisible();

  await enter(page, 'button', 'Clear: search');
  await expect(page.getByRole('main').locator(':focus')).toContainText('Browse by sector');
});

test('each card of Discover puts the focus on its question', async ({ page }) => {
  await signIn(page, await createLearner(ports), '/discover');
  await enter(page, 'button', 'Skip: this question');
  await expect(page.locator(':focus')).toHaveText(/^Would you like support/);
});
