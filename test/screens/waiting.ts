import { courseGoal } from '@stepwell/domain/courses/courseGoal';
import { PORTS } from '../../dev/emulators/settings';
import { expect, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

const SCREENS = {
  jobs: '/jobs',
  job: '/goals/job/electrician',
  course: `/goals/qualification/${courseGoal('food-safety').goalRef}`,
};
const isCall = (url: URL) => url.port === String(PORTS.functions);

/** The screens that have nothing to show until the server answers: while it is slow, then when it fails. */
export const waitingTour: Tour = async ({ page, learner, capture }) => {
  await signIn(page, await learner());
  for (const [name, path] of Object.entries(SCREENS)) {
    let fail = () => {};
    const failed = new Promise<void>((resolve) => (fail = resolve));
    await page.route(isCall, (route) =>
      failed.then(() => route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE' } } })),
    );
    await page.goto(path);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture(`${name}-loading`);
    fail();
    await expect(shown(page, 'Try again').first()).toBeVisible();
    await capture(`${name}-error`);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
};
