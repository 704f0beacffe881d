import { ownRef, userRef } from '@stepwell/backend/core/documents';
import { outlineRef } from '@stepwell/backend/courses/store';
import { DAY_MS, HOUR_MS } from '@stepwell/domain/core/dates';
import { createLearner } from '../../dev/seed/learners';
import { startPathway } from '../../dev/seed/pathways';
import { deviceFiles } from './support/device';
import { expect, ports, press, shown, signIn, test } from './support/fixtures';
import { BIOLOGY, writeCard } from './support/selfStudy';

test('self-study works offline, is counted on reconnecting, and brings a forgotten card back', async ({
  page,
  context,
}) => {
  const sam = await createLearner(ports);
  const { pathway } = await startPathway(ports, sam, BIOLOGY);
  const stored = async (path) => (await ownRef(ports.db, sam.uid, path).get()).data();
  await signIn(page, sam);
  await expect(shown(page, 'Self-study · no lessons')).toBeVisible();

  await context.setOffline(true);
  await press(page, 'Rate my topics');
  await page.getByRole('radio', { name: /^Not yet/ }).click();
  await expect(shown(page, /^2 of \d+$/)).toBeVisible();
  await press(page, 'Stop for now');
  await press(page, 'Open next topic');
  await press(page, 'Make a card');
  await writeCard(page, 'What joins two monomers?', 'A condensation reaction');
  await press(page, 'Save card');
  await press(page, 'Log study');
  await page.getByRole('radio', { name: '45 min' }).click();
  await press(page, 'Save to my log');
  await expect(shown(page, 'Studied today')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Revise my cards');
  await expect(shown(page, 'A condensation reaction')).toBeHidden();
  await press(page, 'Show the answer');
  await press(page, 'Not this time');
  await expect(shown(page, 'Your next card is due tomorrow.')).toBeVisible();
  await press(page, 'Done');
  await expect(shown(page, '1 concept')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => stored('progress/summary'))
    .toMatchObject({ streak: { current: 1 }, totals: { minutes: 46, concepts: 1, lessons: 0 } });
  expect(Object.values((await stored(`topicRatings/${pathway.id}`)).ratings)).toEqual(['notYet']);
  expect((await userRef(ports.db, sam.uid).collection('studyCards').get()).size).toBe(1);

  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await page.reload();
  await expect(shown(page, '1 card to revise')).toBeVisible();
});

test('a stored study guide opens as self-study, sends its open session, and offers its goal’s new course', async ({
  page,
}) => {
  const sam = await createLearner(ports);
  const { pathway, outline } = await startPathway(ports, sam, 'food-safety');
  const guide = {
    ...outline,
    id: `guide-${pathway.id}`,
    builtIn: false,
    author: { id: 'study-guide', notice: 'No AI model.' },
  };
  await signIn(page, sam);
  await press(page, 'Start session');
  await expect.poll(async () => (await deviceFiles(page)).join()).toContain(`session-${pathway.id}`);
  await outlineRef(ports.db, guide.id).set(guide);
  await ownRef(ports.db, sam.uid, `pathways/${pathway.id}`).update({ courseId: guide.id });

  await page.clock.setFixedTime(Date.now() + HOUR_MS);
  await page.goto('/pathway');
  await expect(shown(page, 'Self-study · no lessons')).toBeVisible();
  await expect(shown(page, /Finishes|\d+ lessons/)).toHaveCount(0);
  const logs = userRef(ports.db, sam.uid).collection('sessionLogs').where('pendingSync', '==', false);
  await expect.poll(async () => (await logs.get()).size).toBe(1);
  await press(page, 'Take the lessons');
  await expect(shown(page, 'You would finish by')).toBeVisible();
  await press(page, 'Start my pathway');
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  await expect(shown(page, 'Self-study · no lessons')).toBeVisible();
});
