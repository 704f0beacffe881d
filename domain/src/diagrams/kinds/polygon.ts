import { z } from 'zod';
import { distance, type Point } from '../../core/geometry';
import { sum } from '../../core/numbers';
import { listOf } from '../../core/wording';
import { diagramKind, said, titled, unit } from '../kind';
import { asShare, isAbout, roughAngles, saidSize, sizeOf, textOf } from '../measure';
import { leftOf, ORIGIN, radians, sidesOf, towards } from '../plane';

/** A measure, or a bare label where the rest already fixes the size. */
const mark = z.union([z.number().positive(), z.string().max(48)]);
const marks = z.array(mark).max(12).default([]);

const schema = titled.extend({
  kind: z.literal('polygon'),
  regular: z.number().int().min(3).max(12).optional(),
  /** Anticlockwise from the bottom left corner. */
  angles: marks,
  /** Side 1 is the base, from corner 1 to corner 2. */
  sides: marks,
  unit,
  /** A letter for each corner. */
  corners: z
    .string()
    .regex(/^[A-Z]{3,12}$/)
    .optional(),
  /** The numbers of the sides that are marked as equal. */
  equal: z.array(z.number().int().min(1)).max(12).default([]),
  /** The base runs on past corner 2, and this labels the angle outside. */
  exterior: mark.optional(),
});
type Polygon = z.infer<typeof schema>;

const allKnown = (sizes: number[]) => sizes.length >= 3 && sizes.every((size) => size > 0);

/** Every inside angle, or none if the shape is not fixed. */
export function insideAngles({ regular, angles, sides }: Polygon): number[] {
  if (regular) return Array<number>(regular).fill(180 - 360 / regular);
  if (allKnown(angles.map(sizeOf))) return angles.map(sizeOf);
  const [a = NaN, b = NaN, c = NaN] = sides.map(sizeOf);
  const between = (one: number, other: number, opposite: number) =>
    Math.acos((one ** 2 + other ** 2 - opposite ** 2) / (2 * one * other)) / radians(1);
  const found = [between(c, a, b), between(a, b, c), between(b, c, a)];
  return sides.length === 3 && allKnown(found) ? found : [];
}

/** Walks all but two sides, which then have only one way to meet. With no lengths, every side touches one circle. */
export function cornersOf(polygon: Polygon): Point[] {
  const angles = insideAngles(polygon);
  const reach = (angle: number) => Math.abs(1 / Math.tan(radians(angle / 2)));
  const walked = sidesOf(angles).slice(0, -2);
  const isSized = !polygon.regular && walked.every((_, side) => sizeOf(polygon.sides[side]) > 0);
  const corners = [ORIGIN];
  let [last, heading] = [ORIGIN, 0];
  walked.forEach(([start, end], side) => {
    last = towards(last, heading, isSized ? sizeOf(polygon.sides[side]) : reach(start) + reach(end));
    heading += 180 - end;
    corners.push(last);
  });
  const offLastSide = (point: Point) => leftOf(ORIGIN, towards(ORIGIN, angles[0] ?? 0, 1), point);
  const length = offLastSide(last) / (offLastSide(last) - offLastSide(towards(last, heading, 1)));
  return [...corners, towards(last, heading, length)];
}

export const polygon = diagramKind({
  schema,
  lines(diagram) {
    const { regular, angles, sides, corners, equal, exterior } = diagram;
    const count = insideAngles(diagram).length;
    const corner = (place: number) => corners?.[place % count] ?? `corner ${(place % count) + 1}`;
    const side = (place: number) => `from ${corner(place)} to ${corner(place + 1)}`;
    return [
      `A shape with ${count} ${regular ? 'equal' : 'straight'} sides`,
      ...angles.map(
        (angle, place) => textOf(angle, '°') && `The angle at ${corner(place)} is ${saidSize(angle, '°')}`,
      ),
      ...sides.map(
        (length, place) =>
          textOf(length, '') && `The side ${side(place)} is ${saidSize(length, diagram.unit)}`,
      ),
      equal.length > 0 && `The sides ${listOf(equal.map((number) => side(number - 1)))} are marked as equal`,
      !!exterior &&
        `The base runs on past ${corner(1)}, and the outside angle there is ${said(textOf(exterior, '°'))}`,
    ];
  },
  faults(diagram) {
    const angles = insideAngles(diagram);
    const total = 180 * (angles.length - 2);
    if (angles.length === 0)
      return ['Give regular, or the size of every angle, or three sides that can make a triangle.'];
    if (Math.abs(sum(angles) - total) > 0.5) return [`The angles do not add up to ${total}°.`];
    if (angles.some((angle) => angle < 10 || angle > 170))
      return ['A polygon is drawn with angles from 10° to 170°.'];
    const corners = cornersOf(diagram);
    const lengths = sidesOf(corners).map((ends) => distance(...ends));
    const scales = diagram.sides.map((side, place) => sizeOf(side) / (lengths[place] ?? NaN)).filter(Boolean);
    const differ = (sizes: number[]) => sizes.some((size) => !isAbout(size, sizes[0] ?? size));
    const isOff = (given: number, drawn = NaN) => Math.abs(given - drawn) > 1;
    const isTangled = sidesOf(corners).some((ends) =>
      corners.some((corner) => leftOf(...ends, corner) < -1e-6),
    );
    return [
      Math.max(diagram.sides.length, diagram.angles.length) > angles.length &&
        'There are more labels than sides.',
      (isTangled ||
        differ(scales) ||
        diagram.angles.some((angle, place) => isOff(sizeOf(angle), angles[place]))) &&
        'No polygon has these sides and these angles.',
      isOff(180 - sizeOf(diagram.exterior), angles[1]) &&
        'The exterior angle and angle 2 do not add up to 180°.',
      differ(diagram.equal.map((number) => lengths[number - 1] ?? NaN)) &&
        'The sides marked as equal are not equal.',
      diagram.corners && diagram.corners.length !== angles.length && 'Give one letter for each corner.',
    ];
  },
  sealed(diagram) {
    const sized = insideAngles(diagram).map((size, place) => `${textOf(diagram.angles[place], '°')}=${size}`);
    const largest = Math.max(...diagram.sides.map(sizeOf).filter(Boolean));
    // Its angles alone fix a triangle.
    const sides = diagram.sides.map((side) =>
      sized.length > 3 && sizeOf(side) ? asShare(side, diagram.unit, largest) : textOf(side, diagram.unit),
    );
    return {
      ...diagram,
      angles: roughAngles(sized),
      sides,
      ...(diagram.exterior && { exterior: textOf(diagram.exterior, '°') }),
    };
  },
});
