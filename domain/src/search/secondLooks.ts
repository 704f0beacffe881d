import { rootOf } from '../core/stems';
import type { SearchReply, SearchRequest, SearchTab } from './contract';
import type { Lexicon } from './index/lexicon';
import { namesStartingWith } from './names/everydayNames';
import { CONVINCING_SCORE } from './rank/findHits';
import { resultOf } from './rank/present';
import type { LookAgain, TabFindings } from './searchTab';
import { fold } from './text/words';

const MOST_GOALS = 3;
/** Above this tab's results, another tab's is shown only if it is good in itself, and clearly better. */
const ELSEWHERE = { leastScore: 1.35, leastLead: 0.25 };
const LONGEST_JOB_TITLE = 4;
const LIKELIEST_TABS: SearchTab[] = ['jobs', 'qualifications', 'skills'];

const isNamed = ({ hits: [first], bestScore }: TabFindings) =>
  bestScore > CONVINCING_SCORE && !first?.row.about;

/** "Nurse or IT support" and "maths and English" ask for two goals, which take turns. A title stays whole. */
export async function withEachGoal(whole: TabFindings, query: string, look: LookAgain): Promise<TabFindings> {
  const parts = query.split(whole.words.length === 2 ? / (?:or|and) /i : / or /i);
  if (parts.length < 2 || parts.length > MOST_GOALS || isNamed(whole)) return whole;
  const goals: TabFindings[] = [];
  for (const part of parts) goals.push(await look({ query: part }));
  if (goals.some(({ bestScore }) => bestScore <= CONVINCING_SCORE)) return whole;

  const inTurn = goals.flatMap(({ hits }) => [...hits.entries()]).sort(([a], [b]) => a - b);
  const seen = new Set<number>();
  const hits = inTurn.map(([, hit]) => hit).filter(({ row }) => seen.size < seen.add(row.result).size);
  if (hits.length === 0) return whole;
  const corrections = goals.flatMap((goal) => goal.corrections);
  const bestScore = Math.max(...goals.map((goal) => goal.bestScore));
  return { ...whole, hits, corrections, bestScore, emptyBecause: null };
}

/** Told from the vocabulary, which costs no read: a title ends in a word that jobs use more than qualifications do. */
function mayBeJobTitle(words: TabFindings['words'], lexiconOf: (tab: SearchTab) => Lexicon) {
  const last = words.at(-1);
  if (!last || words.length > LONGEST_JOB_TITLE) return false;
  const share = (on: SearchTab, text: string) =>
    (lexiconOf(on).find(text)?.count ?? 0) / lexiconOf(on).resultCount;
  return (
    share('jobs', last.text) > share('qualifications', last.text) &&
    words.every(({ text }) => share('jobs', text) > 0)
  );
}

/**
 * When nothing on this tab convinces, the best result of the likeliest other tab that knows every word.
 * A job whose very title was typed is shown in any case.
 */
export async function findElsewhere(
  { words, bestScore }: TabFindings,
  request: SearchRequest,
  lexiconOf: (tab: SearchTab) => Lexicon,
  look: LookAgain,
): Promise<SearchReply['elsewhere']> {
  if (words.length === 0 || request.offset > 0) return null;
  if (request.tab === 'qualifications' && mayBeJobTitle(words, lexiconOf)) {
    const [job] = (await look({ tab: 'jobs', exactWords: true })).hits;
    if (job && fold(job.row.title) === fold(request.query).trim())
      return { tab: 'jobs', result: resultOf(job, request.query) };
  }
  if (bestScore > CONVINCING_SCORE) return null;
  const knowsEveryWord = (tab: SearchTab) =>
    words.every(
      ({ text, optional }) =>
        optional || lexiconOf(tab).relativesOf(text).length + namesStartingWith(tab, rootOf(text)).length > 0,
    );
  const others = LIKELIEST_TABS.filter((tab) => tab !== request.tab);
  // A misspelt name or a description is most often a job's.
  const tab = others.find(knowsEveryWord) ?? others.find((other) => other === 'jobs');
  if (!tab) return null;
  const found = await look({ tab });
  const [hit] = found.hits;
  const leastScore = bestScore === 0 ? CONVINCING_SCORE : ELSEWHERE.leastScore;
  const isBetter = found.bestScore >= Math.max(leastScore, bestScore + ELSEWHERE.leastLead);
  return hit && isBetter && !hit.partial ? { tab, result: resultOf(hit, request.query) } : null;
}
