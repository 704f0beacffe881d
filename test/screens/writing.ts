import { assessmentsOf } from '@stepwell/domain/courses/outline';
import { startPathway } from '../../dev/seed/pathways';
import { expect, ports, press, shown, signIn } from '../browser/support/fixtures';
import { holdWriting, OUTAGE } from '../browser/support/writing';
import type { Tour } from './tour';

export const writingTour: Tour = async ({ page, learner, capture }) => {
  const sam = await learner();
  const { pathway, outline } = await startPathway(ports, sam, 'food-safety');
  const course = await holdWriting(page);
  async function captureBoth(words: string | RegExp, name: string) {
    await expect(shown(page, words).first()).toBeVisible();
    await capture(name);
    course.problem = OUTAGE;
    await expect(shown(page, /is not answering/)).toBeVisible();
    await capture(`${name}-stopped`);
    course.problem = null;
  }

  await signIn(page, sam, `/session/${pathway.id}`);
  await captureBoth('Writing your lesson', 'lesson');
  course.written = ['lesson'];
  await press(page, 'Continue');
  await press(page, 'Continue');
  await captureBoth('Writing your questions', 'question');

  await page.goto(`/assessment/${pathway.id}/${assessmentsOf(outline)[0].id}`);
  await captureBoth('4 of 9 questions checked', 'quiz');
  await page.goto('/settings/downloads');
  await press(page, 'Download two weeks');
  await captureBoth(/^Being written/, 'download');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
};
