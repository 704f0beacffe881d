import { rootOf } from '@stepwell/domain/core/stems';
import { memoized } from '../collections';

const GRAMMAR = new Set(
  `a an and are as at be by can etc for from how in including into is it its of on or other own such that the their
  them these they this through to use used using when where which while who with within you your`.split(
    /\s+/,
  ),
);

/** Words for one trade that share no root, and words whose root belongs to another trade. */
const TRADE_WORDS: [RegExp, string][] = [
  [/^engineer/, 'engineer'],
  [/^animat/, 'animation'],
  [/^physic(s|ist)/, 'physics'],
  [/^career/, 'career'],
  [/^car(es?|ers?|ing)$/, 'care'],
  [/^business/, 'business'],
  [/^warehous/, 'warehouse'],
  [/^productivity/, 'productivity'],
  [/^market(ing|er)/, 'marketing'],
  [/^(act(ing|ors?)|actress)$/, 'acting'],
  [/^personal$/, 'personal'],
  [/^accountab/, 'accountable'],
  [/^conditioning/, 'conditioning'],
  [/^counsell/, 'counsel'],
  [/^electric/, 'electric'],
  [/^carpent/, 'carpent'],
  [/^florist/, 'florist'],
  [/^therap/, 'therap'],
  [/^beaut/, 'beauty'],
  [/^pharmac/, 'pharmac'],
  [/^financ/, 'financ'],
  [/^photograph/, 'photograph'],
  [/^journalis/, 'journalism'],
  [/^music/, 'music'],
  [/^(cook|chef|culinary)(s|ing|ery)?$/, 'cook'],
  [/^(child(ren|rens|care|hood)?|paediatrics?)$/, 'child'],
  [/^math/, 'math'],
  [/^scien(ce|ti)/, 'science'],
  [/^(automotive|vehicles?)$/, 'vehicle'],
  [/^rail(ways?)?$/, 'rail'],
  [/^(gym|fitness)$/, 'fitness'],
  [/^(equine|equestrian|horses?)$/, 'horse'],
  [/^(canine|dogs?)$/, 'dog'],
  [/^arbor/, 'arbor'],
  [/^(patisserie|pastry)/, 'pastry'],
  [/^(brick|trowel)/, 'brick'],
  [/^lead(ers?|ing)$/, 'leader'],
  [/^(manag|leadership)/, 'manage'],
  [/^supervis/, 'supervise'],
  [/^instruct(ors?|ing)$/, 'instructor'],
  [/^reception/, 'reception'],
  [/^inspect/, 'inspect'],
  [/^survey/, 'survey'],
  [/^analy/, 'analyse'],
];

const termOf = memoized((word: string) =>
  GRAMMAR.has(word) ? null : (TRADE_WORDS.find(([pattern]) => pattern.test(word))?.[1] ?? rootOf(word)),
);

/** The distinct stems of a text's meaningful words, in order. */
export function termsOf(text: string): string[] {
  const terms: string[] = [];
  for (const word of text
    .replace(/\bIT\b/g, 'ICT')
    .toLowerCase()
    .replace(/make[ -]up/g, 'makeup')
    .match(/[a-z]{2,}/g) ?? []) {
    const term = termOf(word);
    if (term !== null && !terms.includes(term)) terms.push(term);
  }
  return terms;
}

/** For texts that are read many times, such as skills' names. */
export const rememberedTerms = memoized(termsOf);

/** Dice's coefficient: 1 for the same terms and 0 for none in common. */
export function overlap(first: readonly string[], second: readonly string[]): number {
  let shared = 0;
  for (const term of first) if (second.includes(term)) shared += 1;
  return shared && (2 * shared) / (first.length + second.length);
}
