import { hashText, seededRandom } from '@stepwell/domain/core/random';
import { distance, pointAt, type Disc, type Point } from '@stepwell/domain/core/geometry';
import type { Orb, Strand } from '@stepwell/domain/palace/scene';

const BEND = 0.16;
const DENDRITES = 7;

const pair = ({ x, y }: Point) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
const angleOf = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

function between(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export function dotPath({ x, y, radius }: Disc): string {
  const half = (toX: number) => `A${pair({ x: radius, y: radius })} 0 0 0 ${pair({ x: toX, y })}`;
  return `M${pair({ x: x - radius, y })}${half(x + radius)}${half(x - radius)}`;
}

/**
 * The outline of a curve that flares where it leaves an orb, as a nerve fibre does. An outline carries its own
 * width, so every fibre of one colour can share a single path.
 */
function fibrePath(orb: Disc, control: Point, end: Point, halfWidth: number, grown: number): string {
  // With two different shares, this gives the control point of the part of the curve between them.
  const along = (a: number, b = a) =>
    between(between(orb, control, a * grown), between(control, end, a * grown), b * grown);
  const across = angleOf(orb, end) + Math.PI / 2;
  const beside = (point: Point, away: number) => pair(pointAt(point, across, away));
  const length = Math.max(1, distance(orb, end) * grown);
  const root = Math.min(0.8, (orb.radius * 0.86) / length);
  const neck = Math.min(0.95, (orb.radius * 2.8) / length);
  const flare = Math.max(halfWidth, orb.radius * 0.42 * grown);
  const shoulder = along(root + (neck - root) * 0.2);
  return [
    `M${beside(along(root), flare)}`,
    `Q${beside(shoulder, halfWidth)} ${beside(along(neck), halfWidth)}`,
    `Q${beside(along(neck, 1), halfWidth)} ${beside(along(1), halfWidth)}`,
    `L${beside(along(1), -halfWidth)}`,
    `Q${beside(along(neck, 1), -halfWidth)} ${beside(along(neck), -halfWidth)}`,
    `Q${beside(shoulder, -halfWidth)} ${beside(along(root), -flare)}Z`,
  ].join('');
}

/** A link is two fibres, one from each orb, that grow until they meet at a synapse. */
export function linkShape({ id, from, to, strength, far }: Strand, grown: number) {
  const turn = (hashText(id) % 2 === 0 ? Math.PI : -Math.PI) / 2;
  const bend = Math.min(60, distance(from, to) * BEND);
  const control = pointAt(between(from, to, 0.5), angleOf(from, to) + turn, bend);
  const meeting = between(between(from, to, 0.5), control, 0.5);
  const fineness = Math.min(1.1, Math.sqrt((from.radius + to.radius) / 28));
  const halfWidth = (0.55 + 2 * strength) * fineness;
  return {
    synapse: { ...meeting, radius: (halfWidth + 1.4 * fineness) * Math.max(0, grown * 10 - 9) },
    fibres: [from, to].map((orb) => {
      const path = (half: number) => fibrePath(orb, between(orb, control, 0.5), meeting, half, grown);
      return { orb, faint: far || orb.due, core: path(halfWidth), glow: path(halfWidth + 2.4 * fineness) };
    }),
  };
}

/** Fine forked branches round an orb. They are decoration, and the same at every visit. */
export function dendritePath(orb: Orb): string {
  const random = seededRandom(orb.id);
  return Array.from({ length: DENDRITES }, (_, index) => {
    const angle = ((index + random() * 0.7) / DENDRITES) * 2 * Math.PI;
    const curl = (random() - 0.5) * 0.5;
    const at = (turn: number, radii: number) => pair(pointAt(orb, angle + turn, orb.radius * radii));
    const fork = 1.4 + random() * 0.35;
    const twig = (turn: number) =>
      `M${at(curl, fork)}Q${at(curl + turn, fork + 0.2)} ${at(curl + turn, fork + 0.35 + random() * 0.5)}`;
    return `M${at(0, 1)}Q${at(0, 1.25)} ${at(curl, fork)}${twig(0.16)}${twig(-0.16)}`;
  }).join('');
}
