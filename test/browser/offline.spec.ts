// These need the exported build, because the dev server has no service worker.
import { once } from 'node:events';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { DAY_MS } from '@stepwell/domain/core/dates';
import sirv from 'sirv';
import { LOOPBACK } from '../../dev/emulators/settings';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { addServiceWorker } from '../../scripts/release/serviceWorker';
import { answerQuiz, assessmentUrl, nextPaper, writeAnswers } from './support/assessments';
import { PHONE } from './support/chromium';
import { deviceFiles } from './support/device';
import { daysFromToday, expect, ports, press, shown, signIn, test } from './support/fixtures';
import { theMap } from './support/palace';
import { pick } from './support/profile';
import { player, questionsIn } from './support/session';

test.use({ serviceWorkers: 'allow' });

const QUESTIONS = questionsIn('food-safety');
const untilInstalled = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Downloads the first module, for a learner who took one session yesterday on another device, then goes offline. */
async function downloadAndDisconnect(page: Page) {
  const sam = await createLearner(ports);
  const pathwayCourse = await startPathway(ports, sam, 'food-safety', { sessionMinutes: 5 });
  await study(ports, sam, pathwayCourse, [daysFromToday(-1)]);
  await signIn(page, sam, '/settings/downloads');
  await press(page, 'Download: Hazards and the law');
  await expect(page.getByRole('group', { name: 'Hazards and the law' })).toContainText('Ready offline');
  await untilInstalled(page);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  return pathwayCourse.pathway;
}

test('a download, progress and half an answer survive a force-close, and the log syncs later', async ({
  page,
  context,
}) => {
  const pathway = await downloadAndDisconnect(page);
  const scenario = assessmentUrl(pathway, 'food-safety-sandwich-shop');
  await page.goto('/');
  await press(page, 'Start session');
  await player(page, QUESTIONS).playUntil();
  await page.goto(scenario);
  await press(page, 'Start scenario');
  await writeAnswers(page, ['I would throw away the']);
  await expect.poll(() => deviceFiles(page)).toContainEqual(expect.stringContaining('drafts/attempt-'));
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(scenario);
  await press(reopened, 'Carry on');
  await expect(reopened.getByRole('textbox')).toHaveValue('I would throw away the');
  await reopened.goto('/settings/downloads');
  await expect(reopened.getByRole('group', { name: 'Hazards and the law' })).toContainText('Ready offline');
  await reopened.goto('/');
  await expect(reopened.getByRole('button', { name: /2.day streak/ })).toBeVisible();
  const indicator = reopened.getByRole('button', { name: /1 item waiting to sync/ });
  await expect(indicator).toBeVisible();

  const counted = ports.db
    .collection(`users/${pathway.userId}/sessionLogs`)
    .where('pendingSync', '==', false);
  expect((await counted.get()).size).toBe(1);
  await context.setOffline(false);
  await expect.poll(async () => (await counted.get()).size).toBe(2);
  await expect(indicator).toBeHidden();
});

test('a week later and offline, the learner is signed in and everything opens', async ({ page }) => {
  const pathway = await downloadAndDisconnect(page);
  const missing: string[] = [];
  page.on('requestfailed', (request) => {
    if (request.url().startsWith(PHONE.baseURL) && request.failure()?.errorText !== 'net::ERR_ABORTED')
      missing.push(request.url());
  });
  await page.clock.setSystemTime(Date.now() + 7 * DAY_MS);

  await page.goto('/mind-palace');
  await expect(theMap(page)).toBeVisible();
  await page.goto('/revise/food-safety-hazards');
  await player(page, QUESTIONS).playUntil();
  await expect(shown(page, 'Revision complete')).toBeVisible();
  await page.goto('/');
  await press(page, 'Start session');
  await player(page, QUESTIONS).playUntil();

  const quizId = 'food-safety-foundations-quiz';
  await page.goto(assessmentUrl(pathway, quizId));
  await press(page, 'Start quiz');
  await answerQuiz(page, await nextPaper(pathway, quizId));
  await press(page, 'Submit');
  await expect(shown(page, '100%').first()).toBeVisible();

  await page.goto('/settings');
  await pick(page, 'switch', 'Dyslexia-friendly font');
  await expect(shown(page, 'Look and reading')).toHaveCSS('font-family', /Lexend/);
  expect(missing).toEqual([]);
});

test('a new release leaves an open page whole, and takes over at the next load', async ({ page }, {
  outputDir,
}) => {
  const folder = join(outputDir, 'site');
  async function release(name: string) {
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(join(folder, '_expo'), { recursive: true });
    writeFileSync(join(folder, 'index.html'), `<html><head><title>${name}</title></head></html>`);
    writeFileSync(join(folder, `_expo/${name}.js`), name);
    await addServiceWorker(folder);
  }
  const hasChunk = (name: string) =>
    page.evaluate(async (path) => (await fetch(path)).ok, `/_expo/${name}.js`);

  await release('first');
  const server = createServer(sirv(folder, { dev: true }))
    .listen(0, LOOPBACK)
    .unref();
  await once(server, 'listening');
  await page.goto(`http://${LOOPBACK}:${(server.address() as AddressInfo).port}`);
  await untilInstalled(page);

  await release('second');
  await page.reload();
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  expect([await page.title(), await hasChunk('first')]).toEqual(['first', true]);

  await page.reload();
  await expect(page).toHaveTitle('second');
  expect([await hasChunk('first'), await hasChunk('second')]).toEqual([false, true]);
  server.close();
});
