import { conceptsOf } from '@stepwell/domain/courses/outline';
import { loadCourse } from '../../scripts/content/loadCourse';
import { expect, press, shown, signIn } from '../browser/support/fixtures';
import { takeSkillsCheck } from '../browser/support/placement';
import { pick, studyBestWithExamples } from '../browser/support/profile';
import { player, questionsIn } from '../browser/support/session';
import { getStuckOnRatio, RATIO } from '../browser/support/stuck';
import type { Tour } from './tour';

export const adaptationTour: Tour = async ({ page, learner, capture }) => {
  async function see(text: string | RegExp, name: string) {
    await expect(shown(page, text).first()).toBeVisible();
    await capture(name);
  }

  const caller = await learner({
    profile: {
      preferences: ['visual'],
      supportNeeds: ['adhd'],
      puzzleAnswers: { 'numbers-1': '2', 'numbers-2': '0' },
    },
  });
  await studyBestWithExamples(caller);
  await getStuckOnRatio(caller, ['anotherWay', 'prerequisite']);
  await signIn(page, caller, '/how-i-learn');
  await expect(shown(page, 'You are working on it')).toBeVisible();
  await expect(shown(page, /^A mix-up$/)).toBeHidden();
  await see('Worked examples first', 'how-i-learn');
  await press(page, 'More adjustments');
  await see('Anyone can use these', 'more-adjustments');
  await press(page, 'Close');
  await press(page, /^How I like to learn/);
  await see('Seeing it', 'edit-profile');
  await press(page, 'Back');
  await press(page, /^Reset my profile/);
  await see('Reset your profile?', 'reset');
  await press(page, 'Cancel');

  await press(page, 'Play an extra round');
  await see('Each round makes', 'rounds');
  await press(page, /^Numbers/);
  await see('How many biscuits', 'plates');
  for (const answer of ['18', '50', '13']) {
    await pick(page, 'radio', answer);
    await press(page, 'Next');
  }
  await see('Round finished', 'round-finished');

  const { outline } = loadCourse('functional-maths');
  await page.goto(`/skills-check/${outline.id}`);
  await see('Skip what you already know', 'check-intro');
  await takeSkillsCheck(
    page,
    'functional-maths',
    conceptsOf(outline)
      .slice(0, 7)
      .map(({ id }) => id),
    async (number) => {
      if (number <= 2) await capture('check-question');
    },
  );
  await see('You showed', 'check-result');

  await page.goto(`/revise/${RATIO}`);
  const { miss } = player(page, questionsIn('functional-maths'));
  await miss();
  await see('Mend a mix-up', 'repair');
};
