import { ACTIVITY_IDS } from '@stepwell/domain/suggestions/activities';
import { expect, press, shown, signIn } from '../browser/support/fixtures';
import { answerCards, jobCards, saveOneAndHideAnother } from '../browser/support/suggestions';
import type { Tour } from './tour';

export const suggestionsTour: Tour = async ({ page, learner, capture }) => {
  await signIn(page, await learner({}), '/jobs');
  await expect(jobCards(page).first()).toBeVisible();
  await capture('unanswered');
  await press(page, /^I’m not sure yet/);
  await expect(shown(page, 'Would you like to')).toBeVisible();
  await capture('card');
  await answerCards(page, ['tools', 'faults', 'animals'], ACTIVITY_IDS.slice(0, 12));
  await press(page, 'See my jobs now');
  await page.getByRole('checkbox', { name: 'Earn as I learn' }).click();
  await saveOneAndHideAnother(page);
  await capture('jobs');
  for (const name of ['Outdoors', 'Set routine', 'From home'])
    await page.getByRole('checkbox', { name }).click();
  await expect(shown(page, 'No job fits all of these')).toBeVisible();
  await capture('filtered-out');
  await press(page, 'Saved jobs');
  await expect(shown(page, 'You see fewer jobs like these.')).toBeVisible();
  await capture('saved');
};
