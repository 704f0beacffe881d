import { startPathway } from '../../dev/seed/pathways';
import { assessmentUrl, decide, markMyself } from '../browser/support/assessments';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const scenariosTour: Tour = async ({ page, learner, capture }) => {
  const sam = await learner();
  const care = await startPathway(ports, sam, 'adult-care');
  const leading = await startPathway(ports, sam, 'team-leading');
  await signIn(page, sam, assessmentUrl(care.pathway, 'adult-care-tea-time-visit'));
  await press(page, 'Start scenario');
  await expect(shown(page, 'Decision 1')).toBeVisible();
  await capture('stage');
  await decide(page, /^Say nothing more/, 'Carry on');
  await decide(page, /^Help her into her chair/);
  await capture('what-follows');
  await press(page, 'Carry on');
  await decide(page, /^Tell the office/, 'See my result');
  await expect(shown(page, 'Your decisions')).toBeVisible();
  await capture('decisions');

  await page.goto(assessmentUrl(leading.pathway, 'team-leading-announce-a-change'));
  await press(page, 'Start my answer');
  await page.getByRole('textbox', { name: 'Your draft' }).fill('The early shift starts at 7:30 from 7 June.');
  await press(page, 'This is because…');
  await press(page, /^Make a plan first/);
  await capture('writing');
  await press(page, 'Submit');
  await markMyself(page, /^Say that no reply/);
  await expect(shown(page, 'Redraft my answer')).toBeVisible();
  await capture('writing-result');
};
