import type { Page } from '@playwright/test';
import { ACTIVITIES, ACTIVITY_IDS } from '@stepwell/domain/suggestions/activities';
import { expect, press } from './fixtures';

export const jobCards = (page: Page) => page.getByRole('button', { name: /(£|Pay varies).*away/ });

export async function answerCards(page: Page, liked: string[], cards = ACTIVITY_IDS) {
  for (const id of cards) {
    await expect(page.getByRole('heading', { name: ACTIVITIES[id].words })).toBeVisible();
    await press(page, liked.includes(id) ? 'Yes' : 'No');
  }
}

export async function saveOneAndHideAnother(page: Page) {
  await page
    .getByRole('checkbox', { name: /^Save:/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /^Not for me/ })
    .nth(3)
    .click();
}
