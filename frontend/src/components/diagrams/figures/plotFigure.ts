import { centreOf, type Point } from '@stepwell/domain/core/geometry';
import { clamp } from '@stepwell/domain/core/numbers';
import { textWidth } from '@stepwell/domain/core/wrapping';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { heightOf, samplesOf, shapesOf, type Curve } from '@stepwell/domain/diagrams/kinds/plot';
import { at } from '@stepwell/domain/diagrams/plane';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import { seriesHue } from '../../../theme/colours';
import { axisFor, scale, thinned } from '../geometry';
import { MARGIN } from './layOut';
import { beside, type Mark, type Room } from './marks';

type Ends = readonly [number, number];

const MOST_SQUARES = 14;
/** Leaves a square to spare beyond the furthest point. */
const SPARE = 1.05;
const CURVE_STEPS = 240;
const NAMED_AT = [0.92, 0.08, 0.7];

function gridFor(values: number[], asked?: Ends) {
  const whole = values.every(Number.isInteger);
  const beyond = (value: number) =>
    whole ? Math.sign(value) * Math.ceil(Math.abs(value) * SPARE) : value * SPARE;
  const covered = asked
    ? [...asked, ...values.filter((value) => value < asked[0] || value > asked[1])]
    : [0, ...values.map(beyond)];
  // Another grid is better if only its lines pass through every point.
  const grids = [1, 0.5, 1.5].map((share) => axisFor(covered, MOST_SQUARES * share));
  return (
    grids.find(({ ticks }) => values.every((value) => ticks.includes(value))) ??
    axisFor(covered, MOST_SQUARES)
  );
}

/** The stretches of a curve that lie on the grid. */
function stretchesOf(curve: Curve, [from, to]: Ends, [low, high]: Ends): Point[][] {
  const stretches: Point[][] = [[]];
  for (let step = 0; step <= CURVE_STEPS; step += 1) {
    const x = from + ((to - from) * step) / CURVE_STEPS;
    const y = heightOf(curve, x);
    const isOnGrid = y >= low && y <= high;
    const hasPassedZero = !!curve.overX && x > 0 && (stretches.at(-1)?.at(-1)?.x ?? 0) < 0;
    if (!isOnGrid || hasPassedZero) stretches.push([]);
    if (isOnGrid) stretches.at(-1)?.push(at(x, y));
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** Reading a point from the grid is often the task, so its coordinates are never written. */
export function plotFigure(diagram: DiagramOf<'plot'>, { width, size }: Room): Mark[] {
  const { points, joined, line, curves = [] } = diagram;
  const shapes = shapesOf(diagram);
  const corners = shapes.flatMap((shape) => shape.corners);
  const everything = [
    ...points,
    ...(line ?? []),
    ...corners,
    ...(diagram.y ? [] : curves.flatMap((curve) => samplesOf(curve, diagram))),
  ];
  const across = gridFor(
    everything.map(({ x }) => x),
    diagram.x,
  );
  const up = gridFor(
    everything.map(({ y }) => y),
    diagram.y,
  );
  const widest = (ticks: number[]) => Math.max(...ticks.map((tick) => textWidth(quantityOf(tick), size)));

  const room = width - 2 * MARGIN - widest(up.ticks) - 7 - widest(across.ticks) / 2;
  // A shape is true only if a unit is as long across as it is up.
  const aspect = shapes.length > 0 ? (up.ends[1] - up.ends[0]) / (across.ends[1] - across.ends[0]) : 0.9;
  const right = Math.min(room, (1.3 * room) / aspect);
  const top = right * aspect;
  const [x, y] = [scale(across.ends, [0, right]), scale(up.ends, [0, top])];
  const placed = (point: Point) => at(x(point.x), y(point.y));
  const rule = (tick: number, ends: Ends) =>
    tick === clamp(0, ...ends)
      ? ({ hue: 'neutral', weight: 'thin' } as const)
      : ({ weight: 'grid' } as const);
  const inwards = (spot: Point) => (spot.x > right / 2 ? [135, 180, 225, 90, 270] : [45, 0, 315, 90, 270]);
  const number = (tick: number, spot: Point, heading: number): Mark => ({
    text: quantityOf(tick),
    at: spot,
    away: [heading],
    gap: 7,
    quiet: true,
  });

  return [
    ...across.ticks.map((tick) => ({ path: [at(x(tick), 0), at(x(tick), top)], ...rule(tick, across.ends) })),
    ...up.ticks.map((tick) => ({ path: [at(0, y(tick)), at(right, y(tick))], ...rule(tick, up.ends) })),
    ...thinned(across.ticks, right, widest(across.ticks) + 4).map((tick) =>
      number(tick, at(x(tick), 0), 270),
    ),
    ...thinned(up.ticks, top, size + 3).map((tick) => number(tick, at(0, y(tick)), 180)),
    ...(line
      ? [{ path: line.map(placed), hue: shapes.length + curves.length > 0 ? 'purple' : 'teal' } as const]
      : []),
    ...(joined && points.length > 1 ? [{ path: points.map(placed) }] : []),
    ...curves.flatMap((curve, place): Mark[] => {
      const hue = seriesHue(place + 1);
      const paths = stretchesOf(curve, diagram.x ?? across.ends, up.ends).map((stretch) =>
        stretch.map(placed),
      );
      // Each name sits at its own share of the way along, so that lines which cross keep their names apart.
      const spot = paths.flat()[Math.floor(paths.flat().length * (NAMED_AT[place] ?? 0.5))] ?? at(0, 0);
      return [
        ...paths.map((path) => ({ path, hue })),
        { text: curve.label ?? '', at: spot, away: inwards(spot), hue, backed: true },
      ];
    }),
    ...shapes.flatMap(({ corners, label = '' }, place): Mark[] => {
      const [path, hue] = [corners.map(placed), seriesHue(place)];
      const [from, to, third] = path;
      if (from && to && !third)
        return [
          { path, hue, arrow: true },
          { ...beside(to, from, label), hue, backed: true },
        ];
      return [
        { path, hue, fill: 0.25 },
        { text: label, at: centreOf(path) },
      ];
    }),
    ...points.map((point) => ({ dot: placed(point) })),
    ...[...points, ...corners].map((point): Mark => ({
      text: point.label ?? '',
      at: placed(point),
      away: inwards(placed(point)),
      gap: 7,
      hue: 'accent',
      backed: true,
    })),
  ];
}
