import { passRequired, submitAttempt } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { takeLessons } from '../../dev/seed/teamCalls';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const recordTour: Tour = async ({ page, learner, capture }) => {
  const sam = await learner();
  const food = await startPathway(ports, sam, 'food-safety');
  await signIn(page, sam, '/record');
  await expect(shown(page, 'Your record starts with one pass')).toBeVisible();
  await capture('empty');

  await takeLessons(ports, sam, food);
  await passRequired(ports, sam, food, { shareRight: 0.9 });
  for (const name of ['sandwich-shop', 'hazard-survey'])
    await submitAttempt(ports, sam, food, `food-safety-${name}`);
  await page.goto(`/finished/${food.pathway.id}`);
  await expect(shown(page, 'How to get the real award')).toBeVisible();
  await capture('finished');
  await press(page, 'See my record');
  await expect(shown(page, /^Evidence$/)).toBeVisible();
  await capture('record');
};
