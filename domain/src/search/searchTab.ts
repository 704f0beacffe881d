import { singularOf } from '../core/stems';
import type { SearchRequest } from './contract';
import { levelToken, sectorToken } from './index/shapes';
import type { FetchShelf } from './index/shelves';
import { doerReadings } from './meaning/doers';
import { isDescription } from './meaning/isDescription';
import { findByMeaning } from './meaning/findByMeaning';
import { parseQuery, type ParsedQuery } from './query/parseQuery';
import { readingsOf } from './query/readings';
import type { QueryWord } from './query/sentences';
import type { Speller } from './query/speller';
import { typedTerms, type Reader, type Term } from './query/terms';
import {
  CONVINCING_SCORE,
  findByNumber,
  findListed,
  findWithEveryWord,
  findWithSomeWords,
  type Finder,
} from './rank/findHits';
import { correctionsFor } from './rank/present';
import { isChanceTitle } from './rank/scoreRows';
import { makeShortlist } from './rank/shortlist';
import { remembering } from './remembering';
import { isEnglish } from './text/english';
import { suitsLevel } from './text/levelPhrases';

/** One tab's tables. */
export type OpenTab = Pick<Finder, 'lexicon' | 'weights' | 'marks'> & { speller: Speller };

/** A real word is changed only for a title that then fits closely, and more so if no other word confirms it. */
const OVERRULING_SCORE = { amongOthers: 1.05, alone: 1.25 };
/** More words than this that mean something together are a description, so none of them is doubted. */
const LONGEST_NAME = 2;
/** Under this, a result has only a few of the words, so titles with some of them are added. */
const ACCIDENTAL_SCORE = 0.9;
/** Plain English words may describe a goal, unless a title fits them as well as this. */
const NAMED_SCORE = { qualifications: 1.3, jobs: 1.55, skills: 1.15 };

/** Few skills are described, so a loose fit among them is worse than a name with some of the words. */
const LEAST_MEANT = { qualifications: 0.6, jobs: 0.6, skills: 1.1 };

const OVER_CHANCE = 0.3;
/** A description that is answered this well is not worth another page of titles. */
const UNDERSTOOD_SCORE = 1.8;

const WHOLE_NUMBER_LENGTH = 8;
/** A whole number names one qualification, so nothing hides it. */
const UNFILTERED = { level: null, sector: null, includeWithdrawn: true, includeEndPoint: true };

const enoughFor = (words: QueryWord[]) => (words.length > 1 ? CONVINCING_SCORE : 0);

/** Looks by meaning, unless the titles that the words have matched show that they are a name. */
async function findIfDescribed(finder: Finder, terms: Term[], said: string[], reader: Reader): Promise<void> {
  const { tab } = finder.lexicon;
  const best = finder.shortlist.best();
  const isPlainEnglish = terms.every(({ text }) => isEnglish(text) || isEnglish(singularOf(text)));
  const isChance = isPlainEnglish && best !== null && (isDescription(said, tab) || isChanceTitle(best));
  if (!isChance && finder.shortlist.bestOnOffer() > (isPlainEnglish ? NAMED_SCORE[tab] : enoughFor(terms)))
    return;
  // Where the words name a withdrawn qualification, saying so is better than a loose fit.
  const isName = terms.length <= LONGEST_NAME && (best?.score ?? 0) > NAMED_SCORE[tab];
  const isSentence =
    isPlainEnglish && best !== null && tab !== 'skills' && terms.some(({ optional }) => optional);
  const leastScore = isName ? CONVINCING_SCORE : LEAST_MEANT[tab];
  await findByMeaning(finder, { terms, said }, reader, {
    leastScore,
    lift: isChance || isSentence ? OVER_CHANCE : 0,
  });
  if (tab === 'jobs' && finder.shortlist.bestOnOffer() < UNDERSTOOD_SCORE)
    await findWithEveryWord(finder, doerReadings(said, reader), NAMED_SCORE.jobs);
}

/** Loosens step by step until something convinces: by name, by meaning, with a real word doubted, by some words. */
async function findWords(finder: Finder, { words, said }: ParsedQuery, reader: Reader, isThorough: boolean) {
  const { best, bestOnOffer } = finder.shortlist;
  const bestScore = () => best()?.score ?? 0;
  const terms = typedTerms(words, reader);
  const readings = readingsOf(terms, reader);
  await findWithEveryWord(finder, readings, 0);
  if (reader.leeway === 'exact') return;

  const isNamed = bestScore() > enoughFor(words);
  await findIfDescribed(finder, terms, said, reader);
  if (isNamed || !isThorough) return;

  if (words.length <= LONGEST_NAME || bestScore() <= OVERRULING_SCORE.amongOthers) {
    const isAlone = words.filter(({ optional }) => !optional).length === 1;
    const leastScore = isAlone ? OVERRULING_SCORE.alone : OVERRULING_SCORE.amongOthers;
    const doubting: Reader = { ...reader, leeway: 'doubting' };
    await findWithEveryWord(finder, readingsOf(typedTerms(words, doubting), doubting), leastScore);
  }
  // Descriptions have no names of awarding bodies or products, so titles are the better guide to those.
  const hasProperName = words.some(({ text }) => !isEnglish(text) && reader.lexicon.find(text)?.count);
  if (bestOnOffer() <= (hasProperName ? CONVINCING_SCORE : ACCIDENTAL_SCORE))
    await findWithSomeWords(finder, readings);
}

async function findWithoutWords(
  finder: Finder,
  { query, tab, sector }: SearchRequest,
  { level }: ParsedQuery,
) {
  if (level !== null && tab === 'qualifications') {
    await findListed(finder, levelToken(level), (row) => suitsLevel(row.level, level));
  } else if (sector !== null && query.trim() === '') {
    await findListed(finder, sectorToken(sector), (row) => row.sector === sector);
  }
}

/** Every hit on one tab, best first. Unless it `isThorough`, it stops before the long shots. */
export async function searchTab(
  request: SearchRequest,
  { lexicon, speller, ...tables }: OpenTab,
  fetchShelf: FetchShelf,
  isThorough: boolean,
) {
  const leeway = request.exactWords ? 'exact' : 'usual';
  const reader: Reader = { lexicon, suggest: remembering(speller), leeway };
  const parsed = parseQuery(request.query, reader);
  const { words, level } = parsed;
  const number = request.tab === 'qualifications' ? parsed.number : null;
  const byWholeNumber = number?.length === WHOLE_NUMBER_LENGTH;
  const shortlist = makeShortlist(byWholeNumber ? { ...request, ...UNFILTERED } : request, level);
  const finder: Finder = { lexicon, ...tables, shortlist, inHand: new Set(), fetchShelf };

  if (number !== null) await findByNumber(finder, number);
  else if (words.length > 0) await findWords(finder, parsed, reader, isThorough);
  else await findWithoutWords(finder, request, parsed);

  const hits = shortlist.ranked();
  return {
    hits,
    words: number === null ? words : [],
    byWholeNumber,
    bestScore: shortlist.bestOnOffer(),
    corrections: hits[0] ? [...parsed.corrections, ...correctionsFor(hits[0])] : [],
    emptyBecause: shortlist.emptyBecause(),
  };
}
export type TabFindings = Awaited<ReturnType<typeof searchTab>>;

/** Searches again with some of the request changed, from the same allowance of pages. */
export type LookAgain = (changes: Partial<SearchRequest>) => Promise<TabFindings>;
