import { z } from 'zod';
import { formatVersion } from '../core/fields';
import type { Positions } from '../core/geometry';
import { partIdsOf, type Palace } from './graph';

const storedSchema = z.object({
  v: formatVersion(1),
  places: z.array(z.tuple([z.string(), z.int32(), z.int32()])),
  seenIds: z.array(z.string()),
});

/** What the device remembers of the palace: where each concept was, and which parts have been shown. */
interface Visit {
  positions: Positions;
  seenIds: readonly string[];
}

export function writeVisit(palace: Palace, positions: Positions): string {
  return JSON.stringify({
    v: 1,
    places: [...positions].map(([id, { x, y }]) => [id, x, y]),
    seenIds: partIdsOf(palace),
  } satisfies z.infer<typeof storedSchema>);
}

/** A missing or damaged record, or one in another format, means that the palace is laid out afresh. */
export function readVisit(text: string | null): Visit {
  try {
    const { places, seenIds } = storedSchema.parse(JSON.parse(text ?? ''));
    return { positions: new Map(places.map(([id, x, y]) => [id, { x, y }])), seenIds };
  } catch {
    return { positions: new Map(), seenIds: [] };
  }
}
