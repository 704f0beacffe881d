import { clamp, sumBy } from '../core/numbers';
import {
  boundsOf,
  boxesMeet,
  distance,
  distanceToBox,
  middleOf,
  nearestIn,
  padded,
  type Box,
  type Point,
} from '../core/geometry';
import type { Orb, Scene } from './scene';
import { wrapped, type Font, type Wrapped } from '../core/wrapping';

export interface Label extends Box, Wrapped {
  /** The id of the concept, module or course that it names. */
  id: string;
  moduleKey: string;
  kind: 'concept' | 'group';
  font: Font;
  /** Where it would touch what it names. */
  anchor: Point;
}

/** Line lengths to try, in ems. */
const MEASURES = [10, 7.5, 14, 5.5];
const PADDING = { concept: { across: 0, down: 0 }, group: { across: 4, down: 3 } };
/** A label sits nearer to its own orb than to any other, so it is plain which one it names. */
const CLEARANCE = { label: 3, ownOrb: 5, otherOrb: 7 };
/** Labels may cover this share of the view. Any more would hide the network. */
const MOST_COVER = { concepts: 0.3, modules: 0.45, courses: 0.5 };
/** Large text is tried at these shares of its size, but never below the usual size. */
const SHRINKING = { shares: [0.85, 0.7, 0.6], leastSize: 12 };
/** A size will do if it names this share of what the smallest would. */
const ENOUGH_NAMED = 0.75;
/** With more concepts than this in view, only modules are named. */
const PIXELS_PER_NAMED_CONCEPT = 5200;

/** A module's name is tried at these shares of the way out from its middle. */
const CLOUD_RINGS = [0, 0.15, 0.3, 0.45];
/** A closed module or course is joined to its name by a line, which is tried at these lengths. */
const TETHERS = [0, 12, 26, 42];

const CORNER = Math.SQRT1_2;
/** Where a label can sit beside its orb, the best first. */
const SIDES: Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  ...[CORNER, -CORNER].flatMap((y) => [CORNER, -CORNER].map((x) => ({ x, y }))),
];

/** The sides that the fewest links leave from come first. */
function clearestSides(orb: Orb, { strands }: Scene): Point[] {
  const others = strands
    .filter(({ from, to }) => from === orb || to === orb)
    .map(({ from, to }) => (from === orb ? to : from));
  const leavesBy = (side: Point, other: Point) =>
    (other.x - orb.x) * side.x + (other.y - orb.y) * side.y > 0.45 * distance(orb, other);
  return SIDES.map((side, rank) => ({
    side,
    cost: others.filter((other) => leavesBy(side, other)).length + rank / 3,
  }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ side }) => side);
}

/** The sides that face away from other orbs come first, so a name is not mistaken for a neighbour's. */
function emptiestSides(orb: Orb, { orbs }: Scene): Point[] {
  const crowding = (side: Point) =>
    sumBy(
      orbs,
      (other) => ((other.x - orb.x) * side.x + (other.y - orb.y) * side.y) / (1 + distance(orb, other) ** 3),
    );
  return [...SIDES].sort((a, b) => crowding(a) - crowding(b));
}

function* spotsFor(
  orb: Orb,
  kind: Label['kind'],
  sides: Point[],
  font: Font,
  view: Box,
  tether: number,
): Generator<Label> {
  const isCut = ({ lines }: Wrapped) => Number(lines.join('').endsWith('…'));
  const shapes = MEASURES.map((ems) => wrapped(orb.label, ems * font.fontSize, font));
  const away = orb.radius + CLEARANCE.ownOrb + tether;
  for (const text of shapes.sort((a, b) => isCut(a) - isCut(b))) {
    const [width, height] = [text.width + 2 * PADDING[kind].across, text.height + 2 * PADDING[kind].down];
    if (width > view.width || height > view.height) continue;
    for (const side of sides) {
      const left = orb.x + side.x * away + ((Math.sign(side.x) - 1) * width) / 2;
      const top = orb.y + side.y * away + ((Math.sign(side.y) - 1) * height) / 2;
      const x = clamp(left, view.x, view.x + view.width - width);
      const y = clamp(top, view.y, view.y + view.height - height);
      const anchor = { x: orb.x + side.x * orb.radius, y: orb.y + side.y * orb.radius };
      yield {
        id: orb.id,
        moduleKey: orb.moduleKey,
        kind,
        font,
        anchor,
        lines: text.lines,
        x,
        y,
        width,
        height,
      };
    }
  }
}

