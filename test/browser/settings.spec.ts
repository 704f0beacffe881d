import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { deviceFiles } from './support/device';
import { expect, openFromMenu, ports, press, shown, signIn, test } from './support/fixtures';
import { expectStoredProfile, pick } from './support/profile';
import { withSpeech } from './support/speech';

test('each setting shows at once, reaches other screens and survives a restart', async ({ page }) => {
  const sam = await createLearner(ports);
  const { takeSpoken } = await withSpeech(page);
  await signIn(page, sam, '/settings');
  const preview = shown(page, /^Your lessons will look like this/);
  const screen = page.getByRole('main');

  await pick(page, 'radio', 'Cream');
  await expectStoredProfile(sam, { adjustments: { creamPage: true } });
  await expect(screen).not.toHaveCSS('background-color', /^rgb\((9, 9, 11|255, 255, 255)\)/);
  await pick(page, 'radio', 'Light');
  await expect(screen).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await pick(page, 'radio', '125%');
  await expect(preview).toHaveCSS('font-size', '21px');
  await pick(page, 'switch', 'Dyslexia-friendly font');
  await expect(preview).toHaveCSS('font-family', /Lexend/);
  await pick(page, 'switch', 'Exact instructions');
  await pick(page, 'switch', 'Reduce motion');
  await press(page, 'Speak faster');
  await expect.poll(takeSpoken).toMatchObject([{ text: 'This is how fast I will read.', rate: 1.25 }]);
  await pick(page, 'switch', 'Audio autoplay');
  await expectStoredProfile(sam, {
    adjustments: { creamPage: false, readableText: true, explicitInstructions: true, audioFirst: true },
  });
  await expect(shown(page, 'These come only in the phone app.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('switch', { name: /^Reduce motion/ })).not.toBeChecked();
  await pick(page, 'switch', 'Reduce motion');
  await openFromMenu(page, 'Help');
  await expect(screen).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(shown(page, 'What to do')).toHaveCSS('font-family', /Lexend/);
  await expect(page.getByRole('link', { name: /^Samaritans/ })).toBeVisible();
  await press(page, 'Can I change my tutor?');
  await expect
    .poll(takeSpoken)
    .toContainEqual(expect.objectContaining({ text: 'Yes, at any time.', rate: 1.25 }));
  await expectAccessible(page);
});

test('downloads: two sessions come unasked, and a module fails cleanly, downloads and is removed', async ({
  page,
}) => {
  const sam = await createLearner(ports);
  const { outline } = await startPathway(ports, sam, 'food-safety', { sessionMinutes: 5 });
  const { concepts, assessments } = outline.modules.find(({ title }) => title === 'Hygiene and cleaning');
  const lessonCount = concepts.flatMap((concept) => concept.lessons).length;
  const lessons = async () =>
    (await deviceFiles(page)).flatMap((name) => name.split('.lesson.food-safety-')[1] ?? []);
  const nextTwo = ['hazards-four-types', 'hazards-keep-out'];
  await signIn(page, sam);
  await expect.poll(lessons).toEqual(nextTwo);

  await openFromMenu(page, 'Settings');
  await press(page, /^Downloads/);
  const hygiene = page.getByRole('group', { name: 'Hygiene and cleaning' });
  await expect(hygiene).toContainText(
    new RegExp(`${lessonCount} lessons and ${assessments.length} assessments.*About \\d+ KB`),
  );
  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await press(page, 'Download: Hygiene and cleaning');
  await expect(hygiene).toContainText('Free some space, then try again.');
  await freeSpace.evaluate((restore) => restore());

  await press(page, 'Download: Hygiene and cleaning');
  await expect(hygiene).toContainText(/Ready offline · \d+ KB/);
  expect(await lessons()).toHaveLength(nextTwo.length + lessonCount);
  await expectAccessible(page);
  await press(page, 'Remove: Hygiene and cleaning');
  await press(page, 'Remove');
  await expect.poll(lessons).toEqual(nextTwo);

  await press(page, 'Download two weeks');
  await expect(page.getByRole('group', { name: 'Hazards and the law' })).toContainText('Ready offline');
  expect(await lessons()).toHaveLength(6);
  await press(page, 'Remove all downloads');
  await press(page, 'Remove');
  await expect.poll(lessons).toEqual(nextTwo);
});

test('an automatic download that is refused is not tried again on reconnecting', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports);
  await startPathway(ports, sam, 'food-safety');
  const refusal = { kind: 'limit', message: 'Today’s allowance is used up.' };
  let tries = 0;
  await page.route('**/getCourseParts', (route) => {
    tries += 1;
    return route.fulfill({
      status: 429,
      json: { error: { status: 'RESOURCE_EXHAUSTED', details: refusal } },
    });
  });
  await signIn(page, sam);
  await openFromMenu(page, 'Settings');
  await press(page, /^Downloads/);
  await expect(shown(page, 'The next two weeks')).toBeVisible();
  const offline = page.getByRole('button', { name: 'Offline', exact: true });
  await context.setOffline(true);
  await expect(offline).toBeVisible();
  await context.setOffline(false);
  await expect(offline).toBeHidden();
  await press(page, 'Download two weeks');
  await expect(shown(page, refusal.message)).toBeVisible();
  expect(tries).toBe(2);
});
