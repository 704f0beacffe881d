import { withoutSetting, type OccupationEntry } from '../../catalogue/searchEntry';
import { editCost } from '../text/editCost';
import { isEnglish } from '../text/english';
import { rootOf } from '../../core/stems';
import { keyWords } from '../text/words';
import type { Row, WordIds } from './shapes';
import { share, prominenceOf, tally } from './prominence';

const PROMINENCE = {
  mainTitle: 0.04,
  guide: 0.08,
  apprenticeship: 0.03,
  inverted: -0.1,
  /** The ONS index keeps every title that a census has ever met, such as "Toother". */
  obscure: -0.3,
  widelyUsed: 0.12,
  typical: 0.04,
};
const CONTEXT_WORDS = 15;
const COMMON_WORD = 5;

interface Name {
  title: string;
  /** They end with the one that says what the person is. */
  words: string[];
  isInverted: boolean;
}

/** As in "Director of sales" and "Manager (sales)". */
const QUALIFIER_LAST = /^(?:(.+?) (?:\(|of |in |for )|(?:in|at|on|to) )(.+)/i;

function nameOf(title: string): Name {
  const plain = title.replace(QUALIFIER_LAST, '$2 $1');
  return { title, words: keyWords(plain), isInverted: plain !== title };
}

/** A guide's job is the likeliest meaning of a title that has several, so it needs no setting to be found. */
function namesOf({ title, otherTitles, source }: OccupationEntry, guideTitles: Set<string>): Name[] {
  const withSettings =
    source === 'own' ? otherTitles.filter((each) => !guideTitles.has(withoutSetting(each))) : [];
  const bare = withSettings.map((each) => ({ ...nameOf(withoutSetting(each)), title: each }));
  return [...[title, ...otherTitles].map(nameOf), ...bare.filter(({ words }) => words.length > 1)];
}

/** Titles by their last word, then the one before, and so on. */
interface Ending {
  uses: number;
  longer: Map<string, Ending> | null;
}

/** "senior staff nurse" is a use of "staff nurse" and of "nurse" too. Returns the whole title's count. */
function countUse(words: string[], root: Ending): Ending {
  return words.reduceRight((shorter, word) => {
    shorter.longer ??= new Map();
    const ending = shorter.longer.get(word) ?? { uses: 0, longer: null };
    if (ending.uses === 0) shorter.longer.set(word, ending);
    ending.uses += 1;
    return ending;
  }, root);
}

const isSlipFor = (word: string, meant: string, titlesWith: Map<string, number>) =>
  word[0] === meant[0] &&
  (titlesWith.get(meant) ?? 0) >= COMMON_WORD &&
  editCost(word, meant, 1) <= 1 &&
  rootOf(word) !== rootOf(meant);

/** Some published titles are misspelt. A search for "plummer" should show "Plumber", so they are left out. */
function wellSpelt(names: Name[], titlesWith: Map<string, number>): Name[] {
  const isSlip = (word: string) =>
    word.length > 5 &&
    titlesWith.get(word) === 1 &&
    names.some(({ words }) => words.some((meant) => isSlipFor(word, meant, titlesWith)));
  return names.filter(({ words }, place) => place === 0 || !words.some(isSlip));
}

/** One row for each title of each occupation. */
export function jobRows(occupations: OccupationEntry[], idsOf: WordIds): Row[] {
  const guideTitles = new Set(
    occupations.flatMap(({ source, title, otherTitles }) =>
      source === 'own' ? [title, ...otherTitles] : [],
    ),
  );
  const published = occupations.map((occupation) => ({
    occupation,
    names: namesOf(occupation, guideTitles),
  }));
  const allTitlesWith = tally(published.flatMap(({ names }) => names.map(({ words }) => words)));
  const endings: Ending = { uses: 1, longer: null };
  const named = published.map(({ occupation, names: all }) => {
    const names = wellSpelt(all, allTitlesWith);
    return { occupation, names, counted: names.map(({ words }) => countUse(words, endings)) };
  });

  return named.flatMap(({ occupation, names, counted }, result) => {
    const { id, level, sector, source, courseReady } = occupation;
    const kind = source === 'standard' ? 'Apprenticeship' : 'Job';
    const titlesWith = tally(names.map(({ words }) => words));
    const themes = [...titlesWith]
      .filter(([, count]) => count > 1)
      .sort((a, b) => b[1] - a[1])
      .slice(0, CONTEXT_WORDS)
      .map(([word]) => word);

    return names.map(({ title, words, isInverted }, place): Row => {
      const isMain = place === 0;
      // A title is typical of its occupation when the other titles use its words too.
      const typical =
        Math.min(names.length, ...words.map((word) => titlesWith.get(word) ?? 0)) / (names.length + 2);
      const isObscure =
        source === 'ons' &&
        !isMain &&
        words.length === 1 &&
        (counted[place]?.uses ?? 1) < COMMON_WORD &&
        !words.some(isEnglish);
      const standing = prominenceOf(
        courseReady,
        isMain ? PROMINENCE.mainTitle : 0,
        source === 'own' ? PROMINENCE.guide : 0,
        source === 'standard' ? PROMINENCE.apprenticeship : 0,
        isObscure ? PROMINENCE.obscure : 0,
        isInverted ? PROMINENCE.inverted : 0,
        PROMINENCE.widelyUsed * share((counted[place]?.uses ?? 1) - 1, 40),
        PROMINENCE.typical * typical,
      );
      const context = idsOf(isMain ? themes.filter((word) => !words.includes(word)) : []);
      return {
        result,
        id,
        title,
        mainTitle: isMain ? undefined : occupation.title,
        kind,
        level,
        sector,
        courseReady,
        standing,
        words: idsOf(words),
        context,
      };
    });
  });
}
