import { z } from 'zod';
import { countOf } from '../../core/wording';
import { diagramKind, label, said, shortText, titled } from '../kind';

const squares = z.number().min(0).max(16);
const spot = z.object({ label, x: squares, y: squares });

/** A map or a floor plan. Everything is counted in squares from the bottom left. */
export const map = diagramKind({
  schema: titled.extend({
    kind: z.literal('map'),
    across: squares.int().min(2),
    up: squares.int().min(2),
    /** What the side of one square stands for, such as "50 cm". */
    scale: label.optional(),
    grid: z.boolean().default(true),
    north: z.boolean().default(false),
    areas: z
      .array(spot.extend({ width: squares.positive(), height: squares.positive() }))
      .max(8)
      .default([]),
    places: z.array(spot).max(8).default([]),
    roads: z
      .array(z.object({ from: label, to: label, label: shortText.default('') }))
      .max(10)
      .default([]),
  }),
  lines: ({ across, up, scale, grid, north, areas, places, roads }) => [
    grid ? `A grid, ${across} squares across and ${up} up, counted from the bottom left` : 'A sketch map',
    scale && `The side of 1 square stands for ${scale}`,
    north && 'North is up',
    ...areas.map(
      ({ label, x, y, width, height }) =>
        said(label) +
        (grid ? `: ${countOf(width, 'square')} wide and ${height} high, from ${x} across and ${y} up` : ''),
    ),
    ...places.map(({ label, x, y }) => said(label) + (grid || north ? `: ${x} across and ${y} up` : '')),
    ...roads.map(({ from, to, label }) => `A line joins ${from} and ${to}${label && `: ${said(label)}`}`),
  ],
  faults: ({ across, up, scale, grid, areas, places, roads }) => [
    areas.length + places.length === 0 && 'The map is empty.',
    [...places, ...areas.map(({ x, y, width, height }) => ({ x: x + width, y: y + height }))].some(
      ({ x, y }) => x > across || y > up,
    ) && 'Something lies off the map.',
    areas.some((a) =>
      areas.some(
        (b) =>
          a !== b &&
          a.x < b.x + b.width &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height,
      ),
    ) && 'Two areas overlap.',
    roads.flatMap(({ from, to }) => [from, to]).some((end) => !places.some((place) => place.label === end)) &&
      'A road ends at a place that is not on the map.',
    !!scale && !grid && 'A scale needs the grid.',
  ],
});
