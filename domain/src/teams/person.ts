import removeAccents from 'remove-accents';
import { z } from 'zod';
import { localDateSchema } from '../core/dates';

const LONGEST_PREFIX = 8;
const MOST_WORDS_TRIED = 4;

/** Raise it whenever `listed` changes, so that stored rows are given new keys. */
export const NAME_KEYS = 2;

/** All that a manager is told about who someone is. The email tells two people with one name apart. */
export const personSchema = z.object({
  uid: z.string(),
  name: z.string(),
  email: z.string(),
  /** Only after a change of name: the first that the team knew, the latest, and when it learned of that. */
  renamed: z.object({ first: z.string(), now: z.string(), on: localDateSchema }).optional(),
});
export type Person = z.infer<typeof personSchema>;

/** With the fields by which the database sorts and finds them. */
export const listedPersonSchema = personSchema.extend({
  sortName: z.string(),
  prefixes: z.array(z.string()),
});
export type ListedPerson = z.infer<typeof listedPersonSchema>;

const APOSTROPHES = /['’‘`´ʼ]/g;

// Through capitals, a letter at a time, so that ß is ss and both Greek sigmas are one.
const folded = (text: string) =>
  [
    ...removeAccents(
      text
        .replace(APOSTROPHES, '')
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, ''),
    ),
  ]
    .map((letter) => letter.toUpperCase().toLowerCase())
    .join('');

const wordsOf = (text: string) =>
  folded(text)
    .split(/[\s,.@_()-]+/)
    .filter(Boolean);

/** O'Brien is found by "obrien" and by "brien". */
const startsIn = (text: string) => [...wordsOf(text), ...wordsOf(text.replace(APOSTROPHES, ' '))];

// By code point, because the database refuses half of a surrogate pair.
const prefixesOf = (word: string) =>
  [...word].slice(0, LONGEST_PREFIX).map((_, index, letters) => letters.slice(0, index + 1).join(''));

export function listed({ uid, name, email, renamed }: Person): ListedPerson {
  const prefixes = [...new Set(startsIn(`${name} ${email}`).flatMap(prefixesOf))];
  return { uid, name, email, ...(renamed && { renamed }), sortName: folded(name), prefixes };
}

/** Stored prefixes that everyone who matches the search has. There are none when it has no words. */
export function prefixesToFind(search: string): string[] {
  return wordsOf(search)
    .slice(0, MOST_WORDS_TRIED)
    .flatMap((word) => prefixesOf(word).slice(-1));
}

/** Each word of the search starts a word of the name or email, whatever its case or accents. */
export function matchesSearch({ name, email, renamed }: Person, search: string): boolean {
  const own = startsIn(`${name} ${renamed?.now ?? ''} ${email}`);
  return wordsOf(search).every((wanted) => own.some((word) => word.startsWith(wanted)));
}
