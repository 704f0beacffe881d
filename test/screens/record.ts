import { passRequired, selfMarkAttempt, submitAttempt } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { takeLessons } from '../../dev/seed/teamCalls';
import { addNote, chooseFiles, sidewaysPhoto } from '../browser/support/assessments';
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
    await selfMarkAttempt(ports, sam, await submitAttempt(ports, sam, food, `food-safety-${name}`));
  await page.goto(`/finished/${food.pathway.id}`);
  await expect(shown(page, 'How to get the real award')).toBeVisible();
  await capture('finished');
  await press(page, 'See my record');
  await expect(shown(page, /^Evidence$/)).toBeVisible();
  await press(page, /^See each skill/);
  await expect(shown(page, /Marked by Stepwell$/).first()).toBeVisible();
  await capture('coverage');

  await press(page, 'Add evidence');
  await page.getByRole('textbox', { name: 'What did you do?' }).fill('Opening checks at the café');
  await chooseFiles(page, 'Photos: add evidence', await sidewaysPhoto(page));
  await addNote(page, 'Note: add evidence', 'The fridge read 4°C.');
  await page.getByRole('checkbox').first().click();
  await capture('add-evidence');
  await press(page, 'Add to my record');
  await expect(shown(page, 'Added by you')).toBeVisible();
  await capture('record');
  await press(page, 'Share as a PDF');
  await capture('share');
  await press(page, 'Close');
  await press(page, 'Remove Opening checks at the café');
  await press(page, 'Remove');
  await expect(shown(page, 'Added by you')).toHaveCount(0);
};
