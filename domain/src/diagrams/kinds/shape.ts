import { z } from 'zod';
import { listOf } from '../../core/wording';
import { quantityOf } from '../../questions/quantity';
import { diagramKind, titled } from '../kind';

export const shape = diagramKind({
  schema: titled.extend({
    kind: z.literal('shape'),
    shape: z.enum(['rectangle', 'triangle', 'circle', 'cuboid', 'cylinder']),
    unit: z.string().max(8),
    /** The diameter of a circle or cylinder, and the base of a triangle. */
    width: z.number().positive(),
    height: z.number().positive().optional(),
    depth: z.number().positive().optional(),
  }),
  lines({ shape, unit, width, height, depth }) {
    const isRound = shape === 'circle' || shape === 'cylinder';
    const sizes = Object.entries({ [isRound ? 'across' : 'wide']: width, high: height, deep: depth });
    return [
      `A ${shape}, ${listOf(sizes.flatMap(([word, size]) => (size ? `${quantityOf(size, unit)} ${word}` : [])))}`,
    ];
  },
  faults: ({ shape, height, depth }) => [
    shape !== 'circle' && !height && `The ${shape} has no height.`,
    shape === 'cuboid' && !depth && 'The cuboid has no depth.',
  ],
});
