import type { Entry, Framework } from '../careers/framework';
import type { Guide } from '../careers/guide';
import type { LocalDate } from '../core/dates';
import { countOf } from '../core/wording';
import { resolveStep } from './steps';

/** To two figures, because a median or a fee is no more exact than that for one person. */
export const roughPounds = (amount: number) => `£${Number(amount.toPrecision(2)).toLocaleString('en-GB')}`;

/** "2 weeks", "9 months", "5½ years". */
export function lengthInWords(months: number): string {
  if (months < 1) return countOf(Math.max(1, Math.round(months * 4)), 'week');
  if (months < 21 && Math.round(months) !== 12) return countOf(Math.round(months), 'month');
  const halfYears = Math.round(months / 6);
  return halfYears % 2 === 0 ? countOf(halfYears / 2, 'year') : `${(halfYears - 1) / 2}½ years`;
}

/** When a route of this length would end. */
export function arrivalInWords(months: number, today: LocalDate): string {
  if (months === 0) return 'ready now';
  if (months < 12) return `in about ${lengthInWords(months)}`;
  const [year = 0, month = 1] = today.split('-').map(Number);
  return `by about ${year + Math.floor((month - 1 + months) / 12)}`;
}

export const gradeInWords = (grade: string) => (grade.length === 1 ? `Grade ${grade}` : grade);

export const REAL_RESULTS = 'Results from outside Stepwell';

export function payInWords({ pay }: Guide, { funding }: Framework) {
  if (typeof pay === 'number') return { amount: roughPounds(pay), ...funding.pay.median };
  if ('group' in pay) return { amount: roughPounds(pay.group), ...funding.pay.group };
  const { from, to, source = funding.pay.range.source } = pay;
  return { amount: `${roughPounds(from)} to ${roughPounds(to)}`, label: funding.pay.range.label, source };
}

const LEVEL_NEEDS = { 2: 'Four or five GCSEs, or level 2', 3: 'A levels, or another level 3', 6: 'A degree' };

/** Empty when nothing is needed. */
export function entryInWords({ english, maths, science, level }: Entry): string[] {
  const subject = (name: string, need: Entry['maths']) =>
    need === 0 ? [] : [need === 'gcse' ? `${name}, GCSE grade 4` : `${name}, level ${need}`];
  return [
    ...subject('English', english),
    ...subject('Maths', maths),
    ...subject('Science', science ? 'gcse' : 0),
    ...(level === 0 ? [] : [LEVEL_NEEDS[level]]),
  ];
}

/** A job's licences, registration, checks and age limits, each marked as the law or as usual. */
export function needsOf(guide: Guide, framework: Framework) {
  return (['law', 'usual'] as const).flatMap((need) => {
    const ages = [
      guide.age[need] && `Be ${guide.age[need]} or over`,
      need === 'usual' && guide.age.upTo && `Be ${guide.age.upTo} or under when you join`,
    ];
    return [
      ...guide[need].map((ref) => resolveStep(ref, guide, framework)),
      ...ages.flatMap((title) => (title ? [{ id: null, title, detail: null, link: null }] : [])),
    ].map(({ id, title, detail, link }) => ({ id, need, title, detail, link }));
  });
}
