import type { Point } from '@stepwell/domain/core/geometry';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { heightsOf, skylineOf } from '@stepwell/domain/diagrams/kinds/cubes';
import { sizeOf, textOf, type Measure } from '@stepwell/domain/diagrams/measure';
import { at, ORIGIN } from '@stepwell/domain/diagrams/plane';
import { arc, beside, FACE, rectangle, rightAngle, type Mark } from './marks';

type Shape = DiagramOf<'shape'>;

/** Width, height, depth, top and slant as they are drawn, and a way to label each along an edge. */
interface Sizes {
  w: number;
  h: number;
  d: number;
  t: number;
  s: number;
  label: (size: 'width' | 'height' | 'depth' | 'top' | 'slant', from: Point, to: Point) => Mark;
}

/** No side is drawn shorter than this share of the longest. */
const THINNEST = 0.1;
/** How flat a level circle looks. */
const SQUASH = 0.3;
const [LIT, SHADED] = [0.07, 0.32];

const face = (path: Point[], fill = FACE): Mark => ({ path, fill });
const dashed = (...path: Point[]): Mark => ({ path, weight: 'dashed' });
/** Depth is drawn on a slant, and shortened. */
const behind = ({ x, y }: Point, depth: number) => at(x + depth * 0.5, y + depth * 0.38);
const drawnBack = (from: Point, to: Point, depth: number) => [
  from,
  to,
  behind(to, depth),
  behind(from, depth),
];
const base = ({ w, label }: Sizes) => label('width', ORIGIN, at(w, 0));
const upright = ({ h, label }: Sizes, foot: Point): Mark[] => {
  const peak = at(foot.x, foot.y + h);
  return [dashed(foot, peak), rightAngle(foot, 0), label('height', foot, at(foot.x, foot.y + h * 0.75))];
};

/** A shape on a level base, whose top runs from `left` to `right`. */
const sloping = (sizes: Sizes, left: number, right: number): Mark[] => {
  const { w, h, label } = sizes;
  return [
    face([ORIGIN, at(w, 0), at(right, h), at(left, h)]),
    base(sizes),
    ...upright(sizes, at(Math.max(0, left), 0)),
    ...(left > w ? [dashed(at(w, 0), at(left, 0))] : []),
    label('slant', at(w, 0), at(right, h)),
    label('top', at(right, h), at(left, h)),
  ];
};

const block = ({ x, y }: Point, w: number, h: number, d: number): Mark[] =>
  [
    face(rectangle(x, y, w, h)),
    face(drawnBack(at(x, y + h), at(x + w, y + h), d), LIT),
    face(drawnBack(at(x + w, y), at(x + w, y + h), d), SHADED),
  ].map((mark) => ({ ...mark, solid: true }));

const round = ({ w, label }: Sizes): Mark[] => [
  face(arc(at(w / 2, 0), w / 2)),
  dashed(ORIGIN, at(w, 0)),
  label('width', at(w, 0), ORIGIN),
];
const level = (w: number, y: number, from: number, sweep: number) =>
  arc(at(w / 2, y), w / 2, from, sweep, SQUASH);

const SHAPES: Record<Shape['shape'], (sizes: Sizes) => Mark[]> = {
  rectangle: ({ w, h, label }) => [
    face(rectangle(0, 0, w, h)),
    label('width', ORIGIN, at(w, 0)),
    label('height', at(w, 0), at(w, h)),
  ],
  triangle: ({ w, h, label }) => [
    face([ORIGIN, at(w, 0), at(w, h)]),
    rightAngle(at(w, 0), 90),
    label('width', ORIGIN, at(w, 0)),
    label('height', at(w, 0), at(w, h)),
    label('slant', at(w, h), ORIGIN),
  ],
  isosceles: (sizes) => sloping(sizes, sizes.w / 2, sizes.w / 2),
  parallelogram(sizes) {
    const lean = sizes.s > sizes.h ? Math.sqrt(sizes.s ** 2 - sizes.h ** 2) : Math.min(sizes.h, sizes.w) / 2;
    return sloping(sizes, lean, sizes.w + lean);
  },
  trapezium: (sizes) => sloping(sizes, (sizes.w - sizes.t) / 2, (sizes.w + sizes.t) / 2),
  kite({ w, h, label }) {
    const [left, right] = [at(-w / 2, h * 0.68), at(w / 2, h * 0.68)];
    const [under, aside] = [-h * 0.06, w * 0.6];
    return [
      face([ORIGIN, right, at(0, h), left]),
      dashed(at(left.x, under), at(right.x, under)),
      dashed(at(aside, 0), at(aside, h)),
      label('width', at(left.x, under), at(right.x, under)),
      label('height', at(aside, 0), at(aside, h)),
    ];
  },
  circle: round,
  sphere: (sizes) => [
    ...round(sizes),
    { path: level(sizes.w, 0, 180, 180), weight: 'thin' },
    dashed(...level(sizes.w, 0, 0, 180)),
  ],
  cuboid: ({ w, h, d, label }) => [
    ...block(ORIGIN, w, h, d),
    label('width', ORIGIN, at(w, 0)),
    label('height', behind(at(w, 0), d), behind(at(w, h), d)),
    label('depth', at(w, 0), behind(at(w, 0), d)),
  ],
  prism: ({ w, h, d, label }) => [
    face([ORIGIN, at(w, 0), at(0, h)]),
    face(drawnBack(at(w, 0), at(0, h), d), SHADED),
    rightAngle(ORIGIN, 0),
    label('width', ORIGIN, at(w, 0)),
    label('height', at(0, h), ORIGIN),
    label('depth', at(w, 0), behind(at(w, 0), d)),
    label('slant', behind(at(w, 0), d), behind(at(0, h), d)),
  ],
  pyramid(sizes) {
    const { w, h, d, label } = sizes;
    const [foot, far, hidden] = [behind(at(w / 2, 0), d / 2), behind(at(w, 0), d), behind(ORIGIN, d)];
    const peak = at(foot.x, foot.y + h);
    return [
      face([ORIGIN, at(w, 0), peak]),
      face([at(w, 0), far, peak], SHADED),
      { path: [ORIGIN, hidden, far], weight: 'grid' },
      { path: [hidden, peak], weight: 'grid' },
      base(sizes),
      label('depth', at(w, 0), far),
      ...upright(sizes, foot),
    ];
  },
  cylinder: ({ w, h, label }) => [
    face([...level(w, 0, 180, 180), ...level(w, h, 0, -180)]),
    face(level(w, h, 0, 360), LIT),
    dashed(at(0, h), at(w, h)),
    label('width', at(w, h), at(0, h)),
    label('height', at(w, 0), at(w, h)),
  ],
  cone(sizes) {
    const { w, h, label } = sizes;
    return [
      face([...level(w, 0, 180, 180), at(w / 2, h)]),
      { path: level(w, 0, 0, 180), weight: 'grid' },
      dashed(ORIGIN, at(w, 0)),
      base(sizes),
      ...upright(sizes, at(w / 2, 0)),
      label('slant', at(w, 0), at(w / 2, h)),
    ];
  },
};

