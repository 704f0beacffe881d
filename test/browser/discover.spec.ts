import type { Page } from '@playwright/test';
import { createLearner, randomEmail, SAMPLE_PASSWORD } from '../../dev/seed/learners';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { expectStoredProfile, pick } from './support/profile';
import { answerQuestions, STARTS } from './support/routes';

const CARDS = 14;

const expectCard = (page: Page, card: number) =>
  expect(page.getByRole('progressbar', { name: `Question ${card} of ${CARDS}` })).toBeVisible();

async function skipCards(page: Page, first: number, last: number) {
  for (let card = first; card <= last; card += 1) {
    await expectCard(page, card);
    await press(page, 'Skip: this question');
  }
}

test('Acceptance 1: onboarding with ADHD saves the profile, and Plan offers no session over 10 minutes', async ({
  page,
}) => {
  const email = randomEmail();
  await page.goto('/');
  await press(page, 'Get started');
  await press(page, 'Yes, I am 17 or over');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ada Okafor');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  await press(page, 'Create account');

  await pick(page, 'checkbox', 'Seeing it');
  await expectAccessible(page);
  await press(page, 'Next');
  await pick(page, 'checkbox', 'ADHD');
  await press(page, 'Next');
  await press(page, 'Yes, I agree');
  await skipCards(page, 3, CARDS - 1);
  await page.getByRole('textbox', { name: 'Career goal' }).fill('adult care worker');
  await page.getByRole('button', { name: /^Adult care worker$/i }).click();
  await press(page, 'Next');
  await expect(shown(page, '10-minute sessions')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Find my goal');
  await expectStoredProfile(await ports.auth.getUserByEmail(email), {
    preferences: ['visual'],
    supportNeeds: ['adhd'],
    supportConsentAt: expect.any(Number),
    careerJobId: expect.any(String),
    discoverFinished: true,
  });

  await page
    .getByRole('button', { name: /^Adult care worker/i })
    .first()
    .click();
  await answerQuestions(page, STARTS.graduate);
  await press(page, 'Make this my goal');
  await expect(page.getByRole('radiogroup', { name: 'Session length' }).getByRole('radio')).toHaveText([
    '5 min',
    '10 min',
  ]);
});

test('Discover saves each answer, goes back, and resumes after a reload', async ({ page }) => {
  const learner = await createLearner(ports);
  await signIn(page, learner, '/discover');
  await skipCards(page, 1, 1);
  await pick(page, 'checkbox', 'Dyscalculia');
  await press(page, 'Next');
  await press(page, 'No, only switch on the help');

  await expect(page.getByRole('img', { name: /^1 solid circle, then 2 solid squares/ })).toBeVisible();
  await press(page, 'Next');
  await expect(shown(page, 'Choose an answer, or skip this question.')).toBeVisible();
  await pick(page, 'radio', '4 solid squares');
  await expectAccessible(page);
  await press(page, 'Next');
  await expectCard(page, 4);

  await page.reload();
  await expectCard(page, 4);
  await press(page, 'Back');
  await expect(page.getByRole('radio', { name: '4 solid squares' })).toBeChecked();
  await press(page, 'Next');
  await skipCards(page, 4, 5);

  await press(page, 'Hide them');
  await expect(page.getByRole('img', { name: 'Star, Key, Sun, Leaf.' })).toBeHidden();
  for (const token of ['Star', 'Moon', 'Moon', 'Key', 'Sun', 'Leaf']) await pick(page, 'checkbox', token);
  await expectAccessible(page);
  await press(page, 'Next');
  await expectStoredProfile(learner, {
    supportNeeds: [],
    supportConsentAt: null,
    adjustments: { visualNumbers: true, stepByStep: true, calculator: true, noTimePressure: true },
    puzzleAnswers: { 'patterns-1': '2', 'memory-1': '2504' },
    discoverCard: 6,
  });
});

test('each answer in Discover agrees with its effect, and the example card shows it', async ({ page }) => {
  const learner = await createLearner(ports);
  await signIn(page, learner, '/discover');
  await skipCards(page, 1, 1);
  await pick(page, 'checkbox', 'Dyscalculia');
  await press(page, 'Next');
  await press(page, 'No, only switch on the help');
  await expectCard(page, 3);
  await press(page, 'Back');
  await expect(page.getByRole('checkbox', { name: /^The help that is already on/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'None of these' })).not.toBeChecked();
  await pick(page, 'checkbox', 'None of these');
  await pick(page, 'checkbox', 'ADHD');
  await press(page, 'Next');
  await press(page, 'Yes, I agree');

  await skipCards(page, 3, 6);
  await expect(shown(page, 'You earned a star')).toBeVisible();
  await expect(shown(page, 'I will choose the length')).toBeHidden();
  await pick(page, 'radio', 'No, leave them out');
  await expect(shown(page, 'You earned a star')).toBeHidden();
  await expectStoredProfile(learner, {
    adjustments: {
      visualNumbers: null,
      stepByStep: null,
      calculator: null,
      noTimePressure: null,
      smallRewards: false,
    },
  });
});

test('someone who came for a team at work goes straight to Teams, which ends Discover', async ({ page }) => {
  const { uid, email } = await createLearner(ports, { profile: { discoverFinished: false } });
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  await page.keyboard.press('Enter');
  await press(page, 'I am here for a team at work');
  await expect(shown(page, 'Training for work')).toBeVisible();
  await expectStoredProfile({ uid }, { discoverFinished: true });
});
