import type { About } from '../../catalogue/searchEntry';
import { rootOf } from '../../core/stems';
import { prominenceOf } from '../index/prominence';
import type { Row } from '../index/shapes';
import { remembering } from '../remembering';
import { keyWords } from '../text/words';
import { tellingWords } from './plainSpeech';

/** What one use of a word adds to the evidence that a result is about it. */
const EVIDENCE = { title: 5, shortGist: 3.5, gist: 2, detail: 1, background: 0.4 };
/** A gist of so few phrases has room only for what is central. */
const SHORT_GIST = 8;
/** The least evidence for each of a row's lists of roots, strongest first. */
const LEAST_EVIDENCE = [5, 3.5, 2, 1, 0];
/** However often a word comes up in passing, the result is not mainly about it. */
const MOST_FROM_BACKGROUND = 1.6;
const MOST_WEAK_ROOTS = 20;
/** Only the results that many people want have a gist. */
const WELL_KNOWN = 0.08;

/** A root, and the evidence for it in the row in hand. */
interface Root {
  text: string;
  evidence: number;
}

/** Gives a row's lists of roots, strongest first, and then each phrase of its gist. */
function makeDescriber() {
  const shared = remembering((text: string): Root => ({ text, evidence: 0 }));
  const rootFor = remembering((word: string) => shared(rootOf(word)));
  const rootsIn = remembering((text: string) => keyWords(text).map(rootFor));
  const phraseOf = remembering((text: string) => {
    const words = tellingWords(text);
    return { text: words.join(' '), roots: words.map(rootFor) };
  });

  return (title: string, { gist = [], detail = [], background = [] }: About): string[] => {
    const met: Root[] = [];
    function add(roots: Root[], amount: number, most = Infinity) {
      for (const root of roots) {
        if (root.evidence === 0) met.push(root);
        root.evidence = Math.min(most, root.evidence + amount);
      }
    }
    const phrases = gist.map(phraseOf);
    for (const text of background) add(rootsIn(text), EVIDENCE.background, MOST_FROM_BACKGROUND);
    for (const text of detail) add(rootsIn(text), EVIDENCE.detail);
    for (const { roots } of phrases)
      add(roots, phrases.length > SHORT_GIST ? EVIDENCE.gist : EVIDENCE.shortGist);
    add(rootsIn(title), EVIDENCE.title / Math.max(1, rootsIn(title).length / 2.5));

    const lists = LEAST_EVIDENCE.map((): string[] => []);
    for (const root of met) {
      lists[LEAST_EVIDENCE.findIndex((least) => root.evidence >= least)]?.push(root.text);
      root.evidence = 0;
    }
    lists.at(-1)?.splice(gist.length > 0 ? Infinity : MOST_WEAK_ROOTS);
    return [...lists.map((terms) => terms.join(' ')), ...phrases.map(({ text }) => text)];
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
