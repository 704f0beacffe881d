import { createLearner, SAMPLE_PASSWORD } from '../../dev/seed/learners';
import { expectAccessible } from './support/accessibility';
import { linksSentTo } from './support/emails';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';

test('sign-up stops for someone under 17, and reading options apply before any form', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'What could you become?')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Font, text size and audio');
  await page.getByRole('switch', { name: /Dyslexia-friendly font/ }).press('Space');
  await page.getByRole('radio', { name: '150%' }).click();
  await page.keyboard.press('Escape');

  await press(page, 'Get started');
  await press(page, 'No, I am under 17');
  const explanation = shown(page, /you cannot sign up yet/);
  await expect(explanation).toHaveCSS('font-family', /Lexend/);
  await expect(explanation).toHaveCSS('font-size', '24px');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a wrong password or no network keeps the form, and a reset link can be sent', async ({
  page,
  context,
}) => {
  const { email } = await createLearner(ports);
  const emailBox = page.getByRole('textbox', { name: 'Email' });
  const passwordBox = page.getByLabel('Password', { exact: true });
  await page.goto('/sign-in');
  await emailBox.fill(email);
  await passwordBox.fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('do not match');
  await expectAccessible(page);

  await passwordBox.fill(SAMPLE_PASSWORD);
  await context.setOffline(true);
  await press(page, 'Sign in');
  await expect(shown(page, /cannot reach the internet/)).toBeVisible();
  await expect(emailBox).toHaveValue(email);
  await context.setOffline(false);

  await press(page, 'I forgot my password');
  await emailBox.fill(email);
  await press(page, 'Send the link');
  await expect(shown(page, 'Check your email')).toBeVisible();
  expect(await linksSentTo(email, 'PASSWORD_RESET')).toHaveLength(1);
});

test('a permission refusal asks the learner to sign in again', async ({ page }) => {
  await signIn(page, await createLearner(ports));
  const refusal = {
    status: 403,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { status: 'PERMISSION_DENIED' } },
  };
  await page.route(/:runQuery/, (route) => route.fulfill(refusal));
  await page.reload();
  await press(page, 'Sign in again');
  await expect(page.getByRole('button', { name: 'I have an account' })).toBeVisible();
});

test('Privacy and Help open without signing in, and sign-up links to Privacy', async ({ page }) => {
  for (const path of ['/privacy', '/help']) {
    await page.goto(path);
    await expect(shown(page, 'stepwell@example.test')).toBeVisible();
  }
  for (const name of ['Back', 'Get started', 'Yes, I am 17 or over']) await press(page, name);
  await page.getByLabel('Your name').fill('Ada');
  await press(page, 'Read about your privacy');
  await expect(shown(page, 'Your learning is yours')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByLabel('Your name')).toHaveValue('Ada');
});
