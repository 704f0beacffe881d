import { lessonsIn } from '@stepwell/domain/courses/outline';
import { createLearner } from '../../dev/seed/learners';
import { study } from '../../dev/seed/study';
import { loadCourse } from '../../scripts/content/loadCourse';
import { startOnEarlierVersion } from '../support/earlierVersion';
import { daysFromToday, expect, ports, press, shown, signIn, test } from './support/fixtures';

test('a learner adds what their course has gained, and keeps the lessons that they have done', async ({
  page,
}) => {
  const sam = await createLearner(ports);
  const begun = await startOnEarlierVersion(ports, sam, 2);
  await study(ports, sam, begun, [daysFromToday(-1)]);
  const done = begun.pathway.sessionMinutes / 5;
  const standing = ({ outline }) =>
    shown(page, new RegExp(`^${done} of ${lessonsIn(outline).length} lessons`));
  await signIn(page, sam, '/pathway');
  await expect(standing(begun)).toBeVisible();

  await press(page, /^New in this course/);
  await expect(shown(page, /^Your finish date would move/)).toBeVisible();
  await press(page, 'Add to my pathway');
  await expect(standing(loadCourse('food-safety'))).toBeVisible();
  await expect(shown(page, 'New in this course')).toHaveCount(0);
});
