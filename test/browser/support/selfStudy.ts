import type { Page } from '@playwright/test';

export const BIOLOGY = { goalType: 'qualification', goalRef: '60146254' } as const;

export async function writeCard(page: Page, front: string, back: string) {
  await page.getByRole('textbox', { name: 'Question' }).fill(front);
  await page.getByRole('textbox', { name: 'Answer' }).fill(back);
}
