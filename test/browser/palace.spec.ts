import type { Locator, Page } from '@playwright/test';
import { boxesMeet, distance } from '@stepwell/domain/core/geometry';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { pairsOf } from '../../domain/test/palace/palaces';
import { expectAccessible } from './support/accessibility';
import {
  daysFromToday,
  expect,
  openFromMenu,
  ports,
  press,
  setSettings,
  signIn,
  test,
} from './support/fixtures';
import { pressByKey } from './support/keys';
import {
  addMadeUpConcepts,
  addTenCourses,
  centreOn,
  countDrawnLinks,
  drawn,
  tapOn,
  theMap,
} from './support/palace';
import { player, questionsIn, thisStep } from './support/session';

/** Three concepts, met so long ago that all are due. */
async function openAfterStudying(page: Page) {
  const daysAgo = [200, 199, 198];
  const caller = await createLearner(ports);
  await study(
    ports,
    caller,
    await startPathway(ports, caller, 'food-safety'),
    daysAgo.map((days) => daysFromToday(-days)),
  );
  await signIn(page, caller);
  await openFromMenu(page, 'Mind Palace');
  await expect(drawn(page, 'concepts')).toHaveCount(daysAgo.length);
}

async function expectLabelsApart(page: Page) {
  const boxes = await theMap(page)
    .getByTestId('label')
    .evaluateAll((labels) =>
      labels
        .map((label) => label.getBoundingClientRect())
        .map(({ x, y, width, height }) => ({ x, y, width, height })),
    );
  expect(boxes.length).toBeGreaterThan(2);
  expect(pairsOf(boxes).filter(([a, b]) => boxesMeet(a, b))).toEqual([]);
}

