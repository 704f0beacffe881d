import { expect, press, shown, signIn } from '../browser/support/fixtures';
import { pick } from '../browser/support/profile';
import type { Tour } from './tour';

export const discoverTour: Tour = async ({ page, learner, capture }) => {
  async function see(card: number, name: string) {
    await expect(page.getByRole('progressbar', { name: `Question ${card} of` })).toBeVisible();
    await capture(name);
  }
  const skip = () => press(page, 'Skip: this question');

  await signIn(page, await learner(), '/discover');
  await pick(page, 'checkbox', 'Seeing it');
  await see(1, 'preferences');
  await press(page, 'Next');

  await pick(page, 'checkbox', 'ADHD');
  await see(2, 'support');
  await press(page, 'Next');
  await expect(shown(page, 'May Stepwell keep this answer?')).toBeVisible();
  await capture('consent');
  await press(page, 'Yes, I agree');

  await pick(page, 'radio', '4 solid squares');
  await see(3, 'patterns');
  await press(page, 'Next');
  await expect(shown(page, 'Which word fits the gap?')).toBeVisible();
  await press(page, 'Next');
  await see(4, 'words-unanswered');
  await skip();
  await see(5, 'scales');
  await skip();
  await see(6, 'memory');
  await press(page, 'Hide them');
  await pick(page, 'checkbox', 'Star');
  await capture('recall');
  await skip();

  for (const [place, name] of [
    'rewards',
    'examples',
    'structure',
    'wording',
    'steps',
    'numbers',
    'font',
  ].entries()) {
    await expect(page.getByRole('progressbar', { name: `Question ${7 + place} of` })).toBeVisible();
    await page.getByRole('radio').first().click();
    await capture(name);
    await skip();
  }

  await page.getByRole('textbox', { name: 'Career goal' }).fill('care worker');
  await expect(shown(page, 'Jobs that match')).toBeVisible();
  await capture('career');
  await press(page, 'Next');
  await expect(shown(page, 'Your profile is ready')).toBeVisible();
  await capture('summary');
};
