import { BADGE_CODES } from '@stepwell/domain/achievements/badges';
import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { daysFromToday, expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const achievementsTour: Tour = async ({ page, learner, capture }) => {
  const sam = await learner();
  await signIn(page, sam, '/achievements');
  await expect(shown(page, '0 of 24')).toBeVisible();
  await capture('none');

  await study(
    ports,
    sam,
    await startPathway(ports, sam, 'food-safety'),
    [-19, -11, -9, -3, -2, -1].map(daysFromToday),
  );
  await page.reload();
  await press(page, /^Spark. Earned/);
  await capture('badge');
  await press(page, 'Close');
  await capture('some');

  const achievements = Object.fromEntries(BADGE_CODES.map((code) => [code, Date.now()]));
  await ports.db.doc(`users/${sam.uid}/progress/summary`).update({ achievements, revision: 100 });
  await page.reload();
  await expect(shown(page, '24 of 24')).toBeVisible();
  await capture('all');
};