test('Acceptance 6: a segment with two new concepts adds two nodes, and one link grows between them', async ({
  page,
}) => {
  const caller = await createLearner(ports);
  await startPathway(ports, caller, 'food-safety', { sessionMinutes: 20 });
  await setSettings(page, { reducedMotion: false });
  await signIn(page, caller, '/mind-palace');
  await press(page, 'Start session');
  await player(page, questionsIn('food-safety')).playUntil();

  // A synapse has no size until its link has finished growing.
  await page.evaluate(() => {
    const watch = () => {
      if (document.querySelector('[data-testid=synapses][d*="A0 0"]'))
        document.documentElement.dataset.grew = 'yes';
    };
    new MutationObserver(watch).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  await openFromMenu(page, 'Mind Palace');
  await expect(page.locator('html')).toHaveAttribute('data-grew', 'yes');
  await expect(theMap(page).getByTestId('synapses')).toHaveAttribute('d', /A[1-9]/);
  await expect(theMap(page)).toHaveAccessibleName(/2 concepts, 1 link\./);
  await expect(drawn(page, 'concepts')).toHaveCount(2);
  expect(await countDrawnLinks(page)).toBe(1);
  await expectAccessible(page);

  await tapOn(drawn(page, 'concepts').first());
  await expect(page.getByRole('dialog')).toContainText(/Mastery 5%.*Linked to 1 concept.*Revise now/);
});

test('a concept is found, heard and revised with the keyboard, without the graph', async ({ page }) => {
  await openAfterStudying(page);
  await page.getByRole('button', { name: 'Show as a list' }).press('Enter');
  await expect(theMap(page)).toBeHidden();
  const rows = page.getByRole('button', { name: /\. Mastery / });

  const slider = page.getByRole('slider', { name: 'Date shown' });
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', /\d{4}: 2 concepts/);
  await expect(rows).toHaveCount(2);
  await slider.press('End');
  await expect(rows).toHaveCount(3);

  await page.getByRole('textbox', { name: 'Search your concepts' }).fill('spot');
  await expect(page.getByRole('status').filter({ hasText: '1 concept listed' })).toBeVisible();
  await expect(rows).toHaveAccessibleName('Spot food hazards. Mastery 5%. Ready to revise');
  await expectAccessible(page);

  await rows.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Spot food hazards' });
  await expect(sheet.getByRole('status')).toHaveText('Mastery 5%');
  await pressByKey(sheet.getByRole('button', { name: 'Revise now' }), 'Enter');
  await expect(thisStep(page)).toBeVisible();
  await player(page, questionsIn('food-safety')).playUntil();
  await openFromMenu(page, 'Mind Palace');
  await expect(rows).toHaveAccessibleName(/^Spot food hazards\. Mastery \d+%$/);
  await page.getByRole('checkbox', { name: 'Ready to revise' }).press('Space');
  await expect(rows).toHaveCount(0);

  await press(page, 'Show all');
  await rows.first().click();
  await press(page, 'Show on map');
  const revised = drawn(page, 'concepts').first();
  await expect(revised).not.toHaveAttribute('stroke-dasharray');
  const { x } = await centreOn(theMap(page));
  await expect.poll(async () => (await centreOn(revised)).x).toBeCloseTo(x, 0);
});

test('the map pans, zooms and replays offline, and fit puts everything back', async ({ page }) => {
  await openAfterStudying(page);
  await page.context().setOffline(true);
  const [first, second] = [drawn(page, 'concepts').first(), drawn(page, 'concepts').nth(1)];
  await expect(first).toHaveAttribute('stroke-dasharray');

  const home = await centreOn(first);
  const { x, y } = await centreOn(theMap(page));
  const gap = async () => distance(await centreOn(first), await centreOn(second));
  const shift = async () => (await centreOn(first)).x - home.x;
  const fittedGap = await gap();
  async function fit() {
    await press(page, 'Fit to screen');
    await expect.poll(async () => distance(await centreOn(first), home)).toBeLessThan(1);
  }

  await press(page, 'Zoom out');
  await expect.poll(gap).toBeLessThan(fittedGap * 0.8);
  await fit();

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -150);
  await expect.poll(gap).toBeGreaterThan(fittedGap * 1.2);
  await fit();

  await page.mouse.move(home.x, home.y);
  await page.mouse.down();
  await page.mouse.move(home.x - 80, home.y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(shift).toBeLessThan(-50);
  await fit();

  await theMap(page).press('ArrowLeft');
  await expect.poll(shift).toBeGreaterThan(30);
  await fit();

  const screen = await page.context().newCDPSession(page);
  for (const apart of [40, 50, 60, 70, 80, 90]) {
    const touchPoints = [-apart, apart].map((offset, id) => ({ id, x: x + offset, y }));
    await screen.send('Input.dispatchTouchEvent', {
      type: apart === 40 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(gap).toBeGreaterThan(fittedGap * 1.2);
  await fit();

  await page.getByRole('slider').press('Home');
  await expect(drawn(page, 'concepts')).toHaveCount(0);
  await press(page, 'Replay how it grew');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^Today: 3 concepts/);
  expect(distance(await centreOn(first), home)).toBeLessThan(1);
});

test('a palace keeps its arrangement as it grows', async ({ page }) => {
  const caller = await createLearner(ports, { profile: { adjustments: { readableText: true } } });
  // Fitting a bigger palace rescales the picture, but keeps the order across and down.
  async function orderOfFirstTen() {
    const shapes = (await drawn(page, 'concepts').all()).slice(0, 10);
    const centres = await Promise.all(shapes.map(centreOn));
    return pairsOf(centres).map(([a, b]) => [a.x - b.x > 0.05, a.y - b.y > 0.05]);
  }
  await addMadeUpConcepts(caller, 10);
  await signIn(page, caller, '/mind-palace');
  await expect(drawn(page, 'concepts')).toHaveCount(10);
  const order = await orderOfFirstTen();

  await addMadeUpConcepts(caller, 25);
  await page.reload();
  await expect(drawn(page, 'concepts')).toHaveCount(25);
  await expect.poll(orderOfFirstTen).toEqual(order);
  await expectLabelsApart(page);
});

test('on a small phone at 200% text, ten courses open to named concepts, and the page still scrolls', async ({
  page,
}) => {
  const caller = await createLearner(ports);
  await addTenCourses(caller);
  await page.setViewportSize({ width: 320, height: 640 });
  await setSettings(page, { textScale: 2 });
  await signIn(page, caller, '/mind-palace');
  await expect(drawn(page, 'courses').nth(8)).toBeVisible();
  await expectLabelsApart(page);

  const screen = await page.context().newCDPSession(page);
  /** How far a swipe down the map moves a shape. */
  async function swipeMoves(shape: Locator) {
    await theMap(page).evaluate((map) => map.scrollIntoView({ block: 'center' }));
    const [{ x, y }, before] = [await centreOn(theMap(page)), await centreOn(shape)];
    for (let down = 0; down <= 100; down += 10) {
      const type = down === 0 ? 'touchStart' : 'touchMove';
      await screen.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y + down }] });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    return (await centreOn(shape)).y - before.y;
  }
  expect(await swipeMoves(theMap(page))).toBeGreaterThan(40);

  await tapOn(page.getByTestId('courses:gcse-maths'));
  await expect(drawn(page, 'modules').first()).toBeVisible();
  await expectLabelsApart(page);
  await tapOn(drawn(page, 'modules').first());
  await expect(drawn(page, 'concepts').first()).toBeVisible();
  await expectLabelsApart(page);
  expect(await swipeMoves(theMap(page))).toBe(0);

  await press(page, 'Show all courses');
  await expect(drawn(page, 'courses').nth(8)).toBeVisible();
});
