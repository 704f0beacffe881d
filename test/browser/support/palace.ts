import type { Locator, Page } from '@playwright/test';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { progressRefs } from '@stepwell/backend/progress/records';
import { middleOf } from '@stepwell/domain/core/geometry';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { madeUpConcepts } from '../../../scripts/bench/palace/concepts';
import { daysFromToday, ports } from './fixtures';

export const theMap = (page: Page) => page.getByRole('img', { name: /^Map of / });

export const drawn = (page: Page, kind: 'concepts' | 'modules') =>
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

/** Stores more concepts than the built-in courses hold. */
export async function addMadeUpConcepts({ uid }: Caller, count: number) {
  const { summary, concepts } = progressRefs(ports.db, uid);
  const batch = ports.db.batch().set(summary, { ...NO_PROGRESS.summary, revision: count });
  for (const concept of Object.values(madeUpConcepts(count, 'browser', daysFromToday(-1)))) {
    batch.set(concepts.doc(concept.id), { ...concept, revision: count });
  }
  await batch.commit();
}
