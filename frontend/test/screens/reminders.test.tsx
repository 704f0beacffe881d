import { MAX_PENDING_REMINDERS } from '@stepwell/domain/pathways/reminders';
import { screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { pickTime, press, see } from '../support/fingers';
import { notificationCentre } from '../support/notifications';
import { ask, backend, launch } from '../support/phone';

const EVENINGS = { weekdays: [1, 3, 5], timeSlots: ['18:00'], sessionMinutes: 10 };

async function expectPending(slots: string[]) {
  await waitFor(() => {
    const times = notificationCentre.pending.map(({ trigger }) => trigger.date);
    expect(new Set(times.map((time) => format(time, 'EEE HH:mm')))).toEqual(new Set(slots));
    expect(new Set(times).size).toBe(times.length);
    expect(times.length).toBeLessThanOrEqual(MAX_PENDING_REMINDERS);
  });
}

test('a plan saved three times has one reminder a slot, and a change replaces them', async () => {
  const { learner, pathwayId } = await backend.learnerWithPathway(EVENINGS);
  for (let saves = 0; saves < 3; saves += 1) {
    await launch(learner, `plan/${pathwayId}`);
    await press('Save my plan');
    await see('Plan saved, and reminders are set.');
    await expectPending(['Mon 18:00', 'Wed 18:00', 'Fri 18:00']);
    await screen.unmountAsync();
  }

  await launch(learner, `plan/${pathwayId}`);
  for (const name of ['Tuesday', 'Monday', 'Wednesday', 'Friday', /18:00$/, 'Another time'])
    await press(name);
  await pickTime(/^Time of day/, '07:30');
  await press('Add this time');
  await press('Save my plan');
  await expectPending(['Tue 07:30']);
});

test('with notifications refused, the plan is saved and says that it has no reminders', async () => {
  notificationCentre.allows = false;
  const { learner, pathwayId } = await backend.learnerWithPathway(EVENINGS);
  await launch(learner, `plan/${pathwayId}`);
  await press('Sunday');
  await press('Save my plan');
  await see('Plan saved without reminders, because notifications are off.');
  await waitFor(async () =>
    expect(await ask('read', `users/${learner.uid}/pathways/${pathwayId}`)).toMatchObject({
      weekdays: [1, 3, 5, 7],
    }),
  );
  expect(notificationCentre.pending).toEqual([]);
});

test.each(['closed', 'open'])(
  'tapping a reminder opens today’s session when the app is %s',
  async (state) => {
    const { learner, pathwayId } = await backend.learnerWithPathway();
    const tap = () => notificationCentre.tap({ content: { data: { pathwayId } }, trigger: null });
    if (state === 'closed') tap();
    await launch(learner);
    if (state === 'open') await screen.findByLabelText(/streak/).then(tap);
    expect(await screen.findByLabelText('This step')).toBeOnTheScreen();

    await press('Back');
    expect(await screen.findByLabelText(/streak/)).toBeOnTheScreen();
    expect(notificationCentre.lastTap).toBeNull();
  },
);

test('signing out, from a sheet over the menu, cancels the reminders', async () => {
  notificationCentre.asked = true;
  await launch((await backend.learnerWithPathway(EVENINGS)).learner);
  await expectPending(['Mon 18:00', 'Wed 18:00', 'Fri 18:00']);
  for (const name of ['Open menu', 'Sign out', 'Yes, sign out']) await press(name);
  await see('What could you become?');
  await expectPending([]);
});
