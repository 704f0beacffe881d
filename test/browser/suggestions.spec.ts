import { ownRef } from '@stepwell/backend/core/documents';
import { ACTIVITY_IDS } from '@stepwell/domain/suggestions/activities';
import { LIKES_PATH } from '@stepwell/domain/suggestions/likes';
import { createLearner } from '../../dev/seed/learners';
import { expectAccessible } from './support/accessibility';
import { reloadOffline } from './support/device';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { answerCards, jobCards, saveOneAndHideAnother } from './support/suggestions';

test('someone with no idea answers picture cards, then saves, hides and filters jobs', async ({ page }) => {
  const learner = await createLearner(ports);
  await signIn(page, learner, '/profile/career');
  const goal = page.getByRole('textbox', { name: 'Career goal' });
  await goal.fill('become a nurse or move into IT support');
  for (const name of ['Nurse', 'IT support technician'])
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  await goal.fill('I want to be an electrican');
  await expect(page.getByRole('button', { name: 'Electrician', exact: true })).toBeVisible();
  await goal.fill('I don’t know yet');
  await expect(shown(page, 'Jobs that match')).toBeHidden();
  await press(page, /^I’m not sure yet/);

  const liked = ['tools', 'faults', 'drive'];
  await answerCards(page, liked, ACTIVITY_IDS.slice(0, 5));
  await expect(shown(page, '6 of 24')).toBeVisible();
  await page.reload();
  await answerCards(page, liked, ACTIVITY_IDS.slice(5));
  await expect(page.getByRole('heading', { name: 'Making and fixing things' })).toBeVisible();
  await expect(jobCards(page).first()).toContainText(/You liked .*(tools|faults)/);
  await expectAccessible(page);

  const first = await jobCards(page).first().getAttribute('aria-label');
  await saveOneAndHideAnother(page);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  const stored = ownRef(ports.db, learner.uid, LIKES_PATH);
  await expect
    .poll(async () => Object.values((await stored.get()).get('jobs') ?? {}).sort())
    .toEqual(['notForMe', 'saved']);

  await press(page, 'Time to qualify');
  await page.getByRole('radio', { name: 'Within 6 months' }).click();
  await expect(jobCards(page).filter({ hasText: /\b[1-6]\smonths?\saway/ })).toHaveCount(8);

  await press(page, 'Saved jobs');
  await expect(jobCards(page)).toHaveCount(1);
  await press(page, first);
  await expect(page.getByRole('button', { name: 'Make this my goal' })).toBeVisible();

  await press(page, 'Back');
  await expect(page).toHaveURL(/saved/);
  await reloadOffline(page);
  await expect(jobCards(page)).toHaveCount(1);
  await expect(shown(page, /^These times are from your last visit/)).toBeVisible();
});
