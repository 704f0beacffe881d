import type { SearchEntries } from '../catalogue/searchEntry';
import { jobRows } from './index/jobRows';
import { packPages } from './index/packPages';
import { qualificationRows } from './index/qualificationRows';
import { byTab, type Row, type SearchIndex, type WordIds } from './index/shapes';
import { skillRows } from './index/skillRows';
import { describedRows } from './meaning/describedRows';
import { UNDERSTOOD_WORDS } from './query/understoodWords';

/** Turns the catalogue into a vocabulary and the pages that a search reads. */
export function buildSearchIndex(entries: SearchEntries): SearchIndex {
  const met = new Map<string, number>();
  const idOf = (word: string) => met.get(word) ?? met.set(word, met.size).size - 1;
  // Most rows have no context, and share one empty list.
  const none: number[] = [];
  const idsOf: WordIds = (words) => (words.length > 0 ? words.map(idOf) : none);
  // Everyday words can be misspelt too, so the vocabulary has them even where no title does.
  for (const understood of Object.values(UNDERSTOOD_WORDS)) idsOf([...understood]);
  const drafts = {
    qualifications: qualificationRows(entries.qualifications, idsOf),
    jobs: jobRows(entries.jobs, idsOf),
    skills: skillRows(entries.skills, idsOf),
  };

  // Words were numbered as they were met. Sorted, the words with one prefix have neighbouring ids.
  const words = [...met.keys()].sort();
  const places = new Uint32Array(words.length);
  idsOf(words).forEach((id, place) => (places[id] = place));

  const spacedIn = makeSpacedFinder(words);
  const built = byTab((tab) => {
    const rows = drafts[tab];
    for (const row of rows) {
      renumber(row.words, places);
      renumber(row.context, places);
      row.family?.members.forEach((member) => renumber(member.words, places));
    }
    const described = describedRows(entries[tab], rows);
    const { pages, ...filing } = packPages(rows, described, words);
    return {
      pages,
      summary: {
        resultCount: entries[tab].length,
        counts: countResults(rows, words),
        ...filing,
        hasMeanings: described.length > 0,
        spaced: spacedIn(rows),
      },
    };
  });
  return {
    vocabulary: { v: 1, words, tabs: byTab((tab) => built[tab].summary) },
    pages: byTab((tab) => built[tab].pages),
  };
}

function renumber(ids: number[], places: Uint32Array): void {
  ids.forEach((id, at) => (ids[at] = places[id] ?? id));
}

/** Finds the neighbours in titles that spell another word of the vocabulary. */
function makeSpacedFinder(words: string[]): (rows: Row[]) => string[] {
  const ids = new Map(words.map((word, id) => [word, id]));
  const keyOf = (first = NaN, second = NaN) => first * words.length + second;
  const splits = new Map<number, string>();
  for (const word of words.filter((each) => /^[a-z]{4,}$/.test(each))) {
    for (let at = 1; at < word.length - 1; at += 1) {
      const [first, second] = [word.slice(0, at), word.slice(at)];
      if (ids.has(first) && ids.has(second))
        splits.set(keyOf(ids.get(first), ids.get(second)), `${first} ${second}`);
    }
  }
  return (rows) => {
    const found = new Set<string>();
    for (const { words: title } of rows) {
      for (let at = 1; at < title.length; at += 1) {
        const pair = splits.get(keyOf(title[at - 1], title[at]));
        if (pair) found.add(pair);
      }
    }
    return [...found];
  };
}

/** A result's rows are next to each other, so remembering the last result counts each one once. */
function countResults(rows: Row[], words: string[]): number[] {
  const counts = words.map(() => 0);
  const lastResult = words.map(() => -1);
  function count(ids: number[], result: number) {
    for (const id of ids) {
      if (lastResult[id] !== result) counts[id] = (counts[id] ?? 0) + 1;
      lastResult[id] = result;
    }
  }
  for (const row of rows) {
    count(row.words, row.result);
    count(row.context, row.result);
  }
  return counts;
}
