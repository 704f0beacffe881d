import { ownRef, userRef } from '@stepwell/backend/core/documents';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { prepareAttempt } from '../../dev/seed/attempts';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { assessmentUrl, storedAttempts, writeAnswers } from './support/assessments';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { withSpeech } from './support/speech';
import { claimModel, holdTutorCalls, NOT_ASKED_YET, openFirstLesson, thread } from './support/tutor';

const storedConsent = async ({ uid }) => (await ownRef(ports.db, uid, PROFILE_PATH).get()).get('aiConsent');

test('the first message waits for consent, which can be said, and its reply can be reported offline', async ({
  page,
  context,
}) => {
  const speech = await withSpeech(page);
  const sam = await createLearner(ports);
  await openFirstLesson(page, sam);
  const answerCall = await holdTutorCalls(page);
  await press(page, 'Hands-free');
  await speech.say('is a hair a hazard');
  await answerCall(NOT_ASKED_YET);
  await expect(shown(page, /outside AI provider/)).toBeVisible();
  await speech.say('allow the AI');
  await answerCall({ text: 'Hairs are fine.', notice: null });
  expect(await storedConsent(sam)).toBe(true);
  await page.waitForFunction('room.spoken.some(({ text }) => text === "Hairs are fine.")');
  await expect(thread(page).getByRole('group')).toHaveCount(2);

  await context.setOffline(true);
  await speech.say('report this reply');
  await expect(page.getByRole('dialog')).toContainText('Hairs are fine.');
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('They are not.');
  await press(page, 'Send report');
  await expect(shown(page, 'Your report is saved')).toBeVisible();
  await context.setOffline(false);
  const reports = userRef(ports.db, sam.uid).collection('mistakeReports');
  await expect
    .poll(async () => (await reports.get()).docs.map((report) => report.data()))
    .toMatchObject([{ about: 'reply', quote: 'Hairs are fine.', note: 'They are not.', ownWords: '' }]);
});

test('written work asks once, a no leads to self-marking, and Settings changes the answer', async ({
  page,
}) => {
  const assessmentId = 'food-safety-birthday-table';
  const sam = await createLearner(ports);
  const food = await startPathway(ports, sam, 'food-safety');
  await claimModel(page);
  await signIn(page, sam, assessmentUrl(food.pathway, assessmentId));
  await Promise.all([page.waitForResponse('**/readAiStatus'), press(page, 'Start scenario')]);
  await writeAnswers(page, (await prepareAttempt(ports, sam, food, assessmentId)).texts);
  await press(page, 'Submit');
  await press(page, 'Keep the AI off');
  await expect(page.getByRole('button', { name: 'Mark it myself' })).toBeVisible();
  expect([await storedConsent(sam), (await storedAttempts(sam)).length]).toEqual([false, 1]);

  await page.goto('/settings');
  await page.getByRole('switch', { name: /^AI replies and marking/ }).click();
  await press(page, 'Allow the AI');
  await expect.poll(() => storedConsent(sam)).toBe(true);
});
