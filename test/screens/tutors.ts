import { press, shown } from '../browser/support/fixtures';
import { withSpeech } from '../browser/support/speech';
import { holdTutorCalls, openFirstLesson, sendMessage } from '../browser/support/tutor';
import type { Tour } from './tour';

export const tutorsTour: Tour = async ({ page, learner, capture }) => {
  async function captureAt(words: string | RegExp, name: string) {
    await shown(page, words).first().waitFor();
    await capture(name);
  }
  const speech = await withSpeech(page);
  await openFirstLesson(page, await learner());
  const answerCall = await holdTutorCalls(page);

  await sendMessage(page, 'So is a hair in the soup a hazard?');
  await captureAt('is thinking', 'chat-thinking');
  await answerCall({
    text: 'Yes. It is a solid thing that should not be there. Which **type** is that?',
    notice: null,
  });
  await captureAt('It is a solid thing', 'chat-reply');
  await sendMessage(page, 'Here is a longer message, which the tutor is not able to answer.');
  await answerCall({ refused: true });
  await captureAt('try rephrasing', 'chat-refused');
  await sendMessage(page, 'things are not great with my mum');
  await answerCall({ useLesson: true, notice: 'This reply comes from the lesson.' });
  await captureAt('how you are matters', 'chat-offer');
  await sendMessage(page, 'I do not feel safe at home');
  await captureAt('Childline', 'chat-support');
  await press(page, 'Talk to someone');
  await captureAt('People who can help', 'helplines');
  await press(page, 'Close');

  await press(page, /^Change tutor/);
  await captureAt('Switch tutor', 'switch-tutor');
  await page.getByRole('radio', { name: /^Detective/ }).click();
  await shown(page, 'One of them is a mistake').scrollIntoViewIfNeeded();
  await capture('method-case');
  await press(page, 'Note 1');
  await captureAt(/You found it|agrees with the lesson/, 'method-reply');
  await page.route('**/tutorReply', (route) =>
    route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE' } } }),
  );
  await sendMessage(page, 'what is the pass mark');
  await captureAt('Retry', 'chat-failed');
  await press(page, 'Continue');

  await speech.set({ slow: true });
  await press(page, 'Hands-free');
  await captureAt('is speaking', 'hands-free-speaking');
  await press(page, /Tap to interrupt/);
  await captureAt('Listening', 'hands-free-listening');
  await press(page, 'Stop hands-free');
  await speech.set({ denied: true });
  await press(page, 'Use the microphone');
  await captureAt('The microphone is off', 'microphone-denied');

  await page.goto('/tutors');
  await captureAt('Your tutor for', 'picker');
  await page.getByRole('radio', { name: /^Questioner/ }).click();
  await captureAt('Learn with Questioner', 'picker-all');
};
