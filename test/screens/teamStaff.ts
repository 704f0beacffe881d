import { userRef } from '@stepwell/backend/core/documents';
import { refreshName } from '@stepwell/backend/teams/names';
import { teamRefs } from '@stepwell/backend/teams/store';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { randomUUID } from 'node:crypto';
import { seedKitchenTeam } from '../../dev/seed/team';
import { teamCalls } from '../../dev/seed/teamCalls';
import { seedAssessor } from '../../dev/seed/teamStaff';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const teamStaffTour: Tour = async ({ page, learner, capture }) => {
  const see = async (text: string | RegExp, name: string) => {
    await expect(shown(page, text).first()).toBeVisible();
    await capture(name);
  };
  const [priya, owen] = [await learner({ name: 'Priya Nair' }), await learner({ name: 'Owen Hughes' })];
  const team = await seedKitchenTeam(ports, priya, `${randomUUID().slice(0, 7)}.test`);
  await seedAssessor(ports, team, owen);
  const { teamId, code } = team;
  const { change, join } = teamCalls(ports);
  const { docs } = await teamRefs(ports.db, teamId).members.where('name', '==', 'Callum Reid').get();
  for (const { id } of docs) {
    await userRef(ports.db, id).update({ displayName: 'Callum Hart' });
    await refreshName(ports, id);
  }

  await signIn(page, priya, `/teams/manage/${teamId}?tab=records`);
  await see('Aisha Rahman', 'records');
  await press(page, /^Observations at work/);
  await see('Ben Whitlock', 'choose-observed');
  await press(page, 'Back');
  await press(page, /^Inspection view/);
  await see('Valid until', 'inspection');
  await page.getByRole('tab', { name: 'Observations' }).click();
  await see('What was seen', 'inspection-observations');
  await press(page, 'Back');
  await press(page, /^Export all records/);
  await see(/^Name,Email/, 'export');
  await press(page, 'Back');
  await press(page, 'Team settings');
  await press(page, /^Managers and assessors/);
  await see('Owen Hughes', 'roles');
  await press(page, /^Owen Hughes/);
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await see('A role for Owen Hughes', 'role');
  await press(page, 'Save role');
  await expect(shown(page, 'Owen Hughes is now a manager.')).toBeVisible();

  await change(owen, { action: 'setRole', teamId, memberId: priya.uid, role: 'assessor' });
  await page.goto(`/teams/manage/${teamId}?tab=observe`);
  await see('Aisha Rahman', 'assessor');
  await press(page, /^Ben Whitlock/);
  await see('No observations yet', 'observations-none');
  await press(page, 'Back');
  await press(page, /^Aisha Rahman/);
  await press(page, 'Record an observation');
  await press(page, 'Sign and save');
  await see('Say what you saw them do.', 'observation-errors');
  await press(page, 'Choose a standard');
  await page.getByRole('radio', { name: '6. Communication' }).click();
  await page
    .getByRole('textbox', { name: 'What you saw' })
    .fill('Read the menu aloud, and waited for each answer.');
  await capture('observation-draft');
  page.once('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'What you saw' })).toHaveValue(/^Read the menu/);
  await page.getByRole('radio', { name: /^Sign it off/ }).click();
  await page.context().setOffline(true);
  await press(page, 'Sign and save');
  await see(/offline|connection|internet/, 'observation-offline');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Sign and save' }).dblclick();
  await see('2 of 16 standards signed off', 'observations');
  await expect(shown(page, '6. Communication')).toHaveCount(1);

  await join(priya, code);
  const sighting = { standard: 7, observedOn: ukDateOf(ports.now()), note: 'Knocked and waited.', met: true };
  await change(owen, { action: 'observe', teamId, memberId: priya.uid, observationId: 'one', sighting });
  await page.goto(`/teams/member/${teamId}`);
  await see('Your observations at work', 'membership');
  await page.goto('/record');
  await see(/^Signed off by Owen Hughes/, 'own-record');
  await page.goto('/settings/delete');
  await see('A team with another manager keeps its records', 'delete-account');
};
