import { z } from 'zod';
import { sum } from '../../core/numbers';
import { countOf } from '../../core/wording';
import { diagramKind, titled } from '../kind';
import { measure, roughAngles, saidSize, sizeOf } from '../measure';

const NARROWEST = 10;
const FILLS: Record<number, string> = {
  90: 'make a right angle',
  180: 'lie on a straight line',
  360: 'go all the way round a point',
};

function lookOf(size: number): string {
  const quarters = ['no turn', 'a quarter turn', 'a half turn', 'three quarters of a turn', 'a full turn'];
  if (size % 90 === 0) return `${quarters[size / 90]}`;
  return size < 90
    ? 'less than a quarter turn'
    : `between ${quarters[Math.floor(size / 90)]} and ${quarters[Math.ceil(size / 90)]}`;
}

/** Angles side by side at one point. Their total decides whether they make a corner, a line or a full turn. */
export const angles = diagramKind({
  schema: titled.extend({ kind: z.literal('angles'), angles: z.array(measure).min(1).max(6) }),
  lines({ angles }) {
    const sizes = angles.map(sizeOf);
    const labels = angles.map((angle) => saidSize(angle, '°')).join('; ');
    if (sizes.length === 1) return [`An angle that opens ${lookOf(sum(sizes))}: ${labels}`];
    const isCross =
      sizes.length === 4 && sum(sizes) === 360 && sizes[0] === sizes[2] && sizes[1] === sizes[3];
    return [
      isCross
        ? 'Two straight lines cross, and make 4 angles'
        : `${countOf(sizes.length, 'angle')} ${FILLS[sum(sizes)] ?? 'meet at a point'}`,
      `In order, they are: ${labels}`,
    ];
  },
  faults: ({ angles }) => [
    sum(angles.map(sizeOf)) > 360.01 && 'The angles add up to more than 360°.',
    angles.some((angle) => sizeOf(angle) < NARROWEST) &&
      `An angle under ${NARROWEST}° is too narrow to label.`,
  ],
  // Rounding must not turn a total such as 87° into a right angle.
  sealed: (diagram) =>
    sum(diagram.angles.map(sizeOf)) % 10 === 0
      ? { ...diagram, angles: roughAngles(diagram.angles) }
      : diagram,
});
