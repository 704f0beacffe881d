import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser, type Page } from '@playwright/test';
import { createLearner } from '../../dev/seed/learners';
import { accessibilityFaults } from '../browser/support/accessibility';
import { launchOptions, PHONE } from '../browser/support/chromium';
import { ports, setSettings, watchErrors } from '../browser/support/fixtures';
import type { Tour } from './tour';

const SIZES = {
  phone: { viewport: PHONE.viewport, textScale: 1 },
  small: { viewport: { width: 320, height: 640 }, textScale: 1 },
  wide: { viewport: { width: 1280, height: 800 }, textScale: 1 },
  large: { viewport: { width: 320, height: 640 }, textScale: 2 },
};
const LOOKS = Object.entries(SIZES).flatMap(([size, look]) =>
  ['dark', 'light'].map((theme) => ({ ...look, theme, name: `${size}-${theme}` })),
);
const TALLEST_PICTURE = 2400;

const { values } = parseArgs({
  options: {
    tour: { type: 'string', multiple: true },
    look: { type: 'string', multiple: true },
    out: { type: 'string', default: '.stepwell/screens' },
  },
});

/** Screens scroll inside the page, so the window grows for a moment to show all of one. */
async function savePicture(page: Page, path: string) {
  const viewport = page.viewportSize() ?? PHONE.viewport;
  const hidden = await page.evaluate(() => {
    const inFront = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const scrollers = [...inFront.querySelectorAll('div')].filter(
      (box) => getComputedStyle(box).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });
  await page.setViewportSize({ ...viewport, height: Math.min(TALLEST_PICTURE, viewport.height + hidden) });
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

async function replay(browser: Browser, feature: string, look: (typeof LOOKS)[number]) {
  const context = await browser.newContext({ ...PHONE, viewport: look.viewport });
  const page = await context.newPage();
  const faults = watchErrors(page);
  const readableText = look.textScale > 1;
  let pictures = 0;
  const pathOf = (name: string) =>
    join(values.out, look.name, `${feature}-${String(++pictures).padStart(2, '0')}-${name}.png`);
  // tsx wraps named functions in a helper, which those that run in the page need too.
  await page.addInitScript('window.__name = (named) => named');
  await setSettings(page, { theme: look.theme, textScale: look.textScale });

  const tour: Tour = (await import(`./${feature}.ts`))[`${feature}Tour`];
  await tour({
    page,
    learner: (details) => {
      const adjustments = { ...details?.profile?.adjustments, ...(readableText && { readableText }) };
      return createLearner(ports, { ...details, profile: { ...details?.profile, adjustments } });
    },
    async capture(name) {
      await savePicture(page, pathOf(name));
      faults.push(...(await accessibilityFaults(page)).map((fault) => `${name}: ${fault}`));
    },
  }).catch(async (error) => {
    faults.push(`The tour stopped: ${error.stack}`);
    await page.screenshot({ path: pathOf('stopped') });
  });
  await context.close();
  console.log(
    [`${feature}, ${look.name}: ${pictures} pictures, ${faults.length} faults`, ...faults].join('\n  '),
  );
  return faults.length;
}

async function main() {
  const features = readdirSync(__dirname)
    .map((file) => parse(file).name)
    .filter((name) => !['run', 'tour'].includes(name));
  const browser = await chromium.launch(launchOptions);
  let faults = 0;
  const waiting = LOOKS.filter(({ name }) => values.look?.includes(name) ?? true)
    .flatMap((look) => (values.tour ?? features).map((feature) => ({ look, feature })))
    .values();
  async function replayWhatIsWaiting() {
    for (const { look, feature } of waiting) {
      const found = await replay(browser, feature, look);
      faults += found;
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, replayWhatIsWaiting));
  await browser.close();
  console.log(`${faults} faults. The pictures are in ${values.out}.`);
  process.exit(faults === 0 ? 0 : 1);
}

void main();