function passesUnder(tethered: Label, other: Box): boolean {
  return boxesMeet(boundsOf([tethered.anchor, nearestIn(tethered, tethered.anchor)]), other);
}

/** A label is left out rather than cover an orb or another label, or leave `view`. */
function labelsAt(scene: Scene, view: Box, font: Font, firstId?: string): Label[] {
  const labels: Label[] = [];
  let areaLeft = view.width * view.height * MOST_COVER[scene.shows];

  function name(orb: Orb, kind: Label['kind'], sides: Point[], tether = 0): boolean {
    if (areaLeft <= 0) return false;
    const roomFor = (other: Orb) => other.radius + (other === orb ? 1 : CLEARANCE.otherOrb);
    // In a crowd nearly every spot fails on a close orb, so those are checked first.
    const close = scene.orbs.filter((other) => distance(other, orb) < orb.radius + 2 * font.lineHeight);
    for (const spot of spotsFor(orb, kind, sides, font, view, tether)) {
      const needed = padded(spot, CLEARANCE.label);
      if (labels.some((label) => boxesMeet(label, needed))) continue;
      const covers = (other: Orb) => distanceToBox(other, spot) < roomFor(other);
      if (close.some(covers) || scene.orbs.some(covers)) continue;
      const crosses = (label: Label) => passesUnder(spot, label) || passesUnder(label, spot);
      if (tether > 0 && labels.some(crosses)) continue;
      labels.push(spot);
      areaLeft -= spot.width * spot.height;
      return true;
    }
    return false;
  }

  const middle = middleOf(view);
  const byImportance = (orbs: Orb[]) =>
    orbs
      .filter((orb) => distanceToBox(orb, view) === 0)
      .sort(
        (a, b) =>
          Number(b.id === firstId) - Number(a.id === firstId) ||
          b.radius - a.radius ||
          distance(a, middle) - distance(b, middle),
      );
  const orbs = byImportance(scene.orbs);

  if (scene.shows !== 'concepts') {
    // The innermost have the least room, so they choose first.
    let unnamed = orbs.sort((a, b) => distance(a, middle) - distance(b, middle));
    for (const tether of TETHERS) {
      unnamed = unnamed.filter((orb) => !name(orb, 'group', emptiestSides(orb, scene), tether));
    }
    return labels;
  }
  const crowded = orbs.length * PIXELS_PER_NAMED_CONCEPT > view.width * view.height;
  for (const orb of orbs) {
    if (!crowded || orb.id === firstId) name(orb, 'concept', clearestSides(orb, scene));
  }
  for (const cloud of crowded ? byImportance(scene.clouds) : []) {
    CLOUD_RINGS.some((share) => name({ ...cloud, radius: cloud.radius * share }, 'group', SIDES));
  }
  return labels;
}

/** Names as much as fits, in the largest text up to `font` that leaves room for most of the names. */
export function labelsOf(scene: Scene, view: Box, font: Font, firstId?: string): Label[] {
  const { fontSize, lineHeight, letterSpacing } = font;
  const smaller = SHRINKING.shares.filter((share) => fontSize * share >= SHRINKING.leastSize);
  const tries = [1, ...smaller].map((share) => {
    const sized = {
      fontSize: fontSize * share,
      lineHeight: lineHeight * share,
      letterSpacing: letterSpacing * share,
    };
    return labelsAt(scene, view, sized, firstId);
  });
  const enough = ENOUGH_NAMED * Math.max(...tries.map(({ length }) => length));
  return tries.find(({ length }) => length >= enough) ?? [];
}
