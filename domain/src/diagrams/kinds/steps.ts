import { z } from 'zod';
import { diagramKind, label, titled } from '../kind';

export const steps = diagramKind({
  schema: titled.extend({
    kind: z.literal('steps'),
    steps: z
      .array(z.object({ label, detail: z.string().max(140).optional() }))
      .min(2)
      .max(7),
    /** The last step leads back to the first. */
    cycle: z.boolean().default(false),
  }),
  lines: (diagram) => [
    ...diagram.steps.flatMap(({ label, detail }, place) => [`Step ${place + 1}: ${label}`, detail]),
    diagram.cycle && 'Then it starts again',
  ],
});
