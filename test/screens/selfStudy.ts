import { expect, press, shown, signIn } from '../browser/support/fixtures';
import { BIOLOGY, writeCard } from '../browser/support/selfStudy';
import type { Tour } from './tour';

export const selfStudyTour: Tour = async ({ page, learner, capture }) => {
  async function see(name: string, text: string | RegExp) {
    await expect(shown(page, text).first()).toBeVisible();
    await capture(name);
  }
  await signIn(page, await learner(), `/goals/qualification/${BIOLOGY.goalRef}`);
  await see('goal', 'No lessons yet');
  await press(page, 'Make this my goal');
  await see('plan', 'There is no finish date');
  await press(page, 'Start my pathway');
  await see('home', 'What do you know already?');
  await press(page, 'Rate my topics');
  for (const [place, name] of [/^Confident/, /^Not yet/, /^Partly/].entries()) {
    await page.getByRole('radio', { name }).click();
    await expect(shown(page, new RegExp(`^${place + 2} of \\d+$`))).toBeVisible();
  }
  await capture('rate');
  await press(page, 'Stop for now');
  await press(page, 'Open next topic');
  await press(page, 'Make a card');
  await writeCard(page, 'Which bond joins two amino acids?', '');
  await press(page, 'Save card');
  await see('card', 'Write its answer.');
  await writeCard(page, 'Which bond joins two amino acids?', 'A peptide bond, made by condensation.');
  await press(page, 'Save card');
  await see('topic', 'Due today');
  await press(page, 'Log study');
  await see('log', 'For how long?');
  await press(page, 'Save to my log');
  await expect(shown(page, 'Studied today')).toBeVisible();

  await page.goto('/pathway');
  await see('pathway', 'Latest study');
  await press(page, 'Revise my cards');
  await press(page, 'Show the answer');
  await see('recall', 'How did you do?');
  await press(page, 'I knew it');
  await see('round', 'Round finished');
  await page.goto('/assessments');
  await see('assessments', 'Self-study has no quizzes');
  await press(page, /^Add evidence/);
  await see('evidence', 'What did you do?');
};
