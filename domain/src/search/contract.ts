import { z } from 'zod';
import { availabilitySchema } from '../catalogue/availability';
import { levelSchema } from '../catalogue/levels';
import { sectorSchema } from '../catalogue/sectors';
import { defineCallable } from '../core/callable';
import { idSchema } from '../core/fields';

export const SEARCH_TABS = ['qualifications', 'jobs', 'skills'] as const;
export const searchTabSchema = z.enum(SEARCH_TABS);
export type SearchTab = z.infer<typeof searchTabSchema>;

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 300;
const MAX_OFFSET = 100_000;

/** Whether a request may be sent: two or more characters, or none and a sector to browse. */
export function canSearch(query: string, sector: number | null): boolean {
  const { length } = query.trim();
  return length >= MIN_QUERY_LENGTH || (length === 0 && sector !== null);
}

const searchRequestSchema = z
  .strictObject({
    query: z.string().max(MAX_QUERY_LENGTH, `Use up to ${MAX_QUERY_LENGTH} characters.`),
    tab: searchTabSchema,
    /** Levels 1 and 2 both include `1/2`. Skills have no level, so that tab ignores it. */
    level: levelSchema.nullable().default(null),
    sector: sectorSchema.nullable().default(null),
    includeWithdrawn: z.boolean().default(false),
    includeEndPoint: z.boolean().default(false),
    /** "Use my exact words": no spelling is corrected and no other name is tried. */
    exactWords: z.boolean().default(false),
    offset: z.number().int().min(0).max(MAX_OFFSET).default(0),
    limit: z.number().int().min(1).max(50).default(20),
  })
  .refine(({ query, sector }) => canSearch(query, sector), {
    path: ['query'],
    message: `Type at least ${MIN_QUERY_LENGTH} characters, or choose a sector.`,
  });
export type SearchRequest = z.output<typeof searchRequestSchema>;

const searchResultSchema = z.object({
  /** A qualification's or job's goalRef, or a skill's id. A family gives its best-matching member. */
  id: idSchema,
  /** What the learner sees: a qualification's short title, the job title that matched, or a skill's name. */
  title: z.string(),
  /** A qualification's full title, an occupation's main title, or a skill's name. */
  officialTitle: z.string(),
  /** Such as "GCSE" or "Diploma"; "Job" or "Apprenticeship"; or a skill's category. */
  kind: z.string(),
  level: levelSchema.nullable(),
  sector: sectorSchema.nullable(),
  guidedHours: z.number().nullable(),
  /** How many bodies award this family. 0 for jobs and skills. */
  awardingBodyCount: z.number().int(),
  availability: availabilitySchema,
  courseReady: z.boolean(),
  coversPart: z.boolean().optional(),
  courseSlug: idSchema.optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const searchReplySchema = z.object({
  results: z.array(searchResultSchema),
  /** Matches on all pages. */
  total: z.number().int(),
  /** The `offset` of the next page, or null on the last. */
  nextOffset: z.number().int().nullable(),
  /** For "Showing results for …". Null when no spelling was changed. */
  correctedQuery: z.string().nullable(),
  /** No result has every word, so these are the nearest. */
  partial: z.boolean(),
  /**
   * Why there are no results; null when there are some. `filters`: the level or sector removed them all.
   * `hidden`: only withdrawn qualifications or end-point assessments match.
   */
  emptyBecause: z.enum(['noMatch', 'filters', 'hidden']).nullable(),
  /** Another tab's best result, when it answers the query clearly better. Only on the first page. */
  elsewhere: z.object({ tab: searchTabSchema, result: searchResultSchema }).nullable().default(null),
});
export type SearchReply = z.infer<typeof searchReplySchema>;

/** Fails as `unavailable` until a catalogue has been imported. */
export const searchCatalogue = defineCallable({
  name: 'searchCatalogue',
  input: searchRequestSchema,
  output: searchReplySchema,
});
