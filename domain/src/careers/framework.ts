import { z } from 'zod';
import { localDateSchema } from '../core/dates';

export const slugSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use small letters, digits and hyphens.');
export const sentenceSchema = z.string().min(1).max(220);
export const monthsSchema = z.number().min(0).max(144);
const linkSchema = z.string().regex(/^https:\/\/\S+$/, 'Give a whole https address.');
export const ageSchema = z.number().int().min(16).max(70);
export const checkedSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Write a month, such as 2027-01.');
export const standardCodeSchema = z.string().regex(/^ST\d{4}$/, 'Write a code such as ST0152.');
export const qualNumberSchema = z
  .string()
  .regex(/^\d{3}\/\d{4}\/[\dX]$/, 'Write a number such as 601/4608/4.');

export const wayKindSchema = z.enum([
  'apprenticeship',
  'college',
  'tLevel',
  'university',
  'graduate',
  'shortCourse',
  'workingUp',
  'direct',
]);

export const stepTypeSchema = z.enum([
  'apprenticeship',
  'course',
  'tLevel',
  'degree',
  'postgraduate',
  'training',
  'paidTraining',
  'work',
  'volunteering',
  'portfolio',
  'exam',
  'check',
  'licence',
  'application',
]);

/** What a shared milestone states, and a guide's own step can state for itself. */
export const stepFactsSchema = z.strictObject({
  title: z.string().min(1).max(90),
  detail: sentenceSchema,
  months: monthsSchema,
  /** The next thing to do outside Stepwell. */
  action: sentenceSchema,
  link: linkSchema,
  /** One of the framework's `costs`. */
  cost: slugSchema,
  /** Roughly what the learner pays, in pounds. */
  fee: z.number().int().positive().optional(),
  level: z.number().int().min(1).max(8).optional(),
  number: qualNumberSchema.optional(),
  /** The youngest that anyone can start it. */
  age: ageSchema.optional(),
});

const sharedMilestoneSchema = stepFactsSchema.extend({
  kind: z.enum(['qualification', 'preparation', 'training', 'work', 'check', 'licence', 'application']),
  /** `spare` fits around a job. */
  time: z.enum(['paid', 'unpaid', 'spare']).default('spare'),
  /** It can be done during the milestones before it, once those in `after` are finished. */
  alongside: z.boolean().default(false),
  /** A check that a course makes before placements. Any other check waits for an employer. */
  forPlacements: z.boolean().optional(),
  after: z.array(slugSchema).default([]),
  /** Built-in courses, by folder. The first that exists teaches it. */
  taughtBy: z.array(slugSchema).default([]),
});
export type SharedMilestone = z.infer<typeof sharedMilestoneSchema>;

/** `gcse` is for the few places that refuse Functional Skills. */
const subjectNeedSchema = z.literal([0, 1, 2, 'gcse']);
export const entrySchema = z
  .strictObject({
    english: subjectNeedSchema,
    maths: subjectNeedSchema,
    science: z.boolean(),
    level: z.literal([0, 2, 3, 6]),
  })
  .partial();
export type Entry = Required<z.infer<typeof entrySchema>>;

/** From the cheapest to the dearest. */
export const COST_BANDS = ['free', 'mayBeFree', 'fee', 'loan'] as const;
const priceSchema = z.strictObject({ band: z.enum(COST_BANDS), label: z.string(), text: sentenceSchema });
export type Price = z.infer<typeof priceSchema>;

export const fundingSchema = z.strictObject({
  checked: checkedSchema,
  pay: z.record(
    z.enum(['median', 'group', 'range']),
    z.strictObject({ label: z.string(), source: z.string() }),
  ),
  costs: z.record(
    slugSchema,
    priceSchema.extend({
      link: linkSchema.optional(),
      /** The first that fits the learner replaces the price. */
      unless: z
        .array(
          priceSchema.extend({
            upToAge: ageSchema.optional(),
            belowLevel: z.number().optional(),
            fromLevel: z.number().optional(),
          }),
        )
        .default([]),
    }),
  ),
  /** The cost of a college course, by its level. */
  courseCosts: z.record(z.string(), slugSchema),
  /** Apprenticeships that the government has stopped paying for. */
  unfunded: z.array(
    z.strictObject({
      from: localDateSchema,
      text: sentenceSchema,
      standards: z.array(standardCodeSchema).default([]),
      level: z.number().optional(),
      fromAge: ageSchema.optional(),
    }),
  ),
});

const subjectRungsSchema = z.tuple([slugSchema, slugSchema, slugSchema]);

export const waysSchema = z.strictObject({
  wayKinds: z.record(
    wayKindSchema,
    z.strictObject({ name: z.string(), entry: entrySchema.optional(), upToAge: ageSchema.optional() }),
  ),
  entryByLevel: z.record(z.string(), entrySchema),
  stepTypes: z.record(stepTypeSchema, sharedMilestoneSchema),
  ladder: z.strictObject({
    /** Level 1, level 2 and the GCSE. */
    english: subjectRungsSchema,
    maths: subjectRungsSchema,
    science: slugSchema,
    under19: z.array(slugSchema),
    adult: z.array(slugSchema),
    unknown: slugSchema,
    overseas: slugSchema,
  }),
  everyRoute: z.strictObject({ skills: slugSchema, prepare: slugSchema, apply: slugSchema }),
  nations: z.record(
    z.enum(['england', 'scotland', 'wales', 'northernIreland']),
    z.strictObject({ name: z.string(), service: z.string(), link: linkSchema }),
  ),
});

export const milestonesSchema = z.record(slugSchema, sharedMilestoneSchema);

/** All that guides share. It is small enough for one document. */
export const frameworkSchema = waysSchema.extend({ milestones: milestonesSchema, funding: fundingSchema });
export type Framework = z.infer<typeof frameworkSchema>;
