import { sumBy } from '../../core/numbers';
import type { SearchTab } from '../contract';
import { topicsOf, type Topics } from '../meaning/topics';
import type { Lexicon } from './lexicon';
import { MAX_PAGES_A_SEARCH, type Row, type Shelf } from './shapes';

/** Reads the rows of the first `count` pages that list a prefix token. */
export type ReadPages = (tab: SearchTab, token: string, count: number) => Promise<Row[]>;

interface OpenShelf {
  rows: Row[];
  /** The rows filed under a word whose words' `marks`, between them, have every `needed` bit. */
  rowsWith(id: number, marks: Uint32Array, needed: number): Row[];
  topics: Topics;
}

/** Null when the index has no such token, or the search has used all the pages that it may. */
export type FetchShelf = (token: string) => Promise<OpenShelf> | null;

/** Begins one search, whose allowance of pages is shared by all the tabs that it looks in. */
export type BeginReading = () => (lexicon: Lexicon) => FetchShelf;

const pagesIn = ({ pageCount }: Shelf) => Math.min(pageCount, MAX_PAGES_A_SEARCH);

function openShelf(rows: Row[], shelf: Shelf, lexicon: Lexicon): OpenShelf {
  const [first, end] = lexicon.wordIdsOn(shelf);
  const placesWith = Array.from({ length: end - first }, (): number[] => []);
  // Every row's words in one flat list, so that most rows are ruled out without being touched.
  const starts = new Uint32Array(rows.length + 1);
  const ids = new Uint32Array(sumBy(rows, ({ words, context }) => words.length + context.length));
  let filled = 0;
  rows.forEach(({ words, context }, place) => {
    for (const id of context.length > 0 ? words.concat(context) : words) {
      ids[filled++] = id;
      if (id >= first && id < end) placesWith[id - first]?.push(place);
    }
    starts[place + 1] = filled;
  });

  function rowsWith(id: number, marks: Uint32Array, needed: number): Row[] {
    const found: Row[] = [];
    for (const place of placesWith[id - first] ?? []) {
      let marked = 0;
      for (let at = starts[place] ?? 0; at < (starts[place + 1] ?? 0); at += 1)
        marked |= marks[ids[at] ?? 0] ?? 0;
      const row = (marked & needed) === needed && rows[place];
      if (row) found.push(row);
    }
    return found;
  }
  return { rows, rowsWith, topics: topicsOf(rows) };
}

/** Keeps the `capacity` most recently used pages. */
export function makeShelfCache(readPages: ReadPages, capacity: number): BeginReading {
  const cache = new Map<Shelf, Promise<OpenShelf>>();

  function read(shelf: Shelf, lexicon: Lexicon): Promise<OpenShelf> {
    let held = [...cache.keys()].reduce((total, each) => total + pagesIn(each), pagesIn(shelf));
    for (const oldest of cache.keys()) {
      if (held <= capacity) break;
      cache.delete(oldest);
      held -= pagesIn(oldest);
    }
    const opening = readPages(lexicon.tab, shelf.firstToken, pagesIn(shelf)).then((rows) =>
      openShelf(rows, shelf, lexicon),
    );
    // The caller gets the failure. The next search must try again.
    opening.catch(() => cache.delete(shelf));
    return opening;
  }

  return () => {
    // Cached pages count too, so that the results never depend on what happens to be cached.
    const used = new Map<Shelf, Promise<OpenShelf>>();
    let pagesLeft = MAX_PAGES_A_SEARCH;
    return (lexicon) => (token) => {
      const shelf = lexicon.shelfOf(token);
      if (!shelf) return null;
      if (!used.has(shelf) && pagesIn(shelf) <= pagesLeft) {
        const opening = cache.get(shelf) ?? read(shelf, lexicon);
        cache.delete(shelf);
        cache.set(shelf, opening);
        used.set(shelf, opening);
        pagesLeft -= pagesIn(shelf);
      }
      return used.get(shelf) ?? null;
    };
  };
}
