import { z } from 'zod';
import { goalSkillSchema } from '../catalogue/goal';
import { TIERS } from '../catalogue/goalRef';
import { levelSchema } from '../catalogue/levels';
import { sectorSchema } from '../catalogue/sectors';
import { localDateSchema } from '../core/dates';
import { idSchema } from '../core/fields';

const words = z.string().min(1).max(400);
const wordsList = z.array(words).default([]);

/** What no app can give. */
const needsSchema = z.array(z.enum(['workplace', 'placement', 'practicalTraining'])).default([]);

export const coverageSchema = z.object({
  covers: z.enum(['all', 'part']),
  /** What the goal has that the course does not. */
  lacks: words.optional(),
  needs: needsSchema,
});
export type Coverage = z.infer<typeof coverageSchema>;

/** Some goals that a course teaches, and how much of them. */
export const servingSchema = coverageSchema.extend({
  /** Patterns for the whole of a qualification's short title. */
  qualifications: wordsList,
  /** With none, any kind. */
  kinds: wordsList,
  level: levelSchema,
  tier: z.enum(TIERS).optional(),
  /** Main titles. */
  jobs: wordsList,
});
export type Serving = z.infer<typeof servingSchema>;

/** All that joins a built-in course to the catalogue. It is small, since every catalogue call reads them all. */
export const courseListingSchema = z.object({
  slug: idSchema,
  title: z.string().min(1).max(80),
  description: words,
  level: levelSchema,
  sector: sectorSchema,
  /** What people call it when they search. */
  names: wordsList,
  needs: needsSchema,
  serves: z.array(servingSchema),
});
export type CourseListing = z.infer<typeof courseListingSchema>;

export const statementSchema = z.object({
  number: z.string().min(1).max(20),
  says: words,
  conceptIds: z.array(idSchema),
});

/** What a goal's page says about its built-in course. */
export const courseAboutSchema = z.object({
  /** Its concepts. */
  skills: z.array(goalSkillSchema.extend({ summary: z.string() })),
  syllabus: z.object({ title: words, statements: z.array(statementSchema) }).nullable(),
  sources: z.array(z.object({ title: words, publisher: words })).default([]),
  /** When its facts were last compared with its sources. */
  checkedOn: localDateSchema.nullable().default(null),
});
export type CourseAbout = z.infer<typeof courseAboutSchema>;
