import { courseGoal } from '@stepwell/domain/courses/courseGoal';
import { passRequired } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { takeLessons } from '../../dev/seed/teamCalls';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { results, searchFor } from '../browser/support/goals';
import { answerQuestions, routeStep, STARTS } from '../browser/support/routes';
import type { Tour } from './tour';

export const routesTour: Tour = async ({ page, learner, capture }) => {
  async function see(name: string, text: string | RegExp) {
    await expect(shown(page, text).first()).toBeVisible();
    await capture(name);
  }

  const sam = await learner();
  await signIn(page, sam, '/goals/job/electrician');
  await answerQuestions(page, STARTS.grade3.slice(0, 2));
  await see('questions', 'What is your best result in maths?');
  await answerQuestions(page, STARTS.grade3.slice(2));
  await see('guide', 'Earn as I learn');
  await press(page, 'My answers');
  await press(page, /^Where you live/);
  await see('starting-point', 'Northern Ireland');
  await press(page, 'Done');

  await press(page, 'Compare');
  await searchFor(page, 'nurse', 'Jobs');
  await results(page, /^Nurse\. Job/).click();
  await see('compare', 'Time to the job');
  await press(page, 'Back');

  await press(page, 'Make this my goal');
  await see('plan', 'On your route to Electrician');
  await press(page, 'Start my pathway');
  await see('home', 'On your route to Electrician');
  await page.goto('/pathway');
  await see('route', 'Next, outside Stepwell');
  await routeStep(page, 'Maths').click();
  await see('step', 'When will you do this?');
  await press(page, /^Record a real result/);
  await page.getByRole('radio', { name: 'Grade 5' }).click();
  await see('result', 'Date of the result');
  await press(page, 'Close');
  await page.goto('/record');
  await see('record', 'Results from outside Stepwell');

  const maths = await startPathway(ports, sam, courseGoal('functional-maths'));
  await takeLessons(ports, sam, maths);
  await passRequired(ports, sam, maths);
  await page.goto(`/finished/${maths.pathway.id}`);
  await see('finished', 'Next on your route to Electrician');
  await press(page, /^Start this step/);
  await see('next-plan', 'Start my pathway');
};
