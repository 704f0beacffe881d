import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { daysFromToday, expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { player, questionsIn } from '../browser/support/session';
import type { Tour } from './tour';

export const sessionTour: Tour = async ({ page, learner, capture }) => {
  const adjustments = {
    visualPathway: true,
    smallRewards: true,
    visualNumbers: true,
    calculator: true,
    oneThingOnScreen: true,
  };
  const caller = await learner({ profile: { adjustments } });
  const food = await startPathway(ports, caller, 'food-safety', { sessionMinutes: 10 });
  await study(ports, caller, food, [daysFromToday(-60), daysFromToday(-59)]);
  const maths = await startPathway(ports, caller, 'functional-maths');
  const { playUntil, answer, miss } = player(page, [
    ...questionsIn('food-safety'),
    ...questionsIn('functional-maths'),
  ]);
  const stopAt = async (words: string, name: string) => {
    await playUntil(words);
    await capture(name);
  };

  await signIn(page, caller, `/session/${food.pathway.id}`);
  await stopAt('Agenda', 'agenda');
  await press(page, 'Start');
  await stopAt('Warm-up', 'warm-up');
  await answer('right');
  await capture('right');
  await stopAt('The idea', 'explanation');
  await press(page, 'Report a mistake');
  await capture('report');
  await press(page, 'Close');
  await stopAt('Worked example', 'example');
  await press(page, 'Previous card');
  await capture('look-back');
  await press(page, 'Back to where I was');
  await stopAt('Practice', 'question');
  await press(page, 'Give me a hint');
  await answer('wrong');
  await capture('second-try');
  await press(page, 'Show the answer');
  await capture('answer-shown');
  await press(page, 'Continue');
  await playUntil('Practice');
  await miss();
  await capture('more-help');
  await stopAt('Recap', 'recap');
  await stopAt('Lesson finished', 'reward');
  await press(page, 'Back');
  await capture('stop');
  await press(page, 'Keep going');
  await stopAt('Ready for a quick check?', 'offer');
  await playUntil();
  await expect(shown(page, 'Module finished')).toBeVisible();
  await capture('summary');

  await page.goto(`/session/${maths.pathway.id}`);
  await stopAt('See it', 'diagram');
  await stopAt('Try it', 'try-it');
  await stopAt('Practice', 'numbers');
  await page.goto('/revise/food-safety-hazards');
  await press(page, 'Start');
  for (let turn = 0; turn < 3; turn += 1) await playUntil('Revision').then(miss);
  await playUntil();
  await expect(shown(page, '0 of 3 right first time')).toBeVisible();
  await capture('summary-hard');
  await page.goto('/revise/nothing');
  await expect(shown(page, 'Nothing to revise here')).toBeVisible();
  await capture('nothing-to-revise');
};
