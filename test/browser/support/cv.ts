import type { Page } from '@playwright/test';
import { passRequired } from '../../../dev/seed/attempts';
import { startPathway } from '../../../dev/seed/pathways';
import { takeLessons } from '../../../dev/seed/teamCalls';
import { ports } from './fixtures';

/** A finished course, a past job, a starting point and a real result. */
export async function giveHistory(learner) {
  const food = await startPathway(ports, learner, 'food-safety');
  await takeLessons(ports, learner, food);
  await passRequired(ports, learner, food, { shareRight: 1 });
  const profile = ports.db.collection(`users/${learner.uid}/profile`);
  await profile.doc('skills').update({ pastJobs: ['chef'] });
  await profile.doc('route').set({
    v: 1,
    start: { statedOn: '2026-09-01', age: '19-20', english: 'functional2' },
    marks: { 'gcse-maths': { title: 'GCSE Maths', level: 2, result: { grade: '5', on: '2026-08-20' } } },
  });
}

/** By the first words of each box's label. */
export async function fillIn(page: Page, boxes: Record<string, string>) {
  for (const [label, words] of Object.entries(boxes))
    await page.getByRole('textbox', { name: new RegExp(`^${label}`) }).fill(words);
}
