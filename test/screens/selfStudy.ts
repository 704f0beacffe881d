import { userRef } from '@stepwell/backend/core/documents';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { BIOLOGY, writeCard } from '../browser/support/selfStudy';
import type { Tour } from './tour';

export const selfStudyTour: Tour = async ({ page, learner, capture }) => {
  async function see(name: string, text: string | RegExp) {
    await expect(shown(page, text).first()).toBeVisible();
    await capture(name);
  }
  const sam = await learner();
  await signIn(page, sam, `/goals/qualification/${BIOLOGY.goalRef}`);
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
  await press(page, 'Add other topics');
  await page.getByRole('checkbox', { name: 'Proteins' }).click();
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
  const { docs } = await userRef(ports.db, sam.uid)
    .collection('concepts')
    .where('label', '==', 'Proteins')
    .get();
  await page.goto(`/revise/${docs[0].id}`);
  await press(page, 'Show the key points');
  await see('whole-topic', 'How did you do?');
  await page.goto('/assessments');
  await see('assessments', 'Self-study has no quizzes');
  await press(page, /^Add evidence/);
  await see('evidence', 'What did you do?');
};
