import { z } from 'zod';
import {
  ageSchema,
  checkedSchema,
  entrySchema,
  monthsSchema,
  sentenceSchema,
  slugSchema,
  standardCodeSchema,
  stepFactsSchema,
  stepTypeSchema,
  wayKindSchema,
} from './framework';
import { CONDITIONS, FIELDS, INTERESTS, JOB_ICONS, keyOf } from './vocabulary';

/** A step that is particular to one job. What it leaves out comes from its type. */
export const ownStepSchema = stepFactsSchema.partial().extend({
  type: stepTypeSchema,
  title: stepFactsSchema.shape.title,
  /** Lets the guide name the step elsewhere, and keeps learners' ticks when its title changes. */
  id: slugSchema.optional(),
  standard: standardCodeSchema.optional(),
  partTime: z.boolean().optional(),
  /** Full time with no pay, where its type would fit around a job. */
  unpaid: z.boolean().optional(),
  /** Licences and checks that are gained during this step, with no more time or cost. */
  includes: z.array(slugSchema).optional(),
  taughtBy: z.array(slugSchema).optional(),
});
export type OwnStep = z.infer<typeof ownStepSchema>;

const stepRefSchema = z.union([slugSchema, ownStepSchema]);
export type StepRef = z.infer<typeof stepRefSchema>;

const waySchema = z.strictObject({
  kind: wayKindSchema,
  /** Only for a second way of the same kind. */
  id: slugSchema.optional(),
  name: z.string().max(44).optional(),
  note: sentenceSchema.optional(),
  entry: entrySchema.optional(),
  /** A job to reach first, and how long to do it for. */
  from: z.strictObject({ job: slugSchema, months: monthsSchema.int() }).optional(),
  steps: z.array(stepRefSchema).max(8).default([]),
  /** Few people get in this way, so being quick does not make it the best fit. */
  uncommon: z.boolean().default(false),
});
export type Way = z.infer<typeof waySchema>;

export const wayIdOf = (way: Way) => way.id ?? way.kind;

const pounds = z.number().int().min(10_000).max(250_000);

export const guideSchema = z.strictObject({
  id: slugSchema,
  title: z.string().min(1).max(50),
  /** Other names for the same occupation. */
  names: z.array(z.string().max(60)).min(1).max(14),
  field: keyOf(FIELDS),
  icon: z.enum(JOB_ICONS),
  soc: z.coerce.string().regex(/^[1-9]\d{3}$/, 'Write the four digits of a SOC 2020 code.'),
  /** The job's own median, its wider group's, or a range. A range with no source is the careers service's. */
  pay: z.union([
    pounds,
    z.strictObject({ group: pounds }),
    z.strictObject({ from: pounds, to: pounds, source: sentenceSchema.optional() }),
  ]),
  /** Why the best published figure would mislead if it stood alone. */
  payNote: sentenceSchema.optional(),
  inDemand: z.boolean().default(false),
  checked: checkedSchema,
  about: z.string().min(1).max(130),
  day: z.array(sentenceSchema).min(3).max(5),
  hours: z.string().regex(/^\d\d? to \d\d$/, 'Write the hours in a week, such as 37 to 45.'),
  conditions: z.array(keyOf(CONDITIONS)).min(3).max(10),
  interests: z.record(z.enum(INTERESTS), z.number().int().min(1).max(7)),
  /** Shared skills, the most important first. */
  skills: z.array(slugSchema).min(10).max(16),
  leadsTo: z.array(slugSchema).max(8),
  /** The built-in course that teaches the job's own skills. */
  taughtBy: z.array(slugSchema).default([]),
  /** Shared milestones that help, but that nobody requires. */
  prepare: z.array(slugSchema).max(3).default([]),
  age: z.strictObject({ law: ageSchema, usual: ageSchema, upTo: ageSchema }).partial().default({}),
  law: z.array(stepRefSchema).default([]),
  usual: z.array(stepRefSchema).default([]),
  /** The most usual first. */
  ways: z.array(waySchema).min(1).max(5),
});
export type Guide = z.infer<typeof guideSchema>;

/** A range is given by its middle. */
export function typicalPay({ pay }: Pick<Guide, 'pay'>): number {
  if (typeof pay === 'number') return pay;
  return 'group' in pay ? pay.group : (pay.from + pay.to) / 2;
}

/** The guides of the jobs that come before this one on any of its ways in. Its routes need them. */
export function guidesBefore(guide: Guide, guides: readonly Guide[]): Guide[] {
  const found = new Set<Guide>();
  const visit = ({ ways }: Guide) => {
    for (const { from } of ways) {
      const earlier = from && guides.find(({ id }) => id === from.job);
      if (!earlier || found.has(earlier)) continue;
      found.add(earlier);
      visit(earlier);
    }
  };
  visit(guide);
  return [...found];
}
