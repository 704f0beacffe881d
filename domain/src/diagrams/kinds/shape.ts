import { z } from 'zod';
import { listOf } from '../../core/wording';
import { diagramKind, titled, unit } from '../kind';
import { asShare, measure, saidSize, sizeOf, textOf } from '../measure';

const name = z.enum([
  'rectangle',
  'triangle',
  'isosceles',
  'parallelogram',
  'trapezium',
  'kite',
  'circle',
  'cuboid',
  'prism',
  'pyramid',
  'cylinder',
  'cone',
  'sphere',
]);
type Name = z.infer<typeof name>;

const SIZES = ['width', 'height', 'depth', 'top', 'slant'] as const;
const ROUND: Name[] = ['circle', 'cylinder', 'cone', 'sphere'];
const DEEP: Name[] = ['cuboid', 'prism', 'pyramid'];
const SLOPING: Name[] = ['triangle', 'isosceles', 'parallelogram', 'trapezium', 'prism', 'cone'];
const FULL_NAMES: Partial<Record<Name, string>> = {
  isosceles: 'triangle with two equal sides',
  prism: 'prism whose end is a right-angled triangle',
};
/** By their faces, because the solid's name is often the answer. */
const NETS: Partial<Record<Name, string>> = {
  cuboid: 'net of 6 faces with square corners: a column of 4, with 1 on each side',
  prism: 'net of 3 rectangles in a row, with a triangle above and below the middle one',
  pyramid: 'net of a four-sided base, with a triangle on each side',
  cylinder: 'net of a rectangle, with a circle above and below it',
};

export const shape = diagramKind({
  schema: titled.extend({
    kind: z.literal('shape'),
    shape: name,
    unit,
    /** The diameter of a round shape, and the base of any other. */
    width: measure,
    height: measure.optional(),
    depth: measure.optional(),
    /** A trapezium's upper side. */
    top: measure.optional(),
    /** Labels the sloping edge. */
    slant: measure.optional(),
    /** Draws a solid opened flat. */
    net: z.boolean().optional(),
  }),
  lines(diagram) {
    const { shape, net } = diagram;
    const words = {
      width: ROUND.includes(shape) ? 'across' : 'wide',
      height: 'high',
      depth: 'deep',
      top: 'along the top',
      slant: 'along the slope',
    };
    const sizes = SIZES.flatMap((size) =>
      textOf(diagram[size], '') ? `${saidSize(diagram[size], diagram.unit)} ${words[size]}` : [],
    );
    return [[`A ${(net ? NETS : FULL_NAMES)[shape] ?? shape}`, listOf(sizes)].filter(Boolean).join(', ')];
  },
  faults: ({ shape, height, depth, top, slant, net }) => [
    shape !== 'circle' && shape !== 'sphere' && !height && `The ${shape} has no height.`,
    DEEP.includes(shape) && !depth && `The ${shape} has no depth.`,
    (shape === 'trapezium') !== !!top && 'A trapezium has a top, and no other shape does.',
    !!slant && !SLOPING.includes(shape) && `A ${shape} cannot show a slant.`,
    sizeOf(slant) <= sizeOf(height) && 'The slant is not longer than the height.',
    net &&
      shape === 'pyramid' &&
      !!textOf(height, '') &&
      'A net cannot label a pyramid’s height. Write it as "=4".',
    net && !NETS[shape] && `There is no net for a ${shape}.`,
  ],
  sealed(diagram) {
    const largest = Math.max(...SIZES.map((size) => sizeOf(diagram[size]) || 0));
    const shares = SIZES.flatMap((size) =>
      diagram[size] ? [[size, asShare(diagram[size], diagram.unit, largest)]] : [],
    );
    return { ...diagram, ...Object.fromEntries(shares) };
  },
});
