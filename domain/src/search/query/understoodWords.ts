import { byTab } from '../index/shapes';
import { everydayWords } from '../names/everydayNames';
import { JOINING_WORDS } from '../text/words';
import { CHATTER } from './sentences';

/** The words that mean something in a query, whether or not any title has them. */
export const UNDERSTOOD_WORDS = byTab(
  (tab): ReadonlySet<string> => new Set([...JOINING_WORDS, ...CHATTER, ...everydayWords(tab)]),
);
