import { availabilitySchema } from '../../catalogue/availability';
import type { Level } from '../../catalogue/levels';
import type { FamilyEntry } from '../../catalogue/searchEntry';
import { specialismsOf } from '../names/specialisms';
import { remembering } from '../remembering';
import { takeLevel } from '../text/levelPhrases';
import { fold, keyWords, wordSet } from '../text/words';
import type { Row, WordIds } from './shapes';
import { share, prominenceOf } from './prominence';

/** Most learners who name no level want level 2 or 3. */
const LEVEL_STANDING: Partial<Record<Level, number>> = {
  '1': 0.02,
  '1/2': 0.05,
  '2': 0.06,
  '3': 0.05,
  '4': 0.01,
};
const WELL_KNOWN_KIND = /^(?:GCSE|A level|T level|Functional Skills)$/i;
const PROMINENCE = { wellKnownKind: 0.06, manyBodies: 0.14 };

/** "Pearson Education Ltd" should not answer a search for education. */
const COMPANY_WORDS = wordSet('ltd limited education training learning skills trading enterprises');

const wordsOf = (text: string) => keyWords(takeLevel(fold(text)).rest);

function addNew(ids: number[], more: number[]): void {
  for (const id of more) if (!ids.includes(id)) ids.push(id);
}

/** One row for each family, and one more for its members that are hidden unless asked for. */
export function qualificationRows(families: FamilyEntry[], idsOf: WordIds): Row[] {
  const sharedWordsOf = remembering((text: string) => idsOf(wordsOf(text)));
  const bodyWordsOf = remembering((body: string) =>
    idsOf(keyWords(body).filter((word) => !COMPANY_WORDS.has(word))),
  );
  return families.flatMap(({ title, kind, level, sector, courseReady, members: all }, result) => {
    const kindWords = sharedWordsOf(/^T level$/i.test(kind) ? `${kind} ${specialismsOf(title)}` : kind);

    return availabilitySchema.options.flatMap((availability): Row[] => {
      const offered = all.filter((member) => member.availability === availability);
      const [first] = offered;
      if (!first) return [];
      const words = [...sharedWordsOf(title)];
      const everyWord = [...words];
      const members = offered.map(({ id, officialTitle, guidedHours, awardingBody }) => {
        const own: number[] = [];
        // Whole titles seldom repeat, but "Acme Level 2 Award" and "Food Safety" do.
        for (const part of officialTitle.split(' in ')) addNew(own, sharedWordsOf(part));
        addNew(own, kindWords);
        addNew(own, bodyWordsOf(awardingBody));
        addNew(everyWord, own);
        return { id, officialTitle, guidedHours, words: own.slice() };
      });
      const context = everyWord.slice(words.length);
      const bodies = new Set(offered.map((member) => member.awardingBody)).size;
      const standing = prominenceOf(
        courseReady,
        LEVEL_STANDING[level] ?? 0,
        WELL_KNOWN_KIND.test(kind) ? PROMINENCE.wellKnownKind : 0,
        availability === 'open' ? PROMINENCE.manyBodies * share(bodies, 12) : 0,
      );
      const family = { availability, bodies, members };
      return [
        { result, id: first.id, title, kind, level, sector, courseReady, standing, words, context, family },
      ];
    });
  });
}
