import type { Level } from '@stepwell/domain/catalogue/levels';
import type { Sector } from '@stepwell/domain/catalogue/sectors';
import { usualLevelOfIsco } from '../jobs/isco';
import type { Occupation } from '../model';
import { weighted, type WeightedTerms } from './termIndex';

/** What a qualification is about, and for whom. */
export interface Subject {
  terms: WeightedTerms;
  level: number;
  sector: Sector;
}

/** Words that any qualification's title may carry, whatever it teaches. */
const FILLER =
  /\b(principles?|understand(ing)?|introduct\w+|skills?|stud(y|ies)|practices?|practical|knowledge|awareness|competenc\w+|advanced|basics?|essentials?|fundamentals?|foundations?|intermediate|applied|general|profession\w*|practitioners?|vocational|occupations?|specialists?|industr(y|ies)|sector|techniques?|theory|underpinning|refresher|short course|core|related|associated|settings?|prepar(ing|ation) (to|for)|work(ing|place)?|extended|graded?|examinations?|units|pathway|technical|providing|contemporary)\b/gi;
/** Where the subject ends and its setting begins, as in "Food Safety for Retail". */
const SETTING = /\s(?:for|in|within|at)\s.*|\(.*/i;
const BRACKETED_CODE = /\([A-Z]+[-\d]*\)/g;
const SETTING_WEIGHT = 0.5;

export function subjectTerms(subject: string): WeightedTerms {
  const words = subject.replace(BRACKETED_CODE, '').replace(FILLER, '').trim();
  const terms = weighted([words.replace(SETTING, ''), 1], [words, SETTING_WEIGHT]);
  return terms.size > 0 ? terms : weighted([subject, 1]);
}

export function levelNumber(level: Level): number {
  if (level === 'entry') return 0;
  return level === '1/2' ? 2 : Number(level);
}

const MIDDLE_LEVEL = 3;

export function usualLevel({ level, isco }: Occupation): number {
  return level ? levelNumber(level) : (usualLevelOfIsco(isco ?? '') ?? MIDDLE_LEVEL);
}

/** From 0 to 1. Work that is far above a learner's level suits them less than work that is below it. */
export function levelFit(learner: number, work: number): number {
  const above = work - Math.max(learner, 1.5);
  return above > 0 ? Math.max(0.3, 1 - 0.05 * above - 0.025 * above ** 2) : 1 + 0.06 * above;
}

/** Pairs of sectors whose work overlaps. */
const NEIGHBOURS = new Set([
  '1-2',
  '1-7',
  '1-8',
  '1-11',
  '1-13',
  '2-3',
  '2-4',
  '4-5',
  '4-6',
  '4-7',
  '4-9',
  '6-9',
  '6-15',
  '7-8',
  '7-15',
  '11-15',
]);
/** Preparation for life and work, which has tasters of every trade. */
const ANY_WORK: Sector = 14;

export function sectorFit(learner: Sector, work: Sector): number {
  if (learner === work) return 1;
  return learner === ANY_WORK || NEIGHBOURS.has(`${Math.min(learner, work)}-${Math.max(learner, work)}`)
    ? 0.8
    : 0.55;
}
