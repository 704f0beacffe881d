import type { Locator, Page } from '@playwright/test';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { progressRefs } from '@stepwell/backend/progress/records';
import { middleOf } from '@stepwell/domain/core/geometry';
import { NO_PROGRESS, type Concept } from '@stepwell/domain/progress/state';
import { startPathway } from '../../../dev/seed/pathways';
import { conceptsAfter, madeUpConcepts, TEN_COURSES } from '../../../scripts/bench/palace/concepts';
import { daysFromToday, ports } from './fixtures';

export const theMap = (page: Page) => page.getByRole('img', { name: /^Map of / });

export const drawn = (page: Page, kind: 'concepts' | 'modules' | 'courses') =>
  theMap(page).getByTestId(new RegExp(`^${kind}:`));

/** Each link has one synapse, and they are all dots in one path. */
export async function countDrawnLinks(page: Page): Promise<number> {
  return (await theMap(page).getByTestId('synapses').getAttribute('d'))?.match(/M/g)?.length ?? 0;
}

export async function centreOn(shape: Locator) {
  const box = await shape.boundingBox();
  if (!box) throw new Error('That shape is not on screen.');
  return middleOf(box);
}

/** The map finds what is under a tap itself, so its shapes take no clicks. */
export async function tapOn(shape: Locator) {
  await theMap(shape.page()).scrollIntoViewIfNeeded();
  const { x, y } = await centreOn(shape);
  await shape.page().mouse.click(x, y);
}

async function storeConcepts({ uid }: Caller, met: Record<string, Concept>) {
  const { summary, concepts } = progressRefs(ports.db, uid);
  const revision = Object.keys(met).length;
  const batch = ports.db.batch().set(summary, { ...NO_PROGRESS.summary, revision });
  for (const concept of Object.values(met)) batch.set(concepts.doc(concept.id), { ...concept, revision });
  await batch.commit();
}

export const addMadeUpConcepts = (caller: Caller, count: number) =>
  storeConcepts(caller, madeUpConcepts(count, 'browser', daysFromToday(-1)));

export async function addTenCourses(caller: Caller) {
  const courses = [];
  for (const slug of TEN_COURSES) courses.push(await startPathway(ports, caller, slug));
  await storeConcepts(caller, conceptsAfter(courses, daysFromToday(-1)));
}
