import { centreOf, distance, type Point } from '../../core/geometry';
import { gapBetween, GAPS, type Body } from './bodies';
import type { Grid } from './grid';

/** Bodies push each other apart up to this many of their gaps away. */
const REACH = 1.25;
const STRENGTH = { push: 0.3, link: 0.09, linkBetweenCourses: 0.01, module: 0.04 };
/** The pull towards the middle is stronger across, as a phone is tall. */
const GRAVITY = { across: 9, down: 4 };
/** A link pulls no harder once it is stretched by this much, so a far one cannot tear a module apart. */
const MOST_STRETCH = 200;
const SPEED_KEPT = 0.65;
const ROOM_TO_MOVE = 24;

/** The bodies that push on this one, or soon may. */
export function neighboursOf(body: Body, grid: Grid): Body[] {
  return grid
    .near(body)
    .filter(
      (other) => other !== body && distance(body, other) < gapBetween(body, other) * REACH + ROOM_TO_MOVE,
    );
}

/** A negative force pushes away. */
function pull(body: Body, towards: Point, force: number) {
  const apart = distance(body, towards) || 1;
  body.speedX += ((towards.x - body.x) / apart) * force;
  body.speedY += ((towards.y - body.y) / apart) * force;
}

/** Neighbours push, links are springs, and a module draws its concepts in. `heat` falls from 1 to 0. */
export function applyForces(body: Body, heat: number): void {
  for (const other of body.neighbours) {
    const squeeze = gapBetween(body, other) * REACH - distance(body, other);
    if (squeeze > 0) pull(body, other, -squeeze * STRENGTH.push * heat);
  }
  for (const other of body.linked) {
    const stretch = Math.min(MOST_STRETCH, distance(body, other) - gapBetween(body, other));
    const strength = body.course === other.course ? STRENGTH.link : STRENGTH.linkBetweenCourses;
    pull(body, other, stretch * strength * heat);
  }
  const centre = centreOf(body.module);
  pull(body, centre, distance(body, centre) * STRENGTH.module * heat * Math.min(1, 8 / body.module.length));
}

/** Closes the holes between courses. Pressure builds with depth, so a bigger palace is pulled more gently. */
export function applyGravity(body: Body, count: number, heat: number): void {
  const share = heat / (GAPS.inModule * (1 + count / 40));
  body.speedX -= body.x * GRAVITY.across * share;
  body.speedY -= body.y * GRAVITY.down * share;
}

export function move(body: Body): void {
  // A body with many links is heavier, or their springs together would throw it about.
  const kept = SPEED_KEPT / Math.max(1, body.linked.length / 10);
  body.x += body.speedX *= kept;
  body.y += body.speedY *= kept;
}
