import type { Point, Positions } from '../../core/geometry';
import type { Palace } from '../graph';
import { bodiesOf, type Body } from './bodies';
import { applyForces, applyGravity, move, neighboursOf } from './forces';
import { emptyGrid, type Grid } from './grid';
import { finalSite, startingSite } from './sites';
import { inSteps, type Steps } from './slices';

const ROUNDS = 20;
/** Bodies move little in this many ticks, so their neighbours are found only once a round. */
const TICKS_PER_ROUND = 6;

function* place(fresh: Body[], held: Body[], siteFor: (body: Body, grid: Grid) => Point): Steps<void> {
  const grid = emptyGrid();
  yield* inSteps(held, grid.add);
  for (const body of fresh) {
    grid.add(Object.assign(body, siteFor(body, grid), { placed: true }));
    yield;
  }
}

function* settle(fresh: Body[], all: Body[]): Steps<void> {
  for (let round = 0; round < ROUNDS; round += 1) {
    const heat = 1 - round / ROUNDS;
    const grid = emptyGrid();
    yield* inSteps(all, grid.add);
    yield* inSteps(fresh, (body) => (body.neighbours = neighboursOf(body, grid)));
    for (let tick = 0; tick < TICKS_PER_ROUND; tick += 1) {
      yield* inSteps(fresh, (body) => {
        applyForces(body, heat);
        applyGravity(body, all.length, heat);
      });
      fresh.forEach(move);
    }
  }
}

/** Finds a place for each concept that has none in `saved`. The same input always gives the same places. */
export function* layOut(palace: Palace, saved: Positions): Steps<Positions> {
  const bodies = bodiesOf(palace, saved);
  const fresh = bodies.filter(({ held }) => !held);
  if (fresh.length > 0) {
    const held = bodies.filter((body) => body.held);
    yield;
    yield* place(fresh, held, startingSite);
    yield* settle(fresh, bodies);
    yield* place(fresh, held, finalSite);
  }
  return new Map(bodies.map(({ id, x, y }) => [id, { x, y }]));
}
