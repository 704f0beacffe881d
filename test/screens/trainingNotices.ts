import { expect, press, shown, signIn } from '../browser/support/fixtures';
import { memberWithNews } from '../browser/support/memberWithNews';
import type { Tour } from './tour';

export const trainingNoticesTour: Tour = async ({ page, learner, capture }) => {
  const member = await learner({ name: 'Ann Ashby' });
  await memberWithNews(member);
  await signIn(page, member);
  await expect(shown(page, 'Your work was returned')).toBeVisible();
  await capture('home');
  await press(page, 'Use my earlier work');
  await expect(shown(page, 'You still take the quizzes')).toBeVisible();
  await capture('carry-over');
};
