import type { OccupationEntry } from '../../catalogue/searchEntry';
import { editCost } from '../text/editCost';
import { rootOf } from '../text/endings';
import { keyWords } from '../text/words';
import type { Row, WordIds } from './shapes';
import { share, standingOf, tally } from './standing';

const STANDING = { mainTitle: 0.04, apprenticeship: 0.03, inverted: -0.1, widelyUsed: 0.12, typical: 0.04 };
const CONTEXT_WORDS = 15;
const COMMON_WORD = 5;

interface Name {
  title: string;
  words: string[];
}

/** As in "Director of sales" and "Manager (sales)". */
const QUALIFIER_LAST = /^(?:(.+?) (?:\(|of |in |for )|(?:in|at|on|to) )(.+)/i;

/** The words of a title, ending with the one that says what the person is. */
const wordsOf = (title: string) => keyWords(title.replace(QUALIFIER_LAST, '$2 $1'));

/** "senior staff nurse" is a use of "staff nurse" and of "nurse" too. */
const endingsOf = (words: string[]) => words.map((_, start) => words.slice(start).join(' '));

/** Some published titles are misspelt. A search for "plummer" should show "Plumber", so they are left out. */
function wellSpelt(names: Name[], titlesWith: Map<string, number>): Name[] {
  const own = [...new Set(names.flatMap(({ words }) => words))];
  const common = own.filter((word) => (titlesWith.get(word) ?? 0) >= COMMON_WORD);
  const isSlip = (word: string) =>
    titlesWith.get(word) === 1 &&
    word.length > 5 &&
    common.some(
      (meant) => word[0] === meant[0] && editCost(word, meant, 1) <= 1 && rootOf(word) !== rootOf(meant),
    );
  return names.filter(({ words }, place) => place === 0 || !words.some(isSlip));
}

function namesOf({ title, otherTitles }: OccupationEntry): Name[] {
  return [title, ...otherTitles].map((each) => ({ title: each, words: wordsOf(each) }));
}

/** One row for each title of each occupation. */
export function jobRows(occupations: OccupationEntry[], idsOf: WordIds): Row[] {
  const published = occupations.map((occupation) => ({ occupation, names: namesOf(occupation) }));
  const allTitlesWith = tally(published.flatMap(({ names }) => names.flatMap(({ words }) => words)));
  const named = published.map(({ occupation, names }) => ({
    occupation,
    names: wellSpelt(names, allTitlesWith),
  }));
  const uses = tally(named.flatMap(({ names }) => names.flatMap(({ words }) => endingsOf(words))));

  return named.flatMap(({ occupation, names }, result) => {
    const { id, level, sector, source, courseReady } = occupation;
    const kind = source === 'standard' ? 'Apprenticeship' : 'Job';
    const titlesWith = tally(names.flatMap(({ words }) => words));
    const themes = [...titlesWith]
      .filter(([, count]) => count > 1)
      .sort((a, b) => b[1] - a[1])
      .slice(0, CONTEXT_WORDS)
      .map(([word]) => word);

    return names.map(({ title, words }, place): Row => {
      const isMain = place === 0;
      // A title is typical of its occupation when the other titles use its words too.
      const typical =
        Math.min(names.length, ...words.map((word) => titlesWith.get(word) ?? 0)) / (names.length + 2);
      const standing = standingOf(
        courseReady,
        isMain ? STANDING.mainTitle : 0,
        source === 'standard' ? STANDING.apprenticeship : 0,
        QUALIFIER_LAST.test(title) ? STANDING.inverted : 0,
        STANDING.widelyUsed * share((uses.get(words.join(' ')) ?? 1) - 1, 40),
        STANDING.typical * typical,
      );
      const context = idsOf(isMain ? themes.filter((word) => !words.includes(word)) : []);
      const row = {
        result,
        id,
        title,
        kind,
        level,
        sector,
        courseReady,
        standing,
        words: idsOf(words),
        context,
      };
      return isMain ? row : { ...row, mainTitle: occupation.title };
    });
  });
}
