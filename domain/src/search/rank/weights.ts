import { clamp, sumBy } from '../../core/numbers';
import type { SearchTab } from '../contract';
import type { Lexicon } from '../index/lexicon';
import type { Term } from '../query/terms';
import { wordSet } from '../text/words';

interface TabRanking {
  /** What a word is worth when it is only in the row's context. */
  context: number;
  /** For matching the last word, which in a job title says what the person is. */
  lastWord: number;
  /** Words that add little to a title, so that it is hardly further from the query for having them. */
  padding: ReadonlySet<string>;
}

export const RANKING: Record<SearchTab, TabRanking> = {
  qualifications: {
    context: 0.92,
    lastWord: 0,
    padding: wordSet(`
      principles understanding introduction introductory awareness skills studies practice knowledge
      operations services sector industry industries working work professional england rqf qcf nvq btec
      entry1 entry2 entry3 within techniques general aslevel access he
    `),
  },
  jobs: { context: 0.4, lastWord: 0.14, padding: wordSet('general registered qualified worker staff') },
  skills: {
    context: 0.62,
    lastWord: 0,
    padding: wordSet(`
      use using perform apply provide carry out conduct undertake ensure principles techniques methods
      understand understanding demonstrate work operate skills basic
    `),
  },
};

const PADDING_WEIGHT = 0.25;

/** "GCSE Biology" is as close to "biology" as a title can be. */
const KIND_WORDS = wordSet('gcse alevel tlevel functional');

/** How much each word of the vocabulary counts towards a title's length. */
export function titleWeights({ words, tab }: Lexicon): Float32Array {
  return Float32Array.from(words, ({ text }) => {
    if (KIND_WORDS.has(text)) return 0;
    return RANKING[tab].padding.has(text) ? PADDING_WEIGHT : 1;
  });
}

export const resultsWith = ({ matches }: Term) => sumBy(matches, ({ word }) => word.count);

/** In "prison officer", the subject matters more than the rank. */
export const GENERAL_WORDS = wordSet(`
  assistant officer instructor worker manager technician operator operative supervisor specialist
  driver fitter installer maker keeper coach teacher adviser engineer
  professional expert consultant coordinator practitioner staff person people man woman lady guy adult
  adults licence ticket card certificate certification diploma award degree nvq btec gcse alevel aslevel
  tlevel test advanced higher awareness introduction uk make making run running open doing
`);
const IMPORTANCE = { general: 0.3, commonest: 0.55, perRarity: 0.15 };

/** A word in a great many titles says less about what is wanted. */
export function importanceOf(term: Term, { resultCount }: Lexicon): number {
  if (term.optional) return 0;
  if (GENERAL_WORDS.has(term.text)) return IMPORTANCE.general;
  const rarity = IMPORTANCE.perRarity * Math.log((resultCount + 1) / (resultsWith(term) + 1));
  return clamp(rarity, IMPORTANCE.commonest, 1);
}
