import { MEANING_TOKEN } from '../index/shapes';
import type { Reader } from '../query/terms';
import type { Finder } from '../rank/findHits';
import { ideasIn, type Description } from './ideas';
import { tallySenses, tallyWords, weighed } from './tally';
import { phrasesOf } from './topics';

/** They put a description's score on the same scale as a name's. */
const WEIGHT = { base: 0.35, answered: 0.75, covered: 0.2, confirmed: 0.7, standing: 0.5 };
const LEAST_COVERED = 0.3;
/** Rows that score this far under the best are left out. */
const WIDEST_GAP = 0.6;

/** Adds the results whose descriptions, tasks and skills answer the words. `lift` is added to their scores. */
export async function findByMeaning(
  finder: Finder,
  description: Description,
  reader: Reader,
  { leastScore, lift }: { leastScore: number; lift: number },
) {
  const shelf = finder.lexicon.hasMeanings && (await finder.fetchShelf(MEANING_TOKEN));
  if (!shelf) return;
  const { rows, topics } = shelf;
  const { ideas: heard, corrections } = ideasIn(description, reader, topics);
  const ideas = weighed(heard, topics);
  const { answered, covered, needs } = tallyWords(ideas, topics);
  const confirmed = tallySenses(ideas, topics);

  const scored = [];
  let best = 0;
  for (let place = 0; place < rows.length; place += 1) {
    const fit = covered[place] ?? 0;
    const row = fit >= LEAST_COVERED && rows[place];
    if (!row) continue;
    const score =
      WEIGHT.base +
      lift +
      WEIGHT.answered * (answered[place] ?? 0) +
      WEIGHT.confirmed * (confirmed[place] ?? 0) +
      fit * (WEIGHT.covered + WEIGHT.standing * row.standing);
    best = Math.max(best, score);
    if (score >= Math.max(leastScore, best - WIDEST_GAP)) scored.push({ row, score, fit, place });
  }

  const reading = { terms: [], penalty: 0, corrections };
  const needed = ideas.filter(({ optional }) => !optional).length;
  for (const { row, score, fit, place } of scored.filter((hit) => hit.score >= best - WIDEST_GAP)) {
    const partial = (needs[place] ?? 0) < needed;
    // The qualifications on one subject share their phrases, so another subject gets a turn among the first.
    const likeness = phrasesOf(row).join() || (partial ? fit : answered[place]);
    finder.shortlist.add({ row, score, fit, reading, partial, likeness });
  }
}
