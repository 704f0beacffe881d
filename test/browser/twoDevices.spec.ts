import { createLearner, SAMPLE_PASSWORD } from '../../dev/seed/learners';
import { prepareAttempt } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { assessmentUrl, storedAttempts } from './support/assessments';
import { PHONE } from './support/chromium';
import { deviceFiles } from './support/device';
import { daysFromToday, expect, ports, press, shown, signIn, test } from './support/fixtures';
import { expectStoredProfile, pick } from './support/profile';

test('two devices share settings, keep both changes to a plan, and both forget a deleted account', async ({
  page: phone,
  browser,
}) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'food-safety');
  const storedPlan = async () => (await ports.db.doc(`users/${sam.uid}/pathways/${pathway.id}`).get()).data();
  await signIn(phone, sam, '/settings');
  await pick(phone, 'radio', 'Light');
  await pick(phone, 'radio', '125%');
  await expectStoredProfile(sam, { display: { theme: 'light', textScale: 1.25 } });

  const tablet = await (await browser.newContext(PHONE)).newPage();
  await tablet.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await signIn(tablet, sam, '/settings');
  for (const name of ['Light', '125%']) await expect(tablet.getByRole('radio', { name })).toBeChecked();
  expect(await tablet.evaluate(() => window.askedToPersist)).toBe(true);

  await tablet.goto(`/plan/${pathway.id}`);
  await tablet.getByRole('radio', { name: '30 min' }).click();
  await tablet.context().setOffline(true);
  await press(tablet, /^Save/);
  await phone.goto(`/plan/${pathway.id}`);
  await phone.getByRole('radio', { name: 'Intensive' }).click();
  await phone.getByLabel('Exam date').fill(daysFromToday(90));
  await press(phone, /^Save/);
  await expect.poll(storedPlan).toMatchObject({ pace: 'intensive' });
  await tablet.context().setOffline(false);
  await expect
    .poll(storedPlan)
    .toMatchObject({ sessionMinutes: 30, pace: 'intensive', examDate: daysFromToday(90) });

  await tablet.goto('about:blank');
  await phone.goto('/settings/delete');
  await press(phone, 'Delete my account');
  await phone.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  await press(phone, 'Yes, delete everything');
  await expect(shown(phone, 'Your account is deleted.')).toBeVisible();
  await tablet.goto('/');
  await expect(tablet.getByRole('button', { name: 'I have an account' })).toBeVisible();
  await expect
    .poll(() => tablet.evaluate(async () => JSON.stringify(await indexedDB.databases())))
    .not.toContain(sam.uid);
  expect(await deviceFiles(tablet)).toEqual([]);
  await tablet.context().close();
});

test('two tabs share a draft, can each hand it in, and take turns with a session', async ({
  page,
  context,
}) => {
  const assessmentId = 'food-safety-birthday-table';
  const sam = await createLearner(ports);
  const pathwayCourse = await startPathway(ports, sam, 'food-safety');
  const [answer] = (await prepareAttempt(ports, sam, pathwayCourse, assessmentId)).texts;
  await signIn(page, sam, assessmentUrl(pathwayCourse.pathway, assessmentId));
  await press(page, 'Start scenario');
  await expect(page.getByRole('textbox')).toBeVisible();
  const other = await context.newPage();
  await other.goto(page.url());
  await expect(other.getByRole('textbox')).toBeVisible();

  await page.getByRole('textbox').fill(answer);
  await expect(other.getByRole('textbox')).toHaveValue(answer);
  await press(page, /^Submit/);
  await expect.poll(() => storedAttempts(sam)).toHaveLength(1);
  await other.getByRole('textbox').press('ControlOrMeta+End');
  await other.getByRole('textbox').pressSequentially(' More.');
  await press(other, /^Submit/);
  await expect
    .poll(() => storedAttempts(sam))
    .toMatchObject([{ texts: [answer] }, { texts: [`${answer} More.`] }]);

  await page.goto('/');
  await press(page, 'Start session');
  await expect(page.getByRole('region', { name: 'This step' })).toBeVisible();
  await other.goto(page.url());
  const moved = /in another tab/;
  await expect(shown(page, moved)).toBeVisible();
  await expect(other.getByRole('region', { name: 'This step' })).toBeVisible();
  await press(page, 'Try again');
  await expect(shown(other, moved)).toBeVisible();
  await expect(shown(page, moved)).toBeHidden();
});
