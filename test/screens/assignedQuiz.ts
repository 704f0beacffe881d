import { userRef } from '@stepwell/backend/core/documents';
import { answerQuiz, assessmentUrl, assignedTo, nextPaper } from '../browser/support/assessments';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { player, questionsIn } from '../browser/support/session';
import type { Tour } from './tour';

export const assignedQuizTour: Tour = async ({ page, learner, capture }) => {
  const member = await learner({ name: 'Ann Ashby' });
  const { pathway } = (await assignedTo(member)).course;
  const [quizId] = pathway.requiredAssessmentIds;
  const start = page.getByRole('button', { name: /^Start (quiz|a new attempt)$/ });
  await signIn(page, member, assessmentUrl(pathway, quizId));
  await expect(start).toBeEnabled();
  await capture('intro');
  const first = await nextPaper(pathway, quizId);
  await start.click();
  await answerQuiz(page, first, { right: 8 });

  await page.route('**/markQuiz', (route) => route.abort('internetdisconnected'));
  await press(page, /^Submit/);
  await press(page, 'Done');
  await page.goto(assessmentUrl(pathway, quizId));
  await expect(shown(page, /^Your last try is saved/)).toBeVisible();
  await expect(start).toBeDisabled();
  await capture('unmarked');
  await press(page, /^Submitted/);
  await page.unroute('**/markQuiz');
  await page.reload();

  await expect(shown(page, /^Your next try opens/)).toBeVisible();
  await expect(shown(page, '66%')).toBeVisible();
  await capture('missed');
  await press(page, 'Revise, then try again');
  await player(page, questionsIn('food-safety')).playUntil();
  await page.goto(assessmentUrl(pathway, quizId));
  await expect(shown(page, 'Nothing more to revise')).toBeVisible();
  await expect(start).toBeDisabled();
  await capture('waiting');

  const sights = await userRef(ports.db, member.uid).collection('sights').get();
  await Promise.all(sights.docs.map(({ ref }) => ref.update({ heldUntil: 0 })));
  await page.reload();
  await expect(start).toBeEnabled();
  const second = await nextPaper(pathway, quizId);
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(24);
};
