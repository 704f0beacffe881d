import { ownRef } from '@stepwell/backend/core/documents';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { pathwayPath } from '@stepwell/domain/pathways/pathway';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { withSpeech } from './support/speech';
import { holdTutorCalls, messageBox, openChat, openFirstLesson, sendMessage, thread } from './support/tutor';

test('The Picker suggests three tutors, plays a sample, and the choice changes the lesson', async ({
  page,
}) => {
  const speech = await withSpeech(page);
  const caller = await createLearner(ports, { profile: { preferences: ['handsOn'] } });
  const { pathway } = await startPathway(ports, caller, 'food-safety');
  await signIn(page, caller, '/tutors');

  const suggested = page.getByRole('radiogroup', { name: 'Suggested tutors' }).getByRole('radio');
  await expect(suggested).toHaveCount(3);
  await expect(page.getByRole('radiogroup', { name: 'All tutors' }).getByRole('radio')).toHaveCount(12);
  await expect(suggested.first()).toHaveAccessibleName(/^Builder.*You like to try things first/);
  await suggested.first().click();
  await speech.set({ slow: true });
  await press(page, 'Hear Builder');
  await press(page, 'Stop reading');
  expect(await speech.takeSpoken()).toMatchObject([
    {
      text: 'Try one small piece first.',
      lang: 'en-GB',
      pitch: expect.closeTo(TUTORS.builder.voice.pitch),
    },
  ]);
  await expectAccessible(page);

  await press(page, 'Learn with Builder');
  const saved = ownRef(ports.db, caller.uid, pathwayPath(pathway.id));
  await expect.poll(async () => (await saved.get()).get('characterId')).toBe('builder');
  await page.goto(`/session/${pathway.id}`);
  await expect(page.getByRole('group', { name: 'Builder says' }).first()).toContainText('by doing it');
});

test('A tutor chosen part-way through a session takes over, and Detective has a mistake to find', async ({
  page,
  context,
}) => {
  await openFirstLesson(page, await createLearner(ports));
  const session = page.url();
  await sendMessage(page, 'help me please');
  await expect(thread(page)).toContainText('one small part');

  await page.goto('/tutors');
  await page
    .getByRole('radiogroup', { name: 'All tutors' })
    .getByRole('radio', { name: /^Detective/ })
    .click();
  await press(page, 'Learn with Detective');
  await expect(shown(page, 'Detective is now your tutor')).toBeVisible();
  await page.goto(session);
  await expect(shown(page, 'One of them is a mistake')).toBeVisible();

  await context.setOffline(true);
  await press(page, 'Note 1');
  await expect(thread(page)).toContainText(/You found it|agrees with the lesson/);
  await sendMessage(page, 'wat are the signs of pests');
  await expect(thread(page)).toContainText('droppings');
});

test('The chat survives a change of tutor and going offline, and gives helplines there too', async ({
  page,
  context,
}) => {
  await openFirstLesson(page, await createLearner(ports));
  await openChat(page);
  await press(page, 'Say it another way');
  await expect(thread(page)).toContainText('No AI model is set up');

  await press(page, 'Change tutor: Navigator');
  await page.getByRole('radio', { name: /^Apprentice/ }).click();
  await context.setOffline(true);
  await expect(shown(page, MESSAGES.tutorOffline)).toBeVisible();
  await messageBox(page).fill('what is a physical hazard?');
  await messageBox(page).press('Enter');
  await expect(thread(page).getByRole('group', { name: 'Apprentice says' })).toContainText(
    /physical.*teach that back/is,
  );
  await expect(thread(page).getByRole('group', { name: 'Navigator says' })).toHaveCount(1);

  await sendMessage(page, 'i want to hert myself');
  await expect(shown(page, 'Thank you for telling me')).toBeInViewport();
  await expectAccessible(page);
  await press(page, 'Talk to someone');
  await expect(page.getByRole('link', { name: /^Samaritans.*116 123/ })).toBeVisible();
});

test('a slow reply times out at 20 s and Retry doubles nothing; a refusal keeps the words', async ({
  page,
}) => {
  await page.clock.install();
  await openFirstLesson(page, await createLearner(ports));
  const answerCall = await holdTutorCalls(page);

  await sendMessage(page, 'Is a hair a hazard?');
  await expect(thread(page)).toContainText('Navigator is thinking');
  await page.clock.fastForward(20_000);
  await expect(shown(page, 'The tutor took too long to reply')).toBeVisible();
  await expect(messageBox(page)).toHaveValue('Is a hair a hazard?');

  await press(page, 'Retry');
  await answerCall({ text: 'The late reply.', notice: null });
  await answerCall({ text: 'The second reply.', notice: null });
  await expect(thread(page).getByRole('group')).toHaveText(['Is a hair a hazard?', 'The second reply.']);
  await expect(messageBox(page)).toBeEmpty();

  await sendMessage(page, 'Something odd');
  await answerCall({ refused: true });
  await expect(shown(page, MESSAGES.tutorRefused)).toBeVisible();
  await expect(messageBox(page)).toHaveValue('Something odd');
});
