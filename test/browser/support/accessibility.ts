import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
function layoutFaults() {
  const faults: string[] = [];
  const name = (element: Element) =>
    (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 50);
  const visible = (selector: string) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ opacityProperty: true }),
    );
  const scrollsSideways = (element: Element | null): boolean =>
    !!element &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  for (const control of visible(
    'button, input, [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`Target under 48 px: "${name(control)}"`);
  }
  for (const text of visible('[dir=auto]:not(input, textarea)')) {
    const { left, right } = text.getBoundingClientRect();
    const offScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    if (offScreen || text.scrollWidth > text.clientWidth + 1) faults.push(`Clipped text: "${name(text)}"`);
  }
  return faults;
}

export async function accessibilityFaults(page: Page) {
  // axe is a large script, so a page that has it is not sent it again.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // Every rule still runs, but axe is spared describing each element that passes.
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA)
    .setLegacyMode()
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.slice(0, 200)}`),
  );
  return [...found, ...(await page.evaluate(layoutFaults))];
}

/** No WCAG 2.2 AA violation, small target, clipped text or sideways scroll on what is showing. */
export async function expectAccessible(page: Page) {
  expect(await accessibilityFaults(page)).toEqual([]);
}
