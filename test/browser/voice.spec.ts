import { progressRefs } from '@stepwell/backend/progress/records';
import type { Question } from '@stepwell/domain/questions/question';
import { rightResponse } from '@stepwell/domain/questions/score';
import { letterOf } from '@stepwell/domain/questions/shown';
import { sentencesOf, speakable } from '@stepwell/domain/voice/speakable';
import { createLearner } from '../../dev/seed/learners';
import { expect, ports, press, shown, test } from './support/fixtures';
import { player, questionsIn } from './support/session';
import { withSpeech } from './support/speech';
import { messageBox, openFirstLesson, thread } from './support/tutor';

const asSpoken = (text: string) => sentencesOf(text).map(speakable).join(' ');

/** The right answer, in the letters that the tutor read out. */
function answerAloud(question: Question, reading: string): string {
  if (question.type === 'number') return String(question.answer);
  const options = reading.split(/Option [A-F]: /).slice(1);
  return rightResponse(question)
    .map((text) => letterOf(options.findIndex((option) => option.startsWith(asSpoken(text)))))
    .join(' and ');
}

test('Acceptance 8: a denied microphone opens text input with a settings link', async ({ page }) => {
  const speech = await withSpeech(page);
  await openFirstLesson(page, await createLearner(ports));
  await speech.set({ denied: true });

  for (const control of ['Use the microphone', 'Hands-free']) {
    await press(page, control);
    await expect(messageBox(page)).toBeFocused();
    await press(page, 'Open microphone settings');
    await expect(shown(page, 'Find Microphone, and choose Allow')).toBeVisible();
    await press(page, 'Close');
  }
});

test('A device with no voice and no recogniser says so, and the lesson carries on', async ({ page }) => {
  await page.addInitScript(`
    window.webkitSpeechRecognition = window.SpeechRecognition = undefined;
    speechSynthesis.speak = (utterance) => utterance.dispatchEvent(new Event('error'));
  `);
  await openFirstLesson(page, await createLearner(ports));
  await press(page, 'Hands-free');
  await expect(shown(page, 'This device cannot turn speech into text')).toBeVisible();
  await press(page, 'Stop hands-free');
  await press(page, 'Continue');
  await expect(shown(page, /^Step 2 of/)).toBeVisible();
  await press(page, 'Play audio');
  await expect(shown(page, 'This device has no voice')).toBeVisible();
});

test('dictation adds each phrase to the box and sends nothing, and Send stays in view', async ({ page }) => {
  const speech = await withSpeech(page);
  await openFirstLesson(page, await createLearner(ports));
  await press(page, 'Use the microphone');
  await speech.say('I would wash my hands');
  await speech.say('and put on gloves');
  await expect(messageBox(page)).toHaveValue('I would wash my hands and put on gloves');
  await expect(thread(page).getByRole('group')).toHaveCount(0);

  // The height that a keyboard leaves.
  await page.setViewportSize({ width: 390, height: 440 });
  await messageBox(page).fill('One\nTwo\nThree\nFour');
  await expect(messageBox(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Use the microphone' })).toBeVisible();
});

test('A lesson is finished by voice alone', async ({ page }) => {
  const speech = await withSpeech(page);
  const caller = await createLearner(ports);
  const { question } = player(page, questionsIn('food-safety'));
  await openFirstLesson(page, caller);

  const isOver = () => page.url().includes('/summary');
  async function exchange(phrase: string) {
    await speech.say(phrase);
    await page.waitForFunction('(room.recogniser && room.spoken.length) || location.pathname === "/summary"');
    const spoken = await speech.takeSpoken();
    return { text: spoken.map(({ text }) => text).join(' '), rate: spoken[0]?.rate };
  }

  await press(page, 'Hands-free');
  await speech.say('stop');
  await expect(page.getByRole('button', { name: 'Chat with Navigator' })).toBeVisible();
  await speech.takeSpoken();

  await speech.set({ slow: true });
  await press(page, 'Hands-free');
  await press(page, 'Navigator is speaking. Tap to interrupt');
  await speech.set({ slow: false });
  await speech.untilListening();
  expect(await speech.takeSpoken()).toHaveLength(1);

  const { text } = await exchange('repeat');
  expect(await exchange('slower')).toEqual({ text, rate: 0.75 });
  expect((await exchange('what is a physical hazard')).text).toMatch(/The lesson says this/);

  let hasGivenUp = false;
  while (!isOver()) {
    if (await page.getByRole('button', { name: /^Listening. Answer/ }).isVisible()) {
      const asked = await question();
      expect((await exchange('hint')).text).toContain(asSpoken(asked.hints[0]));
      if (hasGivenUp) {
        const reading = await exchange('repeat');
        const heard = await exchange(answerAloud(asked, reading.text));
        const waits = await shown(page, /^Heard: /).isVisible();
        expect(waits).toBe(rightResponse(asked).length > 1);
        expect((waits ? await exchange('done') : heard).text).toContain('That is right');
      } else {
        for (const hint of asked.hints.slice(1))
          expect((await exchange('hint')).text).toContain(asSpoken(hint));
        expect((await exchange('show the answer')).text).toContain('The answer is');
        hasGivenUp = true;
      }
    }
    const canFinish = await page.getByRole('button', { name: 'Finish', exact: true }).isVisible();
    await exchange(canFinish ? 'finish' : 'next');
    if (canFinish) await expect(page).toHaveURL(/summary/);
  }

  expect(await speech.overheard()).toEqual([]);
  const logs = progressRefs(ports.db, caller.uid).sessionLogs;
  await expect
    .poll(async () => (await logs.get()).docs[0]?.data())
    .toMatchObject({
      completed: true,
      answers: expect.arrayContaining([expect.objectContaining({ hints: 1 })]),
      messages: [{ role: 'learner', text: 'what is a physical hazard' }, { role: 'tutor' }],
    });
});
