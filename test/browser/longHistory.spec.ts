import type { Caller } from '@stepwell/backend/core/endpoint';
import { passRequired } from '../../dev/seed/attempts';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { takeLessons } from '../../dev/seed/teamCalls';
import { expectAccessible } from './support/accessibility';
import { daysFromToday, expect, ports, press, shown, signIn, test } from './support/fixtures';
import { gate } from './support/goals';

async function finish(caller: Caller, course: string) {
  const pathwayCourse = await startPathway(ports, caller, course);
  await takeLessons(ports, caller, pathwayCourse);
  await passRequired(ports, caller, pathwayCourse);
  return pathwayCourse.pathway;
}

test('a new device’s Home does not wait for its first sync', async ({ page }) => {
  const sam = await createLearner(ports);
  await study(ports, sam, await startPathway(ports, sam, 'food-safety'), [-2, -1].map(daysFromToday));
  // On a course of its own, so that no later session goes over it and it is certain to be due.
  await study(ports, sam, await startPathway(ports, sam, 'team-leading'), [daysFromToday(-400)]);
  const firstSync = gate();
  await page.route('**/syncProgress', (route) => firstSync.opened.then(() => route.continue()));

  await signIn(page, sam);
  await expect(shown(page, '2-day streak')).toBeVisible();
  await expect(shown(page, /^\d concepts$/)).toBeVisible();
  const lesson = page.getByRole('heading', { level: 3 }).first();
  const nextLesson = await lesson.innerText();

  firstSync.open();
  await expect(shown(page, /ready to revise/)).toBeVisible();
  await expect(lesson).toHaveText(nextLesson);
  await expectAccessible(page);
});

test('earlier finished goals are read only when the learner asks for them', async ({ page }) => {
  const sam = await createLearner(ports);
  const [earlier, latest] = [await finish(sam, 'food-safety'), await finish(sam, 'team-leading')];
  await startPathway(ports, sam, 'functional-maths');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.postData() ?? ''));
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });

  await signIn(page, sam, '/assessments');
  await press(page, /^My record/);
  await expect(heading(latest.title)).toBeVisible();
  await expect(shown(page, /has 1 earlier goal/)).toBeVisible();
  expect(requests.join()).not.toContain(earlier.courseId);
  await expectAccessible(page);

  await press(page, 'Show my whole record');
  await expect(heading(earlier.title)).toBeVisible();
  await press(page, 'Share as a PDF');
  await press(page, 'Make the PDF');
  await expect(page.frameLocator('#print-frame').locator('body')).toContainText(earlier.title);

  await page.goto('/pathway');
  await press(page, 'Switch pathway');
  await page.getByRole('radio', { name: earlier.title }).click();
  await expect(heading(earlier.title)).toBeVisible();
});

test('Downloads switches between finished pathways when none is open', async ({ page }) => {
  const sam = await createLearner(ports);
  const pathways = [await finish(sam, 'food-safety'), await finish(sam, 'team-leading')];
  await signIn(page, sam, '/settings/downloads');
  for (const { title } of pathways) {
    await press(page, 'Switch pathway');
    await page.getByRole('radio', { name: title }).click();
    await expect(page.getByRole('heading', { name: 'Modules' }).locator('..')).toContainText(title);
  }
});