const NETS: Partial<typeof SHAPES> = {
  cuboid: ({ w, h, d, label }) => [
    face(rectangle(0, 0, w, h)),
    face(rectangle(0, h, w, d), LIT),
    face(rectangle(0, h + d, w, h)),
    face(rectangle(0, 2 * h + d, w, d), LIT),
    face(rectangle(-d, h + d, d, h), SHADED),
    face(rectangle(w, h + d, d, h), SHADED),
    label('width', ORIGIN, at(w, 0)),
    label('height', at(w, 0), at(w, h)),
    label('depth', at(0, h + d), at(0, h)),
  ],
  prism({ w, h, d, label }) {
    const slope = Math.hypot(w, h);
    return [
      face(rectangle(-h, 0, h, d)),
      face(rectangle(0, 0, w, d), LIT),
      face(rectangle(w, 0, slope, d)),
      face([ORIGIN, at(w, 0), at(0, -h)], SHADED),
      face([at(0, d), at(w, d), at(0, d + h)], SHADED),
      label('width', at(w, 0), ORIGIN),
      label('height', ORIGIN, at(0, -h)),
      label('depth', at(w + slope, 0), at(w + slope, d)),
      label('slant', at(w, 0), at(w + slope, 0)),
    ];
  },
  pyramid({ w, h, d, label }) {
    const [up, out] = [Math.hypot(h, d / 2), Math.hypot(h, w / 2)];
    return [
      face(rectangle(0, 0, w, d), LIT),
      face([ORIGIN, at(w, 0), at(w / 2, -up)]),
      face([at(0, d), at(w, d), at(w / 2, d + up)]),
      face([ORIGIN, at(0, d), at(-out, d / 2)]),
      face([at(w, 0), at(w, d), at(w + out, d / 2)]),
      label('width', ORIGIN, at(w, 0)),
      label('depth', at(w, 0), at(w, d)),
    ];
  },
  cylinder: ({ w, h, label }) => [
    face(rectangle(0, 0, Math.PI * w, h)),
    face(arc(at(w, h + w / 2), w / 2), SHADED),
    face(arc(at(w, -w / 2), w / 2), SHADED),
    dashed(at(w / 2, h + w / 2), at(1.5 * w, h + w / 2)),
    label('width', at(1.5 * w, h), at(1.5 * w, h + w)),
    label('height', at(Math.PI * w, 0), at(Math.PI * w, h)),
  ],
};

export function shapeFigure(diagram: Shape): Mark[] {
  const { shape, net, unit, width, height, depth, top, slant } = diagram;
  const longest = Math.max(...[width, height, depth].map((size) => sizeOf(size) || 0));
  const drawn = (size: Measure | undefined) => Math.max(sizeOf(size ?? width), longest * THINNEST);
  const draw = (net && NETS[shape]) || SHAPES[shape];
  return draw({
    w: drawn(width),
    h: drawn(height),
    d: drawn(depth),
    t: drawn(top),
    s: sizeOf(slant),
    label: (size, from, to) => beside(from, to, textOf(diagram[size], unit)),
  });
}

const stackOf = (height: number, draw: (level: number) => Mark[]) =>
  Array.from({ length: height }, (_, level) => draw(level)).flat();

export function cubesFigure(diagram: DiagramOf<'cubes'>): Mark[] {
  const rows = heightsOf(diagram);
  const square = (x: number, y: number) => [face(rectangle(x, y, 1, 1))];
  if (diagram.view === 'plan')
    return rows.flatMap((row, back) => row.flatMap((height, x) => (height ? square(x, -back) : [])));
  if (diagram.view !== 'solid')
    return skylineOf(diagram).flatMap((height, x) => stackOf(height, (y) => square(x, y)));
  // From the back, the left and the bottom, so that each cube covers those behind it.
  return rows.flatMap((row, back) =>
    row.flatMap((height, x) => stackOf(height, (y) => block(behind(at(x, y), -back), 1, 1, 1))),
  );
}
