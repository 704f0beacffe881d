import type { SkillEntry } from '../../catalogue/searchEntry';
import { keyWords } from '../text/words';
import { wordToken, type Row, type WordIds } from './shapes';
import { share, standingOf } from './standing';

/** The learner sees the main name, so another name counts for less, and least when the two share no word. */
const STANDING = { otherName: -0.36, likeMainName: 0.24, widelyUsed: 0.08 };
/** A standard's statement is worded for one job. The others name a skill in general. */
const SOURCE_STANDING = { own: 0.07, curriculum: 0.06, esco: 0.04, standard: 0 };

/** Such as the end of "Python (computer programming)". */
const CLOSING_NOTE = /(?<=.) \([^()]*\)$/;

function shareFoundIn(title: string, words: string[]): number {
  const starts = keyWords(title).map(wordToken);
  return words.filter((word) => starts.includes(wordToken(word))).length / (words.length || 1);
}

/** One row for each name of each skill. */
export function skillRows(skills: SkillEntry[], idsOf: WordIds): Row[] {
  return skills.flatMap(({ id, name: title, otherNames, category: kind, sector, source, usedBy }, result) =>
    [...new Set([title, ...otherNames])].map((name, place): Row => {
      const words = keyWords(name.replace(CLOSING_NOTE, ''));
      // These two sources file a skill under its subject. The others' categories are too long or too vague.
      const subject = source === 'own' || source === 'curriculum' ? kind : '';
      const note = CLOSING_NOTE.exec(name)?.[0] ?? '';
      const context = keyWords(`${note} ${subject}`).filter((word) => !words.includes(word));
      const standing = standingOf(
        false,
        place === 0 ? 0 : STANDING.otherName + STANDING.likeMainName * shareFoundIn(title, words),
        SOURCE_STANDING[source],
        STANDING.widelyUsed * share(usedBy, 100),
      );
      const shown = { id, title, kind, level: null, sector, courseReady: false };
      return { result, ...shown, standing, words: idsOf(words), context: idsOf(context) };
    }),
  );
}
