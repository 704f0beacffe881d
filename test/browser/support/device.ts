import type { Page } from '@playwright/test';

/** The names of the files that the app keeps in this browser, for every account. */
export function deviceFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const files: string[] = [];
    for (const { name = '' } of await indexedDB.databases()) {
      if (!name.startsWith('stepwell-')) continue;
      const opening = indexedDB.open(name);
      await new Promise((opened) => opening.addEventListener('success', opened));
      const reading = opening.result.transaction('files').objectStore('files').getAllKeys();
      await new Promise((read) => reading.addEventListener('success', read));
      files.push(...reading.result.map((key) => `${name}/${key}`));
      opening.result.close();
    }
    return files;
  });
}

/** The app starts again with no server to reach. */
export async function reloadOffline(page: Page) {
  const { origin } = new URL(page.url());
  await page.route(
    (url) => url.origin !== origin,
    (route) => route.abort('internetdisconnected'),
  );
  await page.reload();
}
