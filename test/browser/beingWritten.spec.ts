import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { holdWriting, OUTAGE } from './support/writing';

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a new lesson opens before its questions, and carries on by itself after an outage', async ({
  page,
}) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'food-safety');
  const course = await holdWriting(page);
  await signIn(page, sam, `/session/${pathway.id}`);
  await expect(shown(page, 'Writing your lesson')).toBeVisible();
  course.overdue = true;
  await expect(shown(page, 'This is taking a long time')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find a course that is ready' })).toBeVisible();

  Object.assign(course, { written: ['lesson'], problem: OUTAGE });
  await press(page, 'Continue');
  await press(page, 'Continue');
  await expect(shown(page, OUTAGE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Carry on without questions' })).toBeVisible();
  course.written.push('bank');
  await expect(page.getByRole('button', { name: 'Check', exact: true })).toBeVisible();
});

test('a download that is being written carries on after the app is closed', async ({ page }) => {
  const sam = await createLearner(ports);
  await startPathway(ports, sam, 'food-safety');
  await holdWriting(page);
  await signIn(page, sam, '/settings/downloads');
  await press(page, 'Download: Allergens and HACCP');
  const module = page.getByRole('group', { name: 'Allergens and HACCP' });
  await expect(module).toContainText('Being written: 0%');

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/settings/downloads');
  await expect(module).toContainText('Ready offline');
});
