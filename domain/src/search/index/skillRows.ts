import type { SkillEntry } from '../../catalogue/searchEntry';
import { keyWords } from '../text/words';
import type { Row, WordIds } from './shapes';
import { share, standingOf } from './standing';

/** The learner sees the main name, so a match on another name is less plainly what they typed. */
const STANDING = { otherName: -0.2, widelyUsed: 0.08, taught: 0.04 };

/** Such as the end of "Python (computer programming)". */
const CLOSING_NOTE = /(?<=.) \([^()]*\)$/;

/** One row for each name of each skill. */
export function skillRows(skills: SkillEntry[], idsOf: WordIds): Row[] {
  return skills.flatMap(({ id, name: title, otherNames, category: kind, sector, source, usedBy }, result) =>
    [...new Set([title, ...otherNames])].map((name, place): Row => {
      const words = keyWords(name.replace(CLOSING_NOTE, ''));
      const note = keyWords(CLOSING_NOTE.exec(name)?.[0] ?? '').filter((word) => !words.includes(word));
      const standing = standingOf(
        false,
        place === 0 ? 0 : STANDING.otherName,
        source === 'curriculum' || source === 'own' ? STANDING.taught : 0,
        STANDING.widelyUsed * share(usedBy, 100),
      );
      const shown = { id, title, kind, level: null, sector, courseReady: false };
      return { result, ...shown, standing, words: idsOf(words), context: idsOf(note) };
    }),
  );
}
