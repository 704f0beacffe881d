import { courseGoal } from '@stepwell/domain/courses/courseGoal';
import { passRequired } from '../../dev/seed/attempts';
import { takeLessons } from '../../dev/seed/teamCalls';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { results, searchFor } from '../browser/support/goals';
import { startOnEarlierVersion } from '../support/earlierVersion';
import type { Tour } from './tour';

export const coursesTour: Tour = async ({ page, learner, capture }) => {
  async function see(name: string, text: string | RegExp) {
    await expect(shown(page, text).first()).toBeVisible();
    await capture(name);
  }
  const sam = await learner();
  const finished = await startOnEarlierVersion(ports, sam, 1);
  await takeLessons(ports, sam, finished);
  await passRequired(ports, sam, finished);
  await signIn(page, sam, '/pathway');
  await press(page, /^New in this course/);
  await see('new-after-finishing', 'Learn what is new');

  await startOnEarlierVersion(ports, sam, 2);
  await page.reload();
  await see('offer', 'Hygiene and cleaning');
  await press(page, /^New in this course/);
  await see('what-is-new', /^Your finish date would move/);

  await page.goto('/goals');
  await searchFor(page, 'care certificate');
  await see('found-by-name', 'Stepwell course');
  await searchFor(page, 'diploma in care');
  await results(page, /Course covers part/)
    .first()
    .click();
  await see('covers-part', 'Take the skills check');

  await page.goto(`/goals/qualification/${courseGoal('adult-care').goalRef}`);
  await see('own-course', 'Take the skills check');
  for (const row of await page.getByRole('button', { name: /^(Syllabus|Sources)\. / }).all()) {
    const name = (await row.getAttribute('aria-label')).split('.')[0].toLowerCase();
    await row.click();
    await see(name, /^The course follows/);
    await press(page, 'Close');
  }
};
