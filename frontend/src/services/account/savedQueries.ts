import { readAiStatus } from '@stepwell/domain/ai/consent';
import { jobDetailSchema } from '@stepwell/domain/catalogue/detail';
import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { courseOutlineSchema } from '@stepwell/domain/courses/outline';
import { membershipView, myTeamsView } from '@stepwell/domain/teams/views';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

/** A raw document, which is parsed, and so upgraded, each time that it is used. */
const raw = z.unknown();

/** Every query marked `keep`, by the start of its key, with the schema that upgrades its saved reply. */
const KEPT: [QueryKey, z.ZodType][] = [
  [['document'], raw],
  [['collection'], raw],
  [['predictorWeights'], raw],
  [['progress'], z.boolean()],
  [['ownJob'], jobDetailSchema.nullable()],
  [['jobTitle'], z.array(z.object({ goalRef: z.string(), title: z.string() }))],
  [['outline'], courseOutlineSchema],
  [['call', readAiStatus.name], readAiStatus.output],
  [['call', readCatalogue.name], readCatalogue.output],
  [['call', myTeamsView.name, { view: 'myTeams' }], myTeamsView.output],
  [['call', membershipView.name, { view: 'membership' }], membershipView.output],
];

export const schemaOfKept = (key: QueryKey) => KEPT.find(([start]) => partialMatchKey(key, start))?.[1];

/** A reply that cannot be read is left out, and is fetched again. The others stay. */
export function openSavedQueries(text: string): PersistedClient {
  const saved: PersistedClient = JSON.parse(text);
  const queries = saved.clientState.queries.flatMap((query) => {
    const { success, data } = (schemaOfKept(query.queryKey) ?? raw).safeParse(query.state.data);
    return success ? { ...query, state: { ...query.state, data } } : [];
  });
  return { ...saved, clientState: { ...saved.clientState, queries } };
}
