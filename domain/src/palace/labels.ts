import { clamp } from '../core/numbers';
import { boxesMeet, distance, distanceToBox, middleOf, padded, type Box, type Point } from '../core/geometry';
import type { Orb, Scene } from './scene';
import { wrapped, type Font, type Wrapped } from '../core/wrapping';

export interface Label extends Box, Wrapped {
  /** The id of the concept or module that it names. */
  id: string;
  kind: 'concept' | 'module';
  /** Where it would touch what it names. */
  anchor: Point;
}

/** Line lengths to try, in ems. */
const MEASURES = [10, 7.5, 14, 5.5];
const PADDING = { concept: { across: 0, down: 0 }, module: { across: 4, down: 3 } };
/** A label sits nearer to its own orb than to any other, so it is plain which one it names. */
const CLEARANCE = { label: 3, ownOrb: 5, otherOrb: 7 };
/** Labels may cover this share of the view. Any more would hide the network. */
const MOST_COVER = { concepts: 0.3, modules: 0.1 };
/** With more concepts than this in view, only modules are named. */
const PIXELS_PER_NAMED_CONCEPT = 5200;

/** A module's name is tried at these shares of the way out from its middle. */
const CLOUD_RINGS = [0, 0.15, 0.3, 0.45];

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

function* spotsFor(orb: Orb, kind: Label['kind'], sides: Point[], font: Font, view: Box): Generator<Label> {
  const isCut = ({ lines }: Wrapped) => Number(lines.join('').endsWith('…'));
  const shapes = MEASURES.map((ems) => wrapped(orb.label, ems * font.fontSize, font));
  const away = orb.radius + CLEARANCE.ownOrb;
  for (const text of shapes.sort((a, b) => isCut(a) - isCut(b))) {
    const [width, height] = [text.width + 2 * PADDING[kind].across, text.height + 2 * PADDING[kind].down];
    if (width > view.width || height > view.height) continue;
    for (const side of sides) {
      const left = orb.x + side.x * away + ((Math.sign(side.x) - 1) * width) / 2;
      const top = orb.y + side.y * away + ((Math.sign(side.y) - 1) * height) / 2;
      const x = clamp(left, view.x, view.x + view.width - width);
      const y = clamp(top, view.y, view.y + view.height - height);
      const anchor = { x: orb.x + side.x * orb.radius, y: orb.y + side.y * orb.radius };
      yield { id: orb.id, kind, anchor, lines: text.lines, x, y, width, height };
    }
  }
}

/** Names as much as fits. A label is left out rather than cover an orb or another label, or leave `view`. */
export function labelsOf(scene: Scene, view: Box, font: Font, firstId?: string): Label[] {
  const labels: Label[] = [];
  let areaLeft = view.width * view.height * MOST_COVER[scene.shows];

  function name(orb: Orb, kind: Label['kind'], sides: Point[]): boolean {
    if (areaLeft <= 0) return false;
    const roomFor = (other: Orb) => other.radius + (other === orb ? 1 : CLEARANCE.otherOrb);
    // In a crowd nearly every spot fails on a close orb, so those are checked first.
    const close = scene.orbs.filter((other) => distance(other, orb) < orb.radius + 2 * font.lineHeight);
    for (const spot of spotsFor(orb, kind, sides, font, view)) {
      const needed = padded(spot, CLEARANCE.label);
      if (labels.some((label) => boxesMeet(label, needed))) continue;
      const covers = (other: Orb) => distanceToBox(other, spot) < roomFor(other);
      if (close.some(covers) || scene.orbs.some(covers)) continue;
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

  if (scene.shows === 'modules') {
    for (const orb of orbs) name(orb, 'module', SIDES);
    return labels;
  }
  const crowded = orbs.length * PIXELS_PER_NAMED_CONCEPT > view.width * view.height;
  for (const orb of orbs) {
    if (!crowded || orb.id === firstId) name(orb, 'concept', clearestSides(orb, scene));
  }
  for (const cloud of crowded ? byImportance(scene.clouds) : []) {
    CLOUD_RINGS.some((share) => name({ ...cloud, radius: cloud.radius * share }, 'module', SIDES));
  }
  return labels;
}
