import { createLearner } from '../../dev/seed/learners';
import { fillIn, giveHistory } from './support/cv';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';

test('a CV fills itself, is finished and shared offline, and reaches the server', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports, { profile: { supportNeeds: ['dyslexia'], supportConsentAt: 1 } });
  await giveHistory(sam);
  await signIn(page, sam, '/record');
  await press(page, /^My CV/);
  await expect(shown(page, /^Chef$/)).toBeVisible();

  await context.setOffline(true);
  await press(page, 'Add my contact details');
  await fillIn(page, { Phone: '07700 900123', Profile: 'A <b>calm</b> cook.' });
  await press(page, 'Save');
  await page.getByRole('tab', { name: 'Edit' }).click();
  await page.getByRole('switch', { name: /^English/ }).click();
  await press(page, 'Add work');
  await fillIn(page, { Job: 'Lunch club volunteer' });
  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();
  await expect(page.getByRole('switch', { name: /^Lunch club volunteer/ })).toHaveCount(1);
  await press(page, 'Share as a PDF');
  const pdf = page.frameLocator('#print-frame').locator('body');
  for (const words of [
    '07700 900123',
    'A <b>calm</b> cook.',
    'Chef',
    'Grade 5',
    'Food Safety in Catering (Stepwell course)',
  ])
    await expect(pdf).toContainText(words);
  await expect(pdf).not.toContainText(/dyslexia|Functional Skills/i);

  await context.setOffline(false);
  const stored = async () => (await ports.db.doc(`users/${sam.uid}/profile/cv`).get()).get('entries') ?? {};
  await expect
    .poll(async () => Object.values(await stored()))
    .toMatchObject([{ title: 'Lunch club volunteer' }]);
});
