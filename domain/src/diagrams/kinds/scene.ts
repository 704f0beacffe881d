import { z } from 'zod';
import { diagramKind, titled } from '../kind';
import { itemsOf, placedThings, sceneItemSchema } from '../scene/slots';

const backdrop = z.enum(['kitchen', 'site', 'office', 'warehouse', 'home', 'nursery', 'shop']);
export type Backdrop = z.infer<typeof backdrop>;

const PLACES: Record<Backdrop, string> = {
  kitchen: 'a kitchen',
  site: 'a building site',
  office: 'an office',
  warehouse: 'a warehouse',
  home: 'a room in a home',
  nursery: 'a nursery',
  shop: 'a shop',
};

export const scene = diagramKind({
  schema: titled.extend({
    kind: z.literal('scene'),
    backdrop,
    things: z.array(sceneItemSchema).min(1).max(12),
  }),
  lines: (diagram) => [
    `A picture of ${PLACES[diagram.backdrop]}`,
    ...placedThings(diagram).flatMap(({ words, where, note }) => [`${words}: ${where}`, note]),
  ],
  faults(diagram) {
    const wanted = itemsOf(diagram.things).map(({ thing }) => thing);
    const placed = placedThings(diagram).map(({ thing }) => thing);
    return [
      new Set(wanted).size < wanted.length && 'A thing is in the scene twice.',
      ...wanted.map(
        (thing) =>
          !placed.includes(thing) &&
          `No free slot suits ${thing}. The wall, the back and the front each hold 4. Doors and table things need the back, and flat things need the front.`,
      ),
    ];
  },
});
