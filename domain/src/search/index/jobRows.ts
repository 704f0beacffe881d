import type { OccupationEntry } from '../../catalogue/searchEntry';
import { keyWords } from '../text/words';
import type { Row, WordIds } from './shapes';
import { share, standingOf, tally } from './standing';

const STANDING = { mainTitle: 0.05, britishSource: 0.015, widelyUsed: 0.12, typical: 0.04 };
const CONTEXT_WORDS = 15;

/** "senior staff nurse" is a use of "staff nurse" and of "nurse" too. */
const endingsOf = (words: string[]) => words.map((_, start) => words.slice(start).join(' '));

/** One row for each title of each occupation. */
export function jobRows(occupations: OccupationEntry[], idsOf: WordIds): Row[] {
  const named = occupations.map((occupation) => ({
    occupation,
    names: [occupation.title, ...occupation.otherTitles].map((title) => ({ title, words: keyWords(title) })),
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
      // Many occupations list "nurse". It belongs most to the one whose other titles say it too.
      const typical =
        Math.min(names.length, ...words.map((word) => titlesWith.get(word) ?? 0)) / (names.length + 2);
      const standing = standingOf(
        courseReady,
        isMain ? STANDING.mainTitle : 0,
        source === 'esco' ? 0 : STANDING.britishSource,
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
