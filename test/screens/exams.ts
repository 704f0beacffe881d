import { submitAttempt } from '../../dev/seed/attempts';
import { startPathway } from '../../dev/seed/pathways';
import { study } from '../../dev/seed/study';
import { daysFromToday, expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { answerSection } from '../browser/support/mocks';
import type { Tour } from './tour';

export const examsTour: Tour = async ({ page, learner, capture }) => {
  const captureAt = (text: string | RegExp, name: string) =>
    expect(shown(page, text).first())
      .toBeVisible()
      .then(() => capture(name));
  const sam = await learner();
  const plan = { sessionMinutes: 30, weekdays: [1, 2, 3, 4, 5, 6, 7], examDate: daysFromToday(23) };
  const food = await startPathway(ports, sam, 'food-safety', plan);
  await signIn(page, sam, '/assessments');
  await captureAt('Too early to say', 'too-early');
  await page.goto(`/plan/${food.pathway.id}`);
  await captureAt(/mixed practice and mock papers/, 'plan');

  await study(ports, sam, food, [-6, -5, -4, -3, -2].map(daysFromToday));
  for (const quizId of food.pathway.requiredAssessmentIds)
    await submitAttempt(ports, sam, food, quizId, { shareRight: 1 });
  await page.goto('/assessments');
  await captureAt('Where you can gain most', 'readiness');
  await press(page, 'Open the mock paper');
  await page.getByRole('switch', { name: /^Use a timer/ }).click();
  await captureAt('Extra time', 'intro');
  await press(page, 'Start mock paper');
  await press(page, 'Add rough working');
  await capture('question');
  await press(page, 'Take a break');
  await capture('break');
  await press(page, 'Carry on');
  await answerSection(page);
  await press(page, /^Question 1\./);
  await page.getByRole('radio', { checked: false }).first().click();
  await press(page, 'See all questions');
  await capture('review');
  await press(page, 'Hand in');
  await captureAt('Where your marks went', 'result');
  await press(page, 'Start practice');
  await expect(page.getByRole('button', { name: /^Chat with/ })).toBeVisible();
  await capture('practice');

  await page.goto(`/exam/${food.pathway.id}`);
  await captureAt('Share this summary', 'real-exam');
  await page.goto('/');
  await captureAt('Open the mock paper', 'home-after-the-course');
  await startPathway(ports, sam, 'functional-maths', { examDate: daysFromToday(21) });
  await page.reload();
  await captureAt(/worth most marks come first/, 'short-of-time');
};
