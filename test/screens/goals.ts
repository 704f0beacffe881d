import { expect, press, shown, signIn } from '../browser/support/fixtures';
import { results, searchFor } from '../browser/support/goals';
import type { Tour } from './tour';

export const goalsTour: Tour = async ({ page, learner, capture }) => {
  async function see(name: string, text: string | RegExp) {
    await expect(shown(page, text).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: /^(Loading|Searching)$/ })).toHaveCount(0);
    await capture(name);
  }

  await signIn(page, await learner({ profile: { careerGoal: 'I want to work in a care home' } }));
  await press(page, 'Find a goal');
  await see('start', 'Suggested for you');
  await press(page, 'Where this information comes from');
  await see('sources', /^The catalogue has/);
  await press(page, 'Close');

  await searchFor(page, 'driving theory test');
  await see('outside-register', 'Book on GOV.UK');

  await searchFor(page, 'paramedic');
  await see('other-tab', 'Best match, from Jobs');
  await searchFor(page, 'I don’t know yet');
  await see('undecided', /not sure yet/);

  await searchFor(page, 'food safty');
  await see('results', 'Showing results for');
  await press(page, 'Level');
  await see('levels', 'like a doctorate');
  await page.getByRole('radio', { name: /^Level 8/ }).click();
  await see('filtered-out', 'Your filters hide every result');
  await press(page, 'Remove filters');

  await results(page, /^Food Safety in Catering.*Course ready/).click();
  await page.getByRole('checkbox').first().click();
  await see('qualification', 'Take the skills check');
  await page
    .getByRole('button', { name: /^About this skill/ })
    .first()
    .click();
  await see('skill', 'Qualifications that teach it');
  await press(page, 'Back');

  await press(page, 'Compare');
  await see('compare-choose', /^Choose a goal to compare/);
  await searchFor(page, 'gcse maths');
  await results(page, /^GCSE Mathematics/).click();
  await see('compare', 'At your pace');
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, 'Clear: search');
  await press(page, 'Add my past jobs');
  await see('career-start', 'What work have you done?');
  await searchFor(page, 'retail assistant');
  await results(page, /^Retail assistant/i).click();
  await page
    .getByRole('button', { name: /^Tick all/ })
    .first()
    .click();
  await see('past-job', 'Untick all');
  await press(page, 'See jobs close to me');
  await see('career-moves', 'Fresh starts');
  await page
    .getByRole('button', { name: /You can already/ })
    .first()
    .click();
  await see('job', 'Ways in, from where you are');
  await press(page, 'Back');
  await press(page, 'Back');

  await page.context().setOffline(true);
  await searchFor(page, 'plumbing');
  await see('offline', 'Stepwell cannot reach the internet');
};
