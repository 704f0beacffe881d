import { z } from 'zod';
import { listOf } from '../../core/wording';
import { diagramKind, titled } from '../kind';

const schema = titled.extend({
  kind: z.literal('cubes'),
  /** The height of each stack, as "2 1 0", a row at a time from the back. */
  stacks: z
    .array(z.coerce.string().regex(/^[0-5]( [0-5]){0,4}$/, 'Write up to 5 heights, such as "2 1 0".'))
    .min(1)
    .max(4),
  view: z.enum(['solid', 'plan', 'front', 'side']).default('solid'),
});
type Cubes = z.infer<typeof schema>;

export const heightsOf = ({ stacks }: Cubes) => stacks.map((row) => row.split(' ').map(Number));

/** The columns of an elevation, from left to right. The side is seen from the right. */
export function skylineOf(cubes: Cubes): number[] {
  const rows = heightsOf(cubes);
  if (cubes.view === 'side') return rows.map((row) => Math.max(...row)).reverse();
  return (rows[0] ?? []).map((_, column) => Math.max(...rows.map((row) => row[column] ?? 0)));
}

export const cubes = diagramKind({
  schema,
  lines(diagram) {
    const rows = (word: (height: number) => string) =>
      heightsOf(diagram).map((row, place) => `Row ${place + 1}: ${listOf(row.map(word))}`);
    if (diagram.view === 'solid')
      return ['Stacks of cubes. These are their heights, from the back left', ...rows(String)];
    if (diagram.view === 'plan')
      return ['Flat squares, from the top left', ...rows((height) => (height ? 'a square' : 'a gap'))];
    return [
      `Flat columns of squares. From the left, they are ${listOf(skylineOf(diagram).map(String))} high`,
    ];
  },
  faults: (diagram) => [
    new Set(heightsOf(diagram).map((row) => row.length)).size > 1 &&
      'The rows have different numbers of stacks.',
    diagram.view === 'solid' &&
      heightsOf(diagram).some((row, back, rows) =>
        row.some((height, x) => height > (rows[back - 1]?.[x] ?? height)),
      ) &&
      'A stack is taller than the one behind it, and hides it.',
    !heightsOf(diagram).flat().some(Boolean) && 'There are no cubes.',
  ],
});
