import { z } from 'zod';
import { waysSchema } from '../careers/framework';
import { keyOf } from '../careers/vocabulary';
import { daysBetween, localDateSchema, type LocalDate } from '../core/dates';
import { idSchema } from '../core/fields';

/** The bands break where an age limit or a funding rule does. */
export const AGE_BANDS = {
  '17': { label: '17', youngest: 17 },
  '18': { label: '18', youngest: 18 },
  '19-20': { label: '19 or 20', youngest: 19 },
  '21-23': { label: '21 to 23', youngest: 21 },
  '24+': { label: '24 or over', youngest: 24 },
};

export interface Answer {
  label: string;
  /** The same answer, with the Scottish qualification of that level. */
  inScotland?: string;
  /** The level that it counts as. In English and maths, 3 is a GCSE pass, which some places ask for by name. */
  rank: number;
  /** Why it has to be confirmed. */
  doubt?: 'unknown' | 'overseas';
}

export const SUBJECT_ANSWERS = {
  gcsePass: {
    label: 'GCSE grade 4 to 9, or A* to C',
    inScotland: 'National 5 at A to C, or GCSE 4 to 9',
    rank: 3,
  },
  gcseLow: { label: 'GCSE grade 1 to 3, or D to G', inScotland: 'National 4, or GCSE 1 to 3', rank: 1 },
  functional2: { label: 'Functional Skills level 2', rank: 2 },
  functional1: { label: 'Functional Skills level 1', rank: 1 },
  overseas: { label: 'A qualification from another country', rank: 0, doubt: 'overseas' },
  none: { label: 'None of these yet', rank: 0 },
  unknown: { label: 'I don’t know', rank: 0, doubt: 'unknown' },
} satisfies Record<string, Answer>;

export const HIGHEST_ANSWERS = {
  none: { label: 'No qualifications yet', rank: 0 },
  level1: {
    label: 'A few GCSEs, or level 1',
    inScotland: 'National 4s, or a few National 5s or GCSEs',
    rank: 1,
  },
  level2: {
    label: 'Five GCSEs at grade 4 or C and above, or level 2',
    inScotland: 'Five National 5s or GCSEs at C and above',
    rank: 2,
  },
  level3: {
    label: 'A levels, a T Level or level 3',
    inScotland: 'Highers, Advanced Highers or A levels',
    rank: 3,
  },
  level4: { label: 'An HNC, HND or foundation degree', rank: 4 },
  degree: { label: 'A degree or higher', rank: 6 },
  overseasSchool: { label: 'I finished school in another country', rank: 2, doubt: 'overseas' },
  overseasDegree: { label: 'A degree from another country', rank: 6, doubt: 'overseas' },
  unknown: { label: 'I don’t know', rank: 0, doubt: 'unknown' },
} satisfies Record<string, Answer>;

/** Every question can be skipped, so the date alone is a whole starting point. */
export const startingPointSchema = z.object({
  statedOn: localDateSchema,
  age: keyOf(AGE_BANDS).nullable().default(null),
  nation: waysSchema.shape.nations.keyType.default('england'),
  english: keyOf(SUBJECT_ANSWERS).default('unknown'),
  maths: keyOf(SUBJECT_ANSWERS).default('unknown'),
  highest: keyOf(HIGHEST_ANSWERS).default('unknown'),
  /** A GCSE pass in science. Few routes need it, so it is null until one does and the learner says. */
  science: z.boolean().nullable().default(null),
  /** Named qualifications and licences, by milestone id. */
  holds: z.array(idSchema).max(50).default([]),
  needsToEarn: z.boolean().default(false),
});
export type StartingPoint = z.infer<typeof startingPointSchema>;

/** Someone who gave no age is promised no young person's funding, and is not told to wait. */
export const statedAge = ({ age }: StartingPoint) => AGE_BANDS[age ?? '24+'].youngest;

const DAYS_IN_MONTH = 365 / 12;

/** The youngest that the learner can be today. */
export function ageInMonths(start: StartingPoint, today: LocalDate): number {
  return statedAge(start) * 12 + Math.max(0, Math.floor(daysBetween(start.statedOn, today) / DAYS_IN_MONTH));
}
