import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { findAuthUser } from '@stepwell/backend/account/ports';
import { createLearner, SAMPLE_PASSWORD } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { createTeam } from '../../dev/seed/teamCalls';
import { folderFileStore } from '../../dev/standIns/folderFileStore';
import { busyLearner, CHAT, PDF } from '../support/busyLearner';
import { tracesOf } from '../support/traces';
import { expectAccessible } from './support/accessibility';
import { PHONE } from './support/chromium';
import { deviceFiles } from './support/device';
import { expect, openFromMenu, ports, press, shown, signIn, test } from './support/fixtures';
import { player, questionsIn } from './support/session';

async function submitSignIn(page: Page, email: string, password = SAMPLE_PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
}

async function confirmDeletion(page: Page, password = SAMPLE_PASSWORD) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Yes, delete everything');
}

test('Acceptance 12: after an export and a deletion, sign-in fails and no records remain', async ({
  page,
}) => {
  const { learner } = await busyLearner({ ...ports, files: folderFileStore() });
  await signIn(page, learner);
  await openFromMenu(page, 'Settings');
  await press(page, /^Delete account/);
  await expect(shown(page, 'A team with no other manager is deleted too')).toBeVisible();

  await press(page, /^Export my data/);
  await press(page, 'Prepare my file');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save the file')]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(`"text": "${CHAT}"`);
  const evidence = page.context().waitForEvent('request', (request) => request.url().includes('/evidence/'));
  await press(page, 'Save Rota.pdf');
  expect(await (await fetch((await evidence).url())).text()).toBe(PDF);
  await press(page, 'Back');

  await press(page, 'Delete my account');
  await confirmDeletion(page, 'not-my-password');
  await expect(shown(page, 'That is not your password.')).toBeVisible();
  await expectAccessible(page);
  expect(await deviceFiles(page)).not.toEqual([]);
  await confirmDeletion(page);
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();

  await page.goto('/sign-in');
  await submitSignIn(page, learner.email);
  await expect(shown(page, 'That email and password do not match.')).toBeVisible();
  expect(await tracesOf(ports, learner)).toEqual([]);
  expect(await deviceFiles(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${learner.uid}|${learner.email}`),
  );
});

test('a deletion that is cut short is led to finish, even if its last reply is lost', async ({ page }) => {
  const sam = await createLearner(ports);
  await signIn(page, sam, '/settings/delete');
  let lastSteps = 0;
  await page.route('**/deleteAccount', async (route) => {
    if (route.request().postDataJSON().data.keepSignIn || (lastSteps += 1) > 2) return route.continue();
    if (lastSteps === 2) await route.fetch();
    return route.abort();
  });
  await press(page, 'Delete my account');
  await confirmDeletion(page);
  await expect(shown(page, 'Deleting did not finish.')).toBeVisible();

  await page.reload();
  await press(page, 'Finish deleting');
  await confirmDeletion(page);
  await expect(shown(page, 'Deleting did not finish.')).toBeVisible();
  await press(page, 'Yes, delete everything');
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  expect(await findAuthUser(ports.auth, sam.uid)).toBeUndefined();
  expect(await ports.db.doc(`users/${sam.uid}`).listCollections()).toEqual([]);
});

test('signing out warns about unsent work, and the next learner sees nothing of the last', async ({
  page,
}) => {
  const asha = await createLearner(ports, { name: 'Asha Quill', profile: { supportNeeds: ['dyslexia'] } });
  const ben = await createLearner(ports, { name: 'Ben Stone' });
  const { pathway } = await startPathway(ports, asha, 'food-safety', { sessionMinutes: 5 });
  const { playUntil, answer } = player(page, questionsIn('food-safety'));
  await signIn(page, asha);
  await expect.poll(() => deviceFiles(page)).toContainEqual(expect.stringContaining('hazards-keep-out'));
  const isServer = ({ origin }: URL) => origin !== PHONE.baseURL;
  await page.route(isServer, (route) => route.abort());
  await press(page, 'Start session');
  await playUntil();
  await press(page, 'Done');
  await press(page, 'Start session');
  await playUntil('Practice');
  await answer('right');
  await page.goto('/settings');
  await press(page, 'Sign out');
  await expect(shown(page, '1 piece of work not sent yet')).toBeVisible();
  await expect(shown(page, '1 session not finished')).toBeVisible();
  await press(page, 'Sign out and lose it');

  await press(page, 'I have an account');
  await page.unroute(isServer);
  const everShown = await page.evaluateHandle(() => {
    const seen = new Set<string>();
    new MutationObserver(() => {
      seen.add(document.body.textContent ?? '');
      document
        .querySelectorAll('[role=heading]')
        .forEach((heading) => seen.add(getComputedStyle(heading).fontFamily));
    }).observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
    return seen;
  });
  await submitSignIn(page, ben.email);
  await openFromMenu(page, 'Settings');
  await expect(shown(page, 'Ben Stone')).toBeVisible();
  const seen = await everShown.evaluate((texts) => [...texts].join('\n'));
  expect(seen).toMatch(/Ben Stone/);
  for (const hers of ['Asha', asha.email, pathway.title, 'Lexend']) expect(seen).not.toContain(hers);
  expect((await deviceFiles(page)).join()).not.toContain(asha.uid);
  for (const { uid } of [asha, ben])
    expect((await ports.db.collection(`users/${uid}/sessionLogs`).get()).size).toBe(0);
});

test('a new name reaches the team, and a new password replaces the old one', async ({ page }) => {
  const sam = await createLearner(ports);
  const { teamId } = await createTeam(ports, await createLearner(ports), 'Harbour Kitchen', [sam]);
  await signIn(page, sam, '/settings/account');
  await press(page, /^Name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('  ');
  await press(page, 'Save name');
  await expect(shown(page, 'Enter the name that you would like us to use.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Siân O’Neill');
  await press(page, 'Save name');
  const member = ports.db.doc(`teams/${teamId}/members/${sam.uid}`);
  await expect.poll(async () => (await member.get()).get('name')).toBe('Siân O’Neill');

  await press(page, /^Password/);
  await page.getByLabel('Current password').fill('not-my-password');
  await page.getByLabel('New password', { exact: true }).fill('three random words');
  await press(page, 'Save password');
  await expect(shown(page, 'That is not your password.')).toBeVisible();
  await page.getByLabel('Current password').fill(SAMPLE_PASSWORD);
  await press(page, 'Save password');
  await expect(shown(page, 'Your password is changed.')).toBeVisible();
  await press(page, 'Open menu');
  await press(page, 'Sign out');
  await press(page, 'Yes, sign out');
  await press(page, 'I have an account');
  expect(await shown(page, 'Your password is changed.').count()).toBe(0);
  await submitSignIn(page, sam.email, 'three random words');
  await openFromMenu(page, 'Settings');
  await expect(shown(page, 'Siân O’Neill')).toBeVisible();
});
