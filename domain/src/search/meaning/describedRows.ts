import type { About } from '../../catalogue/searchEntry';
import { rootOf } from '../../core/stems';
import { prominenceOf } from '../index/prominence';
import type { Row } from '../index/shapes';
import { remembering } from '../remembering';
import { keyWords } from '../text/words';

/** What one use of a word adds to the evidence that a result is about it. */
const EVIDENCE = { title: 5, gist: 2, detail: 1, background: 0.4 };
/** The least evidence for each of a row's lists of roots, strongest first. */
const LEAST_EVIDENCE = [5, 3.5, 2, 1, 0];
/** However often a word comes up in passing, the result is not mainly about it. */
const MOST_FROM_BACKGROUND = 1.6;
const MOST_WEAK_ROOTS = 20;
/** Only the results that many people want have a gist. */
const WELL_KNOWN = 0.08;

/** Each two neighbours as one term, in either order: "deliver babies" and "baby delivery". */
export function pairsOf(roots: string[]): string[] {
  return roots.slice(1).map((root, at) => [roots[at], root].sort().join('_'));
}

function makeDescriber() {
  const root = remembering(rootOf);
  const rootsIn = remembering((text: string) => keyWords(text).map(root));

  return (title: string, { gist = [], detail = [], background = [] }: About): string[] => {
    const evidence = new Map<string, number>();
    function add(terms: string[], amount: number, most = Infinity) {
      for (const term of terms) evidence.set(term, Math.min(most, (evidence.get(term) ?? 0) + amount));
    }
    for (const text of background) add(rootsIn(text), EVIDENCE.background, MOST_FROM_BACKGROUND);
    for (const text of detail) add(rootsIn(text), EVIDENCE.detail);
    for (const text of gist) add([...rootsIn(text), ...pairsOf(rootsIn(text))], EVIDENCE.gist);
    add(rootsIn(title), EVIDENCE.title / Math.max(1, rootsIn(title).length / 2.5));

    const lists = LEAST_EVIDENCE.map((): string[] => []);
    evidence.forEach((amount, term) =>
      lists[LEAST_EVIDENCE.findIndex((least) => amount >= least)]?.push(term),
    );
    lists.at(-1)?.splice(gist.length > 0 ? Infinity : MOST_WEAK_ROOTS);
    return lists.map((terms) => terms.join(' '));
  };
}

/** For each title that says what it is about, a copy of its row that holds the roots of those words. */
export function describedRows(entries: { about?: About }[], rows: Row[]): Row[] {
  const describe = makeDescriber();
  return rows.flatMap((row, place) => {
    const whole = entries[row.result]?.about;
    const about = rows[place - 1]?.result === row.result ? whole?.byTitle?.get(row.title) : whole;
    if (!about) return [];
    const family = row.family && {
      ...row.family,
      members: row.family.members.slice(0, 1).map((member) => ({ ...member, words: [] })),
    };
    // The members' titles are most of a family's size, so one stands for them all.
    return {
      ...row,
      words: [],
      context: [],
      family,
      standing: prominenceOf(false, row.standing, about.gist?.length ? WELL_KNOWN : 0),
      about: describe(row.title, about),
    };
  });
}
