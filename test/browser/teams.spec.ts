import type { Page } from '@playwright/test';
import { readAttempt } from '@stepwell/backend/assessments/attempts';
import { dateInWords, dayInWords } from '@stepwell/domain/core/dateWords';
import { passRequired, submitAttempt } from '../../dev/seed/attempts';
import { createLearner } from '../../dev/seed/learners';
import { builtInGoal } from '../../dev/seed/pathways';
import { assignedPathwayCourse, assignGoal, createTeam, takeLessons } from '../../dev/seed/teamCalls';
import { expectAccessible } from './support/accessibility';
import { PHONE } from './support/chromium';
import {
  daysFromToday,
  expect,
  openFromMenu,
  ports,
  press,
  shown,
  signIn,
  test,
  watchErrors,
} from './support/fixtures';

const type = (page: Page, name: string, text: string) => page.getByRole('textbox', { name }).fill(text);
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const button = (page: Page, name: RegExp) => page.getByRole('button', { name });

/** A team of two who have been assigned food safety. */
async function kitchen() {
  const [manager, ann, bo] = await Promise.all([
    createLearner(ports, { name: 'Priya Nair' }),
    createLearner(ports, { name: 'Ann Ashby' }),
    createLearner(ports, { name: 'Bo Brâncuși' }),
  ]);
  const team = await createTeam(ports, manager, 'Harbour Kitchen', [ann, bo]);
  const key = await assignGoal(ports, team, {
    ...(await builtInGoal(ports, 'food-safety')),
    dueDate: daysFromToday(30),
  });
  return { ...team, ann, bo, key, address: `/teams/manage/${team.teamId}` };
}

test('Acceptance 11: a learner joins by code, sees the assigned pathway on Home, and the manager sees its status', async ({
  page,
  browser,
}) => {
  const [manager, learner] = await Promise.all([
    createLearner(ports, { name: 'Priya Nair' }),
    createLearner(ports),
  ]);
  await signIn(page, manager);
  await openFromMenu(page, 'Teams');
  await press(page, /^Create a team/);
  await type(page, 'Team name', 'Harbour Kitchen');
  await press(page, 'Create team');
  const code = await shown(page, /^[A-Z0-9]{6}$/).innerText();

  const phone = await (await browser.newContext(PHONE)).newPage();
  const phoneErrors = watchErrors(phone);
  await signIn(phone, learner);
  await openFromMenu(phone, 'Teams');
  await press(phone, /^Join a team/);
  await type(phone, 'Team code', `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await press(phone, 'Find the team');
  await expect(shown(phone, 'Managed by Priya Nair')).toBeVisible();
  await expect(shown(phone, 'They never see')).toBeVisible();
  await press(phone, 'Join this team');
  await expect(shown(phone, /Nothing is assigned to you/)).toBeVisible();

  const due = daysFromToday(21);
  await press(page, 'Assign training');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('food safety in catering');
  await button(page, /^Food Safety in Catering/)
    .first()
    .click();
  await page.getByLabel('Due date', { exact: true }).fill(daysFromToday(-2));
  await press(page, 'Assign');
  await expect(shown(page, /That date has passed/).first()).toBeVisible();
  await page.getByLabel('Due date', { exact: true }).fill(due);
  await page.getByRole('radio', { name: '1 year' }).click();
  await press(page, 'Assign');
  await expect(button(page, /^Sam Taylor\. Not started/)).toBeVisible();

  await openFromMenu(phone, 'Home');
  await expect(shown(phone, `From Harbour Kitchen · due ${dayInWords(due, daysFromToday(0))}`)).toBeVisible();

  const { pathname, searchParams } = new URL(page.url());
  const key = {
    teamId: pathname.split('/').at(-1) ?? '',
    assignmentId: searchParams.get('assignmentId') ?? '',
  };
  await takeLessons(ports, learner, await assignedPathwayCourse(ports, learner, key), 1);
  await page.reload();
  await expect(button(page, /^Sam Taylor\. In progress/)).toBeVisible();
  await expectAccessible(page);
  expect(phoneErrors).toEqual([]);
  await phone.context().close();
});

test('at a desk, a manager sorts, filters, searches and exports, and still has the record after withdrawing', async ({
  page,
}) => {
  const { manager, bo, key, address } = await kitchen();
  const pathwayCourse = await assignedPathwayCourse(ports, bo, key);
  await takeLessons(ports, bo, pathwayCourse);
  await passRequired(ports, bo, pathwayCourse);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, manager, address);

  const rows = page.getByRole('row').filter({ has: page.getByRole('cell') });
  await expect(shown(page, '1 of 2 people up to date')).toBeVisible();
  await expect(rows).toHaveText([/Ann.*Not started/, /Bo.*Passed.*100%/]);
  await press(page, 'Score: sort');
  await press(page, 'Score: sort');
  await expect(rows).toHaveText([/Bo/, /Ann/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Not started' }).click();
  await expect(rows).toHaveText([/Ann/]);
  await page.getByRole('radio', { name: 'All' }).click();
  await type(page, 'Search by name or email', 'brancusi');
  await expect(rows).toHaveText([/Bo/]);
  await press(page, 'Clear the search');

  await press(page, 'Export');
  await press(page, 'Copy the text');
  await expect(shown(page, 'Text copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${bo.email},Food Safety in Catering,Passed,100,100,4,`,
  );
  await press(page, 'Back');

  await press(page, 'Edit: this training');
  await press(page, /^Change the due date/);
  await page.getByLabel('Due date', { exact: true }).fill(daysFromToday(45));
  await press(page, 'Save due date');
  await expect(rows.filter({ hasText: 'Ann' })).toContainText(dateInWords(daysFromToday(45), 'short'));

  await press(page, 'Edit: this training');
  await press(page, /^Withdraw/);
  await press(page, 'Withdraw it');
  await expect(shown(page, 'Past training')).toBeVisible();
  await openTab(page, 'Records');
  await press(page, /^Bo Brâncuși/);
  await expect(shown(page, pathwayCourse.outline.id)).toBeVisible();
});

