import { createLearner, SAMPLE_PASSWORD } from '../../dev/seed/learners';
import { linksSentTo } from './support/emails';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';

test('signing up sends a verification link, and does not wait for it to be opened', async ({ page }) => {
  const email = `new-${Date.now()}@example.test`;
  await page.goto('/');
  await press(page, 'Get started');
  await press(page, 'Yes, I am 17 or over');
  for (const [label, text] of Object.entries({ 'Your name': 'Ada', Email: email, Password: SAMPLE_PASSWORD }))
    await page.getByLabel(label, { exact: true }).fill(text);
  await press(page, 'Create account');
  await expect(page.getByRole('checkbox', { name: 'Seeing it' })).toBeVisible();
  await expect.poll(() => linksSentTo(email, 'VERIFY_EMAIL')).toHaveLength(1);
});

test('Settings sends the link, and the app and the server both see that it was opened', async ({ page }) => {
  const learner = await createLearner(ports);
  await ports.auth.updateUser(learner.uid, { emailVerified: false });
  await signIn(page, learner, '/settings');
  await press(page, /not verified yet/);
  await press(page, 'Send me a link');
  await expect(shown(page, /^We have emailed you a link/)).toBeVisible();
  expect(await ports.hasVerifiedEmail?.(learner.uid)).toBe(false);

  const [link = ''] = await linksSentTo(learner.email, 'VERIFY_EMAIL');
  await fetch(link);
  const newToken = page.waitForRequest(/securetoken/);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await newToken;
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await expect(shown(page, 'Verify your email address')).toHaveCount(0);
  expect(await ports.hasVerifiedEmail?.(learner.uid)).toBe(true);
});

test('a new email address takes over once its link is opened, and the account’s record follows', async ({
  page,
}) => {
  const learner = await createLearner(ports);
  const email = `moved-${Date.now()}@example.test`;
  await signIn(page, learner, '/settings/account');
  await press(page, /^Email/);
  await page.getByLabel('New email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await press(page, 'Send the link');
  await expect(shown(page, /^That is not your password/)).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  await press(page, 'Send the link');
  await expect(shown(page, 'Check your new email')).toBeVisible();

  const [link = ''] = await linksSentTo(learner.email, 'VERIFY_AND_CHANGE_EMAIL');
  await fetch(link);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText(email, { exact: true })).toBeVisible();
  await expect.poll(async () => (await ports.db.doc(`users/${learner.uid}`).get()).get('email')).toBe(email);
});
