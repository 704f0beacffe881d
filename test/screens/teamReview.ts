import { uploadPath } from '@stepwell/domain/assessments/evidence';
import { HOUR_MS } from '@stepwell/domain/core/dates';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import { disputeAttempt, submitAttempt } from '../../dev/seed/attempts';
import { reviseFor } from '../../dev/seed/study';
import { keyPointMarker } from '../../dev/standIns/keyPointMarker';
import { assignedTo } from '../browser/support/assessments';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import type { Tour } from './tour';

export const teamReviewTour: Tour = async ({ page, learner, capture }) => {
  const see = async (text: string | RegExp, name: string) => {
    await shown(page, text).first().scrollIntoViewIfNeeded();
    await capture(name);
  };
  const [manager, ann] = [await learner({ name: 'Priya Nair' }), await learner({ name: 'Ann Ashby' })];
  const { teamId, course } = await assignedTo(ann, manager, { extraProof: ['scenario'] });
  const [quizId] = course.pathway.requiredAssessmentIds;
  for (const hoursAgo of [3, 2, 0]) {
    const then = { ...ports, now: () => Date.now() - hoursAgo * HOUR_MS };
    await submitAttempt(then, ann, course, quizId, { shareRight: 0.5 });
    await reviseFor(then, ann, course, quizId);
  }
  const staged = assessmentsOf(course.outline).find(({ form }) => form === 'staged');
  await submitAttempt(ports, ann, course, staged.id);
  const passed = await submitAttempt(
    { ...ports, marker: keyPointMarker },
    ann,
    course,
    'food-safety-sandwich-shop',
  );
  await disputeAttempt(ports, ann, passed, 'Could you look at this, please?');
  const handInSurvey = (work = {}) => submitAttempt(ports, ann, course, 'food-safety-hazard-survey', work);
  const titleOf = ({ assessmentId }) =>
    new RegExp(assessmentsOf(course.outline).find(({ id }) => id === assessmentId).title);
  const survey = titleOf(await handInSurvey());

  await signIn(page, manager, `/teams/manage/${teamId}`);
  await see(/may need help/, 'told');
  const photo = await page.screenshot();
  await press(page, 'See how to help');
  await see('May need help', 'need-help');
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: /Review/ }).click();
  await press(page, new RegExp(staged.title));
  await see('Their decisions', 'staged');
  await press(page, 'Back');
  await press(page, titleOf(passed));
  await see('Reply only', 'queried-pass');
  await press(page, 'Back');

  await press(page, survey);
  await page.getByRole('textbox', { name: 'Comment' }).fill('Please add a photo of the fridge.');
  await press(page, 'Return');
  await expect(shown(page, 'Waiting for you')).toBeVisible();
  await ports.files.write(uploadPath(ann.uid, 'photo'), photo);
  const file = {
    kind: 'file',
    id: 'photo',
    stepId: null,
    name: 'Fridge.png',
    mime: 'image/png',
    sizeBytes: photo.length,
  };
  await handInSurvey({ evidence: [file] });
  await page.reload();
  await press(page, survey);
  await see('Comment on attempt 1', 'resubmitted');
  await page.getByRole('button', { name: 'Open Fridge.png' }).locator('img').waitFor();
  await press(page, 'Open Fridge.png');
  const width = async () => (await page.getByRole('dialog').locator('img').boundingBox()).width;
  await capture('photo');
  const fitted = await width();
  await press(page, 'Zoom in');
  await expect.poll(width).toBeGreaterThan(1.5 * fitted);
};
