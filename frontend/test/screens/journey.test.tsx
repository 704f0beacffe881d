import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { press, see, settle, type } from '../support/fingers';
import { notificationCentre } from '../support/notifications';
import { backend, launch } from '../support/phone';
import { playToSummary } from '../support/playSession';

test('a newcomer signs up, finds a goal, makes a plan and finishes a session', async () => {
  const email = `${randomUUID()}@example.test`;
  await launch(null);
  await press('Get started');
  await press('Yes, I am 17 or over');
  await type('Your name', 'Sam');
  await type('Email', email);
  await type('Password', 'three random words');
  await press('Create account');

  await press(/^Seeing it/);
  await press('Next');
  for (let card = 2; card <= 14; card += 1) {
    await see(`${card} of 14`);
    await settle();
    await press('Skip: this question');
  }
  await press('Find my goal');

  await type(/^Search /, 'food safety in catering');
  await screen.findByLabelText('Results');
  await press(/^Food Safety in Catering/);
  await press('Make this my goal');
  await press('Start my pathway');
  await see('Plan saved, and reminders are set.');
  await waitFor(() => expect(notificationCentre.pending).not.toEqual([]));

  await press('Start session');
  await playToSummary(
    backend.partsOf('food-safety').flatMap((part) => [...(part.questions ?? []), ...(part.templates ?? [])]),
  );
  await press('Done');
  await screen.findByLabelText(/1.day streak/);

  const { auth, db } = backend.ports;
  const logs = db.collection(`users/${(await auth.getUserByEmail(email)).uid}/sessionLogs`);
  await waitFor(async () => expect((await logs.where('pendingSync', '==', false).get()).size).toBe(2));
});
