import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { daysFromToday, expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { addTenCourses, drawn, tapOn } from '../browser/support/palace';
import type { Tour } from './tour';

export const palaceTour: Tour = async ({ page, learner, capture }) => {
  async function reopen(name: string, shape = drawn(page, 'concepts').or(drawn(page, 'courses')).first()) {
    await page.reload();
    await expect(shape).toBeVisible({ timeout: 90_000 });
    await capture(name);
  }

  const sam = await learner();
  const food = await startPathway(ports, sam, 'food-safety');
  await signIn(page, sam, '/mind-palace');
  await expect(shown(page, 'See your learning grow')).toBeVisible();
  await capture('empty');

  const maths = await startPathway(ports, sam, 'functional-maths');
  await study(ports, sam, food, [-21, -19, -17, -14, -12, -10, -7, -4, -1].map(daysFromToday));
  await study(ports, sam, maths, [-13, -9, -6, -3, -2].map(daysFromToday));
  await reopen('map');
  await press(page, 'How to read the map');
  await capture('key');
  await press(page, 'Close');
  await page.getByRole('slider').fill('7');
  await capture('replay');
  await page.getByRole('slider').press('End');

  await press(page, 'Show as a list');
  await capture('list');
  await press(page, /^Spot food hazards/);
  await capture('concept');
  await press(page, 'Close');
  await page.getByRole('textbox').fill('zebra');
  await expect(shown(page, 'No concepts match')).toBeVisible();
  await capture('no-match');

  await addTenCourses(sam);
  await reopen('ten-courses', drawn(page, 'courses').nth(8));
  await press(page, 'All courses');
  await capture('courses');
  await page.getByRole('radio', { name: 'GCSE Maths' }).click();
  await expect(drawn(page, 'modules').first()).toBeVisible();
  await capture('course');
  await tapOn(drawn(page, 'modules').nth(3));
  await expect(drawn(page, 'modules')).toHaveCount(0);
  await capture('module');
};
