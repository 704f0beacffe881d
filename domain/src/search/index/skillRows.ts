import { KNOWLEDGE_OF, type SkillEntry } from '../../catalogue/searchEntry';
import { rootOf } from '../../core/stems';
import { remembering } from '../remembering';
import { keyWords } from '../text/words';
import { wordToken, type Row, type WordIds } from './shapes';
import { share, prominenceOf } from './prominence';

/** The learner sees the main name, so another name counts for less, and least when the two share no word. */
const PROMINENCE = { otherName: -0.36, likeMainName: 0.24, widelyUsed: 0.08 };
/** A standard's statement is worded for one job. The others name a skill in general. */
const SOURCE_STANDING = { own: 0.07, curriculum: 0.06, esco: 0.04, standard: 0 };

/** Such as the end of "Python (computer programming)". */
const CLOSING_NOTE = /(?<=.) \([^()]*\)$/;

function rowsOf(skill: SkillEntry, result: number, idsOf: WordIds, root: typeof rootOf): Row[] {
  const { id, name: title, otherNames, category: kind, sector, source, usedBy } = skill;
  const mainStarts = otherNames.length > 0 ? keyWords(title).map(wordToken) : [];
  // These two sources file a skill under its subject. The others' categories are too long or too vague.
  const subject = source === 'own' || source === 'curriculum' ? kind : '';
  const said = new Set<string>();

  return [title.replace(KNOWLEDGE_OF, ''), ...otherNames].flatMap((name, place) => {
    const note = name.endsWith(')') ? (CLOSING_NOTE.exec(name)?.[0] ?? '') : '';
    const words = keyWords(name.slice(0, name.length - note.length));
    // "Managing budgets" and "budget management" find nothing that "Manage budgets" does not.
    if (otherNames.length > 0 && said.size === said.add(words.map(root).sort().join()).size) return [];
    const context = note || subject ? keyWords(`${note} ${subject}`) : [];
    const likeness =
      words.filter((word) => mainStarts.includes(wordToken(word))).length / (words.length || 1);
    const standing = prominenceOf(
      false,
      place === 0 ? 0 : PROMINENCE.otherName + PROMINENCE.likeMainName * likeness,
      SOURCE_STANDING[source],
      PROMINENCE.widelyUsed * share(usedBy, 100),
    );
    return {
      result,
      id,
      title,
      kind,
      level: null,
      sector,
      courseReady: false,
      standing,
      words: idsOf(words),
      context: idsOf(context.filter((word) => !words.includes(word))),
    };
  });
}

/** One row for each name of each skill. */
export function skillRows(skills: SkillEntry[], idsOf: WordIds): Row[] {
  const root = remembering(rootOf);
  return skills.flatMap((skill, result) => rowsOf(skill, result, idsOf, root));
}
