import { z } from 'zod';
import { sumBy } from '../../core/numbers';
import { countOf } from '../../core/wording';
import { diagramKind, said, shortText, titled } from '../kind';

const MOST_COUNTERS = 100;

/** Rows, arrays, ten frames and pictograms. */
export const counters = diagramKind({
  schema: titled.extend({
    kind: z.literal('counters'),
    groups: z
      .array(
        z.object({
          count: z.number().min(0).max(MOST_COUNTERS).multipleOf(0.25),
          label: shortText.optional(),
          /** How many of them are crossed out. */
          crossed: z.number().int().min(0).default(0),
          /** How many to a row. */
          across: z.number().int().min(1).max(12).optional(),
        }),
      )
      .min(1)
      .max(6),
    /** The groups fill ten frames, one after another. */
    frames: z.boolean().default(false),
    /** What one counter stands for, such as "4 parcels". */
    each: shortText.optional(),
  }),
  lines: ({ groups, frames, each }) => [
    frames && 'Counters in frames of ten',
    each && `One counter stands for ${each}`,
    ...groups.map(({ count, label, crossed, across }, place) =>
      [
        `${said(label ?? `Group ${place + 1}`)}: ${countOf(count, 'counter')}`,
        across && `in rows of ${across}`,
        crossed && `with ${crossed} crossed out`,
      ]
        .filter(Boolean)
        .join(', '),
    ),
  ],
  faults: ({ groups, frames }) => [
    sumBy(groups, ({ count }) => count) > MOST_COUNTERS && `There is room for ${MOST_COUNTERS} counters.`,
    groups.some(({ count, crossed }) => crossed > count) && 'More counters are crossed out than there are.',
    frames &&
      groups.some(({ count, across }) => across || !Number.isInteger(count)) &&
      'Ten frames hold whole counters, in rows of five.',
  ],
});
