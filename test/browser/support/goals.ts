import type { Page } from '@playwright/test';

export const searchBox = (page: Page) => page.getByRole('textbox', { name: /^Search / });

export const results = (page: Page, name?: RegExp) =>
  page.getByRole('group', { name: 'Results' }).getByRole('button', { name });

/** Works on Goal Search and in any goal picker. */
export async function searchFor(page: Page, query: string, tab?: 'Qualifications' | 'Jobs' | 'Skills') {
  if (tab) await page.getByRole('tab', { name: tab }).click();
  await searchBox(page).fill(query);
}

/** The inputs of the calls that the page makes to one callable from now on. */
export function watchCalls(page: Page, callable: string) {
  const inputs: Record<string, unknown>[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith(`/${callable}`))
      inputs.push(request.postDataJSON().data);
  });
  return inputs;
}

/** Holds a reply back until the test opens it. */
export function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}
