import type { Page } from '@playwright/test';
import { blocksOf } from '@stepwell/domain/courses/lesson';
import { rightResponse } from '@stepwell/domain/questions/score';
import { submitAttempt } from '../../dev/seed/attempts';
import { createLearner } from '../../dev/seed/learners';
import { builtInGoal, startPathway } from '../../dev/seed/pathways';
import { loadCourse } from '../../scripts/content/loadCourse';
import { MAIN_BUTTON } from '../support/sessionScreen';
import { assessmentUrl, storedAttempts } from './support/assessments';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { reachByKey } from './support/keys';
import { player, questionsIn, respond, thisStep } from './support/session';

const WAYS = {
  tap: (page: Page) => [page.mouse.down(), page.mouse.up()],
  Enter: (page: Page) => [page.keyboard.down('Enter'), page.keyboard.up('Enter')],
};

for (const [way, once] of Object.entries(WAYS)) {
  test(`a double ${way} is one press, in Discover, a lesson, a skills check, a quiz and a resubmission`, async ({
    page,
  }) => {
    async function twice(name: string | RegExp) {
      const button = page.getByRole('button', { name, exact: true });
      await button.hover();
      await reachByKey(button);
      await Promise.all([...once(page), page.waitForTimeout(150).then(() => Promise.all(once(page)))]);
    }
    const sam = await createLearner(ports);
    await signIn(page, sam, '/discover');
    await twice('Skip: this question');
    await expect(shown(page, /^Would you like support/)).toBeVisible();

    const { goalType, goalRef } = await builtInGoal(ports, 'team-leading');
    await page.goto(`/goals/${goalType}/${goalRef}`);
    await press(page, 'Take the skills check');
    await twice('Start the check');
    await twice('I do not know this yet');
    await expect(page.getByRole('progressbar', { name: 'Question 2 of' })).toBeVisible();

    const course = await startPathway(ports, sam, 'food-safety');
    const { playUntil, question } = player(page, questionsIn('food-safety'));
    await page.goto('/');
    await press(page, 'Start session');
    const [lesson] = loadCourse('food-safety').parts.map(({ part }) => part.lesson);
    const [example] = blocksOf(lesson, 'example');
    await playUntil(lesson.blocks[0].heading);
    await twice(MAIN_BUTTON);
    await expect(thisStep(page)).toContainText(example.heading);
    await playUntil('Practice');
    const asked = await question();
    await respond(page, asked, rightResponse(asked));
    await twice(MAIN_BUTTON);
    await expect(thisStep(page)).toContainText('That is right');

    await page.goto(assessmentUrl(course.pathway, 'food-safety-foundations-quiz'));
    await press(page, 'Start quiz');
    await twice('Next');
    await expect(shown(page, /^Question 2 of/)).toBeVisible();
    await press(page, 'See all questions');
    await twice('Submit');
    await expect(shown(page, 'Submit with answers missing?')).toBeVisible();
    expect(await storedAttempts(sam)).toEqual([]);
    await press(page, 'Submit anyway');
    await expect(shown(page, 'Not passed yet')).toBeVisible();

    const { id, assessmentId } = await submitAttempt(ports, sam, course, 'food-safety-birthday-table');
    await page.goto(`${assessmentUrl(course.pathway, assessmentId)}/result/${id}`);
    await twice('Improve and resubmit');
    await expect(page.getByRole('textbox')).toBeEditable();
    await expect.poll(() => storedAttempts(sam)).toHaveLength(2);
  });
}
