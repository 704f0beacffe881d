import type { SearchTab } from '../contract';
import { byTab } from '../index/shapes';
import { rootOf, singularOf, stemOf } from '../../core/stems';
import { keyWords } from '../text/words';
import { GENERAL_NAMES } from './general';
import { JOB_NAMES } from './jobs';
import { PLAIN_WORDS } from './plainWords';
import { QUALIFICATION_NAMES } from './qualifications';
import { SKILL_NAMES } from './skills';
import { SUBJECT_NAMES } from './subjects';
import { TOPIC_NAMES } from './topics';

interface EverydayName {
  /** A test for each word that people say. */
  said: ((word: string) => boolean)[];
  /** The words that titles use for it, likeliest first. */
  meanings: string[][];
}

const TABLES: Record<SearchTab, string[]> = {
  qualifications: [QUALIFICATION_NAMES, SUBJECT_NAMES, TOPIC_NAMES, GENERAL_NAMES],
  jobs: [JOB_NAMES, GENERAL_NAMES],
  skills: [SKILL_NAMES, PLAIN_WORDS, GENERAL_NAMES],
};

/**
 * A table has one rule a line. In `a, b > c, d`, people say a or b, and titles say c or d.
 * In `a, b, c`, each can stand for the others. Plurals and joining words do not matter.
 */
function rulesIn(table: string) {
  const phrasesIn = (list: string) => list.split(',').map(keyWords);
  return table
    .split('\n')
    .filter((line) => line.trim())
    .flatMap((line) => {
      const [everyday = '', official = everyday] = line.split('>');
      const meanings = phrasesIn(official);
      return phrasesIn(everyday).map((words) => ({
        words,
        meanings: meanings.filter((meaning) => meaning.join() !== words.join()),
      }));
    });
}

const RULES = byTab((tab) => TABLES[tab].flatMap(rulesIn));

/** Such as "childminder", which people also say as "childminding". */
const DOER = /.{3}(?:er|or)$/;

function testsFor(words: string[]): EverydayName['said'] {
  return words.map((word) => {
    // On its own, "books" is not "booking". In a phrase, or for a verb, any form will do.
    const formOf = words.length > 1 || word.endsWith('ing') ? stemOf : singularOf;
    return (heard) =>
      formOf(heard) === formOf(word) ||
      (DOER.test(word) && heard.endsWith('ing') && rootOf(heard) === rootOf(word));
  });
}

/** A "digger driver" is someone who is "driving a digger". */
function wordOrders(words: string[]): string[][] {
  return words.length === 2 && DOER.test(words[1] ?? '') ? [words, [...words].reverse()] : [words];
}

const BY_FIRST_ROOT = byTab((tab) => {
  const names = new Map<string | undefined, EverydayName[]>();
  for (const { words, meanings } of RULES[tab]) {
    for (const order of wordOrders(words)) {
      const [first] = order.map(rootOf);
      names.set(first, [...(names.get(first) ?? []), { said: testsFor(order), meanings }]);
    }
  }
  return names;
});

export function namesStartingWith(tab: SearchTab, root: string): EverydayName[] {
  return BY_FIRST_ROOT[tab].get(root) ?? [];
}

export function everydayWords(tab: SearchTab): string[] {
  return RULES[tab].flatMap(({ words, meanings }) => [...words, ...meanings.flat()]);
}
