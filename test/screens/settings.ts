import { makeDeleteAccount } from '@stepwell/backend/account/deleteAccount';
import { uploadPath } from '@stepwell/domain/assessments/evidence';
import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { createTeam } from '../../dev/seed/teamCalls';
import { folderFileStore } from '../../dev/standIns/folderFileStore';
import { daysFromToday, expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const settingsTour: Tour = async ({ page, learner, capture }) => {
  /** Presses a button, waits for some words, takes a picture, then presses the way out. */
  async function visit(button: string | RegExp, words: string | RegExp, name: string, ...exits: string[]) {
    await page.getByRole('button', { name: button, exact: true }).last().click();
    await expect(shown(page, words).first()).toBeVisible();
    await capture(name);
    for (const exit of exits) await press(page, exit);
  }

  const sam = await learner();
  await ports.auth.updateUser(sam.uid, { emailVerified: false });
  await signIn(page, sam, '/settings');
  await visit(/^Downloads/, 'Nothing to download yet', 'downloads-empty');
  await study(ports, sam, await startPathway(ports, sam, 'food-safety'), [daysFromToday(-1)]);
  await createTeam(ports, sam, 'Harbour Kitchen');
  await folderFileStore().write(uploadPath(sam.uid, 'Rota'), Buffer.from('%PDF-'));

  await page.goto('/settings');
  await expect(shown(page, /KB ready/)).toBeVisible();
  await expect(shown(page, /not verified yet/)).toBeVisible();
  await capture('all');
  await visit('Sign out', 'Sign out?', 'sign-out', 'Stay signed in');

  await visit(/^Downloads/, 'The next two weeks', 'downloads');
  await press(page, 'Download: Hygiene and cleaning');
  await visit('Remove: Hygiene and cleaning', /^This frees/, 'remove', 'Cancel');
  await page.route('**/getCourseParts', () => {});
  await visit(
    'Download: Temperature and storage',
    /^Downloading/,
    'downloading',
    'Stop downloading: Temperature and storage',
  );
  await page.context().setOffline(true);
  await visit('Download: Allergens and HACCP', /cannot reach the internet/, 'downloads-offline', 'Back');
  await page.context().setOffline(false);

  await visit(/Name, email and password/, /^Joined/, 'account');
  await visit(/^Name/, 'Change your name', 'name', 'Cancel');
  await visit(/^Email/, 'Change your email', 'email', 'Cancel');
  await press(page, /^Password/);
  await visit('Save password', /^Enter the password/, 'password', 'Cancel', 'Back');
  await visit(/^Privacy/, 'Your learning is yours', 'privacy', 'Back');
  await visit(/^About/, /^The catalogue has/, 'about', 'Back');
  await press(page, /^Help/);
  await visit('Can I learn with no internet?', 'Open Downloads', 'help', 'Back');
  await visit(/^Export my data/, 'Everything, in one file', 'export');
  await visit('Prepare my file', 'Your file is ready', 'export-ready', 'Back');
  await visit(/^Delete account/, 'All of this is removed', 'delete');
  await visit('Delete my account', 'Delete for ever?', 'delete-confirm');

  await makeDeleteAccount(ports).run({ ...sam, signedInAt: Date.now() }, { keepSignIn: true });
  await page.reload();
  await expect(shown(page, 'Your account is partly deleted')).toBeVisible();
  await capture('finish-deleting');
};
