import { z } from 'zod';
import { diagramKind, titled } from '../kind';
import { measure, saidSize, sizeOf, textOf } from '../measure';

const CORNERS = ['aboveRight', 'aboveLeft', 'belowLeft', 'belowRight'] as const;
const crossing = z.partialRecord(z.enum(CORNERS), measure).default({});
type Crossing = z.infer<typeof crossing>;

/** `quarter` counts anticlockwise from above right. `slope` is the lean of the crossing line that the size implies. */
export const anglesAt = (marked: Crossing) =>
  CORNERS.flatMap((corner, quarter) => {
    const angle = marked[corner];
    return angle ? { corner, quarter, angle, slope: quarter % 2 ? 180 - sizeOf(angle) : sizeOf(angle) } : [];
  });

/** Two parallel lines, and a third that crosses both. */
export const parallel = diagramKind({
  schema: titled.extend({ kind: z.literal('parallel'), upper: crossing, lower: crossing }),
  lines: ({ upper, lower }) => [
    'A straight line crosses two level, parallel lines',
    ...Object.entries({ upper, lower }).flatMap(([line, marked]) =>
      anglesAt(marked).map(
        ({ quarter, angle }) =>
          `The angle ${quarter < 2 ? 'above' : 'below'} the ${line} line, on the ${quarter % 3 ? 'left' : 'right'}, is ${saidSize(angle, '°')}`,
      ),
    ),
  ],
  faults({ upper, lower }) {
    const slopes = [upper, lower].flatMap(anglesAt).map(({ slope }) => slope);
    return [
      slopes.length === 0 && 'No angle is marked.',
      Math.max(...slopes) - Math.min(...slopes) > 0.01 && 'These angles cannot all lie on parallel lines.',
      slopes.some((slope) => slope < 30 || slope > 150) &&
        'Angles on parallel lines are drawn from 30° to 150°.',
    ];
  },
  sealed(diagram) {
    const rough = (marked: Crossing) =>
      Object.fromEntries(
        anglesAt(marked).map(({ corner, angle }) => [
          corner,
          `${textOf(angle, '°')}=${90 + 25 * Math.sign(sizeOf(angle) - 90)}`,
        ]),
      );
    return { ...diagram, upper: rough(diagram.upper), lower: rough(diagram.lower) };
  },
});
