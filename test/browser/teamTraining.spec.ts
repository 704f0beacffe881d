import { createLearner } from '../../dev/seed/learners';
import { createTeam } from '../../dev/seed/teamCalls';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { memberWithNews } from './support/memberWithNews';

test('Home tells a member what is overdue, returned and withdrawn, and carries their own lessons over', async ({
  page,
}) => {
  const ann = await createLearner(ports);
  await memberWithNews(ann);
  await signIn(page, ann);
  await expect(shown(page, 'Your training is overdue')).toBeVisible();
  await expect(shown(page, 'Your training was withdrawn')).toBeVisible();
  await press(page, 'Hide this notice');
  await expect(shown(page, 'Your training was withdrawn')).toHaveCount(0);

  await press(page, 'Use my earlier work');
  await expect(shown(page, '24 lessons will count as done')).toBeVisible();
  await press(page, 'Use my work');
  await expect(shown(page, 'Your earlier work is now part of this training.')).toBeVisible();
  await press(page, 'See what to change');
  await expect(page).toHaveURL(/clean-start\/result/);
});

test('removing the only person on page 2 goes back to page 1', async ({ page }) => {
  const [manager, ...cooks] = await Promise.all(
    Array.from({ length: 27 }, (_, place) => createLearner(ports, { name: `Cook ${place + 10}` })),
  );
  const { teamId } = await createTeam(ports, manager, 'Harbour Kitchen', cooks);
  await signIn(page, manager, `/teams/manage/${teamId}?tab=people`);
  await press(page, 'Next page');
  await press(page, 'Remove Cook 36');
  await press(page, 'Remove from team');
  await expect(shown(page, 'Cook 11')).toBeVisible();
  await expect(shown(page, /Nobody has joined|Page 2/)).toHaveCount(0);
});
