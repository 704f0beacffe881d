import { z } from 'zod';
import { careerSchema } from '../careers/published';
import { idSchema } from '../core/fields';
import { courseAboutSchema, coverageSchema } from '../courses/listing';
import { availabilitySchema } from './availability';
import { sourceCreditSchema } from './credit';
import { fundingOfferSchema } from './funding';
import { goalKeySchema, goalSchema, goalSkillSchema, skillNotesSchema } from './goal';
import { TIERS } from './goalRef';
import { occupationDemandSchema, occupationPaySchema } from './labourMarket';
import { levelSchema } from './levels';
import { sectorSchema } from './sectors';
import { studyTermsSchema } from './studyTerms';

/** Enough to list a goal and open it. */
export const goalLinkSchema = goalKeySchema.extend({
  title: z.string(),
  /** "Job", or the kind of qualification, such as "GCSE" or "Diploma". */
  kind: z.string(),
  level: levelSchema.nullable(),
  sector: sectorSchema,
  courseReady: z.boolean(),
  /** Its course teaches only part of it. */
  coversPart: z.boolean().optional(),
  courseSlug: idSchema.optional(),
});
export type GoalLink = z.infer<typeof goalLinkSchema>;

const links = z.array(goalLinkSchema);

/** One awarding body's version of a qualification. */
export const qualificationVersionSchema = z.object({
  goalRef: idSchema,
  officialTitle: z.string(),
  awardingBody: z.string(),
  /** With its slashes. Null where the source states no number. */
  qualNumber: z.string().nullable(),
  guidedHours: z.number().int().positive().nullable(),
  availability: availabilitySchema,
});
export type QualificationVersion = z.infer<typeof qualificationVersionSchema>;

const goalCourseSchema = coverageSchema.extend({ title: z.string(), ...courseAboutSchema.shape });
export type GoalCourse = z.infer<typeof goalCourseSchema>;

const sharedDetail = goalSchema.extend({
  /** The course, standard or occupations that the skills came from. */
  basisSources: z.array(z.string()),
  /** Only for a goal with no skills: the closest goals that have some. */
  nearest: links,
  /** Its built-in course, which is joined to it when it is read. */
  course: goalCourseSchema.optional(),
});

export const qualificationDetailSchema = sharedDetail.extend({
  ...qualificationVersionSchema.shape,
  goalType: z.literal('qualification'),
  level: levelSchema,
  kind: z.string(),
  /** The guided hours are the usual ones for this kind, not this qualification's own. */
  hoursAreTypical: z.boolean(),
  /** The whole family, this one included. Each goalRef keeps the chosen tier. */
  versions: z.array(qualificationVersionSchema),
  /** The tier whose skills are listed. A goalRef that names none gets the foundation tier. */
  tier: z.enum(TIERS).nullable(),
  tiers: z.array(z.object({ tier: z.enum(TIERS), goalRef: idSchema })),
  /** Past and future offers too: pass them through `fundingMayApply`. */
  funding: z.array(fundingOfferSchema),
  /** In the register's words, such as "Portfolio of Evidence". */
  assessmentMethods: z.array(z.string()).optional(),
  specificationUrl: z.string().optional(),
  terms: studyTermsSchema.nullish(),
  /** Only for one that takes no learners: the closest that do. */
  openInstead: links.optional(),
  leadsTo: links,
  nextLevel: links,
});
export type QualificationDetail = z.infer<typeof qualificationDetailSchema>;

export const jobDetailSchema = sharedDetail.extend({
  goalType: z.literal('job'),
  /** The occupation's main title. `title` is the one that the job was opened under. */
  occupationTitle: z.string(),
  /** A few of them. */
  otherTitles: z.array(z.string()),
  tasks: z.array(z.string()),
  /** How people get in, a paragraph for each way. */
  entryRoutes: z.array(z.string()),
  /** Lowest level first. */
  qualifications: links,
  /** Its code in the UK classification, or the first two or three digits where the sources are less sure. */
  soc: z.string().optional(),
  pay: occupationPaySchema.optional(),
  demand: occupationDemandSchema.optional(),
  /** Where its published text comes from. */
  credits: z.array(sourceCreditSchema).optional(),
  /** Its guide, which is joined to it when it is read. */
  career: careerSchema.optional(),
  /** The jobs that its guide leads to. With no guide, the nearest jobs that have one. */
  relatedJobs: links.optional(),
  /** The skills that its guide's list replaced. A learner may have ticked some. */
  listedSkills: z.array(goalSkillSchema).optional(),
});
export type JobDetail = z.infer<typeof jobDetailSchema>;

export const goalDetailSchema = z.discriminatedUnion('goalType', [
  qualificationDetailSchema,
  jobDetailSchema,
]);
export type GoalDetail = z.infer<typeof goalDetailSchema>;

export const skillDetailSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  keyPoints: skillNotesSchema.shape.keyPoints,
  category: z.string(),
  /** The first few of `jobCount`. */
  jobs: links,
  jobCount: z.number().int(),
  /** The first few of `qualificationCount`. */
  qualifications: links,
  qualificationCount: z.number().int(),
  /** Only for a skill that no goal uses: others of its group, so that it still leads somewhere. */
  relatedSkills: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type SkillDetail = z.infer<typeof skillDetailSchema>;
