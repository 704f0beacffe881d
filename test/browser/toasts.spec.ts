import { createLearner } from '../../dev/seed/learners';
import { expect, ports, press, signIn, test } from './support/fixtures';
import { gate } from './support/goals';

test('a toast sits above a tall sheet, and is still when motion is reduced', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, await createLearner(ports), '/settings/account');
  const email = gate();
  await page.route(/sendOobCode/, (route) => email.opened.then(() => route.continue()));
  await press(page, 'I have forgotten my password');
  await press(page, /^Password/);
  await expect(page.getByRole('dialog')).toBeVisible();
  const arrival = page.waitForFunction(() => {
    const toast = document.querySelector('[role=dialog] [role=alert]');
    const close = document.querySelector('[role=dialog] [aria-label=Close]');
    if (!toast || !close) return null;
    const isAbove = toast.getBoundingClientRect().bottom <= close.getBoundingClientRect().top;
    return { isAbove, opacity: getComputedStyle(toast).opacity, animations: toast.getAnimations().length };
  });
  email.open();
  expect(await (await arrival).jsonValue()).toEqual({ isAbove: true, opacity: '1', animations: 0 });
  await press(page, 'Close');
});
