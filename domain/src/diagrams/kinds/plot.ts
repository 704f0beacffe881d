import { z } from 'zod';
import { quantityOf } from '../../questions/quantity';
import { diagramKind, label, titled } from '../kind';

const coordinates = z.object({ x: z.number(), y: z.number() });

export const plot = diagramKind({
  schema: titled.extend({
    kind: z.literal('plot'),
    xLabel: label,
    yLabel: label,
    points: z
      .array(coordinates.extend({ label: label.optional() }))
      .min(1)
      .max(12),
    /** The two ends of a straight line, such as a line of best fit. */
    line: z.tuple([coordinates, coordinates]).optional(),
  }),
  lines({ xLabel, yLabel, points, line }) {
    const place = ({ x, y }: { x: number; y: number }) =>
      `${quantityOf(Math.abs(x))} ${x < 0 ? 'left' : 'right'} and ${quantityOf(Math.abs(y))} ${y < 0 ? 'down' : 'up'}`;
    return [
      `A graph with ${xLabel} across and ${yLabel} up`,
      ...points.map((point) => `${point.label ?? 'A point'} is ${place(point)}`),
      ...(line ? [`A straight line runs from ${place(line[0])}, to ${place(line[1])}`] : []),
    ];
  },
});
