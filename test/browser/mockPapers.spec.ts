import { progressRefs } from '@stepwell/backend/progress/records';
import { scoreOf } from '@stepwell/domain/exams/results';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { markMyself, storedAttempts } from './support/assessments';
import { PHONE } from './support/chromium';
import { daysFromToday, expect, ports, press, shown, signIn, test } from './support/fixtures';
import { answerSection } from './support/mocks';

test('Promise: a mock paper is sat offline, marked by the server, and says whether I would pass', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'food-safety', { examDate: daysFromToday(60) });
  const stored = async () =>
    (await progressRefs(ports.db, sam.uid).pathways.doc(pathway.id).get())
      .get('mocks')
      ?.map((mock) => scoreOf(mock));
  await signIn(page, sam, '/assessments');
  await expect(shown(page, 'Too early to say')).toBeVisible();
  await press(page, 'Open the mock paper');
  await page.getByRole('switch', { name: /^Use a timer/ }).click();
  await press(page, 'Start mock paper');
  await page.getByRole('checkbox', { name: 'Flag', exact: true }).click();
  await press(page, 'Add rough working');
  await page.getByRole('textbox', { name: 'Rough working' }).fill('Not the first one');
  await press(page, 'Take a break');
  await expect(shown(page, /You have 9 minutes left/)).toBeVisible();

  await page.goto('/assessments');
  await press(page, /^Carry on where you stopped/);
  await press(page, 'Carry on');
  await expect(page.getByRole('textbox', { name: 'Rough working' })).toHaveValue('Not the first one');

  await context.setOffline(true);
  const asked = await answerSection(page);
  await expect(page.getByRole('button', { name: 'Question 1. Answered. Flagged' })).toBeVisible();
  for (const section of [2, 3, 4, 5]) {
    await press(page, 'Hand in');
    await press(page, `Start section ${section} of 5`);
    asked.push(...(await answerSection(page)));
  }
  await press(page, 'Hand in');
  expect(new Set(asked).size).toBe(30);
  await expect(page.getByRole('img', { name: /^90%, 27 of 30 marks/ })).toBeVisible();
  await expect(shown(page, /^0 of 3$/)).toBeVisible();
  await page
    .getByRole('button', { name: /Missed. Deliveries and storage/ })
    .first()
    .click();
  const missed = asked.find(({ conceptId }) => conceptId === 'food-safety-storage');
  await expect(shown(page, missed.explanation)).toBeVisible();
  await expectAccessible(page);
  expect(await stored()).toBeUndefined();

  await context.setOffline(false);
  await expect.poll(stored).toEqual([{ marks: 27, outOf: 30 }]);
  await press(page, 'See my readiness');
  await expect(page.getByRole('img', { name: /^\d+ to \d+%, if you sat it today/ })).toBeVisible();
  await expect(shown(page, 'Not yet checked against real results.')).toBeVisible();
});

test('a writing paper has one timer and one result, and its extra time follows the account', async ({
  page,
  context,
  browser,
}) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'functional-english');
  const answer = page.getByRole('textbox', { name: 'Your answer' });
  const texts = ['Dear Manager, our room was cold. Please refund one night.', 'I learnt to swim at forty.'];
  await signIn(page, sam, '/assessments');
  await press(page, /^Mock paper, Writing/);
  await page.getByRole('switch', { name: /^Use a timer/ }).click();
  await page.getByRole('radio', { name: '+25%' }).click();
  await press(page, 'Start mock paper');
  await answer.fill(texts[0]);
  await expect(answer).toHaveAttribute('spellcheck', 'false');
  await expect(shown(page, /Make a plan first|sentence starter/)).toHaveCount(0);
  await press(page, 'Next task');
  await press(page, 'Take a break');
  await expect(shown(page, /You have 75 minutes left/)).toBeVisible();

  await page.goto('/assessments');
  await press(page, /^Carry on where you stopped/);
  await press(page, 'Carry on');
  await context.setOffline(true);
  await answer.fill(texts[1]);
  await expectAccessible(page);
  await press(page, 'Finish paper');
  await press(page, 'Hand in');
  await expect(shown(page, 'Waiting for marking')).toHaveCount(2);

  await context.setOffline(false);
  await expect(shown(page, 'Ready to mark')).toHaveCount(2);
  for (const task of [1, 2]) {
    await press(page, `Open task ${task}`);
    await markMyself(page);
    await expect(shown(page, /^Self-marked$/)).toBeVisible();
    await page.goBack();
  }
  await expect(shown(page, /^100% · \d+ of \d+ marks$/)).toBeVisible();
  await expect(shown(page, /marks · Self-marked$/)).toHaveCount(2);
  expect((await storedAttempts(sam)).flatMap((attempt) => attempt.texts)).toEqual(texts);

  const tablet = await (await browser.newContext(PHONE)).newPage();
  await signIn(tablet, sam, `/exam/${pathway.id}`);
  await expect(shown(tablet, 'I sit mock papers with 25% extra time.')).toBeVisible();
  await tablet.context().close();
});
