import { publishCourse } from '@stepwell/backend/courses/store';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { aPathwayCourse, anOutline } from '../support/livePathways';
import { expectAccessible } from './support/accessibility';
import { daysFromToday, expect, ports, press, setSettings, shown, signIn, test } from './support/fixtures';
import { pressByKey } from './support/keys';

const stored = async ({ userId, id }) => (await ports.db.doc(`users/${userId}/pathways/${id}`).get()).data();
const inWords = (days) => dayInWords(daysFromToday(days), daysFromToday(0));

/** A draft whose 120 lessons come to 600 minutes, in three modules that can go in any order. */
async function openLongPlan(page) {
  const sam = await createLearner(ports);
  const { modules, ...course } = anOutline({ modules: 3, concepts: 10, lessons: 4 });
  const outline = {
    ...course,
    id: `long-${sam.uid}`,
    modules: modules.map((module) => ({ ...module, requires: [] })),
  };
  const { pathway } = aPathwayCourse(
    { userId: sam.uid, status: 'draft', weekdays: [7], pace: 'light' },
    outline,
  );
  await publishCourse(ports.db, { outline, parts: [] });
  await ports.db.doc(`users/${sam.uid}/pathways/${pathway.id}`).set(pathway);
  await signIn(page, sam);
  await press(page, 'Finish my plan');
  return pathway;
}

test('Acceptance 3: 600 minutes on 3 days of 20 minutes at steady pace ends 10 weeks from today', async ({
  page,
}) => {
  const pathway = await openLongPlan(page);
  for (const name of ['Monday', 'Wednesday', 'Friday', 'Sunday'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByRole('radio', { name: '20 min' }).click();
  await page.getByRole('radio', { name: 'Steady' }).click();
  await expect(shown(page, inWords(70))).toBeVisible();
  await expect(shown(page, /^10 weeks/)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Start my pathway');
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  await expect
    .poll(() => stored(pathway))
    .toMatchObject({ status: 'active', weekdays: [1, 3, 5], projectedEnd: daysFromToday(70) });
});

test('modules move by keyboard or by dragging, and an exam date offers a plan that fits', async ({
  page,
}) => {
  const pathway = await openLongPlan(page);
  await page.getByLabel('Exam date').fill(daysFromToday(90));
  await press(page, 'Make this change');
  await expect(shown(page, 'Your plan fits')).toBeVisible();

  for (const place of [2, 1]) {
    await pressByKey(page.getByRole('button', { name: 'Move Module m2 up' }), 'Enter');
    await expect(page.getByRole('alert')).toHaveText(`Module m2 is now number ${place}.`);
  }
  const handles = page.getByTestId('drag-handle');
  await handles.nth(2).scrollIntoViewIfNeeded();
  await handles.nth(1).dragTo(handles.nth(2), { steps: 12 });
  await expect(shown(page, '3. Module m0')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Stay here');
  await page.reload();
  await press(page, 'Start my pathway');
  await expect
    .poll(() => stored(pathway))
    .toMatchObject({ moduleIds: ['m2', 'm1', 'm0'], examDate: daysFromToday(90) });
});

test('a pathway is paused and resumed offline, and the browser’s Back and addresses work', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'food-safety');
  await setSettings(page, { theme: 'light' });
  await signIn(page, sam);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Pathway' }).click();
  await expect(page).toHaveURL('/pathway');
  await expect(shown(page, 'Your modules')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await press(page, /^Pause pathway/);
  await expect(page.getByRole('button', { name: 'Offline, 1 item waiting to sync' })).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => stored(pathway)).toMatchObject({ status: 'paused' });

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await press(page, 'Resume pathway');
  await expect.poll(() => stored(pathway)).toMatchObject({ status: 'active' });
});

test('Home draws from saved data before any reply arrives', async ({ page }) => {
  const sam = await createLearner(ports);
  await startPathway(ports, sam, 'food-safety');
  await signIn(page, sam);
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  await expectAccessible(page);

  await page.route('**/*', (route) => (route.request().method() === 'GET' ? route.continue() : undefined));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
});

test('Home asks how an exam went, and no longer announces it', async ({ page }) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'food-safety', { examDate: daysFromToday(-1) });
  await signIn(page, sam);
  await press(page, 'I did not pass');
  await expect(page.getByRole('button', { name: 'Set a new exam date' })).toBeVisible();
  await expect(shown(page, /Exam on/)).toBeHidden();
  await expect.poll(() => stored(pathway)).toMatchObject({ examReport: { outcome: 'notPassed' } });
});
