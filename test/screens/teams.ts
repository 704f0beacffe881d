import { randomUUID } from 'node:crypto';
import { seedKitchenTeam } from '../../dev/seed/team';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const teamsTour: Tour = async ({ page, learner, capture }) => {
  const see = async (text: string | RegExp, name: string) => {
    await expect(shown(page, text).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await capture(name);
  };
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const close = () =>
    page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).last().click();

  const manager = await learner({ name: 'Priya Nair' });
  await signIn(page, manager, '/teams');
  await see('Training for work', 'teams-none');
  await press(page, /^Create a team/);
  await page.getByRole('textbox', { name: 'Team name' }).fill('Front of House');
  await capture('create');
  await press(page, 'Create team');
  await see('No training yet', 'team-new');

  const { code } = await seedKitchenTeam(ports, manager, `${randomUUID().slice(0, 7)}.test`);
  await press(page, 'Back');
  await see('3 to review', 'teams');
  await press(page, /^Harbour Kitchen/);
  await see('Yusuf Demir', 'dashboard');
  await press(page, /^Callum Reid/);
  await see('Renew by', 'marks');
  await close();
  await press(page, 'Edit: this training');
  await see('End it and keep the records.', 'edit-training');
  await close();
  await press(page, 'Export');
  await see(/^Name,Email/, 'export');
  await press(page, 'Back');

  await press(page, 'Assign training');
  await see('Course ready', 'choose-training');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('food safety in catering');
  await page
    .getByRole('button', { name: /^Food Safety in Catering/ })
    .first()
    .click();
  await see('What they must pass', 'assign');
  await page.getByRole('radio', { name: 'Chosen people' }).click();
  await page.getByRole('checkbox', { name: /^Ben Whitlock/ }).click();
  await see('1 person chosen', 'assign-people');
  await press(page, 'Back');
  await press(page, 'Leave');
  await press(page, 'Back');

  await openTab('Review');
  await see('Waiting for you', 'review-queue');
  await press(page, /^Grace Adeyemi/);
  await see('Your decision', 'review');
  await press(page, 'Back');
  await openTab('People');
  await see('10 members', 'people');
  await openTab('Records');
  await see('Completion records', 'records');
  await press(page, /^Aisha Rahman/);
  await see('Course version', 'record');
  await close();
  await page.context().setOffline(true);
  await see(/You are offline/, 'offline');
  await page.context().setOffline(false);
  await press(page, 'Team settings');
  await see('Hand over the team', 'settings');

  await page.goto('/teams/join');
  await page.getByRole('textbox', { name: 'Team code' }).fill('000000');
  await press(page, 'Find the team');
  await see(/No team has that code/, 'join-wrong-code');
  await page.getByRole('textbox', { name: 'Team code' }).fill(code);
  await press(page, 'Find the team');
  await see('They never see', 'join-preview');
  await press(page, 'Join this team');
  await see('Not started', 'membership');
};
