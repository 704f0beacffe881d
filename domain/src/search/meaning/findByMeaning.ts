import { MEANING_TOKEN } from '../index/shapes';
import type { Reader, Term } from '../query/terms';
import type { Finder } from '../rank/findHits';
import { pairsOf } from './describedRows';
import { ideasIn, type Idea, type Wording } from './ideas';
import { placeIn, strengthIn, type Topics } from './topics';

/** They put a description's score on the same scale as a name's. */
const WEIGHT = { base: 0.3, answered: 0.9, covered: 0.35, pairs: 0.3, standing: 0.6 };
const VAGUE_WORTH = 0.4;
/** The rarity given to a word that no description has. It cannot choose a row, but it makes every row less sure. */
const UNKNOWN_RARITY = 3;
/** Beyond this, a word is rare by chance, and must not outweigh all the others. */
const MOST_RARITY = 7;
const COVERING_STRENGTH = 0.33;
const LEAST_COVERED = 0.3;
/** Rows that score this far under the best are left out. */
const WIDEST_GAP = 0.45;

/** The rows that have every root of a wording, each as strongly as its weakest. */
function mentionsOf({ roots }: Wording, topics: Topics): number[] {
  return roots
    .map((root) => topics.get(root) ?? [])
    .reduce((shared, mentions) => {
      let at = 0;
      const both: number[] = [];
      for (const mention of shared) {
        while ((mentions[at] ?? Infinity) < placeIn(mention)) at += 1;
        const other = mentions[at] ?? Infinity;
        if (placeIn(other) === placeIn(mention)) both.push(Math.min(mention, other));
      }
      return both;
    });
}

function worthOf({ wordings, isVague }: Idea, topics: Topics, rowCount: number): number {
  const used = wordings.find((wording) => mentionsOf(wording, topics).length > 0);
  const rarity = used ? Math.log(1 + rowCount / mentionsOf(used, topics).length) : UNKNOWN_RARITY;
  return Math.min(MOST_RARITY, rarity) * (isVague ? VAGUE_WORTH : 1);
}

/** A passing mention covers only part of a word. */
const coverOf = (strength: number) => Math.min(1, strength / COVERING_STRENGTH);

/** For each row, the shares of the description that it answers well, touches at all, and has side by side. */
function tallyRows(ideas: Idea[], topics: Topics, rowCount: number) {
  const perRow = () => new Float32Array(rowCount);
  const [answered, covered, paired, best] = [perRow(), perRow(), perRow(), perRow()];
  const needs = new Uint8Array(rowCount);
  const worths = ideas.map((idea) => worthOf(idea, topics, rowCount));
  const total = worths.reduce((sum, worth) => sum + worth, 0);

  ideas.forEach(({ wordings, optional }, at) => {
    const share = (worths[at] ?? 0) / total;
    best.fill(0);
    for (const wording of wordings) {
      for (const mention of mentionsOf(wording, topics)) {
        const place = placeIn(mention);
        const before = best[place] ?? 0;
        const strength = Math.max(before, strengthIn(mention) * wording.quality);
        best[place] = strength;
        answered[place] = (answered[place] ?? 0) + share * (strength - before);
        covered[place] = (covered[place] ?? 0) + share * (coverOf(strength) - coverOf(before));
        if (before === 0 && !optional) needs[place] = (needs[place] ?? 0) + 1;
      }
    }
  });
  const pairs = pairsOf(ideas.map(({ root }) => root));
  for (const place of pairs.flatMap((pair) => topics.get(pair) ?? []).map(placeIn))
    paired[place] = (paired[place] ?? 0) + 1 / pairs.length;
  return { answered, covered, paired, needs };
}

/** Adds the results whose descriptions, tasks and skills answer the words. `lift` is added to their scores. */
export async function findByMeaning(
  finder: Finder,
  terms: Term[],
  reader: Reader,
  { leastScore, lift }: { leastScore: number; lift: number },
) {
  const shelf = finder.lexicon.hasMeanings && (await finder.fetchShelf(MEANING_TOKEN));
  if (!shelf) return;
  const { rows, topics } = shelf;
  const { ideas, corrections } = ideasIn(terms, reader, topics);
  const { answered, covered, paired, needs } = tallyRows(ideas, topics, rows.length);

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
      WEIGHT.pairs * (paired[place] ?? 0) +
      fit * (WEIGHT.covered + WEIGHT.standing * row.standing);
    best = Math.max(best, score);
    if (score >= Math.max(leastScore, best - WIDEST_GAP)) scored.push({ row, score, fit, place });
  }

  const reading = { terms: [], penalty: 0, corrections };
  const needed = ideas.filter(({ optional }) => !optional).length;
  for (const { row, score, fit, place } of scored.filter((hit) => hit.score >= best - WIDEST_GAP)) {
    const partial = (needs[place] ?? 0) < needed;
    finder.shortlist.add({ row, score, fit, reading, partial, likeness: partial ? fit : answered[place] });
  }
}
