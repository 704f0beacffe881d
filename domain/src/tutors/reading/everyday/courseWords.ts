import { anyPhrase } from '../../safeguarding/phrases';
import { termOf } from '../terms';
import { SCHOOL_WORDS } from './schoolWords';
import { WORK_WORDS } from './workWords';

export interface CourseWords {
  /** What a learner says, as the patterns of `anyPhrase`. */
  everyday: string;
  phrases: RegExp;
  /** What the course says. */
  words: string[];
}

/**
 * How learners put a course's ideas. The tables are AI-written, and each line is `everyday phrases = course words`.
 * A table is named by one word, and serves any course that uses that word.
 */
export function courseWordsFor(vocabulary: ReadonlySet<string>): CourseWords[] {
  const terms = new Set([...vocabulary].map(termOf));
  const isUsed = (word: string) => terms.has(termOf(word));
  return Object.entries({ ...SCHOOL_WORDS, ...WORK_WORDS })
    .flatMap(([name, table]) => (isUsed(name) ? table.split('\n') : []))
    .flatMap((line) => {
      const [everyday = '', own = ''] = line.split(' = ');
      const words = own.split(' ').filter(isUsed);
      return words.length > 0 ? { everyday, phrases: anyPhrase(everyday, 'g'), words } : [];
    });
}
