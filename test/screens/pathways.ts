import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { daysFromToday, expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const pathwaysTour: Tour = async ({ page, learner, capture }) => {
  const sam = await learner({ profile: { adjustments: { visualPathway: true } } });
  await signIn(page, sam);
  await capture('home-empty');
  await page.goto('/pathway');
  await expect(shown(page, 'Your modules will be here')).toBeVisible();
  await capture('pathway-empty');

  const food = await startPathway(ports, sam, 'food-safety', { examDate: daysFromToday(14) });
  await study(ports, sam, food, [-4, -3, -2, -1].map(daysFromToday));
  await startPathway(ports, sam, 'functional-maths', { examDate: daysFromToday(-2) });
  await page.goto('/');
  await expect(shown(page, '4-day streak')).toBeVisible();
  await expect(shown(page, 'Your other pathways')).toBeVisible();
  await capture('home');
  if (await page.getByRole('button', { name: 'Open menu' }).isVisible()) {
    await press(page, 'Open menu');
    await capture('menu');
  }

  await page.goto('/pathway');
  await expect(shown(page, 'Your goal')).toBeVisible();
  await capture('pathway');
  await press(page, /^Edit plan/);
  await expect(shown(page, 'Module order')).toBeVisible();
  await capture('plan');
  await page
    .getByRole('button', { name: /^Week from/, disabled: false })
    .last()
    .click();
  await capture('plan-calendar');

  await page.context().setOffline(true);
  await press(page, 'Save my plan');
  await press(page, /waiting to sync/);
  await capture('sync-offline');
  await page.context().setOffline(false);

  await page.goto('/plan/missing');
  await expect(shown(page, 'That did not load')).toBeVisible();
  await capture('plan-error');
};
