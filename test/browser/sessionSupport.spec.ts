import type { Page } from '@playwright/test';
import type { SupportNeed } from '@stepwell/domain/profile/profile';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { player, questionsIn, thisStep } from './support/session';

const QUESTIONS = questionsIn('food-safety');
const FULL_WORDING = /^A hazard is anything in food that could harm the person/;
const PLAIN_WORDING = /^A hazard is anything in food that could cause harm/;

async function openFirstLesson(page: Page, supportNeeds: SupportNeed[]) {
  const caller = await createLearner(ports, { profile: { supportNeeds } });
  await startPathway(ports, caller, 'food-safety', { sessionMinutes: 5 });
  await signIn(page, caller);
  await press(page, 'Start session');
  return player(page, QUESTIONS);
}

test('with no support need, a lesson opens at once and its finished blocks stay', async ({ page }) => {
  const { playUntil } = await openFirstLesson(page, []);
  await expect(shown(page, 'AI-written')).toBeVisible();
  await page.getByRole('switch', { name: 'Step by step' }).click();
  await expect(shown(page, PLAIN_WORDING)).toBeVisible();
  await page.getByRole('switch', { name: 'Step by step' }).click();
  await playUntil('Practice');
  await expect(shown(page, FULL_WORDING)).toBeVisible();
  await expect(shown(page, /^\d stars?$|Take your time|What to do/)).toHaveCount(0);
  await expectAccessible(page);
});

test('with ADHD, there is one thing on screen, small rewards, and "one more?"', async ({ page }) => {
  const { playUntil } = await openFirstLesson(page, ['adhd']);
  await playUntil('Worked example');
  await expect(shown(page, FULL_WORDING)).toBeHidden();
  await playUntil('You earned a star');
  await playUntil('Lesson finished');
  await playUntil();
  await expect(shown(page, 'One more?')).toBeVisible();
  await press(page, 'Do one more lesson');
  await expect(thisStep(page)).toContainText('Cooking will not remove these');
});

test('with dyslexia, it is read aloud with the sentence marked, in the clearer font', async ({ page }) => {
  // Chromium has no voice here. This one finishes each sentence at once, and stays on the one that we look for.
  await page.addInitScript(() => {
    speechSynthesis.speak = (utterance) => {
      if (!utterance.text.startsWith('When a hazard'))
        setTimeout(() => utterance.dispatchEvent(new Event('end')));
    };
  });
  await openFirstLesson(page, ['dyslexia']);
  await expect(thisStep(page).getByRole('img', { name: '0 of 4 modules done' })).toBeVisible();
  await press(page, 'Start');
  const marked = page.getByTestId('being-read');
  await expect(marked).toHaveText(['When a hazard gets into food, we call it', 'contamination', '.']);
  await expect(marked.first()).toHaveCSS('font-family', /Lexend/);
  await expectAccessible(page);
  await press(page, 'Stop reading');
  await expect(marked).toHaveCount(0);
});

test('with autism, an agenda comes first, the wording is literal, and nothing changes without asking', async ({
  page,
}) => {
  const { playUntil, miss } = await openFirstLesson(page, ['autism']);
  await expect(shown(page, 'This session has 2 parts')).toBeVisible();
  await press(page, 'Start');
  await expect(shown(page, PLAIN_WORDING)).toBeVisible();
  await expect(shown(page, 'Read the card. Then press Continue.')).toBeVisible();
  await playUntil('Practice');
  await miss();
  await playUntil('Practice');
  await miss();
  await expect(shown(page, 'Would you like some help?')).toBeVisible();
  await press(page, 'No, carry on');
  await expect(thisStep(page)).toContainText('Recap');
});

test('with dyscalculia, it goes one step at a time, with no time pressure', async ({ page }) => {
  const { playUntil } = await openFirstLesson(page, ['dyscalculia']);
  await expect(shown(page, '5 more to come')).toBeVisible();
  await expect(shown(page, /^Microbial hazards are/)).toBeHidden();
  await press(page, 'Next step');
  await expect(shown(page, /^Microbial hazards are/)).toBeVisible();
  await playUntil('Take your time');
});
