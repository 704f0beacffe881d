import { stemmer } from 'stemmer';
import { memoized } from '../collections';

const GRAMMAR = new Set(
  `a an and are as at be by can etc for from how in including into is it its of on or other own such that the their
  them these they this through to use used using when where which while who with within you your`.split(
    /\s+/,
  ),
);

/** Words that the stemmer would join to an unrelated word, or part from a related one. */
const STEM_OVERRIDES: [RegExp, string][] = [
  [/^engineer/, 'engineer'],
  [/^animat/, 'animation'],
  [/^hospitality/, 'hospitality'],
  [/^physic(s|ist)/, 'physics'],
  [/^communit/, 'community'],
  [/^polic(y|ies)/, 'policy'],
  [/^officer/, 'officer'],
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

/** Porter's stem, less the ending that tells a trade from its worker: plumbing, plumber; joinery, joiner. */
const stem = memoized((word: string) => {
  if (GRAMMAR.has(word)) return null;
  const override = STEM_OVERRIDES.find(([pattern]) => pattern.test(word));
  if (override) return override[1];
  return stemmer(word)
    .replace(/(?<=.{3})(eri|er|ri|ist|e|i)$/, '')
    .replace(/y$/, '')
    .replace(/([^s])\1$/, '$1');
});

/** The distinct stems of a text's meaningful words, in order. */
export function termsOf(text: string): string[] {
  const terms: string[] = [];
  for (const word of text
    .replace(/\bIT\b/g, 'ICT')
    .toLowerCase()
    .replace(/make[ -]up/g, 'makeup')
    .match(/[a-z]{2,}/g) ?? []) {
    const term = stem(word);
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
