import { ownRef } from '@stepwell/backend/core/documents';
import { DECLARED_SKILLS_PATH } from '@stepwell/domain/profile/declaredSkills';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { reloadOffline } from './support/device';
import { expect, openFromMenu, ports, press, shown, signIn, test } from './support/fixtures';
import { searchFor } from './support/goals';
import { answerQuestions, routeStep, STARTS } from './support/routes';
import { thisStep } from './support/session';

test('someone of 17 with grade 3 in maths chooses Electrician, and is in a maths lesson in eight taps', async ({
  page,
}) => {
  await signIn(page, await createLearner(ports), '/goals');
  await searchFor(page, 'electrician');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await press(page, /^Electrician\. Job/);
  await answerQuestions(page, STARTS.grade3);
  await expect(
    page.getByRole('radio', { name: /^Apprenticeship\. About 5.? years.*Best fit/ }),
  ).toBeChecked();
  await expectAccessible(page);
  await press(page, 'Make this my goal');
  await expect(shown(page, 'On your route to Electrician')).toBeVisible();
  await press(page, 'Start a lesson now');
  await expect(thisStep(page)).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(8);

  await page.goto('/');
  await expect(shown(page, /Functional Skills Math.*On your route to Electrician/)).toBeVisible();
  await page.getByRole('tab', { name: 'Pathway' }).click();
  await routeStep(page, 'Maths, level 2. Learn it here').click();
  await press(page, /^Record a real result/);
  await page.getByRole('radio', { name: 'Grade 5' }).click();
  await press(page, 'Close');
  await expect(routeStep(page, 'Maths, level 2. Done · Grade 5')).toBeVisible();
  await openFromMenu(page, 'My record');
  await expect(shown(page, /^Grade 5 · .* · You said$/)).toBeVisible();
});

test('a graduate’s route to Nurse is shorter than one from no GCSEs, and both open offline', async ({
  browser,
}) => {
  async function yearOfArrival(answers) {
    const page = await browser.newPage();
    await signIn(page, await createLearner(ports), '/goals/job/nurse');
    await press(page, 'Make this my goal');
    for (const name of answers)
      await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    await press(page, 'Start my pathway');
    await page.getByRole('tab', { name: 'Pathway' }).click();
    await expect(routeStep(page, 'Nurse. Your goal')).toBeVisible();
    const steps = await routeStep(page).count();

    await reloadOffline(page);
    await expect(routeStep(page)).toHaveCount(steps);
    const year = Number((await shown(page, /^by about \d{4}$/).innerText()).slice(-4));
    await press(page, /^This job and its ways in/);
    await expect(page.getByRole('radio', { name: /^University/ })).toBeVisible();
    await page.close();
    return year;
  }
  expect(await yearOfArrival(STARTS.graduate)).toBeLessThan(await yearOfArrival(STARTS.noGcses));
});

test('someone in Scotland answers with their own qualifications, and is sent to their own service', async ({
  page,
}) => {
  await signIn(page, await createLearner(ports), '/goals');
  await searchFor(page, 'nurse');
  await press(page, /^Nurse\. Job/);
  await page.getByText('Not in England?').click();
  await answerQuestions(page, [
    'Scotland',
    '18',
    'National 5 at A to C, or GCSE 4 to 9',
    'National 4, or GCSE 1 to 3',
    'Highers, Advanced Highers or A levels',
  ]);
  await expect(shown(page, 'Check with My World of Work')).toBeVisible();
  await expect(shown(page, 'Start today with: Maths, level 2')).toBeVisible();
});

test('unticking a skill brings its lessons back, and switching awarding body puts the old pathway away', async ({
  page,
}) => {
  const learner = await createLearner(ports);
  await ownRef(ports.db, learner.uid, DECLARED_SKILLS_PATH).update({ held: { 'food-safety-hazards': true } });
  const { outline } = await startPathway(ports, learner, 'food-safety');
  const lessons = outline.modules.flatMap(({ concepts }) => concepts.flatMap((concept) => concept.lessons));
  await signIn(page, learner, '/pathway');
  await press(page, /^About this goal/);
  await page.getByRole('checkbox', { name: /You said$/ }).click();

  await press(page, /^Choose from \d+ versions/);
  await page.getByRole('radio', { checked: false }).first().click();
  await press(page, 'Make this my goal');
  await press(page, 'Switch');
  await press(page, 'Start my pathway');
  await expect(shown(page, 'Your other pathways')).toBeHidden();
  await page.getByRole('tab', { name: 'Pathway' }).click();
  await press(page, /^Food Safety in Catering \(.+\)\. Bring it back/);
  await expect(shown(page, /^Put away$/)).toBeHidden();
  await expect(shown(page, `0 of ${lessons.length} lessons`)).toBeVisible();
});
