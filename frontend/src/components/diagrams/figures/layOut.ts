import { boundsOf, type Point, type Size } from '@stepwell/domain/core/geometry';
import { at, headingOf, leftOf, radians, sidesOf, towards } from '@stepwell/domain/diagrams/plane';
import { letterOf } from '@stepwell/domain/questions/shown';
import { letteringOf, type Lettering } from './lettering';
import {
  arc,
  hueOfSize,
  rectangle,
  type Angle,
  type Mark,
  type Room,
  type Stroke,
  type Writing,
} from './marks';

export type PlacedLabel = Lettering & Point & Pick<Writing, 'hue' | 'quiet' | 'backed'>;

export const MARGIN = 7;
const GAP = 5;
const FEW_MARKS = 6;
const ARC = 22;
const SQUARE = 12;
const FURTHEST_FROM_VERTEX = 84;
const PUSHES = [0, 8, 18, 30, 44];

/** How far a box reaches from its middle, on a heading. */
const reachOf = ({ width, height }: Size, heading: number) =>
  (Math.abs(Math.cos(radians(heading))) * width + Math.abs(Math.sin(radians(heading))) * height) / 2;
const cornersOf = ({ x, y, width, height }: Point & Size) =>
  rectangle(x - width / 2, y - height / 2, width, height);

export const touches = (a: Point & Size, b: Point & Size) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 1 && Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 1;

function isCrossed(label: Point & Size, [from, to]: readonly [Point, Point]): boolean {
  const span = {
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    width: Math.abs(to.x - from.x),
    height: Math.abs(to.y - from.y),
  };
  return (
    touches(label, span) && new Set(cornersOf(label).map((corner) => leftOf(from, to, corner) > 0)).size > 1
  );
}

/** An angle becomes a wedge, and a label far enough out to fit between its arms. */
function marksOfAngle(
  { vertex, from, sweep, text, hue = hueOfSize(text) ?? 'teal' }: Angle,
  { width, size }: Room,
): Mark[] {
  if (!text) return [];
  if (text === '90°') {
    const path = [
      vertex,
      towards(vertex, from, SQUARE),
      towards(vertex, from + 45, SQUARE * Math.SQRT2),
      towards(vertex, from + 90, SQUARE),
    ];
    return [{ path, hue, fill: 0.3, weight: 'thin' }];
  }
  const [middle, lettering] = [from + sweep / 2, letteringOf(text, width, size)];
  const clear = Math.max(reachOf(lettering, from + 90), reachOf(lettering, from + sweep + 90)) + 1;
  const needed = Math.min(FURTHEST_FROM_VERTEX, sweep < 180 ? clear / Math.sin(radians(sweep / 2)) : 0);
  const gap = Math.max(ARC + 2, needed - reachOf(lettering, middle));
  return [
    {
      path: [vertex, ...arc(vertex, Math.min(gap - 3, 1.7 * ARC), from, sweep)],
      hue,
      fill: 0.3,
      weight: 'thin',
    },
    { text, at: vertex, away: [middle], gap, hue: hueOfSize(text) },
  ];
}

function withArrowhead(stroke: Stroke): Stroke[] {
  const [from, tip] = stroke.path.slice(-2);
  if (!stroke.arrow || !from || !tip) return [stroke];
  const back = headingOf(tip, from);
  return [
    stroke,
    {
      path: [tip, towards(tip, back - 26, 10), towards(tip, back + 26, 10)],
      hue: stroke.hue,
      fill: 1,
      weight: 'thin',
    },
  ];
}

function atZoom(figure: Mark[], zoom: number, room: Room) {
  const zoomed = ({ x, y }: Point) => at(x * zoom, y * zoom);
  const marks = figure.flatMap((mark): Mark[] => {
    if ('path' in mark) return withArrowhead({ ...mark, path: mark.path.map(zoomed) });
    if ('dot' in mark) return [{ ...mark, dot: zoomed(mark.dot) }];
    if ('vertex' in mark) return marksOfAngle({ ...mark, vertex: zoomed(mark.vertex) }, room);
    return mark.text ? [{ ...mark, at: zoomed(mark.at) }] : [];
  });
  const strokes = marks.filter((mark) => 'path' in mark);
  const dots = marks.filter((mark) => 'dot' in mark);
  const edges = strokes
    .filter(({ weight }) => weight !== 'grid' && weight !== 'none')
    .flatMap(({ path, fill }) => sidesOf(path).slice(0, fill === undefined ? -1 : undefined));
  const taken: (Point & Size)[] = dots.map(({ dot }) => ({ ...dot, width: 10, height: 10 }));
  const labels: PlacedLabel[] = [];
  const key: Pick<Writing, 'text' | 'hue'>[] = [];

  for (const { text, at: anchor, away, gap = GAP, within, ...look } of marks.filter((mark) => 'at' in mark)) {
    const space = within
      ? { width: within.width * zoom - 2, height: within.height * zoom }
      : { width: room.width * 0.6, height: Infinity };
    let lettering = letteringOf(text, space.width, room.size);
    if (text.length > 3 && (lettering.width > space.width || lettering.height > space.height)) {
      lettering = letteringOf(letterOf(key.length), space.width, room.size);
      key.push({ text: `${letterOf(key.length)}: ${text}`, hue: look.hue });
    }
    const spots = away
      ? PUSHES.flatMap((push) =>
          away.map((heading) => ({
            ...towards(anchor, heading, gap + push + reachOf(lettering, heading)),
            push,
          })),
        )
      : [{ ...anchor, push: 0 }];
    // Covering a label is worst. Covering a line is better than drifting far from what is named.
    const best = spots
      .map(({ push, ...spot }) => {
        const label = { ...lettering, ...look, ...spot };
        const crossed = edges.some((edge) => isCrossed(label, edge));
        return {
          label,
          crossed,
          cost: push + (crossed ? 20 : 0) + (taken.some((other) => touches(label, other)) ? 100 : 0),
        };
      })
      .reduce((least, spot) => (spot.cost < least.cost ? spot : least));
    labels.push({ ...best.label, backed: look.backed || (best.crossed && !!away) });
    taken.push(best.label);
  }
  const bounds = boundsOf([
    ...strokes.flatMap(({ path }) => path),
    ...dots.map(({ dot }) => dot),
    ...labels.flatMap(cornersOf),
  ]);
  return { strokes, dots, labels, key, bounds };
}

/** In pixels, as large as fits with its labels. A figure that is `inPixels` has fitted itself already. */
export function layOut(figure: Mark[], room: Room, inPixels = false) {
  if (inPixels) return atZoom(figure, 1, room);
  const usable = room.width - 2 * MARGIN;
  const { width, height } = boundsOf(figure.flatMap((mark) => ('path' in mark ? mark.path : [])));
  // A simple figure stays short, to leave room for the answers under it.
  const tallest = room.size * (figure.length <= FEW_MARKS ? 13 : 17);
  let zoom = Math.min(usable / width, tallest / height);
  let laid = atZoom(figure, zoom, room);
  for (let tries = 0; tries < 14 && laid.bounds.width > usable + 0.5; tries += 1) {
    zoom *= Math.min(0.97, usable / laid.bounds.width);
    laid = atZoom(figure, zoom, room);
  }
  return laid;
}
