import { randomUUID } from 'node:crypto';
import { seedKitchenTeam } from '../../dev/seed/team';
import { seedInduction } from '../../dev/seed/teamInduction';
import { daysFromToday, expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const teamTrainingTour: Tour = async ({ page, learner, capture }) => {
  async function see(text: string | RegExp, name: string) {
    await expect(shown(page, text).first()).toBeVisible();
    await capture(name);
  }

  const manager = await learner({ name: 'Priya Nair' });
  const domain = `${randomUUID().slice(0, 7)}.test`;
  const kitchen = await seedKitchenTeam(ports, manager, domain);
  await seedInduction(ports, kitchen, domain);

  await signIn(page, manager, `/teams/manage/${kitchen.teamId}`);
  await press(page, /^People by course/);
  await expect(page.getByRole('button', { name: /: Yusuf Demir, Fire/ })).toBeVisible();
  await capture('grid');
  await press(page, 'Back');

  await press(page, 'Edit: this training');
  await press(page, /^Withdraw/);
  await press(page, 'Withdraw it');
  await see(/waiting for review$/, 'work-waiting');
  await press(page, 'Not yet');
  await press(page, 'Edit: this training');
  await press(page, /^Change the terms or people/);
  await see('Their passes count', 'edit');
  await press(page, 'Back');

  await press(page, 'Assign training');
  await press(page, /^Set up an induction/);
  await see('Several courses, one due date', 'induction-empty');
  for (const title of ['Food Safety in Catering', 'Data Protection']) {
    await press(page, 'Add a course');
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('textbox').or(sheet.getByRole('searchbox')).fill(title);
    await sheet.getByRole('button', { name: title }).first().click();
    await expect(page.getByRole('button', { name: `Remove ${title}` })).toBeVisible();
  }
  await page.getByLabel('Due date', { exact: true }).fill(daysFromToday(5));
  await see(/plan can meet this date/, 'induction');
  await press(page, /^Use /);
  await press(page, 'Assign');
  await press(page, /^People by course/);
  await expect(page.getByRole('button', { name: /: Yusuf Demir, Data/ })).toBeVisible();
  await capture('grid-five-courses');
  await press(page, 'Back');

  await page.getByRole('tab', { name: 'People' }).click();
  await press(page, /^People who have left/);
  await see('Pat O’Brien', 'leavers');
  await press(page, 'Let back in');
  await press(page, 'Let them back in');
  await expect(shown(page, /can join again/)).toBeVisible();
};
