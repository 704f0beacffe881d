import { sumBy } from '../../core/numbers';
import { hashText } from '../../core/random';
import { centreOf, distance, pointAt, type Point } from '../../core/geometry';
import { gapBetween, LEAST_GAP, type Body } from './bodies';
import type { Grid } from './grid';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SITES_COMPARED = 14;
/** How much a site is marked down for being far from the middle. More across, as a phone is tall. */
const SPRAWL = { across: 0.75, down: 0.45 };
/** A new course starts this far out for each √concept, to leave it room on every side. */
const ROOM_TO_GROW = 24;

/** Walks a sunflower spiral out from `start`, which is tried first. It widens, to cross a full palace quickly. */
function* freeSites(body: Body, start: Point, isFree: (site: Point) => boolean): Generator<Point, never> {
  const turn = hashText(body.id) % 360;
  for (let step = 0; ; step += 1) {
    const { x, y } = pointAt(start, turn + step * GOLDEN_ANGLE, 22 * Math.sqrt(step) + step);
    const site = { x: Math.round(x), y: Math.round(y) };
    if (isFree(site)) yield site;
  }
}

const placedAmong = (bodies: Body[]) => bodies.filter(({ placed }) => placed);

/** Where a new concept starts: in clear space, beside its module and whatever it links to. */
export function startingSite(body: Body, grid: Grid): Point {
  const friends = placedAmong([
    ...body.module,
    ...body.linked.filter(({ course }) => course === body.course),
  ]);
  const anchors = friends.length > 0 ? friends : placedAmong(body.course);
  const sites = freeSites(body, centreOf(anchors), (site) =>
    grid.near(site).every((other) => distance(site, other) >= gapBetween(body, other)),
  );
  const costOf = (site: Point) =>
    sumBy(anchors, (anchor) => distance(site, anchor) / anchors.length) +
    Math.hypot(site.x * SPRAWL.across, site.y * SPRAWL.down);
  const best = Array.from({ length: SITES_COMPARED }, () => sites.next().value).reduce((a, b) =>
    costOf(b) < costOf(a) ? b : a,
  );
  const startsCourse = anchors.length === 0 && grid.near(best).length > 0;
  if (!startsCourse) return best;
  return pointAt(best, Math.atan2(best.y, best.x), ROOM_TO_GROW * Math.sqrt(body.course.length - 1));
}

/** The body's own place in whole units, or the nearest that overlaps nothing. */
export function finalSite(body: Body, grid: Grid): Point {
  const isFree = (site: Point) => grid.near(site).every((other) => distance(site, other) >= LEAST_GAP);
  return freeSites(body, body, isFree).next().value;
}
