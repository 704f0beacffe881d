import type { SearchTab } from '../contract';
import type { Lexicon } from './lexicon';
import { MAX_PAGES_A_SEARCH, type Row, type Shelf } from './shapes';

/** Reads the rows of the first `count` pages that list a prefix token. */
export type ReadPages = (tab: SearchTab, token: string, count: number) => Promise<Row[]>;

interface OpenShelf {
  rows: Row[];
  /** By word id, for the words that are filed on this shelf. */
  rowsWith: Map<number, Row[]>;
}

/** Null when the index has no such token, or the search has used all the pages that it may. */
export type FetchShelf = (token: string) => Promise<OpenShelf> | null;

const pagesIn = ({ pageCount }: Shelf) => Math.min(pageCount, MAX_PAGES_A_SEARCH);

function openShelf(rows: Row[], shelf: Shelf, lexicon: Lexicon): OpenShelf {
  const [first, end] = lexicon.wordIdsOn(shelf);
  const lists = Array.from({ length: end - first }, (): Row[] => []);
  for (const row of rows) {
    for (const id of row.words) if (id >= first && id < end) lists[id - first]?.push(row);
    for (const id of row.context) if (id >= first && id < end) lists[id - first]?.push(row);
  }
  return { rows, rowsWith: new Map(lists.map((list, place) => [first + place, list])) };
}

/** Keeps the `capacity` most recently used pages. Returns a way to begin one search's reading. */
export function makeShelfCache(readPages: ReadPages, capacity: number): (lexicon: Lexicon) => FetchShelf {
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

  return (lexicon) => {
    // Cached pages count too, so that the results never depend on what happens to be cached.
    const used = new Map<Shelf, Promise<OpenShelf>>();
    let pagesLeft = MAX_PAGES_A_SEARCH;
    return (token) => {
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
