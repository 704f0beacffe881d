import { z } from 'zod';
import type { Framework } from '../careers/framework';
import { entryInWords } from '../routes/words';
import { takesNoLearners, type Availability } from './availability';
import { levelNumber, type Level } from './levels';

const costSchema = z.object({
  /** The cheapest case first, and the general one last. */
  cases: z.array(z.object({ label: z.string(), text: z.string() })),
  link: z.string().nullable(),
});

/** What a qualification usually needs at entry and costs, in England. */
export const studyTermsSchema = z.object({
  /** The month in which the facts were checked. */
  checked: z.string(),
  entry: z.array(z.string()),
  cost: costSchema.nullable(),
});
type StudyTerms = z.infer<typeof studyTermsSchema>;

/** The career guides' entry and funding facts, as an edition of the catalogue keeps them. */
export const studyRulesSchema = z.object({
  checked: z.string(),
  entryByLevel: z.record(z.string(), z.array(z.string())),
  costByLevel: z.record(z.string(), z.string()),
  costs: z.record(z.string(), costSchema),
});
export type StudyRules = z.infer<typeof studyRulesSchema>;

const NO_NEEDS = { english: 0, maths: 0, science: false, level: 0 } as const;

export function studyRulesOf({ funding, entryByLevel }: Framework): StudyRules {
  return {
    checked: funding.checked,
    entryByLevel: Object.fromEntries(
      Object.entries(entryByLevel).map(([level, needs]) => [level, entryInWords({ ...NO_NEEDS, ...needs })]),
    ),
    costByLevel: funding.courseCosts,
    costs: Object.fromEntries(
      Object.entries(funding.costs).map(([id, cost]) => [
        id,
        {
          cases: [...cost.unless, cost].map(({ label, text }) => ({ label, text })),
          link: cost.link ?? null,
        },
      ]),
    ),
  };
}

interface Studied {
  title: string;
  kind: string;
  level: Level;
  availability: Availability;
  guidedHours: number | null;
}

export const ENGLISH_OR_MATHS = /^(GCSE (English Language|Mathematics)$|Functional Skills (English|Math))/;
/** About three weeks of full-time study. */
const LONGEST_SHORT_COURSE = 100;
const HIGHEST_TAUGHT_LEVEL = 7;

const isShort = ({ kind, guidedHours }: Studied) =>
  kind.includes('Award') || (guidedHours ?? Infinity) <= LONGEST_SHORT_COURSE;
/** Music, dance and drama grades, which are taken with a private teacher. */
const isGradedExam = ({ title }: Studied) => /\bgrade(d exam| \d)/i.test(title);

function entryAndCost(goal: Studied, rules: StudyRules): [entry: string[], costId: string | undefined] {
  const level = Math.min(Math.max(levelNumber(goal.level), 1), HIGHEST_TAUGHT_LEVEL);
  const byLevel = rules.costByLevel[level];
  const usual = rules.entryByLevel[level] ?? ['No qualifications'];
  if (goal.availability === 'endPoint') return [['An apprenticeship with an employer'], 'apprenticeship'];
  if (ENGLISH_OR_MATHS.test(goal.title)) return [['A short assessment, to find your level'], 'basics'];
  if (goal.kind.includes('GCSE')) return [['No qualifications'], byLevel];
  if (/^AS? level$/.test(goal.kind)) return [['About five GCSEs at grade 4 or above', ...usual], byLevel];
  if (goal.kind === 'T Level') return [['Age 16 to 19', ...usual], 'free'];
  if (goal.kind === 'Access to HE') return [usual, 'access'];
  if (isGradedExam(goal)) return [['Skill at about the grade below'], 'own'];
  if (isShort(goal))
    return [
      [level > 2 ? 'Sometimes experience or an earlier certificate' : 'Often no qualifications'],
      'own',
    ];
  return [usual, byLevel];
}

/** Undefined for a qualification that nobody can start. */
export function studyTermsOf(goal: Studied, rules: StudyRules | undefined): StudyTerms | undefined {
  if (!rules || takesNoLearners(goal.availability)) return undefined;
  const [entry, costId = ''] = entryAndCost(goal, rules);
  return { checked: rules.checked, entry, cost: rules.costs[costId] ?? null };
}
