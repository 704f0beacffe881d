import { stemOf } from '../../core/stems';
import type { SearchTab } from '../contract';
import { JOINING_WORDS, wordSet } from '../text/words';
import { EMPTY_WORDS } from './plainSpeech';

/** Verbs that seldom start a title. "Design", "care" and "train" often do. */
const PLAIN_VERBS = new Set(
  [
    ...wordSet(`
      advise answer arrange bring buy carry catch check choose create decide dig draw drive explain feed find fix fly
      give grow help invent keep lay make mend organise protect put read run save sell send serve show solve speak
      stop talk teach tell treat wash watch write
    `),
  ].map(stemOf),
);

/** A title does without these between its words. */
const GRAMMAR = wordSet('a an the their your who that when why how what people up out off');

/** Whether the words have the shape of a sentence about some work, and not that of its name. */
export function isDescription(said: string[], tab: SearchTab): boolean {
  // A skill's own name is such a sentence.
  if (tab === 'skills') return false;
  const start = said.findIndex((word) => !EMPTY_WORDS.has(word) && !JOINING_WORDS.has(word));
  const [first, ...rest] = start < 0 ? [] : said.slice(start);
  if (!first || rest.length === 0) return false;
  // "Work as a nurse" and "train to be a vet" lead up to a name.
  if (/\b(?:as|be|become) an? (?!.*\b(?:who|that)\b)/.test(said.join(' '))) return false;
  // "Driving Goods Vehicles" is a qualification's title.
  const isVerb = PLAIN_VERBS.has(stemOf(first)) && (tab === 'jobs' || !first.endsWith('ing'));
  return isVerb || said.includes('my') || rest.some((word) => GRAMMAR.has(word));
}
