import type { Page } from '@playwright/test';

export const searchBox = (page: Page) => page.getByRole('textbox', { name: /^Search / });

export const results = (page: Page, name?: RegExp) =>
  page.getByRole('group', { name: 'Results' }).getByRole('button', { name });

/** Works on Goal Search and in any goal picker. */
export async function searchFor(page: Page, query: string, tab?: 'Qualifications' | 'Jobs' | 'Skills') {
  if (tab) await page.getByRole('tab', { name: tab }).click();
  await searchBox(page).fill(query);
}