test('a manager returns one piece of work with a comment and signs off another', async ({ page }) => {
  const { manager, ann, bo, key, address } = await kitchen();
  const portfolio = await submitAttempt(
    ports,
    ann,
    await assignedPathwayCourse(ports, ann, key),
    'food-safety-hazard-survey',
  );
  const practical = await submitAttempt(
    ports,
    bo,
    await assignedPathwayCourse(ports, bo, key),
    'food-safety-clean-start',
  );
  await signIn(page, manager, address);
  await openTab(page, 'Review (2)');

  await press(page, /^Ann Ashby/);
  await press(page, 'Return');
  await expect(shown(page, 'Say what they need to change.')).toBeVisible();
  await type(page, 'Comment', 'Please add the walk-in fridge.');
  await page.context().setOffline(true);
  await press(page, 'Return');
  await expect(shown(page, /cannot reach the internet/)).toBeVisible();
  await page.context().setOffline(false);
  await page.waitForFunction(() => navigator.onLine);
  await press(page, 'Return');
  await expect(page.getByRole('tab', { name: 'Review (1)' })).toBeVisible();

  await press(page, /^Bo Brâncuși/);
  await press(page, 'Sign off');
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  expect(await readAttempt(ports.db, ann.uid, portfolio.id)).toMatchObject({
    status: 'failed',
    decision: { comment: 'Please add the walk-in fridge.' },
  });
  expect((await readAttempt(ports.db, bo.uid, practical.id)).status).toBe('passed');
});

test('a member who enters the code again is told so, and keeps the pathway after leaving', async ({
  page,
}) => {
  const { ann, code, key } = await kitchen();
  await signIn(page, ann, '/teams/join');
  await type(page, 'Team code', code.toLowerCase());
  await press(page, 'Find the team');
  await expect(shown(page, 'You are already a member of Harbour Kitchen.')).toBeVisible();
  await press(page, 'Open the team');
  await press(page, 'Take the skills check');
  await expect(page).toHaveURL(new RegExp((await assignedPathwayCourse(ports, ann, key)).pathway.id));
  await press(page, 'Back');
  await press(page, 'Leave this team');
  await press(page, 'Leave the team');
  await expect(shown(page, 'Training for work')).toBeVisible();

  await openFromMenu(page, 'Pathway');
  await expect(page.getByRole('heading', { name: 'Food Safety in Catering' })).toBeVisible();
  await expect(shown(page, /From Harbour Kitchen/)).toHaveCount(0);
});

test('a manager joins, renames and closes their team, reads it afterwards, and deletes it', async ({
  page,
}) => {
  const { manager, address } = await kitchen();
  await signIn(page, manager, `${address}/settings`);
  await press(page, /^Take the training too/);
  await press(page, 'Join as a member');
  await press(page, /^Rename the team/);
  await type(page, 'Team name', 'The Harbour Kitchen and Quayside Bakery');
  await press(page, 'Save name');
  await press(page, /^Close the team/);
  await press(page, 'Close it');
  await expect(shown(page, /This team closed on/)).toBeVisible();
  await expect(shown(page, 'The Harbour Kitchen and Quayside Bakery')).toBeVisible();
  await expect(shown(page, '0 of 3 people up to date')).toBeVisible();
  await expect(button(page, /^Assign training/)).toHaveCount(0);

  await press(page, 'Team settings');
  await press(page, /^Delete the team/);
  await press(page, 'Delete it');
  await expect(shown(page, 'Training for work')).toBeVisible();
});

test('a manager replaces the code, removes a member and hands the team over', async ({ page }) => {
  const { manager, code, address } = await kitchen();
  await signIn(page, manager, `${address}?tab=people`);
  await press(page, 'Remove Bo Brâncuși');
  await press(page, 'Remove from team');
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();

  await press(page, 'Team settings');
  await press(page, /^Replace the code/);
  await press(page, 'Replace it');
  await expect(button(page, /^Replace the code/)).not.toContainText(code);
  await press(page, /^Hand over the team/);
  await page.getByRole('radio', { name: /^Ann Ashby/ }).click();
  await press(page, 'Hand it over');
  await expect(shown(page, 'Training for work')).toBeVisible();
  await page.goto(address);
  await expect(shown(page, /Only this team’s manager/)).toBeVisible();
});
