import {
  jobDetailSchema,
  qualificationDetailSchema,
  qualificationVersionSchema,
  skillDetailSchema,
} from '@stepwell/domain/catalogue/detail';
import { goalSkillSchema, skillNotesSchema } from '@stepwell/domain/catalogue/goal';
import { idSchema } from '@stepwell/domain/core/fields';
import { z } from 'zod';

const syllabusSchema = z.object({
  skills: z.array(goalSkillSchema),
  /** Set for a tiered GCSE, whose `skills` are the foundation tier's. */
  higherTierSkills: z.array(goalSkillSchema).nullable(),
});
export type Syllabus = z.infer<typeof syllabusSchema>;

/** What an edition stores, by kind. Each record is read by its id. */
export const RECORD_SCHEMAS = {
  qualification: qualificationVersionSchema.extend({
    familyId: idSchema,
    funding: qualificationDetailSchema.shape.funding,
    assessmentMethods: qualificationDetailSchema.shape.assessmentMethods,
    specificationUrl: qualificationDetailSchema.shape.specificationUrl,
    /** Set where its exam board teaches different units from the rest of the family. */
    ownSyllabus: syllabusSchema.nullable(),
  }),
  family: qualificationDetailSchema
    .pick({
      title: true,
      description: true,
      kind: true,
      level: true,
      sector: true,
      basis: true,
      basisSources: true,
      builtInCourse: true,
      versions: true,
      leadsTo: true,
      nextLevel: true,
      nearest: true,
      openInstead: true,
    })
    .extend({ ...syllabusSchema.shape, typicalHours: z.number().int().positive().nullable() }),
  job: jobDetailSchema
    .omit({
      goalType: true,
      goalRef: true,
      occupationTitle: true,
      course: true,
      career: true,
      relatedJobs: true,
    })
    .extend({
      /** The guide that has taken this published job's place. */
      guideId: idSchema.optional(),
    }),
  skill: skillDetailSchema.extend(skillNotesSchema.shape),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export type CatalogueRecords = { [Kind in RecordKind]: Map<string, RecordOf<Kind>> };
