import { z } from 'zod';
import { diagramKind, label, said, titled } from '../kind';
import { ABOUT, thingSchema } from '../scene/things';

/** A scene's things, large and with no backdrop: signs to name, or two ways to lift. */
export const pictures = diagramKind({
  schema: titled.extend({
    kind: z.literal('pictures'),
    things: z.array(thingSchema).min(1).max(6),
    labels: z.array(label).max(6).optional(),
  }),
  lines: ({ things, labels }) =>
    things.map((thing, place) => `${said(labels?.[place] ?? 'A picture')}: ${ABOUT[thing].words}`),
  faults: ({ things, labels }) => [
    labels && labels.length !== things.length && 'Give one label for each picture.',
  ],
});
