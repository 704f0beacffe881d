import { publishCourse } from '@stepwell/backend/courses/store';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { rightResponse } from '@stepwell/domain/questions/score';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { reviseFor } from '../../dev/seed/study';
import { loadCourse } from '../../scripts/content/loadCourse';
import { ask } from '../support/questionExamples';
import { expectAccessible } from './support/accessibility';
import { answerQuiz, assessmentUrl, assignedTo, nextPaper, storedAttempts } from './support/assessments';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';

/** No built-in quiz can score exactly 65, so this makes one of twenty questions, each worth one mark. */
async function publishLongQuiz(): Promise<string> {
  const { outline, parts } = loadCourse('food-safety');
  const conceptIds = conceptsOf(outline)
    .slice(0, 7)
    .map(({ id }) => id);
  outline.modules[0]?.assessments.push({
    id: 'long',
    type: 'quiz',
    title: 'Long quiz',
    conceptIds,
    passMark: 70,
  });
  const options = [
    { text: 'This one', right: true },
    { text: 'That one', feedback: 'No.' },
  ];
  for (const { id: conceptId, part } of parts.filter(({ part }) => part.kind === 'bank')) {
    const questions = (conceptId === conceptIds[0] ? [1, 2] : [1, 2, 3]).map((difficulty) => {
      const id = `${conceptId}-${difficulty}`;
      return ask({ id, conceptId, difficulty, type: 'chooseOne', prompt: `Which is ${id}?`, options });
    });
    Object.assign(part, { questions, quiz: [], templates: [] });
  }
  const id = `${outline.id}-long-quiz`;
  await publishCourse(ports.db, { outline: { ...outline, id }, parts });
  return id;
}

test('Acceptance 9: a score of 65 against a pass mark of 70 fails, and offers a retry', async ({ page }) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, 'food-safety', { courseId: await publishLongQuiz() });
  const paper = await nextPaper(pathway, 'long');
  await signIn(page, sam, '/assessments');
  await press(page, /^Hazards and the law\./);
  await press(page, /^Long quiz/);
  await expect(page.getByRole('switch', { name: /^Use a timer/ })).not.toBeChecked();
  await press(page, 'Start quiz');
  await page.getByRole('checkbox', { name: 'Flag', exact: true }).click();
  await answerQuiz(page, paper, { right: 13 });

  await press(page, 'Question 1. Answered. Flagged');
  const firstQuestion = await page.getByRole('main').innerText();
  await page.reload();
  await expect(page.getByRole('main')).toHaveText(firstQuestion, { useInnerText: true });
  await press(page, 'See all questions');
  await page
    .getByRole('button', { name: 'Submit' })
    .evaluate((button: HTMLElement) => [button.click(), button.click()]);

  await expect(page.getByRole('progressbar', { name: 'Your score' })).toHaveText('65%');
  await expect(shown(page, 'Not passed yet')).toBeVisible();
  await expect.poll(() => storedAttempts(sam)).toMatchObject([{ status: 'failed', score: 65 }]);
  await press(page, /^Question 14: Missed/);
  await expect(shown(page, /^The answer$/).first()).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Revise what I missed');
  await expect(page).toHaveURL(/\/revise\//);
  await page.goBack();

  await press(page, 'Try again');
  await press(page, 'Start a new attempt');
  await expect(shown(page, 'Question 1 of 20')).toBeVisible();
});

test('the visual version of a maths quiz keeps its timer, is marked offline and finishes a pathway', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports, { profile: { supportNeeds: ['dyscalculia'] } });
  const { outline } = loadCourse('functional-maths');
  const quizId = outline.modules[0]?.assessments[0]?.id ?? '';
  const { pathway } = await startPathway(ports, sam, 'functional-maths', {
    heldConceptIds: conceptsOf(outline).map(({ id }) => id),
    requiredAssessmentIds: [quizId],
  });
  const paper = await nextPaper(pathway, quizId);
  await page.clock.install();
  await signIn(page, sam, assessmentUrl(pathway, quizId));
  await expect(page.getByRole('switch', { name: /^Visual, step-by-step version/ })).toBeChecked();
  await page.getByRole('switch', { name: /^Use a timer/ }).click();
  await page.getByRole('radio', { name: '+100%' }).click();
  await expect(shown(page, `You will have ${paper.length * 2} minutes.`)).toBeVisible();
  await press(page, 'Start quiz');
  await expect(page.getByRole('timer')).toBeVisible();

  await page.clock.fastForward((paper.length * 2 + 1) * 60_000);
  await press(page, 'Add 5 minutes');
  await press(page, 'See all questions');
  await press(page, `Question ${paper.findIndex(({ type }) => type === 'number') + 1}. To answer`);
  await expect(shown(page, /^(Picture it|One step at a time)$/)).toBeVisible();
  await page.getByRole('textbox', { name: /^Your answer/ }).fill('3x');
  await press(page, /^(Next|Review answers)$/);
  await expect(shown(page, /^Type a number/)).toBeVisible();
  await press(page, 'See all questions');
  await press(page, /^Question 1\./);

  await context.setOffline(true);
  await answerQuiz(page, paper);
  await press(page, 'Submit');
  await expect(page.getByRole('progressbar', { name: 'Your score' })).toHaveText('100%');
  await context.setOffline(false);
  const answers = paper.map((question) => ({ response: rightResponse(question) }));
  await expect.poll(() => storedAttempts(sam)).toMatchObject([{ status: 'passed', score: 100, answers }]);
  await press(page, 'Finish my pathway');
  await expect(shown(page, 'How to get the real award')).toBeVisible();
});

test('an assigned quiz is answered offline, marked on sync, and held for revision and a wait', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports);
  const { course } = await assignedTo(sam);
  const { pathway } = course;
  const [quizId = ''] = pathway.requiredAssessmentIds;
  await signIn(page, sam, assessmentUrl(pathway, quizId));
  await press(page, 'Start quiz');
  await expect(shown(page, 'Question 1 of 12')).toBeVisible();

  await context.setOffline(true);
  await answerQuiz(page, await nextPaper(pathway, quizId), { right: 8 });
  await press(page, 'Submit');
  await expect(shown(page, /sent and marked when you connect/)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Your score' })).toHaveText('66%');
  await expect(page.getByRole('button', { name: 'Revise, then try again' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'By topic' })).toHaveCount(0);

  await reviseFor(ports, sam, course, quizId);
  await page.goto(assessmentUrl(pathway, quizId));
  await expect(shown(page, 'Nothing more to revise')).toBeVisible();
  await expect(shown(page, /^Your next try opens/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start a new attempt' })).toBeDisabled();
});
