import { z } from 'zod';
import { availabilitySchema } from '../../catalogue/availability';
import { levelSchema, type Level } from '../../catalogue/levels';
import { sectorSchema, type Sector } from '../../catalogue/sectors';
import { formatVersion } from '../../core/fields';
import { searchTabSchema, type SearchTab } from '../contract';

/** Places in the vocabulary's sorted list of words. */
const wordIdsSchema = z.array(z.number());

export const memberSchema = z.object({
  id: z.string(),
  officialTitle: z.string(),
  guidedHours: z.number().nullable(),
  words: wordIdsSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** One name of one result, with all that is needed to filter, rank and show it. */
export const rowSchema = z.object({
  /** Rows with the same number are one family, occupation or skill. Only the best of them is shown. */
  result: z.number(),
  id: z.string(),
  title: z.string(),
  /** An occupation's main title, on the rows for its other titles. */
  mainTitle: z.string().optional(),
  kind: z.string(),
  level: levelSchema.nullable(),
  sector: sectorSchema.nullable(),
  courseReady: z.boolean(),
  /** How likely it is to be meant, whatever the query. Added to the score. */
  standing: z.number(),
  words: wordIdsSchema,
  /** Words that find it but are not in its name, such as an awarding body. */
  context: wordIdsSchema,
  family: z
    .object({ availability: availabilitySchema, bodies: z.number(), members: z.array(memberSchema) })
    .optional(),
  /** Only on the rows that are found by meaning: five lists of roots, strongest first, then its plain phrases. */
  about: z.array(z.string()).optional(),
});
export type Row = z.infer<typeof rowSchema>;

/** A run of prefix tokens that share a page, or one token that fills several. It is read as a whole. */
const shelfSchema = z.object({ firstToken: z.string(), pageCount: z.number() });
export type Shelf = z.infer<typeof shelfSchema>;

export const vocabularySchema = z.object({
  v: formatVersion(1),
  words: z.array(z.string()),
  tabs: z.record(
    searchTabSchema,
    z.object({
      resultCount: z.number(),
      /** For each word, how many of the tab's results have it. */
      counts: z.array(z.number()),
      shelves: z.array(shelfSchema),
      /** The words that are too common to have all of their rows filed under them. */
      crowded: wordIdsSchema.default([]),
      hasMeanings: z.boolean().default(false),
      /** Neighbours in some title that are also written as one word, such as "e commerce". */
      spaced: z.array(z.string()).default([]),
    }),
  ),
});
export type Vocabulary = z.infer<typeof vocabularySchema>;

export interface IndexPage {
  prefixTokens: string[];
  rows: Row[];
}

export interface SearchIndex {
  vocabulary: Vocabulary;
  pages: Record<SearchTab, IndexPage[]>;
}

/** Gives each word its id. */
export type WordIds = (words: string[]) => number[];

/** With the edition's pointer and its vocabulary, a cold function reads at most ten documents. */
export const MAX_PAGES_A_SEARCH = 8;

export const PREFIX_LENGTH = 4;
export const wordToken = (word: string) => word.slice(0, PREFIX_LENGTH);
// No word starts with #, so these never meet a word's token.
export const numberToken = (number: string) => `#number:${wordToken(number)}`;
export const sectorToken = (sector: Sector) => `#sector:${sector}`;
export const MEANING_TOKEN = '#meaning';
export const levelToken = (level: Level) => `#level:${level}`;

export function byTab<T>(make: (tab: SearchTab) => T): Record<SearchTab, T> {
  return { qualifications: make('qualifications'), jobs: make('jobs'), skills: make('skills') };
}
