import { MESSAGES } from '@stepwell/domain/core/messages';
import { createLearner } from '../../dev/seed/learners';
import { expectAccessible } from './support/accessibility';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { gate, results, searchBox, searchFor, watchCalls } from './support/goals';

test('numbers find their qualification, one letter sends nothing, and an empty result says why', async ({
  page,
}) => {
  await signIn(page, await createLearner(ports));
  const searches = watchCalls(page, 'searchCatalogue');
  await press(page, 'Find a goal');

  await searchFor(page, ' m ');
  await expect(shown(page, 'Type at least 2 characters.')).toBeVisible();
  // The address changes after the pause in typing, which is when a request would be sent.
  await expect(page).toHaveURL(/query=m/);
  for (const number of ['601/4608/4', '60146084']) {
    await searchFor(page, '((');
    await expect(shown(page, MESSAGES.noMatches)).toBeVisible();
    await searchFor(page, number);
    await expect(results(page).first()).toHaveAccessibleName(/^GCSE Mathematics/);
  }
  expect(searches.map(({ query }) => query)).toEqual(['((', '601/4608/4', '60146084']);
  await results(page).first().click();
  await expect(shown(page, 'AQA Level 1/Level 2 GCSE (9-1) in Mathematics')).toBeVisible();
  await expect(shown(page, /^English and maths courses and exams are free/)).toBeVisible();
  await press(page, 'Back');

  await searchFor(page, 'prince2');
  await expect(page.getByRole('link', { name: /^Go to PeopleCert/ })).toBeVisible();

  await searchFor(page, 'food safty');
  await expect(shown(page, 'Showing results for food safety')).toBeVisible();
  await press(page, 'Search for “food safty” instead');
  await expect(shown(page, 'Showing results for')).toBeHidden();
  await press(page, 'Include close spellings');

  await press(page, 'Level');
  await page.getByRole('radio', { name: /^Level 8/ }).click();
  await expect(shown(page, 'Your filters hide every result. There are none at Level 8.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Remove filters');
  await expect(results(page, /^Food Safety in Catering/)).toBeVisible();
});

test('old results stay until new ones come, a slow old reply never replaces them, and offline says so', async ({
  page,
}) => {
  const slowReply = gate();
  await page.route('**/searchCatalogue', async (route) => {
    if (route.request().postDataJSON().data.query === 'plumbing') await slowReply.opened;
    await route.continue();
  });
  await signIn(page, await createLearner(ports));
  await press(page, 'Find a goal');
  await searchFor(page, 'food safety');
  await expect(results(page, /^Food Safety in Catering/)).toBeVisible();

  const slowRequest = page.waitForRequest((request) => !!request.postData()?.includes('plumbing'));
  await searchFor(page, 'plumbing');
  await slowRequest;
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
  await expect(results(page, /^Food Safety in Catering/)).toBeVisible();

  await searchFor(page, 'gcse maths');
  await expect(results(page, /^GCSE Mathematics/)).toBeVisible();
  slowReply.open();
  await (await (await slowRequest).response())?.finished();
  await expectAccessible(page);
  await expect(results(page).first()).toHaveAccessibleName(/^GCSE Mathematics/);
  await expect(results(page, /Plumbing/)).toHaveCount(0);

  await page.context().setOffline(true);
  await searchFor(page, 'hairdressing');
  await expect(shown(page, MESSAGES.offline)).toBeVisible();
  await expect(results(page)).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(results(page).first()).toHaveAccessibleName(/Hairdressing/);
});

test('an empty box suggests goals and sectors, and a search survives Back and a reload', async ({ page }) => {
  const profile = { careerGoal: 'Retail assistant', careerJobId: 'retail-assistant' };
  await signIn(page, await createLearner(ports, { profile }));
  await press(page, 'Find a goal');
  await expect(
    shown(page, /^Search [\d,]+ qualifications, [\d,]+ job titles and [\d,]+ skills/),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sales assistant\. Job/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Where this information comes from');
  await expect(page.getByRole('dialog')).toContainText(/last updated on \d+ \w+ \d{4}/);
  await press(page, 'Close');

  await press(page, 'Construction');
  await expect(results(page).first()).toBeInViewport();
  await expect(results(page, /Bricklaying/).first()).toBeVisible();
  await press(page, 'Clear: search');

  await searchFor(page, 'level 3');
  await expect(results(page)).toHaveCount(20);
  await results(page).last().scrollIntoViewIfNeeded();
  const onSecondPage = results(page).nth(24);
  await onSecondPage.click();
  await expect(page.getByRole('button', { name: 'Make this my goal' })).toBeVisible();
  await page.goBack();
  await expect(onSecondPage).toBeInViewport();

  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(page).toHaveURL(/tab=jobs/);
  await page.reload();
  await expect(searchBox(page)).toHaveValue('level 3');
  await expect(shown(page, /^\d+ jobs$/)).toBeVisible();
  await press(page, 'Clear: search');
  await press(page, 'level 3');
  await expect(shown(page, /^\d+ qualifications$/)).toBeVisible();
});
