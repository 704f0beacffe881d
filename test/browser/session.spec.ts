import type { Page } from '@playwright/test';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { expectAccessible } from './support/accessibility';
import { PHONE } from './support/chromium';
import { daysFromToday, expect, ports, press, shown, signIn, test } from './support/fixtures';
import { player, questionsIn, thisStep } from './support/session';

const QUESTIONS = questionsIn('food-safety');
const WAITING = 'Saved on this device, and waiting to sync.';

const isServer = ({ origin }: URL) => origin !== PHONE.baseURL;

/** Starts the next session for a learner who studied on these days. */
async function startSession(page: Page, daysAgo: number[], sessionMinutes: 5 | 10 = 5) {
  const caller = await createLearner(ports);
  const pathwayCourse = await startPathway(ports, caller, 'food-safety', { sessionMinutes });
  await study(
    ports,
    caller,
    pathwayCourse,
    daysAgo.map((days) => daysFromToday(-days)),
  );
  await signIn(page, caller);
  await press(page, 'Start session');
  await expect(thisStep(page)).toBeVisible();

  async function countedToday() {
    const { docs } = await ports.db.collection(`users/${caller.uid}/sessionLogs`).orderBy('endedAt').get();
    const logs = docs.slice(daysAgo.length).map((log) => sessionLogSchema.parse(log.data()));
    return logs.filter(({ pendingSync }) => !pendingSync);
  }
  return { ...player(page, QUESTIONS), countedToday };
}

test('Acceptance 4: a streak of 4 becomes 5, and a second segment that day leaves it at 5', async ({
  page,
}) => {
  const { playUntil, countedToday } = await startSession(page, [4, 3, 2, 1]);
  await playUntil('Link back');
  await playUntil();
  await expect(shown(page, /^5-day streak$/)).toBeVisible();
  await expect(shown(page, 'Up from 4 days.')).toBeVisible();
  await expect(shown(page, 'Mastery 5% · new')).toBeVisible();
  await expect(shown(page, /^\d new links?/)).toBeVisible();
  await expect(shown(page, /^On course to finish by/)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Done');
  await press(page, 'Start session');
  await playUntil();
  await expect(shown(page, 'Today was already counted.')).toBeVisible();
  await expect(shown(page, 'Module finished')).toBeVisible();
  await expect.poll(countedToday).toHaveLength(2);
  await page.goto('/');
  await expect(shown(page, /^5-day streak$/)).toBeVisible();
});

test('Acceptance 5: a lapsed streak restarts at 1, even on Wi-Fi that passes no data', async ({ page }) => {
  const { playUntil } = await startSession(page, [6, 5, 4, 3]);
  await playUntil('Recap');
  await page.route(isServer, () => {});
  await playUntil();
  await expect(shown(page, /^1-day streak$/)).toBeVisible();
  await expect(shown(page, WAITING)).toBeVisible();
});

test('Acceptance 7: a downloaded segment plays offline, and its log syncs on reconnecting', async ({
  page,
  context,
}) => {
  // The third lesson is asked for only once the second is on the device.
  const downloadedAhead = page.waitForRequest(
    (request) => !!request.postData()?.includes('food-safety-bacteria'),
    { timeout: 0 },
  );
  const { playUntil, countedToday } = await startSession(page, []);
  await downloadedAhead;
  await press(page, 'Back');
  await context.setOffline(true);
  await press(page, 'Start session');
  await expect(shown(page, 'Offline: tutor replies resume when connected')).toBeVisible();
  await playUntil('Four ways that food can cause harm');
  await playUntil('Ready for a quick check?');
  await press(page, 'Start the quick check');
  await playUntil();
  await expect(shown(page, WAITING)).toBeVisible();
  await press(page, 'Done');
  await press(page, 'Start session');
  await expect(thisStep(page)).toContainText('Cooking will not remove these');
  expect(await countedToday()).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(countedToday)
    .toMatchObject([{ completed: true, lessonIds: ['food-safety-hazards-four-types'] }, { lessonIds: [] }]);
});

test('a session helps after two misses, resumes offline after a restart, and counts what was finished', async ({
  page,
}) => {
  const { playUntil, miss, countedToday } = await startSession(page, [], 10);
  await playUntil('Practice');
  await miss();
  await playUntil('Practice');
  await miss();
  await expect(shown(page, /^Imagine four bowls of soup/)).toBeVisible();

  await playUntil('The missing screw');
  await page.route(isServer, (route) => route.abort());
  await page.reload();
  await expect(thisStep(page)).toContainText('The missing screw');
  await page.unroute(isServer);
  await press(page, 'Back');
  await press(page, 'Stop and see my summary');
  await expect(shown(page, /^1 lesson · /)).toBeVisible();
  await press(page, 'Done');
  await press(page, 'Continue session');
  await expect(thisStep(page)).toContainText('The missing screw');

  await page.goto('/revise/food-safety-hazards');
  await playUntil();
  await expect(shown(page, 'Revision complete')).toBeVisible();
  await expect.poll(countedToday).toMatchObject([
    { kind: 'lesson', lessonIds: ['food-safety-hazards-four-types'] },
    { kind: 'lesson', completed: false },
    { kind: 'revision', completed: true, revisitedConceptIds: ['food-safety-hazards'] },
  ]);
});

test('a lesson counts when it is finished, and Home says Continue after the app is closed', async ({
  page,
}) => {
  const { playUntil, countedToday } = await startSession(page, [], 10);
  await playUntil('Practice');
  await expect(thisStep(page).getByText('Practice')).toBeInViewport();
  await expect(thisStep(page).locator('[role=radio], [aria-expanded]').last()).toBeInViewport({ ratio: 1 });
  await playUntil('Lesson 1 is finished, and it counts.');
  await press(page, 'Previous card');
  await expect(page.getByRole('dialog')).toContainText('Key points');
  await page.goto('/');
  await expect(shown(page, /^1-day streak$/)).toBeVisible();
  await expect.poll(countedToday).toMatchObject([{ lessonIds: ['food-safety-hazards-four-types'] }]);

  await press(page, 'Continue session');
  await playUntil();
  await expect(shown(page, /^2 lessons · /)).toBeVisible();
  await expect(shown(page, 'Mastery 5% · new')).toBeVisible();
  await expect(shown(page, 'A new streak starts today.')).toBeVisible();
  await expect.poll(countedToday).toHaveLength(2);
});
