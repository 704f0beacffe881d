import { levelNumber } from '@stepwell/domain/catalogue/levels';
import type { Sector } from '@stepwell/domain/catalogue/sectors';
import { memoized } from '../collections';
import { usualLevelOfIsco } from '../jobs/isco';
import type { Occupation } from '../model';
import { rememberedTerms } from '../text/terms';
import { weighted, type WeightedTerms } from './termIndex';

/** What a qualification is about, and for whom. */
export interface Subject {
  terms: WeightedTerms;
  level: number;
  sector: Sector;
}

/** Words that any qualification's title may carry, whatever it teaches. */
const FILLER =
  /\b(principles?|understand(ing)?|introduct\w+|skills?|stud(y|ies)|practices?|practical|knowledge|awareness|competenc\w+|advanced|basics?|essentials?|fundamentals?|foundations?|intermediate|applied|general|profession\w*|practitioners?|vocational|occupations?|specialists?|industr(y|ies)|sector|techniques?|theory|underpinning|refresher|short course|core|related|associated|settings?|prepar(ing|ation) (to|for)|for employment in|work.based|work(ing|place)?|extended|graded?|examinations?|units|pathway|technical|providing|computerised|contemporary)\b/gi;
/** Where the subject ends and its setting begins, as in "Food Safety for Retail". */
const SETTING = /\s(?:for|in|within|at)\s.*|\(.*/i;
const BRACKETED_CODE = /\([A-Z]+[-\d]*\)/g;
const SETTING_WEIGHT = 0.5;

const withoutFiller = (subject: string) =>
  subject
    .replace(BRACKETED_CODE, '')
    .replace(FILLER, '')
    .replace(/^(\s|(for|in|the|of|to|an?)\b)+/i, '');

export function subjectTerms(subject: string): WeightedTerms {
  const words = withoutFiller(subject);
  const terms = weighted([words.replace(SETTING, ''), 1], [words, SETTING_WEIGHT]);
  return terms.size > 0 ? terms : weighted([subject, 1]);
}

/** The terms that say what a skill or subject is about. */
export const nameTerms = memoized((name: string) => {
  const terms = rememberedTerms(name.replace(BRACKETED_CODE, '').replace(FILLER, ''));
  return terms.length > 0 ? terms : rememberedTerms(name);
});

/** The separate subjects in a title such as "Law and Criminology", without its setting. */
export function subjectParts(subject: string): WeightedTerms[] {
  const parts = withoutFiller(subject)
    .replace(SETTING, '')
    .split(/,| and | & |\//i);
  return parts.map((part) => weighted([part, 1])).filter(({ size }) => size > 0);
}

const MIDDLE_LEVEL = 3;
const IN_CHARGE_LEVEL = 4;

export const usualLevel = memoized(({ level, isco, title }: Occupation): number => {
  const stated = level ? levelNumber(level) : (usualLevelOfIsco(isco ?? '') ?? MIDDLE_LEVEL);
  return /supervisor|manager/i.test(title) ? Math.max(stated, IN_CHARGE_LEVEL) : stated;
});

/** From 0 to 1. Work that is far above a learner's level suits them less than work that is below it. */
export function levelFit(learner: number, work: number): number {
  const above = work - Math.max(learner, 1.5);
  return above > 0 ? Math.max(0.3, 1 - 0.05 * above - 0.04 * above ** 2) : 1 + 0.06 * above;
}

/** For each sector, the higher-numbered ones whose work overlaps with its own. */
const NEIGHBOURS: Record<Sector, Sector[]> = {
  1: [2, 7, 8, 11, 13],
  2: [3, 4],
  4: [5, 6, 7, 9],
  6: [9, 15],
  7: [8, 15],
  11: [15],
};
/** Preparation for life and work, which has tasters of every trade. */
const ANY_WORK: Sector = 14;

export function sectorFit(learner: Sector, work: Sector): number {
  if (learner === work) return 1;
  return learner === ANY_WORK || NEIGHBOURS[Math.min(learner, work)]?.includes(Math.max(learner, work))
    ? 0.8
    : 0.55;
}
