import { boundsOf, centreOf } from '@stepwell/domain/core/geometry';
import { sum } from '@stepwell/domain/core/numbers';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { bearingText } from '@stepwell/domain/diagrams/kinds/bearings';
import { anglesAt } from '@stepwell/domain/diagrams/kinds/parallel';
import { cornersOf, insideAngles } from '@stepwell/domain/diagrams/kinds/polygon';
import { sizeOf, textOf } from '@stepwell/domain/diagrams/measure';
import { at, headingOf, ORIGIN, radians, sidesOf, towards } from '@stepwell/domain/diagrams/plane';
import { ALL_ROUND, beside, FACE, northFrom, rightAngle, type Mark } from './marks';

export function anglesFigure({ angles }: DiagramOf<'angles'>): Mark[] {
  const turnedBy = (count: number) => sum(angles.slice(0, count).map(sizeOf));
  const arm = (heading: number): Mark => ({ path: [ORIGIN, towards(ORIGIN, heading, 1)] });
  return [
    ...angles.map((angle, place) => ({
      vertex: ORIGIN,
      from: turnedBy(place),
      sweep: sizeOf(angle),
      text: textOf(angle, '°'),
    })),
    ...(angles.length > 1 && turnedBy(angles.length) === 90 ? [rightAngle(ORIGIN, 0)] : []),
    arm(0),
    ...angles.map((_, place) => arm(turnedBy(place + 1))),
  ];
}

export function parallelFigure({ upper, lower }: DiagramOf<'parallel'>): Mark[] {
  const slope = [upper, lower].flatMap(anglesAt)[0]?.slope ?? 60;
  const crossingAt = (y: number) => at(y / Math.tan(radians(slope)), y);
  const reach = Math.abs(crossingAt(0.5).x) + 1.2;
  return [
    ...[
      { marked: upper, y: 0.5 },
      { marked: lower, y: -0.5 },
    ].flatMap(({ marked, y }): Mark[] => [
      ...anglesAt(marked).map(({ quarter, angle }) => ({
        vertex: crossingAt(y),
        from: (quarter % 2 ? slope : 0) + (quarter < 2 ? 0 : 180),
        sweep: sizeOf(angle),
        text: textOf(angle, '°'),
      })),
      { path: [at(-reach, y), at(reach, y)] },
      // The arrow that says "parallel" keeps to the end that is further from the angles.
      { path: [at(-reach, y), at(crossingAt(y).x > 0 ? 0.35 - reach : reach - 0.2, y)], arrow: true },
    ]),
    { path: [crossingAt(-1), crossingAt(1)], hue: 'neutral' },
  ];
}

export function polygonFigure(diagram: DiagramOf<'polygon'>): Mark[] {
  const [corners, inside] = [cornersOf(diagram), insideAngles(diagram)];
  const { width, height } = boundsOf(corners);
  const span = Math.max(width, height);
  return [
    { path: corners, fill: FACE },
    ...sidesOf(corners).flatMap(([corner, next], place): Mark[] => {
      const [from, sweep, middle] = [headingOf(corner, next), inside[place] ?? 0, centreOf([corner, next])];
      const outside: Mark[] = [
        { path: [corner, towards(corner, 0, span * 0.45)] },
        { vertex: corner, from: 0, sweep: 180 - sweep, text: textOf(diagram.exterior, '°') },
      ];
      const isTicked = diagram.equal.includes(place + 1);
      return [
        { vertex: corner, from, sweep, text: textOf(diagram.angles[place], '°') },
        {
          text: diagram.corners?.[place] ?? '',
          at: corner,
          away: [from + sweep / 2 + 180, 270],
          quiet: true,
        },
        { ...beside(corner, next, textOf(diagram.sides[place], diagram.unit)), ...(isTicked && { gap: 10 }) },
        ...(isTicked ? [{ path: [90, -90].map((turn) => towards(middle, from + turn, span * 0.03)) }] : []),
        ...(diagram.exterior && place === 1 ? outside : []),
      ];
    }),
  ];
}

const OUTSIDE_ARC = 26;

export function bearingsFigure({ from, unit, legs }: DiagramOf<'bearings'>): Mark[] {
  const longest = Math.max(...legs.map(({ distance }) => sizeOf(distance) || 1));
  const marks: Mark[] = [];
  let [start, name] = [ORIGIN, from];
  const stop = (away: number[], gap = 8): Mark[] => [{ dot: start }, { text: name, at: start, away, gap }];
  for (const { to, bearing, distance } of legs) {
    const [heading, free] = [90 - sizeOf(bearing), 360 - sizeOf(bearing)];
    // A very short leg would have no room for its labels.
    const end = towards(start, heading, Math.max(sizeOf(distance) || 1, longest * 0.6));
    marks.push(
      { vertex: start, from: heading, sweep: sizeOf(bearing), text: bearingText(bearing) },
      ...northFrom(start, longest * 0.6),
      { path: [start, end] },
      beside(start, end, textOf(distance, unit)),
      // The name keeps to the part of the turn that the bearing leaves free, or stands outside the arc if that is narrow.
      ...(free < 90
        ? stop([0, 180], OUTSIDE_ARC)
        : stop([0.5, 0.25, 0.75].map((share) => 90 + share * free))),
    );
    [start, name] = [end, to];
  }
  return [...marks, ...stop(ALL_ROUND)];
}
