import type { Page } from '@playwright/test';
import { userRef } from '@stepwell/backend/core/documents';
import { createLearner } from '../../../dev/seed/learners';
import { builtInGoal } from '../../../dev/seed/pathways';
import { assignedPathwayCourse, assignGoal, createTeam } from '../../../dev/seed/teamCalls';
import { answerQuiz, assessmentUrl, nextPaper } from './assessments';
import { daysFromToday, expect, ports, press, shown, signIn } from './fixtures';
import { player, questionsIn } from './session';

export async function assignedTo(member, manager?, terms = {}) {
  const team = await createTeam(ports, manager ?? (await createLearner(ports, { name: 'Priya Nair' })), 'Harbour Kitchen', [member]);
  const goal = await builtInGoal(ports, 'food-safety');
  const key = await assignGoal(ports, team, { ...goal, dueDate: daysFromToday(30), ...terms });
  return { ...team, course: await assignedPathwayCourse(ports, member, key) };
}

/** Misses an assigned quiz offline, revises, waits and is given a new paper. `at` is told of each state. */
export async function missAndRetry(page: Page, member, at: (state: string) => Promise<unknown>) {
  const { pathway } = (await assignedTo(member)).course;
  const [quizId] = pathway.requiredAssessmentIds;
  const start = page.getByRole('button', { name: /^Start (quiz|a new attempt)$/ });
  await signIn(page, member, assessmentUrl(pathway, quizId));
  await expect(start).toBeEnabled();
  await at('intro');
  const first = await nextPaper(pathway, quizId);
  await start.click();
  await answerQuiz(page, first, { right: 8 });

  await page.route('**/markQuiz', (route) => route.abort('internetdisconnected'));
  await press(page, /^Submit/);
  await press(page, 'Done');
  await page.goto(assessmentUrl(pathway, quizId));
  await expect(shown(page, /^Your last try is saved/)).toBeVisible();
  await expect(start).toBeDisabled();
  await at('unmarked');
  await press(page, /^Submitted/);
  await page.unroute('**/markQuiz');
  await page.reload();

  await expect(shown(page, /^Your next try opens/)).toBeVisible();
  await expect(shown(page, '66%')).toBeVisible();
  await at('missed');
  await press(page, 'Revise, then try again');
  await player(page, questionsIn('food-safety')).playUntil();
  await page.goto(assessmentUrl(pathway, quizId));
  await expect(shown(page, 'Nothing more to revise')).toBeVisible();
  await expect(start).toBeDisabled();
  await at('waiting');

  const sights = await userRef(ports.db, member.uid).collection('sights').get();
  await Promise.all(sights.docs.map(({ ref }) => ref.update({ heldUntil: 0 })));
  await page.reload();
  await expect(start).toBeEnabled();
  const second = await nextPaper(pathway, quizId);
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(24);
}
